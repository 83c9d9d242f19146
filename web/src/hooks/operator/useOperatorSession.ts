import { type AppError, toAppError } from '@engawa/core/api/errors';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useLocation, useSearchParams } from 'wouter';

import { readStoredValue, removeStoredValue, storeValue } from '@/services/localValues';
import {
  createSignInPath,
  exchangeAuthorizationCode,
  getReturnPath,
} from '@/services/operatorSignIn';

interface SessionState {
  token?: string;
  /** Why the last sign-in failed or the last session ended. */
  error?: AppError;
}

export function useOperatorSession() {
  const [, navigate] = useLocation();
  const [searchParams] = useSearchParams();
  const [session, setSession] = useState<SessionState>(() => ({
    token: readStoredValue('operatorToken'),
  }));
  const code = searchParams.get('code');
  const state = searchParams.get('state') ?? '';
  // A code is valid once, and Strict Mode runs the effect twice.
  const exchangedCodeRef = useRef<string>(null);

  useEffect(() => {
    if (!code || exchangedCodeRef.current === code) return;
    exchangedCodeRef.current = code;
    exchangeAuthorizationCode(code, state)
      .then((token) => {
        storeValue('operatorToken', token);
        setSession({ token });
      })
      .catch((error: unknown) => setSession({ error: toAppError(error) }))
      .finally(() => navigate(getReturnPath(), { replace: true }));
  }, [code, state, navigate]);

  const clearSession = useCallback((error?: AppError) => {
    removeStoredValue('operatorToken');
    setSession({ error });
  }, []);

  function startSignIn() {
    createSignInPath().then(navigate, (error: unknown) => setSession({ error: toAppError(error) }));
  }

  return { ...session, isCompletingSignIn: Boolean(code), startSignIn, clearSession };
}
