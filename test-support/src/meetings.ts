import type { MeetingData, MeetingUpdate, RsvpAnswer } from '@engawa/core/api/generated';

import { callApi, type Member, sendEvent } from './clients';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the instant at which Tokyo's clocks show `time`, `dayOffset` days from today. */
export function getTokyoTime(dayOffset: number, time: string): string {
  const date = new Date(Date.now() + dayOffset * DAY_MS);
  const isoDate = date.toLocaleDateString('sv', { timeZone: 'Asia/Tokyo' });
  return new Date(`${isoDate}T${time}+09:00`).toISOString();
}

export function planMeeting(
  creator: Member,
  fields: Partial<MeetingUpdate> = {},
): Promise<MeetingData> {
  return callApi(creator, 'PUT', `/groups/${creator.groupId}/meeting`, {
    title: 'Spring ladder, round 3',
    startsAt: getTokyoTime(2, '14:00'),
    timeZone: 'Asia/Tokyo',
    ...fields,
  });
}

export function getMeeting(member: Member): Promise<MeetingData> {
  return callApi(member, 'GET', `/groups/${member.groupId}/meeting`);
}

export async function answerMeeting(member: Member, answer: RsvpAnswer): Promise<MeetingData> {
  return sendEvent(member, 'rsvp:set', { meetingId: (await getMeeting(member)).id, answer });
}
