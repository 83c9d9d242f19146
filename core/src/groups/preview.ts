import type { TFunction } from 'i18next';

import type { AttachmentKind, GroupData } from '../api/generated';
import { getMessagePreview } from '../chat/messagePreview';
import type { OutboxEntry } from '../outbox/outboxSlice';
import { getProfileName } from '../profiles/names';
import { isBlank } from '../text/characters';

/** The second line of a group's row in a list. */
export interface GroupPreview {
  kind: 'setup' | 'failed' | 'draft' | 'message' | 'notice';
  /** The sender or the sending state. */
  prefix?: string;
  attachmentKind?: AttachmentKind;
  text: string;
}

export interface PreviewSources {
  group: Pick<GroupData, 'currentProfile' | 'lastMessage' | 'lastMessageSender'>;
  draft: MessageContent;
  unsentEntry: (MessageContent & Pick<OutboxEntry, 'error'>) | undefined;
}

interface MessageContent {
  body: string;
  attachments: { kind: AttachmentKind }[];
  deletedAt?: string | null;
}

function describeContent(t: TFunction, { body, attachments, deletedAt = null }: MessageContent) {
  const attachmentKinds = attachments.map(({ kind }) => kind);
  return {
    attachmentKind: attachmentKinds[0],
    text: getMessagePreview(t, { body, attachmentKinds, deletedAt }),
  };
}

/** What needs the user's attention takes precedence over the last message. */
export function getGroupPreview(
  t: TFunction,
  { group, draft, unsentEntry }: PreviewSources,
): GroupPreview {
  const { currentProfile, lastMessage, lastMessageSender } = group;
  if (!currentProfile.isMember) {
    return { kind: 'setup', text: t('groups.preview.setupRequired') };
  }
  if (unsentEntry?.error) {
    const prefix = t('groups.preview.failed');
    return { kind: 'failed', prefix, ...describeContent(t, unsentEntry) };
  }
  if (!isBlank(draft.body) || draft.attachments.length > 0) {
    return { kind: 'draft', prefix: t('groups.preview.draft'), ...describeContent(t, draft) };
  }
  if (unsentEntry) {
    const prefix = t('groups.preview.queued');
    return { kind: 'message', prefix, ...describeContent(t, unsentEntry) };
  }
  if (!lastMessage) {
    return { kind: 'notice', text: t('groups.preview.empty') };
  }
  if (lastMessage.deletedAt) {
    return { kind: 'notice', ...describeContent(t, lastMessage) };
  }
  const isOwn = lastMessage.senderProfileId === currentProfile.id;
  const name = isOwn ? t('common.you') : getProfileName(t, lastMessageSender);
  const prefix = name ? t('groups.preview.sender', { name }) : undefined;
  return { kind: 'message', prefix, ...describeContent(t, lastMessage) };
}
