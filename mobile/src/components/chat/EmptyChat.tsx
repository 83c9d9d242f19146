import type { GroupData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { AppButton } from '@/components/ui/AppButton';
import { useAppNavigation } from '@/navigation/types';

export function EmptyChat({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { groupId: group.id };
  const isOnlyMember = group.memberCount === 1;

  if (group.isReadOnly) {
    return <EmptyStateView icon="lock" tone="neutral" title={t('chat.empty.title')} />;
  }
  return (
    <EmptyStateView
      icon="waving-hand"
      title={
        isOnlyMember ? t('chat.empty.aloneTitle', { groupName: group.name }) : t('chat.empty.title')
      }
      message={isOnlyMember ? t('chat.empty.aloneMessage') : t('chat.empty.message')}
    >
      <AppButton
        icon="qr-code-2"
        label={t('chat.empty.invite')}
        onPress={() => navigation.navigate('Invite', params)}
      />
      {group.currentProfile.role === 'creator' && !group.meeting && (
        <AppButton
          variant="text"
          icon="event"
          label={t('chat.empty.planMeeting')}
          onPress={() => navigation.navigate('EditMeeting', params)}
        />
      )}
    </EmptyStateView>
  );
}
