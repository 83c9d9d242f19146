import type { GroupData } from '@engawa/core/api/generated';
import { useBannedProfiles } from '@engawa/core/moderation/useBannedProfiles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupIcon } from '@/components/avatars/GroupIcon';
import { Card } from '@/components/lists/Card';
import { ListItem } from '@/components/lists/ListItem';
import { Icon } from '@/components/ui/Icon';
import { useAppNavigation } from '@/navigation/types';

const ICON_CONTAINER_CLASSES = 'h-10 w-10 items-center justify-center rounded-full';

/** The links above the members: the group's details, its invite and its banned members. */
export function MemberListHeader({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bannedCount = useBannedProfiles(group.id).length;
  const params = { groupId: group.id };

  return (
    <View>
      <Card className="mx-4 mb-2 mt-3">
        <ListItem
          isEmphasized
          minHeight={76}
          title={group.name}
          description={t('members.groupDetailsHint')}
          leading={<GroupIcon name={group.name} size={52} />}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('GroupDetails', params)}
        />
      </Card>
      {!group.isReadOnly && (
        <ListItem
          isEmphasized
          minHeight={60}
          title={t('members.invite')}
          leading={
            <View className={`${ICON_CONTAINER_CLASSES} bg-primaryFill`}>
              <Icon name="person-add-alt" size={22} color="textOnFill" />
            </View>
          }
          onPress={() => navigation.navigate('Invite', params)}
        />
      )}
      {group.currentProfile.role === 'creator' && bannedCount > 0 && (
        <ListItem
          isEmphasized
          minHeight={60}
          title={t('moderation.banned.title')}
          value={String(bannedCount)}
          leading={
            <View className={`${ICON_CONTAINER_CLASSES} bg-neutralContainer`}>
              <Icon name="gavel" size={22} />
            </View>
          }
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('BannedMembers', params)}
        />
      )}
    </View>
  );
}
