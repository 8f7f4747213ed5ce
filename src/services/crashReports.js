import * as Sentry from '@sentry/react-native';
import { scrubReport } from './scrubReport';

export function startCrashReports(dsn) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    // Native crashes skip beforeSend, so nothing private may be recorded for them either.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    beforeSend: scrubReport,
  });
}

// For faults that no screen can explain to the user. Without a DSN they reach only the console.
export function reportError(error) {
  console.error(error);
  Sentry.captureException(error);
}
