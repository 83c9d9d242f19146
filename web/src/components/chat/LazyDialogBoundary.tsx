import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui/Snackbar';

interface LazyDialogBoundaryProps {
  onClose: () => void;
  children: ReactNode;
}

/** Keeps the chat usable when a dialog's code cannot be downloaded. Mount it with the dialog. */
export function LazyDialogBoundary({ onClose, children }: LazyDialogBoundaryProps) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  function reportFailure() {
    onClose();
    // Only a reload retries a failed import.
    const action = { label: t('common.renderError.action'), onClick: () => location.reload() };
    showSnackbar({ message: t('webChat.downloadFailed'), isError: true, action });
  }

  return (
    <ErrorBoundary fallback={null} onError={reportFailure}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}
