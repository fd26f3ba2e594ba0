import { Rational } from '@algebra-photo-solver/calculator';
import {
  call,
  type Expression,
  print,
  product,
  type Relation,
  relation,
} from '@algebra-photo-solver/notation';
import { raised } from '../../core/convert';
import { keyOf } from '../../core/shape';
import { withReplaced } from '../../core/substitute';
import { signed } from '../../core/term';
import { formula, maths, ONE } from '../../plane/maths';
import { rationalOf } from '../../toolkit';
import { basicOf, type Ratio, type RatioName, ratiosIn, RECIPROCAL, tidyAngle } from './angles';

/** An expression after some identities have been used on it. */
export interface Rewritten {
  readonly tree: Expression;
  readonly identities: readonly Relation[];
}

const SQUARES: Readonly<Record<RatioName, string>> = {
  sin: '1 - cos(u)^2',
  cos: '1 - sin(u)^2',
  sec: '1 + tan(u)^2',
  csc: '1 + cot(u)^2',
  tan: 'sec(u)^2 - 1',
  cot: 'csc(u)^2 - 1',
};
const MULTIPLES: Readonly<Record<string, readonly string[]>> = {
  sin2: ['2sin(u)cos(u)'],
  cos2: ['1 - 2sin(u)^2', '2cos(u)^2 - 1', 'cos(u)^2 - sin(u)^2'],
  tan2: ['2tan(u)/(1 - tan(u)^2)'],
  sin3: ['3sin(u) - 4sin(u)^3'],
  cos3: ['4cos(u)^3 - 3cos(u)'],
};
const BY_SINE_AND_COSINE: Readonly<Partial<Record<RatioName, string>>> = {
  tan: 'sin(u)/cos(u)',
  cot: 'cos(u)/sin(u)',
  sec: '1/cos(u)',
  csc: '1/sin(u)',
};

function swapping(tree: Expression, swaps: readonly (readonly [Expression, Expression])[]): Rewritten {
  return {
    tree: withReplaced(tree, (node) => swaps.find(([old]) => keyOf(old) === keyOf(node))?.[1]),
    identities: swaps.map(([old, fresh]) => relation(old, '=', fresh)),
  };
}

/** sin(x)^2 as 1 - cos(x)^2, in higher powers too. */
export function withoutSquare(tree: Expression, ratio: Ratio): Rewritten[] {
  const square = maths(SQUARES[ratio.name], { u: ratio.argument });
  const rewritten = withReplaced(tree, (node) => {
    const times =
      node.kind === 'power' && keyOf(node.base) === keyOf(ratio) ? rationalOf(node.exponent)?.toNumber() : 0;
    return times && times > 1
      ? product([...(times % 2 === 1 ? [ratio] : []), raised(square, Math.floor(times / 2))])
      : null;
  });
  return rewritten === tree
    ? []
    : [{ tree: rewritten, identities: [relation(raised(ratio, 2), '=', square)] }];
}

/** Each way to write the ratio of a double or triple angle with those of `u`. */
export function withoutMultiple(tree: Expression, ratio: Ratio, u: Expression): Rewritten[] {
  const times = rationalOf(tidyAngle(maths('a/u', { a: ratio.argument, u })));
  return (MULTIPLES[`${ratio.name}${times}`] ?? []).map((text) =>
    swapping(tree, [[ratio, maths(text, { u })]]),
  );
}

function withoutMultiples(tree: Expression): Rewritten[] {
  const ratios = ratiosIn(tree);
  const angles = [...new Map(ratios.map(({ argument }) => [keyOf(argument), argument])).values()];
  return ratios.flatMap((ratio) => angles.flatMap((u) => withoutMultiple(tree, ratio, u)));
}

export function inSinesAndCosines(tree: Expression): Rewritten[] {
  const swaps = ratiosIn(tree).flatMap((ratio) => {
    const text = BY_SINE_AND_COSINE[ratio.name];
    return text ? [[ratio, maths(text, { u: ratio.argument })] as const] : [];
  });
  return swaps.length > 0 ? [swapping(tree, swaps)] : [];
}

