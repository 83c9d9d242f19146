import { toAppError, type AppError } from '@engawa/core/api/errors';
import { useState } from 'react';

/** Tracks the pending state and the failure of `action`. It needs no Redux store. */
export function useAsyncAction(action: () => Promise<unknown>) {
  const [state, setState] = useState<{ isPending: boolean; error?: AppError }>({
    isPending: false,
  });

  function runAction(): void {
    setState({ isPending: true });
    action().then(
      () => setState({ isPending: false }),
      (error: unknown) => setState({ isPending: false, error: toAppError(error) }),
    );
  }

  return { ...state, runAction };
}
