import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import { type AppError, toAppError } from '../api/errors';

interface ServerFormOptions<Values> {
  defaultValues: DefaultValues<Values>;
  saveValues: (values: Values) => Promise<unknown>;
  /** Called with the request's error, or with null when a field is invalid. */
  onFailure?: (error: AppError | null) => void;
}

export interface FormSubmission {
  /** Whether the form holds input that has not been saved. */
  isDirty: boolean;
  isPending: boolean;
  isSaved: boolean;
  error: AppError | null;
  submitForm: () => Promise<void>;
}

/** A form that one request saves. A submit is ignored while another is in flight. */
export function useServerForm<Values extends FieldValues>({
  defaultValues,
  saveValues,
  onFailure,
}: ServerFormOptions<Values>): FormSubmission & { form: UseFormReturn<Values> } {
  const form = useForm<Values>({ defaultValues });
  const [error, setError] = useState<AppError | null>(null);
  // `isSubmitting` disables the button one render after the first tap of a double tap.
  const isInFlight = useRef(false);

  async function submitForm(): Promise<void> {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    setError(null);
    try {
      await form.handleSubmit(saveValues, () => onFailure?.(null))();
    } catch (cause) {
      setError(toAppError(cause));
      onFailure?.(toAppError(cause));
    }
    isInFlight.current = false;
  }

  const { isDirty, isSubmitting: isPending, isSubmitSuccessful: isSaved } = form.formState;
  return { form, isDirty: isDirty && !isSaved, isPending, isSaved, error, submitForm };
}
