// Expo writes the setting in while bundling, so a build without it leaves Sentry's code out.
const Sentry = process.env.EXPO_PUBLIC_SENTRY_DSN ? require('@sentry/react-native') : null;

const HARMLESS_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'sdk',
  'debug_meta',
];

/** Keeps the kind of error and its place in the code. Messages can quote anything, so they go. */
function scrubReport(report) {
  const values = report.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(({ vars: _vars, ...frame }) => frame) },
  }));
  return {
    ...Object.fromEntries(HARMLESS_FIELDS.map((name) => [name, report[name]])),
    exception: { values },
  };
}

export function startCrashReports() {
  Sentry?.init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    // Native crashes skip beforeSend, so breadcrumbs must never be gathered at all.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendDefaultPii: false,
    beforeSend: scrubReport,
  });
}

export function reportCrash(error) {
  if (Sentry) return Sentry.captureException(error);
  const frames = error?.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  // eslint-disable-next-line no-console -- The phone's own log is all there is, and it gets no message.
  console.error(error?.name, error?.code, frames?.join('\n'));
}
