import type { OwnProfileData } from '@engawa/core/api/generated';
import { useProfileForm } from '@engawa/core/profiles/useProfileForm';
import { getFieldRules } from '@engawa/core/text/fields';
import { useTranslation } from 'react-i18next';

import { NameTakenMessage } from '@/components/join/NameTakenMessage';
import { AvatarPicker } from '@/components/media/AvatarPicker';
import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Modal } from '@/components/ui/Modal';
import { useSnackbar } from '@/components/ui/Snackbar';
import { TextField } from '@/components/ui/TextField';

export function ProfileDialog({
  profile,
  onClose,
}: {
  profile: OwnProfileData;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { form, displayName, isDirty, isPending, error, submitForm } = useProfileForm(profile, {
    onSaved: () => {
      onClose();
      showSnackbar({ message: t('groups.profile.saved') });
    },
  });
  const fieldError = form.formState.errors.displayName;
  const isNameTaken = fieldError?.type === 'display_name_taken';

  return (
    <Modal
      title={t('groups.profile.title')}
      description={t('groups.profile.note')}
      isDismissible={!isDirty}
      onClose={onClose}
    >
      <form
        noValidate
        className="flex flex-col gap-4 pt-2"
        onSubmit={(event) => {
          event.preventDefault();
          void submitForm();
        }}
      >
        <AvatarPicker groupId={profile.groupId} displayName={displayName} />
        <TextField
          label={t('groups.profile.name')}
          counter={{ fieldName: 'displayName', value: displayName }}
          error={isNameTaken ? <NameTakenMessage name={displayName.trim()} /> : fieldError?.message}
          autoComplete="nickname"
          enterKeyHint="done"
          {...form.register('displayName', getFieldRules(t, 'displayName'))}
        />
        {error && <ErrorAlert title={t('groups.profile.failed')} error={error} />}
        <Button type="submit" label={t('common.save')} isPending={isPending} />
      </form>
    </Modal>
  );
}
