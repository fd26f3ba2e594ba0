import { Rational } from '@algebra-photo-solver/calculator';
import { parse } from '@algebra-photo-solver/notation';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Real } from '../../src/check/numbers/real';
import { settingOf } from '../../src/check/numbers/samples';
import { samplesBetween, solutionsOf } from '../../src/check/solutions/region';
import { verdictOf } from '../../src/check/undecided';
import { NO_TASK } from '../../src/task';

const small = fc.integer({ min: -4, max: 4 });
const linear = fc.tuple(fc.constantFrom(1, 2, -1, 3), small).map(([a, b]) => `(${a}x + (${b}))`);
const FAMILIES = [
  ['#', '#^2', '#^3', 'abs#', 'sqrt#', '1/#', 'root(3,#)', 'abs(abs# - 2)', 'sqrt(#^2 - 1)', '#^(2/3)'],
  ['ln#', '2ln#', 'log(2,4)', 'ln(#^2)', 'ln(abs#)'],
  ['2^#', '4^#', '(1/2)^#', '6'],
];
const inequality = fc.constantFrom(...FAMILIES).chain((shapes) => {
  const term = fc
    .tuple(fc.constantFrom(...shapes), linear)
    .map(([shape, inside]) => shape.replace('#', inside));
  return fc
    .tuple(term, term, fc.constantFrom('<', '>=', '='), small)
    .map(([a, b, sign, c]) => `${a} ${sign} ${b} + (${c})`);
});
const GRID = Array.from({ length: 61 }, (_, step) => Real.of(Rational.of(step - 30, 6)));

it('misses no point where a statement turns from true to false', () => {
  let decided = 0;
  fc.assert(
    fc.property(inequality, (text) => {
      verdictOf(() => {
        const { points, has } = solutionsOf(parse(text).tree, 'x', settingOf(NO_TASK));
        const stretches = samplesBetween(points).map(has);
        for (const x of GRID.filter((each) => !points.some((point) => point.equals(each)))) {
          expect(has(x), `${text} at ${x.toNumber()}`).toBe(
            stretches[points.filter((point) => point.compare(x) < 0).length],
          );
        }
        decided++;
        return 'right';
      });
    }),
    { seed: 3, numRuns: 200 },
  );
  expect(decided).toBeGreaterThan(170);
});
