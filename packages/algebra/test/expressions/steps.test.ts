import { print } from '@algebra-photo-solver/notation';
import { describe, expect, it } from 'vitest';
import { solve } from '../../src';
import { factorSteps } from '../../src/factoring/steps';
import { simplifySides } from '../../src/simplifying/simplify';
import { linesFor, tree } from './support';

const stepsOf = (problem, note = '') => solve(problem, note).steps;

describe('the order of the working', () => {
  it.each([
    ['(-3)^2-24/(8-2)', ['(-3)^2 - 24/6', '9 - 24/6', '9 - 4', '5']],
    ['16-6(7-13)', ['16 - 6(-6)', '16 + 36', '52']],
    ['12÷3*2', ['4 × 2', '8']],
    ['18-4(x+2)', ['18 - 4x - 8', '-4x + 10']],
    ['(1+2)*x', ['3x']],
    ['2x+3', []],
  ])('%s', (text, lines) => expect(linesFor(text)).toEqual(lines));

  it('works on both sides of a relation at once, a line for each rule', () => {
    const steps = simplifySides(tree('2(x+1)=3(x-2)+x'), { brief: true });
    expect(steps.map(({ rule, shown }) => [rule.id, print(shown)])).toEqual([
      ['simplify.distribute', '2x + 2 = 3x - 6 + x'],
      ['simplify.combineLikeTerms', '2x + 2 = 4x - 6'],
    ]);
  });
});

describe('factoring', () => {
  it.each([
    ['2x^2-98', ['2(x^2 - 49)', '2(x^2 - 7^2)', '2(x - 7)(x + 7)']],
    ['8-27t^3', ['2^3 - (3t)^3', '(2 - 3t)(4 + 6t + 9t^2)']],
    ['9x^2-12x+4', ['(3x - 2)^2']],
    ['6+5x+x^2', ['x^2 + 5x + 6', '(x + 2)(x + 3)']],
    ['2x^2+7x+3', ['2x^2 + x + 6x + 3', 'x(2x + 1) + 3(2x + 1)', '(x + 3)(2x + 1)']],
    ['y^2+4y-7y-28', ['y(y + 4) - 7(y + 4)', '(y - 7)(y + 4)']],
    ['x^2-6x+9-y^2', ['(x - 3)^2 - y^2', '(x - 3 - y)(x - 3 + y)']],
    ['x^2-y^2+x+y', ['(x - y)(x + y) + 1(x + y)', '(x - y + 1)(x + y)']],
    ['x^3-7x+6', ['(x - 1)(x^2 + x - 6)', '(x - 1)(x - 2)(x + 3)']],
    ['5x(x+1)+3(x+1)', ['(x + 1)(5x + 3)']],
    ['x^2+x+1', []],
    ['(x+1)(x+2)', []],
  ])('%s', (text, lines) => {
    expect(factorSteps(tree(text)).map(({ shown }) => print(shown))).toEqual(lines);
  });
});

it('shows long division as the quotient so far plus what is left', () => {
  expect(stepsOf('(x^2+2x+18)/(x+5)', 'divide')[0].substeps.map(({ math }) => math)).toEqual([
    'x + (-3x + 18)/(x + 5)',
    'x - 3 + 33/(x + 5)',
  ]);
});

describe('an explanation names the numbers and the reason', () => {
  it.each([
    ['3+8*5', 'Multiplying and dividing come before adding and subtracting. Multiply: 8 × 5 = 40.'],
    ['3/4+5/6', 'least common denominator, 12: 3/4 = 9/12 and 5/6 = 10/12'],
    ['x^2+13x+42', 'multiply to 42 and add to 13: they are 6 and 7'],
    ['3x^3+3x', 'x^2 + 1 cannot be factored further'],
    ['sqrt(49x^2)', 'absolute value bars are needed'],
    ['sqrt(72x^3)', 'x is not negative here'],
    ['Use complex numbers: (1+i)(2+i)', 'using i^2 = -1'],
    ['sin(17)', 'in degrees'],
    ['cos(pi/3)', 'in radians'],
    ['5/(2-2)', 'divided by zero'],
    ['2x+3', 'already in simplest form'],
  ])('%s', (problem, words) => {
    expect(
      stepsOf(problem)
        .map(({ explanation }) => explanation)
        .join(' '),
    ).toContain(words);
  });
});
