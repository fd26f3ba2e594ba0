import { Rational } from '@algebra-photo-solver/calculator';
import {
  call,
  type Expression,
  type ExpressionOf,
  fraction,
  log,
  negate,
  number,
  power,
  print,
  product,
} from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { numberTree } from '../../core/numbers';
import { hasVariable, keyOf, termsOf } from '../../core/shape';
import { type Line, replaceParts } from '../line';
import { ALL_REALS, listed, type Move, move, NO_SOLUTION, type Rewrite, rewrite } from '../moves';
import { joinTerms, multiplied, splitTerm, writeTerm } from '../terms';
import { compare, isZero, rationalOf, realSign } from '../values';
import { subtractTerms } from './balance';
import { type PowerForm, powerFormOf, shareBase, writePowerForm } from './commonBase';

export type Power = ExpressionOf<'power'>;

/** A power with the unknown only in its exponent. (2^x)^3 counts as 2^(3x). */
export function exponentialOf(line: Line, tree: Expression): Power | null {
  if (tree.kind !== 'power') return null;
  if (!line.has(tree.base)) return line.has(tree.exponent) ? tree : null;
  const inner = exponentialOf(line, tree.base);
  return inner && { ...inner, exponent: multiplied(tree.exponent, inner.exponent) };
}

/** A factor of one side: a power, or a constant with a null exponent. */
interface Factor {
  readonly base: Expression;
  readonly exponent: Expression | null;
  readonly isBelow: boolean;
}

/** Null unless the side is a product or quotient of exponentials and constants. Its sign is left out. */
function factorsIn(line: Line, side: Expression): Factor[] | null {
  const { coefficient, above, below } = splitTerm(side);
  const constant = (written: Expression, isBelow: boolean): Factor => ({
    base: written,
    exponent: null,
    isBelow,
  });
  if (!line.has(side))
    return [
      constant(
        coefficient.isNegative() ? writeTerm({ coefficient: coefficient.abs(), above, below }) : side,
        false,
      ),
    ];
  const factors = [...above, ...below].flatMap((written, at) => {
    const isBelow = at >= above.length;
    const parts = exponentialOf(line, written);
    return parts
      ? [{ base: parts.base, exponent: parts.exponent, isBelow }]
      : line.has(written)
        ? []
        : [constant(written, isBelow)];
  });
  if (factors.length < above.length + below.length) return null;
  return coefficient.abs().isOne() ? factors : [constant(numberTree(coefficient.abs()), false), ...factors];
}

/** The base as written if everything is a whole power of it, otherwise the largest one that will do. */
function chooseBase(factors: readonly Factor[], forms: readonly PowerForm[]): PowerForm {
  const base = forms.find((form) => form.base !== null)?.base ?? null;
  const fits = (exponent: Rational): boolean =>
    exponent.isInteger() &&
    !exponent.isZero() &&
    forms.every((form) => form.exponent.divide(exponent).isInteger());
  const written = forms.filter((_, at) => factors[at]?.exponent).map((form) => form.exponent);
  const common = forms.reduce((found, form) => found.gcd(form.exponent), Rational.ZERO);
  return { base, exponent: (base === 'e' ? undefined : [...written, common].find(fits)) ?? Rational.ONE };
}

function sameBaseMoves(line: Line, sides: readonly Factor[][]): Move[] | null {
  const factors = sides.flat();
  const forms = factors.flatMap((factor) => powerFormOf(factor.base) ?? []);
  if (forms.length < factors.length || !shareBase(forms)) return null;
  const chosen = chooseBase(factors, forms);
  const base = writePowerForm(chosen);
  const timesOf = (factor: Factor): Rational =>
    (forms[factors.indexOf(factor)] ?? chosen).exponent.divide(chosen.exponent);
  const exponentOf = (factor: Factor): Expression =>
    factor.exponent ? multiplied(numberTree(timesOf(factor)), factor.exponent) : numberTree(timesOf(factor));
  const powersIn = (side: readonly Factor[], isBelow: boolean): Expression[] =>
    side.filter((factor) => factor.isBelow === isBelow).map((factor) => power(base, exponentOf(factor)));
  const rewritten = sides.map((side) => {
    const [top, bottom] = [product(powersIn(side, false), true), powersIn(side, true)];
    return bottom.length > 0 ? fraction(top, product(bottom, true)) : top;
  });
  const exponents = sides.map((side) =>
    joinTerms(side.map((factor) => (factor.isBelow ? negate(exponentOf(factor)) : exponentOf(factor)))),
  );
  const facts = factors.flatMap((factor) => {
    const asPower = power(base, numberTree(timesOf(factor)));
    const isAlready = keyOf(factor.base) === keyOf(factor.exponent ? base : asPower);
    return isAlready ? [] : [`${print(factor.base)} = ${print(asPower)}`];
  });
  const combined = line.withSides(...exponents.map((exponent) => power(base, exponent)));
  const rules = [
    ...(sides.some((side) => powersIn(side, false).length > 1)
      ? ['add the exponents to multiply powers']
      : []),
    ...(factors.some((factor) => factor.isBelow) ? ['subtract the exponents to divide powers'] : []),
  ];
  return [
    ...(facts.length > 0
      ? [
          move(
            line.withSides(...rewritten),
            `Write both sides as powers of ${print(base)}, using ${listed([...new Set(facts)])}`,
          ),
        ]
      : []),
    ...(rules.length > 0 ? [move(combined, `With the same base, ${listed(rules)}`)] : []),
    move(line.withSides(...exponents), 'The bases are the same, so the exponents must be equal'),
  ];
}

