import type { MediaItemData } from '@engawa/core/api/generated';
import type { MediaViewerState } from '@engawa/core/media/useMediaViewer';
import { useTranslation } from 'react-i18next';
import { MdCloudOff, MdHideImage, MdHourglassTop } from 'react-icons/md';

import { Button } from '@/components/ui/Button';

const STATUS_ICONS = { converting: MdHourglassTop, unavailable: MdHideImage, failed: MdCloudOff };

interface ViewerSlideProps {
  viewer: MediaViewerState;
  item: MediaItemData;
  label: string;
}

/** A slide other than a photo: a video, or the reason why an item cannot be shown. */
export function ViewerSlide({ viewer, item, label }: ViewerSlideProps) {
  const { t } = useTranslation();
  const status = viewer.getStatus(item);

  if (status !== 'ready') {
    const Icon = STATUS_ICONS[status];
    return (
      <div className="flex flex-col items-center gap-4">
        <Icon aria-hidden size={40} />
        <p>{t(`media.status.${status}`)}</p>
        {status === 'failed' && (
          <Button isCompact label={t('common.retry')} onClick={viewer.retryLoading} />
        )}
      </div>
    );
  }
  if (item.id !== viewer.item.id) {
    return (
      <img src={item.thumbnailUrl} alt="" draggable={false} className="size-full object-contain" />
    );
  }
  return (
    <video
      controls
      autoPlay
      playsInline
      aria-label={label}
      src={item.url}
      poster={item.thumbnailUrl}
      className="size-full"
      onError={() => viewer.recordFailure(item.id)}
      // The arrow keys seek while the video has the focus.
      onKeyDown={(event) => event.stopPropagation()}
    />
  );
}
