import { toAppError, type AppError } from '@engawa/core/api/errors';
import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { PageLayout } from '@/components/layout/PageLayout';
import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { RichText } from '@/components/ui/RichText';
import { useSnackbar } from '@/components/ui/Snackbar';
import { UserText } from '@/components/ui/UserText';

import { CodeForm } from './CodeForm';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onEditEmail: () => void;
}

export function CodeStep({ email, onSubmit, onResend, onEditEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const [isResending, startResending] = useTransition();
  const [resendError, setResendError] = useState<AppError>();
  // As the form's key, it discards the previous code and its error.
  const [resendCount, setResendCount] = useState(0);

  function resendCode() {
    setResendError(undefined);
    startResending(async () => {
      try {
        await onResend();
        setResendCount((count) => count + 1);
        showSnackbar({ message: t('signIn.code.resent') });
      } catch (error) {
        setResendError(toAppError(error));
      }
    });
  }

  const components = {
    email: <UserText className="inline-block font-semibold text-textPrimary">{email}</UserText>,
    action: <button type="button" className="text-link touch-target" onClick={onEditEmail} />,
  };
  return (
    <PageLayout
      title={t('signIn.code.title')}
      footer={<RichText markup={t('signIn.code.changeEmail')} components={components} />}
    >
      <SignInHeading
        title={t('signIn.code.title')}
        description={<RichText markup={t('signIn.code.description')} components={components} />}
      />
      <CodeForm key={resendCount} onSubmit={onSubmit} />
      <Button
        variant="text"
        label={t('signIn.code.resend')}
        isPending={isResending}
        className="my-1.5"
        onClick={resendCode}
      />
      {resendError && <ErrorAlert error={resendError} />}
    </PageLayout>
  );
}
