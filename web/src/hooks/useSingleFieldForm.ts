import { toAppError, type AppError, type AppErrorCode } from '@engawa/core/api/errors';
import { getErrorText } from '@engawa/core/i18n/errorText';
import type { FieldRules } from '@engawa/core/text/fields';
import { useState, type ChangeEvent, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';

interface SingleFieldFormOptions {
  defaultValue?: string;
  rules: FieldRules;
  /** The rejections of `onSubmit` that the field shows. Any other one is the `formError`. */
  fieldErrorCodes: AppErrorCode[];
  onSubmit: (value: string) => Promise<void>;
}

/**
 * The state of a form with one `TextField`. It does not use react-hook-form, which would take the
 * invite page over its JavaScript budget.
 */
export function useSingleFieldForm({
  defaultValue = '',
  rules,
  fieldErrorCodes,
  onSubmit,
}: SingleFieldFormOptions) {
  const { t } = useTranslation();
  const [value, setValue] = useState(defaultValue);
  const [isValidationShown, setIsValidationShown] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<AppError>();
  const validationText = rules.validate(value);

  function changeValue(event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) {
    setValue(event.target.value);
    setSubmitError(undefined);
  }

  function submitForm(event: SyntheticEvent<HTMLFormElement>) {
    event.preventDefault();
    const input = event.currentTarget.querySelector('input');
    setIsValidationShown(Boolean(validationText));
    if (validationText) {
      input?.focus();
      return;
    }
    setSubmitError(undefined);
    setIsSubmitting(true);
    onSubmit(value)
      .catch((error: unknown) => {
        const appError = toAppError(error);
        setSubmitError(appError);
        if (fieldErrorCodes.includes(appError.code)) input?.focus();
      })
      .finally(() => setIsSubmitting(false));
  }

  const fieldError =
    submitError && fieldErrorCodes.includes(submitError.code) ? submitError : undefined;
  const fieldErrorText = fieldError && getErrorText(t, fieldError);
  return {
    fieldProps: {
      value,
      error: isValidationShown ? validationText : fieldErrorText,
      onChange: changeValue,
    },
    fieldError,
    formError: fieldError ? undefined : submitError,
    isSubmitting,
    submitForm,
  };
}
