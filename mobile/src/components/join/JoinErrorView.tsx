import type { AppError, AppErrorCode } from '@engawa/core/api/errors';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/ui/AppButton';
import { useAppNavigation } from '@/navigation/types';

import { LinkErrorView } from './LinkErrorView';

const INVALID_INVITE_CODES: AppErrorCode[] = [
  'invite_not_found',
  'invite_revoked',
  'invite_expired',
];

interface JoinErrorViewProps {
  error: AppError;
  /** Null unless the user is already in the invite's group. */
  onOpenGroup: (() => void) | null;
  onRetry: () => void;
}

export function JoinErrorView({ error, onOpenGroup, onRetry }: JoinErrorViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const errorProps = { error, defaultTitle: t('join.form.failed'), onRetry };

  if (!INVALID_INVITE_CODES.includes(error.code)) {
    return <LinkErrorView {...errorProps} />;
  }
  if (onOpenGroup) {
    return (
      <LinkErrorView
        {...errorProps}
        message={t('join.invalid.memberDescription')}
        action={<AppButton label={t('join.returning.openChat')} onPress={onOpenGroup} />}
      />
    );
  }
  return (
    <LinkErrorView
      {...errorProps}
      action={
        <AppButton
          icon="qr-code-scanner"
          label={t('join.phone.scanAgain')}
          onPress={() => navigation.replace('ScanInvite')}
        />
      }
    />
  );
}
