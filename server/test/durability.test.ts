import fs, {
  cpSync,
  existsSync,
  fstatSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { signUp, studentOf } from './support/client';
import { newDataDir, newFolder } from './support/files';
import { startTestServer } from './support/server';

function useRealDisk() {
  vi.restoreAllMocks();
  syncBuiltinESMExports();
}
afterEach(useRealDisk);

function filesIn(folder: string) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    statSync(join(folder, name)).isFile(),
  );
}

/** Follows what has reached the disk. After a power cut each file is as it was last synced, or empty. */
function watchDisk(folder: string) {
  const inode = (name: string) => statSync(join(folder, name)).ino;
  const onDisk = new Map(filesIn(folder).map((name) => [inode(name), readFileSync(join(folder, name))]));
  let names = new Map<number, string>();
  vi.spyOn(fs, 'fsyncSync').mockImplementation((file) => {
    const stats = fstatSync(file);
    if (!stats.isFile()) return;
    const known = names.get(stats.ino);
    if (known === undefined || !existsSync(join(folder, known)))
      names = new Map(filesIn(folder).map((name) => [inode(name), name]));
    onDisk.set(stats.ino, readFileSync(join(folder, names.get(stats.ino))));
  });
  syncBuiltinESMExports();
  return function afterPowerCut() {
    const left = newFolder();
    cpSync(folder, left, { recursive: true });
    for (const name of filesIn(folder)) writeFileSync(join(left, name), onDisk.get(inode(name)) ?? '');
    return left;
  };
}

function refuseWrites(code: string) {
  const refuse = () => {
    throw Object.assign(new Error('refused'), { code });
  };
  vi.spyOn(fs, 'writeSync').mockImplementation(refuse);
  vi.spyOn(fs.promises, 'writeFile').mockImplementation(async () => refuse());
  syncBuiltinESMExports();
}

async function serve(dataDir: string) {
  const server = await startTestServer({ DATA_DIR: dataDir });
  onTestFinished(() => server.close());
  return server;
}

describe('the embedded database', { timeout: 180_000 }, () => {
  it('keeps all that it acknowledged when a power cut leaves files short', async () => {
    const dataDir = await newDataDir();
    const afterPowerCut = watchDisk(dataDir);
    const first = await serve(dataDir);
    const before = await signUp(first.url);
    await sql`checkpoint`.execute(first.services.database);
    const after = await signUp(first.url);
    await after.solve();
    const left = afterPowerCut();
    useRealDisk();

    const second = await serve(left);
    const quotas = await Promise.all(
      [before, after].map(({ token }) => studentOf(token, second.url).quota()),
    );
    expect(quotas).toMatchObject([{ used: 0 }, { used: 1 }]);
  });

  it('keeps its log and its tables small however much is rewritten', async () => {
    const dataDir = await newDataDir();
    const { database } = (await serve(dataDir)).services;
    await sql`create table churn as select repeat('x', 1000) as text from generate_series(1, 200)`.execute(
      database,
    );
    // Over 100 MB in all.
    for (let round = 0; round < 500; round++) await sql`update churn set text = text`.execute(database);
    const megabytesIn = (part: string) => {
      const folder = join(dataDir, 'database', part);
      return filesIn(folder).reduce((sum, name) => sum + statSync(join(folder, name)).size, 0) / 2 ** 20;
    };
    expect(megabytesIn('pg_wal')).toBeLessThanOrEqual(48);
    expect(megabytesIn('base')).toBeLessThan(48);
  });

  it('names a full disk once, fails /health, and carries on when there is room', async () => {
    const dataDir = await newDataDir();
    const server = await serve(dataDir);
    const student = await signUp(server.url);
    const health = async () => (await fetch(`${server.url}/health`)).status;
    refuseWrites('ENOSPC');
    expect([(await student.solve()).status, (await student.solve()).status, await health()]).toEqual([
      503, 503, 503,
    ]);
    expect(
      server.logged.map((line) => JSON.parse(line)).filter(({ level }) => level === 'error'),
    ).toMatchObject([{ msg: `DATA_DIR: cannot write to ${dataDir}: the disk is full.` }]);

    useRealDisk();
    await vi.waitFor(async () => expect(await health()).toBe(200), { timeout: 60_000, interval: 500 });
    expect((await student.solve()).status).toBe(200);
  });

  it('names a read-only disk at the start', async () => {
    const dataDir = await newDataDir();
    refuseWrites('EROFS');
    await expect(serve(dataDir)).rejects.toThrow(
      `DATA_DIR: cannot write to ${dataDir}: the disk is read-only.`,
    );
  });
});
