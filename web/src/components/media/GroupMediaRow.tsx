import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdChevronRight, MdPhotoLibrary } from 'react-icons/md';

import { LazyBoundary } from '@/components/ui/LazyBoundary';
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
        <LazyBoundary onClose={closeDialog}>
          <GroupMediaDialog groupId={groupId} onClose={closeDialog} />
        </LazyBoundary>
      )}
    </>
  );
}
