import type { ReportCreate } from '@engawa/core/api/generated';
import {
  generateEmail,
  type Member,
  sendMessage,
  signInUser,
  type User,
} from '@engawa/test-support/clients';
import { reportMember } from '@engawa/test-support/moderation';
import { readSignInCode, type ServerInfo } from '@engawa/test-support/server';
import type { Page } from '@playwright/test';

import { submitField } from './forms';

export const SPAM_TEXT =
  'Earn $500 a day from home! Message me for the sign-up link, only 3 spots left';

export function createOperator(server: ServerInfo, email = generateEmail()): Promise<User> {
  return signInUser(server, email, true);
}

/** Signs in from the inbox's signed-out page with an emailed code, in English. */
export async function signInToInbox(page: Page, server: ServerInfo, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await submitField(page, email);
  await page.getByLabel('Code', { exact: true }).fill(await readSignInCode(server, email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens the inbox in a browser that has stored the session of `user`. */
export async function openInbox(page: Page, user: User, search = ''): Promise<void> {
  await page.goto('/health');
  await page.evaluate((token) => localStorage.setItem('engawa.operatorToken', token), user.token);
  await page.goto(`/operator${search}`);
}

interface ReportedMessageOptions extends Partial<ReportCreate> {
  body?: string;
  attachmentIds?: string[];
}

/** Sends a message as `sender`, and returns the report that `reporter` makes about it. */
export async function sendReportedMessage(
  sender: Member,
  reporter: Member,
  { body = SPAM_TEXT, attachmentIds, ...fields }: ReportedMessageOptions = {},
) {
  const message = await sendMessage(sender, body, { attachmentIds });
  return reportMember(reporter, sender, { messageId: message.id, ...fields });
}
