import { getFieldRules } from '@engawa/core/text/fields';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { joinAsGuest } from '@/services/guestApi';
import { readCredentials, storeCredentials } from '@/services/guestCredentials';
import { convertToRefusal, type InviteRefusal } from '@/services/inviteState';
import { getGroupPath } from '@/utils/paths';

import { useSingleFieldForm } from './useSingleFieldForm';

/** Downloads the chat's code, and resolves to whether that succeeded. */
export function preloadChat(): Promise<boolean> {
  return import('@/pages/GroupPage').then(
    () => true,
    () => false,
  );
}

export function useJoinForm(inviteToken: string, onRefusal: (refusal: InviteRefusal) => void) {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  return useSingleFieldForm({
    rules: getFieldRules(t, 'displayName'),
    fieldErrorCodes: ['display_name_taken'],
    onSubmit: async (displayName) => {
      try {
        const { token, profile } = await joinAsGuest(inviteToken, displayName);
        const { id: profileId, groupId } = profile;
        // The chat needs a former guest's credentials to erase that guest's cache.
        if (!readCredentials(groupId)) storeCredentials(groupId, { token, profileId });
        if (await preloadChat()) {
          navigate(getGroupPath(groupId), { replace: true });
        } else {
          // Only a page load retries a failed import.
          location.replace(getGroupPath(groupId));
        }
      } catch (error) {
        onRefusal(convertToRefusal(error));
      }
    },
  });
}
