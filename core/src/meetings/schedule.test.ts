import fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';

import { buildMeeting } from '../tests/factories';
import { getNextSchedule, hasMeetingStarted, moveStart } from './schedule';

const HOUR_MS = 3_600_000;

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/Madrid');
});

test('a meeting has started from its start time on', () => {
  const meeting = buildMeeting();
  const start = Date.parse(meeting.startsAt);

  expect([start - 1, start].map((now) => hasMeetingStarted(meeting, now))).toEqual([false, true]);
});

test.each([
  ['Asia/Tokyo', '2027-03-27T14:00+09:00', '2027-04-03T14:00+09:00'],
  ['America/New_York', '2027-03-10T19:00-05:00', '2027-03-17T19:00-04:00'],
  ['America/New_York', '2027-11-03T19:00-04:00', '2027-11-10T19:00-05:00'],
  ['America/New_York', '2027-03-07T02:30-05:00', '2027-03-14T03:30-04:00'],
  ['Australia/Lord_Howe', '2027-09-29T10:00+10:30', '2027-10-06T10:00+11:00'],
  ['Unknown/Zone', '2027-03-24T19:00+01:00', '2027-03-31T19:00+02:00'],
])('in %s the meeting after %s starts at %s', (timeZone, startsAt, expectedStart) => {
  const schedule = getNextSchedule(buildMeeting({ timeZone, startsAt }), Date.parse(startsAt));

  expect(schedule).toEqual({ start: Date.parse(expectedStart), end: null });
});

test('the next meeting keeps its local end time when the clocks change during it', () => {
  const meeting = buildMeeting({
    timeZone: 'America/New_York',
    startsAt: '2027-03-06T20:00-05:00',
    endsAt: '2027-03-07T10:00-05:00',
  });

  const { end } = getNextSchedule(meeting, Date.parse('2027-03-08'));

  expect(end).toBe(Date.parse('2027-03-14T10:00-04:00'));
});

test('after any interval the next meeting is within a week, on the same weekday and time', () => {
  const startsAt = '2027-01-09T12:00:00Z';
  const timeZones = fc.constantFrom('America/Santiago', 'Europe/Madrid', 'Australia/Sydney');

  fc.assert(
    fc.property(timeZones, fc.nat(20_000), (timeZone, elapsedHours) => {
      const now = Date.parse(startsAt) + elapsedHours * HOUR_MS;
      const { format } = new Intl.DateTimeFormat('en', {
        timeZone,
        weekday: 'long',
        hour: 'numeric',
        minute: 'numeric',
      });

      const { start } = getNextSchedule(buildMeeting({ timeZone, startsAt }), now);

      expect(format(start)).toBe(format(new Date(startsAt)));
      expect(start).toBeGreaterThan(now);
      expect(start).toBeLessThanOrEqual(now + (7 * 24 + 1) * HOUR_MS);
    }),
    { seed: 1 },
  );
});

test('moving the start keeps the duration', () => {
  expect(moveStart({ start: 100, end: 130 }, 500)).toEqual({ start: 500, end: 530 });
});

test('moving the start leaves an invalid end unchanged', () => {
  expect(moveStart({ start: 100, end: 90 }, 50)).toEqual({ start: 50, end: 90 });
});
