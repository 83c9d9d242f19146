import { useTranslation } from 'react-i18next';
import { MdCheck, MdLinkOff } from 'react-icons/md';
import { useSearchParams } from 'wouter';

import { NoticePage } from '@/components/layout/NoticePage';
import { CodeStep } from '@/components/signIn/CodeStep';
import { EmailStep } from '@/components/signIn/EmailStep';
import { LinkButton } from '@/components/ui/Button';
import { useSignIn } from '@/hooks/useSignIn';
import { parseAuthorizationRequest, type AuthorizationRequest } from '@/utils/authorizationRequest';

function SignInSteps({ request }: { request: AuthorizationRequest }) {
  const { t } = useTranslation();
  const { step, sendCode, submitCode, editEmail } = useSignIn(request);

  switch (step.name) {
    case 'email':
      return <EmailStep defaultEmail={step.email} onSubmit={sendCode} />;
    case 'code':
      return (
        <CodeStep
          email={step.email}
          onSubmit={(code) => submitCode(step.email, code)}
          onResend={() => sendCode(step.email)}
          onEditEmail={() => editEmail(step.email)}
        />
      );
    case 'complete':
      // Browsers can block a redirect to an app unless it directly follows a tap.
      return (
        <NoticePage
          icon={MdCheck}
          tone="positive"
          title={t('signIn.complete.title')}
          description={t('signIn.complete.description')}
        >
          <LinkButton href={step.redirectUrl} label={t('signIn.complete.action')} />
        </NoticePage>
      );
  }
}

export default function SignInPage() {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const request = parseAuthorizationRequest(searchParams);
  return request ? (
    <SignInSteps request={request} />
  ) : (
    <NoticePage
      icon={MdLinkOff}
      tone="error"
      title={t('signIn.invalidRequest.title')}
      description={t('signIn.invalidRequest.description')}
    />
  );
}
