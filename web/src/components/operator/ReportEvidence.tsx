import type { ReportDetailData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MdDelete, MdEdit } from 'react-icons/md';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { CardSection } from '@/components/ui/Card';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { UserText } from '@/components/ui/UserText';

import { ReportedAttachment } from './ReportedAttachment';

interface AuthoredContentProps {
  profileId: string;
  authorName: string | null;
  createdAt: string;
  children: ReactNode;
}

function AuthoredContent({ profileId, authorName, createdAt, children }: AuthoredContentProps) {
  const { t } = useTranslation();
  const { formatDayTime } = useDateFormats();
  const name = authorName ?? t('common.deletedUser');
  return (
    <div className="flex gap-2.5 p-4">
      <ProfileAvatar profileId={profileId} name={name} size={32} />
      <div className="flex min-w-0 grow flex-col gap-1.5">
        <p className="flex flex-wrap items-baseline gap-x-2 text-textMuted">
          <UserText className="text-labelMedium">{name}</UserText>
          <time dateTime={createdAt} className="text-bodySmall">
            {formatDayTime(createdAt)}
          </time>
        </p>
        {children}
      </div>
    </div>
  );
}

function MessageContent({ report }: { report: ReportDetailData }) {
  const { t } = useTranslation();
  const missingCount = report.attachmentIds.length - report.attachments.length;
  return (
    <>
      {/* Links stay plain text, because a reported link may be malicious. */}
      {report.messageBody && (
        <UserText className="max-w-[460px] self-start whitespace-pre-wrap rounded-message rounded-tl-badge bg-neutralContainer px-3 py-2">
          {report.messageBody}
        </UserText>
      )}
      {report.attachments.length > 0 && (
        <div className="grid grid-cols-[repeat(auto-fill,minmax(96px,1fr))] gap-1.5">
          {report.attachments.map((attachment, index) => (
            <ReportedAttachment key={attachment.id} attachment={attachment} position={index + 1} />
          ))}
        </div>
      )}
      {missingCount > 0 && (
        <p className="text-bodyMedium text-textMuted">
          {t('operator.attachments.missing', { count: missingCount })}
        </p>
      )}
    </>
  );
}

function MessageNotice({ report }: { report: ReportDetailData }) {
  const { t } = useTranslation();
  if (!report.messageCreatedAt) {
    return <InlineAlert tone="neutral" message={t('operator.evidence.noMessage')} />;
  }
  if (report.isMessageDeleted) {
    return <InlineAlert tone="neutral" icon={MdDelete} message={t('operator.evidence.deleted')} />;
  }
  return (
    report.isMessageEdited && (
      <InlineAlert tone="neutral" icon={MdEdit} message={t('operator.evidence.edited')} />
    )
  );
}

export function ReportEvidence({ report }: { report: ReportDetailData }) {
  const { t } = useTranslation();
  return (
    <>
      <MessageNotice report={report} />
      {report.messageCreatedAt && (
        <CardSection title={t('operator.evidence.message')}>
          <AuthoredContent
            profileId={report.targetProfileId}
            authorName={report.targetName}
            createdAt={report.messageCreatedAt}
          >
            <MessageContent report={report} />
          </AuthoredContent>
        </CardSection>
      )}
      {report.detail && (
        <CardSection title={t('operator.evidence.detail')}>
          <AuthoredContent
            profileId={report.reporterProfileId}
            authorName={report.reporterName}
            createdAt={report.createdAt}
          >
            <UserText className="whitespace-pre-wrap">{report.detail}</UserText>
          </AuthoredContent>
        </CardSection>
      )}
    </>
  );
}
