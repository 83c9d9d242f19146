import type { ReportActionKind, ReportDetailData, ReportStatus } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { useReportAction } from '@/hooks/operator/useReportAction';

import { REPORT_STATUSES } from './inboxLocation';
import { STATUS_APPEARANCES } from './statusAppearances';

/** The action that sets each status. */
const ACTION_KINDS: Record<ReportStatus, ReportActionKind> = {
  open: 'reopen',
  reviewed: 'mark_reviewed',
  actioned: 'mark_actioned',
};

interface StatusActionsProps {
  report: ReportDetailData;
  onApplied: () => void;
}

export function StatusActions({ report, onApplied }: StatusActionsProps) {
  const { t } = useTranslation();
  const { applyAction, error, pendingKind } = useReportAction(report.id, onApplied);
  const otherStatuses = REPORT_STATUSES.filter((status) => status !== report.status);
  return (
    <div className="flex flex-wrap items-center justify-end gap-2 border-t p-4 desktop:px-7">
      {error && <ErrorAlert error={error} className="w-full" />}
      <p className="grow basis-40 text-bodyMedium text-textMuted max-desktop:hidden">
        {t('operator.reopenHint')}
      </p>
      {otherStatuses.map((status) => {
        const kind = ACTION_KINDS[status];
        return (
          <Button
            key={kind}
            isCompact
            variant={report.status === 'open' && status === 'actioned' ? 'filled' : 'neutral'}
            icon={STATUS_APPEARANCES[status].icon}
            label={t(`operator.actions.${kind}.label`)}
            isPending={pendingKind === kind}
            disabled={pendingKind !== undefined && pendingKind !== kind}
            className="max-desktop:grow"
            onClick={() => void applyAction(kind)}
          />
        );
      })}
    </div>
  );
}
