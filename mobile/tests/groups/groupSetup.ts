import type { GroupPage } from '@engawa/core/api/generated';
import { callApi, type User } from '@engawa/test-support/clients';
import { type NetworkMode, type NetworkProxy, startProxy } from '@engawa/test-support/network';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';
import { getServer } from '../support/server';

let proxy: NetworkProxy;

beforeEach(async () => {
  proxy = await startProxy(getServer().url);
});

afterEach(() => proxy.close());

/** Renders the app with a network that the test controls. */
export async function startApp(user: User, initialMode: NetworkMode = 'online') {
  proxy.setMode(initialMode);
  const { services } = await renderApp(user, createFakeServices({ apiUrl: proxy.url }));

  async function restartApp(networkMode: NetworkMode) {
    await screen.unmountAsync();
    proxy.setMode(networkMode);
    await renderApp(undefined, services);
  }

  return { services, proxy, restartApp };
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Presses the last button named `name`, since a dialog can repeat the button that opened it. */
export async function confirmDialog(title: string, name: string) {
  await screen.findByText(title);
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

export async function listGroupNames(user: User) {
  const { items } = await callApi<GroupPage>(user, 'GET', '/groups');
  return items.map((group) => group.name);
}
