import type { TFunction } from 'i18next';

import type { MeetingData, ProfileData, RsvpAnswer, RsvpData } from '../api/generated';

export const RSVP_ANSWERS = ['going', 'maybe', 'no'] as const satisfies RsvpAnswer[];
export const ATTENDANCE_STATUSES = [...RSVP_ANSWERS, 'unanswered'] as const;

export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];
export type Attendance = Record<AttendanceStatus, ProfileData[]>;

export function findAnswer(meeting: MeetingData, profileId: string): RsvpAnswer | null {
  return meeting.rsvps.find((rsvp) => rsvp.profileId === profileId)?.answer ?? null;
}

export function applyRsvp(meeting: MeetingData, rsvp: RsvpData): MeetingData {
  const otherRsvps = meeting.rsvps.filter(({ profileId }) => profileId !== rsvp.profileId);
  return { ...meeting, rsvps: [...otherRsvps, rsvp] };
}

/** Lists each current member once, in the order of `profiles` but with `ownProfileId` first. */
export function buildAttendance(
  meeting: MeetingData,
  profiles: ProfileData[],
  ownProfileId: string,
): Attendance {
  const answers = new Map(meeting.rsvps.map(({ profileId, answer }) => [profileId, answer]));
  const attendance: Attendance = { going: [], maybe: [], no: [], unanswered: [] };
  for (const member of profiles.filter((profile) => profile.isMember)) {
    const members = attendance[answers.get(member.id) ?? 'unanswered'];
    if (member.id === ownProfileId) {
      members.unshift(member);
    } else {
      members.push(member);
    }
  }
  return attendance;
}

/** "7 going · 2 maybe". An answer that nobody gave is omitted. */
export function formatAnswerCounts(t: TFunction, attendance: Attendance): string {
  const counts = RSVP_ANSWERS.filter((answer) => attendance[answer].length > 0).map((answer) =>
    t(`meetings.counts.${answer}`, { count: attendance[answer].length }),
  );
  return counts.length > 0 ? counts.join(' · ') : t('meetings.noAnswers');
}
