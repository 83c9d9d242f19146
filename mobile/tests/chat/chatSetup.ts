import { addGuest, createGroup, sendMessage, type User } from '@engawa/test-support/clients';
import { type NetworkProxy, startProxy } from '@engawa/test-support/network';
import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';
import { renderChat } from '../support/renderChat';
import { getServer } from '../support/server';

export const QUESTION = 'Can my sister come?';

const proxies: NetworkProxy[] = [];

afterEach(() => proxies.splice(0).forEach((proxy) => proxy.close()));

/** Returns the creator and a guest of "Go Club". */
export async function createClub() {
  const ken = await createGroup(getServer());
  return { ken, mia: await addGuest(ken) };
}

/** Opens "Go Club" in an app whose network the returned proxy controls. */
export async function renderChatWithProxy(user: User) {
  const proxy = await startProxy(getServer().url);
  proxies.push(proxy);
  const { services } = await renderChat(user, createFakeServices({ apiUrl: proxy.url }));

  return {
    proxy,
    async disconnectNetwork() {
      proxy.setMode('offline');
      await screen.findByText(/You’re offline/);
    },
    /** Ends on the Groups tab. `whileClosed` runs between the two launches. */
    async restartApp(whileClosed?: () => Promise<unknown>) {
      await screen.unmountAsync();
      await whileClosed?.();
      await renderApp(undefined, services);
    },
  };
}

export async function renderChatWithQuestion() {
  const { ken, mia } = await createClub();
  const question = await sendMessage(mia, QUESTION);
  const controls = await renderChatWithProxy(ken);
  await screen.findByText(QUESTION);
  return { ken, mia, question, ...controls };
}
