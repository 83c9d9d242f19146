import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toAppError } from '../api/errors';
import { type ReportReason, useCreateReportMutation } from '../api/generated';
import { isBlank } from '../text/characters';
import type { ModerationRequest } from './moderationRequest';

interface ReportValues {
  reason: ReportReason;
  detail: string;
}

interface ReportCallbacks {
  onSent: () => void;
  /** Called for invalid input and for a failed request. */
  onError?: () => void;
}

export function useReportForm(
  { profile, message }: ModerationRequest,
  { onSent, onError }: ReportCallbacks,
) {
  const { t } = useTranslation();
  const [createReport, { error, isLoading }] = useCreateReportMutation();
  const { control, handleSubmit } = useForm<ReportValues>({ defaultValues: { detail: '' } });
  const reasonController = useController({
    control,
    name: 'reason',
    rules: { required: t('moderation.report.reasonRequired') },
  });
  const hasDetail = useWatch({ control, name: 'detail', compute: (detail) => !isBlank(detail) });

  async function sendReport({ reason, detail }: ReportValues) {
    const result = await createReport({
      reportCreate: {
        targetProfileId: profile.id,
        messageId: message?.id,
        reason,
        detail: isBlank(detail) ? null : detail,
      },
    });
    if (result.error) {
      onError?.();
    } else {
      onSent();
    }
  }

  return {
    title: t(message ? 'moderation.report.messageTitle' : 'moderation.report.memberTitle'),
    control,
    reasonField: reasonController.field,
    reasonError: reasonController.fieldState.error?.message,
    /** Whether closing the form would lose typed text or hide the outcome of the request. */
    hasUnsavedInput: hasDetail || isLoading,
    isSending: isLoading,
    isDuplicate: toAppError(error).code === 'report_duplicate',
    error,
    submitReport: () => handleSubmit(sendReport, onError)(),
  };
}

export type ReportFormState = ReturnType<typeof useReportForm>;
