// @vitest-environment jsdom
import { act, cleanup, renderHook } from '@testing-library/react';
import { createElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { BUNDLED_TABLES } from './bundledTables';
import { createI18n } from './createI18n';
import { useDateFormats } from './useDateFormats';

const MESSAGE_TIME = '2027-04-08T12:00';

function renderDateFormats() {
  const i18n = createI18n('en', BUNDLED_TABLES);
  const hook = renderHook(useDateFormats, {
    wrapper: ({ children }) => createElement(I18nextProvider, { i18n }, children),
  });
  return { i18n, ...hook };
}

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-04-08T23:57:30') });
});

afterEach(() => {
  cleanup();
  vi.useRealTimers();
});

test('returns the same object until midnight', () => {
  const { result } = renderDateFormats();
  const initialFormats = result.current;

  act(() => vi.advanceTimersByTime(149_999));

  expect(result.current).toBe(initialFormats);
});

test('refreshes at midnight', () => {
  const { result } = renderDateFormats();

  act(() => vi.advanceTimersByTime(150_000));

  expect(result.current.formatDateSeparator(MESSAGE_TIME)).toBe('Yesterday');
});

test('refreshes within a minute after timers were suspended overnight', () => {
  const { result } = renderDateFormats();

  vi.setSystemTime(new Date('2027-04-09T08:00'));
  act(() => vi.advanceTimersByTime(60_000));

  expect(result.current.formatDateSeparator(MESSAGE_TIME)).toBe('Yesterday');
});

test('follows a language change', async () => {
  const { i18n, result } = renderDateFormats();

  await act(() => i18n.changeLanguage('ko'));

  expect(result.current.formatWeekdayDate(MESSAGE_TIME)).toBe('4월 8일 (목)');
});

test('clears its timer on unmount', () => {
  renderDateFormats().unmount();

  expect(vi.getTimerCount()).toBe(0);
});
