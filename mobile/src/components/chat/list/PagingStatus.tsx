import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { FadeInView } from '@/components/ui/FadeInView';
import { Spinner } from '@/components/ui/Spinner';

interface PagingStatusProps {
  hasFailed: boolean;
  onRetry: () => void;
}

function PagingFailure({ onRetry }: Pick<PagingStatusProps, 'onRetry'>) {
  const { t } = useTranslation();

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
        <View className="rounded-full border border-controlOutline bg-backgroundElevated p-2">
          <Spinner />
        </View>
      </FadeInView>
    </View>
  );
}
