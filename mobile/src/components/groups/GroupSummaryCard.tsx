import type { GroupData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { GroupCover } from '@/components/avatars/GroupCover';
import { Card } from '@/components/lists/Card';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { useAppNavigation } from '@/navigation/types';

export function GroupSummaryCard({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card>
      <GroupCover name={group.name} minHeight={160}>
        <AppText
          role="heading"
          variant="headlineLarge"
          color="textOnFill"
          className="max-w-full text-center"
        >
          {group.name}
        </AppText>
        <AppText variant="bodyMedium" weight="medium" color="textOnFill">
          {t('common.memberCount', { count: group.memberCount })}
        </AppText>
      </GroupCover>
      {group.description !== null && (
        <AppText selectable variant="bodyMedium" className="p-4 text-center">
          {group.description}
        </AppText>
      )}
      {group.description === null && group.currentProfile.role === 'creator' && (
        <AppButton
          variant="text"
          icon="add"
          label={t('groups.details.addDescription')}
          onPress={() => navigation.navigate('EditGroup', { groupId: group.id })}
        />
      )}
    </Card>
  );
}
