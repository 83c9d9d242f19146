import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import clsx from 'clsx';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { MdFilterList } from 'react-icons/md';
import { useLocation } from 'wouter';

import { Button, LinkButton } from '@/components/ui/Button';
import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { ReportListState } from '@/hooks/operator/useReportList';

import { buildInboxPath, type InboxLocation } from './inboxLocation';
import { ReasonFilter } from './ReasonFilter';
import { ReportRow } from './ReportRow';
import { STATUS_APPEARANCES } from './statusAppearances';

const SKELETON_ROW_COUNT = 4;

interface ReportListProps {
  location: InboxLocation;
  list: ReportListState;
}

function EmptyReportList({ status, reason }: InboxLocation) {
  const { t } = useTranslation();
  return reason ? (
    <EmptyStateView icon={MdFilterList} titleElement="h3" title={t('operator.filter.noMatches')}>
      <LinkButton
        variant="tonal"
        label={t('operator.filter.clear')}
        to={buildInboxPath({ status })}
      />
    </EmptyStateView>
  ) : (
    <EmptyStateView
      icon={STATUS_APPEARANCES[status].icon}
      titleElement="h3"
      title={t(`operator.status.${status}.emptyTitle`)}
      description={t(`operator.status.${status}.emptyMessage`)}
    />
  );
}

function ReportList({ location, list }: ReportListProps) {
  const { formatElapsedTime } = useDateFormats();

  if (!list.reports) {
    return (
      <Skeleton isPaused={list.error !== undefined}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <div key={index} className="flex flex-col gap-2.5 border-b px-5 py-[18px]">
            <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
            <SkeletonBlock className="h-3 rounded-full" />
            <SkeletonBlock className="h-[22px] w-16 rounded-badge" />
          </div>
        ))}
      </Skeleton>
    );
  }
  if (list.reports.length === 0) return <EmptyReportList {...location} />;
  return (
    <ul>
      {list.reports.map((report) => (
        <li key={report.id} className="border-b">
          <ReportRow
            report={report}
            path={buildInboxPath({ ...location, reportId: report.id })}
            timeText={formatElapsedTime(report.createdAt, list.fetchedTimeMs)}
            isSelected={report.id === location.reportId}
          />
        </li>
      ))}
    </ul>
  );
}

export function ReportListPane({ location, list }: ReportListProps) {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const titleId = useId();
  return (
    <section
      aria-labelledby={titleId}
      className={clsx(
        'flex w-full shrink-0 flex-col tablet:w-80 tablet:border-e desktop:w-[360px]',
        location.reportId && 'max-tablet:hidden',
      )}
    >
      <div className="flex min-h-14 shrink-0 items-center justify-between gap-2 border-b pe-3 ps-5 tablet:min-h-16">
        <h2 id={titleId} className="text-titleLarge tracking-tight">
          {t(`operator.status.${location.status}.title`)}
        </h2>
        <ReasonFilter
          selectedReason={location.reason}
          onChange={(reason) => navigate(buildInboxPath({ status: location.status, reason }))}
        />
      </div>
      <div
        key={[location.status, location.reason].join()}
        className="flex grow flex-col overflow-y-auto"
      >
        {list.error && (
          <ErrorAlert
            title={t('operator.loadFailed')}
            error={list.error}
            className="sticky top-3 m-3"
            onRetry={list.refetchReports}
          />
        )}
        <ReportList location={location} list={list} />
        {list.reports && list.hasMore && (
          <Button
            isCompact
            variant="tonal"
            label={t('operator.loadMore')}
            isPending={list.isLoadingMore}
            className="m-4"
            onClick={list.loadMore}
          />
        )}
      </div>
    </section>
  );
}
