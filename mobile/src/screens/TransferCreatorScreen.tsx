import type { ProfileData } from '@engawa/core/api/generated';
import { selectHasCreatorCandidate } from '@engawa/core/groups/creatorCandidates';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { CreatorCandidateList } from '@/components/groups/CreatorCandidateList';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { TransferCreatorDialog } from '@/components/groups/TransferCreatorDialog';
import { Screen } from '@/components/layout/Screen';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import type { StackScreenProps } from '@/navigation/types';

export function TransferCreatorScreen({ navigation, route }: StackScreenProps<'TransferCreator'>) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const hasCandidate = useAppSelector((state) => selectHasCreatorCandidate(state, groupId));
  const [successor, setSuccessor] = useState<ProfileData | null>(null);

  return (
    <GroupLoader groupId={groupId}>
      {() => (
        <Screen header={<TopAppBar title={t('groups.transfer.title')} />}>
          {hasCandidate ? (
            <CreatorCandidateList groupId={groupId} onSelect={setSuccessor} />
          ) : (
            <EmptyStateView
              icon="swap-horiz"
              title={t('groups.leave.noCandidate.title')}
              message={t('groups.transfer.noCandidate')}
            >
              <AppButton
                icon="qr-code-2"
                label={t('invites.title')}
                onPress={() => navigation.navigate('Invite', { groupId })}
              />
            </EmptyStateView>
          )}
          <TransferCreatorDialog successor={successor} onClose={() => setSuccessor(null)} />
        </Screen>
      )}
    </GroupLoader>
  );
}
