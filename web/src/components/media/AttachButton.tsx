import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MdAdd, MdAddPhotoAlternate } from 'react-icons/md';

import { IconButton } from '@/components/ui/IconButton';
import { useAddFiles } from '@/hooks/media/useAddFiles';

import { FileInput } from './FileInput';

interface AttachButtonProps {
  groupId: string;
  /** Renders the tile that follows the draft's thumbnails. */
  isTile?: boolean;
}

export function AttachButton({ groupId, isTile = false }: AttachButtonProps) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const addFiles = useAddFiles(groupId);
  const openPicker = () => inputRef.current?.click();

  return (
    <>
      {isTile ? (
        <button
          type="button"
          aria-label={t('media.addMore')}
          className="pressable flex size-16 shrink-0 items-center justify-center rounded-field bg-neutralContainer text-textMuted -outline-offset-2"
          onClick={openPicker}
        >
          <MdAdd aria-hidden size={24} />
        </button>
      ) : (
        <IconButton icon={MdAddPhotoAlternate} label={t('media.attach')} onClick={openPicker} />
      )}
      <FileInput ref={inputRef} onSelect={addFiles} />
    </>
  );
}
