import type { TFunction } from 'i18next';

import type { MeetingData, MeetingUpdate } from '../api/generated';
import { normalizeField } from '../text/fields';
import {
  getDefaultSchedule,
  getNextSchedule,
  getSchedule,
  hasMeetingStarted,
  type Schedule,
} from './schedule';

export interface MeetingFormValues {
  title: string;
  schedule: Schedule;
  timeZone: string;
  place: string;
  note: string;
}

/** A meeting that has started is the template for the next one. */
export function buildFormValues(meeting: MeetingData | null, now: number): MeetingFormValues {
  if (!meeting) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return { title: '', schedule: getDefaultSchedule(now), timeZone, place: '', note: '' };
  }
  return {
    title: meeting.title,
    schedule: hasMeetingStarted(meeting, now)
      ? getNextSchedule(meeting, now)
      : getSchedule(meeting),
    timeZone: meeting.timeZone,
    place: meeting.place ?? '',
    note: meeting.note ?? '',
  };
}

/** The `type` of the resulting react-hook-form error is the invalid field, `start` or `end`. */
export function getScheduleRules(t: TFunction, now: number) {
  return {
    validate: {
      start: ({ start }: Schedule) => start > now || t('meetings.form.startInPast'),
      end: ({ start, end }: Schedule) =>
        end === null || end > start || t('errors.meeting_end_not_after_start'),
    },
  };
}

export function buildMeetingUpdate(values: MeetingFormValues): MeetingUpdate {
  const { start, end } = values.schedule;
  return {
    title: normalizeField('meetingTitle', values.title),
    startsAt: new Date(start).toISOString(),
    endsAt: end === null ? null : new Date(end).toISOString(),
    timeZone: values.timeZone,
    place: normalizeField('meetingPlace', values.place) || null,
    note: normalizeField('meetingNote', values.note) || null,
  };
}
