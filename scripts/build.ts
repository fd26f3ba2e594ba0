import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { globSync } from 'tinyglobby';
import { buildServer } from './buildServer';
import { buildWeb } from './buildWeb';
import { ROOT } from './run';

const SHARED_SOURCES = ['package-lock.json', 'packages/{notation,calculator,questions,algebra,api}/src/**'];
const NOT_SOURCES = ['**/node_modules/**', '**/test/**', 'client/{android,ios}/**'];

function fingerprint(sources: readonly string[], settings: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of globSync([...SHARED_SOURCES, ...sources], { cwd: ROOT, ignore: NOT_SOURCES }).sort()) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Runs `build` unless dist/`part` was built from these same sources and settings. */
async function ensureBuilt(
  part: string,
  wanted: string,
  build: (folder: string) => Promise<void>,
): Promise<void> {
  const [folder, stamp] = [join(ROOT, 'dist', part), join(ROOT, 'dist/stamps', part)];
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  rmSync(stamp, { force: true });
  await build(folder);
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, wanted);
}

export function ensureServerBuilt(): Promise<void> {
  const sources = [
    'scripts/buildServer.ts',
    'package.json',
    'server/src/**',
    'packages/reader/{src,model}/**',
    'packages/stories/src/**',
  ];
  return ensureBuilt('server', fingerprint(sources, null), () => buildServer());
}

export async function ensureAllBuilt(): Promise<void> {
  const appSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const sources = ['scripts/{buildWeb,expo}.ts', 'client/**', 'client/.env*'];
  await ensureServerBuilt();
  await ensureBuilt('web', fingerprint(sources, appSettings.sort()), buildWeb);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await ensureAllBuilt();
