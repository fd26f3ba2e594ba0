import { reasonFor } from '@algebra-photo-solver/algebra';
import { parse } from '@algebra-photo-solver/notation';
import { expect, it } from 'vitest';
import { linesOf, solve, SOLVED } from './support';

it.each(SOLVED)('solves: %s', (problem, finalAnswer) => {
  const outcome = solve(problem);
  expect(outcome).toMatchObject({ finalAnswer, problemType: 'word', checked: 'algebra' });
  expect(outcome.steps.filter(({ math }) => math !== '' && !parse(math).ok)).toEqual([]);
  expect(outcome.steps.filter(({ rule }) => !reasonFor(rule))).toEqual([]);
});

it.each(linesOf('declined.txt'))('declines: %s', (problem) => {
  expect(solve(problem).status).toBe('declined');
});
