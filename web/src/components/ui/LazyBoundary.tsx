import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from './Snackbar';

interface LazyBoundaryProps {
  /** Unmounts a dialog that failed to load. */
  onClose?: () => void;
  children: ReactNode;
}

/** Keeps the chat usable when the code of a dialog or pane cannot be downloaded. */
export function LazyBoundary({ onClose, children }: LazyBoundaryProps) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  function reportFailure() {
    onClose?.();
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
