import type { ReportDetailData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { MdExpandLess, MdExpandMore } from 'react-icons/md';
import { useLocation } from 'wouter';

import { IconButton } from '@/components/ui/IconButton';
import type { ReportListState } from '@/hooks/operator/useReportList';

import { buildInboxPath, type InboxLocation } from './inboxLocation';
import { locateReport } from './reportPosition';

interface ReportPagerProps {
  report: ReportDetailData;
  location: InboxLocation;
  list: ReportListState;
}

export function ReportPager({ report, location, list }: ReportPagerProps) {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const { position, newerId, olderId } = locateReport(list.reports ?? [], report);
  return (
    <div className="flex shrink-0 items-center gap-1">
      {position && (
        <span className="me-2 text-bodyMedium text-textMuted max-desktop:hidden">
          {t('operator.report.position', { position, total: list.matchCount })}
        </span>
      )}
      <IconButton
        icon={MdExpandLess}
        label={t('operator.report.newer')}
        disabled={!newerId}
        onClick={() => navigate(buildInboxPath({ ...location, reportId: newerId }))}
      />
      <IconButton
        icon={MdExpandMore}
        label={t('operator.report.older')}
        disabled={!olderId}
        onClick={() => navigate(buildInboxPath({ ...location, reportId: olderId }))}
      />
    </div>
  );
}
