import { useTranslation } from 'react-i18next';

import { GroupCover } from '@/components/avatars/GroupCover';
import { Card } from '@/components/lists/Card';
import { ListItem } from '@/components/lists/ListItem';
import { AppText } from '@/components/ui/AppText';

interface GroupProfileCardProps {
  caption: string;
  groupName: string;
  displayName: string;
}

export function GroupProfileCard({ caption, groupName, displayName }: GroupProfileCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <GroupCover name={groupName} minHeight={160}>
        <AppText variant="bodyMedium" weight="medium" color="textOnFill" className="text-center">
          {caption}
        </AppText>
        <AppText
          role="heading"
          variant="headlineLarge"
          color="textOnFill"
          className="max-w-full text-center"
        >
          {groupName}
        </AppText>
      </GroupCover>
      <ListItem
        accessible
        isEmphasized
        icon="badge"
        title={displayName}
        description={t('join.form.label')}
        minHeight={64}
      />
    </Card>
  );
}
