import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { useState } from 'react';

import { requestSignInCode, verifySignInCode } from '@/services/signInApi';
import type { AuthorizationRequest } from '@/utils/authorizationRequest';

type SignInStep =
  { name: 'email' | 'code'; email: string } | { name: 'complete'; redirectUrl: string };

export function useSignIn(request: AuthorizationRequest) {
  const language = useLanguage();
  const [step, setStep] = useState<SignInStep>({ name: 'email', email: '' });

  async function sendCode(email: string) {
    await requestSignInCode(request, email, language);
    setStep({ name: 'code', email });
  }

  async function submitCode(email: string, code: string) {
    const { redirectUrl } = await verifySignInCode(request, email, code);
    setStep({ name: 'complete', redirectUrl });
    location.replace(redirectUrl);
  }

  return {
    step,
    sendCode,
    submitCode,
    editEmail: (email: string) => setStep({ name: 'email', email }),
  };
}
