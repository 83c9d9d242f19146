import { captureException } from '@sentry/react-native';
import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../support/nativeCallModules';
import '../support/render';
import '../../index';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

test('the entry point opens sign-in with the device services', async () => {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;

  await renderAsync(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeEnabled();
  expect(captureException).not.toHaveBeenCalled();
});
