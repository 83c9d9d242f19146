import { isTransientError, toAppError } from '@engawa/core/api/errors';
import { useAcceptTransferMutation, usePreviewTransferQuery } from '@engawa/core/api/generated';
import { useClientContext } from '@engawa/core/store/hooks';

import { playHaptic } from '@/utils/haptics';

import { useGroupRedirect } from './useGroupRedirect';

export function useTransferAcceptance(token: string) {
  const { synchronizer } = useClientContext();
  const openGroup = useGroupRedirect();
  // A refetch after the acceptance would report the link as used.
  const previewQuery = usePreviewTransferQuery({ token }, { refetchOnReconnect: false });
  const [sendAcceptance, acceptance] = useAcceptTransferMutation();
  const previewError = previewQuery.error && toAppError(previewQuery.error);
  const acceptError = acceptance.error && toAppError(acceptance.error);
  const isRefused = acceptError !== undefined && !isTransientError(acceptError);

  async function acceptTransfer() {
    const { data } = await sendAcceptance({ token, body: null });
    playHaptic(data ? 'success' : 'error');
    if (data) {
      await synchronizer.synchronizeAccount();
      openGroup(data.profile);
    }
  }

  return {
    preview: previewQuery.data,
    isLoading: previewQuery.isFetching,
    /** An error that replaces the confirmation. */
    blockingError: isRefused ? acceptError : previewError,
    acceptError,
    isAccepting: acceptance.isLoading || acceptance.isSuccess,
    acceptTransfer,
    retryPreview: previewQuery.refetch,
  };
}
