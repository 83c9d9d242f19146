import type { AppError } from '@engawa/core/api/errors';
import { useTranslation } from 'react-i18next';

import { PageLayout } from '@/components/layout/PageLayout';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

interface InviteSkeletonProps {
  error?: AppError;
  errorTitle?: string;
  onRetry: () => void;
}

export function InviteSkeleton({ error, errorTitle, onRetry }: InviteSkeletonProps) {
  const { t } = useTranslation();
  return (
    <PageLayout title={t('common.appName')}>
      {error && (
        <ErrorAlert
          title={errorTitle ?? t('join.loadFailed')}
          error={error}
          className="mb-4"
          onRetry={onRetry}
        />
      )}
      <Skeleton isPaused={Boolean(error)}>
        <SkeletonBlock className="h-40 rounded-sheet" />
        <SkeletonBlock className="mt-6 h-3.5 w-36 rounded-full" />
        <SkeletonBlock className="mt-2.5 h-[52px] rounded-field" />
        <SkeletonBlock className="mt-4 h-[52px] rounded-full" />
      </Skeleton>
    </PageLayout>
  );
}
