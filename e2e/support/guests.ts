import { getInvite, type Member } from '@engawa/test-support/clients';
import type { Page } from '@playwright/test';

import { submitField } from './forms';

export async function openInvite(page: Page, inviter: Member): Promise<void> {
  await page.goto((await getInvite(inviter)).url);
}

/** Joins the group of `inviter` through the invite page, and leaves `page` at the group's URL. */
export async function joinAsGuest(page: Page, inviter: Member, displayName = 'Mia'): Promise<void> {
  await openInvite(page, inviter);
  await submitField(page, displayName);
  await page.waitForURL(`/g/${inviter.groupId}`);
}
