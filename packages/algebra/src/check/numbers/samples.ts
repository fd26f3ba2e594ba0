import { Rational } from '@algebra-photo-solver/calculator';
import type { Expression } from '@algebra-photo-solver/notation';
import { Undecided } from '../undecided';
import { evaluate, withLetter, type Setting } from './evaluate';
import { Real } from './real';

/** What a check may take for granted. A question's `Conditions` and a `Task` are each one. */
export interface Given extends Partial<Omit<Setting, 'letters'>> {
  readonly values?: Readonly<Record<string, Expression>>;
  readonly positiveVariables?: boolean;
}

export const PLAIN: Setting = { letters: {}, complex: false, radians: false };

export function settingOf({
  values = {},
  complex = false,
  radians = false,
  functions,
  rounding,
  given,
}: Given): Setting {
  let setting: Setting = { letters: {}, complex, radians, functions, rounding, given };
  for (const [name, tree] of Object.entries(values)) {
    const value = evaluate(tree, setting);
    if (typeof value === 'string') throw new Undecided();
    setting = withLetter(setting, name, value);
  }
  return setting;
}

/** Fractions between 1 and 2 over unrelated primes: two different textbook formulas do not meet at these. */
function oddNumber(letter: number, round: number): Rational {
  const prime = [1009, 1013, 1019, 1021, 1031, 1033, 1039][(letter + 3 * round) % 7] ?? 1009;
  return Rational.of(
    prime + 1 + ((389 * (letter + 1) ** 2 + 577 * round * (letter + 2)) % (prime - 1)),
    prime,
  );
}

const SIZES = [Rational.ONE, Rational.of(1, 7), Rational.of(11)];

/** Values for the letters. Each round has other sizes in another order; a set bit of `signs` makes a letter negative. */
export function sampled(setting: Setting, letters: readonly string[], round: number, signs = 0): Setting {
  return letters.reduce((result, name, index) => {
    const size = SIZES[round === 0 ? 0 : (round + index * Math.ceil(round / 3)) % 3] ?? Rational.ONE;
    const value = oddNumber(index, round).multiply(size);
    return withLetter(result, name, Real.of((signs >> index) % 2 === 1 ? value.negate() : value));
  }, setting);
}
