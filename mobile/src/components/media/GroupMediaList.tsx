import { useErrorText } from '@engawa/core/i18n/errorText';
import { getAttachmentLabel } from '@engawa/core/media/mediaText';
import { useGroupMedia } from '@engawa/core/media/useGroupMedia';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { Spinner } from '@/components/ui/Spinner';
import { useAppNavigation } from '@/navigation/types';

import { AttachmentTile } from './AttachmentTile';
import { MediaListSkeleton } from './MediaListSkeleton';

const COLUMN_COUNT = 3;

export function GroupMediaList({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { items, error, hasMore, isFetching, loadMore, retryLoading } = useGroupMedia(groupId);

  return (
    <View className="flex-1 overflow-hidden">
      {error && (
        <InlineAlert
          className="m-4"
          icon="cloud-off"
          title={t('media.list.loadFailed')}
          message={getErrorText(error)}
          action={{ label: t('common.retry'), onPress: retryLoading }}
        />
      )}
      {!items && <MediaListSkeleton columnCount={COLUMN_COUNT} isStopped={Boolean(error)} />}
      {items?.length === 0 && (
        <EmptyStateView
          icon="photo-library"
          title={t('media.list.emptyTitle')}
          message={t('media.list.emptyMessage')}
        />
      )}
      {items && items.length > 0 && (
        <FlashList
          data={items}
          numColumns={COLUMN_COUNT}
          keyExtractor={(item) => item.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          renderItem={({ item, index }) => (
            <View className="aspect-square w-full p-px">
              <AttachmentTile
                isSmall
                aria-label={getAttachmentLabel(t, item, index, items.length)}
                attachment={item}
                onPress={() =>
                  navigation.navigate('MediaViewer', { groupId, items, initialIndex: index })
                }
              />
            </View>
          )}
          ListFooterComponent={
            hasMore ? (
              <View className="h-14 justify-center">{isFetching && <Spinner />}</View>
            ) : null
          }
          onEndReached={loadMore}
        />
      )}
    </View>
  );
}
