import type { GroupData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupIcon } from '@/components/avatars/GroupIcon';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/navigation/types';

export function ChatTopBar({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { groupId: group.id };

  const title = (
    <AppPressable
      accessibilityHint={t('chat.topBar.members')}
      className="min-h-11 flex-row items-center gap-2.5"
      onPress={() => navigation.navigate('Members', params)}
    >
      <GroupIcon name={group.name} size={38} />
      <View className="flex-1">
        <AppText variant="titleLarge" numberOfLines={1}>
          {group.name}
        </AppText>
        <View className="flex-row items-center">
          <AppText variant="bodySmall" color="textMuted" numberOfLines={1} className="shrink">
            {t('common.memberCount', { count: group.memberCount })}
          </AppText>
          <Icon name="chevron-right" size={14} />
        </View>
      </View>
    </AppPressable>
  );

  return (
    <TopAppBar
      title={title}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('chat.topBar.search')}
            onPress={() => navigation.navigate('Search', params)}
          />
          <IconButton
            icon="event"
            label={t('chat.topBar.meeting')}
            onPress={() => navigation.navigate('Meeting', params)}
          />
          {!group.isReadOnly && (
            <IconButton
              icon="person-add-alt"
              label={t('chat.topBar.invite')}
              onPress={() => navigation.navigate('Invite', params)}
            />
          )}
        </>
      }
    />
  );
}
