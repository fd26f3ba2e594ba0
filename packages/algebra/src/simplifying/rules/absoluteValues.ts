import { call, type Expression, fraction, negate, sum } from '@algebra-photo-solver/notation';
import { signOf } from '../../core/constants';
import { raised } from '../../core/convert';
import { hasDecimal, numberTree, numberValue } from '../../core/numbers';
import { rootOf } from '../../core/roots';
import { baseOf, contains, hasVariable, insideBars, keyOf } from '../../core/shape';
import { fromParts, fromTerm, isImaginaryUnit, partsOf, productOf, signed, termOf } from '../../core/term';
import { move, type Simplifier } from '../engine/rule';

/** |3 - 4i| → √(3^2 + (-4)^2) */
function modulusOf(complex: Expression): Expression {
  const terms = complex.kind === 'sum' ? complex.terms : [complex];
  const isImaginary = (term: Expression): boolean => partsOf(term).above.some(isImaginaryUnit);
  const withoutI = (term: Expression): Expression => {
    const parts = partsOf(term);
    return fromParts({ ...parts, above: parts.above.filter((factor) => !isImaginaryUnit(factor)) });
  };
  const parts = [terms.filter((term) => !isImaginary(term)), terms.filter(isImaginary).map(withoutI)];
  return rootOf(sum(parts.map((part) => raised(sum(part), 2))), 2);
}

/** |-3| → 3, |1 - √2| → -(1 - √2), and |-2x^2y| → 2x^2|y| */
export const simplifyAbsoluteValue: Simplifier = ({ node }, { signs, radians }) => {
  const argument = insideBars(node);
  if (!argument) return null;
  const value = numberValue(argument);
  if (value) return [move('absoluteValue', numberTree(value.abs(), hasDecimal(node)))];
  if (contains(argument, isImaginaryUnit)) {
    const modulus = modulusOf(argument);
    return hasVariable(argument) || contains(modulus, isImaginaryUnit) ? null : [move('modulus', modulus)];
  }
  const sign = signs.isNonNegative(argument)
    ? 1
    : signs.isNonPositive(argument)
      ? -1
      : hasVariable(argument)
        ? null
        : signOf(argument, radians);
  if (sign !== null)
    return [
      sign < 0
        ? move('absoluteOfNegative', negate(argument), argument)
        : move('dropBars', argument, argument),
    ];
  const { coefficient, above, below } = termOf(argument);
  const hasKnownSign = (factor: Expression): boolean =>
    signs.isNonNegative(factor) || signs.isNonPositive(factor);
  if (coefficient.isOne() && below.length === 0 && !above.some(hasKnownSign)) return null;
  const side = (factors: readonly Expression[]): Expression[] => {
    const barred = factors.filter((factor) => !hasKnownSign(factor));
    return [
      ...factors.filter(hasKnownSign).map((factor) => signed(!signs.isNonNegative(factor), factor)),
      ...(barred.length > 0 ? [call('abs', productOf(barred))] : []),
    ];
  };
  return [
    move(
      'splitAbsolute',
      fromTerm({ coefficient: coefficient.abs(), above: side(above), below: side(below) }, hasDecimal(node)),
    ),
  ];
};

/** |x||y| → |xy|, and |x^3|/|x| → |x^3/x| */
export const mergeAbsoluteValues: Simplifier = ({ node }) => {
  if (node.kind !== 'product' && node.kind !== 'fraction') return null;
  const { negative, above, below } = partsOf(node);
  const inside = (factors: readonly Expression[]): Expression[] =>
    factors.flatMap((factor) => insideBars(factor) ?? []);
  const [tops, bottoms] = [inside(above), inside(below)];
  const basesOf = (factors: readonly Expression[]): string[] =>
    partsOf(productOf(factors)).above.map((factor) => keyOf(baseOf(factor)));
  const divides = basesOf(tops).some((base) => base !== '1' && basesOf(bottoms).includes(base));
  if (!divides && (tops.length < 2 || tops.some(({ kind }) => kind === 'sum'))) return null;
  const merged = call('abs', divides ? fraction(productOf(tops), productOf(bottoms)) : productOf(tops));
  const outside = (factors: readonly Expression[]): Expression[] =>
    factors.filter((factor) => !insideBars(factor));
  return [
    move(
      'mergeAbsolute',
      fromParts({ negative, above: [...outside(above), merged], below: divides ? outside(below) : below }),
    ),
  ];
};
