import {
  apply,
  asInterval,
  type Expression,
  fraction,
  isExpression,
  negate,
  relation,
  type Statement,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import { toPolynomial } from '../../core/convert';
import { exact, ONE, ZERO } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { FUNCTIONS } from './rules';
import { nameOf, type Subject } from './subject';
import { valueExercise } from './values';

type Ends = readonly [Expression, Expression];

function endsIn(tree: Statement | undefined, letter: string): Ends | null {
  const ends = tree && asInterval(tree);
  if (ends) return [ends.from, ends.to];
  const [from, middle, to] = tree?.kind === 'relation' && isOfSort(tree, 'inequality') ? tree.sides : [];
  return from && to && middle?.kind === 'variable' && middle.name === letter ? [from, to] : null;
}

/** [1, 3], 1 ≤ x ≤ 3, "from x = 1 to x = 3", or just the two values. */
function takeEnds(givens: Givens, letter: string): Ends | null {
  const [interval] =
    givens.fact('onInterval')?.values ?? givens.takeWhere((given) => endsIn(given, letter) !== null);
  if (interval) return endsIn(interval, letter);
  const stated = givens.fact('fromTo')?.values ?? [
    ...givens.takeAll('assignment'),
    ...givens.facts('assigned').flatMap(({ values }) => values),
  ];
  const [from, to, third] = stated.map((value) => {
    if (value.kind !== 'relation') return isExpression(value) ? value : null;
    return variablesOf(value).join() === letter ? value.sides[1] : null;
  });
  return from && to && third === undefined ? [from, to] : null;
}

/** The change in output over the change in input, which the first step sets out. */
function quotientExercise(
  subject: Subject,
  [from, to]: Ends,
  run: Expression,
  givens: Givens,
  [title, opening]: readonly [string, (quotient: Expression) => Step],
): Exercise {
  const { letter, formula } = subject;
  const name = nameOf(subject);
  const at = (input: Expression): Expression => apply(name, [input]);
  const written = relation(at(variable(letter)), '=', formula);
  const quotient = fraction(sum([at(to), negate(at(from))]), run);
  const value = valueExercise(
    quotient,
    { [name]: { name, parameters: [letter], formula, written } },
    givens.conditions,
  );
  return {
    ...value,
    label: title,
    work() {
      const { steps, answer } = value.work();
      return { title, steps: [...subject.steps, opening(quotient), ...steps], answer };
    },
  };
}

export function averageRateExercise(subject: Subject, givens: Givens): Exercise | null {
  // A line changes at one rate everywhere.
  const isLine = toPolynomial(subject.formula)?.degree(subject.letter) === 1;
  const ends = takeEnds(givens, subject.letter) ?? (isLine ? ([ZERO, ONE] as const) : null);
  if (!ends) return null;
  givens.has('inTermsOf');
  const [from, to] = ends;
  const run = sum([to, negate(from)]);
  return quotientExercise(subject, ends, variablesOf(exact(run)).length > 0 ? exact(run) : run, givens, [
    'Average rate of change',
    (quotient) => aside(FUNCTIONS.averageRate, quotient, from, to),
  ]);
}

export function differenceQuotientExercise(subject: Subject, givens: Givens): Exercise | null {
  if (variablesOf(subject.formula).includes('h')) return null;
  const [x, h] = [variable(subject.letter), variable('h')];
  return quotientExercise(subject, [x, sum([x, h])], h, givens, [
    'Difference quotient',
    (quotient) => aside(FUNCTIONS.differenceQuotient, quotient, x),
  ]);
}
