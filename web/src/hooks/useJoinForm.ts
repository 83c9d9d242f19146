import { getFieldRules } from '@engawa/core/text/fields';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { joinAsGuest } from '@/services/guestApi';
import { convertToRefusal, type InviteRefusal } from '@/services/inviteState';
import { getGroupPath } from '@/utils/paths';

import { useSingleFieldForm } from './useSingleFieldForm';

export function useJoinForm(inviteToken: string, onRefusal: (refusal: InviteRefusal) => void) {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  return useSingleFieldForm({
    rules: getFieldRules(t, 'displayName'),
    fieldErrorCodes: ['display_name_taken'],
    onSubmit: async (displayName) => {
      try {
        const { profile } = await joinAsGuest(inviteToken, displayName);
        navigate(getGroupPath(profile.groupId), { replace: true });
      } catch (error) {
        onRefusal(convertToRefusal(error));
      }
    },
  });
}
