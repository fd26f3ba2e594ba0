import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { ROOT } from '../../../scripts/run';
import manifest from '../../package.json';
import { createEmbedded } from '../../src/database/embedded';

export const EQUATION_FILE = join(ROOT, 'packages/reader/samples/linear-equation.jpg');
export const EQUATION_PHOTO = readFileSync(EQUATION_FILE);
export const WALL_PHOTO = readFileSync(join(ROOT, 'packages/reader/samples/blank-wall.jpg'));

const scratch = mkdtempSync(join(tmpdir(), 'algebra-test-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

/** Deleted when the test file ends. */
export function newFolder() {
  return mkdtempSync(join(scratch, 'folder-'));
}

/** With a database that has no tables yet. Making one takes seconds, so it is made once and copied. */
export async function newDataDir() {
  const template = join(ROOT, '.cache', `pglite-${manifest.dependencies['@electric-sql/pglite']}`);
  mkdirSync(join(ROOT, '.cache'), { recursive: true });
  if (!existsSync(template)) await createEmbedded(template);
  const folder = newFolder();
  cpSync(template, join(folder, 'database'), { recursive: true });
  return folder;
}
