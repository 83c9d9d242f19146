import { isTransientError, toAppError } from '@engawa/core/api/errors';
import type { SessionCreate, SessionData } from '@engawa/core/api/generated';
import { sendRequest } from '@engawa/core/api/http';
import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useLanguagePreference } from '@/language/LanguageContext';
import { useServices } from '@/services/ServicesContext';

import { useAccount } from './AccountContext';
import { useAccountAction } from './useAccountAction';

export function useSignIn() {
  const { apiUrl, authorizer, crashReporter } = useServices();
  const { openAccount } = useAccount();
  const language = useLanguage();
  const { preference, changePreference } = useLanguagePreference();
  const { isPending, errorText, runAction } = useAccountAction();
  // Kept after a transient failure, so that the retry needs no new emailed code.
  const retryCredential = useRef<SessionCreate>(null);

  async function createSession(credential: SessionCreate): Promise<SessionData> {
    retryCredential.current = null;
    try {
      return await sendRequest({ url: `${apiUrl}/auth/session`, method: 'POST', body: credential });
    } catch (error) {
      retryCredential.current = isTransientError(toAppError(error)) ? credential : null;
      throw error;
    }
  }

  async function completeSignIn(credential: SessionCreate) {
    const { token, user } = await createSession(credential);
    // A language that was chosen on this device takes precedence over the account's.
    if (preference === 'system') {
      changePreference(user.uiLanguage);
    }
    await openAccount({ token, userId: user.id, email: user.email });
  }

  async function requestSignIn() {
    const credential = retryCredential.current ?? (await authorizer.requestCredential(language));
    if (credential) {
      await completeSignIn(credential);
    }
  }

  const resumeSignIn = useEffectEvent((credential: SessionCreate) =>
    runAction(() => completeSignIn(credential)),
  );

  useEffect(() => {
    authorizer
      .restoreCredential()
      .then((credential) => credential && resumeSignIn(credential))
      .catch(crashReporter.reportError);
  }, [authorizer, crashReporter]);

  return { isPending, errorText, startSignIn: () => runAction(requestSignIn) };
}
