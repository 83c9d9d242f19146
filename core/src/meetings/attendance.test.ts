import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { buildMeeting, buildProfile } from '../tests/factories';
import { applyRsvp, buildAttendance, formatAnswerCounts } from './attendance';

const { t } = createI18n('en', BUNDLED_TABLES);
const ken = buildProfile({ id: 'ken' });
const mia = buildProfile({ id: 'mia' });
const tom = buildProfile({ id: 'tom' });
const meeting = buildMeeting({
  rsvps: [
    { profileId: ken.id, answer: 'going' },
    { profileId: tom.id, answer: 'no' },
  ],
});

test('lists each member under their answer', () => {
  const attendance = buildAttendance(meeting, [ken, mia, tom], mia.id);

  expect(attendance).toEqual({ going: [ken], maybe: [], no: [tom], unanswered: [mia] });
});

test('omits the answer of a former member', () => {
  expect(buildAttendance(meeting, [{ ...ken, isMember: false }, mia], mia.id).going).toEqual([]);
});

test('lists the own profile first', () => {
  expect(buildAttendance(buildMeeting(), [ken, tom, mia], mia.id).unanswered).toEqual([
    mia,
    ken,
    tom,
  ]);
});

test('a new answer replaces the previous one of that profile only', () => {
  const rsvp = { profileId: tom.id, answer: 'maybe' } as const;

  expect(applyRsvp(meeting, rsvp).rsvps).toEqual([meeting.rsvps[0], rsvp]);
});

test.each([
  ['1 going · 1 not going', meeting],
  ['No answers yet', buildMeeting()],
])('summarizes the answers as "%s"', (expectedText, summarizedMeeting) => {
  const attendance = buildAttendance(summarizedMeeting, [ken, mia, tom], mia.id);

  expect(formatAnswerCounts(t, attendance)).toBe(expectedText);
});
