/** Reads the questions that are answered yes or no. */
import { type Expression } from '@algebra-photo-solver/notation';
import { type Term } from '@algebra-photo-solver/questions';
import { isEquation } from '../../core/shape';
import { type Curve, curveOf, takeCurve } from '../../plane/curve';
import { exact, formula, maths } from '../../plane/maths';
import { titled } from '../../plane/features';
import { either, type Reader } from '../../plane/readers';
import { Givens } from '../givens';
import type { Exercise } from '../topic';
import { definitionsIn, takeDefinitions } from './definitions';
import { inversePairExercise } from './inversePair';
import { oneToOneExercise } from './oneToOne';
import { parityExercise } from './parity';
import { ofFunction, ofPairs } from './reading';
import { equationExercise, pairsExercise } from './relations';
import { limited, subjectFor } from './subject';
import { overallTrendExercise, type Way } from './trends';

const inversePair = (givens: Givens): Exercise | null => {
  const definitions = takeDefinitions(givens);
  givens.takeAll('call');
  const [first, second, third] = Object.values(definitions).map(({ written }) =>
    limited(subjectFor(written.sides[0] as Expression, definitions), givens),
  );
  return first && second && !third ? inversePairExercise(first, second) : null;
};

/** y = ±√x is the curve y² = x. */
function takeBothSigns(givens: Givens): Curve | null {
  const [given] = givens.takeWhere(
    (each) =>
      isEquation(each) &&
      each.sides[0]?.kind === 'variable' &&
      each.sides[0].name === 'y' &&
      each.sides[1]?.kind === 'plusMinus',
  );
  const right = given && isEquation(given) ? given.sides[1] : null;
  return right?.kind === 'plusMinus'
    ? curveOf(formula('y^2 = u', { u: exact(maths('u^2', { u: right.operand })) }))
    : null;
}

const isFunction: Reader = either(
  ofPairs((pairs) => pairsExercise(pairs, false)),
  (givens) => {
    const curve = takeBothSigns(givens) ?? takeCurve(givens);
    const isOfY = givens.question.facts.some(
      ({ term, said }) => term === 'isFunction' && /x as|of y/i.test(said),
    );
    return curve && !isOfY ? equationExercise(curve.equation, curve.letters) : null;
  },
);

function wayIn(said: string): Way {
  return /increas/i.test(said) ? 1 : -1;
}

const CLAIMS: readonly (readonly [Term, Reader])[] = [
  ['areInverses', inversePair],
  ['inverse', inversePair],
  [
    'oneToOne',
    either(
      ofPairs((pairs) => pairsExercise(pairs, true)),
      ofFunction(oneToOneExercise),
    ),
  ],
  ['isFunction', isFunction],
  [
    'hasParity',
    ofFunction((subject, _, { said }) => parityExercise(subject, /even/i.test(said) ? 'even' : 'odd')),
  ],
  ['trend', ofFunction((subject, _, { said }) => overallTrendExercise(subject, wayIn(said)))],
];

/** The facts of "determine whether …" or "show that …", each tested. */
export function readClaims(givens: Givens): Exercise | null {
  const isWhether = givens.alsoAsks('whether').length > 0;
  if (
    Object.keys(definitionsIn(givens.question.givens)).length === 2 &&
    isWhether &&
    givens.alsoAsks('inverse').length > 0
  )
    return inversePair(givens);
  const [first, ...others] = CLAIMS.flatMap(([term, read]) => {
    const [fact, another] = givens.facts(term);
    if (!fact) return [];
    const own = new Givens(givens.question);
    const exercise =
      another && another.said !== fact.said && term !== 'isFunction' && term !== 'oneToOne'
        ? null
        : read(own, fact);
    for (const item of own.taken) givens.taken.add(item);
    if (!exercise) givens.taken.delete(fact);
    return exercise ?? [];
  }).reverse();
  if (!first) return null;
  return others.length > 0 ? titled('Relations and functions', [first, ...others]) : first;
}
