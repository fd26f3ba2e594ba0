import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { ROOT } from './run';

/** Our own packages are exported as source, so they are bundled. All others are installed beside the bundle. */
const leaveOutThirdParties: Plugin = {
  name: 'leave-out-third-parties',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@algebra-photo-solver/') ? null : { external: true },
    );
  },
};

/** Builds the command line as `dist`/server/main.js, and puts the reader's model in `dist`/model. */
export async function buildServer(dist = join(ROOT, 'dist')): Promise<void> {
  await Promise.all(
    ['server', 'model'].map((name) => rm(join(dist, name), { recursive: true, force: true })),
  );
  await build({
    absWorkingDir: ROOT,
    entryPoints: { main: './server/src/cli/main.ts', worker: './server/src/workers/tasks.ts' },
    outdir: join(dist, 'server'),
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    plugins: [leaveOutThirdParties],
    logLevel: 'warning',
  });
  await cp(join(ROOT, 'packages/reader/model'), join(dist, 'model'), { recursive: true });
}
