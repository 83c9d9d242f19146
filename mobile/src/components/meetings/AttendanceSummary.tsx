import { useGroup } from '@engawa/core/groups/useGroup';
import { type Attendance, formatAnswerCounts } from '@engawa/core/meetings/attendance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

const MAX_AVATAR_COUNT = 4;

interface AttendanceSummaryProps {
  groupId: string;
  attendance: Attendance;
}

export function AttendanceSummary({ groupId, attendance }: AttendanceSummaryProps) {
  const { t } = useTranslation();
  const { isLoaded } = useGroup(groupId);

  if (!isLoaded) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2 border-t border-separatorLine pt-2.5">
      {attendance.going.length > 0 && (
        <View className="flex-row pl-1.5">
          {attendance.going.slice(0, MAX_AVATAR_COUNT).map((member) => (
            <View key={member.id} className="-ml-2 rounded-full bg-backgroundElevated p-0.5">
              <ProfileAvatar profile={member} size={24} />
            </View>
          ))}
        </View>
      )}
      <AppText variant="bodyMedium" color="textMuted" className="flex-1 py-1">
        {formatAnswerCounts(t, attendance)}
      </AppText>
      <Icon name="chevron-right" size={20} />
    </View>
  );
}
