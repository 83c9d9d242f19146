import { beforeEach, expect, test, vi } from 'vitest';

import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { buildMeeting } from '../tests/factories';
import { buildFormValues, buildMeetingUpdate, getScheduleRules } from './meetingForm';

const NOW = Date.parse('2027-04-08T19:42+02:00');
const { validate } = getScheduleRules(createI18n('en', BUNDLED_TABLES).t, NOW);

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/Madrid');
});

test('a new meeting defaults to tomorrow evening in the time zone of the device', () => {
  expect(buildFormValues(null, NOW)).toMatchObject({
    schedule: { start: Date.parse('2027-04-09T18:00+02:00'), end: null },
    timeZone: 'Europe/Madrid',
  });
});

test('an unchanged form saves the same meeting from another time zone', () => {
  const details = {
    title: 'Spring ladder',
    startsAt: '2027-04-10T05:00:00.000Z',
    endsAt: '2027-04-10T08:00:00.000Z',
    timeZone: 'Asia/Tokyo',
    place: 'Room B',
    note: null,
  };

  expect(buildMeetingUpdate(buildFormValues(buildMeeting(details), NOW))).toEqual(details);
});

test('the start must be in the future', () => {
  const results = [NOW, NOW + 1].map((start) => validate.start({ start, end: null }));

  expect(results).toEqual(['That time has passed. Choose a later start.', true]);
});

test('an end is optional and must be later than the start', () => {
  const results = [null, NOW, NOW + 1].map((end) => validate.end({ start: NOW, end }));

  expect(results).toEqual([true, 'The end must be later than the start.', true]);
});
