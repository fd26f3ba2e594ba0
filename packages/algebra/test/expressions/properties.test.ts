import { print, splitProse } from '@algebra-photo-solver/notation';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fromPolynomial, toPolynomial } from '../../src/core/convert';
import { Decline } from '../../src/core/decline';
import { simplified, simplifySteps } from '../../src/simplifying/simplify';
import { workExpression } from '../../src/topics/expressions/workExpression';
import { printStep } from '../../src/steps/printStep';
import { NO_TASK } from '../../src/task';
import { expressions, polynomialFactors } from './arbitraries';
import { tree, valueAt } from './support';

const POINTS = [
  { x: 1.37, y: 2.11 },
  { x: -1.73, y: 0.59 },
  { x: 0.41, y: -2.3 },
  { x: -7.77, y: -1.21 },
  { x: 11.3, y: 9.7 },
];

function expectValueKept(text, goal) {
  const problem = tree(text);
  const real = POINTS.filter((point) => Number.isFinite(valueAt(problem, point)));
  let worked;
  try {
    worked = workExpression(problem, { ...NO_TASK, goal });
  } catch (error) {
    fc.pre(!(error instanceof Decline));
    throw error;
  }
  if (worked.answer.kind === 'word' && worked.answer.word !== 'prime') {
    expect(real).toEqual([]);
    return;
  }
  expect(worked.steps).not.toEqual([]);
  for (const step of worked.steps) {
    const { math, explanation } = printStep(step);
    expect(explanation).toMatch(/^[A-Z][^{}[\]]*\.$/);
    expect(splitProse(explanation)).not.toEqual([]);
    const line = tree(print(step.shown.answer?.value.exact ?? step.shown));
    for (const point of real) {
      const wanted = valueAt(problem, point);
      expect(Math.abs(valueAt(line, point) - wanted), math).toBeLessThan(1e-6 * (1 + Math.abs(wanted)));
    }
  }
}

it('keeps the value in every step, wherever the problem has one', () => {
  const goals = fc.constantFrom('simplify', null);
  fc.assert(fc.property(expressions(2), goals, expectValueKept), { seed: 11, numRuns: 1000 });
  fc.assert(fc.property(expressions(3), goals, expectValueKept), { seed: 12, numRuns: 200 });
});

it('finds nothing more to do in its own answer', () => {
  const isFinished = (factors) => {
    expect(simplifySteps(simplified(tree(factors.join(''))))).toEqual([]);
  };
  fc.assert(fc.property(polynomialFactors, isFinished), { seed: 13, numRuns: 100 });
});

it('keeps the value in every step of completing the square', () => {
  const coefficient = fc.integer({ min: -9, max: 9 }).filter(Boolean);
  const check = (a, b, c) => expectValueKept(`${a}x^2+(${b})x+(${c})`, 'complete-the-square');
  fc.assert(fc.property(coefficient, coefficient, coefficient, check), { seed: 15, numRuns: 60 });
});

it('keeps the value in every step of factoring and of dividing', () => {
  const expanded = (text) => print(fromPolynomial(toPolynomial(tree(text))));
  const check = (factors) => {
    const whole = expanded(factors.join(''));
    expectValueKept(whole, 'factor');
    expectValueKept(`(${whole}+1)/(${expanded(factors[0])})`, 'divide');
  };
  const nonZero = polynomialFactors.filter((factors) => expanded(factors.join('')) !== '0');
  fc.assert(fc.property(nonZero, check), { seed: 14, numRuns: 150 });
});
