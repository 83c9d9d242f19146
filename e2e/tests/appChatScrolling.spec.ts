import { insertMessages, markChatRead } from '@engawa/test-support/chatHistory';
import { addGuest, createGroup, sendMessage } from '@engawa/test-support/clients';
import type { Locator, Route } from '@playwright/test';

import { openChat } from '../support/appNavigation';
import { expect, test } from '../support/fixtures';

async function getTop(locator: Locator): Promise<number> {
  return locator.evaluate((element) => Math.round(element.getBoundingClientRect().top));
}

function getCentre(locator: Locator): Promise<number> {
  return locator.evaluate((element) => {
    const { top, height } = element.getBoundingClientRect();
    return top + height / 2;
  });
}

test('acceptance check 7: an old search result scrolls into view in the app', async ({
  server,
  openApp,
}) => {
  const ken = await createGroup(server);
  const mia = await addGuest(ken);
  await insertMessages(server, mia, 100);
  await sendMessage(ken, 'practice room B');
  await insertMessages(server, mia, 300);
  await markChatRead(ken);
  const app = await openApp(ken.email);
  const list = app.getByTestId('messageList');
  await openChat(app);
  await expect(list.getByText('Game record 300')).toBeInViewport();

  await app.getByRole('button', { name: 'Search', exact: true }).click();
  await app.getByRole('searchbox').fill('room');
  await app.getByRole('button', { name: /practice room B/ }).click();

  const message = list.getByText('practice room B');
  await expect(message).toBeInViewport();
  await expect
    .poll(async () => Math.abs((await getCentre(message)) - (await getCentre(list))))
    .toBeLessThan(40);

  const newerPage = app.waitForResponse(/afterSequence/);
  await list.hover();
  await app.mouse.wheel(0, 700);
  await newerPage;

  await app.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(list.getByText('Game record 300')).toBeInViewport();
});

test('the app opens at the first unread message, and moves only when it is at the end', async ({
  server,
  openApp,
}) => {
  const ken = await createGroup(server);
  const mia = await addGuest(ken);
  const tom = await addGuest(ken, 'Tom');
  await insertMessages(server, mia, 200);
  await markChatRead(ken);
  await sendMessage(tom, 'First unread');
  await insertMessages(server, mia, 24);
  const app = await openApp(ken.email);
  const list = app.getByTestId('messageList');
  const olderPageRoute = new Promise<Route>((resolve) => {
    void app.route(/beforeSequence/, resolve, { times: 1 });
  });
  await openChat(app);
  await expect(list.getByText('25 new messages')).toBeInViewport();

  await test.step('a new message does not move the list', async () => {
    await sendMessage(tom, 'Latest news');
    // The preview in the hidden group list shows that the message has arrived.
    await expect(app.getByText('Latest news').first()).toBeAttached();
    await expect(list.getByText('First unread')).toBeInViewport();
  });

  await test.step('an older page does not move the list', async () => {
    const anchorMessage = list.getByText('Game record 190');
    await list.hover();
    await app.mouse.wheel(0, -700);
    const route = await olderPageRoute;
    await anchorMessage.hover();
    const expectedTop = await getTop(anchorMessage);
    await route.continue();
    await expect(app.getByRole('progressbar')).toBeHidden();
    await expect.poll(() => getTop(anchorMessage)).toBe(expectedTop);
  });

  await test.step('at the end, the list follows a new message', async () => {
    await app.getByRole('button', { name: /new messages/ }).click();
    await expect(list.getByText('Latest news')).toBeInViewport({ ratio: 1 });
    await sendMessage(tom, 'One more thing');
    await expect(list.getByText('One more thing')).toBeInViewport({ ratio: 1 });
  });

  await test.step('the list follows consecutive tall messages', async () => {
    for (const round of [1, 2, 3, 4]) {
      await sendMessage(tom, `Round ${round}${'\nBlack wins'.repeat(15)}`);
      await expect(list.getByText(`Round ${round}`)).toBeInViewport();
    }
    await expect(list.getByText('Round 4')).toBeInViewport({ ratio: 1 });
  });
});
