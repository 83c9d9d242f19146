import { expect, test, vi } from 'vitest';

import { BUNDLED_TABLES } from '../bundledTables';
import { createI18n } from '../createI18n';
import { createDateFormats } from '../dateFormats';

function createFormats(timeZone: string, now: string) {
  vi.stubEnv('TZ', timeZone);
  return createDateFormats(createI18n('en', BUNDLED_TABLES), 'en', now);
}

test.each([
  ['2027-04-08T23:59:59+09:00', '11:58 PM'],
  ['2027-04-09T00:00:00+09:00', 'Yesterday'],
])('at %s a message from just before local midnight reads "%s"', (now, expected) => {
  const { formatListTimestamp } = createFormats('Asia/Tokyo', now);

  expect(formatListTimestamp('2027-04-08T14:58:00.123456Z')).toBe(expected);
});

test.each([
  ['2026-12-31T23:59', 'Yesterday'],
  ['2026-12-28T12:00', 'Mon'],
  ['2026-12-25T12:00', 'Dec 25, 2026'],
])('on January 1 the timestamp %s reads "%s"', (date, expected) => {
  expect(createFormats('Asia/Tokyo', '2027-01-01T00:01').formatListTimestamp(date)).toBe(expected);
});

test.each([
  ['a 23-hour day', 'America/New_York', '2027-03-14T00:00', '2027-03-15T00:00', 'Tomorrow'],
  ['a 25-hour day', 'America/New_York', '2027-11-07T00:00', '2027-11-07T23:59', 'Today'],
  [
    'a week with a 23-hour day',
    'Europe/Madrid',
    '2027-03-25T19:00',
    '2027-04-01T19:00',
    'In 7 days',
  ],
  [
    'a day that starts at 01:00',
    'America/Santiago',
    '2027-09-05T12:00',
    '2027-09-06T00:00',
    'Tomorrow',
  ],
])('counts calendar days across %s', (_, timeZone, now, date, expected) => {
  expect(createFormats(timeZone, now).formatRelativeDay(date)).toBe(expected);
});

test.each([
  ['2027-04-08T19:45', 'Just now'],
  ['2027-04-08T19:41:30', 'Just now'],
  ['2027-04-07T23:00', 'Yesterday'],
])('at 19:42 the time elapsed since %s reads "%s"', (date, expected) => {
  const now = '2027-04-08T19:42';

  expect(createFormats('Asia/Tokyo', now).formatElapsedTime(date, now)).toBe(expected);
});
