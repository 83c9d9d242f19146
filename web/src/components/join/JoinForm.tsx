import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { TextField } from '@/components/ui/TextField';
import { preloadChat, useJoinForm } from '@/hooks/useJoinForm';
import type { InviteRefusal } from '@/services/inviteState';

import { NameTakenMessage } from './NameTakenMessage';

function ProfileRecoveryHint() {
  const { t } = useTranslation();
  return (
    <InlineAlert
      tone="neutral"
      title={t('join.nameTaken.title')}
      message={t('join.nameTaken.message')}
    >
      <ol className="mt-1.5 list-decimal space-y-1.5 ps-5">
        <li>{t('join.nameTaken.transfer')}</li>
        <li>{t('join.nameTaken.removal')}</li>
      </ol>
    </InlineAlert>
  );
}

interface JoinFormProps {
  inviteToken: string;
  onRefusal: (refusal: InviteRefusal) => void;
}

export function JoinForm({ inviteToken, onRefusal }: JoinFormProps) {
  const { t } = useTranslation();
  const form = useJoinForm(inviteToken, onRefusal);
  const { fieldError, fieldProps } = form;
  const takenName =
    fieldError?.code === 'display_name_taken' ? String(fieldError.params.displayName) : undefined;
  return (
    <form
      noValidate
      className="mt-6 flex flex-col gap-4"
      onInput={() => void preloadChat()}
      onSubmit={form.submitForm}
    >
      <TextField
        label={t('join.form.label')}
        counter={{ fieldName: 'displayName', value: fieldProps.value }}
        autoComplete="nickname"
        enterKeyHint="go"
        {...fieldProps}
        error={takenName ? <NameTakenMessage name={takenName} /> : fieldProps.error}
      />
      {form.formError && <ErrorAlert title={t('join.form.failed')} error={form.formError} />}
      <Button type="submit" label={t('join.form.submit')} isPending={form.isSubmitting} />
      {takenName ? (
        <ProfileRecoveryHint />
      ) : (
        <p className="-mt-1 text-balance text-center text-bodyMedium text-textMuted">
          {t('join.form.note')}
        </p>
      )}
    </form>
  );
}
