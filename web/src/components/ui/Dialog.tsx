import clsx from 'clsx';
import { useLayoutEffect, useRef, type ComponentProps, type SyntheticEvent } from 'react';

import { SnackbarRegion } from './Snackbar';

interface DialogProps extends Omit<ComponentProps<'dialog'>, 'ref' | 'open' | 'onClose'> {
  /** Whether Escape and a click on the backdrop close the dialog. */
  isDismissible?: boolean;
  /** Called after the exit transition. The parent must then unmount the dialog. */
  onClose: () => void;
}

/** A click handler that closes the dialog around the clicked element, with its exit transition. */
export function closeEnclosingDialog(event: SyntheticEvent): void {
  event.currentTarget.closest('dialog')?.close();
}

/** React also delivers the events of descendants, nested dialogs included. */
function isOwnEvent(event: SyntheticEvent): boolean {
  return event.target === event.currentTarget;
}

/**
 * A native modal dialog, open while it is mounted. The browser traps and restores the focus.
 * `children` must cover the dialog, because a click on the dialog itself is a backdrop click.
 */
export function Dialog({
  isDismissible = true,
  onClose,
  className,
  children,
  ...dialogProps
}: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  // A text selection that is dragged out of the dialog also ends with a click on the backdrop.
  const isBackdropPressedRef = useRef(false);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    return () => dialog?.close();
  }, []);

  async function notifyAfterTransition(dialog: HTMLDialogElement) {
    await Promise.allSettled(dialog.getAnimations().map((animation) => animation.finished));
    // Strict Mode closes and reopens the dialog when it mounts.
    if (!dialog.open) onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      // Chrome ignores `preventDefault` on a second `cancel` event, and Safari lacks `closedby`.
      // eslint-disable-next-line react/no-unknown-property -- The rule predates the attribute.
      closedby={isDismissible ? undefined : 'none'}
      className={clsx(
        'dialog-transition text-pretty text-start text-bodyLarge text-textPrimary backdrop:bg-scrim',
        className,
      )}
      onPointerDown={(event) => {
        isBackdropPressedRef.current = isOwnEvent(event);
      }}
      onClick={(event) => {
        if (isDismissible && isOwnEvent(event) && isBackdropPressedRef.current) {
          event.currentTarget.close();
        }
      }}
      onCancel={(event) => {
        if (!isDismissible && isOwnEvent(event)) event.preventDefault();
      }}
      onClose={(event) => {
        if (isOwnEvent(event)) void notifyAfterTransition(event.currentTarget);
      }}
      {...dialogProps}
    >
      {children}
      <SnackbarRegion />
    </dialog>
  );
}
