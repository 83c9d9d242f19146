import { createHash, randomUUID } from 'node:crypto';

import type { SessionCreate, UserData } from '@engawa/core/api/generated';
import { type ApiClient, callApi } from '@engawa/test-support/clients';
import { type NetworkProxy, startProxy } from '@engawa/test-support/network';
import { executeSql } from '@engawa/test-support/server';

import { createFakeServices } from '../support/fakeServices';
import { getServer } from '../support/server';

const proxies: NetworkProxy[] = [];

afterAll(() => proxies.forEach((proxy) => proxy.close()));

/** Returns services whose requests pass through `proxy`. */
export async function createProxiedServices() {
  const proxy = await startProxy(getServer().url);
  proxies.push(proxy);
  return { proxy, services: createFakeServices({ apiUrl: proxy.url }) };
}

function computeS256Hash(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** Stores the authorization code that the sign-in page would issue. This server sends no mail. */
export async function issueCredential(email: string): Promise<SessionCreate> {
  const [code, codeVerifier] = [randomUUID(), randomUUID()];
  await executeSql(
    getServer(),
    `INSERT INTO authorization_codes (code_hash, code_challenge, email, expires_at)
     VALUES ('${computeS256Hash(code)}', '${computeS256Hash(codeVerifier)}', '${email}', '2100-01-01')`,
  );
  return { code, codeVerifier };
}

export function fetchUser(client: ApiClient): Promise<UserData> {
  return callApi(client, 'GET', '/users/me');
}
