import type { GroupData } from '@engawa/core/api/generated';
import { useGroupPreview } from '@engawa/core/groups/useGroupPreview';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useUpcomingMeeting } from '@engawa/core/meetings/useUpcomingMeeting';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupIcon } from '@/components/avatars/GroupIcon';
import { MeetingBadge } from '@/components/meetings/MeetingBadge';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAppNavigation } from '@/navigation/types';

import { GroupPreviewLine } from './GroupPreviewLine';
import { UnreadBadge } from './UnreadBadge';

export const GroupListItem = memo(function GroupListItem({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatListTimestamp, formatMeetingBadge } = useDateFormats();
  const preview = useGroupPreview(group);
  const nextMeeting = useUpcomingMeeting(group.id)?.meeting;
  const { isMember, isMuted, joinedAt } = group.currentProfile;
  const hasUnread = group.unreadCount > 0;
  const timestamp = formatListTimestamp(group.lastMessage?.createdAt ?? joinedAt);
  const labelParts = [
    group.name,
    hasUnread && t('common.unreadCount', { count: group.unreadCount }),
    isMuted && t('groups.list.muted'),
    preview.prefix,
    preview.text,
    timestamp,
    nextMeeting?.title,
    nextMeeting && formatMeetingBadge(nextMeeting.startsAt),
  ];

  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join('\n')}
      className="min-h-[76px] flex-row gap-3 pl-4"
      onPress={() => navigation.navigate(isMember ? 'Chat' : 'ProfileSetup', { groupId: group.id })}
    >
      <View className="py-3">
        <GroupIcon name={group.name} size={52} />
      </View>
      <View className="flex-1 justify-center border-b border-separatorLine py-3 pr-4">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row items-center gap-1">
            <AppText variant="titleMedium" numberOfLines={1} className="shrink">
              {group.name}
            </AppText>
            {isMuted && <Icon name="notifications-off" size={16} />}
          </View>
          <AppText
            variant="bodySmall"
            color={hasUnread ? 'primaryForeground' : 'textMuted'}
            weight={hasUnread ? 'semibold' : 'regular'}
          >
            {timestamp}
          </AppText>
        </View>
        <View className="min-h-[22px] flex-row items-center gap-2">
          <GroupPreviewLine preview={preview} />
          {hasUnread && <UnreadBadge count={group.unreadCount} />}
        </View>
        {nextMeeting && (
          <View className="mt-1.5 flex-row">
            <MeetingBadge meeting={nextMeeting} />
          </View>
        )}
      </View>
    </AppPressable>
  );
});
