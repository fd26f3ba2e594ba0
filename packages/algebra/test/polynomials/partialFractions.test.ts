import fc from 'fast-check';
import { expect, it } from 'vitest';
import { solve } from '../../src';
import { declines, table } from '../table';

table([
  ['Express (x + 7)/(x^2 - x - 6) in partial fractions', '2/(x - 3) - 1/(x + 2)', '(x + 7)/((x - 3)(x + 2))'],
  ['Resolve (2x + 1)/(x - 1)^2 into partial fractions', '2/(x - 1) + 3/(x - 1)^2', '(2x + 1)/(x - 1)^2'],
  [
    'Write (x^3 + 2)/(x^3 + x) in partial fractions',
    '1 + 2/x - (2x + 1)/(x^2 + 1)',
    '2/x - (2x + 1)/(x^2 + 1)',
  ],
]);

declines(['Express 1/(x^2 + 1) in partial fractions']);

it('undoes the adding of any two simple fractions', () => {
  const small = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(small, small, small, small, (a, b, p, q) => {
      const problem = `Express (${a}(x + ${q}) + ${b}(x - ${p}))/((x - ${p})(x + ${q})) in partial fractions`;
      expect(
        solve(problem, '')
          .finalAnswer.split(/(?<=\)) \+ /)
          .sort(),
      ).toEqual([`${a}/(x - ${p})`, `${b}/(x + ${q})`].sort());
    }),
    { seed: 17, numRuns: 20 },
  );
});
