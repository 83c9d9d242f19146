import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { createDateFormats } from '../i18n/dateFormats';
import { LANGUAGES } from '../i18n/languages';
import { getInviteShareText } from './inviteText';

const token = 'k7Qm2xVb9RtL4nWc8ZpY-_';
const url = `https://engawa.example/i/${token}`;
const invite = { token, url, expiresAt: '2027-04-15T10:40:00Z', isExpired: false };

test.each(LANGUAGES)(
  'the %s share text has the name as written, the link and the expiry',
  (language) => {
    const i18n = createI18n(language, BUNDLED_TABLES);
    const formats = createDateFormats(i18n, language, invite.expiresAt);
    const groupName = '<Go> & {{url}}';

    expect(getInviteShareText(i18n.t, formats, groupName, invite).split('\n')).toEqual([
      expect.stringContaining(groupName),
      url,
      formats.formatInviteExpiry(invite.expiresAt),
    ]);
  },
);
