import { useCreateTransferMutation } from '@engawa/core/api/generated';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { QrCodeSkeleton } from '@/components/invites/QrCodePanel';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Modal } from '@/components/ui/Modal';

import { TransferLinkView } from './TransferLinkView';

/** Creates a link when it opens. Closing it leaves the link usable, since it may have been copied. */
export function TransferDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [createTransfer, { data: transfer, error }] = useCreateTransferMutation();
  // Strict Mode repeats the effect, and of two concurrent links either can cancel the other.
  const isRequestedRef = useRef(false);
  const createLink = () => void createTransfer();

  useEffect(() => {
    if (!isRequestedRef.current) void createTransfer();
    isRequestedRef.current = true;
  }, [createTransfer]);

  return (
    <Modal title={t('transfers.title')} onClose={onClose}>
      {error && (
        <ErrorAlert title={t('transfers.createFailed')} error={error} onRetry={createLink} />
      )}
      {transfer ? (
        <TransferLinkView key={transfer.id} transfer={transfer} onRenew={createLink} />
      ) : (
        <QrCodeSkeleton isPaused={Boolean(error)} />
      )}
    </Modal>
  );
}
