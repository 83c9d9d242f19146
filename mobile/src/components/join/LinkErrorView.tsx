import { type AppError, type AppErrorCode, isTransientError } from '@engawa/core/api/errors';
import { useErrorText } from '@engawa/core/i18n/errorText';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import type { StateMessageProps } from '@/components/feedback/StateMessage';
import { AppButton } from '@/components/ui/AppButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/navigation/types';

interface LinkErrorViewProps {
  error: AppError;
  /** The title for an error that has none of its own. */
  defaultTitle: string;
  /** Replaces the error's text. */
  message?: string;
  /** The main button for a refusal. A transient error has Retry instead. */
  action?: ReactNode;
  onRetry: () => unknown;
}

function getHeading(t: TFunction, code: AppErrorCode, defaultTitle: string): StateMessageProps {
  switch (code) {
    case 'invite_not_found':
      return { icon: 'search-off', title: t('join.phone.notFound') };
    case 'invite_revoked':
      return { icon: 'link-off', title: t('join.invalid.title') };
    case 'invite_expired':
      return { icon: 'timer-off', title: t('join.invalid.title') };
    case 'transfer_not_found':
    case 'transfer_used':
      return { icon: 'link-off', title: t('join.transfer.invalid') };
    case 'transfer_expired':
      return { icon: 'timer-off', title: t('join.transfer.invalid') };
    case 'member_banned':
      return { icon: 'block', title: t('join.banned.title') };
    case 'group_full':
      return { icon: 'groups', tone: 'primary', title: t('join.full.title') };
    case 'already_member':
      return { icon: 'how-to-reg', tone: 'primary', title: t('join.returning.caption') };
    case 'network_error':
    case 'timeout':
      return { icon: 'cloud-off', title: defaultTitle };
    default:
      return { icon: 'error', title: defaultTitle };
  }
}

/** Explains why an invite or transfer link could not be used. */
export function LinkErrorView({
  error,
  defaultTitle,
  message,
  action,
  onRetry,
}: LinkErrorViewProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const navigation = useAppNavigation();
  const heading = getHeading(t, error.code, defaultTitle);
  const mainButton = isTransientError(error) ? (
    <AppButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
  ) : (
    action
  );
  useAnnouncement(heading.title);

  return (
    <EmptyStateView tone="error" {...heading} message={message ?? getErrorText(error)}>
      {mainButton}
      <AppButton
        variant={mainButton ? 'text' : 'filled'}
        label={t('common.membershipEnd.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Groups' })}
      />
    </EmptyStateView>
  );
}
