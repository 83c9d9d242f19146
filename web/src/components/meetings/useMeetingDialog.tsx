import { lazy, Suspense, useState } from 'react';

const MeetingDialog = lazy(async () => ({
  default: (await import('./MeetingDialog')).MeetingDialog,
}));

export function useMeetingDialog(groupId: string) {
  const [isOpen, setIsOpen] = useState(false);
  const dialog = isOpen && (
    <Suspense>
      <MeetingDialog groupId={groupId} onClose={() => setIsOpen(false)} />
    </Suspense>
  );
  return { dialog, openDialog: () => setIsOpen(true) };
}
