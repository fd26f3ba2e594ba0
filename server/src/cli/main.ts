#!/usr/bin/env node
import { Argument, Command, InvalidArgumentError } from 'commander';
import manifest from '../../../package.json';
import { OperatorError } from '../support/operatorError';

const BAD_INPUT = 2;

function place(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('It must be a whole number from 1.');
  return Number(text);
}

// Each command loads its own modules, so that a calculation does not wait for the server's.
const program = new Command('algebra-photo-solver')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help for usage.')
  // Commander's own status for bad usage is 1, which here means a problem that was not solved.
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : BAD_INPUT));

program
  .command('serve')
  .description(
    'serve the app and its API; settings such as PORT, HOST and DATA_DIR come from the environment',
  )
  .action(async () => (await import('./serve')).serve());

program
  .command('solve')
  .description('solve the problem in a photo, or a typed one')
  .argument('[photo]', 'a JPEG, PNG or WebP file')
  .option('--text <problem>', 'the problem as text, in place of a photo')
  .option('--note <note>', 'what to do with it, such as "solve for y"', '')
  .option('--problem <number>', 'which one to solve, where several are listed', place)
  .option('--json', 'print the reply as JSON')
  .action(async (photo, options) => (await import('./solve')).solve(photo, options));

program
  .command('calc')
  .description('work out an expression as the calculator does')
  .argument('<expression...>')
  .option('--rad', 'angles are radians, not degrees')
  .option('--fraction', 'show an exact result as a fraction')
  // An expression can begin with a minus sign.
  .allowUnknownOption()
  .action(async (words, options) => (await import('./calc')).calc(words, options));

program
  .command('batch')
  .description('answer each line of a JSON Lines file with a line of JSON')
  .addArgument(new Argument('<kind>').choices(['calc', 'solve', 'check']))
  .argument('<file>')
  .action(async (kind, file) => (await import('./batch')).batch(kind, file));

program
  .command('reports')
  .description('list the answers that students reported as wrong, newest first')
  .option('--json', 'print a line of JSON for each')
  .action(async (options) => (await import('./reports')).reports(options));

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = BAD_INPUT;
}
