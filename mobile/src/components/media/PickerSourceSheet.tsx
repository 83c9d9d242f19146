import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/modals/ModalSheet';
import { PermissionSheet } from '@/components/modals/PermissionSheet';
import { SheetAction } from '@/components/modals/SheetAction';
import type { IconName } from '@/components/ui/Icon';
import { usePermission } from '@/hooks/usePermission';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { PickerSource } from '@/services/media/types';

const ICONS: Record<PickerSource, IconName> = {
  library: 'photo-library',
  photoCamera: 'photo-camera',
  videoCamera: 'videocam',
};

interface PickerSourceSheetProps {
  title: string;
  sources: PickerSource[];
  isOpen: boolean;
  onClose: () => void;
  /** Called once the source's permission is granted. It rejects if the picker cannot read a file. */
  onSelect: (source: PickerSource) => Promise<void>;
  /** Further actions. */
  children?: ReactNode;
}

export function PickerSourceSheet({
  sources,
  onSelect,
  children,
  ...sheetProps
}: PickerSourceSheetProps) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const camera = usePermission('camera');
  const photos = usePermission('photos');

  async function selectSource(source: PickerSource) {
    sheetProps.onClose();
    const permission = source === 'library' ? photos : camera;
    if (await permission.requestPermission()) {
      await onSelect(source).catch(() =>
        showSnackbar({ icon: 'error', message: t('errors.media_corrupt') }),
      );
    }
  }

  return (
    <>
      <ModalSheet {...sheetProps}>
        {sources.map((source) => (
          <SheetAction
            key={source}
            icon={ICONS[source]}
            title={t(`media.source.${source}`)}
            onPress={() => selectSource(source)}
          />
        ))}
        {children}
      </ModalSheet>
      <PermissionSheet {...camera.sheetProps} />
      <PermissionSheet {...photos.sheetProps} />
    </>
  );
}
