// Starts the page's requests while React is still downloading. It must import only small modules.
import { TABLE_IMPORTS } from '@engawa/core/i18n/loadLanguage';
import { parseEngawaLink } from '@engawa/core/text/engawaLinks';

import { preloadInviteState } from './services/inviteState';
import { initializeLanguage } from './services/language';

const language = initializeLanguage();
// main.tsx imports the same table and handles a failure.
TABLE_IMPORTS[language]().catch(() => undefined);

const link = parseEngawaLink(location.pathname);
if (link?.kind === 'invite') preloadInviteState(link.token);

// The first use loads the browser's locale data, which would delay the first render.
setTimeout(() => new Intl.NumberFormat(language).format(0));
