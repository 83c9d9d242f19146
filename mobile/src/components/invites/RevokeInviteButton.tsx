import { useReplaceInviteMutation } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertDialog } from '@/components/modals/AlertDialog';
import { AppButton } from '@/components/ui/AppButton';
import { playHaptic } from '@/utils/haptics';

export function RevokeInviteButton({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const [isConfirming, setIsConfirming] = useState(false);
  const [replaceInvite, { isLoading, error, reset }] = useReplaceInviteMutation();

  function openDialog() {
    reset();
    setIsConfirming(true);
  }

  async function revokeInvite() {
    const hasFailed = (await replaceInvite({ groupId })).error !== undefined;
    playHaptic(hasFailed ? 'error' : 'success');
    setIsConfirming(hasFailed);
  }

  return (
    <>
      <AppButton
        variant="destructiveText"
        icon="link-off"
        label={t('invites.revoke.action')}
        onPress={openDialog}
      />
      <AlertDialog
        isDestructive
        isOpen={isConfirming}
        title={t('invites.revoke.title')}
        message={t('invites.revoke.message')}
        confirmLabel={t('invites.revoke.action')}
        cancelLabel={t('invites.revoke.cancel')}
        isPending={isLoading}
        error={error && getErrorText(error)}
        onConfirm={revokeInvite}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
