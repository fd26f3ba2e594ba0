import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from '../../scripts/run';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The built server, with an empty database and none of the caller's provider keys. */
export async function startServer(settings: Record<string, string> = {}) {
  const [port, dataDir] = await Promise.all([freePort(), mkdtemp(join(tmpdir(), 'solver-e2e-'))]);
  const child = spawn(process.execPath, ['dist/server/main.js', 'serve'], {
    cwd: ROOT,
    env: {
      PORT: String(port),
      DATA_DIR: dataDir,
      TEST_STORE: '1',
      RATE_LIMIT_SCALE: '100',
      LOG_LEVEL: 'warn',
      ...settings,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = `http://localhost:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error('The server did not start');
    await sleep(50);
  }
  return {
    url,
    async stop() {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true });
    },
  };
}
