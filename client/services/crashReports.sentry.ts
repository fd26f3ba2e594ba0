import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { withoutStudentData } from './crashReports.scrub';

export function start(dsn: string, version: string | undefined): void {
  Sentry.init({
    dsn,
    release: version,
    // The native SDK would keep unsent reports on disk, and its own reports never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    transportOptions: { fetchOptions: { referrerPolicy: 'no-referrer' } },
    initialScope: { tags: { os: Platform.OS } },
    beforeSend: withoutStudentData,
  });
}

export function sendCrash(error: unknown): void {
  Sentry.captureException(error);
}

export function sendFailedSolve(reason: string): void {
  const error = Object.assign(new Error(reason), { name: 'SolveFailed' });
  Sentry.captureException(error, { tags: { reason }, fingerprint: [error.name, reason] });
}
