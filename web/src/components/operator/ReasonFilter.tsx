import type { ReportReason } from '@engawa/core/api/generated';
import { REPORT_REASONS } from '@engawa/core/moderation/reports';
import { useTranslation } from 'react-i18next';
import { MdExpandMore } from 'react-icons/md';

interface ReasonFilterProps {
  selectedReason: ReportReason | undefined;
  onChange: (reason: ReportReason | undefined) => void;
}

export function ReasonFilter({ selectedReason, onChange }: ReasonFilterProps) {
  const { t } = useTranslation();
  return (
    <div className="relative flex shrink-0 items-center text-textMuted">
      <select
        aria-label={t('operator.filter.label')}
        value={selectedReason ?? ''}
        className="min-h-11 cursor-pointer appearance-none rounded-field bg-backgroundBase pe-6 ps-1 text-labelMedium [text-align-last:end] hover:text-textPrimary"
        onChange={({ target }) =>
          onChange(REPORT_REASONS.find((reason) => reason === target.value))
        }
      >
        <option value="">{t('operator.filter.all')}</option>
        {REPORT_REASONS.map((reason) => (
          <option key={reason} value={reason}>
            {t(`moderation.reasons.${reason}`)}
          </option>
        ))}
      </select>
      <MdExpandMore aria-hidden size={18} className="pointer-events-none absolute end-1" />
    </div>
  );
}
