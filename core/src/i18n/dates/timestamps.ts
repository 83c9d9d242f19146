import dayjs from 'dayjs';

import {
  type DateContext,
  type DateInput,
  formatDate,
  formatDay,
  formatPattern,
  formatTime,
  getDayOffset,
} from './calendar';

const MAX_WEEKDAY_AGE_DAYS = 6;

export function formatListTimestamp(context: DateContext, date: DateInput): string {
  const ageDays = -getDayOffset(context, date);
  if (ageDays === 0) return formatTime(context, date);
  if (ageDays === 1) return context.t('dates.yesterday');
  if (ageDays > 1 && ageDays <= MAX_WEEKDAY_AGE_DAYS) {
    return formatPattern(context, date, 'weekday');
  }
  return formatDate(context, date, 'shortDate');
}

export function formatElapsedTime(context: DateContext, date: DateInput): string {
  const minuteCount = dayjs(context.now).diff(date, 'minute');
  if (minuteCount < 1) return context.t('dates.justNow');
  if (minuteCount < 60) return context.t('dates.minutesAgo', { count: minuteCount });
  if (getDayOffset(context, date) === 0) {
    return context.t('dates.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  return formatListTimestamp(context, date);
}

export function formatDayTime(context: DateContext, date: DateInput): string {
  return context.t('dates.dayTime', {
    date: formatDay(context, date),
    time: formatTime(context, date),
  });
}

export function formatFullDateTime(context: DateContext, date: DateInput): string {
  return context.t('dates.fullDateTime', {
    date: formatPattern(context, date, 'weekdayDateWithYear'),
    time: formatTime(context, date),
  });
}

export function formatInviteExpiry(context: DateContext, expiresAt: DateInput): string {
  return context.t('dates.inviteExpiry', {
    date: formatDate(context, expiresAt, 'weekdayDate'),
    time: formatTime(context, expiresAt),
  });
}

export function formatJoinedDate(context: DateContext, joinedAt: DateInput): string {
  return context.t('dates.joined', { date: formatDate(context, joinedAt, 'shortDate') });
}
