import { type Expression, isExpression, type Relation, type Statement } from '@algebra-photo-solver/notation';
import { isEquation } from '../../core/shape';
import type { Givens } from '../givens';
import type { Exercise, Topic } from '../topic';
import { countExercise } from './count';
import { excludedExercise } from './excluded';
import { extraneousExercise } from './extraneous';
import { SOLUTION_SETS } from './rules';

function takeEquations(givens: Givens): Relation[] {
  return givens.takeAll('equation', 'assignment').filter(isEquation);
}

/** The value of x = 3, or the numbers of a list. */
function numbersIn(tree: Statement): readonly Expression[] {
  if (tree.kind === 'list') return tree.items.filter(isExpression);
  return isExpression(tree) ? [tree] : isEquation(tree) ? tree.sides.slice(1) : [];
}

function extraneous(givens: Givens, claimed: readonly Expression[] | null): Exercise | null {
  const [equation, another] = takeEquations(givens);
  return equation && !another ? extraneousExercise(equation, claimed, givens) : null;
}

function excluded(givens: Givens): Exercise | null {
  const wanted = givens.alsoAsks('value').flatMap(({ values }) => values);
  const subject = wanted.find(({ kind }) => kind !== 'variable') ?? givens.take('expression', 'definition');
  const formula = subject && isEquation(subject) ? subject.sides[1] : subject;
  return formula && isExpression(formula) ? excludedExercise(formula) : null;
}

/** Questions about solutions, short of listing them: how many there are, which are false, and which are ruled out. */
export const solutionSets: Topic = {
  rules: SOLUTION_SETS,
  take({ term, said }, givens) {
    if (term === 'natureOfRoots' && /^(?:how many|number of)/i.test(said))
      return countExercise(takeEquations(givens), givens);
    if (term === 'extraneous') return extraneous(givens, null);
    const claim = term === 'whether' && givens.fact('areExtraneous');
    if (claim) return extraneous(givens, claim.values.flatMap(numbersIn));
    // "For what value of x is it undefined?" names its letter first.
    const isExcluded =
      ['value', 'excludedValues'].includes(term) && givens.alsoAsks('excludedValues').length > 0;
    return isExcluded ? excluded(givens) : null;
  },
};
