import { useTranslation } from 'react-i18next';

import { GroupLoader } from '@/components/groups/GroupLoader';
import { InviteLoader } from '@/components/invites/InviteLoader';
import { PosterEditor } from '@/components/invites/PosterEditor';
import { Screen } from '@/components/layout/Screen';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import type { StackScreenProps } from '@/navigation/types';

export function InvitePosterScreen({ route }: StackScreenProps<'InvitePoster'>) {
  const { t } = useTranslation();

  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => (
        <Screen isGrouped header={<TopAppBar title={t('invites.poster.title')} />}>
          <InviteLoader group={group}>
            {(invite) => <PosterEditor group={group} invite={invite} />}
          </InviteLoader>
        </Screen>
      )}
    </GroupLoader>
  );
}
