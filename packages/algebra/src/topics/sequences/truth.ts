// The check's own view of a sequence: it walks from term to term, and uses none of the steps' formulas.
import {
  choose,
  type Expression,
  negate,
  number,
  power,
  product,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import { allOf, type Given, rightIf, sameValue, signOf } from '../../check/kit';
import { Undecided } from '../../check/undecided';
import { maths } from '../../plane/maths';
import type { Verdict } from '../../types';
import type { Clues, Kind } from './clues';
import { integerOf, placesFrom, withTerms } from './naming';
import { formulaAt, type Recursive, recursionAt, type Sequence } from './sequence';

const LONGEST_WALK = 400;
/** Enough places to tell any two formulas of a course apart. */
export const TRIED_PLACES = [1, 2, 3, 4, 5, 6, 7, 10, 15];

export interface Truth {
  term(place: number): Expression;
  sum(count: number): Expression;
  /** Holds the walked terms of a recursive sequence, so it is read after them. */
  given(): Given;
}

function walker(
  { recursion, seeds }: Recursive,
  index: string,
  values: Record<string, Expression>,
): Truth['term'] {
  const nameAt = (place: number): string => `term ${place}`;
  const termAt = (place: number): Expression => {
    if (place < seeds[0].place || place > LONGEST_WALK) throw new Undecided();
    values[nameAt(place)] ??=
      seeds.find((seed) => seed.place === place)?.value ?? recursionAt(recursion, index, place, termAt);
    return variable(nameAt(place));
  };
  return termAt;
}

export function truthOf({ law, naming: { index } }: Sequence, conditions: Given = {}): Truth {
  const values: Record<string, Expression> = {};
  const walk = law.kind === 'recursive' ? walker(law, index, values) : null;
  const term = (place: number): Expression => {
    if (law.kind === 'explicit') return formulaAt(law.formula, index, place);
    if (law.kind === 'recursive') return (walk as Truth['term'])(place);
    const { first, step } = law;
    const isNear = place >= 1 && place <= LONGEST_WALK;
    const steps = isNear ? new Array<Expression>(place - 1).fill(step) : null;
    if (law.kind === 'geometric') return product([first, ...(steps ?? [power(step, number(place - 1))])]);
    return sum([first, ...(steps ?? [product([number(place), step]), negate(step)])]);
  };
  const total = (count: number): Expression => {
    if (law.kind === 'arithmetic')
      return maths('na + kd', {
        n: number(count),
        a: law.first,
        k: count > 1 ? choose('combinations', number(count), number(2)) : number(0),
        d: law.step,
      });
    if (count > LONGEST_WALK) throw new Undecided();
    if (law.kind !== 'geometric') return sum(placesFrom(1, count).map(term));
    return product([
      law.first,
      sum(placesFrom(0, count).map((exponent) => power(law.step, number(exponent)))),
    ]);
  };
  return { term, sum: total, given: () => ({ ...conditions, values }) };
}

export function hasValue(truth: Truth, tree: Expression, value: Expression): Verdict {
  return sameValue(tree, value, truth.given());
}

/** Whether each term is the arithmetic or geometric mean of its neighbours. */
export function areInProgression(kind: Kind, terms: readonly Expression[], given: Given = {}): Verdict {
  if (kind === 'geometric' && terms.some((term) => signOf(term, given) === 0)) return 'wrong';
  const join = kind === 'arithmetic' ? sum : product;
  const verdicts = terms.slice(2).map((last, place) => {
    const [first, middle] = terms.slice(place) as [Expression, Expression];
    return sameValue(join([first, last]), join([middle, middle]), given);
  });
  return allOf(verdicts);
}

/** Whether the second term follows from the first by this difference or ratio. */
function hasStep(kind: Kind, truth: Truth, step: Expression): Verdict {
  return hasValue(truth, truth.term(2), (kind === 'arithmetic' ? sum : product)([truth.term(1), step]));
}

export function converges(ratio: Expression, given: Given = {}): Verdict {
  const sign = signOf(maths('1 - r^2', { r: ratio }), given);
  return sign === null ? 'unknown' : rightIf(sign > 0);
}

/** Whether a sequence, with this many terms if that is known, is all that the clues say. */
export function fitsClues(sequence: Sequence, clues: Clues, count: number | null): Verdict {
  const truth = truthOf(sequence);
  const { kind, step, total, ending, naming, sumFormula, recursion } = clues;
  const isTerm = (place: number, value: Expression): Verdict => hasValue(truth, truth.term(place), value);
  const isSum = (place: number, value: Expression): Verdict => hasValue(truth, truth.sum(place), value);
  const verdicts = [
    ...clues.listed.map((value, at) => isTerm(at + 1, value)),
    ...clues.terms.map(({ place, value }) => isTerm(place, value)),
    ...clues.sums.map(({ place, value }) => isSum(place, value)),
    ...clues.links.map((link) => {
      const { sides } = withTerms(link, ({ place }) => truth.term(integerOf(place) ?? 1));
      return hasValue(truth, ...(sides as [Expression, Expression]));
    }),
    ...clues.formulas
      .slice(Number(sequence.law.kind === 'explicit'))
      .flatMap((each) => TRIED_PLACES.map((place) => isTerm(place, formulaAt(each, naming.index, place)))),
    ...(sumFormula
      ? TRIED_PLACES.map((place) => isSum(place, formulaAt(sumFormula, naming.index, place)))
      : []),
    ...(recursion && sequence.law.kind !== 'recursive'
      ? placesFrom(3, 6).map((place) =>
          isTerm(place, recursionAt(recursion, naming.index, place, truth.term)),
        )
      : []),
    ...(count === null ? [] : ending.map((value, at) => isTerm(count - ending.length + 1 + at, value))),
    ...(total && count !== null ? [isSum(count, total)] : []),
  ];
  if (kind === 'arithmetic' || kind === 'geometric') {
    verdicts.push(areInProgression(kind, placesFrom(1, 6).map(truth.term), truth.given()));
    if (step) verdicts.push(hasStep(kind, truth, step));
  }
  if (total && clues.isInfinite) {
    const ratio = maths('b/a', { a: truth.term(1), b: truth.term(2) });
    verdicts.push(
      converges(ratio),
      hasValue(truth, total, maths('a + rs', { a: truth.term(1), r: ratio, s: total })),
    );
  }
  return allOf(verdicts);
}
