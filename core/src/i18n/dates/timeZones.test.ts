import { beforeEach, expect, test, vi } from 'vitest';

import { BUNDLED_TABLES } from '../bundledTables';
import { createI18n } from '../createI18n';
import { createDateFormats } from '../dateFormats';

const i18n = createI18n('en', BUNDLED_TABLES);
const { formatMeetingTimeZone } = createDateFormats(i18n, 'en', '2027-01-08T12:00Z');

beforeEach(() => {
  vi.stubEnv('TZ', 'America/New_York');
});

test.each([
  ['midnight', 'Asia/Tokyo', '2027-04-10T15:00:30Z', '(GMT+9)\nSun, Apr 11 · 12:00 AM'],
  ['the next year', 'Asia/Tokyo', '2027-12-31T16:00Z', '(GMT+9)\nSat, Jan 1, 2028 · 1:00 AM'],
  ['an hour that New York skips', 'Asia/Tokyo', '2027-03-13T17:30Z', 'Sun, Mar 14 · 2:30 AM'],
  ['a fractional offset', 'America/St_Johns', '2027-01-10T15:00Z', '(GMT-3:30)\nSun, Jan 10'],
  ['a zero offset', 'Europe/London', '2027-01-10T15:00Z', '(GMT)\nSun, Jan 10 · 3:00 PM'],
])('shows %s in %s', (_, timeZone, startsAt, expected) => {
  expect(formatMeetingTimeZone({ startsAt, timeZone })).toContain(expected);
});

test('applies a daylight-saving change between the start and the end', () => {
  const text = formatMeetingTimeZone({
    startsAt: '2027-03-28T00:00Z',
    endsAt: '2027-03-28T02:00Z',
    timeZone: 'Europe/Madrid',
  });

  expect(text).toContain('Sun, Mar 28 · 1:00 – 4:00 AM');
});

test('compares the offsets on the date of the meeting', () => {
  const timeZone = 'America/Bogota';

  expect(formatMeetingTimeZone({ startsAt: '2027-01-10T15:00Z', timeZone })).toBeNull();
  expect(formatMeetingTimeZone({ startsAt: '2027-07-10T15:00Z', timeZone })).toContain('GMT-5');
});

test('returns null for a time zone that the device does not know', () => {
  const meeting = { startsAt: '2027-01-10T15:00Z', timeZone: 'Asia/Unknown' };

  expect(formatMeetingTimeZone(meeting)).toBeNull();
});
