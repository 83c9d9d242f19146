import type { MessageRow } from '@engawa/core/chat/rows';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';

const HIT_SLOP = { top: 8, bottom: 8, left: 4, right: 4 };

interface MessageStatusProps {
  row: MessageRow;
  onOpenReadBy: () => void;
}

export function MessageStatus({ row: { message, isOwn }, onOpenReadBy }: MessageStatusProps) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormats();
  const { readCount, createdAt, deletedAt } = message;

  return (
    <AppPressable
      accessibilityHint={t('chat.readBy.title')}
      disabled={deletedAt !== null}
      hitSlop={HIT_SLOP}
      className={`min-h-7 justify-end ${isOwn ? 'items-end' : 'items-start'}`}
      onPress={onOpenReadBy}
    >
      {readCount > 0 && !deletedAt && (
        <AppText
          variant="labelSmall"
          weight={isOwn ? 'semibold' : 'regular'}
          color={isOwn ? 'primaryForeground' : 'textMuted'}
        >
          {t('chat.message.readCount', { readCount })}
        </AppText>
      )}
      <AppText variant="labelSmall" color="textMuted">
        {formatTime(createdAt)}
      </AppText>
    </AppPressable>
  );
}
