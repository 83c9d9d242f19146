import type { GroupData } from '@engawa/core/api/generated';
import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/navigation/types';

export function MembersAppBar({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();

  return (
    <TopAppBar
      title={
        <View className="flex-row flex-wrap items-center gap-x-2 p-1">
          <AppText role="heading" variant="titleLarge">
            {t('members.title')}
          </AppText>
          <AppText
            aria-label={t('common.memberCount', { count: group.memberCount })}
            variant="titleLarge"
            weight="medium"
            color="textMuted"
          >
            {group.memberCount.toLocaleString(language)}
          </AppText>
        </View>
      }
      actions={
        <IconButton
          icon="info-outline"
          label={t('members.groupDetails')}
          onPress={() => navigation.navigate('GroupDetails', { groupId: group.id })}
        />
      }
    />
  );
}
