import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Text } from 'react-native';
import { CrashBoundary } from '../components/CrashBoundary';
import { reportFailedSolve, startCrashReports } from '../services/crashReports';
import { withoutStudentData } from '../services/crashReports.scrub';
import { settle } from './support/app';
import { press } from './support/press';

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    ios: { bundleIdentifier: 'org.example.app', buildNumber: '7' },
    android: { package: 'org.example.app', versionCode: 7 },
    extra: { sentryDsn: '' },
  },
}));

test('with no DSN the SDK is not started, and nothing is reported', async () => {
  startCrashReports();
  reportFailedSolve('timeout');
  await settle();
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('a screen that throws is reported, and shows a way back', async () => {
  Constants.expoConfig.extra.sentryDsn = 'https://key@sentry.invalid/1';
  startCrashReports();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let fault = new TypeError('broken');
  function Fragile() {
    if (fault) throw fault;
    return <Text>Working</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  await settle();
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ enableNative: false, release: 'org.example.app@1.0.0+7', dist: '7' }),
  );
  expect(Sentry.captureException).toHaveBeenCalledWith(fault);
  fault = null;
  await press('Try again');
  expect(screen.getByText('Working')).toBeVisible();
});

test('a report keeps what finds its source maps', () => {
  const images = [{ type: 'sourcemap', code_file: 'app:///index.bundle', debug_id: 'id' }];
  const names = { release: 'org.example.app@1.0.0+7', dist: '7', debug_meta: { images } };
  expect(withoutStudentData(names)).toMatchObject(names);
});

test('a report keeps the class and stack of an error, and nothing that could quote the student', () => {
  const frame = { filename: 'app:///index.bundle', function: 'solve', lineno: 1, colno: 200 };
  const report = withoutStudentData({
    message: 'SECRET',
    user: { email: 'SECRET' },
    request: { url: 'SECRET', headers: { Authorization: 'SECRET' } },
    breadcrumbs: [{ message: 'SECRET' }],
    extra: { __serialized__: 'SECRET' },
    contexts: { state: { note: 'SECRET' } },
    tags: { os: 'ios', note: 'SECRET' },
    exception: {
      values: [
        {
          type: 'SyntaxError',
          value: 'Cannot convert SECRET to a BigInt',
          mechanism: { type: 'onerror', handled: false, data: { target: 'SECRET' } },
          stacktrace: { frames: [{ function: 'SECRET', filename: 'SECRET.js' }, frame] },
        },
      ],
    },
  });
  expect(JSON.stringify(report)).not.toContain('SECRET');
  expect(report.exception.values).toEqual([
    { type: 'SyntaxError', mechanism: { type: 'onerror', handled: false }, stacktrace: { frames: [frame] } },
  ]);
});
