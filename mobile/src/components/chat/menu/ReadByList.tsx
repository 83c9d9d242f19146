import { getMessagePreview } from '@engawa/core/chat/messagePreview';
import type { MessageRow } from '@engawa/core/chat/rows';
import { useReadBy } from '@engawa/core/chat/useReadBy';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { StateMessage } from '@/components/feedback/StateMessage';
import { AppText } from '@/components/ui/AppText';

import { QuotedMessage } from '../message/QuotedMessage';
import { SheetProfileList } from './SheetProfileList';

export function ReadByList({ row: { message, sender, isOwn } }: { row: MessageRow }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { formatTime, formatDayTime } = useDateFormats();
  const { readers, recipientCount, error, retryLoad } = useReadBy(message);
  const senderName = isOwn ? t('common.you') : getProfileName(t, sender);

  const header = (
    <View className="gap-3 pb-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="headlineSmall">
          {t('chat.readBy.title')}
        </AppText>
        {readers && recipientCount > 0 && (
          <AppText variant="bodyMedium" color="textMuted">
            {t('chat.readBy.summary', { readCount: readers.length, count: recipientCount })}
          </AppText>
        )}
      </View>
      <QuotedMessage
        title={`${senderName} · ${formatTime(message.createdAt)}`}
        text={getMessagePreview(t, message)}
        className="bg-neutralContainer"
      />
      {error && (
        <InlineAlert
          message={getErrorText(error)}
          action={{ label: t('common.retry'), onPress: retryLoad }}
        />
      )}
      {!readers && (
        <View className="-mx-4 h-48">
          <ListSkeleton isStopped={error !== undefined} />
        </View>
      )}
      {readers?.length === 0 && (
        <View className="py-4">
          <StateMessage
            icon="done-all"
            title={t('chat.readBy.emptyTitle')}
            message={t('chat.readBy.emptyMessage')}
          />
        </View>
      )}
    </View>
  );

  return (
    <SheetProfileList
      items={readers ?? []}
      header={header}
      renderDetail={({ readAt }) => (
        <AppText variant="bodyMedium" color="textMuted">
          {formatDayTime(readAt)}
        </AppText>
      )}
    />
  );
}
