import { type ProfileData, useTransferCreatorRoleMutation } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { getProfileName } from '@engawa/core/profiles/names';
import { useClientContext } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { AlertDialog } from '@/components/modals/AlertDialog';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppNavigation } from '@/navigation/types';
import { playHaptic } from '@/utils/haptics';

interface TransferCreatorDialogProps {
  /** The dialog is open while this is set. */
  successor: ProfileData | null;
  onClose: () => void;
}

export function TransferCreatorDialog({ successor, onClose }: TransferCreatorDialogProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const navigation = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const { synchronizer } = useClientContext();
  const [transferRole, { isLoading, isSuccess, error, reset }] = useTransferCreatorRoleMutation();
  const name = getProfileName(t, successor);

  async function confirmTransfer({ groupId, id: profileId }: ProfileData) {
    const result = await transferRole({ groupId, creatorUpdate: { profileId } });
    playHaptic(result.error ? 'error' : 'success');
    if (!result.error) {
      // The response has no body, and the previous screen must show the new roles.
      await synchronizer.getGroup(groupId).synchronizeGroup();
      navigation.goBack();
      showSnackbar({ message: t('groups.transfer.done', { name }) });
    }
  }

  function closeDialog() {
    onClose();
    reset();
  }

  return (
    <AlertDialog
      isOpen={successor !== null}
      title={t('groups.transfer.confirmTitle', { name })}
      message={t('groups.transfer.confirmMessage')}
      confirmLabel={t('groups.transfer.confirm')}
      isPending={isLoading || isSuccess}
      error={error && getErrorText(error)}
      onConfirm={() => successor && confirmTransfer(successor)}
      onClose={closeDialog}
    />
  );
}
