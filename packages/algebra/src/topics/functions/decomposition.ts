import {
  apply,
  type Expression,
  nodesOf,
  relation,
  sameTree,
  variable,
} from '@algebra-photo-solver/notation';
import { allOf, ofKind, rightIf, sameValue } from '../../check/kit';
import { hasVariable, isEquation } from '../../core/shape';
import { chain, ONE } from '../../plane/maths';
import { aside } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Exercise } from '../topic';
import { FUNCTIONS } from './rules';
import { nameOf, type Subject } from './subject';
import { replaced } from './values';

/** h(x) as f(g(x)), where neither is x alone. Many pairs are right. */
export function decompositionExercise(subject: Subject): Exercise | null {
  const { formula, letter, named } = subject;
  const x = variable(letter);
  const holdsEveryLetter = (part: Expression): boolean =>
    part !== formula &&
    part.kind !== 'variable' &&
    hasVariable(part) &&
    !hasVariable(replaced(formula, part, ONE));
  const parts = nodesOf(formula)
    .filter(holdsEveryLetter)
    .sort((a, b) => nodesOf(a).length - nodesOf(b).length);
  const inner = parts.find(({ kind }) => kind === 'sum') ?? parts[0];
  if (!inner || (named.kind === 'apply' && 'fg'.includes(nameOf(subject)))) return null;
  const g = relation(apply('g', [x]), '=', inner);
  const f = relation(apply('f', [x]), '=', replaced(formula, inner, x));
  return {
    type: 'expression',
    work: () => ({
      title: 'Composition of functions',
      steps: [
        aside(FUNCTIONS.innerPart, g, x),
        aside(FUNCTIONS.outerPart, f, inner, x),
        aside(
          FUNCTIONS.composition,
          chain(apply('f', [apply('g', [x])]), apply('f', [inner]), formula),
          'f',
          'g',
        ),
      ],
      answer: { kind: 'equation', equations: [f, g] },
    }),
    check: (answer) =>
      ofKind(answer, 'equation', ({ equations }) => {
        const [outside, inside] = [f, g].map(
          ({ sides: [name = x] }) =>
            equations.filter(isEquation).find(({ sides: [left = x] }) => sameTree(left, name))?.sides[1],
        );
        if (!outside || !inside) return 'unknown';
        return allOf([
          rightIf(!sameTree(outside, x) && !sameTree(inside, x)),
          sameValue(formula, substitute(outside, { [letter]: inside })),
        ]);
      }),
  };
}
