import type { CrashReporter } from '../device';
import type * as SentryReporter from './sentry-reporter';

/** Without `EXPO_PUBLIC_SENTRY_DSN`, errors go only to the device log. */
export function createCrashReporter(): CrashReporter {
  // Expo inlines the variable, so a build without a DSN omits this branch and the Sentry SDK.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import is always bundled.
    const { createSentryReporter } = require('./sentry-reporter') as typeof SentryReporter;
    return createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  }
  return { reportError: (error) => console.error(error) };
}
