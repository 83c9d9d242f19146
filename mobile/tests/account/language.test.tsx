import {
  addGuest,
  callApi,
  createGroup,
  sendMessage,
  signInUser,
} from '@engawa/test-support/clients';
import { executeSql } from '@engawa/test-support/server';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';

import { changeAppState } from '../support/deviceEvents';
import { openChat } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';
import { createProxiedServices, fetchUser, issueCredential } from './fixtures';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
}));

function setDeviceLanguage(languageTag: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag } as Locale]);
}

/** Starts and ends on Sign-in or Settings. */
async function selectKorean() {
  await pressButton(/Language/);
  await userEvent.press(await screen.findByRole('radio', { name: /한국어/ }));
  await pressButton('뒤로');
}

async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

beforeEach(() => setDeviceLanguage('en-US'));

test('acceptance check 12: menus and dates are in Korean, and message text is unchanged', async () => {
  const creator = await createGroup(getServer());
  const message = await sendMessage(await addGuest(creator), 'See you on Saturday');
  await executeSql(
    getServer(),
    `UPDATE messages SET created_at = '${new Date(2021, 3, 8, 19, 38).toISOString()}'
     WHERE id = '${message.id}'`,
  );
  await renderApp(creator);

  await openTab('Settings');
  await selectKorean();

  expect(await screen.findByRole('button', { name: '로그아웃' })).toBeOnTheScreen();
  await openTab('그룹');
  expect(await screen.findByText('2021년 4월 8일')).toBeOnTheScreen();
  await openChat();
  expect(await screen.findByText('2021년 4월 8일 (목)')).toBeOnTheScreen();
  expect(screen.getByText('오후 7:38')).toBeOnTheScreen();
  expect(screen.getByText('See you on Saturday')).toBeOnTheScreen();
});

test('the language persists across a restart', async () => {
  const { services } = await renderApp();
  await selectKorean();

  await screen.unmountAsync();
  await renderApp(undefined, services);

  expect(await screen.findByRole('button', { name: '이메일로 로그인' })).toBeOnTheScreen();
});

test('the sign-in page opens in the selected language', async () => {
  const { services } = await renderApp();
  await selectKorean();

  await pressButton('이메일로 로그인');

  expect(services.authorizer.requestCredential).toHaveBeenCalledWith('ko');
});

test('a language that is selected offline is saved after reconnecting', async () => {
  const user = await signInUser(getServer());
  const { proxy, services } = await createProxiedServices();
  proxy.setMode('offline');
  await renderApp(user, services);
  await openTab('Settings');
  await selectKorean();

  proxy.setMode('online');

  await waitFor(async () => expect((await fetchUser(user)).uiLanguage).toBe('ko'));
});

test('a new device language applies on foreground and reaches the server', async () => {
  const user = await signInUser(getServer());
  await renderApp(user);
  await screen.findByRole('tab', { name: 'Settings' });

  setDeviceLanguage('es-MX');
  await changeAppState('active');

  expect(await screen.findByRole('tab', { name: 'Grupos' })).toBeOnTheScreen();
  const query = `SELECT device_language FROM users WHERE id = '${user.userId}'`;
  await waitFor(async () => expect(await executeSql(getServer(), query)).toBe('es'));
});

test('a device without a selection takes the language of the account at sign-in', async () => {
  const user = await signInUser(getServer());
  await callApi(user, 'PATCH', '/users/me', { uiLanguage: 'ko' });
  const credential = await issueCredential(user.email);
  const { services } = await renderApp();
  services.authorizer.requestCredential.mockResolvedValue(credential);

  await pressButton('Sign in with email');

  expect(await screen.findByRole('tab', { name: '설정' })).toBeOnTheScreen();
});

test.each([
  { languageTag: 'ja-JP', linkName: '利用規約', path: '/legal/terms/ja' },
  { languageTag: 'es-MX', linkName: 'Términos', path: '/legal/terms/en' },
])('the terms link opens $path for $languageTag', async ({ languageTag, linkName, path }) => {
  setDeviceLanguage(languageTag);
  const { services } = await renderApp();

  await userEvent.press(await screen.findByRole('link', { name: linkName }));

  expect(services.openWebPage).toHaveBeenCalledWith(services.apiUrl + path);
});

test('a language without documents names the languages that have them', async () => {
  setDeviceLanguage('es-MX');

  await renderApp();

  expect(await screen.findByText(/disponibles en inglés y japonés/)).toBeOnTheScreen();
});
