import { captureException, init, type ErrorEvent } from '@sentry/react-native';

import type { CrashReporter } from '../device';

/** Matches a word with an `@` or 4 consecutive digits: email, UPI, phone, account and ID numbers. */
const PERSONAL_DATA_PATTERN = /[\w.+-]*(@|\d{4})[\w.@-]*/g;

function redactEvent(event: ErrorEvent): ErrorEvent {
  delete event.user;
  delete event.request;
  delete event.extra;
  for (const exception of event.exception?.values ?? []) {
    exception.value = exception.value?.replace(PERSONAL_DATA_PATTERN, '[redacted]');
  }
  return event;
}

export function createSentryReporter(dsn: string): CrashReporter {
  init({
    dsn,
    // Breadcrumbs hold request URLs and console output, which can name a subscriber.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
