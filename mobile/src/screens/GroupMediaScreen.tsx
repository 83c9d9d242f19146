import { useTranslation } from 'react-i18next';

import { GroupLoader } from '@/components/groups/GroupLoader';
import { Screen } from '@/components/layout/Screen';
import { GroupMediaList } from '@/components/media/GroupMediaList';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import type { StackScreenProps } from '@/navigation/types';

export function GroupMediaScreen({ route }: StackScreenProps<'GroupMedia'>) {
  const { t } = useTranslation();
  const { groupId } = route.params;

  return (
    <GroupLoader groupId={groupId}>
      {() => (
        <Screen header={<TopAppBar title={t('media.list.title')} />} hasBottomInset={false}>
          <GroupMediaList groupId={groupId} />
        </Screen>
      )}
    </GroupLoader>
  );
}
