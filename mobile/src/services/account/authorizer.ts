import type { SessionCreate } from '@engawa/core/api/generated';
import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import * as Linking from 'expo-linking';

import type { SecureStorage } from '../types';
import type { Authorizer } from './types';

const CLIENT_ID = 'engawa';
const REQUEST_KEY = 'engawa.authorizationRequest';

type StoredRequest = Pick<AuthRequest, 'state' | 'codeVerifier'>;

interface AuthorizerOptions {
  apiUrl: string;
  redirectUri: string;
  secureStorage: SecureStorage;
}

function getCredential(result: AuthSessionResult, codeVerifier?: string): SessionCreate | null {
  const code = result.type === 'success' ? result.params.code : undefined;
  return code && codeVerifier ? { code, codeVerifier } : null;
}

export function createAuthorizer({
  apiUrl,
  redirectUri,
  secureStorage,
}: AuthorizerOptions): Authorizer {
  const config = { clientId: CLIENT_ID, redirectUri };
  const discovery = { authorizationEndpoint: `${apiUrl}/sign-in` };

  return {
    requestCredential: async (language) => {
      const request = new AuthRequest({ ...config, extraParams: { lang: language } });
      // This call generates `codeVerifier`.
      await request.makeAuthUrlAsync(discovery);
      const { state, codeVerifier } = request;
      // Android can end the process while the user reads the code in a mail app.
      await secureStorage.setItem(REQUEST_KEY, JSON.stringify({ state, codeVerifier }));
      // The page uses no cookie, and an ephemeral session needs no consent dialog on iOS.
      const result = await request.promptAsync(discovery, { preferEphemeralSession: true });
      await secureStorage.removeItem(REQUEST_KEY);
      if (result.type === 'error') {
        throw new Error('the sign-in redirect has an error or the wrong state');
      }
      return getCredential(result, codeVerifier);
    },

    restoreCredential: async () => {
      const url = await Linking.getInitialURL();
      const storedRequest = await secureStorage.getItem(REQUEST_KEY);
      if (!url?.startsWith(redirectUri) || !storedRequest) {
        return null;
      }
      await secureStorage.removeItem(REQUEST_KEY);
      const { state, codeVerifier } = JSON.parse(storedRequest) as StoredRequest;
      return getCredential(new AuthRequest({ ...config, state }).parseReturnUrl(url), codeVerifier);
    },
  };
}
