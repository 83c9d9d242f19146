import type { AttachmentData } from '@engawa/core/api/generated';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdBrokenImage, MdPlayArrow } from 'react-icons/md';

import { useMediaBlob } from '@/hooks/operator/useMediaBlob';

import { AttachmentViewer } from './AttachmentViewer';

interface ReportedAttachmentProps {
  attachment: AttachmentData;
  /** Counted from 1. */
  position: number;
}

/** A thumbnail that opens the whole file, which is downloaded only then. */
export function ReportedAttachment({ attachment, position }: ReportedAttachmentProps) {
  const { t } = useTranslation();
  const { isLoaded, attachBlob, error } = useMediaBlob(attachment.thumbnailUrl);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const label = t(`operator.attachments.${attachment.kind}`, { position });
  return (
    <>
      <button
        type="button"
        aria-label={label}
        className="pressable relative flex aspect-square items-center justify-center overflow-hidden rounded-card bg-neutralContainer text-textMuted"
        onClick={() => setIsViewerOpen(true)}
      >
        {isLoaded && <img ref={attachBlob} alt="" className="absolute size-full object-cover" />}
        {error && <MdBrokenImage aria-hidden size={28} />}
        {!error && attachment.kind === 'video' && (
          <span className="relative rounded-full bg-mediaOverlay p-2 text-textOnFill">
            <MdPlayArrow aria-hidden size={24} />
          </span>
        )}
      </button>
      {isViewerOpen && (
        <AttachmentViewer
          attachment={attachment}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
