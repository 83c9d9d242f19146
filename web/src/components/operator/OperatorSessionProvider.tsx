import type { AppError } from '@engawa/core/api/errors';
import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { Provider } from 'react-redux';

import { createOperatorStore } from '@/services/operatorStore';

interface OperatorSession {
  token: string;
  clearSession: (error?: AppError) => void;
}

const SESSION_EXPIRED: AppError = { code: 'authentication_required', params: {} };

const SessionContext = createContext<OperatorSession | null>(null);

export function useSessionContext(): OperatorSession {
  const session = use(SessionContext);
  if (!session) throw new Error('SessionContext is null: render inside OperatorSessionProvider');
  return session;
}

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
