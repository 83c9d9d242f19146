import { createHash, randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

/** Opens the sign-in page with the parameters that expo-auth-session sends. */
export async function openSignInPage(page: Page, overrides: Record<string, string> = {}) {
  const codeVerifier = randomBytes(48).toString('base64url');
  const state = randomBytes(8).toString('hex');
  const parameters = new URLSearchParams({
    client_id: 'engawa',
    response_type: 'code',
    redirect_uri: 'engawa://sign-in',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    state,
    ...overrides,
  });
  await page.goto(`/sign-in?${parameters}`);
  return { codeVerifier, state };
}

export function getIncorrectCode(correctCode: string): string {
  return correctCode === '482917' ? '482918' : '482917';
}
