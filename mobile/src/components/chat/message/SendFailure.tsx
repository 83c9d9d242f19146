import type { AppError } from '@engawa/core/api/errors';
import { getErrorText } from '@engawa/core/i18n/errorText';
import { retryMessage } from '@engawa/core/outbox/outboxSlice';
import { useAppDispatch } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const HIT_SLOP = 6;
const BUTTON_CLASS_NAME = 'min-h-8 flex-row items-center gap-0.5';

interface SendFailureProps {
  clientId: string;
  error: AppError;
  onDiscard: () => void;
}

export function SendFailure({ clientId, error, onDiscard }: SendFailureProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useAnnouncement(t('chat.outbox.notSent'));

  return (
    <View className="items-end pb-1.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <AppText variant="labelMedium" color="errorForeground">
          {t('chat.outbox.notSent')}
        </AppText>
        <AppPressable
          hitSlop={HIT_SLOP}
          className={BUTTON_CLASS_NAME}
          onPress={() => dispatch(retryMessage(clientId))}
        >
          <Icon name="refresh" size={16} color="primaryForeground" />
          <AppText variant="labelMedium" color="primaryForeground">
            {t('common.retry')}
          </AppText>
        </AppPressable>
        <AppPressable hitSlop={HIT_SLOP} className={BUTTON_CLASS_NAME} onPress={onDiscard}>
          <Icon name="close" size={16} />
          <AppText variant="labelMedium" color="textMuted">
            {t('chat.outbox.discard')}
          </AppText>
        </AppPressable>
      </View>
      <AppText variant="bodySmall" color="textMuted" className="max-w-64 text-right">
        {getErrorText(t, error)}
      </AppText>
    </View>
  );
}
