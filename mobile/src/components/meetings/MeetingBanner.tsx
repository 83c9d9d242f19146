import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useUpcomingMeeting } from '@engawa/core/meetings/useUpcomingMeeting';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { Icon } from '@/components/ui/Icon';
import { useAppNavigation } from '@/navigation/types';

import { AnswerBadge } from './AnswerBadge';

export function MeetingBanner({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const { formatMeetingBadge } = useDateFormats();
  const navigation = useAppNavigation();
  const upcoming = useUpcomingMeeting(groupId);

  if (!upcoming) {
    return null;
  }
  const { meeting, answer } = upcoming;

  return (
    <FadeInView>
      <AppPressable
        accessibilityHint={t('meetings.next')}
        className="min-h-[52px] flex-row items-center gap-2.5 border-b border-separatorLine bg-backgroundBar px-3 py-1.5"
        onPress={() => navigation.navigate('Meeting', { groupId })}
      >
        <View className="h-8 w-8 items-center justify-center rounded-[10px] bg-meetingContainer">
          <Icon name="event" size={18} color="meetingForeground" />
        </View>
        <View className="flex-1">
          <AppText variant="labelMedium" numberOfLines={1}>
            {meeting.title}
          </AppText>
          <AppText variant="bodySmall" weight="medium" color="meetingForeground">
            {formatMeetingBadge(meeting.startsAt)}
          </AppText>
        </View>
        {answer ? (
          <AnswerBadge answer={answer} />
        ) : (
          <View className="min-h-8 max-w-[45%] justify-center rounded-full bg-primaryFill px-3.5">
            <AppText variant="labelMedium" color="textOnFill">
              {t('meetings.answer')}
            </AppText>
          </View>
        )}
      </AppPressable>
    </FadeInView>
  );
}
