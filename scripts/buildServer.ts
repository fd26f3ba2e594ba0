import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { ROOT } from './run';

/** Our own packages, which are exported as source, and zod, whose hundred files take longer to load than a solve. */
export const BUNDLED = /^(@algebra-photo-solver\/|zod$)/;

/** All others are installed beside the bundle. */
const leaveOutTheRest: Plugin = {
  name: 'leave-out-the-rest',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || BUNDLED.test(path) ? null : { external: true },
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
    plugins: [leaveOutTheRest],
    logLevel: 'warning',
  });
  await cp(join(ROOT, 'node_modules/zod/LICENSE'), join(dist, 'server/zod.LICENSE'));
  await cp(join(ROOT, 'packages/reader/model'), join(dist, 'model'), { recursive: true });
}