/** Cosine and secant ignore the sign of their angle, and the other ratios pass it on. */
function withoutNegativeAngle(tree: Expression, ratio: Ratio): Rewritten[] {
  const { name, argument } = ratio;
  if (argument.kind !== 'negate') return [];
  return [swapping(tree, [[ratio, signed(basicOf(name) !== 'cos', call(name, argument.operand))]])];
}

function withoutReciprocal(tree: Expression, ratio: Ratio): Rewritten[] {
  const partner = call(RECIPROCAL[ratio.name], ratio.argument);
  const isPaired =
    ['csc', 'sec', 'cot'].includes(ratio.name) &&
    ratiosIn(tree).some((other) => keyOf(other) === keyOf(partner));
  return isPaired ? [swapping(tree, [[ratio, maths('a/b', { a: ONE, b: partner })]])] : [];
}

/** Pairs of terms that are one ratio, or one product, in the angles a and b; s is their sum and d their difference. */
const PAIRS = [
  'sin(a)cos(b) + cos(a)sin(b) = sin(s)',
  'sin(a)cos(b) - cos(a)sin(b) = sin(d)',
  'cos(a)cos(b) - sin(a)sin(b) = cos(s)',
  'cos(a)cos(b) + sin(a)sin(b) = cos(d)',
  'sin(a) + sin(b) = 2sin(p)cos(q)',
  'sin(a) - sin(b) = 2cos(p)sin(q)',
  'cos(a) + cos(b) = 2cos(p)cos(q)',
  'cos(b) - cos(a) = 2sin(p)sin(q)',
];

/** An identity's left side may be taken out of a sum where, with the right multiple, that leaves no ratio behind. */
function byPairs(tree: Expression): Rewritten[] {
  const angles = [...new Map(ratiosIn(tree).map(({ argument }) => [keyOf(argument), argument])).values()];
  const [first, second = first, third] = angles;
  if (!first || !second || third) return [];
  const [a, b] = print(tidyAngle(maths('a - b', { a: first, b: second }))).startsWith('-')
    ? [second, first]
    : [first, second];
  const [s, d, p, q] = ['a + b', 'a - b', '(a + b)/2', '(a - b)/2'].map((text) =>
    tidyAngle(maths(text, { a, b })),
  ) as [Expression, Expression, Expression, Expression];
  const rest = withReplaced(tree, (node) => (ratiosIn(node)[0] === node ? maths('0') : null));
  return (a === b ? ['sin(a)cos(a) = sin(s)/2'] : PAIRS).flatMap((text) => {
    const identity = formula(text, { a, b, s, d, p, q });
    const [left, right] = identity.sides as [Expression, Expression];
    const times = tidyAngle(maths('(t - r)/l', { t: tree, r: rest, l: left }));
    if (ratiosIn(times).length > 0) return [];
    const scaled = rationalOf(times)?.equals(Rational.ONE) ? right : product([times, right]);
    const constant = tidyAngle(rest);
    return [
      {
        tree: rationalOf(constant)?.isZero() ? scaled : { kind: 'sum', terms: [scaled, constant] },
        identities: [identity],
      },
    ];
  });
}

/** Every identity that fits, in the order that a class would try them. */
export function rewritings(tree: Expression): Rewritten[] {
  const ratios = ratiosIn(tree);
  return [
    ...ratios.flatMap((ratio) => withoutNegativeAngle(tree, ratio)),
    ...ratios.flatMap((ratio) => withoutSquare(tree, ratio)),
    ...withoutMultiples(tree),
    ...ratios.flatMap((ratio) => withoutReciprocal(tree, ratio)),
    ...byPairs(tree),
    ...inSinesAndCosines(tree),
  ];
}

/** The identities, in turn, that leave only sines and cosines of the angle `u`, as far as they can. */
export function towardsOneAngle(tree: Expression, u: Expression): Rewritten[] {
  const [next] = [
    ...ratiosIn(tree).flatMap((ratio) => withoutNegativeAngle(tree, ratio)),
    ...inSinesAndCosines(tree),
    ...ratiosIn(tree).flatMap((ratio) => withoutMultiple(tree, ratio, u)),
  ];
  return next ? [next, ...towardsOneAngle(next.tree, u)] : [];
}
