import { toAppError } from '@engawa/core/api/errors';
import { getErrorText } from '@engawa/core/i18n/errorText';
import { useTranslation } from 'react-i18next';
import { MdCloudOff } from 'react-icons/md';

import { InlineAlert } from './InlineAlert';

interface ErrorAlertProps {
  /** Names the action that failed. */
  title?: string;
  /** Any thrown value or RTK Query error. */
  error: unknown;
  className?: string;
  onRetry?: () => void;
}

export function ErrorAlert({ title, error, className, onRetry }: ErrorAlertProps) {
  const { t } = useTranslation();
  const appError = toAppError(error);
  return (
    <InlineAlert
      title={title}
      message={getErrorText(t, appError)}
      icon={appError.code === 'network_error' ? MdCloudOff : undefined}
      action={onRetry && { label: t('common.retry'), onClick: onRetry }}
      className={className}
    />
  );
}
