import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from './bundledTables';
import { createI18n } from './createI18n';
import {
  formatCallDuration,
  formatDuration,
  formatRetryDelay,
  formatVideoDuration,
} from './durations';

const { t } = createI18n('en', BUNDLED_TABLES);

test.each([
  [-2, '00:00'],
  [252.9, '04:12'],
  [3852, '1:04:12'],
])('formats a call of %d seconds as %s', (seconds, expected) => {
  expect(formatCallDuration(seconds)).toBe(expected);
});

test.each([
  [42, '0:42'],
  [68, '1:08'],
])('formats a video of %d seconds as %s', (seconds, expected) => {
  expect(formatVideoDuration(seconds)).toBe(expected);
});

test('keeps a duration exact when it is not a whole number of minutes', () => {
  expect(formatDuration(t, 90)).toBe('90 seconds');
});

test.each([
  [0, '1 second'],
  [59, '59 seconds'],
  [60, '1 minute'],
  [61, '2 minutes'],
  [3599, '1 hour'],
  [3601, '2 hours'],
])('rounds a retry delay of %d seconds up to %s', (seconds, expected) => {
  expect(formatRetryDelay(t, seconds)).toBe(expected);
});
