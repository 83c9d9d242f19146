import type { AttachmentData } from '@engawa/core/api/generated';
import { useThumbnailStatus } from '@engawa/core/media/useThumbnailStatus';

import { AppPressable, type AppPressableProps } from '@/components/ui/AppPressable';

import { RemoteImage } from './RemoteImage';
import { TileOverlay } from './TileOverlay';

interface AttachmentTileProps extends Omit<AppPressableProps, 'children'> {
  attachment: AttachmentData;
  isSmall: boolean;
  /** True when a "+N" label replaces the tile's own symbols. */
  isCovered?: boolean;
}

/** Fills its parent. */
export function AttachmentTile({
  attachment,
  isSmall,
  isCovered = false,
  ...pressableProps
}: AttachmentTileProps) {
  const { status, recordFailure } = useThumbnailStatus(attachment);

  return (
    <AppPressable
      className="flex-1 items-center justify-center bg-neutralContainer"
      {...pressableProps}
    >
      {(status === 'ready' || status === 'converting') && (
        <RemoteImage
          url={attachment.thumbnailUrl}
          cachePolicy="memory-disk"
          onError={recordFailure}
        />
      )}
      {!isCovered && <TileOverlay attachment={attachment} status={status} isSmall={isSmall} />}
    </AppPressable>
  );
}
