// A session that stays on the server keeps its push token, so an offline sign-out is sent later.
import { toAppError } from '@engawa/core/api/errors';
import { sendRequest } from '@engawa/core/api/http';

import type { SecureStorage, Services } from '@/services/types';

const QUEUE_KEY = 'engawa.revocationQueue';

async function readQueue(secureStorage: SecureStorage): Promise<string[]> {
  return JSON.parse((await secureStorage.getItem(QUEUE_KEY)) ?? '[]') as string[];
}

export async function queueRevocation(secureStorage: SecureStorage, token: string): Promise<void> {
  const tokens = await readQueue(secureStorage);
  await secureStorage.setItem(QUEUE_KEY, JSON.stringify([...tokens, token]));
}

/** Resolves to whether the session no longer exists. */
async function revokeSession(apiUrl: string, token: string): Promise<boolean> {
  try {
    await sendRequest({ url: `${apiUrl}/auth/session`, method: 'DELETE', token });
    return true;
  } catch (error) {
    return toAppError(error).code === 'authentication_required';
  }
}

export async function revokeQueuedSessions({ apiUrl, secureStorage }: Services): Promise<void> {
  for (const token of await readQueue(secureStorage)) {
    if (await revokeSession(apiUrl, token)) {
      const remainingTokens = (await readQueue(secureStorage)).filter((other) => other !== token);
      await secureStorage.setItem(QUEUE_KEY, JSON.stringify(remainingTokens));
    }
  }
}
