import type { TFunction } from 'i18next';

import type { ProfileData } from '../api/generated';

/** The name to show. It is empty while the profile of a new member is still being fetched. */
export function getProfileName(t: TFunction, profile: ProfileData | null | undefined): string {
  return profile?.isDeleted ? t('common.deletedUser') : (profile?.displayName ?? '');
}
