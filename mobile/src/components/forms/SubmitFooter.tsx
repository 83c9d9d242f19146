import { isTransientError } from '@engawa/core/api/errors';
import type { FormSubmission } from '@engawa/core/forms/useServerForm';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { AppButton } from '@/components/ui/AppButton';

interface SubmitFooterProps {
  label: string;
  failureTitle: string;
  submission: FormSubmission;
}

/** A form's submit button below its failure. It reads "Retry" when the same input can succeed. */
export function SubmitFooter({ label, failureTitle, submission }: SubmitFooterProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { error, isPending, submitForm } = submission;
  const isNetworkError = error?.code === 'network_error';
  const canRetry = error !== null && isTransientError(error);

  return (
    <>
      {error && (
        <InlineAlert
          className="mb-1"
          icon={isNetworkError ? 'cloud-off' : undefined}
          title={failureTitle}
          message={isNetworkError ? t('groups.inputKept') : getErrorText(error)}
        />
      )}
      <AppButton
        icon={canRetry ? 'refresh' : undefined}
        label={canRetry ? t('common.retry') : label}
        isPending={isPending}
        onPress={submitForm}
      />
    </>
  );
}
