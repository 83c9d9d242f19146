import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { buildMessage, buildOwnProfile, buildProfile } from '../tests/factories';
import { getGroupPreview, type PreviewSources } from './preview';

const { t } = createI18n('en', BUNDLED_TABLES);
const currentProfile = buildOwnProfile({ id: 'ken' });
const sender = buildProfile({ id: 'mia', displayName: 'Mia' });
const draft = { body: '', replyTo: null, attachments: [] };
const group = {
  currentProfile,
  lastMessage: buildMessage(1, { body: 'See you\nsoon', senderProfileId: sender.id }),
  lastMessageSender: sender,
};
const queuedEntry = { ...draft, body: 'hi', error: null };
const failedEntry = { ...queuedEntry, error: { code: 'timeout' as const, params: {} } };

test.each<[string, Partial<PreviewSources>]>([
  ['Mia: See you soon', {}],
  ['Mia: See you soon', { draft: { ...draft, body: ' \n' } }],
  ['You: See you soon', { group: { ...group, currentProfile: { ...currentProfile, id: 'mia' } } }],
  [
    'Deleted user: See you soon',
    { group: { ...group, lastMessageSender: { ...sender, isDeleted: true } } },
  ],
  ['No messages yet', { group: { ...group, lastMessage: null } }],
  ['Waiting: hi', { unsentEntry: queuedEntry }],
  ['Draft: later', { draft: { ...draft, body: 'later' }, unsentEntry: queuedEntry }],
  ['Not sent: hi', { draft: { ...draft, body: 'later' }, unsentEntry: failedEntry }],
])('getGroupPreview case %# reads "%s"', (expected, sources) => {
  const { prefix, text } = getGroupPreview(t, { group, draft, unsentEntry: undefined, ...sources });

  expect([prefix, text].filter(Boolean).join(' ')).toBe(expected);
});

test('a message without text is described by its attachments', () => {
  const attachments = [{ kind: 'photo' }, { kind: 'photo' }] as const;
  const unsentEntry = { body: '', attachments: [...attachments], error: null };

  expect(getGroupPreview(t, { group, draft, unsentEntry })).toMatchObject({
    attachmentKind: 'photo',
    text: '2 photos',
  });
});
