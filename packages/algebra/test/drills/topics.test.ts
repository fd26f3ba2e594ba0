import { readQuestion } from '@algebra-photo-solver/questions';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { unlessDeclined } from '../../src/core/decline';
import { withinBudget } from '../../src/core/limits';
import { TOPICS, topicsFor } from '../../src/topics';
import { Givens } from '../../src/topics/givens';
import { STATEMENTS } from '../equations/arbitraries';
import { expressions } from '../expressions/arbitraries';

it('passes over no topic that would take the question', () => {
  const problems = fc.oneof(
    { weight: 10, arbitrary: expressions(2) },
    fc.constantFrom('y = 3', 'x = -2', 'y < 4', '-1 < n ≤ 5', '84', 'k'),
    ...Object.values(STATEMENTS),
  );
  const notes = fc.constantFrom('', 'simplify', 'evaluate', 'expand', 'factor', 'solve');
  let passedOver = 0;
  fc.assert(
    fc.property(problems, notes, (problem, note) => {
      const reading = readQuestion(problem, note);
      if (reading.kind !== 'question') return;
      const { question } = reading;
      for (const topic of TOPICS.filter((each) => !topicsFor(question).includes(each))) {
        passedOver++;
        const take = () => topic.take(question.asks[0], new Givens(question));
        expect(unlessDeclined(() => withinBudget(take))).toBeNull();
      }
    }),
    { seed: 21, numRuns: 1500 },
  );
  expect(passedOver).toBeGreaterThan(0);
});
