import { readServerSettings } from '../../src/settings/server';
import { startServer } from '../../src/start';
import { createLog } from '../../src/support/log';
import { newDataDir, newFolder } from './files';

/** A real server in this process, with no setting but those given. */
export async function startTestServer(environment: Record<string, string> = {}, now = Date.now) {
  const logged: string[] = [];
  const defaults = { PORT: '0', DATA_DIR: await newDataDir(), WEB_DIR: newFolder(), RATE_LIMIT_SCALE: '100' };
  const settings = readServerSettings({ ...defaults, ...environment });
  const server = await startServer(settings, createLog('info', { write: (line) => logged.push(line) }), now);
  await server.services.solver.warmUp({ photos: false });
  return { ...server, url: `http://127.0.0.1:${server.port}`, logged };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
