import type { GroupData } from '@engawa/core/api/generated';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupIcon } from '@/components/avatars/GroupIcon';
import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { ListItem } from '@/components/lists/ListItem';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppButton } from '@/components/ui/AppButton';
import { useAppNavigation } from '@/navigation/types';

export function EmptyAgenda({ groups }: { groups: GroupData[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ownGroups = groups.filter((group) => group.currentProfile.role === 'creator');

  function planMeeting(groupId: string) {
    setIsSheetOpen(false);
    navigation.navigate('EditMeeting', { groupId });
  }

  return (
    <>
      <EmptyStateView
        icon="event"
        tone="meeting"
        title={t('meetings.agenda.emptyTitle')}
        message={t('meetings.agenda.emptyMessage')}
      >
        {ownGroups.length > 0 && (
          <AppButton icon="add" label={t('meetings.plan')} onPress={() => setIsSheetOpen(true)} />
        )}
      </EmptyStateView>
      <ModalSheet
        isOpen={isSheetOpen}
        title={t('meetings.agenda.chooseGroup')}
        onClose={() => setIsSheetOpen(false)}
      >
        {ownGroups.map(({ id, name }) => (
          <ListItem
            key={id}
            isEmphasized
            hasPadding={false}
            minHeight={60}
            title={name}
            leading={<GroupIcon name={name} size={38} />}
            trailingIcon="chevron-right"
            onPress={() => planMeeting(id)}
          />
        ))}
      </ModalSheet>
    </>
  );
}
