import dayjs, { type Dayjs } from 'dayjs';

import {
  type DateContext,
  type DateInput,
  type DateStyle,
  formatDate,
  formatDay,
  formatPattern,
  formatTime,
  getDayOffset,
  getRelativeDayName,
} from './calendar';
import { DAYJS_LOCALES } from './dayjsLocales';
import { formatOffset, getOffsetMinutes, getWallClockTime } from './timeZones';

interface Schedule {
  startsAt: DateInput;
  endsAt?: DateInput | null;
}

export function formatMeetingBadge(context: DateContext, startsAt: DateInput): string {
  return context.t('dates.meetingStart', {
    date: formatDay(context, startsAt),
    time: formatTime(context, startsAt),
  });
}

export function formatWeekdayTime(context: DateContext, date: DateInput): string {
  return context.t('dates.dayTime', {
    date: getRelativeDayName(context, date) ?? formatPattern(context, date, 'weekday'),
    time: formatTime(context, date),
  });
}

export function formatRelativeDay(context: DateContext, date: DateInput): string {
  const dayOffset = getDayOffset(context, date);
  return (
    getRelativeDayName(context, date) ??
    context.t(dayOffset > 0 ? 'dates.inDays' : 'dates.daysAgo', { count: Math.abs(dayOffset) })
  );
}

export function formatDateTile(
  { language }: DateContext,
  date: DateInput,
): { month: string; day: string } {
  const localizedDate = dayjs(date).locale(DAYJS_LOCALES[language]);
  return { month: localizedDate.format('MMM').toUpperCase(), day: localizedDate.format('D') };
}

/** Names AM or PM once when `start` and `end` share it. */
function formatTimeRange(context: DateContext, start: Dayjs, end: Dayjs): string {
  const isSameMeridiem = start.format('A') === end.format('A');
  return context.t('dates.range', {
    start: formatPattern(context, start, isSameMeridiem ? 'rangeStartTime' : 'time'),
    end: formatPattern(context, end, isSameMeridiem ? 'rangeEndTime' : 'time'),
  });
}

function formatSchedule(context: DateContext, schedule: Schedule, style: DateStyle): string {
  const start = dayjs(schedule.startsAt);
  const end = schedule.endsAt ? dayjs(schedule.endsAt) : null;
  if (end && !end.isSame(start, 'day')) {
    const formatEndpoint = (date: Dayjs) =>
      context.t('dates.meetingStart', {
        date: formatDate(context, date, 'weekdayDate'),
        time: formatTime(context, date),
      });
    return context.t('dates.range', { start: formatEndpoint(start), end: formatEndpoint(end) });
  }
  return context.t('dates.meetingStart', {
    date: formatDate(context, start, style),
    time: end ? formatTimeRange(context, start, end) : formatTime(context, start),
  });
}

export function formatMeetingSchedule(context: DateContext, schedule: Schedule): string {
  return formatSchedule(context, schedule, 'longDate');
}

export function formatMeetingTimeZone(
  context: DateContext,
  meeting: Schedule & { timeZone: string },
): string | null {
  const startsAt = getWallClockTime(meeting.startsAt, meeting.timeZone);
  if (!startsAt) return null;
  const offsetMinutes = getOffsetMinutes(meeting.startsAt, startsAt);
  if (offsetMinutes === dayjs(meeting.startsAt).utcOffset()) return null;

  const endsAt = meeting.endsAt ? getWallClockTime(meeting.endsAt, meeting.timeZone) : null;
  return context.t('dates.meetingTimeZone', {
    offset: formatOffset(offsetMinutes),
    schedule: formatSchedule(context, { startsAt, endsAt }, 'weekdayDate'),
  });
}
