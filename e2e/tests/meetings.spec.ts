import { readFile } from 'node:fs/promises';

import { createGroup } from '@engawa/test-support/clients';
import { getMeeting, getTokyoTime, planMeeting } from '@engawa/test-support/meetings';

import { expectNoAxeViolations } from '../support/accessibility';
import { openChat } from '../support/appNavigation';
import { expect, test } from '../support/fixtures';
import { pickScheduleValue } from '../support/meetings';
import { DESKTOP_VIEWPORT } from '../support/viewports';
import { joinChat } from '../support/webChat';

const GOING = { name: 'Going', exact: true };

test('the creator plans a meeting, a guest answers, and the app counts the answer live', async ({
  openApp,
  page,
  server,
  t,
}) => {
  const creator = await createGroup(server);
  await joinChat(page, creator);
  const app = await openApp(creator.email);
  await openChat(app);
  await app.getByRole('button', { name: 'Meeting', exact: true }).click();
  await app.getByRole('button', { name: 'Plan a meeting' }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill('Welcome games');
  await pickScheduleValue(app, t, 'start.time', '19:30');
  await app.getByRole('button', { name: 'Save meeting' }).click();
  await expect(app.getByRole('heading', { name: '0 going' })).toBeVisible();

  await page.getByRole('button', { name: /Welcome games.*7:30 PM/ }).click();
  await page.getByRole('button', GOING).click();

  await expect(app.getByRole('heading', { name: '1 going' })).toBeVisible();
  await expect(page.getByRole('list', GOING)).toContainText('Mia');
});

test('a guest downloads the calendar file', async ({ page, server }) => {
  const creator = await createGroup(server);
  const meeting = await planMeeting(creator);
  await joinChat(page, creator);
  await page.getByRole('button', { name: 'Next meeting' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Add to calendar' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(`UID:${meeting.id}`);
});

test('a guest answers in the group pane by keyboard', async ({ openBrowser, server }) => {
  const creator = await createGroup(server);
  await planMeeting(creator);
  const page = await openBrowser({ viewport: DESKTOP_VIEWPORT });
  await joinChat(page, creator);

  await page.getByRole('button', GOING).press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await expect(page.getByRole('button', { name: '1 maybe' })).toBeVisible();
  await expect.poll(() => getMeeting(creator)).toMatchObject({ rsvps: [{ answer: 'maybe' }] });
  await expectNoAxeViolations(page);
});

test('the meeting dialog has no axe violation in any state', async ({ page, server, t }) => {
  const creator = await createGroup(server);
  await joinChat(page, creator);
  await page.getByRole('button', { name: 'Next meeting' }).click();
  await page.getByText('No meeting planned').waitFor();
  await expectNoAxeViolations(page);

  await planMeeting(creator, { place: 'Room B', note: 'Map: https://example.com/map' });
  await page.getByRole('button', GOING).click();
  await expect(page.getByRole('list', GOING)).toContainText('Mia');
  await expectNoAxeViolations(page);

  await planMeeting(creator, { startsAt: getTokyoTime(-1, '14:00'), note: 'Agenda\n'.repeat(40) });
  await page.getByText(t('meetings.closed')).waitFor();
  await expectNoAxeViolations(page);
});
