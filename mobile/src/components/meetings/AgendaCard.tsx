import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import type { AgendaEntry } from '@engawa/core/meetings/agenda';
import { useRsvp } from '@engawa/core/meetings/useRsvp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/lists/Card';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { SelectionScaleView } from '@/components/ui/SelectionScaleView';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { useAppNavigation } from '@/navigation/types';

import { AnswerBadge } from './AnswerBadge';
import { AttendanceSummary } from './AttendanceSummary';
import { DateTile } from './DateTile';
import { RsvpSelector } from './RsvpSelector';

export function AgendaCard({ group, meeting, period }: AgendaEntry) {
  const { t } = useTranslation();
  const { formatWeekdayTime } = useDateFormats();
  const navigation = useAppNavigation();
  const rsvp = useRsvp(group, meeting);
  const { answer } = rsvp;
  const isSoon = period === 'soon';
  const subtitle = [formatWeekdayTime(meeting.startsAt), meeting.place].filter(Boolean).join(' · ');

  return (
    <Card>
      <AppPressable
        className="gap-3 px-3.5 py-3"
        onPress={() => navigation.navigate('Meeting', { groupId: group.id })}
      >
        <View className="flex-row items-center gap-3">
          <DateTile date={meeting.startsAt} />
          <View className="flex-1">
            <View className="min-h-[22px] flex-row items-center gap-2">
              <AppText
                variant="bodySmall"
                weight="semibold"
                color="textMuted"
                numberOfLines={1}
                className="flex-1"
              >
                {group.name}
              </AppText>
              <SelectionScaleView isSelected={answer !== null}>
                {answer && <AnswerBadge answer={answer} />}
                {!answer && !isSoon && <StatusBadge tone="primary" label={t('meetings.answer')} />}
              </SelectionScaleView>
            </View>
            <AppText variant="titleMedium" numberOfLines={2}>
              {meeting.title}
            </AppText>
            <AppText variant="bodyMedium" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
        </View>
        {isSoon && answer && <AttendanceSummary groupId={group.id} attendance={rsvp.attendance} />}
      </AppPressable>
      {isSoon && !answer && (
        <View className="px-3.5 pb-3.5">
          <RsvpSelector rsvp={rsvp} />
        </View>
      )}
    </Card>
  );
}
