import { useSyncExternalStore } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectClockOffset } from './groupsSlice';

const CHECK_INTERVAL_MS = 10_000;

// One timer set for the deadline would be late after device sleep.
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Whether the server's clock has reached `deadline`. Re-renders when that changes. */
export function useHasPassed(deadline: string | undefined): boolean {
  const clockOffsetMs = useAppSelector(selectClockOffset);
  return useSyncExternalStore(
    subscribeToClock,
    () => deadline !== undefined && Date.parse(deadline) <= Date.now() + clockOffsetMs,
  );
}
