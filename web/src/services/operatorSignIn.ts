// The client side of the authorization code grant with PKCE (RFC 7636), for the operator inbox.
import { RequestError } from '@engawa/core/api/errors';
import type { SessionCreate, SessionData } from '@engawa/core/api/generated';
import { sendRequest } from '@engawa/core/api/http';

const INBOX_PATH = '/operator';
const ATTEMPT_KEY = 'engawa.operatorSignIn';

interface SignInAttempt {
  codeVerifier: string;
  state: string;
  /** The query string of the inbox before the sign-in, such as `?report={id}`. */
  returnSearch: string;
}

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function generateSecret(): string {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

function readAttempt(): SignInAttempt | null {
  return JSON.parse(sessionStorage.getItem(ATTEMPT_KEY) ?? 'null') as SignInAttempt | null;
}

/** Stores a new attempt for this tab, and returns the path of its sign-in page. */
export async function createSignInPath(): Promise<string> {
  const attempt: SignInAttempt = {
    codeVerifier: generateSecret(),
    state: generateSecret(),
    returnSearch: location.search,
  };
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  const verifierBytes = new TextEncoder().encode(attempt.codeVerifier);
  const digest = await crypto.subtle.digest('SHA-256', verifierBytes);
  const parameters = new URLSearchParams({
    redirect_uri: location.origin + INBOX_PATH,
    state: attempt.state,
    code_challenge: encodeBase64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
  });
  return `/sign-in?${parameters}`;
}

/** Returns the session token. It rejects a `state` that this tab did not create. */
export async function exchangeAuthorizationCode(code: string, state: string): Promise<string> {
  const attempt = readAttempt();
  if (attempt?.state !== state) throw new RequestError('authorization_code_invalid');
  const body: SessionCreate = { code, codeVerifier: attempt.codeVerifier };
  const session = await sendRequest<SessionData>({ url: '/auth/session', method: 'POST', body });
  return session.token;
}

export function getReturnPath(): string {
  return INBOX_PATH + (readAttempt()?.returnSearch ?? '');
}
