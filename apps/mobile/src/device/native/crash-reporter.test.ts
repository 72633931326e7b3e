import { captureException, init } from '@sentry/react-native';

import { createCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

function getSentryOptions() {
  createCrashReporter();
  return init.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
});

test('does not start Sentry without a DSN', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = '';

  createCrashReporter();

  expect(init).not.toHaveBeenCalled();
});

test('reports an error to Sentry when the DSN is set', () => {
  const error = new Error('Render failed');

  createCrashReporter().reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});

test('disables breadcrumbs', () => {
  expect(getSentryOptions().maxBreadcrumbs).toBe(0);
});

test("does not opt in to Sentry's collection of personal data", () => {
  expect(getSentryOptions().sendDefaultPii).toBeFalsy();
});

test('removes the user, the request and extra data from an event', () => {
  const event = {
    release: '1.0.0',
    user: { id: '7' },
    request: { url: '/kyc' },
    extra: { name: 'Meena' },
  };

  expect(getSentryOptions().beforeSend(event)).toEqual({ release: '1.0.0' });
});

test.each(['+919876543210', 'ABCPE1234F', 'meena.k@okbank'])(
  'redacts %s from an error message',
  (text) => {
    const event = { exception: { values: [{ value: `Status 422 for value (${text})` }] } };

    const { exception } = getSentryOptions().beforeSend(event);

    expect(exception.values[0].value).toBe('Status 422 for value ([redacted])');
  },
);
