import { gcd } from '@algebra-photo-solver/calculator';
import {
  constant,
  type Expression,
  fraction,
  nodesOf,
  number,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { fromFactors, fromPolynomial, raised, scaled, toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { type Factorization, factorize } from '../../core/factorize';
import { hasDecimal, numberTree, numberValue } from '../../core/numbers';
import { indexOf, rootOf } from '../../core/roots';
import { hasBars, hasVariable, insideBars, opposite, termsOf, unsigned } from '../../core/shape';
import { exponentValue, fromTerm, isOne, partsOf, signed, termOf } from '../../core/term';
import { fact, type Step } from '../../steps/step';
import { factorTreeOf, primeProduct } from '../details/factors';
import { detailed, move, type Move, type Simplifier } from '../engine/rule';
import { Signs } from '../engine/signs';
import { SIMPLIFY } from '../rulebook';
import { completing, multiplied, powerName, type Radicand, radicandOf, withTimes } from './radicand';

interface Radical extends Radicand {
  readonly index: number;
}

/** Null while a negative exponent is still to be moved. */
function radicalOf(node: Expression): Radical | null {
  const index = indexOf(node);
  if (node.kind !== 'root' || index === null) return null;
  const { above, below } = partsOf(node.radicand);
  if ([...above, ...below].some((factor) => exponentValue(factor)?.isNegative())) return null;
  const radicand = radicandOf(node.radicand);
  return radicand && { ...radicand, index };
}

/** √(-12) → i√12 */
export const imaginaryRoot: Simplifier = ({ node }, { complex, signs }) => {
  if (!complex || node.kind !== 'root' || node.radicand.kind !== 'negate') return null;
  const index = indexOf(node);
  if (index === null || index % 2 === 1 || !signs.isNonNegative(node.radicand.operand)) return null;
  if (index > 2) throw new Decline('unsupported', 'Only square roots of negative numbers are supported.');
  const size = opposite(node.radicand);
  return [move('imaginaryRoot', isOne(size) ? constant('i') : product([constant('i'), rootOf(size, 2)]))];
};

/** √49 → 7, and root(3, -8/27) → -2/3 */
export const perfectRoot: Simplifier = ({ node }) => {
  const index = indexOf(node);
  if (node.kind !== 'root' || index === null) return null;
  if (index === 1 || (index === 2 && node.index)) return [move('rearrange', rootOf(node.radicand, index))];
  const value = numberValue(node.radicand)?.root(index);
  if (!value) return null;
  const result = numberTree(value, hasDecimal(node));
  return [move('perfectRoot', result, [node, result], [raised(result, index), node.radicand])];
};

/** √(√x) → root(4, x) */
export const nestedRoot: Simplifier = ({ node }) => {
  if (node.kind !== 'root' || node.radicand.kind !== 'root') return null;
  const [outer, inner] = [indexOf(node), indexOf(node.radicand)];
  if (!outer || !inner) return null;
  const result = rootOf(node.radicand.radicand, outer * inner);
  return [move('nestedRoot', result, [product([number(outer), number(inner)], true), number(outer * inner)])];
};

function takenOut({ above, index }: Radical, signs: Signs, negative = false): Expression {
  return multiplied(
    withTimes(above, (times) => Math.floor(times / index)),
    negative,
    index % 2 === 0 ? signs : undefined,
  );
}

/** What a student would expect to see between bars, had its sign not been known. */
function sparedBars(radical: Radical): Expression | null {
  const barred = nodesOf(takenOut(radical, new Signs(false)))
    .map(insideBars)
    .find(Boolean);
  return barred && hasVariable(barred) ? barred : null;
}

const MOST_BRANCHES = 8;

function showingPrimes(radicand: Expression, index: number): Step[] {
  const whole = termOf(radicand).coefficient.abs().numerator;
  const primes = primeProduct(whole);
  if (primes.kind === 'number') return [];
  const shown = fact(SIMPLIFY.groupPrimes, number(whole), primes, whole, index, powerName(index));
  const layout = factorTreeOf(whole);
  return [layout.rows.length > 1 && layout.rows.length <= MOST_BRANCHES ? { layout, ...shown } : shown];
}

/** √(3/5) → √(15/25) → √15/√25 → √15/5 */
export const rootOfFraction: Simplifier = ({ node }, { signs }) => {
  const radical = radicalOf(node);
  if (!radical || radical.below.length === 0) return null;
  const { index, negative, above, below } = radical;
  const missing = completing(below, index);
  const perfect = withTimes(below, (times) => Math.ceil(times / index) * index);
  const [top, bottom] = [multiplied([...above, ...missing], negative), multiplied(perfect)];
  const denominator = takenOut({ ...radical, above: perfect }, signs);
  const moves = [
    move('splitRoot', fraction(rootOf(top, index), rootOf(bottom, index))),
    move(
      hasBars(denominator) ? 'takeRootWithBars' : 'takeRoot',
      fraction(rootOf(top, index), denominator),
      [rootOf(bottom, index), denominator],
      null,
    ),
  ];
  if (missing.length === 0) return moves;
  const completed = rootOf(signed(negative, fraction(unsigned(top), bottom)), index);
  return [move('completeDenominator', completed, multiplied(missing), powerName(index)), ...moves];
};

/** root(4, 9x^2) → √(3|x|) */
function lowerIndex({ index, negative, above }: Radical, signs: Signs): Move[] | null {
  const common = Number(above.reduce((found, { times }) => gcd(found, BigInt(times)), BigInt(index)));
  if (common === 1 || negative) return null;
  const radicand = multiplied(
    withTimes(above, (times) => times / common),
    false,
    common % 2 === 0 ? signs : undefined,
  );
  return [move('lowerIndex', rootOf(radicand, index / common), `${common}`)];
}

/** √(50x^2) → √(25x^2 × 2) → 5|x|√2 */
export const simplifyRoot: Simplifier = ({ node }, { signs }) => {
  const radical = radicalOf(node);
  if (node.kind !== 'root' || !radical || radical.below.length > 0) return null;
  const { index, negative, above } = radical;
  const signComesOut = negative && index % 2 === 1;
  const perfect = withTimes(above, (times) => times - (times % index));
  const rest = multiplied(
    withTimes(above, (times) => times % index),
    negative && !signComesOut,
  );
  if (perfect.length === 0) {
    return signComesOut
      ? [move('oddRootOfNegative', signed(true, rootOf(rest, index)))]
      : lowerIndex(radical, signs);
  }
  const [inside, outside] = [multiplied(perfect, signComesOut), takenOut(radical, signs, signComesOut)];
  const rule = hasBars(outside) ? 'takeRootWithBars' : 'takeRoot';
  const spared = sparedBars(radical);
  if (isOne(rest)) return [move(rule, outside, [node, outside], spared)];
  const term = termOf(outside);
  return [
    detailed(
      move('findPerfectFactor', rootOf(product([inside, rest], true), index), inside, powerName(index)),
      () => showingPrimes(node.radicand, index),
    ),
    move(
      rule,
      fromTerm({ ...term, above: [...term.above, rootOf(rest, index)] }),
      [rootOf(inside, index), outside],
      spared,
    ),
  ];
};

/** 8 - 4x is 4(2 - x) under a root, and not -4(x - 2). */
function withSignInside({ content, factors }: Factorization): Expression {
  const turned =
    content.isNegative() &&
    factors.find(
      ({ base, power }) => power % 2 === 1 && base.terms.some(({ coefficient }) => coefficient.isNegative()),
    );
  if (!turned) return fromFactors({ content, factors });
  const brackets = factors.map((factor) => {
    const tree = fromPolynomial(factor.base);
    const terms = termsOf(tree).map(opposite);
    const isPositive = (term: Expression): boolean => term.kind !== 'negate';
    return raised(
      factor === turned
        ? sum([...terms.filter(isPositive), ...terms.filter((term) => !isPositive(term))])
        : tree,
      factor.power,
    );
  });
  return scaled(content.negate(), brackets);
}

/** √(x^2 + 2x + 1) → √((x + 1)^2), where a factor can then come out. */
export const factorRadicand: Simplifier = ({ node }, { brief }) => {
  if (brief || node.kind !== 'root' || node.radicand.kind !== 'sum' || !hasVariable(node.radicand))
    return null;
  const polynomial = hasDecimal(node) ? null : toPolynomial(node.radicand);
  const factored = polynomial && { ...node, radicand: withSignInside(factorize(polynomial)) };
  const radical = factored && radicalOf(factored);
  return radical?.above.some(({ times }) => times >= radical.index) && factored
    ? [move('factorRadicand', factored)]
    : null;
};
