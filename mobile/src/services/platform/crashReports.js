import * as Sentry from '@sentry/react-native';

/** Keeps the kind of error and its place in the code. Messages can quote anything, so they go. */
function scrubReport({
  event_id,
  timestamp,
  platform,
  level,
  release,
  dist,
  sdk,
  debug_meta,
  exception,
}) {
  const values = exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(({ vars: _vars, ...frame }) => frame) },
  }));
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    sdk,
    debug_meta,
    exception: { values },
  };
}

export function startCrashReports(dsn) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    // Native crashes skip beforeSend, so breadcrumbs must never be gathered at all.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendDefaultPii: false,
    beforeSend: scrubReport,
  });
}

export const reportCrash = (error) => Sentry.captureException(error);
