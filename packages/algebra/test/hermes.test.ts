import { expect, test } from 'vitest';
import { hasHermes, runOnHermes } from '../../calculator/test/support/hermes';
import { alternativesFor, check, figureFor, solve } from '../src';

const PROBLEMS = [
  ['2x + 3 = 11', '', 'x = 4'],
  ['x^2 - 2x - 1 = 0', '', 'x = 1 ± √2'],
  ['√(x + 7) = x + 1', '', 'x = 2'],
  ['3 - 2x < 9', '', 'x > -3'],
  ['x + y = 5; x - y = 1', '', 'x = 3, y = 2'],
  ['6x^2 + 7x - 3', 'factor', '(2x + 3)(3x - 1)'],
  ['The 3rd term of an A.P. is 7 and the 6th term is 16. Find a_20.', '', '58'],
  ['Convert 90 km/h to m/s', '', '25'],
  ['y varies inversely as x, and y = 4 when x = 6. Find y when x = 8.', '', '3'],
  ['2^x = x + 3', '', 'x ≈ -2.8625 or x ≈ 2.4449'],
  ['f(x) = (2x + 1)/(x - 3)', 'find the range', 'y ≠ 2'],
  ['Expand log(2, 8x/y)', '', '3 + log(2, x) - log(2, y)'],
  ['Is x + 1 a factor of x^3 + 1?', '', 'Yes'],
  ['Solve 2cos x = 1 on [0, 2π)', '', 'π/3, 5π/3'],
  ['√72 + √8', 'simplify', '8√2'],
  ['123456789012345678901/7 + 1/7', '', '123456789012345678902/7'],
];

/** Has no free names, since its own text also runs on Hermes. */
function workAll(problems, algebra) {
  return problems.map(([problem, note, answer]) => ({
    outcome: algebra.solve(problem, note),
    verdict: algebra.check(problem, note, answer),
    alternatives: algebra.alternativesFor(problem, note),
    hasFigure: algebra.figureFor(problem, note) !== null,
  }));
}

test.runIf(hasHermes)('solving and checking give the same on Hermes', () => {
  const onNode = workAll(PROBLEMS, { alternativesFor, check, figureFor, solve });
  const source = `import * as algebra from '../src'; export default (${workAll})(${JSON.stringify(PROBLEMS)}, algebra);`;
  expect(onNode.map(({ verdict }) => verdict)).toEqual(PROBLEMS.map(() => 'right'));
  expect(runOnHermes(source, import.meta.dirname)).toEqual(JSON.parse(JSON.stringify(onNode)));
});
