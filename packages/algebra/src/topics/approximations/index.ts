import { childrenOf, isExpression, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { isTerm } from '@algebra-photo-solver/questions';
import type { Answer } from '../../answers/answer';
import { allOf, solves } from '../../check/kit';
import { verdictOf } from '../../check/undecided';
import { isTrigonometric } from '../../core/constants';
import { unlessDeclined } from '../../core/decline';
import { hasImaginary, isEquation } from '../../core/shape';
import { graphOfSides } from '../../figure/graph';
import type { Verdict } from '../../types';
import { drillExercise } from '../drills';
import { readDrill } from '../drills/readDrill';
import type { Drill, Topic } from '../topic';
import { placeOf, type Problem, rootsOf, verdictsOn } from './roots';
import { signChangeExercise, takeEnds, within } from './signChange';
import { APPROXIMATING } from './rules';
import { approximated } from './steps';

/** A letter that is only ever an angle may be in degrees, and has endless solutions. */
function hasPlainLetter(tree: Statement): boolean {
  return (
    tree.kind === 'variable' ||
    childrenOf(tree).some((child) => !isTrigonometric(child) && hasPlainLetter(child))
  );
}

function problemOf({ tree, task }: Drill): Problem | null {
  const [equation, ...limits] = tree.kind === 'compound' && tree.joiner === 'and' ? tree.parts : [tree];
  const [unknown, another] = variablesOf(tree);
  const isPlain =
    !task.complex && (task.method ?? 'graphing') === 'graphing' && Object.keys(task.values).length === 0;
  const isToSolve = ['solve', 'to-decimal'].includes(task.goal ?? 'solve') && !task.positiveVariables;
  if (!equation || !isEquation(equation) || unknown === undefined || another || !isPlain || !isToSolve)
    return null;
  return hasPlainLetter(equation) && !hasImaginary(tree)
    ? { equation, unknown, limits, rounding: task.rounding }
    : null;
}

function checkRoots(answer: Answer, problem: Problem, { tree, task }: Drill): Verdict {
  if (answer.kind !== 'roots' || answer.complex?.length) return 'unknown';
  // For a polynomial and the like, the checker counts the roots by a method of its own.
  const counted = solves(answer, tree, problem.unknown, { rounding: task.rounding ?? 'any', radians: true });
  return counted === 'wrong' ? counted : verdictOf(() => allOf(verdictsOn(answer.roots, problem)));
}

/** Equations that the drills have no exact method for. Where this fails too, it is still their exercise. */
export const approximations: Topic = {
  rules: APPROXIMATING,
  take(ask, givens) {
    const ends = takeEnds(givens);
    if (ends && isTerm(ask.term, 'prove', 'whether')) return signChangeExercise(ends, givens);
    const { givens: maths, asks, facts } = givens.question;
    const hasNoEquation =
      facts.length === 0 &&
      maths.every(isExpression) &&
      asks.every(({ term, values }) => term !== 'zeros' && values.length === 0);
    if (hasNoEquation) return null;
    const read = readDrill(ask, givens);
    const drill = read && ends ? within(read, ends) : read;
    const problem = drill && problemOf(drill);
    if (!drill || !problem) return null;
    const exact = drillExercise(drill);
    return {
      type: 'equation',
      drill,
      work: () =>
        (ends && unlessDeclined(() => exact.work())) ??
        unlessDeclined(() => approximated(problem)) ??
        exact.work(),
      check(answer) {
        const verdict = checkRoots(answer, problem, drill);
        return verdict === 'unknown' ? exact.check(answer) : verdict;
      },
      draw: () => graphOfSides(problem.equation, problem.unknown, rootsOf(problem).map(placeOf), false, true),
    };
  },
};
