import { addGuest, createGroup, type User } from '@engawa/test-support/clients';
import { type NetworkProxy, startProxy } from '@engawa/test-support/network';
import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../support/fakeServices';
import { openChat } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { getServer } from '../support/server';

const proxies: NetworkProxy[] = [];

afterEach(() => proxies.splice(0).forEach((proxy) => proxy.close()));

/** Returns the creator and a guest of "Go Club". */
export async function createClub() {
  const ken = await createGroup(getServer());
  return { ken, mia: await addGuest(ken) };
}

/** Opens "Go Club" in an app whose network the returned proxy controls. */
export async function renderChat(user: User) {
  const proxy = await startProxy(getServer().url);
  proxies.push(proxy);
  const { services } = await renderApp(user, createFakeServices({ apiUrl: proxy.url }));
  await openChat();
  await screen.findByLabelText('Search');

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
