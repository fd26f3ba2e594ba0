import type { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  isExpression,
  relation,
  sameTree,
  type Statement,
} from '@algebra-photo-solver/notation';
import type { Value } from '../../answers/answer';
import { decimalTree } from '../../answers/values';
import { numberTree } from '../../core/numbers';
import { magnitudeOf, toPlaces } from '../../core/rounding';
import { contains } from '../../core/shape';
import { rationalOf } from '../../toolkit';
import type { Givens } from '../givens';

const MOST_PLACES = 10;
const FEWEST_FIGURES = 4;

/** A decimal where it ends soon enough, and otherwise a fraction with its decimal beside it. */
export function everydayValue(value: Rational): Value {
  const digits = value.toDecimalText();
  if (digits !== null && digits.replace(/^[-0.]+|\./g, '').length <= MOST_PLACES + 2)
    return { exact: numberTree(value, true) };
  const places = Math.max(2, FEWEST_FIGURES - 1 - magnitudeOf(value));
  return {
    exact: numberTree(value),
    decimal: { tree: decimalTree(toPlaces(value, places)), isRounded: true },
  };
}

/** "6/4 = 3/2", or just 3/2 where there is nothing to work out. */
export function equalling(working: Expression, value: Expression): Statement {
  return sameTree(working, value) ? value : relation(working, '=', value);
}

/** Null unless each is a plain rational number. */
export function rationalsOf(trees: readonly Statement[]): Rational[] | null {
  const values = trees.map((tree) =>
    isExpression(tree) && !contains(tree, ({ kind }) => kind === 'percent') ? rationalOf(tree) : null,
  );
  return values.includes(null) ? null : (values as Rational[]);
}

/** One list, as in "3, 4 and 5". A number that stands anywhere else is no part of it. */
export function takeList(givens: Givens): Expression[] | null {
  const { text } = givens.question;
  const pieces = givens.takeAll('list', 'number', 'letter', 'expression');
  const joins =
    text.match(/(?:[\d)²³%]|(?<![a-z]{2})[a-z]|\d[a-z]+),? and (?=[-−($£€₹√.π]|\d|[a-z](?![a-z]{2})|sqrt)/g)
      ?.length ?? 0;
  if (pieces.length > joins + 1 || pieces.some((piece) => piece.kind === 'list' && piece.continues))
    return null;
  const items = pieces.flatMap((piece) => (piece.kind === 'list' ? piece.items : [piece]));
  return items.length > 0 && items.every(isExpression) ? items : null;
}
