import { useErrorText } from '@engawa/core/i18n/errorText';

import { AlertDialog } from '@/components/ui/AlertDialog';
import type { TextContent } from '@/components/ui/textContent';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface ActionDialogProps {
  title: TextContent;
  message: string;
  confirmLabel: string;
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a destructive `action`, and shows its progress and failure. */
export function ActionDialog({ action, ...dialogProps }: ActionDialogProps) {
  const getErrorText = useErrorText();
  const { isPending, error, runAction } = useAsyncAction(action);
  return (
    <AlertDialog
      isDestructive
      isPending={isPending}
      errorMessage={error && getErrorText(error)}
      onConfirm={runAction}
      {...dialogProps}
    />
  );
}
