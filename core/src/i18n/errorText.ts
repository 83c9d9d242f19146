import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type AppError, toAppError } from '../api/errors';
import { formatDuration, formatRetryDelay } from './durations';

/** Returns what happened and what to do. A code with no key in errors.json is a type error. */
export function getErrorText(t: TFunction, { code, params }: AppError): string {
  switch (code) {
    case 'rate_limited':
    case 'sign_in_locked':
      return t(`errors.${code}`, {
        duration: formatRetryDelay(t, Number(params.retryAfterSeconds)),
      });
    case 'video_too_long':
      return t(`errors.${code}`, { duration: formatDuration(t, Number(params.maxSeconds)) });
    case 'sign_in_code_invalid':
      return t(`errors.${code}`, { count: Number(params.remainingAttempts) });
    default:
      // A newer server can send a code that an installed app does not know.
      return t([`errors.${code}`, 'errors.unknown_error'], { replace: params });
  }
}

/** Returns a function that gives the localized text of any thrown value or RTK Query error. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => getErrorText(t, toAppError(error)), [t]);
}
