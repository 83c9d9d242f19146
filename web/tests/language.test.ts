import { beforeEach, expect, test, vi } from 'vitest';

import { initializeLanguage, saveLanguage } from '@/services/language';

beforeEach(() => {
  vi.spyOn(navigator, 'languages', 'get').mockReturnValue(['fr-FR', 'zh-TW']);
});

test('defaults to the first supported browser language', () => {
  expect(initializeLanguage()).toBe('zh-Hant');
});

test('the lang parameter overrides the saved language', () => {
  saveLanguage('es');
  history.replaceState(null, '', '/?lang=ko');

  expect(initializeLanguage()).toBe('ko');
});

test('the lang parameter persists', () => {
  history.replaceState(null, '', '/?lang=ko');
  initializeLanguage();
  history.replaceState(null, '', '/');

  expect(initializeLanguage()).toBe('ko');
});

test('an unsupported lang parameter keeps the saved language', () => {
  saveLanguage('es');
  history.replaceState(null, '', '/?lang=de');

  expect(initializeLanguage()).toBe('es');
});

test('saving a language removes only the lang parameter', () => {
  history.replaceState(null, '', '/sign-in?state=abc&lang=ko');

  saveLanguage('ja');

  expect(location.search).toBe('?state=abc');
});

test('uses the browser language when storage is blocked', () => {
  vi.spyOn(Storage.prototype, 'getItem').mockImplementation(() => {
    throw new DOMException('access denied', 'SecurityError');
  });

  expect(initializeLanguage()).toBe('zh-Hant');
});
