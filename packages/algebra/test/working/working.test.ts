import fc from 'fast-check';
import { expect, it } from 'vitest';
import { markOf, solve } from '../../src';
import { lineText } from '../../src/solving/moves';
import { solveStatement } from '../../src/workStatement';
import { STATEMENTS } from '../equations/arbitraries';
import { read, solved } from '../equations/support';

const marked = (lines) => solved(lines.replaceAll(' | ', '\n'), 'check my work');

it.each([
  '2x+3=11 | 2x=8 | x=4',
  '2x+3=11 | 2x=8 | x=8/2=4',
  '2x+3=11 | 2x=8 | 4=x | 2(4)+3=11',
  '2x+1=2x+3 | 1=3',
  'x^2=9 | x=±3',
  'x^2=9 | x=±3 | {-3, 3}',
  '1-2x>=7 | -2x>=6 | x<=-3 | (-∞, -3]',
  'abs(x)>1 | (-∞, -1) ∪ (1, ∞)',
  '6/(x-2)=3 | x≠2 | 6=3(x-2) | x=4',
  'sqrt(x+2)=x | x+2=x^2 | x=2 or x=-1 | x≠-1',
  'x^2=2 | x=1.41 or x=-1.41',
  'x^2-5x+6=0 | (x-2)(x-3)=0 | x=2, x=3',
  'x^2-5x+6=0 | (x-2)(x-3)=0 | x-2=0 | x=2 | x-3=0 | x=3',
  'sqrt(x+2)=x | x+2=x^2 | x=2 or x=-1 | x=2',
  '-3<2x+1<5 | -4<2x<4 | -2<x<2',
  '2(x+3)-x | =2x+6-x | =6+x',
  '3x+2y=6 | 2y=6-3x | y=(6-3x)/2',
])('%s is all correct', (lines) => {
  const { title, steps } = marked(lines);
  expect(title).toBe('Check my work: all correct');
  expect(steps.map(markOf)).toEqual([
    null,
    ...lines
      .split(' | ')
      .slice(1)
      .map(() => 'right'),
    null,
  ]);
});

it.each([
  ['2x+3=11 | 2x=14 | x=7', 2, 'sign slip with 3'],
  ['3(x+2)=12 | 3x+2=12 | x=10/3', 2, 'factor 3 was not distributed'],
  ['5-2(x+3)=7 | 5-2x+6=7 | x=2', 2, 'minus sign was not distributed'],
  ['-2x+1>7 | -2x>6 | x>-3', 3, 'not flipped'],
  ['2x+1>7 | 2x>6 | x<3', 3, 'points the wrong way'],
  ['1-2x>=7 | x<=-3 | (-∞, -3)', 3, 'true when x ≤ -3'],
  ['6/(x-2)=3 | x≠4', 2, 'rules out'],
  ['x^2=9 | x=3', 2, 'lost: x = -3'],
  ['x^2=5x | x=5', 2, 'Dividing by x'],
  ['abs(x-1)=3 | x-1=3 | x=4', 2, 'absolute value gives two cases'],
  ['x^2-5x+6=0 | (x-6)(x+1)=0', 2, 'multiplies out to x^2 - 5x - 6'],
  ['(x-2)(x-3)=0 | x=-2 or x=-3', 2, 'sign slip'],
  ['sqrt(x+2)=x | x+2=x^2 | x=2 or x=-1', 3, 'extraneous'],
  ['sqrt(x+5)=x-1 | x+5=x^2+1', 2, 'term by term'],
  ['4x=12 | x=48', 2, 'wrong operation'],
  ['x/2+x/3=5 | 3x+2x=5', 2, '5 was not multiplied by 6'],
  ['2x+3=11 | 2x=9 | x=4.5', 2, 'Check the arithmetic'],
  ['2x+3=3x+3 | 3=3', 2, 'always true'],
  ['x^2=2 | x=1.42 or x=-1.42', 2, 'Check the arithmetic'],
  ['(x+3)^2 | =x^2+9', 2, 'term by term'],
  ['1/2+1/3 | =2/5', 2, 'denominators were added'],
  ['3x+2y=6 | 2y=6-3x | y=3-3x', 3, 'not divided by 2'],
])('%s has its first slip in line %i: %s', (lines, place, words) => {
  const { steps } = marked(lines);
  expect(steps.map(markOf).indexOf('slip')).toBe(place - 1);
  expect(steps[place - 1].explanation).toContain(words);
});

it('goes on from the line before the slip', () => {
  const { steps, finalAnswer } = marked('3x+1=x+9 | 2x+1=9 | 2x=10 | x=5');
  expect(steps.slice(3).map((step) => step.math)).toEqual(['2x = 8', 'x = 4', '3(4) + 1 = 4 + 9']);
  expect(finalAnswer).toBe('x = 4');
});

it('finishes working that stops early, and checks against the first line', () => {
  const { title, steps } = marked('sqrt(x+2)=x | x+2=x^2');
  expect(title).toBe('Check my work: correct so far');
  expect(steps.at(-1).math).toBe('√(2 + 2) = 2');
});

it('gives no verdict on the lines of a system', () => {
  expect(solve('x+y=3\nx-y=1\nx=2\ny=1', 'check my work').status).toBe('declined');
});

it.each(Object.keys(STATEMENTS))('finds no slip in correct steps: %s', (kind) => {
  const findsNone = (problem) => {
    const { moves } = solveStatement(...read(problem));
    const lines = moves
      .filter(({ line, effect }) => effect !== 'aside' && typeof line !== 'string')
      .map(({ line }) => lineText(line));
    // Working that ends in the words "No solution" has no last line to drop a false root in.
    fc.pre(lines.length > 0 && typeof moves.at(-1).line !== 'string');
    expect(marked([problem, ...lines].join(' | ')).title).not.toContain('slip');
  };
  fc.assert(fc.property(STATEMENTS[kind], findsNone), { seed: 11, numRuns: 8 });
});
