import { addGuest, createGroup, type User } from '@engawa/test-support/clients';
import { screen, waitFor } from '@testing-library/react-native';

import { renderChat } from '../support/renderChat';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';

export async function createGroupWithGuest() {
  const creator = await createGroup(getServer());
  return { creator, guest: await addGuest(creator, 'Sam') };
}

export async function renderMembers(user: User) {
  await renderChat(user);
  await pressButton(/\d+ members?$/);
  await screen.findByRole('heading', { name: 'Members' });
}

/** A closed sheet or dialog stays mounted during its exit animation. */
export async function waitForUnmount(title: string) {
  await waitFor(() =>
    expect(screen.queryByText(title, { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
}

/** Fails the next request whose URL ends with `pathSuffix`, as a lost connection does. */
export function failNextRequest(pathSuffix: string) {
  const originalFetch = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    if (!String(url).endsWith(pathSuffix)) {
      return originalFetch(url, options);
    }
    fetchSpy.mockRestore();
    return Promise.reject(new TypeError('Network request failed'));
  });
}
