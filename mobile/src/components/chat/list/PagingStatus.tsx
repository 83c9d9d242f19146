import { selectIsOnline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { FadeInView } from '@/components/ui/FadeInView';
import { Spinner } from '@/components/ui/Spinner';

interface PagingStatusProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Also retries when the connection returns. */
function PagingFailure({ onRetry }: Pick<PagingStatusProps, 'onRetry'>) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const wasOnline = useRef(isOnline);
  const retryPage = useEffectEvent(onRetry);

  useEffect(() => {
    if (isOnline && !wasOnline.current) {
      retryPage();
    }
    wasOnline.current = isOnline;
  }, [isOnline]);

  return (
    <View className="absolute inset-x-3 top-2">
      <InlineAlert
        icon="cloud-off"
        message={t('chat.list.loadFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** Floats over the list, so that the rows do not move when it appears. */
export function PagingStatus({ hasFailed, onRetry }: PagingStatusProps) {
  return hasFailed ? (
    <PagingFailure onRetry={onRetry} />
  ) : (
    <View className="absolute top-2 self-center">
      <FadeInView>
        <View className="rounded-full border border-separatorLine bg-backgroundElevated p-2">
          <Spinner />
        </View>
      </FadeInView>
    </View>
  );
}
