import type { TFunction } from 'i18next';

import type { GroupData, MeetingData, MessageData, ProfileData } from '../api/generated';
import type { DateFormats } from '../i18n/dateFormats';
import { getProfileName } from '../profiles/names';

export interface GroupNotification {
  kind: 'message' | 'meeting';
  groupId: string;
  title: string;
  body: string;
}

export interface NotificationContext {
  t: TFunction;
  formats: DateFormats;
  group: GroupData;
  /** The sender of the message, or the creator for a meeting. */
  author: ProfileData;
  blockedIds: ReadonlySet<string>;
}

function buildNotification(
  { group, author, blockedIds }: NotificationContext,
  kind: GroupNotification['kind'],
  body: string,
): GroupNotification | null {
  const { id: ownProfileId, isMuted } = group.currentProfile;
  const isSuppressed = isMuted || author.id === ownProfileId || blockedIds.has(author.id);
  return isSuppressed ? null : { kind, groupId: group.id, title: group.name, body };
}

export function buildMessageNotification(
  context: NotificationContext,
  { body: text, attachments: [attachment] }: Pick<MessageData, 'body' | 'attachments'>,
): GroupNotification | null {
  const { t, author } = context;
  const name = getProfileName(t, author);
  const body =
    attachment && !text
      ? t(attachment.kind === 'video' ? 'notifications.video' : 'notifications.photo', { name })
      : t('notifications.message', { name, text });
  return buildNotification(context, 'message', body);
}

export function buildMeetingNotification(
  context: NotificationContext,
  meeting: MeetingData,
  previousMeetingId: string | undefined,
): GroupNotification | null {
  const key =
    meeting.id === previousMeetingId ? 'notifications.changedMeeting' : 'notifications.newMeeting';
  const time = context.formats.formatMeetingSchedule(meeting);
  return buildNotification(context, 'meeting', context.t(key, { title: meeting.title, time }));
}

/** Equals the `collapseKey` of the server's push, so that one replaces the other. */
export function getCollapseKey({ kind, groupId }: GroupNotification): string {
  return `${kind}:${groupId}`;
}

export function countUnmutedUnread(groups: GroupData[]): number {
  return groups
    .filter((group) => !group.currentProfile.isMuted)
    .reduce((total, group) => total + group.unreadCount, 0);
}
