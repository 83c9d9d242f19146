import { useEffect, useEffectEvent } from 'react';

import { selectIsOnline } from '../realtime/connectionSlice';
import { useAppSelector } from '../store/hooks';
import type { PageRequest } from './messageWindow';
import type { PagingState } from './useChat';

/**
 * Repeats a failed page request on reconnection, except a jump to a message. A message that was
 * queued in old history would otherwise be delivered outside the loaded range, and disappear.
 */
export function usePagingRetry(
  paging: PagingState | null,
  showPage: (request: PageRequest) => void,
): void {
  const isOnline = useAppSelector(selectIsOnline);
  const retryRequest = useEffectEvent(() => {
    if (paging?.error && typeof paging.request === 'string') {
      showPage(paging.request);
    }
  });

  useEffect(() => {
    if (isOnline) {
      retryRequest();
    }
  }, [isOnline]);
}
