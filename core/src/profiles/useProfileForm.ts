import { useWatch } from 'react-hook-form';

import { type OwnProfileData, useUpdateProfileMutation } from '../api/generated';
import { useServerForm } from '../forms/useServerForm';
import { useErrorText } from '../i18n/errorText';

interface ProfileFormHandlers {
  onSaved?: () => void;
  onFailure?: () => void;
}

/** Saves the display name. A taken name is an error of the field; any other failure is `error`. */
export function useProfileForm(
  { groupId, displayName }: OwnProfileData,
  { onSaved, onFailure }: ProfileFormHandlers,
) {
  const getErrorText = useErrorText();
  const [updateProfile] = useUpdateProfileMutation();
  const { form, error, ...submission } = useServerForm<{ displayName: string }>({
    defaultValues: { displayName: displayName ?? '' },
    saveValues: async (profileUpdate) => {
      await updateProfile({ groupId, profileUpdate }).unwrap();
      onSaved?.();
    },
    onFailure: (failure) => {
      if (failure?.code === 'display_name_taken') {
        form.setError(
          'displayName',
          { type: failure.code, message: getErrorText(failure) },
          { shouldFocus: true },
        );
      }
      onFailure?.();
    },
  });

  return {
    ...submission,
    form,
    displayName: useWatch({ control: form.control, name: 'displayName' }),
    error: error?.code === 'display_name_taken' ? null : error,
  };
}
