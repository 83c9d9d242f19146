import type { TransferPreview } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { GroupCover } from '@/components/avatars/GroupCover';
import { GuestIdentityCard } from '@/components/join/GuestIdentityCard';
import { InAppBrowserHint } from '@/components/join/InAppBrowserHint';
import { OpenInAppRow } from '@/components/join/OpenInAppRow';
import { LegalLinks } from '@/components/layout/LegalLinks';
import { PageLayout } from '@/components/layout/PageLayout';
import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { UserText } from '@/components/ui/UserText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { acceptTransfer, type TransferRefusal } from '@/services/transferState';
import { getGroupPath } from '@/utils/paths';

interface TransferConfirmationProps {
  token: string;
  preview: TransferPreview;
  onRefusal: (refusal: TransferRefusal) => void;
}

export function TransferConfirmation({ token, preview, onRefusal }: TransferConfirmationProps) {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const { isPending, error, runAction } = useAsyncAction(async () => {
    const result = await acceptTransfer(token);
    if (result.status === 'accepted') navigate(getGroupPath(result.groupId), { replace: true });
    else onRefusal(result);
  });
  const footer = (
    <>
      <OpenInAppRow path={`t/${token}`} />
      <LegalLinks />
    </>
  );
  return (
    <PageLayout title={preview.groupName} footer={footer}>
      <InAppBrowserHint />
      <GroupCover name={preview.groupName} minHeight={160}>
        <p className="text-bodyMedium font-medium">{t('transfers.accept.caption')}</p>
        <h1 className="text-balance break-keep text-headlineLarge tracking-tight">
          <UserText>{preview.groupName}</UserText>
        </h1>
      </GroupCover>
      <GuestIdentityCard displayName={preview.displayName} caption={t('join.transfer.caption')} />
      {error && <ErrorAlert title={t('transfers.accept.failed')} error={error} className="mb-4" />}
      <Button label={t('transfers.accept.submit')} isPending={isPending} onClick={runAction} />
      <p className="mt-3 text-balance text-center text-bodyMedium text-textMuted">
        {t('transfers.accept.note')}
      </p>
    </PageLayout>
  );
}
