import { getAttachmentLabel } from '@engawa/core/media/mediaText';
import { useGroupMedia } from '@engawa/core/media/useGroupMedia';
import { useTranslation } from 'react-i18next';
import { MdPhotoLibrary } from 'react-icons/md';

import { Button } from '@/components/ui/Button';
import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useOpenViewer } from '@/hooks/media/useOpenViewer';

import { AttachmentTile } from './AttachmentTile';

const GRID_CLASSES = 'grid grid-cols-3 gap-[3px] overflow-hidden rounded-card';
const SKELETON_TILE_COUNT = 9;

export function GroupMediaList({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const openViewer = useOpenViewer();
  const { items, error, hasMore, isFetching, loadMore, retryLoading } = useGroupMedia(groupId);
  const alert = error && (
    <ErrorAlert title={t('media.list.loadFailed')} error={error} onRetry={retryLoading} />
  );

  if (!items) {
    return (
      <div className="flex flex-col gap-3">
        {alert}
        <Skeleton isPaused={Boolean(error)} className={GRID_CLASSES}>
          {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
            <SkeletonBlock key={index} className="aspect-square" />
          ))}
        </Skeleton>
      </div>
    );
  }
  return (
    <div className="flex flex-col gap-3">
      {items.length === 0 ? (
        <EmptyStateView
          icon={MdPhotoLibrary}
          titleElement="h3"
          title={t('media.list.emptyTitle')}
          description={t('media.list.emptyMessage')}
        />
      ) : (
        <ul className={GRID_CLASSES}>
          {items.map((item, index) => (
            <li key={item.id} className="relative aspect-square">
              <AttachmentTile
                isSmall
                attachment={item}
                label={getAttachmentLabel(t, item, index, items.length)}
                onClick={() => openViewer({ items, initialIndex: index })}
              />
            </li>
          ))}
        </ul>
      )}
      {alert}
      {hasMore && !error && (
        <Button
          variant="tonal"
          label={t('media.list.loadMore')}
          isPending={isFetching}
          onClick={loadMore}
        />
      )}
    </div>
  );
}
