import type { AppError } from '@engawa/core/api/errors';
import { type ReactNode, useMemo, useState } from 'react';
import { Provider } from 'react-redux';

import { SessionContext, type OperatorSession } from '@/hooks/operator/useSessionContext';
import { createOperatorStore } from '@/services/operatorStore';

const SESSION_EXPIRED: AppError = { code: 'authentication_required', params: {} };

/** The store is created once, so render this with `token` as its key. */
export function OperatorSessionProvider({
  token,
  clearSession,
  children,
}: OperatorSession & { children: ReactNode }) {
  const [store] = useState(() => createOperatorStore(token, () => clearSession(SESSION_EXPIRED)));
  const session = useMemo(() => ({ token, clearSession }), [token, clearSession]);
  return (
    <SessionContext value={session}>
      <Provider store={store}>{children}</Provider>
    </SessionContext>
  );
}
