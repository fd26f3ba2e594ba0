import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { ensureAllBuilt } from './build';
import { installChromium } from './chromium';
import { exportApp } from './expo';
import { ROOT, run } from './run';

// Hermes's compiler is shipped for x64 alone on Linux.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

await installChromium();
await run('npx prettier --check .');
await run('npx eslint . --max-warnings 0');
for (const project of globSync(['*/tsconfig.json', 'packages/*/tsconfig.json'], { cwd: ROOT })) {
  console.log(`Checking types: ${project}`);
  await run(`npx tsc --project ${project}`);
}
await run('npx vitest run');
await run('npx jest', { cwd: join(ROOT, 'client') });
await exportApp(`--platform ios --platform android ${BYTECODE}`, join(ROOT, '.cache/phone-bundles'));
await ensureAllBuilt();
await run('npx playwright test');
