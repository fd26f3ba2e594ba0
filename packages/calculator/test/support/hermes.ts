import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const require = createRequire(import.meta.url);
const BINARIES: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform}-${process.arch}`];

/** The Hermes virtual machine is published for x64 only. */
export const hasHermes = binary !== undefined;

/** Runs a module on Hermes and returns its default export, by way of JSON. Its imports are resolved from `folder`. */
export function runOnHermes(source: string, folder: string): unknown {
  const { outputFiles } = buildSync({
    stdin: { contents: source, resolveDir: folder, loader: 'ts' },
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'result',
    target: 'es2020',
    footer: { js: 'print(JSON.stringify(result.default));' },
  });
  // As Metro does for the app: Hermes has no classes, and gives a loop's closures one shared variable.
  const { code } = transformSync(outputFiles[0].text, {
    configFile: false,
    compact: true,
    plugins: ['block-scoping', 'classes'].map((name) => require(`@babel/plugin-transform-${name}`)),
  });
  const scratch = mkdtempSync(join(tmpdir(), 'solver-hermes-'));
  try {
    writeFileSync(join(scratch, 'bundle.js'), code);
    const hermes = join(dirname(require.resolve('hermes-engine-cli/package.json')), binary);
    return JSON.parse(execFileSync(hermes, ['-w', '-O', 'bundle.js'], { cwd: scratch, encoding: 'utf8' }));
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
