import { addGuest, callApi, createGroup } from '@engawa/test-support/clients';
import { generatePhoto, uploadFile } from '@engawa/test-support/media';
import { executeSql, type ServerInfo } from '@engawa/test-support/server';
import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { createOperator, openInbox, sendReportedMessage, SPAM_TEXT } from '../support/operators';
import { DESKTOP_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../support/viewports';

const PAGE_SIZE = 50;

test.use({ viewport: DESKTOP_VIEWPORT });

async function openReport(page: Page, server: ServerInfo, { hasPhoto = false } = {}) {
  const creator = await createGroup(server);
  const guest = await addGuest(creator, 'Sam');
  const attachmentIds = hasPhoto ? [(await uploadFile(guest, await generatePhoto())).id] : [];
  const report = await sendReportedMessage(guest, creator, { attachmentIds });
  const operator = await createOperator(server);
  await openInbox(page, operator, `?report=${report.id}`);
  const pane = page.getByRole('region', { name: 'Report about Sam' });
  await pane.waitFor();
  return { creator, guest, operator, report, pane, row: page.locator(`a[href$="${report.id}"]`) };
}

async function confirmAction(page: Page, name: string) {
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
}

test('a report that is marked actioned moves to the actioned list', async ({ page, server }) => {
  const { row } = await openReport(page, server);
  await expect(row).toBeVisible();

  await page.getByRole('button', { name: 'Mark actioned' }).click();

  await expect(row).toBeHidden();
  await page.getByRole('link', { name: /^Actioned [1-9]/ }).click();
  await expect(row).toBeVisible();
});

test('the history names each action and its operator', async ({ page, server }) => {
  const { operator } = await openReport(page, server);

  await page.getByRole('button', { name: 'Mark reviewed' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeEnabled();
  await page.getByRole('button', { name: 'Reopen' }).press('Enter');

  await expect(page.getByRole('list', { name: 'History' }).getByRole('listitem')).toContainText([
    `Marked reviewed${operator.email}`,
    `Reopened${operator.email}`,
  ]);
  await expectNoAxeViolations(page);
});

test('deleting the message erases it in the group and keeps the evidence', async ({
  page,
  server,
  t,
}) => {
  const { creator, pane } = await openReport(page, server);

  await confirmAction(page, 'Delete message');

  await expect(pane).toContainText(t('operator.evidence.deleted'));
  await expect(pane).toContainText(SPAM_TEXT);
  const history = await callApi(creator, 'GET', `/groups/${creator.groupId}/messages`);
  expect(history).toMatchObject({ items: [{ body: '' }] });
});

test('a suspended guest is refused until access is restored', async ({ page, server }) => {
  const { guest } = await openReport(page, server);
  const { groupId, deviceKey } = guest;
  const createSession = () => callApi(guest, 'POST', '/guests/session', { groupId, deviceKey });

  await confirmAction(page, 'Suspend member');
  await expect(createSession()).rejects.toThrow('account_suspended');

  await confirmAction(page, 'Restore access');
  await expect(createSession()).resolves.toHaveProperty('token');
});

test('a reported photo opens in full size', async ({ page, server }) => {
  await openReport(page, server, { hasPhoto: true });

  await page.getByRole('button', { name: 'Photo 1' }).click();

  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 1200);
});

test('an earlier report on the same member opens from a later one', async ({ page, server }) => {
  const { creator, guest, pane, report } = await openReport(page, server);
  const laterReport = await sendReportedMessage(guest, creator, { body: 'Last chance!' });
  await page.goto(`/operator?report=${laterReport.id}`);

  await pane.getByRole('link', { name: SPAM_TEXT }).click();

  await expect(pane).toContainText(report.id);
});

test('a filtered list loads older reports on request', async ({ page, server }) => {
  // No other test creates reviewed reports of violence.
  await executeSql(
    server,
    `DELETE FROM reports WHERE reason = 'violence' AND status = 'reviewed';
     INSERT INTO reports (id, reason, status, created_at, group_id, group_name, reporter_profile_id,
       reporter_principal_id, target_profile_id, target_principal_id, is_target_guest, attachment_ids)
     SELECT id, 'violence', 'reviewed', '2020-01-01', id, 'Go Club', id, id, id, id, true, '{}'
     FROM (SELECT gen_random_uuid() AS id FROM generate_series(1, ${PAGE_SIZE + 1})) AS ids`,
  );
  await openInbox(page, await createOperator(server), '?status=reviewed');
  await page.getByLabel('Filter by reason').selectOption('Violence');
  await expect(page.getByRole('listitem')).toHaveCount(PAGE_SIZE);

  await page.getByRole('button', { name: 'Show older reports' }).click();

  await expect(page.getByRole('listitem')).toHaveCount(PAGE_SIZE + 1);
  await expect(page.getByRole('button', { name: 'Show older reports' })).toBeHidden();
});

test('at phone width the keyboard moves between a report and its list', async ({
  page,
  server,
}) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const { row } = await openReport(page, server);
  const heading = page.getByRole('heading', { name: 'Report about Sam' });
  await expect(heading).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(row).toBeVisible();
  await row.press('Enter');

  await expect(heading).toBeFocused();
  await expect(row).toBeHidden();
  await expectNoAxeViolations(page);
});

test('an incomplete report link is explained', async ({ page, server }) => {
  await openInbox(page, await createOperator(server), '?report=3f6c1b9e');

  await expect(page.getByRole('heading', { name: 'Report not found' })).toBeVisible();
});
