import type { Rational } from '@algebra-photo-solver/calculator';
import { number, product } from '@algebra-photo-solver/notation';
import { numberTree } from '../core/numbers';
import { fact, type Step } from '../steps/step';
import { FACTORING } from './rulebook';

const MOST_PAIRS_SHOWN = 8;
const LARGEST_TRIED = 100_000;

/** The pairs that multiply to `target`, with the signs that suit `total`, up to the one that adds to it. */
export function tryingPairs(target: Rational, total: Rational): Step[] {
  const [size, wanted] = [target.abs().toNumber(), total.toNumber()];
  if (!target.isInteger() || !total.isInteger() || size > LARGEST_TRIED) return [];
  const sign = wanted < 0 ? -1 : 1;
  const pairs: [number, number][] = [];
  for (let small = 1; small * small <= size; small++) {
    if (size % small !== 0) continue;
    const pair: [number, number] = [sign * target.sign() * small, (sign * size) / small];
    pairs.push(pair);
    if (pair[0] + pair[1] === wanted) break;
  }
  const rows = pairs
    .slice(-MOST_PAIRS_SHOWN)
    .map(([a, b]) => [product([number(a), number(b)], true), number(a + b)] as const);
  const last = rows[rows.length - 1];
  if (!last) return [];
  return [
    {
      ...fact(FACTORING.tryPairs, last[0], numberTree(target), target, total),
      layout: { kind: 'table', rows: [['Pair', 'Sum'], ...rows] },
    },
  ];
}
