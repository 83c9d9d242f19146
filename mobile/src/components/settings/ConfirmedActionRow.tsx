import { type ReactNode, useState } from 'react';

import { useAccountAction } from '@/account/useAccountAction';
import { ListItem, type ListItemProps } from '@/components/lists/ListItem';
import { AlertDialog, type AlertDialogProps } from '@/components/modals/AlertDialog';

interface ConfirmedActionRowProps extends Pick<ListItemProps, 'icon' | 'title' | 'isDestructive'> {
  dialog: Pick<AlertDialogProps, 'title' | 'message' | 'confirmLabel'>;
  /** A rejection is shown in the dialog, which stays open. */
  onConfirm: () => Promise<void>;
  /** Shown in the dialog, below its message. */
  children?: ReactNode;
}

export function ConfirmedActionRow({
  dialog,
  onConfirm,
  children,
  ...itemProps
}: ConfirmedActionRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { isPending, errorText, runAction, clearError } = useAccountAction();

  function closeDialog() {
    setIsOpen(false);
    clearError();
  }

  return (
    <>
      <ListItem {...itemProps} onPress={() => setIsOpen(true)} />
      <AlertDialog
        {...dialog}
        isDestructive
        isOpen={isOpen}
        isPending={isPending}
        error={errorText}
        onConfirm={() => runAction(() => onConfirm().then(closeDialog))}
        onClose={closeDialog}
      >
        {children}
      </AlertDialog>
    </>
  );
}
