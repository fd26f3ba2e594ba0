import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll } from 'vitest';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
export const EQUATION_FILE = join(ROOT, 'packages/reader/samples/linear-equation.jpg');
export const EQUATION_PHOTO = readFileSync(EQUATION_FILE);
export const WALL_PHOTO = readFileSync(join(ROOT, 'packages/reader/samples/blank-wall.jpg'));

const scratch = mkdtempSync(join(tmpdir(), 'algebra-test-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

/** Deleted when the test file ends. */
export function newFolder() {
  return mkdtempSync(join(scratch, 'folder-'));
}
