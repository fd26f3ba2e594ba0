import {
  call,
  childrenOf,
  constant,
  type Expression,
  fraction,
  log,
  nodesOf,
  number,
  power,
  product,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { fromPolynomial, type Ratio, toPolynomial, toRatio } from '../../core/convert';
import { numberTree } from '../../core/numbers';
import { plotOf } from '../../figure/plotter';
import { exact, ONE, ZERO } from '../../plane/maths';
import type { ExpressionStep } from '../../steps/step';
import { compare, completedSquare, rationalOf, realSign, substitute, toNumber } from '../../toolkit';

/** One thing done to `inner`, which gives `outer`. `by` is the number added, the factor, the exponent or the base. */
export interface Layer {
  readonly kind: 'shift' | 'scale' | 'power' | 'abs' | 'exponential' | 'logarithm';
  readonly by: Expression;
  readonly inner: Expression;
  readonly outer: Expression;
}

/** A formula as a ratio of polynomials, with layers round it from the inside out: 3 - √(x² - 4) has three. */
export interface Layered {
  readonly letter: string;
  readonly core: Expression;
  /** The core in lowest terms. */
  readonly ratio: Ratio;
  readonly layers: readonly Layer[];
}

/** A number, or ±Infinity. */
export type Bound = Expression | number;

const MINUS_ONE = number(-1);
/** How near a place, and how far out, the sign of a part is read. */
const NEAR = 1e-6;
const FAR = 1e6;

function isBase(base: Expression): boolean {
  return realSign(base) === 1 && compare(base, ONE) !== 0;
}

/** The outermost layer or two, where the letter is in only one part of a node. */
function peeled(outer: Expression, letter: string): Layer[] | null {
  const parts = childrenOf(outer);
  const [inner, another] = parts.filter((part) => variablesOf(part).includes(letter));
  if (!inner || another) return null;
  const rest = parts.filter((part) => part !== inner);
  const one = (kind: Layer['kind'], by: Expression, isAllowed = true): Layer[] | null =>
    isAllowed ? [{ kind, by, inner, outer }] : null;
  const other = product(rest);
  switch (outer.kind) {
    case 'sum':
      return one('shift', sum(rest));
    case 'negate':
      return one('scale', MINUS_ONE);
    case 'product':
      return one('scale', other, Boolean(realSign(other)));
    case 'fraction':
    case 'divide': {
      if (!realSign(other)) return null;
      if (inner === parts[0]) return one('scale', fraction(ONE, other));
      if (rationalOf(other)?.isOne()) return one('power', MINUS_ONE);
      const flipped = fraction(ONE, inner);
      return [
        { kind: 'power', by: MINUS_ONE, inner, outer: flipped },
        { kind: 'scale', by: other, inner: flipped, outer },
      ];
    }
    case 'power':
      return inner === outer.base
        ? one('power', other, rationalOf(other)?.isZero() === false)
        : one('exponential', other, isBase(other));
    case 'root':
      return one('power', fraction(ONE, outer.index ?? number(2)), inner === outer.radicand);
    case 'log':
      return one('logarithm', outer.base ?? number(10), inner === outer.argument);
    case 'call':
      return outer.name === 'abs' ? one('abs', ONE) : one('logarithm', constant('e'), outer.name === 'ln');
    default:
      return null;
  }
}

/** Null where it is of another kind, as x + √x is. */
export function layered(formula: Expression, letter: string): Layered | null {
  const layers: Layer[] = [];
  let core = formula;
  for (let next; (toPolynomial(core)?.degree() ?? 2) > 1 && (next = peeled(core, letter));) {
    layers.unshift(...next);
    core = next[0]?.inner ?? core;
  }
  const ratio = toRatio(core);
  return ratio && { letter, core, ratio, layers };
}

/** What a layer makes of a bound. `side` is the sign of the values that approach it. */
function through({ kind, by }: Layer, bound: Bound, side: number): Bound {
  const isEndless = typeof bound === 'number';
  const isZero = !isEndless && realSign(bound) === 0;
  switch (kind) {
    case 'shift':
      return isEndless ? bound : exact(sum([bound, by]));
    case 'scale':
      return isEndless ? bound * (realSign(by) ?? NaN) : exact(product([by, bound], true));
    case 'abs':
      return isEndless ? Infinity : exact(call('abs', bound));
    case 'exponential':
      return isEndless ? (bound * compare(by, ONE) > 0 ? Infinity : ZERO) : exact(power(by, bound));
    case 'logarithm':
      if (isEndless || isZero) return compare(by, ONE) * (isZero ? -Infinity : Infinity);
      return exact(by.kind === 'constant' && by.name === 'e' ? call('ln', bound) : log(bound, by));
    case 'power': {
      const exponent = rationalOf(by);
      if (!isEndless && !isZero) return exact(raisedTo(bound, by));
      const keepsSign = (exponent?.numerator ?? 0n) % 2n !== 0n;
      return isEndless === exponent?.isNegative() ? ZERO : (keepsSign ? side : 1) * Infinity;
    }
  }
}

/** As a root where it is one, so that 5 gives √5. */
function raisedTo(base: Expression, by: Expression): Expression {
  const exponent = rationalOf(by);
  if (!exponent || exponent.isInteger()) return power(base, exact(by));
  const index = exponent.denominator === 2n ? null : number(exponent.denominator);
  return power({ kind: 'root', index, radicand: base }, number(exponent.numerator));
}

function limitOfCore(
  { ratio: { numerator, denominator }, letter }: Layered,
  place: Bound,
  side: number,
): Bound {
  if (typeof place === 'number') {
    const excess = numerator.degree() - denominator.degree();
    if (excess > 0) return side * Infinity;
    return excess < 0
      ? ZERO
      : numberTree(numerator.leadingCoefficient().divide(denominator.leadingCoefficient()));
  }
  const [top = ZERO, bottom = ONE] = [numerator, denominator].map((polynomial) =>
    exact(substitute(fromPolynomial(polynomial), { [letter]: place })),
  );
  return realSign(bottom) === 0 ? side * Infinity : exact(fraction(top, bottom));
}

/** What the core and then each layer approach, as the input nears a place from below (-1) or above (1). */
export function limitsAt(form: Layered, place: Bound, from: -1 | 1): Bound[] {
  const input = typeof place === 'number' ? Math.sign(place) * FAR : toNumber(place) + from * NEAR;
  // A value too small for a float keeps its sign as ±0.
  const signOf = (part: Expression): number => {
    const value = plotOf(part, {})(input);
    return value < 0 || Object.is(value, -0) ? -1 : 1;
  };
  const limits = [limitOfCore(form, place, signOf(form.core))];
  for (const layer of form.layers)
    limits.push(through(layer, limits[limits.length - 1] as Bound, signOf(layer.inner)));
  return limits;
}

export function compareBounds(a: Bound, b: Bound): number {
  if (typeof a !== 'number' && typeof b !== 'number') return compare(a, b);
  const [first = 0, second = 0] = [a, b].map((bound) => (typeof bound === 'number' ? Math.sign(bound) : 0));
  return Math.sign(first - second);
}

/** The steps that complete the square, where a quadratic has its letter more than once. */
export function withLetterOnce(formula: Expression): readonly ExpressionStep[] {
  const isSpread = nodesOf(formula).filter(({ kind }) => kind === 'variable').length > 1;
  return isSpread && toPolynomial(formula)?.degree() === 2 ? completedSquare(exact(formula)) : [];
}
