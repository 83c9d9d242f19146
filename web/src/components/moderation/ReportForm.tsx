import { REPORT_REASONS } from '@engawa/core/moderation/reports';
import type { ReportFormState } from '@engawa/core/moderation/useReportForm';
import { getFieldRules } from '@engawa/core/text/fields';
import type { SyntheticEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { RadioRow } from '@/components/ui/RadioRow';
import { TextField } from '@/components/ui/TextField';

export function ReportForm({ form }: { form: ReportFormState }) {
  const { t } = useTranslation();
  const { ref: reasonRef, name, value: selectedReason, onChange } = form.reasonField;
  const { field: detailField, fieldState: detailState } = useController({
    control: form.control,
    name: 'detail',
    rules: getFieldRules(t, 'reportDetail'),
  });

  function submitForm(event: SyntheticEvent) {
    event.preventDefault();
    if (!form.isSending) void form.submitReport();
  }

  return (
    <form noValidate className="flex flex-col gap-3" onSubmit={submitForm}>
      <fieldset>
        <legend className="sr-only">{t('moderation.report.reason')}</legend>
        {REPORT_REASONS.map((reason, index) => (
          <RadioRow
            key={reason}
            ref={index === 0 ? reasonRef : undefined}
            name={name}
            label={t(`moderation.reasons.${reason}`)}
            checked={reason === selectedReason}
            onChange={() => onChange(reason)}
          />
        ))}
        {form.reasonError && (
          <p role="alert" className="mt-1.5 animate-fade text-bodyMedium text-errorForeground">
            {form.reasonError}
          </p>
        )}
      </fieldset>
      <TextField
        isOptional
        isMultiline
        label={t('moderation.report.detail')}
        placeholder={t('moderation.report.detailPlaceholder')}
        counter={{ fieldName: 'reportDetail', value: detailField.value }}
        error={detailState.error?.message}
        {...detailField}
      />
      {form.error && <ErrorAlert title={t('moderation.report.failed')} error={form.error} />}
      <Button
        type="submit"
        label={t('moderation.report.submit')}
        isPending={form.isSending}
        className="mt-1"
      />
    </form>
  );
}
