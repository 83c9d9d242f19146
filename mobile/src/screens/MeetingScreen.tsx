import type { GroupData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { Screen } from '@/components/layout/Screen';
import { MeetingView } from '@/components/meetings/MeetingView';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import type { StackScreenProps } from '@/navigation/types';

export function MeetingScreen({ navigation, route }: StackScreenProps<'Meeting'>) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const openEditor = () => navigation.navigate('EditMeeting', { groupId });

  function renderGroup(group: GroupData) {
    const isCreator = group.currentProfile.role === 'creator';
    if (group.meeting) {
      const onEdit = isCreator ? openEditor : undefined;
      return <MeetingView group={group} meeting={group.meeting} onEdit={onEdit} />;
    }
    return (
      <Screen header={<TopAppBar title={t('meetings.next')} />}>
        <EmptyStateView
          icon="event"
          tone="meeting"
          title={t('meetings.empty.title')}
          message={isCreator ? t('meetings.empty.creator') : t('meetings.empty.member')}
        >
          {isCreator && <AppButton icon="add" label={t('meetings.plan')} onPress={openEditor} />}
        </EmptyStateView>
      </Screen>
    );
  }

  return <GroupLoader groupId={groupId}>{renderGroup}</GroupLoader>;
}
