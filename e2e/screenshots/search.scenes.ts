import { setMessageAge } from '@engawa/test-support/chatHistory';
import { addGuest, createGroup, sendMessage } from '@engawa/test-support/clients';
import type { Route } from '@playwright/test';

import { openChat } from '../support/appNavigation';
import { scene } from './scene';

const MESSAGES = [
  { name: 'Ji-woo', ageDays: 40, body: 'Room fee is ¥200 each this month.' },
  {
    name: 'Daniel',
    ageDays: 26,
    body: 'The hall is closed, so I asked the school and we can borrow a classroom during the holidays.',
  },
  {
    name: 'Haruka',
    ageDays: 12,
    body: 'Someone left a blue umbrella in room A. It’s at the front desk.',
  },
  { name: 'Lucía', ageDays: 7, body: 'Is there room for one more in the beginners’ ladder?' },
  {
    name: 'Mr. Ota',
    ageDays: 2,
    body: 'The tatami room is booked for a tea class until the end of May.',
  },
];

scene('search', async ({ server, openApp, t, capture }) => {
  const ken = await createGroup(server);
  for (const { name, ageDays, body } of MESSAGES) {
    await setMessageAge(server, await sendMessage(await addGuest(ken, name), body), ageDays * 24);
  }
  await sendMessage(ken, 'We’re in practice room B this Saturday, 2nd floor.');
  const app = await openApp(ken.email);
  const field = app.getByRole('searchbox');
  await openChat(app);
  await app.getByRole('button', { name: t('chat.topBar.search'), exact: true }).click();
  await field.fill('r');
  await capture(app, 'search-too-short');

  await field.fill('room');
  await app.getByText(t('search.resultCount', { count: 6, groupName: 'Go Club' })).waitFor();
  await capture(app, 'search-results');

  await field.fill('tournament');
  await app.getByText(t('search.noMatchesTitle')).waitFor();
  await capture(app, 'search-no-matches');

  const searchRoute = new Promise<Route>((resolve) => void app.route(/search\?/, resolve));
  await field.fill('ladder');
  const route = await searchRoute;
  await capture(app, 'search-searching');

  await route.abort();
  await app.getByText(t('search.failed')).waitFor();
  await capture(app, 'search-failed');
});
