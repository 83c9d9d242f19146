import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdPersonAddAlt } from 'react-icons/md';

import { IconButton } from '@/components/ui/IconButton';
import { LazyBoundary } from '@/components/ui/LazyBoundary';

const InviteDialog = lazy(() => import('@/components/invites/InviteDialog'));

export function InviteButton({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={MdPersonAddAlt}
        label={t('invites.title')}
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
      />
      {isOpen && (
        <LazyBoundary onClose={closeDialog}>
          <InviteDialog groupId={groupId} onClose={closeDialog} />
        </LazyBoundary>
      )}
    </>
  );
}
