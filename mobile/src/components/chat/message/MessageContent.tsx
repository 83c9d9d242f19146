import { isBlank } from '@engawa/core/text/characters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentGrid } from '@/components/media/AttachmentGrid';
import { OutboxAttachmentGrid } from '@/components/media/OutboxAttachmentGrid';
import { useMessageWidth } from '@/hooks/chat/useMessageWidth';

import { MessageBubble, type MessageBubbleProps } from './MessageBubble';
import { PlaceholderBubble } from './PlaceholderBubble';

interface MessageContentProps extends MessageBubbleProps {
  /** Shown beside the last part of the message. */
  status?: ReactNode;
}

/** A message's attachments and, below them, the bubble with its quote and text. */
export function MessageContent({ status, ...bubbleProps }: MessageContentProps) {
  const { t } = useTranslation();
  const width = useMessageWidth();
  const { row, onOpenMenu } = bubbleProps;
  const { body, attachments } = row.type === 'message' ? row.message : row.entry;
  const hasBubble = row.quote !== null || !isBlank(body) || attachments.length === 0;
  const isOwn = row.type === 'outbox' || row.isOwn;
  const lineClassName = `items-end gap-1.5 ${isOwn ? 'flex-row-reverse' : 'flex-row'}`;

  if (row.type === 'message' && row.message.deletedAt) {
    return (
      <View className={lineClassName}>
        <PlaceholderBubble icon="delete-outline" text={t('chat.message.deleted')} />
        {status}
      </View>
    );
  }
  return (
    <View className="gap-[3px]">
      {attachments.length > 0 && (
        <View className={lineClassName}>
          {row.type === 'message' ? (
            <AttachmentGrid message={row.message} width={width} onLongPress={onOpenMenu} />
          ) : (
            <OutboxAttachmentGrid entry={row.entry} width={width} />
          )}
          {!hasBubble && status}
        </View>
      )}
      {hasBubble && (
        <View className={lineClassName}>
          <MessageBubble {...bubbleProps} />
          {status}
        </View>
      )}
    </View>
  );
}
