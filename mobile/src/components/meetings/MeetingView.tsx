import type { GroupData, MeetingData } from '@engawa/core/api/generated';
import { useRsvp } from '@engawa/core/meetings/useRsvp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardScreen } from '@/components/layout/CardScreen';
import { Card } from '@/components/lists/Card';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

import { AddToCalendarButton } from './AddToCalendarButton';
import { AttendanceCard } from './AttendanceCard';
import { MeetingDetails } from './MeetingDetails';
import { RsvpSelector } from './RsvpSelector';

interface MeetingViewProps {
  group: GroupData;
  meeting: MeetingData;
  /** Set for the creator only. */
  onEdit?: () => void;
}

export function MeetingView({ group, meeting, onEdit }: MeetingViewProps) {
  const { t } = useTranslation();
  const rsvp = useRsvp(group, meeting);
  const { hasStarted } = rsvp;

  const title = (
    <View accessible role="heading" className="p-1">
      <AppText variant="titleLarge">{hasStarted ? t('meetings.last') : t('meetings.next')}</AppText>
      <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
        {group.name}
      </AppText>
    </View>
  );
  const editButton = onEdit && !hasStarted && (
    <IconButton icon="edit" label={t('meetings.edit')} onPress={onEdit} />
  );

  return (
    <CardScreen
      header={<TopAppBar title={title} actions={editButton} />}
      contentClassName="gap-3 p-4"
    >
      <Card dividerInset={0}>
        <MeetingDetails meeting={meeting} isPast={hasStarted} />
        <View className="gap-2.5 px-4 pb-4 pt-3.5">
          {hasStarted ? (
            <AppText variant="labelMedium" weight="regular" color="textMuted">
              {t('meetings.closed')}
            </AppText>
          ) : (
            <AppText variant="labelMedium">{t('meetings.question')}</AppText>
          )}
          <RsvpSelector rsvp={rsvp} />
        </View>
        {!hasStarted && <AddToCalendarButton groupId={group.id} />}
      </Card>
      {onEdit && hasStarted && (
        <AppButton icon="event-repeat" label={t('meetings.planNext')} onPress={onEdit} />
      )}
      <AttendanceCard attendance={rsvp.attendance} />
    </CardScreen>
  );
}
