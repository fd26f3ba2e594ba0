import { functionsOf, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { type Phrase } from '@algebra-photo-solver/questions';
import { holdsAt } from '../../check/kit';
import { exerciseFor } from '../../exercise';
import { aside, type Step } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { callsOnly, hasInverse, inlined, takeDefinitions, usedBy, withCalls } from './definitions';
import { FUNCTIONS } from './rules';

/** "Solve f(x) = 7", "if f(2) = 9, find k": the question is asked again, with formulas in place of the calls. */
export function throughFormulas(givens: Givens): Exercise | null {
  const { question } = givens;
  const definitions = takeDefinitions(givens);
  const stated = givens
    .takeAll('equation', 'definition', 'inequality', 'assignment')
    .map((given) => withCalls(given, definitions));
  const calling = stated.filter((given) => functionsOf(given).length > 0);
  const asks = givens.alsoAsks('solve', 'solveFor', 'solutions', 'value', 'unasked');
  const isPlain = (given: Statement): boolean => callsOnly(given, definitions) && !hasInverse(given);
  if (calling.length === 0 || !calling.every(isPlain)) return null;
  const plain = stated.map((given) => inlined(given, definitions));
  // "Given that f(3) = 0" is a hint, and no equation.
  const open = plain.filter((given) => variablesOf(given).length > 0);
  const isHinted = plain.every((given) => open.includes(given) || holdsAt(given) === 'right');
  if (!isHinted || open.length === 0) return null;

  const plainAsks = asks.map((each): Phrase => {
    const values = each.values.map((value) => (isPlain(value) ? inlined(value, definitions) : value));
    return each.term === 'unasked' ? { ...each, term: 'solve' } : { ...each, values };
  });
  const steps: Step[] = calling.flatMap((given) => {
    const line = plain[stated.indexOf(given)] as Statement;
    return open.includes(line) ? aside(FUNCTIONS.intoEquation, line, given, usedBy(given, definitions)) : [];
  });
  const exercise = exerciseFor({ ...question, givens: open, asks: plainAsks });
  for (const fact of question.facts) givens.taken.add(fact);
  const { drill: _, alternatives: __, ...handed } = exercise;
  return {
    ...handed,
    work() {
      const worked = exercise.work();
      return { ...worked, steps: [...steps, ...worked.steps] };
    },
  };
}
