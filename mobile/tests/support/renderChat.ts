import type { User } from '@engawa/test-support/clients';
import { screen } from '@testing-library/react-native';

import type { createFakeServices } from './fakeServices';
import { openChat } from './navigation';
import { renderApp } from './renderApp';

/** Renders the app signed in as `user`, and opens the chat of "Go Club". */
export async function renderChat(user: User, services?: ReturnType<typeof createFakeServices>) {
  const app = await renderApp(user, services);
  await openChat();
  await screen.findByLabelText('Search');
  return app;
}
