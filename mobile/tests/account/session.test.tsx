import { callApi, createGroup, generateEmail, signInUser } from '@engawa/test-support/clients';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { changeAppState } from '../support/deviceEvents';
import { openChat } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { getServer } from '../support/server';
import { pressButton, submitMessage } from '../support/userActions';
import { createProxiedServices, fetchUser, issueCredential } from './fixtures';

const SIGN_IN_BUTTON = { name: 'Sign in with email' };
const UNAUTHENTICATED = { code: 'authentication_required' };

async function renderSignIn(email = generateEmail()) {
  const { proxy, services } = await createProxiedServices();
  services.authorizer.requestCredential.mockResolvedValue(await issueCredential(email));
  await renderApp(undefined, services);
  return { proxy, services };
}

async function openSettings() {
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
}

async function confirmSetting(rowName: string, confirmLabel = rowName) {
  await openSettings();
  await pressButton(rowName);
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton(confirmLabel);
}

describe('sign-in', () => {
  afterEach(() => jest.useRealTimers());

  test('opens the group list of the account', async () => {
    await renderSignIn((await createGroup(getServer())).email);

    await pressButton(SIGN_IN_BUTTON.name);

    expect(await screen.findByText('Go Club')).toBeOnTheScreen();
  });

  test('shows no error when the user closes the sign-in page', async () => {
    await renderApp();

    await pressButton(SIGN_IN_BUTTON.name);

    expect(await screen.findByRole('button', { ...SIGN_IN_BUTTON, busy: false })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('fails with a retry button after the 15 s timeout', async () => {
    const { proxy } = await renderSignIn();
    proxy.setMode('responses-dropped');
    const button = await screen.findByRole('button', SIGN_IN_BUTTON);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    fireEvent.press(button);
    await act(() => jest.advanceTimersByTimeAsync(14_999));
    expect(button).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(screen.getByText(/The server took too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('retries a failed exchange without opening the sign-in page again', async () => {
    const { proxy, services } = await renderSignIn();
    proxy.setMode('offline');
    await pressButton(SIGN_IN_BUTTON.name);
    await screen.findByText('Couldn’t sign you in');
    proxy.setMode('online');

    await pressButton('Try again');

    await screen.findByText('Create your first group');
    expect(services.authorizer.requestCredential).toHaveBeenCalledTimes(1);
  });

  test('opens the sign-in page again after the server refuses the credential', async () => {
    const { services } = await renderSignIn();
    services.authorizer.requestCredential.mockResolvedValueOnce({ code: 'a', codeVerifier: 'b' });
    await pressButton(SIGN_IN_BUTTON.name);

    await pressButton('Try again');

    expect(await screen.findByText('Create your first group')).toBeOnTheScreen();
  });

  test('completes when the redirect starts a new process', async () => {
    const { services } = await createProxiedServices();
    services.authorizer.restoreCredential.mockResolvedValue(await issueCredential(generateEmail()));

    await renderApp(undefined, services);

    expect(await screen.findByText('Create your first group')).toBeOnTheScreen();
  });

  test('a 401 response returns to Sign-in', async () => {
    const user = await signInUser(getServer());
    await callApi(user, 'DELETE', '/auth/session');

    await renderApp(user);

    expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
    expect(screen.getByRole('button', SIGN_IN_BUTTON)).toBeEnabled();
  });
});

describe('sign-out', () => {
  test('revokes the session and erases the stored data', async () => {
    const user = await createGroup(getServer());
    await renderApp(user);
    await screen.findByText('Go Club');

    await confirmSetting('Sign out');

    await screen.findByRole('button', SIGN_IN_BUTTON);
    await waitFor(() => expect(fetchUser(user)).rejects.toMatchObject(UNAUTHENTICATED));
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(user.userId);
  });

  test('deletes the exported files', async () => {
    const { services } = await renderApp(await signInUser(getServer()));

    await confirmSetting('Sign out');

    await screen.findByRole('button', SIGN_IN_BUTTON);
    await waitFor(() => expect(services.sharing.deleteExportFiles).toHaveBeenCalledTimes(1));
  });

  test('works offline, and revokes the session once the server is reachable', async () => {
    const user = await signInUser(getServer());
    const { proxy, services } = await createProxiedServices();
    proxy.setMode('offline');
    await renderApp(user, services);

    await confirmSetting('Sign out');
    await screen.findByRole('button', SIGN_IN_BUTTON);
    proxy.setMode('online');
    await changeAppState('active');

    await waitFor(() => expect(fetchUser(user)).rejects.toMatchObject(UNAUTHENTICATED));
  });

  test('warns about unsent messages', async () => {
    const { proxy, services } = await createProxiedServices();
    await renderApp(await createGroup(getServer()), services);
    await openChat();
    await screen.findByLabelText('Message');
    proxy.setMode('offline');
    await submitMessage('Hi');
    await pressButton('Back');

    await openSettings();
    await pressButton('Sign out');

    expect(await screen.findByText(/1 message hasn’t been sent yet/)).toBeOnTheScreen();
  });

  test('of other devices keeps this session', async () => {
    const user = await signInUser(getServer());
    const otherDevice = await signInUser(getServer(), user.email);
    await renderApp(user);

    await confirmSetting('Sign out of other devices', 'Sign them out');

    await screen.findByText('Your other devices are signed out');
    await screen.unmountAsync();
    await expect(fetchUser(otherDevice)).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(fetchUser(user)).resolves.toMatchObject({ id: user.userId });
  });
});

describe('account deletion', () => {
  test('deletes the account and returns to Sign-in', async () => {
    const user = await createGroup(getServer());
    await renderApp(user);

    await confirmSetting('Delete account');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect((await signInUser(getServer(), user.email)).userId).not.toBe(user.userId);
  });

  test('shows a failure in the dialog, from which it can be repeated', async () => {
    const { proxy, services } = await createProxiedServices();
    proxy.setMode('offline');
    await renderApp(await signInUser(getServer()), services);
    await confirmSetting('Delete account');
    await screen.findByText(/Engawa can’t be reached/);
    proxy.setMode('online');

    await pressButton('Delete account');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('shows the email address of the account', async () => {
    const user = await signInUser(getServer());
    await renderApp(user);

    await openSettings();

    expect(await screen.findByText(user.email)).toBeOnTheScreen();
  });

  test('Privacy states that messages are stored without end-to-end encryption', async () => {
    await renderApp(await signInUser(getServer()));
    await openSettings();

    await pressButton('Privacy');

    expect(await screen.findByText('No end-to-end encryption')).toBeOnTheScreen();
    expect(screen.getByText(/are stored on our server/)).toBeOnTheScreen();
  });
});
