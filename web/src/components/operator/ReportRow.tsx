import type { ReportSummaryData } from '@engawa/core/api/generated';
import { formatMessageExcerpt } from '@engawa/core/moderation/reports';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';

import { UserText } from '@/components/ui/UserText';

import { ReportBadges } from './ReportBadges';

interface ReportRowProps {
  report: ReportSummaryData;
  path: string;
  timeText: string;
  isSelected?: boolean;
  hasStatus?: boolean;
}

export function ReportRow({ report, path, timeText, isSelected, hasStatus }: ReportRowProps) {
  const { t } = useTranslation();
  const excerpt =
    report.messageBody === null
      ? report.detail || t('operator.evidence.memberReport')
      : formatMessageExcerpt(t, report.messageBody, report.attachmentIds.length);
  return (
    <Link
      to={path}
      aria-current={isSelected}
      className={clsx(
        'pressable block px-5 py-3.5 -outline-offset-2',
        isSelected ? 'bg-primaryContainer' : 'hover:bg-backgroundGrouped',
      )}
    >
      <span className="flex items-baseline gap-2">
        <UserText className="max-w-[55%] shrink-0 truncate text-titleMedium">
          {report.targetName ?? t('common.deletedUser')}
        </UserText>
        <UserText className="truncate text-bodyMedium text-textMuted">{report.groupName}</UserText>
        <time
          dateTime={report.createdAt}
          className="ms-auto shrink-0 text-bodySmall text-textMuted"
        >
          {timeText}
        </time>
      </span>
      <UserText className="mb-2 mt-0.5 block truncate text-bodyMedium text-textMuted">
        {excerpt}
      </UserText>
      <ReportBadges reason={report.reason} status={hasStatus ? report.status : undefined} />
    </Link>
  );
}
