import type { i18n as I18n } from 'i18next';

import {
  type DateContext,
  type DateInput,
  formatDate,
  formatDay,
  formatPattern,
  formatTime,
} from './dates/calendar';
import {
  formatDateTile,
  formatMeetingBadge,
  formatMeetingSchedule,
  formatMeetingTimeZone,
  formatRelativeDay,
  formatWeekdayTime,
} from './dates/meetingDates';
import {
  formatDayTime,
  formatElapsedTime,
  formatFullDateTime,
  formatInviteExpiry,
  formatJoinedDate,
  formatListTimestamp,
} from './dates/timestamps';
import type { Language } from './languages';

export type DateFormats = ReturnType<typeof createDateFormats>;

/** Returns every date format for `language`, relative to `now`, in the device's time zone. */
export function createDateFormats(i18n: I18n, language: Language, now: DateInput) {
  const context: DateContext = { t: i18n.getFixedT(language), language, now };

  function bindContext<Value, Result>(format: (context: DateContext, value: Value) => Result) {
    return (value: Value) => format(context, value);
  }

  return {
    /** "7:38 PM" */
    formatTime: bindContext(formatTime),
    /** "7:38 PM", "Yesterday", "Mon" or "Mar 28" */
    formatListTimestamp: bindContext(formatListTimestamp),
    /** "Today", "Yesterday" or "Tue, Apr 6" */
    formatDateSeparator: bindContext(formatDay),
    /** "Thu, Apr 8" */
    formatWeekdayDate: (date: DateInput) => formatDate(context, date, 'weekdayDate'),
    /** "Sat, Apr 10, 2027" */
    formatDateField: (date: DateInput) => formatPattern(context, date, 'weekdayDateWithYear'),
    /** "Today, 7:36 PM", as in a read receipt */
    formatDayTime: bindContext(formatDayTime),
    /** "Thu, Apr 8, 2027 at 7:30 PM" */
    formatFullDateTime: bindContext(formatFullDateTime),
    /** "12 min ago", "2 h ago", then as `formatListTimestamp`, measured from `currentTime` */
    formatElapsedTime: (date: DateInput, currentTime: DateInput) =>
      formatElapsedTime({ ...context, now: currentTime }, date),
    /** "Expires Thu, Apr 15 at 7:40 PM" */
    formatInviteExpiry: bindContext(formatInviteExpiry),
    /** "Joined Jan 12" */
    formatJoinedDate: bindContext(formatJoinedDate),
    /** "Tomorrow · 7:00 PM" or "Sat, Apr 10 · 2:00 PM" */
    formatMeetingBadge: bindContext(formatMeetingBadge),
    /** "Saturday, April 10 · 2:00 – 5:00 PM" */
    formatMeetingSchedule: bindContext(formatMeetingSchedule),
    /** The schedule in the meeting's time zone, or null when its offset is the device's */
    formatMeetingTimeZone: bindContext(formatMeetingTimeZone),
    /** "Today", "In 2 days" or "3 days ago" */
    formatRelativeDay: bindContext(formatRelativeDay),
    /** `{ month: 'APR', day: '10' }` */
    formatDateTile: bindContext(formatDateTile),
    /** "Tomorrow, 7:00 PM" or "Sat, 2:00 PM", beside a date tile */
    formatWeekdayTime: bindContext(formatWeekdayTime),
  };
}
