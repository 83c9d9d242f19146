import { getEmailRules, normalizeEmail } from '@engawa/core/text/signInInput';
import { useTranslation } from 'react-i18next';
import { MdMailOutline } from 'react-icons/md';

import { LegalConsent } from '@/components/layout/LegalLinks';
import { PageLayout } from '@/components/layout/PageLayout';
import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { TextField } from '@/components/ui/TextField';
import { useSingleFieldForm } from '@/hooks/useSingleFieldForm';

import { SignInHeading } from './SignInHeading';

interface EmailStepProps {
  defaultEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ defaultEmail, onSubmit }: EmailStepProps) {
  const { t } = useTranslation();
  const form = useSingleFieldForm({
    defaultValue: defaultEmail,
    rules: getEmailRules(t),
    fieldErrorCodes: ['email_invalid'],
    onSubmit: (email) => onSubmit(normalizeEmail(email)),
  });

  return (
    <PageLayout
      title={t('signIn.email.title')}
      footer={<LegalConsent markup={t('legal.signInConsent')} />}
    >
      <SignInHeading title={t('signIn.email.title')} description={t('signIn.email.description')} />
      <form noValidate className="flex flex-col gap-5" onSubmit={form.submitForm}>
        {/* `type="email"` would convert a domain with full-width characters to Punycode. */}
        <TextField
          label={t('signIn.email.label')}
          hint={t('signIn.email.hint')}
          icon={MdMailOutline}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="go"
          autoFocus
          {...form.fieldProps}
        />
        {form.formError && <ErrorAlert error={form.formError} />}
        <Button type="submit" label={t('signIn.email.submit')} isPending={form.isSubmitting} />
      </form>
    </PageLayout>
  );
}
