import type { ReportDetailData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSection } from '@/components/ui/Card';
import { NAME_TAG, TextWithName } from '@/components/ui/TextWithName';
import { UserText } from '@/components/ui/UserText';

/** Separates its child elements with a middle dot. */
function FactRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div className="flex flex-wrap gap-x-3 px-4 py-3 text-bodyMedium">
      <dt className="w-[148px] text-textMuted">{label}</dt>
      <dd className="min-w-0 grow basis-52 [&>:not(:last-child)]:after:text-textMuted [&>:not(:last-child)]:after:content-['_·_']">
        {children}
      </dd>
    </div>
  );
}

export function ReportFacts({ report }: { report: ReportDetailData }) {
  const { t } = useTranslation();
  const { formatFullDateTime, formatJoinedDate } = useDateFormats();
  const { group, targetProfile, earlierReportCount } = report;
  return (
    <CardSection title={t('operator.facts.title')}>
      <dl className="divide-y">
        <FactRow label={t('moderation.report.reason')}>
          {t(`moderation.reasons.${report.reason}`)}
        </FactRow>
        <FactRow label={t('operator.facts.received')}>
          {formatFullDateTime(report.createdAt)}
        </FactRow>
        <FactRow label={t('operator.facts.reporter')}>
          <UserText>{report.reporterName ?? t('common.deletedUser')}</UserText>
        </FactRow>
        <FactRow label={t('operator.facts.group')}>
          <UserText>{report.groupName}</UserText>
          <span>
            {group
              ? t('common.memberCount', { count: group.memberCount })
              : t('operator.facts.groupDeleted')}
          </span>
          {group?.creatorName && (
            <TextWithName
              markup={t('operator.facts.createdBy', NAME_TAG)}
              name={group.creatorName}
            />
          )}
        </FactRow>
        <FactRow label={t('operator.facts.member')}>
          {report.targetName && <UserText>{report.targetName}</UserText>}
          {targetProfile?.isDeleted && <span>{t('common.deletedUser')}</span>}
          <span>{t(report.isTargetGuest ? 'common.guest' : 'common.app')}</span>
          {targetProfile && <span>{t(`operator.facts.memberStatus.${targetProfile.status}`)}</span>}
          {targetProfile && <span>{formatJoinedDate(targetProfile.joinedAt)}</span>}
          {report.isTargetSuspended && (
            <span className="font-semibold text-errorForeground">
              {t('operator.facts.suspended')}
            </span>
          )}
        </FactRow>
        <FactRow label={t('operator.facts.earlierReports')}>
          {earlierReportCount === 0
            ? t('operator.facts.noEarlierReports')
            : t('operator.facts.earlierReportCount', { count: earlierReportCount })}
        </FactRow>
        <FactRow label={t('operator.facts.id')}>
          <span translate="no" className="select-all">
            {report.id}
          </span>
        </FactRow>
      </dl>
    </CardSection>
  );
}
