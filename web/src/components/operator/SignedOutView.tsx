import type { AppError } from '@engawa/core/api/errors';
import { useTranslation } from 'react-i18next';
import { MdInbox } from 'react-icons/md';

import { NoticePage } from '@/components/layout/NoticePage';
import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';

interface SignedOutViewProps {
  error?: AppError;
  isPending: boolean;
  onSignIn: () => void;
}

export function SignedOutView({ error, isPending, onSignIn }: SignedOutViewProps) {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={MdInbox}
      title={t('operator.title')}
      description={t('operator.signIn.description')}
    >
      {error && <ErrorAlert error={error} className="mb-2" />}
      <Button label={t('operator.signIn.action')} isPending={isPending} onClick={onSignIn} />
    </NoticePage>
  );
}
