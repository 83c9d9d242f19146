import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './types';

/** Keeps exception types and stack traces. Any free text can quote a message, a URL or a token. */
function removeFreeText(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    logentry: undefined,
    message: undefined,
    request: undefined,
    transaction: undefined,
    user: undefined,
    exception: {
      values: event.exception?.values?.map((exception) => ({ ...exception, value: undefined })),
    },
  };
}

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    beforeSend: removeFreeText,
    // Native events bypass `beforeSend`, so nothing that contains a URL is recorded at all.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
  });
}

export const crashReporter: CrashReporter = {
  reportError: (error) => {
    Sentry.captureException(error);
  },
};
