import dayjs from 'dayjs';

import type { MeetingData } from '../api/generated';
import { getOffsetMinutes, getWallClockTime } from '../i18n/dates/timeZones';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const DEFAULT_START_HOUR = 18;
const DEFAULT_DURATION_MS = 120 * MINUTE_MS;

/** Epoch milliseconds. */
export interface Schedule {
  start: number;
  end: number | null;
}

export function hasMeetingStarted(meeting: MeetingData, now: number): boolean {
  return Date.parse(meeting.startsAt) <= now;
}

export function getSchedule({ startsAt, endsAt }: MeetingData): Schedule {
  return { start: Date.parse(startsAt), end: endsAt ? Date.parse(endsAt) : null };
}

export function getDefaultSchedule(now: number): Schedule {
  const start = dayjs(now).add(1, 'day').hour(DEFAULT_START_HOUR).startOf('hour').valueOf();
  return { start, end: null };
}

/** Uses the device's time zone when the device does not know `timeZone`. */
function getOffsetMs(time: number, timeZone: string): number {
  const wallClockTime = getWallClockTime(time, timeZone);
  const minutes = wallClockTime ? getOffsetMinutes(time, wallClockTime) : dayjs(time).utcOffset();
  return minutes * MINUTE_MS;
}

/** Keeps the wall-clock time in `timeZone`, also when its UTC offset changes in between. */
function addWeeks(time: number, weekCount: number, timeZone: string): number {
  const wallClockMs = time + getOffsetMs(time, timeZone) + weekCount * WEEK_MS;
  // The first offset can come from the wrong side of a change that is within hours of the result.
  const estimate = wallClockMs - getOffsetMs(time + weekCount * WEEK_MS, timeZone);
  return wallClockMs - getOffsetMs(estimate, timeZone);
}

/** Returns the first weekly repetition of `meeting` that starts after `now`. */
export function getNextSchedule(meeting: MeetingData, now: number): Schedule {
  const { start, end } = getSchedule(meeting);
  let weekCount = Math.max(1, Math.floor((now - start) / WEEK_MS));
  while (addWeeks(start, weekCount, meeting.timeZone) <= now) {
    weekCount += 1;
  }
  return {
    start: addWeeks(start, weekCount, meeting.timeZone),
    end: end === null ? null : addWeeks(end, weekCount, meeting.timeZone),
  };
}

/** Keeps the duration. An invalid end stays, so that an earlier start can correct it. */
export function moveStart({ start, end }: Schedule, newStart: number): Schedule {
  const hasDuration = end !== null && end > start;
  return { start: newStart, end: hasDuration ? newStart + (end - start) : end };
}

export function addDefaultEnd({ start }: Schedule): Schedule {
  return { start, end: start + DEFAULT_DURATION_MS };
}
