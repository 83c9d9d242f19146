import type {
  AuthorizationData,
  SignInCodeCreate,
  SignInCodeVerification,
} from '@engawa/core/api/generated';
import { sendRequest } from '@engawa/core/api/http';
import type { Language } from '@engawa/core/i18n/languages';

import type { AuthorizationRequest } from '@/utils/authorizationRequest';

export function requestSignInCode(
  { codeChallenge, redirectUri }: AuthorizationRequest,
  email: string,
  language: Language,
): Promise<void> {
  const body: SignInCodeCreate = { email, codeChallenge, redirectUri, language };
  return sendRequest({ url: '/auth/codes', method: 'POST', body });
}

export function verifySignInCode(
  { codeChallenge, state }: AuthorizationRequest,
  email: string,
  code: string,
): Promise<AuthorizationData> {
  const body: SignInCodeVerification = { email, code, codeChallenge, state };
  return sendRequest({ url: '/auth/codes/verify', method: 'POST', body });
}
