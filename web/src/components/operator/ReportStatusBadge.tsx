import type { ReportStatus } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/ui/StatusBadge';

import { STATUS_APPEARANCES } from './statusAppearances';

export function ReportStatusBadge({ status }: { status: ReportStatus }) {
  const { t } = useTranslation();
  return (
    <StatusBadge
      tone={STATUS_APPEARANCES[status].tone}
      label={t(`operator.status.${status}.badge`)}
    />
  );
}
