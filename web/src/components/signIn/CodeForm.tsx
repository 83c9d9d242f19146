import { getSignInCodeRules, normalizeSignInCode } from '@engawa/core/text/signInInput';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { TextField } from '@/components/ui/TextField';
import { useSingleFieldForm } from '@/hooks/useSingleFieldForm';

export function CodeForm({ onSubmit }: { onSubmit: (code: string) => Promise<void> }) {
  const { t } = useTranslation();
  const form = useSingleFieldForm({
    rules: getSignInCodeRules(t),
    fieldErrorCodes: ['sign_in_code_invalid', 'sign_in_code_expired', 'sign_in_attempts_exceeded'],
    onSubmit: (code) => onSubmit(normalizeSignInCode(code)),
  });

  return (
    <form noValidate className="flex flex-col gap-5" onSubmit={form.submitForm}>
      <TextField
        label={t('signIn.code.label')}
        hint={t('signIn.code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        autoFocus
        inputClassName="py-2 text-headlineSmall font-semibold tabular-nums tracking-[0.3em]"
        {...form.fieldProps}
      />
      {form.formError && <ErrorAlert error={form.formError} />}
      <Button type="submit" label={t('signIn.code.submit')} isPending={form.isSubmitting} />
    </form>
  );
}
