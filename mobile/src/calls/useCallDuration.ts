import { formatCallDuration } from '@engawa/core/i18n/durations';
import { useEffect, useState } from 'react';

import type { CallViewState } from './callState';

/** Returns the running or final duration as "04:12", or null if the audio has not connected. */
export function useCallDuration({ connectedAtMs, endedAtMs }: CallViewState): string | null {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);

  useEffect(() => {
    if (!connectedAtMs || endedAtMs) {
      return;
    }
    // A fixed interval would drift and skip a second.
    const delayMs = 1000 - ((Date.now() - connectedAtMs) % 1000);
    const timer = setTimeout(() => setCurrentTimeMs(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [connectedAtMs, endedAtMs, currentTimeMs]);

  return connectedAtMs
    ? formatCallDuration(((endedAtMs ?? currentTimeMs) - connectedAtMs) / 1000)
    : null;
}
