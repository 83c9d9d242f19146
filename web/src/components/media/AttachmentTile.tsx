import type { AttachmentData } from '@engawa/core/api/generated';
import { useThumbnailStatus } from '@engawa/core/media/useThumbnailStatus';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { MdCloudOff, MdHideImage, MdPlayArrow } from 'react-icons/md';

import { Spinner } from '@/components/ui/Spinner';

import { DurationBadge } from './DurationBadge';

interface AttachmentTileProps {
  attachment: AttachmentData;
  label: string;
  isSmall: boolean;
  /** True when a "+N" label replaces the tile's own symbols. */
  isCovered?: boolean;
  onClick: () => void;
}

/** Fills its positioned parent. */
export function AttachmentTile({
  attachment,
  label,
  isSmall,
  isCovered,
  onClick,
}: AttachmentTileProps) {
  const { t } = useTranslation();
  const { status, recordFailure } = useThumbnailStatus(attachment);

  return (
    <button
      type="button"
      aria-label={label}
      className={clsx(
        'pressable absolute inset-0 flex items-center justify-center bg-neutralContainer',
        // An outline on the button itself would be clipped, or covered by the picture.
        'after:absolute after:inset-1 after:rounded-field focus-visible:outline-none',
        'after:border-primaryFill after:ring-textOnFill focus-visible:after:border-2 focus-visible:after:ring-2',
      )}
      onClick={onClick}
    >
      {(status === 'ready' || status === 'converting') && (
        <img
          src={attachment.thumbnailUrl}
          alt=""
          loading="lazy"
          draggable={false}
          className="absolute size-full object-cover"
          onError={recordFailure}
        />
      )}
      {!isCovered && status === 'ready' && attachment.kind === 'video' && (
        <>
          <span
            className={clsx(
              'relative rounded-full bg-mediaOverlay text-textOnFill',
              // In the narrowest cells a centred symbol would overlap the duration.
              isSmall ? 'p-1 max-[359px]:mb-5 max-[359px]:p-0' : 'p-1.5',
            )}
          >
            <MdPlayArrow aria-hidden size={isSmall ? 24 : 32} />
          </span>
          <DurationBadge seconds={attachment.durationSec} />
        </>
      )}
      {!isCovered && status !== 'ready' && (
        <span
          className={clsx(
            'absolute inset-0 flex flex-col items-center justify-center gap-1.5 p-1 text-bodySmall',
            status === 'converting' ? 'bg-mediaOverlay text-textOnFill' : 'text-textMuted',
          )}
        >
          {status === 'converting' && <Spinner />}
          {status === 'unavailable' && <MdHideImage aria-hidden size={24} />}
          {status === 'failed' && <MdCloudOff aria-hidden size={24} />}
          {!isSmall && <span>{t(`media.status.${status}`)}</span>}
        </span>
      )}
    </button>
  );
}
