import { toAppError, type AppErrorCode } from '@engawa/core/api/errors';
import {
  useCancelTransferMutation,
  usePreviewTransferQuery,
  type TransferData,
} from '@engawa/core/api/generated';
import { selectClockOffset } from '@engawa/core/groups/groupsSlice';
import { useServerEvent } from '@engawa/core/realtime/useServerEvent';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useState, useSyncExternalStore } from 'react';

const CLOCK_INTERVAL_MS = 250;

export type TransferOutcome = 'used' | 'expired' | 'cancelled';

const OUTCOMES_BY_CODE: Partial<Record<AppErrorCode, TransferOutcome>> = {
  transfer_used: 'used',
  transfer_expired: 'expired',
  transfer_not_found: 'cancelled',
};

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Tracks one link. `outcome` is undefined while the link is usable. */
export function useTransferLink({ id, token, expiresAt }: TransferData) {
  const [isAccepted, setIsAccepted] = useState(false);
  const [cancelTransfer, cancellation] = useCancelTransferMutation();
  // The query repeats on reconnection, so it reports an acceptance whose event was missed.
  const preview = usePreviewTransferQuery({ token });
  const clockOffsetMs = useAppSelector(selectClockOffset);
  const remainingSeconds = useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.floor((Date.parse(expiresAt) - Date.now() - clockOffsetMs) / 1000)),
  );

  useServerEvent('transfer:accept', ({ transferId }) => {
    if (transferId === id) setIsAccepted(true);
  });

  function getOutcome(): TransferOutcome | undefined {
    if (isAccepted) return 'used';
    if (cancellation.isSuccess) return 'cancelled';
    return (
      OUTCOMES_BY_CODE[toAppError(cancellation.error).code] ??
      OUTCOMES_BY_CODE[toAppError(preview.error).code] ??
      (remainingSeconds === 0 ? 'expired' : undefined)
    );
  }

  return {
    outcome: getOutcome(),
    remainingSeconds,
    isCancelling: cancellation.isLoading,
    cancelError: cancellation.error,
    cancelLink: () => void cancelTransfer({ token }),
  };
}
