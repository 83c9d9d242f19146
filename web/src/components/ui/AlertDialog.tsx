import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { closeEnclosingDialog, Dialog } from './Dialog';
import { InlineAlert } from './InlineAlert';
import type { TextContent } from './textContent';

interface AlertDialogProps {
  title: TextContent;
  message: TextContent;
  /** Names the action, such as "Leave group". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks for confirmation. It is open while mounted, and cannot be dismissed while pending. */
export function AlertDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  errorMessage,
  onConfirm,
  onClose,
}: AlertDialogProps) {
  const { t } = useTranslation();
  const titleId = useId();
  const messageId = useId();
  return (
    <Dialog
      role="alertdialog"
      aria-labelledby={titleId}
      aria-describedby={messageId}
      isDismissible={!isPending}
      onClose={onClose}
      className="w-[calc(100%-64px)] min-w-[min(288px,100%)] max-w-[360px] rounded-sheet bg-backgroundElevated [--dialog-distance:var(--rise-distance)]"
    >
      <div className="flex flex-col gap-2 p-6">
        <h2 id={titleId} className="text-headlineSmall tracking-tight">
          {title}
        </h2>
        <p id={messageId} className="text-textMuted">
          {message}
        </p>
        {errorMessage && <InlineAlert message={errorMessage} className="mt-1" />}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          isPending={isPending}
          className="mt-4"
          onClick={onConfirm}
        />
        <Button
          data-autofocus
          label={cancelLabel ?? t('common.cancel')}
          variant="neutral"
          disabled={isPending}
          onClick={closeEnclosingDialog}
        />
      </div>
    </Dialog>
  );
}
