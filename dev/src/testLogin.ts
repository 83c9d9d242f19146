import { sendRequest } from '@engawa/core/api/http';

import { type Account, writeAccount } from '@/account/accountStorage';
import type { Services } from '@/services/types';

/** Signs in as the `email` query parameter, once, so that a reload keeps the same session. */
export async function applyTestLogin({ apiUrl, secureStorage }: Services): Promise<void> {
  const url = new URL(window.location.href);
  const email = url.searchParams.get('email');
  if (!email) {
    return;
  }
  const session = await sendRequest<Omit<Account, 'email'>>({
    url: `${apiUrl}/dev/sessions`,
    method: 'POST',
    body: { email },
  });
  await writeAccount(secureStorage, { ...session, email });
  url.searchParams.delete('email');
  window.history.replaceState(null, '', url);
}
