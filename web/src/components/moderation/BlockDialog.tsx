import type { ProfileData } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useMemberMutation } from '@engawa/core/moderation/useMemberMutation';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';

import { AlertDialog } from '@/components/ui/AlertDialog';
import { useSnackbar } from '@/components/ui/Snackbar';
import { NAME_TAG, TextWithName } from '@/components/ui/TextWithName';

interface BlockDialogProps {
  profile: ProfileData;
  onClose: () => void;
}

export default function BlockDialog({ profile, onClose }: BlockDialogProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { showSnackbar } = useSnackbar();
  const { isPending, error, applyAction } = useMemberMutation('block', profile);
  const name = getProfileName(t, profile);

  async function confirmBlock() {
    if (await applyAction()) {
      const message = <TextWithName markup={t('moderation.block.done', NAME_TAG)} name={name} />;
      showSnackbar({ message });
      onClose();
    }
  }

  return (
    <AlertDialog
      isDestructive
      isPending={isPending}
      title={<TextWithName markup={t('moderation.block.title', NAME_TAG)} name={name} />}
      message={t('moderation.block.guestMessage')}
      confirmLabel={t('members.actions.block.label')}
      errorMessage={error && getErrorText(error)}
      onConfirm={() => void confirmBlock()}
      onClose={onClose}
    />
  );
}
