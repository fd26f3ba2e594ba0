import { parse } from '@algebra-photo-solver/notation';
import { describe, expect, it } from 'vitest';
import { checkSteps } from '../../src';
import { sameSolutions } from '../../src/check';
import { sameValue } from '../../src/check/kit';
import { NO_TASK } from '../../src/task';

const tree = (text) => parse(text).tree;

describe('checkSteps', () => {
  it.each([
    ['2x+3=11', ['2x = 8', 'x = 4', '2(4) + 3 = 11'], 'right'],
    ['2x+3=11', ['2x = 14', 'x = 4'], 'wrong'],
    ['2x+3=11', ['11 - 3 = 9', 'x = 4'], 'wrong'],
    ['2x+3=11', ['Subtract 3', 'x = 4'], 'unknown'],
    ['x^2=4', ['x = ±2', 'x = 2, x = -2'], 'right'],
    ['x^2-5x+6=0', ['a = 1, b = -5', 'x - 2 = 0', 'x = 3'], 'right'],
    ['x^2-5x+6=0', ['(x+2)(x+3) = 0'], 'wrong'],
    ['sqrt(x+5)+1=x', ['x + 5 = (x-1)^2', 'x = -1', '3 = -1', 'x = 4'], 'right'],
    ['1/(x-2)=1', ['x - 2 = 0', 'x ≠ 2', 'x = 3'], 'right'],
    ['x+1=x+2', ['1 = 2'], 'right'],
    ['3x=1', ['x = 0.33'], 'right'],
    ['-2x>6', ['x > -3'], 'wrong'],
    ['x^2>4', ['x^2 = 4', 'x = ±2', 'x = 0', '0 > 4', 'x > 2'], 'unknown'],
    ['x+y=3; x-y=1', ['2x = 4', 'x = 2, y = 1'], 'right'],
    ['x+y=3; x-y=1', ['2x = 2'], 'wrong'],
    ['2(x+3)+x', ['2(x+3) = 2x+6', '= 3x+6'], 'right'],
    ['2(x+3)+x', ['2(x+3) = 2x+3'], 'wrong'],
    ['2+3*4', ['3*4 = 14'], 'wrong'],
    ['1/(x^2-x)+1', ['x^2 = x'], 'unknown'],
  ])('%s: %j is %s', (problem, lines, verdict) => {
    expect(checkSteps(problem, '', lines)).toBe(verdict);
  });
});

describe('comparing two lines', () => {
  it.each([
    ['2(x+3)=10', '2x+6=10', 'right'],
    ['2(x+3)=10', '2x+3=10', 'wrong'],
    ['x^2=9', 'x=±3', 'right'],
    ['x^2=3x', 'x=3', 'wrong'],
    ['-x<2', 'x>-2', 'right'],
    ['2x+y=5', 'y=5-2x', 'right'],
    ['sin(x)=0', 'x=0', 'unknown'],
  ])('%s and %s: %s', (a, b, verdict) => {
    expect(sameSolutions(tree(a), tree(b), NO_TASK)).toBe(verdict);
  });

  it('compares values', () => {
    expect(sameValue(tree('(x+1)^2'), tree('x^2+2x+1'), NO_TASK)).toBe('right');
    expect(sameValue(tree('(x+1)^2'), tree('x^2+1'), NO_TASK)).toBe('wrong');
  });
});
