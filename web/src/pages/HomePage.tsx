import { useTranslation } from 'react-i18next';
import { MdWavingHand } from 'react-icons/md';

import { GroupList, GroupListSkeleton } from '@/components/home/GroupList';
import { NoticePage } from '@/components/layout/NoticePage';
import { PageLayout } from '@/components/layout/PageLayout';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { useRequest } from '@/hooks/useRequest';
import { readCachedGroups } from '@/services/cachedGroups';
import { fetchGuestGroups } from '@/services/guestApi';

export default function HomePage() {
  const { t } = useTranslation();
  const { data, error, refetch } = useRequest(fetchGuestGroups);
  const cachedGroups = useRequest(readCachedGroups).data;
  const groups = data?.items ?? cachedGroups ?? [];

  if (!data && groups.length === 0) {
    return (
      <PageLayout title={t('common.appName')}>
        {error && <ErrorAlert title={t('join.home.loadFailed')} error={error} onRetry={refetch} />}
        <GroupListSkeleton isPaused={Boolean(error)} />
      </PageLayout>
    );
  }
  if (groups.length === 0) {
    return (
      <NoticePage
        icon={MdWavingHand}
        title={t('join.home.empty.title')}
        description={t('join.home.empty.description')}
      >
        <InlineAlert
          tone="neutral"
          title={t('join.home.empty.hintTitle')}
          message={t('join.home.empty.hint')}
        />
      </NoticePage>
    );
  }
  return (
    <PageLayout title={t('join.home.title')}>
      <h1 className="mb-4 mt-5 text-headlineLarge tracking-tight">{t('join.home.title')}</h1>
      {error && <ErrorAlert error={error} className="mb-4" onRetry={refetch} />}
      <GroupList groups={groups} />
      <p className="mt-3 text-bodyMedium text-textMuted">{t('join.home.note')}</p>
    </PageLayout>
  );
}
