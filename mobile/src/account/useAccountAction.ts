import { isAppError } from '@engawa/core/api/errors';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { playHaptic } from '@/utils/haptics';

/** Tracks an action that combines requests with device storage, which no single mutation covers. */
export function useAccountAction() {
  const { crashReporter } = useServices();
  const getErrorText = useErrorText();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(action: () => Promise<void>) {
    setError(null);
    setIsPending(true);
    try {
      await action();
    } catch (actionError) {
      if (!isAppError(actionError)) {
        crashReporter.reportError(actionError);
      }
      playHaptic('error');
      setError(actionError);
    }
    setIsPending(false);
  }

  return {
    isPending,
    errorText: error ? getErrorText(error) : undefined,
    runAction,
    clearError: () => setError(null),
  };
}
