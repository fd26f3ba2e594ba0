import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BUILT_COMMAND_LINE } from './commandLine';

export interface Server {
  readonly pid: number;
  readonly url: string;
  /** What it printed once it was ready. */
  readonly output: string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface Options {
  readonly main?: string;
  readonly log?: 'inherit' | 'ignore';
}

const DEFAULTS = { PORT: '0', TEST_STORE: '1', RATE_LIMIT_SCALE: '100', LOG_LEVEL: 'warn' };

/** The built server for a test or a benchmark: on a free port, with an empty database and none of the caller's keys. */
export async function startServer(
  settings: Readonly<Record<string, string>> = {},
  { main = BUILT_COMMAND_LINE, log = 'inherit' }: Options = {},
): Promise<Server> {
  const dataDir = await mkdtemp(join(tmpdir(), 'algebra-server-'));
  const child = spawn(process.execPath, [main, 'serve'], {
    env: { ...DEFAULTS, DATA_DIR: dataDir, ...settings },
    stdio: ['ignore', 'pipe', log],
  });
  const kill = (): boolean => child.kill();
  process.once('exit', kill);
  const exited = once(child, 'exit').finally(() => {
    process.off('exit', kill);
    return rm(dataDir, { recursive: true });
  });
  const output = String(await Promise.race([once(child.stdout, 'data'), exited]));
  const port = /localhost:(\d+)/.exec(output)?.[1];
  if (port === undefined || child.pid === undefined) throw new Error('The server did not start.');
  return {
    pid: child.pid,
    url: `http://127.0.0.1:${port}`,
    output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
