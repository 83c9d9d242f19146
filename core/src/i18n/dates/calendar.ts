import dayjs, { type Dayjs } from 'dayjs';
import type { TFunction } from 'i18next';

import type { Language } from '../languages';
import type { StringTable } from '../stringTable';
import { DAYJS_LOCALES } from './dayjsLocales';

/** An instant: an ISO 8601 string, epoch milliseconds or a date object. */
export type DateInput = string | number | Date | Dayjs;

export interface DateContext {
  t: TFunction;
  language: Language;
  now: DateInput;
}

type PatternName = keyof StringTable['dates']['patterns'];
export type DateStyle = 'shortDate' | 'weekdayDate' | 'longDate';

export function formatPattern(
  { t, language }: DateContext,
  date: DateInput,
  patternName: PatternName,
): string {
  return dayjs(date)
    .locale(DAYJS_LOCALES[language])
    .format(t(`dates.patterns.${patternName}`));
}

export function formatTime(context: DateContext, date: DateInput): string {
  return formatPattern(context, date, 'time');
}

/** Formats `date` in `style`, with the year when it differs from that of `context.now`. */
export function formatDate(context: DateContext, date: DateInput, style: DateStyle): string {
  const isCurrentYear = dayjs(date).year() === dayjs(context.now).year();
  return formatPattern(context, date, isCurrentYear ? style : `${style}WithYear`);
}

/** Returns the number of local calendar days from `context.now` to `date`: 1 for tomorrow. */
export function getDayOffset({ now }: DateContext, date: DateInput): number {
  // Rounded, because a day starts at 01:00 where daylight saving time begins at midnight.
  return Math.round(dayjs(date).startOf('day').diff(dayjs(now).startOf('day'), 'day', true));
}

/** Returns "Yesterday", "Today" or "Tomorrow", or undefined for any other day. */
export function getRelativeDayName(context: DateContext, date: DateInput): string | undefined {
  switch (getDayOffset(context, date)) {
    case -1:
      return context.t('dates.yesterday');
    case 0:
      return context.t('dates.today');
    case 1:
      return context.t('dates.tomorrow');
    default:
      return undefined;
  }
}

/** "Today", "Yesterday", "Tomorrow" or "Thu, Apr 8". */
export function formatDay(context: DateContext, date: DateInput): string {
  return getRelativeDayName(context, date) ?? formatDate(context, date, 'weekdayDate');
}
