import { useErrorText } from '@engawa/core/i18n/errorText';
import type { ModerationRequest } from '@engawa/core/moderation/moderationRequest';
import { formatMessageExcerpt, REPORT_REASONS } from '@engawa/core/moderation/reports';
import type { ReportFormState } from '@engawa/core/moderation/useReportForm';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QuotedMessage } from '@/components/chat/message/QuotedMessage';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { FormTextField } from '@/components/forms/FormTextField';
import { RadioRow } from '@/components/lists/RadioRow';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';

interface ReportFormProps {
  request: ModerationRequest;
  form: ReportFormState;
}

export function ReportForm({ request: { profile, message }, form }: ReportFormProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const name = getProfileName(t, profile);

  return (
    <View className="gap-3">
      <AppText variant="bodyMedium" color="textMuted">
        {t('moderation.report.description', { name })}
      </AppText>
      {message && (
        <QuotedMessage
          title={name}
          text={formatMessageExcerpt(t, message.body, message.attachments.length)}
          className="bg-neutralContainer"
        />
      )}
      <View role="radiogroup" aria-label={t('moderation.report.reason')}>
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            hasPadding={false}
            minHeight={46}
            title={t(`moderation.reasons.${reason}`)}
            isSelected={form.reasonField.value === reason}
            onSelect={() => form.reasonField.onChange(reason)}
          />
        ))}
        <FieldMessage error={form.reasonError} />
      </View>
      <FormTextField
        isOptional
        control={form.control}
        name="detail"
        kind="reportDetail"
        label={t('moderation.report.detail')}
        placeholder={t('moderation.report.detailPlaceholder')}
      />
      {form.error && (
        <InlineAlert title={t('moderation.report.failed')} message={getErrorText(form.error)} />
      )}
      <AppButton
        label={t('moderation.report.submit')}
        isPending={form.isSending}
        className="mt-1"
        onPress={form.submitReport}
      />
    </View>
  );
}
