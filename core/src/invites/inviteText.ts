import type { TFunction } from 'i18next';

import type { InviteData } from '../api/generated';
import type { DateFormats } from '../i18n/dateFormats';

/** The link has its own line, so that no messenger takes adjacent text as part of it. */
export function getInviteShareText(
  t: TFunction,
  { formatInviteExpiry }: DateFormats,
  groupName: string,
  { url, expiresAt }: InviteData,
): string {
  return t('invites.shareText', { groupName, url, expiry: formatInviteExpiry(expiresAt) });
}

/** Returns the link without its scheme, for display. */
export function formatInviteAddress({ url }: InviteData): string {
  return url.replace(/^https?:\/\//, '');
}
