import { useGetCurrentUserQuery } from '@engawa/core/api/generated';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdLock } from 'react-icons/md';

import { NoticePage } from '@/components/layout/NoticePage';
import { PageLayout } from '@/components/layout/PageLayout';
import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { NAME_TAG, TextWithName } from '@/components/ui/TextWithName';

import { Inbox } from './Inbox';
import { SignOutDialog } from './SignOutDialog';

export function SignedInView() {
  const { t } = useTranslation();
  const { data: user, error, isError, refetch } = useGetCurrentUserQuery();
  const [isSigningOut, setIsSigningOut] = useState(false);

  if (!user) {
    return isError ? (
      <PageLayout title={t('operator.title')}>
        <h1 className="my-5 text-headlineSmall tracking-tight">{t('operator.title')}</h1>
        <ErrorAlert title={t('operator.loadFailed')} error={error} onRetry={() => void refetch()} />
      </PageLayout>
    ) : (
      <Skeleton className="flex h-dvh gap-3 p-3">
        <SkeletonBlock className="w-52 rounded-card max-desktop:hidden" />
        <SkeletonBlock className="w-80 rounded-card max-tablet:hidden" />
        <SkeletonBlock className="grow rounded-card" />
      </Skeleton>
    );
  }
  return (
    <>
      {user.isOperator ? (
        <Inbox email={user.email} onSignOut={() => setIsSigningOut(true)} />
      ) : (
        <NoticePage
          icon={MdLock}
          tone="error"
          title={t('operator.notOperator.title')}
          description={
            <TextWithName
              markup={t('operator.notOperator.description', NAME_TAG)}
              name={user.email}
            />
          }
        >
          <Button
            variant="tonal"
            label={t('operator.signOut.action')}
            onClick={() => setIsSigningOut(true)}
          />
        </NoticePage>
      )}
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
