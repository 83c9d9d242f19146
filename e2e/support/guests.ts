import type { GuestSession } from '@engawa/core/api/generated';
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

/** Returns an API client for the guest as whom `page` joined the group of `inviter`. */
export async function getBrowserGuest(page: Page, { server, groupId }: Member): Promise<Member> {
  const response = await page.request.post('/guests/session', { data: { groupId } });
  const { token, profile } = (await response.json()) as GuestSession;
  return { server, groupId, token, profileId: profile.id };
}
