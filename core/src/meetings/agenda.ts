import dayjs from 'dayjs';

import type { GroupData, MeetingData } from '../api/generated';
import { hasMeetingStarted } from './schedule';

const SOON_DAY_COUNT = 7;

export interface AgendaEntry {
  group: GroupData;
  meeting: MeetingData;
  period: 'soon' | 'later';
}

/** Returns the meetings of `groups` that have not started, earliest first. */
export function buildAgenda(groups: GroupData[], now: number): AgendaEntry[] {
  const lastSoonDay = dayjs(now).add(SOON_DAY_COUNT, 'day');
  return groups
    .flatMap((group): AgendaEntry[] => {
      const { meeting } = group;
      if (!meeting || hasMeetingStarted(meeting, now)) {
        return [];
      }
      const period = dayjs(meeting.startsAt).isAfter(lastSoonDay, 'day') ? 'later' : 'soon';
      return [{ group, meeting, period }];
    })
    .sort((a, b) => Date.parse(a.meeting.startsAt) - Date.parse(b.meeting.startsAt));
}
