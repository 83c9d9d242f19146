import { setRejection } from '@engawa/core/media/attachmentsSlice';
import { addAttachments, selectRemainingCount } from '@engawa/core/media/draftAttachments';
import { useAppDispatch, useAppSelector } from '@engawa/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { PickerSource } from '@/services/media/types';
import { useServices } from '@/services/ServicesContext';

import { PickerSourceSheet } from './PickerSourceSheet';

const SOURCES: PickerSource[] = ['library', 'photoCamera', 'videoCamera'];

interface AttachButtonProps {
  groupId: string;
  /** Renders the tile that follows the draft's thumbnails. */
  isTile?: boolean;
}

export function AttachButton({ groupId, isTile = false }: AttachButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mediaFiles, mediaPicker } = useServices();
  const remainingCount = useAppSelector((state) => selectRemainingCount(state, groupId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    if (remainingCount > 0) {
      setIsSheetOpen(true);
    } else {
      dispatch(setRejection({ groupId, rejection: { code: 'too_many_attachments' } }));
    }
  }

  async function pickFiles(source: PickerSource) {
    const assets = await mediaPicker.pickAttachments(source, remainingCount);
    await dispatch(addAttachments(groupId, assets, mediaFiles.storeFile));
  }

  return (
    <>
      {isTile ? (
        <AppPressable
          aria-label={t('media.addMore')}
          className="h-16 w-16 items-center justify-center rounded-field bg-neutralContainer"
          onPress={openSheet}
        >
          <Icon name="add" />
        </AppPressable>
      ) : (
        <IconButton
          icon="add-photo-alternate"
          label={t('media.attach')}
          size={40}
          onPress={openSheet}
        />
      )}
      <PickerSourceSheet
        title={t('media.attach')}
        sources={SOURCES}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={pickFiles}
      />
    </>
  );
}
