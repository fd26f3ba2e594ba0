import * as Sentry from '@sentry/react-native';
import type { ExpoConfig } from 'expo/config';
import { Platform } from 'react-native';
import { withoutStudentData } from './crashReports.scrub';

/** The names under which Sentry's build step uploads source maps. With its native side off, the SDK cannot find them. */
function releaseOf({ version, ios, android }: Partial<ExpoConfig>): { release?: string; dist?: string } {
  if (Platform.OS === 'web') return { release: version };
  const [id, build = 1] =
    Platform.OS === 'ios'
      ? [ios?.bundleIdentifier, ios?.buildNumber]
      : [android?.package, android?.versionCode];
  return { release: `${id}@${version}+${build}`, dist: String(build) };
}

export function start(dsn: string, app: ExpoConfig | null): void {
  Sentry.init({
    dsn,
    ...releaseOf(app ?? {}),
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
