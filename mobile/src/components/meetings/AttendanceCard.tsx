import type { ProfileData } from '@engawa/core/api/generated';
import {
  type Attendance,
  ATTENDANCE_STATUSES,
  type AttendanceStatus,
} from '@engawa/core/meetings/attendance';
import { useMemberPages } from '@engawa/core/meetings/useMemberPages';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { Card } from '@/components/lists/Card';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

const ICONS: Record<AttendanceStatus, IconName> = {
  going: 'check-circle',
  maybe: 'help',
  no: 'cancel',
  unanswered: 'pending',
};

const MemberChip = memo(function MemberChip({ member }: { member: ProfileData }) {
  return (
    <View className="min-h-[30px] max-w-full flex-row items-center gap-1.5 rounded-full bg-neutralContainer pl-[3px] pr-3">
      <ProfileAvatar profile={member} size={24} />
      <AppText variant="bodyMedium" numberOfLines={1} className="shrink">
        {member.displayName}
      </AppText>
    </View>
  );
});

function StatusSection({ status, members }: { status: AttendanceStatus; members: ProfileData[] }) {
  const { t } = useTranslation();
  const { visibleMembers, nextPageSize, showNextPage } = useMemberPages(members);

  return (
    <View className="gap-2.5 px-4 py-3">
      <View
        accessible
        role="heading"
        aria-label={t(`meetings.counts.${status}`, { count: members.length })}
        className="flex-row items-center gap-1.5"
      >
        <Icon
          name={ICONS[status]}
          size={18}
          color={status === 'going' ? 'positiveForeground' : 'textMuted'}
        />
        <AppText variant="labelMedium" className="shrink">
          {t(`meetings.attendance.${status}`)}
        </AppText>
        <AppText variant="labelMedium" weight="medium" color="textMuted">
          {t('meetings.total', { total: members.length })}
        </AppText>
      </View>
      {members.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pb-0.5">
          {visibleMembers.map((member) => (
            <MemberChip key={member.id} member={member} />
          ))}
        </View>
      )}
      {nextPageSize > 0 && (
        <AppButton
          isCompact
          variant="text"
          label={t('meetings.showMore', { count: nextPageSize })}
          onPress={showNextPage}
        />
      )}
    </View>
  );
}

export function AttendanceCard({ attendance }: { attendance: Attendance }) {
  return (
    <Card dividerInset={0}>
      {ATTENDANCE_STATUSES.map((status) => (
        <StatusSection key={status} status={status} members={attendance[status]} />
      ))}
    </Card>
  );
}
