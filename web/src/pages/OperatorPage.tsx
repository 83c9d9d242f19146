import { OperatorSessionProvider } from '@/components/operator/OperatorSessionProvider';
import { SignedInView } from '@/components/operator/SignedInView';
import { SignedOutView } from '@/components/operator/SignedOutView';
import { useOperatorSession } from '@/hooks/operator/useOperatorSession';

export default function OperatorPage() {
  const { token, error, isCompletingSignIn, startSignIn, clearSession } = useOperatorSession();
  if (!token || isCompletingSignIn) {
    return <SignedOutView error={error} isPending={isCompletingSignIn} onSignIn={startSignIn} />;
  }
  return (
    <OperatorSessionProvider key={token} token={token} clearSession={clearSession}>
      <SignedInView />
    </OperatorSessionProvider>
  );
}
