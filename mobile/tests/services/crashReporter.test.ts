import * as Sentry from '@sentry/react-native';

import { crashReporter, startCrashReporting } from '@/services/crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const stacktrace = { frames: [{ filename: 'app:///index.bundle', function: 'sendMessage' }] };
const event = {
  message: 'SECRET text',
  logentry: { message: 'SECRET text' },
  transaction: '/i/SECRET',
  user: { email: 'SECRET@example.org' },
  extra: { __serialized__: { body: 'SECRET text' } },
  request: { url: '/i/SECRET', headers: { Authorization: 'Bearer SECRET' } },
  breadcrumbs: [{ category: 'xhr', data: { url: '/search?q=SECRET' } }],
  exception: { values: [{ type: 'SyntaxError', value: 'Cannot parse "SECRET"', stacktrace }] },
};

function getSentryOptions() {
  startCrashReporting('https://key@sentry.invalid/1');
  return jest.mocked(Sentry.init).mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('does not start Sentry when the DSN is %p', (dsn) => {
  startCrashReporting(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('removes message text, tokens and URLs from an event', () => {
  expect(JSON.stringify(getSentryOptions().beforeSend(event))).not.toContain('SECRET');
});

test('keeps the exception type and stack trace', () => {
  expect(getSentryOptions().beforeSend(event).exception.values).toEqual([
    { type: 'SyntaxError', stacktrace },
  ]);
});

test('records no breadcrumb or failed request for native events', () => {
  expect(getSentryOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
  });
});

test('passes a reported error to Sentry', () => {
  const error = new Error('render failed');

  crashReporter.reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
