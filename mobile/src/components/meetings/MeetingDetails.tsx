import type { MeetingData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { splitLinks } from '@engawa/core/text/links';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { useLinkOpener } from '@/hooks/useLinkOpener';

import { DateTile } from './DateTile';

/** Puts a no-break space after each time, so that "PM" never starts a line. */
function preventBreakAfterTime(schedule: string): string {
  return schedule.replace(/(\d:\d\d) /g, '$1\u00A0');
}

function DetailRow({ icon, content }: { icon: IconName; content: string | null }) {
  const openLink = useLinkOpener();

  if (!content) {
    return null;
  }
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} size={20} />
      <AppText selectable variant="bodyMedium" className="flex-1">
        {splitLinks(content).map(({ text, isLink }, index) =>
          isLink ? (
            <TextLink key={index} variant="bodyMedium" onPress={() => openLink(text)}>
              {text}
            </TextLink>
          ) : (
            text
          ),
        )}
      </AppText>
    </View>
  );
}

export function MeetingDetails({ meeting, isPast }: { meeting: MeetingData; isPast: boolean }) {
  const formats = useDateFormats();

  return (
    <View className="gap-2 p-4">
      <View className="mb-1.5 flex-row items-start gap-3">
        <DateTile date={meeting.startsAt} isPast={isPast} />
        <View className="flex-1 pt-0.5">
          <AppText role="heading" variant="headlineSmall">
            {meeting.title}
          </AppText>
          <AppText
            variant="bodyMedium"
            weight="medium"
            color={isPast ? 'textMuted' : 'meetingForeground'}
          >
            {formats.formatRelativeDay(meeting.startsAt)}
          </AppText>
        </View>
      </View>
      <DetailRow
        icon="schedule"
        content={preventBreakAfterTime(formats.formatMeetingSchedule(meeting))}
      />
      <DetailRow icon="public" content={formats.formatMeetingTimeZone(meeting)} />
      <DetailRow icon="place" content={meeting.place} />
      <DetailRow icon="notes" content={meeting.note} />
    </View>
  );
}
