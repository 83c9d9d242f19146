import type { MeetingUpdate, RsvpAnswer } from '@engawa/core/api/generated';
import { addGuest, createGroup } from '@engawa/test-support/clients';
import { answerMeeting, getTokyoTime, planMeeting } from '@engawa/test-support/meetings';
import { executeSql, type ServerInfo } from '@engawa/test-support/server';

const GUEST_ANSWERS: Record<string, RsvpAnswer | null> = {
  Haruka: 'going',
  'Ji-woo': 'going',
  Daniel: 'going',
  'Mr. Ota': 'going',
  Wei: 'going',
  Lucía: 'maybe',
  Priya: 'maybe',
  Tom: 'no',
  Noor: null,
};

export function buildLadderMeeting(dayOffset: number): Partial<MeetingUpdate> {
  return {
    startsAt: getTokyoTime(dayOffset, '14:00'),
    endsAt: getTokyoTime(dayOffset, '17:00'),
    place: 'Practice room B, Midori Center',
    note: 'Bring ¥200 for the room. Teaching games for beginners start at 2:30.',
  };
}

export async function createClubWithAnswers(server: ServerInfo) {
  const creator = await createGroup(server);
  await planMeeting(creator, buildLadderMeeting(2));
  for (const [name, answer] of Object.entries(GUEST_ANSWERS)) {
    const guest = await addGuest(creator, name);
    if (answer) await answerMeeting(guest, answer);
  }
  return creator;
}

export async function insertGuests(
  server: ServerInfo,
  groupId: string,
  count: number,
): Promise<void> {
  await executeSql(
    server,
    `WITH inserted AS (
       INSERT INTO guests (id, group_id, created_at)
       SELECT gen_random_uuid(), '${groupId}', now() FROM generate_series(1, ${count}) RETURNING id
     )
     INSERT INTO profiles (id, group_id, guest_id, display_name, name_key, role, status, revision,
       last_read_sequence, is_muted, joined_at)
     SELECT gen_random_uuid(), '${groupId}', id, 'Player ' || row_number() OVER (), id::text,
       'member', 'active', 1, 0, false, now()
     FROM inserted`,
  );
}
