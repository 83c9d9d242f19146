import type { ReportPage, ReportStatus } from '@engawa/core/api/generated';
import {
  addGuest,
  addMember,
  callApi,
  createGroup,
  signInUser,
  type User,
} from '@engawa/test-support/clients';
import { uploadFile } from '@engawa/test-support/media';
import { reportMember } from '@engawa/test-support/moderation';
import type { ServerInfo } from '@engawa/test-support/server';
import type { Page } from '@playwright/test';

import { createOperator, openInbox, sendReportedMessage, SPAM_TEXT } from '../support/operators';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/viewports';
import { getPictures } from './mediaContent';
import { scene } from './scene';

const OTHER_REPORTS = [
  ['Club de español', 'Álex', 'Aquí está el teléfono de Marta, llamadla todos', 'other'],
  ['写真サークル', '副業ナビ', 'スマホだけで月30万円！詳しくはプロフィールへ', 'spam'],
  ['Tuesday Futsal', 'Rick', 'Nobody wants you on the team, stop showing up', 'harassment'],
] as const;

/** Returns the IDs of the reported groups. */
async function createReports(server: ServerInfo): Promise<string[]> {
  const creator = await createGroup(server);
  const spammer = await addGuest(creator, 'Sam');
  const groupIds = [creator.groupId];
  await reportMember(creator, spammer, { detail: 'Keeps asking members for their phone numbers.' });
  for (const [name, senderName, body, reason] of OTHER_REPORTS) {
    const reporter = await createGroup(server, { name });
    await sendReportedMessage(await addMember(reporter, senderName), reporter, { body, reason });
    groupIds.push(reporter.groupId);
  }
  const { mountain, video } = await getPictures();
  const uploads = await Promise.all([mountain, video].map((file) => uploadFile(spammer, file)));
  await sendReportedMessage(spammer, await addMember(creator), {
    attachmentIds: uploads.map(({ id }) => id),
    detail: 'Joined from our poster’s QR code today and posted this right away.',
  });
  return groupIds;
}

/** Other scenes share the server, so their reports are removed from the lists and counts. */
async function limitInboxToGroups(page: Page, operator: User, groupIds: string[]) {
  async function listReports(status: ReportStatus) {
    const path = `/operator/reports?status=${status}&limit=100`;
    const { items } = await callApi<ReportPage>(operator, 'GET', path);
    return items.filter(({ groupId }) => groupIds.includes(groupId));
  }
  await page.route(/\/operator\/reports\?/, async (route) => {
    const status = new URL(route.request().url()).searchParams.get('status') as ReportStatus;
    const items = await listReports(status);
    const counts = {
      open: (await listReports('open')).length,
      reviewed: (await listReports('reviewed')).length,
      actioned: (await listReports('actioned')).length,
    };
    await route.fulfill({ json: { items, counts, matchCount: items.length, hasMore: false } });
  });
}

for (const viewport of [DESKTOP_VIEWPORT, PHONE_VIEWPORT]) {
  scene(`operator inbox at ${viewport.width}`, async ({ openBrowser, server, t, capture }) => {
    scene.slow();
    const page = await openBrowser({ viewport });
    const operator = await createOperator(server, 'ops@example.com');
    const groupIds: string[] = [];
    const clickButton = (name: string) => page.getByRole('button', { name }).last().click();
    await limitInboxToGroups(page, operator, groupIds);
    await openInbox(page, operator);
    await page.getByText(t('operator.status.open.emptyMessage')).waitFor();
    await capture(page, 'operator-empty');

    groupIds.push(...(await createReports(server)));
    await page.reload();
    await page.getByText(SPAM_TEXT).waitFor();
    await capture(page, 'operator-list');

    await page.getByText(SPAM_TEXT).click();
    await page.locator('img[src^="blob:"]').nth(1).waitFor();
    await capture(page, 'operator-open');

    await clickButton(t('operator.attachments.photo', { position: 1 }));
    await page.getByRole('dialog').getByRole('img').waitFor();
    await capture(page, 'operator-attachment');
    await page.keyboard.press('Escape');

    const deleteLabel = t('operator.actions.delete_message.label');
    await clickButton(deleteLabel);
    await capture(page, 'operator-confirm-delete');

    await page.getByRole('alertdialog').getByRole('button', { name: deleteLabel }).click();
    await page.getByText(t('operator.evidence.deleted')).scrollIntoViewIfNeeded();
    await capture(page, 'operator-message-deleted');

    for (const status of ['reviewed', 'actioned'] as const) {
      await clickButton(t(`operator.actions.mark_${status}.label`));
      const entry = page.getByRole('listitem').getByText(t(`operator.actions.mark_${status}.done`));
      await entry.waitFor();
      await page.goto(page.url().replace(/status=\w+/, `status=${status}`));
      await entry.scrollIntoViewIfNeeded();
      await capture(page, `operator-${status}`);
    }
  });
}

scene('operator sign-in and failures', async ({ page, server, t, capture }) => {
  await page.goto('/operator');
  await page.getByText(t('operator.signIn.description')).waitFor();
  await capture(page, 'operator-signed-out');

  const user = await signInUser(server, 'noor@example.com');
  await openInbox(page, user);
  await page.getByRole('heading', { name: t('operator.notOperator.title') }).waitFor();
  await capture(page, 'operator-not-operator');

  await callApi(user, 'DELETE', '/auth/session');
  await page.reload();
  await page.getByRole('alert').waitFor();
  await capture(page, 'operator-session-expired');

  await page.route(/\/operator\/reports/, (route) => route.abort());
  await openInbox(page, await createOperator(server));
  await page.getByText(t('operator.loadFailed')).waitFor();
  await capture(page, 'operator-load-failed');
});
