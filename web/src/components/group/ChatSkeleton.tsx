import type { AppError } from '@engawa/core/api/errors';
import { useTranslation } from 'react-i18next';

import { Logo } from '@/components/layout/Logo';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const BUBBLE_SIZE_CLASSES = ['h-14 w-56', 'h-10 w-40', 'h-20 w-60'];

export function MessageListSkeleton({ isPaused }: { isPaused?: boolean }) {
  return (
    <Skeleton isPaused={isPaused} className="flex flex-col gap-4 p-3 tablet:p-6">
      {BUBBLE_SIZE_CLASSES.map((sizeClasses) => (
        <div key={sizeClasses} className="flex flex-col gap-4">
          <div className="flex gap-2">
            <SkeletonBlock className="size-8 rounded-full" />
            <SkeletonBlock className={`${sizeClasses} rounded-message rounded-ss-badge`} />
          </div>
          <SkeletonBlock className="h-10 w-44 self-end rounded-message rounded-se-badge" />
        </div>
      ))}
    </Skeleton>
  );
}

interface ChatSkeletonProps {
  error?: AppError | null;
  onRetry: () => void;
}

export function ChatSkeleton({ error, onRetry }: ChatSkeletonProps) {
  const { t } = useTranslation();
  return (
    <main className="fixed inset-0 flex">
      <title>{t('common.appName')}</title>
      <h1 className="sr-only">{t('common.appName')}</h1>
      <div className="absolute start-4 top-4">
        <Logo />
      </div>
      <div aria-hidden className="hidden w-[340px] border-e bg-backgroundGrouped tablet:block">
        <Skeleton isPaused={Boolean(error)} className="flex flex-col gap-4 px-4 pt-16">
          <SkeletonBlock className="h-24 rounded-card" />
          <SkeletonBlock className="h-40 rounded-card" />
        </Skeleton>
      </div>
      <div className="min-w-0 flex-1">
        <div className="h-14 border-b bg-backgroundBar tablet:h-16" />
        {error && (
          <ErrorAlert
            title={t('common.groupLoadFailed')}
            error={error}
            className="m-3 tablet:mx-6"
            onRetry={onRetry}
          />
        )}
        <MessageListSkeleton isPaused={Boolean(error)} />
      </div>
      <div className="hidden w-[264px] border-s desktop:block">
        <div className="h-16 border-b bg-backgroundBar" />
      </div>
    </main>
  );
}
