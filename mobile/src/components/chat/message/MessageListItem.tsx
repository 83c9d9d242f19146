import type { ProfileData } from '@engawa/core/api/generated';
import type { MessageRow } from '@engawa/core/chat/rows';
import { getProfileName } from '@engawa/core/profiles/names';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { AppText } from '@/components/ui/AppText';
import type { MessageActions } from '@/hooks/chat/useMessageActions';
import { playHaptic } from '@/utils/haptics';

import { MessageContent } from './MessageContent';
import { MessageStatus } from './MessageStatus';
import { ReactionChips } from './ReactionChips';
import { SwipeToReply } from './SwipeToReply';

export interface MessageListItemProps {
  row: MessageRow;
  ownProfileId: string;
  isReadOnly: boolean;
  isBeingEdited: boolean;
  actions: MessageActions;
}

function SenderName({ sender }: { sender: ProfileData | undefined }) {
  const { t } = useTranslation();
  const guestSuffix = ` · ${t('common.guest')}`;

  return (
    <View className="mb-[3px] min-h-4 flex-row px-0.5">
      <AppText
        variant="bodySmall"
        weight="semibold"
        color="textMuted"
        numberOfLines={1}
        className="shrink"
      >
        {getProfileName(t, sender)}
      </AppText>
      {sender?.isGuest && !sender.isDeleted && (
        <AppText variant="bodySmall" color="textMuted">
          {guestSuffix}
        </AppText>
      )}
    </View>
  );
}

export function MessageListItem({
  row,
  ownProfileId,
  isReadOnly,
  isBeingEdited,
  actions,
}: MessageListItemProps) {
  const contentRef = useRef<View>(null);
  const { message, sender, isOwn, isFirstInGroup } = row;
  const canReply = !isReadOnly && !message.deletedAt;
  const startReply = canReply ? () => actions.runMenuAction('reply', row) : undefined;

  function openMenu() {
    playHaptic('medium');
    actions.setModal({ type: 'menu', rowKey: row.key, anchor: contentRef.current });
  }

  return (
    <SwipeToReply isOwn={isOwn} onReply={startReply}>
      <View className="flex-row gap-2 px-3">
        {!isOwn && (
          <View className="w-8">
            {isFirstInGroup && sender && <ProfileAvatar profile={sender} size={32} />}
          </View>
        )}
        <View className="flex-1">
          {isFirstInGroup && !isOwn && <SenderName sender={sender} />}
          <View ref={contentRef} collapsable={false}>
            <MessageContent
              row={row}
              actions={actions}
              isBeingEdited={isBeingEdited}
              status={
                <MessageStatus
                  row={row}
                  onOpenReadBy={() => actions.runMenuAction('readBy', row)}
                />
              }
              onOpenMenu={openMenu}
              onReply={startReply}
            />
          </View>
          {message.reactions.length > 0 && (
            <ReactionChips
              row={row}
              ownProfileId={ownProfileId}
              isReadOnly={isReadOnly}
              actions={actions}
            />
          )}
        </View>
      </View>
    </SwipeToReply>
  );
}
