import { useDeleteSessionMutation } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useTranslation } from 'react-i18next';

import { AlertDialog } from '@/components/ui/AlertDialog';
import { useSessionContext } from '@/hooks/operator/useSessionContext';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { clearSession } = useSessionContext();
  const [deleteSession, { error, isLoading }] = useDeleteSessionMutation();

  async function signOut() {
    const result = await deleteSession();
    if (!result.error) clearSession();
  }

  return (
    <AlertDialog
      title={t('operator.signOut.title')}
      message={t('operator.signOut.message')}
      confirmLabel={t('operator.signOut.action')}
      isPending={isLoading}
      errorMessage={error && getErrorText(error)}
      onConfirm={() => void signOut()}
      onClose={onClose}
    />
  );
}
