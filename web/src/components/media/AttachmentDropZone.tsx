import clsx from 'clsx';
import { useState, type ClipboardEvent, type DragEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MdAddPhotoAlternate } from 'react-icons/md';

import { useAddFiles } from '@/hooks/media/useAddFiles';

interface AttachmentDropZoneProps {
  groupId: string;
  isDisabled: boolean;
  className?: string;
  children: ReactNode;
}

function hasFiles(event: DragEvent): boolean {
  return event.dataTransfer.types.includes('Files');
}

/** Adds the files that are dropped on `children`, or pasted inside them, to the group's draft. */
export function AttachmentDropZone({
  groupId,
  isDisabled,
  className,
  children,
}: AttachmentDropZoneProps) {
  const { t } = useTranslation();
  const addFiles = useAddFiles(groupId);
  const [isDragging, setIsDragging] = useState(false);

  function handleDragOver(event: DragEvent) {
    if (!hasFiles(event)) return;
    event.preventDefault();
    if (isDisabled) event.dataTransfer.dropEffect = 'none';
    setIsDragging(!isDisabled);
  }

  function handleDrop(event: DragEvent) {
    if (!hasFiles(event)) return;
    event.preventDefault();
    setIsDragging(false);
    addFiles([...event.dataTransfer.files]);
  }

  function handlePaste(event: ClipboardEvent) {
    const { files, types } = event.clipboardData;
    // Office programs copy text together with a picture of it.
    const isRichText = types.includes('text/plain') && types.includes('text/html');
    if (isDisabled || files.length === 0 || isRichText) return;
    event.preventDefault();
    addFiles([...files]);
  }

  return (
    <div
      className={clsx('relative', className)}
      onDragOver={handleDragOver}
      onDrop={handleDrop}
      onPaste={handlePaste}
    >
      {children}
      {isDragging && (
        <div
          className="absolute inset-0 z-30 animate-fade bg-backgroundBase p-3 opacity-95"
          onDragLeave={() => setIsDragging(false)}
          onPointerMove={() => setIsDragging(false)}
        >
          <div className="pointer-events-none flex size-full flex-col items-center justify-center gap-3 rounded-sheet border-2 border-dashed border-primaryForeground bg-primaryContainer p-6 text-center text-titleLarge text-primaryForeground">
            <MdAddPhotoAlternate aria-hidden size={48} />
            <p>{t('media.dropHint')}</p>
          </div>
        </div>
      )}
    </div>
  );
}
