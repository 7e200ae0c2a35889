import { captureException, type ErrorEvent, init, setUser } from '@sentry/react-native';

import type { ErrorReporter } from '../error-reporter';

// Sign-in, invite and share URLs carry tokens, in the query or in the path.
const URL_OR_EMAIL_PATTERN = /\S+(:\/\/|@)\S+/g;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(URL_OR_EMAIL_PATTERN, '[redacted]');
}

function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    request: undefined,
    user: event.user && { id: event.user.id },
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}

/** Starts Sentry for errors only. Without `dsn`, nothing is sent. */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // Unlike beforeBreadcrumb, this also stops the native SDKs from recording request URLs.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return {
    reportError: (error) => void captureException(error),
    setUserId: (userId) => setUser(userId === null ? null : { id: userId }),
  };
}
