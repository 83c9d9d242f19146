import type { BlockData } from '@engawa/core/api/generated';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/ui/AppButton';
import { useUnblockWithSnackbar } from '@/hooks/moderation/useUnblockWithSnackbar';

import { RestrictedProfileRow } from './RestrictedProfileRow';

export function BlockedUserRow({ block: { profile, groupName } }: { block: BlockData }) {
  const { t } = useTranslation();
  const { isPending, unblockProfile } = useUnblockWithSnackbar(profile);

  return (
    <RestrictedProfileRow profile={profile} description={groupName}>
      <AppButton
        isCompact
        variant="tonal"
        label={t('members.actions.unblock.label')}
        aria-label={t('moderation.unblock.label', { name: getProfileName(t, profile) })}
        isPending={isPending}
        onPress={unblockProfile}
      />
    </RestrictedProfileRow>
  );
}
