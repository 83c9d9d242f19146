import { useMemberJoin } from '@engawa/core/invites/useMemberJoin';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';

import { GroupLoader } from '@/components/groups/GroupLoader';
import { ActiveInvite } from '@/components/invites/ActiveInvite';
import { InviteLoader } from '@/components/invites/InviteLoader';
import { Screen } from '@/components/layout/Screen';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { StackScreenProps } from '@/navigation/types';
import { playHaptic } from '@/utils/haptics';

export function InviteScreen({ navigation, route }: StackScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { groupId } = route.params;

  // The phone faces the person who scans it, so the haptic tells its owner that they have joined.
  useMemberJoin(groupId, (profile) => {
    playHaptic('success');
    const message = t('invites.joined', { name: getProfileName(t, profile) });
    showSnackbar({ icon: 'person-add-alt', message });
  });

  const posterButton = (
    <AppButton
      isCompact
      variant="text"
      icon="print"
      label={t('invites.poster.open')}
      onPress={() => navigation.navigate('InvitePoster', { groupId })}
    />
  );

  return (
    <GroupLoader groupId={groupId}>
      {(group) => (
        <Screen
          isGrouped
          header={
            <TopAppBar
              title={t('invites.title')}
              actions={group.currentProfile.role === 'creator' && posterButton}
            />
          }
        >
          <InviteLoader group={group}>
            {(invite) => <ActiveInvite group={group} invite={invite} />}
          </InviteLoader>
        </Screen>
      )}
    </GroupLoader>
  );
}
