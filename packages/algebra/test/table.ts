import { expect, it } from 'vitest';
import { check, solve } from '../src';

/** Each row is a problem, its answer, and an answer that must be judged wrong. */
export function table(rows) {
  it.each(rows)('%s', (problem, right, wrong) => {
    expect(solve(problem, '').finalAnswer).toBe(right);
    expect([check(problem, '', right), check(problem, '', wrong)]).toEqual(['right', 'wrong']);
  });
}

export function declines(problems) {
  it.each(problems)('declines %s', (problem) => {
    expect(solve(problem, '').status).not.toBe('solved');
  });
}
