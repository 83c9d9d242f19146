import type { ReportReason, ReportStatus } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { MdFlag } from 'react-icons/md';

import { StatusBadge } from '@/components/ui/StatusBadge';

import { STATUS_APPEARANCES } from './statusAppearances';

const URGENT_REASONS: ReportReason[] = ['harassment', 'sexual', 'violence'];

export function ReportBadges({ reason, status }: { reason: ReportReason; status?: ReportStatus }) {
  const { t } = useTranslation();
  return (
    <span className="flex flex-wrap gap-1.5">
      <StatusBadge
        icon={MdFlag}
        tone={URGENT_REASONS.includes(reason) ? 'error' : 'neutral'}
        label={t(`moderation.reasons.${reason}`)}
      />
      {status && (
        <StatusBadge
          tone={STATUS_APPEARANCES[status].tone}
          label={t(`operator.status.${status}.badge`)}
        />
      )}
    </span>
  );
}
