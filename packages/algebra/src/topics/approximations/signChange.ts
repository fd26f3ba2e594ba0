import {
  asInterval,
  compound,
  type Expression,
  isExpression,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import { holdsAt, ofKind, rightIf } from '../../check/kit';
import { isTrigonometric } from '../../core/constants';
import { Decline } from '../../core/decline';
import { contains, isEquation } from '../../core/shape';
import { balanceOf } from '../../plane/curve';
import { chain, maths, ZERO } from '../../plane/maths';
import { aside } from '../../steps/step';
import { realSign, simplified, substitute, toNumber } from '../../toolkit';
import type { Givens } from '../givens';
import type { Drill, Exercise } from '../topic';
import { enclose } from './enclosure';
import { operationOf } from './operations';
import { APPROXIMATING } from './rules';
import { spanOf } from './spans';
import { oneSided } from './steps';

type Ends = readonly [Expression, Expression];

/** The numbers of "has a solution between 2 and 3". */
export function takeEnds(givens: Givens): Ends | null {
  const fact = givens.fact('rootBetween');
  // A change of sign shows one solution, and no more.
  if (fact && !/ (?:a|one) (?:real|sol|root|zero)/i.test(fact.said))
    throw new Decline('unsupported', 'I can show only that there is a solution there.');
  const said = fact?.values.slice(/ one (?:real|sol|root|zero)/i.test(fact.said) ? 1 : 0);
  // Under a heading, the interval comes with the exercise.
  const stated = said?.length === 0 ? (givens.fact('fromTo')?.values ?? givens.takeAll('interval')) : said;
  const [from, to] = (stated ?? []).flatMap((value) => {
    const ends = asInterval(value);
    return ends
      ? [ends.from, ends.to]
      : isExpression(value)
        ? value
        : isEquation(value)
          ? value.sides.slice(1)
          : [];
  });
  return from && to ? (toNumber(from) < toNumber(to) ? [from, to] : [to, from]) : null;
}

export function within({ tree, task }: Drill, [from, to]: Ends): Drill {
  const letter = variable(variablesOf(tree)[0] ?? 'x');
  return { tree: compound('and', [tree, relation(letter, '>', from), relation(letter, '<', to)]), task };
}

/** "Show that x³ + x = 7 has a solution between 1 and 2." */
export function signChangeExercise(ends: Ends, givens: Givens): Exercise | null {
  const given = givens.take('equation', 'definition');
  if (!given || !isEquation(given)) return null;
  const equation = isOfSort(given, 'definition') ? relation(given.sides[1] ?? ZERO, '=', ZERO) : given;
  const [unknown, another] = variablesOf(equation);
  if (unknown === undefined || another || contains(equation, isTrigonometric)) return null;
  const at = (tree: Expression, end: Expression): Expression => substitute(tree, { [unknown]: end });
  return {
    type: 'equation',
    work() {
      const side = oneSided({ equation });
      const found = ends.map((end) => ({ end, value: simplified(at(side, end)) }));
      const [first, second] = found.map(({ value }) => realSign(value) ?? 0);
      const isUnbroken = enclose(operationOf(side), spanOf(...ends.map(toNumber))).slope !== null;
      if (!first || !second || first === second || !isUnbroken)
        throw new Decline('unsupported', 'A change of sign between those numbers does not show a solution.');
      const answer = { kind: 'yesNo', isYes: true } as const;
      const signs = found.map(({ end, value }) =>
        aside(
          APPROXIMATING.signAt,
          chain(at(side, end), value),
          relation(variable(unknown), '=', end),
          realSign(value) === -1,
        ),
      );
      return {
        title: 'Change of sign',
        steps: [
          aside(APPROXIMATING.compare, relation(side, '=', ZERO)),
          ...signs,
          aside(APPROXIMATING.between, { answer }, ...ends),
        ],
        answer,
      };
    },
    check: (answer) =>
      ofKind(answer, 'yesNo', ({ isYes }) => {
        const [a, b] = ends.map((end) => at(balanceOf(equation), end)) as [Expression, Expression];
        return holdsAt(relation(maths('ab', { a, b }), '<', ZERO)) === 'right' ? rightIf(isYes) : 'unknown';
      }),
  };
}
