import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdChevronRight, MdPhotoLibrary } from 'react-icons/md';

import { LazyDialogBoundary } from '@/components/chat/LazyDialogBoundary';
import { ListItem } from '@/components/ui/ListItem';

const GroupMediaDialog = lazy(() => import('./GroupMediaDialog'));

export function GroupMediaRow({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <ListItem
        icon={MdPhotoLibrary}
        title={t('media.list.title')}
        trailingIcon={MdChevronRight}
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <LazyDialogBoundary onClose={closeDialog}>
          <GroupMediaDialog groupId={groupId} onClose={closeDialog} />
        </LazyDialogBoundary>
      )}
    </>
  );
}
