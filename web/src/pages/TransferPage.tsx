import { getErrorText } from '@engawa/core/i18n/errorText';
import { parseEngawaLink } from '@engawa/core/text/engawaLinks';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { BannedNotice } from '@/components/join/InviteNotices';
import { InviteSkeleton } from '@/components/join/InviteSkeleton';
import { TransferConfirmation } from '@/components/transfers/TransferConfirmation';
import {
  ExistingMemberNotice,
  InvalidTransferNotice,
} from '@/components/transfers/TransferNotices';
import { useRequest } from '@/hooks/useRequest';
import { fetchTransferState } from '@/services/transferState';

function TransferView({ token }: { token: string }) {
  const { t } = useTranslation();
  const {
    data: state,
    error,
    setData,
    refetch,
  } = useRequest(useCallback(() => fetchTransferState(token), [token]));

  switch (state?.status) {
    case undefined:
      return (
        <InviteSkeleton
          error={error}
          errorTitle={t('join.transfer.loadFailed')}
          onRetry={refetch}
        />
      );
    case 'confirmable':
      return <TransferConfirmation token={token} preview={state.preview} onRefusal={setData} />;
    case 'alreadyLinked':
    case 'otherProfile':
      return <ExistingMemberNotice status={state.status} groupId={state.groupId} token={token} />;
    case 'invalid':
      return <InvalidTransferNotice description={getErrorText(t, state.error)} />;
    case 'banned':
      return <BannedNotice />;
  }
}

export default function TransferPage() {
  const { t } = useTranslation();
  const [pathname] = useLocation();
  const link = parseEngawaLink(pathname);
  return link ? (
    <TransferView key={link.token} token={link.token} />
  ) : (
    <InvalidTransferNotice description={t('errors.transfer_not_found')} />
  );
}
