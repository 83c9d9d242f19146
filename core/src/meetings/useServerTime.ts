import { useSyncExternalStore } from 'react';

import { selectClockOffset } from '../groups/groupsSlice';
import { useAppSelector } from '../store/hooks';

const CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the start of the server's current minute, in epoch milliseconds. */
export function useServerTime(): number {
  const clockOffsetMs = useAppSelector(selectClockOffset);
  return useSyncExternalStore(subscribeToClock, () =>
    new Date(Date.now() + clockOffsetMs).setUTCSeconds(0, 0),
  );
}
