import { networkInterfaces } from 'node:os';
import { ensureAllBuilt } from './build';
import { runCommandLine } from './commandLine';
import { expo } from './expo';

function localAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('This computer is on no network that a phone could share.');
  return found.address;
}

const host = process.env.HOST || localAddress();
const apiUrl = `http://${host}:${process.env.PORT || 8080}`;

await ensureAllBuilt();
Object.assign(process.env, { HOST: host, TEST_STORE: process.env.TEST_STORE ?? '1' });
await Promise.all([
  runCommandLine('serve'),
  // Expo takes Ctrl-C as a key press, so the server has to be told.
  expo('start --go', { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host }).finally(() =>
    process.kill(process.pid, 'SIGINT'),
  ),
]);
