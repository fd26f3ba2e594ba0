import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  nodesOf,
  number,
  power,
  print,
  product,
} from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { hasDecimal, HUNDRED, TEN, numberTree, numberValue } from '../../core/numbers';
import { magnitudeOf } from '../../core/rounding';
import { unsigned } from '../../core/shape';
import { type Line, simplifySteps } from '../../simplifying/simplify';
import { signed } from '../../core/term';

const PLACE_NAMES = [
  'tenths',
  'hundredths',
  'thousandths',
  'ten-thousandths',
  'hundred-thousandths',
  'millionths',
];

function mixedTree(value: Rational): Expression {
  const { numerator, denominator } = value.abs();
  if (denominator === 1n || numerator < denominator) return numberTree(value);
  const [whole, left] = [numerator / denominator, numerator % denominator];
  return signed(value.isNegative(), {
    kind: 'mixed',
    whole: `${whole}`,
    numerator: `${left}`,
    denominator: `${denominator}`,
  });
}

/** A problem with decimals is answered in them, and so is 17 ÷ 5, which has no fraction to keep to. */
export function callsForDecimal(problem: Expression): boolean {
  const kinds = nodesOf(problem).map(({ kind }) => kind);
  const isPlain = kinds.every((kind) => ['number', 'sum', 'negate', 'product', 'divide'].includes(kind));
  return hasDecimal(problem) || (isPlain && kinds.includes('divide'));
}

/** 7/3 → 2 1/3 */
export function toMixedNumber(tree: Expression): Line[] {
  const value = unsigned(tree).kind === 'fraction' && numberValue(tree);
  const expression = value && mixedTree(value);
  const mixed = expression && unsigned(expression);
  if (!value || !expression || !mixed || mixed.kind !== 'mixed') return [];
  const explanation = `Write it as a mixed number: ${mixed.denominator} goes into ${value.abs().numerator} ${mixed.whole === '1' ? 'once' : `a total of ${mixed.whole} times`}, with ${mixed.numerator} left over.`;
  return [{ expression, explanation }];
}

/** 3/8 → 0.375; nothing where the decimal would never end. */
export function toDecimal(tree: Expression): Line[] {
  const value = unsigned(tree).kind === 'fraction' && numberValue(tree);
  if (!value || value.toDecimalText() === null) return [];
  const explanation = `A fraction bar means division: divide ${value.abs().numerator} by ${value.denominator} to get the decimal.`;
  return [{ expression: numberTree(value, true), explanation }];
}

/** 0.35 → 35/100 → 7/20 */
export function toFraction(tree: Expression): Line[] {
  const body = unsigned(tree);
  const [whole = '', decimals] = body.kind === 'number' ? body.digits.split('.') : [];
  if (decimals === undefined) return [];
  const place = 10n ** BigInt(decimals.length);
  const expression = signed(body !== tree, fraction(number(BigInt(whole + decimals)), number(place)));
  const name = PLACE_NAMES[decimals.length - 1];
  const reason = name
    ? `The last digit is in the ${name} place`
    : `There are ${decimals.length} decimal places`;
  return [
    { expression, explanation: `${reason}, so write the digits over ${place}.` },
    ...simplifySteps(expression),
  ];
}

/** 42.5% → 42.5/100, for a fraction to be reduced from. */
export function percentAsFraction(tree: Expression): Line[] {
  const body = unsigned(tree);
  if (body.kind !== 'percent' || body.operand.kind !== 'number') return [];
  const over = (top: Expression, bottom: bigint): Expression =>
    signed(body !== tree, fraction(top, number(bottom)));
  const [whole = '', decimals = ''] = body.operand.digits.split('.');
  const scale = 10n ** BigInt(decimals.length);
  const cleared = over(number(BigInt(whole + decimals)), 100n * scale);
  return [
    {
      expression: over(body.operand, 100n),
      explanation: 'Percent means per hundred, so write the number over 100.',
    },
    ...(scale > 1n
      ? [
          {
            expression: cleared,
            explanation: `Multiply the top and the bottom by ${scale} to clear the decimal.`,
          },
        ]
      : []),
    ...simplifySteps(cleared),
  ];
}

/** 0.18 → 18%, and 1/3 → 33 1/3% */
export function toPercent(tree: Expression): Line[] {
  const value = numberValue(tree);
  if (!value) return [];
  const size = value.multiply(HUNDRED).abs();
  const ends = size.toDecimalText() !== null;
  const operand = ends ? numberTree(size, true) : mixedTree(size);
  const how = ends
    ? 'Multiply by 100, which moves the decimal point two places to the right, and add the percent sign.'
    : `Multiply by 100 and add the percent sign. The decimal would never end, so keep ${print(numberTree(size))} exact.`;
  return [
    ...toDecimal(tree),
    { expression: signed(value.isNegative(), { kind: 'percent', operand }), explanation: how },
  ];
}

/** 0.00045 → 4.5 × 10^(-4) */
export function toScientific(tree: Expression): Line[] {
  const value = numberValue(tree);
  if (!value || value.isZero() || value.toDecimalText() === null)
    throw new Decline('unsupported', `${print(tree)} cannot be written exactly in scientific notation.`);
  const exponent = magnitudeOf(value);
  const leading = numberTree(value.abs().divide(TEN.power(exponent)), true);
  const scaled = product([leading, power(number(10), numberTree(Rational.of(exponent)))], true);
  const places = `${Math.abs(exponent)} ${Math.abs(exponent) === 1 ? 'place' : 'places'}`;
  const explanation =
    exponent === 0
      ? 'The number is already between 1 and 10, so the power of 10 is 0.'
      : `Move the decimal point ${places} to the ${exponent < 0 ? 'right' : 'left'} to get a number between 1 and 10. The exponent ${exponent} moves it back.`;
  return [...toDecimal(tree), { expression: signed(value.isNegative(), scaled), explanation }];
}
