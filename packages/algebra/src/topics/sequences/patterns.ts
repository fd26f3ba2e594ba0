import { factorialOf, Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  factorial,
  fraction,
  negate,
  number,
  power,
  product,
  relation,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import { fromPolynomial } from '../../core/convert';
import { hasDecimal, numberTree, numeralValue } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { factorsOf, unsigned } from '../../core/shape';
import { type Found, ONE } from '../../plane/maths';
import { plus } from '../../plane/writing';
import { aside, type Step } from '../../steps/step';
import { rationalOf } from '../../toolkit';
import { type Naming, termName } from './naming';
import { SEQUENCES as RULES } from './rules';
import { timesPower } from './sequence';

type Values = readonly Rational[];
interface Search {
  readonly n: string;
  readonly decimals: boolean;
  /** A formula must fit this many more terms than it has free numbers. */
  readonly spare: number;
}
/** A formula for the values, or null where they are not of its kind. */
type Pattern = (values: Values, search: Search) => Found<Expression> | null;

function between(values: Values, gap: (after: Rational, before: Rational) => Rational): Rational[] {
  return values.slice(1).map((value, place) => gap(value, values[place] as Rational));
}

function differences(values: Values): Rational[] {
  return between(values, (after, before) => after.subtract(before));
}

function ratios(values: Values): Rational[] {
  return values.some((value) => value.isZero())
    ? []
    : between(values, (after, before) => after.divide(before));
}

/** The one value of them all, if it is seen often enough to trust. */
function repeated(values: Values, { spare }: Search): Rational | null {
  const [first] = values;
  return first && values.length > spare && values.every((value) => value.equals(first)) ? first : null;
}

function listOf(values: Values, { decimals }: Search): Extract<Step['shown'], { kind: 'list' }> {
  return {
    kind: 'list',
    items: values.map((value) => numberTree(value, decimals)),
    braces: false,
    continues: false,
  };
}

function polynomial(coefficients: Values, { n, decimals }: Search): Expression {
  return fromPolynomial(Polynomial.fromCoefficients(n, coefficients), { decimals });
}

function shifted(by: number, search: Search): Expression {
  return polynomial([Rational.of(by), Rational.ONE], search);
}

const linear: Pattern = (values, search) => {
  const slope = repeated(differences(values), search);
  if (!slope) return null;
  const value = polynomial([(values[0] as Rational).subtract(slope), slope], search);
  return {
    value,
    steps: [
      slope.isZero()
        ? aside(RULES.constant, value)
        : aside(RULES.linear, value, listOf(values, search), slope),
    ],
  };
};

/** 2^(n + 1) rather than 4 × 2^(n - 1), where the first value is itself a power of the ratio. */
function powersFrom(first: Rational, ratio: Rational, search: Search): Expression {
  const tree = (value: Rational): Expression => numberTree(value, search.decimals);
  const start = [1, 2, 3].find((exponent) => ratio.power(exponent).equals(first));
  return timesPower(start ? ONE : tree(first), tree(ratio), shifted((start ?? 0) - 1, search));
}

const exponential: Pattern = (values, search) => {
  const ratio = repeated(ratios(values), search);
  if (!ratio) return null;
  const value = powersFrom(values[0] as Rational, ratio, search);
  return { value, steps: [aside(RULES.exponential, value, listOf(values, search), ratio)] };
};

const quadratic: Pattern = (values, search) => {
  const firsts = differences(values);
  const second = repeated(differences(firsts), search);
  if (!second) return null;
  const lead = second.multiply(Rational.HALF);
  const rest = values.map((value, place) => value.subtract(lead.multiply(Rational.of((place + 1) ** 2))));
  const slope = differences(rest)[0] as Rational;
  const constant = (rest[0] as Rational).subtract(slope);
  const square = polynomial([Rational.ZERO, Rational.ZERO, lead], search);
  const rows = listOf(values, search).items.map((term, place) => [
    term,
    listOf(firsts, search).items[place - 1] ?? '',
    place > 1 ? numberTree(second, search.decimals) : '',
  ]);
  const halved: Step = {
    ...aside(RULES.secondDifferences, square, second),
    layout: { kind: 'table', rows: [['Term', 'Difference', 'Second difference'], ...rows] },
  };
  const remainder = aside(
    RULES.linearRest,
    polynomial([constant, slope], search),
    square,
    listOf(rest, search),
    slope.isZero(),
  );
  return {
    value: polynomial([constant, slope, lead], search),
    steps: slope.isZero() && constant.isZero() ? [halved] : [halved, remainder],
  };
};

function fitsAll(values: Values, at: (place: number) => bigint): boolean {
  return values.every((value, place) => value.equals(Rational.of(at(place))));
}

function powersOfPlace(exponent: 2 | 3): Pattern {
  return (values, search) => {
    const start = [0, 1, 2, 3, 4, 5].find((base) =>
      fitsAll(values, (place) => BigInt(base + place) ** BigInt(exponent)),
    );
    const value = power(shifted((start ?? 0) - 1, search), number(exponent));
    return start === undefined
      ? null
      : {
          value,
          steps: [aside(RULES.powers, value, listOf(values, search), exponent === 2 ? 'squares' : 'cubes')],
        };
  };
}

const factorials: Pattern = (values, search) => {
  const start = [0, 1, 2].find((base) => fitsAll(values, (place) => factorialOf(base + place)));
  const value = factorial(shifted((start ?? 0) - 1, search));
  return start === undefined || values.length < 4
    ? null
    : { value, steps: [aside(RULES.factorials, value, listOf(values, search))] };
};

/** 1, 3, 7, 15 is 2^n - 1. */
const shiftedPowers: Pattern = (values, search) => {
  const gaps = differences(values);
  const ratio = repeated(ratios(gaps), search);
  if (!ratio?.isInteger() || ratio.isOne()) return null;
  const first = (gaps[0] as Rational).divide(ratio.subtract(Rational.ONE));
  const value = sum([
    powersFrom(first, ratio, search),
    ...plus(numberTree((values[0] as Rational).subtract(first), search.decimals)),
  ]);
  return { value, steps: [aside(RULES.shiftedPowers, value, ratio)] };
};

const PATTERNS = [
  linear,
  exponential,
  powersOfPlace(2),
  powersOfPlace(3),
  quadratic,
  factorials,
  shiftedPowers,
];

function simplePattern(values: Values, search: Search): Found<Expression> | null {
  return PATTERNS.reduce<Found<Expression> | null>(
    (found, pattern) => found ?? pattern(values, search),
    null,
  );
}

/** Numerators and denominators as they were written, since 2/4 may be left unreduced to show the pattern. */
function fractionPattern(terms: readonly Expression[], search: Search): Found<Expression> | null {
  const parts = terms.map((term) =>
    (term.kind === 'fraction' ? [term.numerator, term.denominator] : [term, ONE]).map(numeralValue),
  );
  if (parts.flat().includes(null) || !terms.some(({ kind }) => kind === 'fraction')) return null;
  const [top, bottom] = [0, 1].map((side) =>
    simplePattern(
      parts.map((pair) => pair[side] as Rational),
      search,
    ),
  );
  if (!top || !bottom) return null;
  const steps = [
    ...top.steps.map((each, at) => (at === 0 ? { ...each, before: { rule: RULES.tops, about: [] } } : each)),
    ...bottom.steps.map((each, at) =>
      at === 0 ? { ...each, before: { rule: RULES.bottoms, about: [] } } : each,
    ),
  ];
  return { steps, value: fraction(top.value, bottom.value) };
}

/** 2, 2, 8/3, 4, 32/5 is 2^n/n, with its fractions reduced. */
function overPlace(values: Values, search: Search): Found<Expression> | null {
  const tops = values.map((value, place) => value.multiply(Rational.of(place + 1)));
  const top = values.length > 4 ? simplePattern(tops, search) : null;
  return (
    top && {
      steps: [aside(RULES.timesPlace, listOf(tops, search)), ...top.steps],
      value: fraction(top.value, variable(search.n)),
    }
  );
}

function withSigns(sign: Expression, size: Expression): Expression {
  if (size.kind === 'fraction' && !numeralValue(size))
    return fraction(withSigns(sign, size.numerator), size.denominator);
  return rationalOf(size)?.isOne()
    ? sign
    : product(
        [sign, ...(size.kind === 'product' && !size.explicit ? [size] : factorsOf(size))],
        size.kind !== 'sum',
      );
}

function patternOf(terms: readonly Expression[], values: Values, search: Search): Found<Expression> | null {
  return simplePattern(values, search) ?? fractionPattern(terms, search) ?? overPlace(values, search);
}

/** 2, 3, 5, 8 has equal second differences, but each term is also the sum of the two before. */
export function couldBeFibonacci(values: Values): boolean {
  return values
    .slice(2)
    .every((value, place) => value.equals((values[place] as Rational).add(values[place + 1] as Rational)));
}

/** The simplest formula that gives listed numbers, with terms to spare. Null rather than a guess. */
export function generalTermFor(
  terms: readonly Expression[],
  naming: Naming,
  isQuadratic: boolean,
): Found<Expression> | null {
  const values = terms.flatMap((term) => rationalOf(term) ?? []);
  if (
    values.length < Math.max(terms.length, isQuadratic ? 3 : 4) ||
    (!isQuadratic && couldBeFibonacci(values))
  )
    return null;
  const search = { n: naming.index, decimals: terms.some(hasDecimal), spare: isQuadratic ? 0 : 1 };
  const concluded = (found: Found<Expression> | null): Found<Expression> | null =>
    found && {
      ...found,
      steps: [...found.steps, aside(RULES.together, relation(termName(naming), '=', found.value))],
    };
  if (isQuadratic) return concluded(quadratic(values, search));
  const alternates = ratios(values).length > 0 && ratios(values).every((ratio) => ratio.isNegative());
  const isAllNegative = values.every((value) => value.isNegative());
  const plain =
    alternates || isAllNegative ? simplePattern(values, search) : patternOf(terms, values, search);
  const sizes =
    !plain &&
    (alternates || isAllNegative) &&
    patternOf(
      terms.map(unsigned),
      values.map((value) => value.abs()),
      search,
    );
  if (!sizes) return concluded(plain);
  if (isAllNegative) return concluded({ ...sizes, value: negate(sizes.value) });
  const sign = power(number(-1), shifted(values[0]?.isNegative() ? 0 : 1, search));
  return concluded({
    steps: [aside(RULES.signs, sign), ...sizes.steps],
    value: withSigns(sign, sizes.value),
  });
}
