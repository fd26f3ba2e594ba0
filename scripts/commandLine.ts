import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './run';

export const BUILT_COMMAND_LINE = join(ROOT, 'dist/server/main.js');

/** Runs the built command line in this process, which then gets the terminal's signals itself. */
export async function runCommandLine(...words: string[]): Promise<void> {
  process.argv.splice(2, Infinity, ...words);
  await import(pathToFileURL(BUILT_COMMAND_LINE).href);
}
