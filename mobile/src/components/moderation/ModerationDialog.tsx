import type { BanCreate, ProfileData } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { type ConfirmedAction, useMemberMutation } from '@engawa/core/moderation/useMemberMutation';
import { getProfileName } from '@engawa/core/profiles/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertDialog } from '@/components/modals/AlertDialog';
import { useSnackbar } from '@/hooks/useSnackbar';
import { playHaptic } from '@/utils/haptics';

import { BanOptions } from './BanOptions';

interface ModerationDialogProps {
  isOpen: boolean;
  action: ConfirmedAction;
  profile: ProfileData;
  onClose: () => void;
}

export function ModerationDialog({ isOpen, action, profile, onClose }: ModerationDialogProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { showSnackbar } = useSnackbar();
  const { isPending, error, applyAction } = useMemberMutation(action, profile);
  const [banOptions, setBanOptions] = useState<BanCreate>({});
  const name = getProfileName(t, profile);
  const isUnban = action === 'unban';
  const isGuestBlock = action === 'block' && profile.isGuest;

  async function confirmAction() {
    if (await applyAction(banOptions)) {
      showSnackbar({ icon: 'check-circle', message: t(`moderation.${action}.done`, { name }) });
      onClose();
    } else {
      playHaptic('error');
    }
  }

  return (
    <AlertDialog
      isOpen={isOpen}
      isDestructive={!isUnban}
      isPending={isPending}
      title={t(`moderation.${action}.title`, { name })}
      message={t(isGuestBlock ? 'moderation.block.guestMessage' : `moderation.${action}.message`)}
      confirmLabel={t(isUnban ? 'moderation.unban.action' : `members.actions.${action}.label`)}
      error={error && getErrorText(error)}
      onConfirm={confirmAction}
      onClose={onClose}
    >
      {action === 'ban' && (
        <BanOptions
          options={banOptions}
          isGuest={profile.isGuest}
          disabled={isPending}
          onChange={setBanOptions}
        />
      )}
    </AlertDialog>
  );
}
