import type { OutboxRow } from '@engawa/core/chat/rows';
import { selectUploadFraction } from '@engawa/core/media/uploadProgress';
import { selectIsOnline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { MessageActions } from '@/hooks/chat/useMessageActions';

import { MessageContent } from './MessageContent';
import { SendFailure } from './SendFailure';

function QueuedStatus({ entry }: Pick<OutboxRow, 'entry'>) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const percent = useAppSelector((state) => Math.round(selectUploadFraction(state, entry) * 100));

  if (isOnline && entry.attachments.length > 0) {
    return (
      <AppText variant="labelSmall" color="textMuted" className="text-right">
        {t('chat.outbox.uploading', { percent })}
      </AppText>
    );
  }
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name="schedule" size={12} />
      <AppText variant="labelSmall" color="textMuted">
        {isOnline ? t('chat.outbox.sending') : t('chat.outbox.waiting')}
      </AppText>
    </View>
  );
}

export function OutboxListItem({ row, actions }: { row: OutboxRow; actions: MessageActions }) {
  const { clientId, error } = row.entry;
  const errorIcon = (
    <View className="self-center">
      <Icon name="error" size={20} color="errorForeground" />
    </View>
  );

  return (
    <View className="px-3">
      <MessageContent
        row={row}
        actions={actions}
        status={error ? errorIcon : <QueuedStatus entry={row.entry} />}
      />
      {error && (
        <SendFailure
          clientId={clientId}
          error={error}
          onDiscard={() => actions.setModal({ type: 'discard', rowKey: row.key })}
        />
      )}
    </View>
  );
}
