import type { User } from '@engawa/test-support/clients';
import { screen, waitFor } from '@testing-library/react-native';

import { startApp } from '../groups/groupSetup';

/** Resolves once "Go Club" is listed and the socket is connected. */
export async function renderConnectedApp(user: User) {
  const app = await startApp(user);
  const isPushShown = (kind: string) =>
    app.services.notifications.setPushFilter.mock.lastCall?.[0]({ kind, groupId: 'any' });

  await screen.findByText('Go Club');
  // No screen shows the connection, but only a connected app hides the pushes of messages.
  await waitFor(() => expect(isPushShown('message')).toBe(false));
  return { ...app, isPushShown };
}
