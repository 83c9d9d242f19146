import { useTranslation } from 'react-i18next';
import { MdFlag } from 'react-icons/md';
import { useSearchParams } from 'wouter';

import { useReportList } from '@/hooks/operator/useReportList';

import { parseInboxLocation } from './inboxLocation';
import { InboxSidebar } from './InboxSidebar';
import { ReportListPane } from './ReportListPane';
import { ReportPane } from './ReportPane';

export function Inbox({ email, onSignOut }: { email: string; onSignOut: () => void }) {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const location = parseInboxLocation(searchParams);
  const list = useReportList(location);
  const { reportId } = location;
  return (
    <div className="flex h-dvh flex-col desktop:flex-row">
      <title>{t('operator.title')}</title>
      <InboxSidebar email={email} location={location} counts={list.counts} onSignOut={onSignOut} />
      <main className="flex min-h-0 min-w-0 grow">
        <h1 className="sr-only">{t('operator.title')}</h1>
        <ReportListPane location={location} list={list} />
        {reportId ? (
          <ReportPane key={reportId} reportId={reportId} location={location} list={list} />
        ) : (
          <div className="m-auto flex flex-col items-center gap-1 p-6 text-center max-tablet:hidden">
            <span className="mb-2 rounded-full bg-neutralContainer p-4 text-textMuted">
              <MdFlag aria-hidden size={28} />
            </span>
            <p className="text-titleMedium">{t('operator.report.noneSelectedTitle')}</p>
            <p className="text-bodyMedium text-textMuted">
              {t('operator.report.noneSelectedMessage')}
            </p>
          </div>
        )}
      </main>
    </div>
  );
}
