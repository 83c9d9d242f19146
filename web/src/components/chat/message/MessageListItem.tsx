import type { ProfileData } from '@engawa/core/api/generated';
import type { MessageRow } from '@engawa/core/chat/rows';
import { getProfileName } from '@engawa/core/profiles/names';
import type { MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/avatars/MemberAvatar';
import { AttachmentGrid } from '@/components/media/AttachmentGrid';
import { UserText } from '@/components/ui/UserText';
import { useMessageActions } from '@/hooks/chat/useMessageActions';
import { findClosestTarget } from '@/utils/eventTargets';

import { MessageBubble } from './MessageBubble';
import { MessageFrame } from './MessageFrame';
import { MessageGestures } from './MessageGestures';
import { MessageStatus } from './MessageStatus';
import { MessageToolbar } from './MessageToolbar';
import { ReactionChips } from './ReactionChips';

function SenderName({ sender }: { sender: ProfileData | undefined }) {
  const { t } = useTranslation();
  return (
    <p className="mb-[3px] flex min-h-4 px-0.5 text-bodySmall text-textMuted">
      <UserText className="truncate font-semibold">{getProfileName(t, sender)}</UserText>
      {sender?.isGuest && !sender.isDeleted && (
        <span className="shrink-0 before:px-1 before:content-['·']">{t('common.guest')}</span>
      )}
    </p>
  );
}

export function MessageListItem({ row, isEditing }: { row: MessageRow; isEditing: boolean }) {
  const { t } = useTranslation();
  const { openMenu } = useMessageActions();
  const { message, sender, isOwn } = row;
  const showsSender = row.isFirstInGroup && !isOwn;

  /** Links, selected text and the media viewer keep the browser's menu. */
  function openContextMenu(event: MouseEvent) {
    if (findClosestTarget(event, 'a, dialog') || getSelection()?.type === 'Range') return;
    event.preventDefault();
    const anchor = new DOMRect(event.clientX, event.clientY);
    openMenu({ row, anchor, variant: 'full' });
  }

  const status = (
    <>
      <MessageStatus row={row} />
      {!message.deletedAt && <MessageToolbar row={row} />}
    </>
  );
  return (
    <MessageGestures row={row}>
      <div className="w-8 shrink-0">
        {showsSender && <MemberAvatar profile={sender} size={32} />}
      </div>
      <div className="min-w-0 flex-1">
        {showsSender ? (
          <SenderName sender={sender} />
        ) : (
          <UserText className="sr-only select-none">
            {isOwn ? t('common.you') : getProfileName(t, sender)}
          </UserText>
        )}
        <MessageFrame isOwn={isOwn} status={status} onContextMenu={openContextMenu}>
          {message.attachments.length > 0 && <AttachmentGrid message={message} />}
          <MessageBubble row={row} isEditing={isEditing} />
        </MessageFrame>
        <ReactionChips row={row} />
      </div>
    </MessageGestures>
  );
}
