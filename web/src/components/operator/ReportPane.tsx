import { isTransientError, toAppError } from '@engawa/core/api/errors';
import { useGetReportQuery } from '@engawa/core/api/generated';
import { useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MdArrowBack, MdSearchOff } from 'react-icons/md';
import { useLocation } from 'wouter';

import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { NAME_TAG, TextWithName } from '@/components/ui/TextWithName';
import type { ReportListState } from '@/hooks/operator/useReportList';

import { EnforcementActions } from './EnforcementActions';
import { buildInboxPath, type InboxLocation } from './inboxLocation';
import { ReportBadges } from './ReportBadges';
import { ReportEvidence } from './ReportEvidence';
import { ReportFacts } from './ReportFacts';
import { ReportHistory } from './ReportHistory';
import { ReportPager } from './ReportPager';
import { StatusActions } from './StatusActions';

function ReportFallback({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!error) {
    return (
      <Skeleton className="flex flex-col gap-6">
        <SkeletonBlock className="h-32 rounded-card" />
        <SkeletonBlock className="h-64 rounded-card" />
      </Skeleton>
    );
  }
  return isTransientError(toAppError(error)) ? (
    <ErrorAlert title={t('operator.report.loadFailed')} error={error} onRetry={onRetry} />
  ) : (
    <EmptyStateView
      icon={MdSearchOff}
      title={t('operator.report.notFound')}
      description={t('common.notFound.message')}
    />
  );
}

interface ReportPaneProps {
  reportId: string;
  location: InboxLocation;
  list: ReportListState;
}

/** Its title takes the focus when it mounts, so render it with `reportId` as its key. */
export function ReportPane({ reportId, location, list }: ReportPaneProps) {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const { data: report, error, isFetching, refetch } = useGetReportQuery({ reportId });
  const titleId = useId();
  const titleRef = useRef<HTMLHeadingElement>(null);

  useEffect(() => titleRef.current?.focus(), []);

  return (
    <section aria-labelledby={titleId} className="flex min-w-0 grow flex-col">
      <div className="flex min-h-16 shrink-0 items-center gap-1 border-b px-2 py-1.5 tablet:ps-4 desktop:pe-3.5 desktop:ps-7">
        <IconButton
          icon={MdArrowBack}
          label={t('common.back')}
          className="tablet:hidden"
          onClick={() => navigate(buildInboxPath({ ...location, reportId: undefined }))}
        />
        <div className="flex min-w-0 grow flex-wrap items-center gap-x-2.5 gap-y-0.5">
          <h2
            ref={titleRef}
            id={titleId}
            tabIndex={-1}
            className="text-titleMedium tracking-tight focus-visible:outline-none tablet:text-titleLarge"
          >
            {report ? (
              <TextWithName
                markup={t('operator.report.title', NAME_TAG)}
                name={report.targetName ?? t('common.deletedUser')}
              />
            ) : (
              <span>{t('operator.facts.title')}</span>
            )}
          </h2>
          {report && <ReportBadges reason={report.reason} status={report.status} />}
        </div>
        {report && <ReportPager report={report} location={location} list={list} />}
      </div>
      <div
        tabIndex={0}
        className="flex grow flex-col gap-6 overflow-y-auto px-4 py-6 -outline-offset-2 desktop:px-7"
      >
        {report ? (
          <>
            <ReportEvidence report={report} />
            <EnforcementActions report={report} />
            <ReportFacts report={report} />
            <ReportHistory report={report} />
          </>
        ) : (
          <ReportFallback error={isFetching ? undefined : error} onRetry={() => void refetch()} />
        )}
      </div>
      {report && <StatusActions report={report} onApplied={() => titleRef.current?.focus()} />}
    </section>
  );
}
