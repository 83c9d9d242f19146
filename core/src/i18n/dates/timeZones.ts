import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { DateInput } from './calendar';

dayjs.extend(utc);

const US_DATE_TIME_PATTERN = /(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)/;

/**
 * Returns a UTC-mode value whose fields are the wall-clock time of `date` in `timeZone`, or null
 * when the device's time zone database lacks `timeZone`.
 *
 * dayjs's timezone plugin passes `toLocaleString` output to `Date`, which Hermes cannot parse.
 */
export function getWallClockTime(date: DateInput, timeZone: string): Dayjs | null {
  try {
    const text = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }).format(dayjs(date).toDate());
    return dayjs.utc(text.replace(US_DATE_TIME_PATTERN, '$3-$1-$2T$4:$5'));
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Returns the UTC offset of the time zone in which `date` reads as `wallClockTime`. */
export function getOffsetMinutes(date: DateInput, wallClockTime: Dayjs): number {
  return wallClockTime.diff(dayjs(date).utc().startOf('minute'), 'minute');
}

/** "GMT+9", "GMT-3:30" or "GMT". */
export function formatOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'GMT';
  const magnitude = dayjs.utc(0).add(Math.abs(offsetMinutes), 'minute');
  const sign = offsetMinutes > 0 ? '+' : '-';
  return `GMT${sign}${magnitude.format(magnitude.minute() === 0 ? 'H' : 'H:mm')}`;
}
