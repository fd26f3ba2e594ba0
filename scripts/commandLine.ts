const BUILT_COMMAND_LINE = new URL('../dist/server/main.js', import.meta.url);

/** Runs the built command line in this process, which then gets the terminal's signals itself. */
export async function runCommandLine(...words: string[]): Promise<void> {
  process.argv.splice(2, Infinity, ...words);
  await import(BUILT_COMMAND_LINE.href);
}
