import type { PagingState } from '@engawa/core/chat/useChat';
import { getErrorText } from '@engawa/core/i18n/errorText';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { FadeInView } from '@/components/ui/FadeInView';
import { Spinner } from '@/components/ui/Spinner';

/** Floats over the list, so that the rows do not move when it appears. */
export function PagingStatus({ paging, onRetry }: { paging: PagingState; onRetry: () => void }) {
  const { t } = useTranslation();

  return paging.error ? (
    <View className="absolute inset-x-3 top-2">
      <InlineAlert
        icon="cloud-off"
        title={t('chat.list.loadFailed')}
        message={getErrorText(t, paging.error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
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
