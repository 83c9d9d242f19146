import type { User } from '@engawa/test-support/clients';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync } from '@testing-library/react-native';

import { writeAccount } from '@/account/accountStorage';
import { App } from '@/App';

import { createFakeServices } from './fakeServices';
import './render';
import { getServer } from './server';

beforeEach(() => AsyncStorage.clear());

/**
 * Renders the whole app against the test server, signed in as `user` if one is given. To restart
 * the app, unmount it and call this again with the returned `services`.
 */
export async function renderApp(
  user?: User,
  services = createFakeServices({ apiUrl: getServer().url }),
) {
  if (user) {
    await writeAccount(services.secureStorage, user);
  }
  await renderAsync(<App services={services} />);
  return { services };
}
