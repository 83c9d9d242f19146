import type { LocalMedia } from '@engawa/core/media/localMedia';
import { usePreviewUri } from '@engawa/core/media/usePreviewUri';
import { MdImage, MdVideocam } from 'react-icons/md';

import { mediaFiles } from '@/services/mediaFiles';

import { DurationBadge } from './DurationBadge';

/** Fills its positioned parent. An icon represents a file that the browser cannot decode. */
export function LocalThumbnail({ media }: { media: LocalMedia }) {
  const previewUri = usePreviewUri(mediaFiles, media);
  const Icon = media.kind === 'video' ? MdVideocam : MdImage;
  return (
    <span className="absolute inset-0 flex items-center justify-center bg-neutralContainer text-textMuted">
      {previewUri ? (
        <img src={previewUri} alt="" draggable={false} className="size-full object-cover" />
      ) : (
        <Icon aria-hidden size={24} />
      )}
      <DurationBadge seconds={media.durationSec} />
    </span>
  );
}
