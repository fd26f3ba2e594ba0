import { isExpression, parse, print, variablesOf } from '@algebra-photo-solver/notation';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sameValue } from '../../src/check/kit';
import { Decline } from '../../src/core/decline';
import { hasImaginary } from '../../src/core/shape';
import { SIMPLIFY } from '../../src/simplifying/rulebook';
import { printStep } from '../../src/steps/printStep';
import { NO_TASK } from '../../src/task';
import { BASE_RULES, workTask } from '../../src/toolkit';
import { STATEMENTS } from '../equations/arbitraries';
import { solved } from '../equations/support';
import { expressions, polynomialFactors } from '../expressions/arbitraries';
import { tree } from '../expressions/support';
import { fromPolynomial, toPolynomial } from '../../src/core/convert';

const everyStep = (steps) => steps.flatMap((step) => [step, ...everyStep(step.substeps ?? [])]);
const smaller = (problem, note = '') => everyStep(solved(problem, note).steps).map(({ math }) => math);

function stepsFor(problem, goal) {
  try {
    return everyStep(workTask(problem, { ...NO_TASK, goal }).steps);
  } catch (error) {
    fc.pre(!(error instanceof Decline));
    throw error;
  }
}

/** A line keeps the problem's value, and side work states a true equation. */
function expectSound(text, goal) {
  const problem = tree(text);
  for (const step of stepsFor(problem, goal)) {
    const { shown, effect } = step;
    if ('answer' in shown || hasImaginary(shown)) continue;
    const pair = isExpression(shown) ? effect === 'same' && [problem, shown] : shown.sides;
    // The problem may rule out values of a letter that one of its parts alone does not.
    if (pair) expect(sameValue(...pair), `${text} at ${printStep(step).math}`).not.toBe('wrong');
    expect(BASE_RULES[step.rule.id]).toBe(step.rule);
  }
}

describe('each smaller step keeps the value', () => {
  const decimal = fc
    .tuple(fc.integer({ min: -9999, max: 9999 }), fc.constantFrom(1, 10, 100))
    .map(([digits, scale]) => `(${digits / scale})`);
  const arithmetic = fc
    .tuple(decimal, fc.constantFrom('+', '-', '*', '/'), decimal, fc.constantFrom('+', '-', '*'), decimal)
    .map((parts) => parts.join(''));

  it('in signed and decimal arithmetic', () => {
    fc.assert(fc.property(arithmetic, fc.constant('simplify'), expectSound), { seed: 21, numRuns: 300 });
  });

  it('in simplifying', () => {
    const rootFree = expressions(2).filter((text) => !/sqrt|root|cbrt|√|\^\(/.test(text));
    fc.assert(fc.property(rootFree, fc.constant('simplify'), expectSound), { seed: 22, numRuns: 200 });
  });

  it('in factoring and dividing', () => {
    const expanded = (text) => print(fromPolynomial(toPolynomial(tree(text))));
    const check = (factors) => {
      expectSound(expanded(factors.join('')), 'factor');
      expectSound(`(${expanded(factors.join(''))}+1)/(${expanded(factors[0])})`, 'divide');
    };
    fc.assert(fc.property(polynomialFactors, check), { seed: 23, numRuns: 80 });
  });

  it.each(Object.entries(STATEMENTS))('in the arithmetic inside %s', (_, problems) => {
    const check = (text) => {
      const sums = stepsFor(tree(text), null).filter(
        ({ rule, shown, effect }) =>
          effect === 'aside' &&
          Object.values(SIMPLIFY).includes(rule) &&
          shown.kind === 'relation' &&
          variablesOf(shown).length === 0,
      );
      for (const { shown } of sums.filter(
        (step) => step.substeps === undefined && step.shown.signs[0] === '=',
      ))
        expect(sameValue(...shown.sides), `${text} at ${print(shown)}`).toBe('right');
    };
    fc.assert(fc.property(problems, check), { seed: 24, numRuns: 10 });
  });
});

it.each([
  ['2x+3=11', '', '2x + 3 - 3 = 11 - 3'],
  ['-3x<6', '', '(-3x)/(-3) > 6/(-3)'],
  ['1/12+1/18', '', '2^2 × 3^2 = 36'],
  ['-12+7', '', '12 - 7 = 5'],
  ['23.4*1.7', '', '234 × 17 = 3978'],
  ['x^3-7x+6', 'factor', '1^3 - 7(1) + 6 = 0'],
  ['0.4777...', 'write as a fraction', '90x = 43'],
  ['x/4=6/8', '', 'x × 8 = 6 × 4'],
  ['5(x-2)=7', '', '5(x - 2) = 5 × x - 5 × 2'],
  ['(y-4)^2-25', 'factor', '(u - 5)(u + 5)'],
  ['6/(2-2x)=5', '', '6 = 5(2 - 2x)'],
  ['5^2-4^3/4', '', '25 - 64/4'],
])('%s (%s) opens to show %s', (problem, note, line) => expect(smaller(problem, note)).toContain(line));

it.each([
  ['x^2+x-12', 'factor', 'table', ['Pair|Sum', '(-1) × 12|11', '(-2) × 6|4', '(-3) × 4|1']],
  [
    '(x^2+5)/(x+1)',
    'divide',
    'longDivision',
    ['|x|-1|', 'x + 1|x^2|0x|5', '|x^2|x|', '||-x|5', '||-x|-1', '|||6'],
  ],
  ['(x^2+5)/(x+1)', 'use synthetic division', 'syntheticDivision', ['-1|1|0|5', '||-1|1', '|1|-1|6']],
  ['2x+y=6; x+y=1', '', 'stacked', ['|2x|y|=|6', '-|x|y|=|1', '|x||=|5']],
  ['12', 'factor', 'factorTree', ['12|2|6', '6|2|3']],
  ['sqrt(75)', '', 'factorTree', ['75|3|25', '25|5|5']],
  ['x(x-2)<0', '', 'signChart', ['|x < 0|0 < x < 2|x > 2', 'x|-|+|+', 'x - 2|-|-|+', 'x(x - 2)|+|-|+']],
  ['y=2x; x+y=3', 'solve by graphing', 'table', ['x|y = 2x|y = -x + 3', '0|0|3', '1|2|2', '2|4|1']],
])('%s (%s) is set out as a %s', (problem, note, kind, rows) => {
  const { layout } = everyStep(solved(problem, note).steps).find((step) => step.layout);
  expect([layout.kind, layout.rows.map((row) => row.join('|'))]).toEqual([kind, rows]);
});

it('keeps long work to twelve steps, with the rest inside them', () => {
  const { steps } = solved('x+y+z+w=10; x-y+z-w=-2; x+2y-z+w=6; 2x+y+z-w=3');
  expect(steps).toHaveLength(12);
  expect(steps.at(-1).rule).toBe('system.check');
});

it.each([
  ['2x+3=11', 'use the quadratic formula', true],
  ['(x^3+1)/(x^2+1)', 'use synthetic division', true],
  ['x+y+z=1; x-y=0; y-z=2', 'solve by graphing', true],
  ['x^2=2x', 'use the quadratic formula', false],
  ['x+y=3; x-y=0', 'solve by graphing', false],
])('%s (%s) says that the method is not used: %s', (problem, note, says) => {
  expect(solved(problem, note).steps[0].rule === 'method.unused').toBe(says);
});

it('has a reason and a readable example for every rule', () => {
  const lacking = Object.values(BASE_RULES).filter(({ why, example }) => !why || !parse(example ?? '').ok);
  expect(lacking.map(({ id }) => id)).toEqual([]);
});
