import type { AppError } from '@engawa/core/api/errors';
import { createContext, use } from 'react';

export interface OperatorSession {
  token: string;
  clearSession: (error?: AppError) => void;
}

export const SessionContext = createContext<OperatorSession | null>(null);

export function useSessionContext(): OperatorSession {
  const session = use(SessionContext);
  if (!session) throw new Error('SessionContext is null: render inside OperatorSessionProvider');
  return session;
}
