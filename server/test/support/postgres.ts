import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { vi } from 'vitest';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65_534;

const binaries = (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
  .map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
  .find((folder) => existsSync(join(folder, 'initdb')));

export const hasPostgres = binaries !== undefined;

/** A PostgreSQL of the test's own, on a socket in its own folder. It will not run as root, so root starts it as nobody. */
export async function startPostgres() {
  const folder = mkdtempSync('/tmp/algebra-postgres-');
  const isRoot = process.getuid?.() === 0;
  if (isRoot) chownSync(folder, NOBODY, NOBODY);
  const options = { cwd: folder, env: { LC_ALL: 'C' }, ...(isRoot && { uid: NOBODY, gid: NOBODY }) };
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(join(binaries ?? '', name), args, options);

  await run('initdb', '-D', 'data', '-U', 'tester', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  const args = ['-D', 'data', '-F', '-k', folder, '-h', ''];
  const postgres = spawn(join(binaries ?? '', 'postgres'), args, { ...options, stdio: 'ignore' });
  await vi.waitFor(() => run('pg_isready', '-h', folder, '-U', 'tester'), { timeout: 30_000, interval: 100 });
  return {
    url: `postgres://tester@localhost/postgres?host=${folder}`,
    async close() {
      postgres.kill('SIGINT');
      await once(postgres, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}
