import type { TransferData } from '@engawa/core/api/generated';
import { callApi, type Member } from '@engawa/test-support/clients';
import { executeSql, type ServerInfo } from '@engawa/test-support/server';
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getMessageField } from './webChat';

/** Opens the settings and, if `rowName` is given, that row's dialog. */
export async function openSettings(page: Page, t: TFunction, rowName?: string): Promise<void> {
  await page.getByRole('button', { name: t('common.tabs.settings') }).click();
  const dialog = page.getByRole('dialog', { name: t('common.tabs.settings') });
  await dialog.waitFor();
  if (rowName) await dialog.getByRole('button', { name: rowName }).click();
}

export function getConfirmButton(page: Page): Locator {
  return page.getByRole('alertdialog').getByRole('button').first();
}

export function createTransfer(guest: Member): Promise<TransferData> {
  return callApi(guest, 'POST', '/guests/transfers');
}

export async function expireTransfer(server: ServerInfo, { id }: TransferData): Promise<void> {
  await executeSql(
    server,
    `UPDATE transfers SET expires_at = now() - interval '1 minute' WHERE id = '${id}'`,
  );
}

export async function confirmTransfer(page: Page, t: TFunction, url: string): Promise<void> {
  await page.goto(url);
  await page.getByRole('button', { name: t('transfers.accept.submit') }).click();
}

/** Links the browser of `page` to `guest`, and waits for the chat. */
export async function linkBrowser(page: Page, t: TFunction, guest: Member): Promise<void> {
  await confirmTransfer(page, t, (await createTransfer(guest)).url);
  await getMessageField(page).waitFor();
}
