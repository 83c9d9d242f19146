import { createHash } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Linking } from 'react-native';

import { deviceAccountServices } from '@/services/account/deviceAccountServices';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      nodeCrypto.createHash('sha256').update(text).digest('base64'),
  };
});

const { authorizer, incomingUrls, QrCamera } = deviceAccountServices;
const openSession = jest.mocked(openAuthSessionAsync);

function getPageUrl(): URL {
  return new URL(openSession.mock.lastCall?.[0] ?? '');
}

function buildRedirectUrl(state = getPageUrl().searchParams.get('state')): string {
  return `engawa://sign-in?code=authorization-code&state=${state}`;
}

function computeChallenge(codeVerifier = ''): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}

describe('requestCredential', () => {
  beforeEach(() => {
    openSession.mockImplementation(async () => ({ type: 'success', url: buildRedirectUrl() }));
  });

  test('opens the sign-in page with the language and the app’s redirect URI', async () => {
    await authorizer.requestCredential('zh-Hant');

    expect(getPageUrl().pathname).toBe('/sign-in');
    expect(Object.fromEntries(getPageUrl().searchParams)).toMatchObject({
      lang: 'zh-Hant',
      redirect_uri: 'engawa://sign-in',
      code_challenge_method: 'S256',
    });
  });

  test('returns the code with the verifier of the challenge', async () => {
    const credential = await authorizer.requestCredential('en');

    expect(credential?.code).toBe('authorization-code');
    expect(computeChallenge(credential?.codeVerifier)).toBe(
      getPageUrl().searchParams.get('code_challenge'),
    );
  });

  test.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
    'returns null for %s',
    async (type) => {
      openSession.mockResolvedValue({ type });

      expect(await authorizer.requestCredential('en')).toBeNull();
    },
  );

  test('rejects a redirect with another state', async () => {
    openSession.mockResolvedValue({ type: 'success', url: buildRedirectUrl('other-state') });

    await expect(authorizer.requestCredential('en')).rejects.toThrow('wrong state');
  });
});

describe('restoreCredential', () => {
  // The request never receives a result, as when the process ends.
  beforeEach(async () => {
    openSession.mockRejectedValue(new Error('process ended'));
    await authorizer.requestCredential('en').catch(() => {});
    jest.mocked(Linking.getInitialURL).mockResolvedValue(buildRedirectUrl());
  });

  test('combines the initial URL with the stored verifier', async () => {
    const credential = await authorizer.restoreCredential();

    expect(credential?.code).toBe('authorization-code');
    expect(computeChallenge(credential?.codeVerifier)).toBe(
      getPageUrl().searchParams.get('code_challenge'),
    );
  });

  test('returns the credential only once', async () => {
    await authorizer.restoreCredential();

    expect(await authorizer.restoreCredential()).toBeNull();
  });

  test('ignores a redirect with another state', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(buildRedirectUrl('other-state'));

    expect(await authorizer.restoreCredential()).toBeNull();
  });
});

test('incomingUrls passes the URL of a link event to its listener', () => {
  const listener = jest.fn();
  incomingUrls.addListener(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'engawa://i/token' });

  expect(listener).toHaveBeenCalledWith('engawa://i/token');
});

test('QrCamera reports the text of QR codes', () => {
  const onScan = jest.fn();
  render(<QrCamera onScan={onScan} />);
  const { props } = screen.UNSAFE_getByType(CameraView);

  props.onBarcodeScanned({ type: 'qr', data: 'scanned text' });

  expect(props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  expect(onScan).toHaveBeenCalledWith('scanned text');
});
