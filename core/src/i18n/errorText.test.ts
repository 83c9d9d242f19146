// @vitest-environment jsdom
import { renderHook } from '@testing-library/react';
import { createElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { expect, test } from 'vitest';

import { toAppError } from '../api/errors';
import { BUNDLED_TABLES } from './bundledTables';
import { createI18n } from './createI18n';
import { getErrorText, useErrorText } from './errorText';

const i18n = createI18n('en', BUNDLED_TABLES);

test.each([
  ['rate_limited', { retryAfterSeconds: 45 }, 'Try again in 45 seconds.'],
  ['sign_in_locked', { retryAfterSeconds: 86_000 }, 'Try again in 24 hours.'],
  ['display_name_taken', { displayName: 'ken' }, 'already called “ken”'],
  ['sign_in_code_invalid', { remainingAttempts: 1 }, '1 try left'],
  ['sign_in_code_invalid', { remainingAttempts: 4 }, '4 tries left'],
  ['group_full', { limit: 2000 }, '(2,000)'],
  ['group_limit_reached', { limit: 200 }, '(200)'],
  ['reaction_limit_reached', { limit: 50 }, '(50)'],
  ['photo_too_large', { maxMegabytes: 25 }, 'over 25 MB'],
  ['video_too_large', { maxMegabytes: 100 }, 'over 100 MB'],
  ['photo_resolution_too_high', { maxMegapixels: 64 }, 'over 64 megapixels'],
  ['video_too_long', { maxSeconds: 180 }, 'longer than 3 minutes'],
] as const)('shows the parameters of %s %j', (code, params, expected) => {
  expect(getErrorText(i18n.t, { code, params })).toContain(expected);
});

test('localizes the retry delay together with the sentence', () => {
  const error = { code: 'rate_limited', params: { retryAfterSeconds: 300 } } as const;

  expect(getErrorText(i18n.getFixedT('ja'), error)).toBe(
    '短時間に操作が集中しています。5分後にもう一度お試しください。',
  );
});

test('gives the general text for a code from a newer server', () => {
  const error = toAppError({ code: 'future_code', params: {} });

  expect(getErrorText(i18n.t, error)).toBe(BUNDLED_TABLES.en.errors.unknown_error);
});

test('does not treat parameters as i18next options', () => {
  expect(getErrorText(i18n.t, { code: 'timeout', params: { lng: 'ja' } })).toBe(
    BUNDLED_TABLES.en.errors.timeout,
  );
});

test.each([new Error('index out of range'), 'failure', undefined])(
  'useErrorText gives the general text for the thrown value %s',
  (thrownValue) => {
    const { result } = renderHook(useErrorText, {
      wrapper: ({ children }) => createElement(I18nextProvider, { i18n }, children),
    });

    expect(result.current(thrownValue)).toBe('Something unexpected happened. Please try again.');
  },
);
