import { expect, test } from 'vitest';

import type { AttachmentData } from '../api/generated';
import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { createDateFormats } from '../i18n/dateFormats';
import { buildGroup, buildMeeting, buildOwnProfile, buildProfile } from '../tests/factories';
import {
  buildMeetingNotification,
  buildMessageNotification,
  countUnmutedUnread,
  type NotificationContext,
} from './groupNotifications';

const i18n = createI18n('en', BUNDLED_TABLES);
const context: NotificationContext = {
  t: i18n.t,
  formats: createDateFormats(i18n, 'en', '2027-04-08T12:00'),
  group: buildGroup(),
  author: buildProfile({ id: 'ken', displayName: 'Ken' }),
  blockedIds: new Set(),
};
const mutedGroup = buildGroup({ currentProfile: buildOwnProfile({ isMuted: true }) });
const message = { body: '<b>{{name}}</b> & more', attachments: [] };

test('a message notification has the group, the sender and the text as written', () => {
  expect(buildMessageNotification(context, message)).toEqual({
    kind: 'message',
    groupId: 'group',
    title: 'Go Club',
    body: 'Ken: <b>{{name}}</b> & more',
  });
});

test.each(['photo', 'video'])('describes a %s without text', (kind) => {
  const attachments = [{ kind } as AttachmentData];

  const notification = buildMessageNotification(context, { body: '', attachments });

  expect(notification?.body).toBe(`Ken sent a ${kind}`);
});

test.each<[string, Partial<NotificationContext>]>([
  ['the own profile', { author: context.group.currentProfile }],
  ['a blocked author', { blockedIds: new Set(['ken']) }],
  ['a muted group', { group: mutedGroup }],
])('builds no notification for %s', (_description, fields) => {
  const suppressedContext = { ...context, ...fields };

  expect(buildMessageNotification(suppressedContext, message)).toBeNull();
  expect(buildMeetingNotification(suppressedContext, buildMeeting(), undefined)).toBeNull();
});

test.each([
  ['New meeting', 'earlier-meeting'],
  ['Meeting updated', 'meeting'],
])('says "%s" when the previous ID is %s', (expectedPrefix, previousId) => {
  const meeting = buildMeeting({ startsAt: '2027-04-10T14:00' });

  const notification = buildMeetingNotification(context, meeting, previousId);

  expect(notification?.body).toBe(`${expectedPrefix}: Spring ladder\nSaturday, April 10 · 2:00 PM`);
});

test('the unread total excludes muted groups', () => {
  const groups = [buildGroup(), buildGroup(), mutedGroup];

  expect(countUnmutedUnread(groups.map((group) => ({ ...group, unreadCount: 3 })))).toBe(6);
});
