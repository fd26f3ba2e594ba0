import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { solve } from '../src';

describe('solve', () => {
  it('reports the problem alone, its instruction, its type and its value', () => {
    expect(solve('3. Simplify: 1/2 + 1/4', '')).toMatchObject({
      status: 'solved',
      problemText: '1/2 + 1/4',
      instruction: expect.stringContaining('Simplify'),
      title: 'Fractions',
      problemType: 'fraction',
      finalAnswer: '3/4',
      numericValue: 0.75,
      checked: 'answer',
    });
  });

  it.each([
    ['2x+3=11', 'equation'],
    ['x+y=3; x-y=1', 'equation'],
    ['2x+3<11', 'other'],
    ['2(x+3)', 'expression'],
    ['x^2*x^3', 'power'],
    ['sqrt(8)', 'root'],
  ])('takes %s to be of the type %s', (problem, problemType) => {
    expect(solve(problem, '')).toMatchObject({ status: 'solved', problemType });
  });

  it('lists several problems and solves none', () => {
    expect(solve('1) x+1=2\n2) 3x=9', '')).toMatchObject({ status: 'several', problems: ['x+1=2', '3x=9'] });
  });

  it.each([
    ['(1+2', '', 'syntax'],
    ['7', '', 'unsupported'],
    ['3±2', '', 'unsupported'],
    ['sqrt(x)+1', 'factor', 'unsupported'],
    ['sqrt(2)', 'write as a fraction', 'unsupported'],
    ['9^9^9', '', 'limit'],
    ['9^9^9x=1', '', 'limit'],
    ['(x+1)^9999', '', 'limit'],
    ['x^199-1', 'factor', 'limit'],
    ['(x^200-1)/(x-1)', 'divide', 'limit'],
  ])('declines %s (%s) as %s', (problem, note, reason) => {
    expect(solve(problem, note)).toMatchObject({
      status: 'declined',
      reason,
      message: expect.stringMatching(/\w/),
    });
  });

  it.each([
    ['a long sum of fractions', Array.from({ length: 20 }, (_, k) => `1/(x+${k})`).join('+')],
    ['a long product', Array.from({ length: 60 }, (_, k) => `(x+${k})`).join('')],
    ['a chain of divisions', Array(300).fill('x').join('/')],
    ['deeply nested roots', `${'sqrt(2+'.repeat(60)}3${')'.repeat(60)}<x^2`],
  ])('runs out of work on %s', (_, problem) => {
    expect(solve(problem, '')).toMatchObject({ status: 'declined', reason: 'limit' });
  });

  it('shows the common denominator when a fraction is moved across', () => {
    expect(JSON.stringify(solve('p-2/3=5/6', '').steps[0].substeps)).toContain('5/6 + 4/6');
  });

  it('never throws, whatever is typed', () => {
    const pieces = fc.constantFrom(...'0 1 2 x y + - * / ^ ( ) | = < . % ; √ log sin i pi'.split(' '), ' ');
    const text = fc.array(pieces, { maxLength: 14 }).map((parts) => parts.join(''));
    const note = fc.constantFrom('', 'factor', 'divide', 'write as a percent', 'use complex numbers');
    const answers = (problem, asked) =>
      ['solved', 'several', 'declined', 'story', 'ambiguous'].includes(solve(problem, asked).status);
    fc.assert(fc.property(text, note, answers), { seed: 31, numRuns: 1000 });
  });
});
