import { lazy, useState } from 'react';

import { LazyBoundary } from '@/components/ui/LazyBoundary';

const MeetingDialog = lazy(() => import('@/components/meetings/MeetingDialog'));

export function useMeetingDialog(groupId: string) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const dialog = isOpen && (
    <LazyBoundary onClose={closeDialog}>
      <MeetingDialog groupId={groupId} onClose={closeDialog} />
    </LazyBoundary>
  );
  return { dialog, openDialog: () => setIsOpen(true) };
}
