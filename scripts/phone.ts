import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { ensureAllBuilt } from './build';
import { runCommandLine } from './commandLine';
import { expo } from './expo';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

function localAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (found) return found.address;
  console.error('This computer is on no network that a phone could share.');
  process.exit(2);
}

async function untilHealthy(url: string): Promise<void> {
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) await sleep(200);
}

const host = (process.env.HOST ||= localAddress());
const forPhone = EVERY_ADDRESS.includes(host) ? localAddress() : host;
const apiUrl = `http://${forPhone}:${process.env.PORT || 8080}`;

await ensureAllBuilt();
process.env.TEST_STORE ??= '1';
process.env.LOG_LEVEL ??= 'warn';
// A server that cannot start has said why, and no QR code should hide that.
const serving = runCommandLine('serve').then(() => process.exitCode && process.exit());
await untilHealthy(apiUrl);
console.log(
  'Each Expo Go runs one SDK, and this app needs 57: get that build from https://expo.dev/go.\n' +
    'For an iPhone, run `npx expo login` here first, and sign in to Expo Go with the same account.',
);
try {
  await expo('start --go', { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: forPhone });
} finally {
  // Expo takes Ctrl-C as a key press, so the server has to be told.
  process.kill(process.pid, 'SIGINT');
  await serving;
}
