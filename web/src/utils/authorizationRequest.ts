export interface AuthorizationRequest {
  redirectUri: string;
  codeChallenge: string;
  state: string;
}

/** Reads an OAuth 2.0 authorization request with PKCE. Returns `null` if it is incomplete. */
export function parseAuthorizationRequest(
  parameters: URLSearchParams,
): AuthorizationRequest | null {
  const redirectUri = parameters.get('redirect_uri');
  const codeChallenge = parameters.get('code_challenge');
  const state = parameters.get('state');
  const isSupportedMethod = parameters.get('code_challenge_method') === 'S256';
  return redirectUri && codeChallenge && state && isSupportedMethod
    ? { redirectUri, codeChallenge, state }
    : null;
}
