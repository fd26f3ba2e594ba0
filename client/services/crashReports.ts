// Sets up `import()` on the web, which is needed here before anything else has run.
import 'expo';
import Constants from 'expo-constants';

type Reporter = typeof import('./crashReports.sentry');

/** Null with no DSN, or when the SDK could not be loaded. */
let reporter: Promise<Reporter | null> = Promise.resolve(null);

async function loadReporter(dsn: string): Promise<Reporter> {
  const sentry = await import('./crashReports.sentry');
  sentry.start(dsn, Constants.expoConfig);
  return sentry;
}

/** Sentry's SDK is large, so it is loaded only by a build that has a DSN. */
export function startCrashReports(): void {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn === 'string' && dsn !== '') reporter = loadReporter(dsn).catch(() => null);
}

/** For an error that was caught only to keep the app on screen. */
export function reportCrash(error: unknown): void {
  void reporter.then((sentry) => sentry?.sendCrash(error));
}

/** `reason` is one of the app's fixed codes, such as "timeout". */
export function reportFailedSolve(reason: string): void {
  void reporter.then((sentry) => sentry?.sendFailedSolve(reason));
}
