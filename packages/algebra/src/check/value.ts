import { Rational } from '@algebra-photo-solver/calculator';
import { variablesOf, type Expression } from '@algebra-photo-solver/notation';
import { contains, hasVariable } from '../core/shape';
import type { Verdict } from '../types';
import { evaluate, holds, withLetter, type Setting } from './numbers/evaluate';
import { Real } from './numbers/real';
import { sampled } from './numbers/samples';
import { edgesOf, samplesBetween, solutionsOf, sortedDistinct } from './solutions/region';
import { Undecided } from './undecided';

const MAX_SIGNED_LETTERS = 4;
const WHOLE_SAMPLES = [11, 14, 19, 26];

/** In (n + 1)!, a letter stands for a whole number. */
function countsWithLetters(tree: Expression): boolean {
  return contains(
    tree,
    (node) => ['factorial', 'choose', 'summation'].includes(node.kind) && variablesOf(node).length > 0,
  );
}

/** Without roots, logs and absolute values, formulas that agree near one point agree everywhere. */
function isPiecewise(tree: Expression): boolean {
  return contains(tree, (node) => {
    if (node.kind === 'power') {
      const exponent = node.exponent.kind === 'negate' ? node.exponent.operand : node.exponent;
      return (exponent.kind !== 'number' || exponent.digits.includes('.')) && hasVariable(node.base);
    }
    return (
      ['root', 'log', 'call', 'piecewise', 'apply', 'combination'].includes(node.kind) && hasVariable(node)
    );
  });
}

function oneInEachStretch(expressions: readonly Expression[], letter: string, setting: Setting): Setting[] {
  try {
    const edges = edgesOf(expressions, letter, { ...setting, complex: false });
    const limits = setting.given ? solutionsOf(setting.given, letter, setting).points : [];
    return samplesBetween(sortedDistinct([...edges, ...limits])).map((x) => withLetter(setting, letter, x));
  } catch (error) {
    if (error instanceof Undecided) return [];
    throw error;
  }
}

function placesToCompare(
  expressions: readonly Expression[],
  setting: Setting,
  onlyPositive: boolean,
): Setting[] {
  const letters = [...new Set(expressions.flatMap(variablesOf))].filter((name) => !(name in setting.letters));
  const [letter] = letters;
  if (letter === undefined) return [setting];
  if (expressions.some(countsWithLetters))
    return WHOLE_SAMPLES.map((start) =>
      letters.reduce(
        (place, name, index) => withLetter(place, name, Real.of(Rational.of(start - 3 * index))),
        setting,
      ),
    );
  if (!setting.given && !expressions.some(isPiecewise))
    return [0, 1].map((round) => sampled(setting, letters, round));
  const patterns = onlyPositive ? 1 : 2 ** Math.min(letters.length, MAX_SIGNED_LETTERS);
  const rounds = letters.length === 1 ? [0, 1] : [0, 1, 2];
  const places = rounds.flatMap((round) =>
    Array.from({ length: patterns }, (_, signs) => sampled(setting, letters, round, signs)),
  );
  const stretches = letters.flatMap((name) =>
    oneInEachStretch(expressions, name, sampled(setting, letters, 0)).filter(
      (place) => !onlyPositive || (place.letters[name]?.re.sign() ?? 0) > 0,
    ),
  );
  return [...places, ...stretches];
}

/** Whether `rewritten` has the value of `original` wherever that has one. */
export function keepsValue(
  original: Expression,
  rewritten: Expression,
  setting: Setting,
  onlyPositive: boolean,
): Verdict {
  let compared = false;
  for (const place of placesToCompare([original, rewritten], setting, onlyPositive)) {
    if (setting.given && !holds(setting.given, place)) continue;
    const wanted = evaluate(original, place);
    if (typeof wanted === 'string') continue;
    const got = evaluate(rewritten, place);
    if (typeof got === 'string' || !got.equals(wanted)) return 'wrong';
    compared = true;
  }
  return compared ? 'right' : 'unknown';
}
