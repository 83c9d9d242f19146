// Starts the page's requests while React is still downloading. It must import only small modules.
import { TABLE_IMPORTS } from '@engawa/core/i18n/loadLanguage';
import { parseEngawaLink } from '@engawa/core/text/engawaLinks';

import { preloadInviteState } from './services/inviteState';
import { initializeLanguage } from './services/language';

// main.tsx imports the same table and handles a failure.
TABLE_IMPORTS[initializeLanguage()]().catch(() => undefined);

const link = parseEngawaLink(location.pathname);
if (link?.kind === 'invite') preloadInviteState(link.token);