function isE(tree: Expression): boolean {
  return tree.kind === 'constant' && tree.name === 'e';
}

function logarithmMoves(line: Line, sides: readonly Factor[][]): Move[] {
  const powers = sides.flat().filter((factor) => factor.exponent);
  const isTen = (base: Expression): boolean => rationalOf(base)?.equals(Rational.of(10)) ?? false;
  const isCommon = powers.every(({ base }) => isTen(base));
  const logOf = (argument: Expression): Expression => (isCommon ? log(argument) : call('ln', argument));
  const isOwnBase = isCommon ? isTen : isE;
  const termOf = ({ base, exponent, isBelow }: Factor): Expression => {
    const size = !exponent ? logOf(base) : isOwnBase(base) ? exponent : multiplied(exponent, logOf(base));
    return isBelow ? negate(size) : size;
  };
  const expanded = line.withSides(...sides.map((side) => joinTerms(side.map(termOf))));
  const undone = `The ${isCommon ? 'common' : 'natural'} logarithm undoes a power of ${isCommon ? '10' : 'e'}, leaving the exponent`;
  const isProduct = sides.some((side) => side.length > 1);
  const rule = `${isProduct ? 'Split the logarithm of a product into a sum, and bring' : 'Bring'} each exponent down in front: ln(a^n) = n × ln(a)`;
  const moves = [
    move(
      line.withSides(...line.sides.map(logOf)),
      `Take the ${isCommon ? 'common' : 'natural'} logarithm of both sides`,
      ' to reach the exponent',
    ),
    move(
      expanded,
      !isProduct && powers.every(({ base }) => isOwnBase(base))
        ? undone
        : powers.length > 1
          ? rule
          : rule.replace('each', 'the'),
    ),
  ];
  const [only] = powers;
  if (!line.isolated || !only?.exponent || isProduct || isOwnBase(only.base)) return moves;
  const divided = line.withSides(only.exponent, fraction(logOf(line.right), logOf(only.base)));
  return [...moves, move(divided, `Divide both sides by ${print(logOf(only.base))}`)];
}

/** 4^x = 8 becomes 2x = 3; where no base is shared, 2^x = 3^(x + 1) becomes x ln 2 = (x + 1) ln 3. */
export function equatePowers(line: Line): Rewrite | null {
  const [left, right] = line.sides.map((side) => factorsIn(line, side));
  if (!left || !right || line.blocks.length === 0) return null;
  for (const { base, exponent } of [...left, ...right]) {
    if (!exponent || hasVariable(base)) continue;
    if (realSign(base) !== 1)
      throw new Decline('unsupported', 'The base of an exponential must be positive.');
    if (compare(base, number(1)) !== 0) continue;
    const ones = replaceParts(line.relation, (node) =>
      node.kind === 'power' && node.base === base ? base : null,
    );
    return rewrite(move(ones, 'Every power of 1 is 1'));
  }
  const constantsOnly = (side: Expression): Expression =>
    replaceParts(line.withSides(side), (node) => (exponentialOf(line, node) ? number(1) : null)).sides[0] ??
    side;
  const [first = null, second = null] = line.sides.map((side) => realSign(constantsOnly(side)));
  if (first === 0 && second === 0) return rewrite(move(ALL_REALS, 'Both sides are always 0'));
  if (first !== null && second !== null && first !== second) {
    const reason = `A power of a positive number is always positive, so ${print(line.left)} cannot equal ${print(line.right)}`;
    return rewrite(move(NO_SOLUTION, reason));
  }
  if (first === -1) {
    const positive = line.sides.map((side) => multiplied(number(-1), side));
    return rewrite(move(line.withSides(...positive), 'Multiply both sides by -1'));
  }
  const sides = [left, line.has(line.right) ? right : [{ base: line.right, exponent: null, isBelow: false }]];
  const isPowerOfE = sides.flat().every(({ base }) => powerFormOf(base)?.base === 'e');
  const isLone = line.isolated?.kind === 'power' && isE(line.isolated.base);
  return rewrite(
    ...((isLone && !isPowerOfE ? null : sameBaseMoves(line, sides)) ?? logarithmMoves(line, sides)),
  );
}

/** 2^x - 4^(x - 1) = 0 becomes 2^x = 4^(x - 1). */
export function separatePowers(line: Line): Rewrite | null {
  const terms = termsOf(line.left);
  const isPair =
    isZero(line.right) &&
    terms.length === 2 &&
    terms.every((term) => line.has(term) && factorsIn(line, term));
  const moved =
    isPair &&
    subtractTerms(
      line,
      [terms.find((term) => term.kind === 'negate') ?? terms[1] ?? line.left],
      ' to get one power on each side',
    );
  return moved ? rewrite(moved) : null;
}
