import type { ReportDetailData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useTranslation } from 'react-i18next';

import { CardSection } from '@/components/ui/Card';
import { UserText } from '@/components/ui/UserText';

import { buildInboxPath } from './inboxLocation';
import { ReportRow } from './ReportRow';

/** The actions taken on this report, and the earlier reports about the same person. */
export function ReportHistory({ report }: { report: ReportDetailData }) {
  const { t } = useTranslation();
  const { formatDayTime, formatListTimestamp } = useDateFormats();
  return (
    <>
      {report.actions.length > 0 && (
        <CardSection title={t('operator.history.title')}>
          <ol aria-label={t('operator.history.title')} className="divide-y">
            {report.actions.map(({ id, kind, operatorEmail, createdAt }) => (
              <li key={id} className="px-4 py-2.5">
                <p className="text-bodyMedium font-medium">{t(`operator.actions.${kind}.done`)}</p>
                <p className="flex flex-wrap justify-between gap-x-3 text-bodySmall text-textMuted">
                  <UserText>{operatorEmail ?? t('common.deletedUser')}</UserText>
                  <time dateTime={createdAt}>{formatDayTime(createdAt)}</time>
                </p>
              </li>
            ))}
          </ol>
        </CardSection>
      )}
      {report.earlierReports.length > 0 && (
        <CardSection title={t('operator.facts.earlierReports')}>
          {report.earlierReports.map((earlierReport) => (
            <ReportRow
              key={earlierReport.id}
              hasStatus
              report={earlierReport}
              path={buildInboxPath({ status: earlierReport.status, reportId: earlierReport.id })}
              timeText={formatListTimestamp(earlierReport.createdAt)}
            />
          ))}
        </CardSection>
      )}
    </>
  );
}
