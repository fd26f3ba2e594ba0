import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** The command line at `main`, with no setting but those given. */
function start(main: string, args: string[], environment: Record<string, string>) {
  return spawn(process.execPath, [main, ...args], { env: environment });
}

export async function runCommand(main: string, args: string[], environment: Record<string, string> = {}) {
  const child = start(main, args, environment);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}

export async function serveFrom(main: string, environment: Record<string, string>) {
  const child = start(main, ['serve'], { PORT: '0', ...environment });
  const stderr = text(child.stderr);
  const exited = once(child, 'exit');
  const [output] = await Promise.race([once(child.stdout, 'data'), exited]);
  const port = /localhost:(\d+)/.exec(String(output))?.[1];
  if (port === undefined) throw new Error(await stderr);
  return {
    pid: child.pid ?? 0,
    url: `http://127.0.0.1:${port}`,
    output: String(output),
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
