import type { ModerationRequest } from '@engawa/core/moderation/moderationRequest';
import { useBannedProfiles } from '@engawa/core/moderation/useBannedProfiles';
import { getProfileName } from '@engawa/core/profiles/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { Screen } from '@/components/layout/Screen';
import { ModerationFlow } from '@/components/moderation/ModerationFlow';
import { RestrictedProfileList } from '@/components/moderation/RestrictedProfileList';
import { RestrictedProfileRow } from '@/components/moderation/RestrictedProfileRow';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import type { StackScreenProps } from '@/navigation/types';

function BannedMembersView({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const profiles = useBannedProfiles(groupId);
  const [request, setRequest] = useState<ModerationRequest | null>(null);

  return (
    <Screen isGrouped header={<TopAppBar title={t('moderation.banned.title')} />}>
      {profiles.length === 0 ? (
        <EmptyStateView
          icon="gavel"
          title={t('moderation.banned.emptyTitle')}
          message={t('moderation.banned.emptyMessage')}
        />
      ) : (
        <RestrictedProfileList footnote={t('moderation.banned.footnote')}>
          {profiles.map((profile) => (
            <RestrictedProfileRow
              key={profile.id}
              profile={profile}
              description={t(profile.isGuest ? 'common.guest' : 'common.app')}
            >
              <AppButton
                isCompact
                variant="tonal"
                label={t('moderation.unban.action')}
                aria-label={t('moderation.unban.label', { name: getProfileName(t, profile) })}
                onPress={() => setRequest({ action: 'unban', profile })}
              />
            </RestrictedProfileRow>
          ))}
        </RestrictedProfileList>
      )}
      <ModerationFlow request={request} onClose={() => setRequest(null)} />
    </Screen>
  );
}

export function BannedMembersScreen({ route }: StackScreenProps<'BannedMembers'>) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => <BannedMembersView groupId={group.id} />}
    </GroupLoader>
  );
}
