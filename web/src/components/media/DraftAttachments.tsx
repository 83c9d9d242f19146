import { useDraftAttachments } from '@engawa/core/media/useDraftAttachments';
import { MdClose } from 'react-icons/md';

import { Spinner } from '@/components/ui/Spinner';

import { AttachButton } from './AttachButton';
import { LocalThumbnail } from './LocalThumbnail';

const TILE_CLASSES =
  'relative flex size-16 shrink-0 items-center justify-center overflow-hidden rounded-field bg-neutralContainer text-textMuted';

export function DraftAttachments({ groupId }: { groupId: string }) {
  const draft = useDraftAttachments(groupId);
  if (draft.isEmpty) return null;

  return (
    <div className="flex items-end gap-3 px-4 pt-2 tablet:px-6">
      <div className="flex min-w-0 grow gap-2 overflow-x-auto [scrollbar-width:thin]">
        {draft.thumbnails.map(({ media, removeLabel, removeFile }) => (
          <div key={media.fileId} className={TILE_CLASSES}>
            <LocalThumbnail media={media} />
            <button
              type="button"
              aria-label={removeLabel}
              className="pressable absolute end-0 top-0 flex size-11 items-start justify-end rounded-field p-1 focus-visible:-outline-offset-2"
              onClick={removeFile}
            >
              <span className="rounded-full bg-mediaOverlay p-1 text-textOnFill">
                <MdClose aria-hidden size={14} />
              </span>
            </button>
          </div>
        ))}
        {Array.from({ length: draft.preparingCount }, (_, index) => (
          <div key={index} className={TILE_CLASSES}>
            <Spinner />
          </div>
        ))}
        {!draft.isFull && <AttachButton isTile groupId={groupId} />}
      </div>
      <p aria-live="polite" className="shrink-0 text-bodySmall text-textMuted">
        <span aria-hidden>{draft.counterText}</span>
        <span className="sr-only">{draft.counterLabel}</span>
      </p>
    </div>
  );
}
