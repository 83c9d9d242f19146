import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdChevronRight, MdPhotoLibrary } from 'react-icons/md';

import { ListItem } from '@/components/ui/ListItem';

const GroupMediaDialog = lazy(async () => ({
  default: (await import('./GroupMediaDialog')).GroupMediaDialog,
}));

export function GroupMediaRow({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListItem
        icon={MdPhotoLibrary}
        title={t('media.list.title')}
        trailingIcon={MdChevronRight}
        onClick={() => setIsOpen(true)}
      />
      <Suspense>
        {isOpen && <GroupMediaDialog groupId={groupId} onClose={() => setIsOpen(false)} />}
      </Suspense>
    </>
  );
}
