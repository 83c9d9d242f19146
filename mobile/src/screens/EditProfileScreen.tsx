import type { GroupData } from '@engawa/core/api/generated';
import { useProfileForm } from '@engawa/core/profiles/useProfileForm';
import { useTranslation } from 'react-i18next';

import { GroupLoader } from '@/components/groups/GroupLoader';
import { EditFormScreen } from '@/components/layout/EditFormScreen';
import { ProfileFields } from '@/components/profiles/ProfileFields';
import type { StackScreenProps } from '@/navigation/types';
import { playHaptic } from '@/utils/haptics';

function EditProfileForm({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const profileForm = useProfileForm(group.currentProfile, {
    onFailure: () => playHaptic('error'),
  });

  return (
    <EditFormScreen
      title={t('groups.profile.title')}
      failureTitle={t('groups.profile.failed')}
      savedMessage={t('groups.profile.saved')}
      submission={profileForm}
    >
      <ProfileFields group={group} profileForm={profileForm} />
    </EditFormScreen>
  );
}

export function EditProfileScreen({ route }: StackScreenProps<'EditProfile'>) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => <EditProfileForm group={group} />}
    </GroupLoader>
  );
}
