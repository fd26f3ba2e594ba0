import { calculate } from '@algebra-photo-solver/calculator';
import { OperatorError } from '../support/operatorError';

export function calc(words: readonly string[], options: { rad?: true; fraction?: true }): void {
  const unknown = words.find((word) => /^--[a-z]{4,}/.test(word));
  if (unknown !== undefined)
    throw new OperatorError(`Unknown option ${unknown}. There are --rad and --fraction.`);
  const result = calculate(words.join(' '), options.rad ? 'rad' : 'deg');
  console.log(options.fraction ? result.fraction : result.decimal);
  if (result.fault === null) return;
  console.error(result.fault.reason);
  process.exitCode = 1;
}
