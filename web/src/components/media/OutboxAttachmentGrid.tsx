import { canCancelUpload, cancelUpload } from '@engawa/core/media/cancelUpload';
import { selectUploadFraction } from '@engawa/core/media/uploadProgress';
import type { OutboxEntry } from '@engawa/core/outbox/outboxSlice';
import { useAppDispatch, useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { MdClose } from 'react-icons/md';

import { LocalThumbnail } from './LocalThumbnail';
import { MediaGrid } from './MediaGrid';

const RING = { cx: 22, cy: 22, r: 18, fill: 'none', stroke: 'currentColor', strokeWidth: 2.5 };

export function OutboxAttachmentGrid({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fraction = useAppSelector((state) => selectUploadFraction(state, entry));

  return (
    <MediaGrid items={entry.attachments} renderTile={({ item }) => <LocalThumbnail media={item} />}>
      {canCancelUpload(entry) && (
        <button
          type="button"
          aria-label={t('media.cancelUpload')}
          title={t('media.cancelUpload')}
          className="pressable relative flex size-11 items-center justify-center rounded-full bg-mediaOverlay text-textOnFill"
          onClick={() => dispatch(cancelUpload(entry))}
        >
          <svg aria-hidden viewBox="0 0 44 44" className="absolute inset-0 -rotate-90">
            <circle {...RING} opacity={0.3} />
            <circle
              {...RING}
              pathLength={1}
              strokeDasharray={1}
              strokeDashoffset={1 - fraction}
              className="transition-[stroke-dashoffset]"
            />
          </svg>
          <MdClose aria-hidden size={20} />
        </button>
      )}
    </MediaGrid>
  );
}
