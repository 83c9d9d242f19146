import { lazy, useState } from 'react';

import { LazyDialogBoundary } from '@/components/chat/LazyDialogBoundary';

const MeetingDialog = lazy(() => import('@/components/meetings/MeetingDialog'));

export function useMeetingDialog(groupId: string) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const dialog = isOpen && (
    <LazyDialogBoundary onClose={closeDialog}>
      <MeetingDialog groupId={groupId} onClose={closeDialog} />
    </LazyDialogBoundary>
  );
  return { dialog, openDialog: () => setIsOpen(true) };
}
