import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, negate, number, power, product } from '@algebra-photo-solver/notation';
import { hasDecimal, numberTree, numberValue } from '../../core/numbers';
import { unsigned } from '../../core/shape';
import { exponentValue, fromParts, isImaginaryUnit, ONE, partsOf, toThe } from '../../core/term';
import { raising } from '../details/arithmetic';
import { detailed, move, type Simplifier } from '../engine/rule';
import { isEven } from '../engine/signs';

const MOST_FACTORS_WRITTEN_OUT = 4;

/** x^0 → 1, x^1 → x, 1^x → 1 and |x|^2 → x^2 */
export const trivialPower: Simplifier = ({ node }, { complex }) => {
  if (node.kind !== 'power') return null;
  const exponent = exponentValue(node);
  if (exponent?.isZero()) return [move('zeroExponent', ONE)];
  if (exponent?.isOne()) return [move('firstPower', node.base)];
  const base = numberValue(node.base);
  if (base?.isOne() && !exponent?.isInteger()) return [move('powerOfOne', ONE)];
  if (base?.isZero() && exponent?.isInteger() === false)
    return [move('evaluatePower', number(0), [node, number(0)])];
  if (complex || node.base.kind !== 'call' || node.base.name !== 'abs') return null;
  return exponent && isEven(exponent.numerator)
    ? [move('evenPowerOfAbsolute', power(node.base.argument, node.exponent))]
    : null;
};

/** i^2 → -1, and i^7 → -i */
export const powerOfI: Simplifier = ({ node }) => {
  const exponent = node.kind === 'power' && isImaginaryUnit(node.base) && exponentValue(node);
  if (!exponent || !exponent.isInteger()) return null;
  const left = ((exponent.numerator % 4n) + 4n) % 4n;
  const size: Expression = isEven(left) ? ONE : node.base;
  return [move(exponent.equals(Rational.TWO) ? 'iSquared' : 'powerOfI', left < 2n ? size : negate(size))];
};

/** (2/3)^(-2) → (3/2)^2 */
export const flipFraction: Simplifier = ({ node }) => {
  const exponent = node.kind === 'power' && unsigned(node.base).kind === 'fraction' && exponentValue(node);
  if (!exponent || !exponent.isNegative()) return null;
  const { negative, above, below } = partsOf(node.base);
  return [
    move('flipFraction', toThe(fromParts({ negative, above: below, below: above }), exponent.negate())),
  ];
};

/** 2^3 → 8 */
export const evaluatePower: Simplifier = ({ node }) => {
  if (node.kind !== 'power') return null;
  const [base, exponent] = [numberValue(node.base), exponentValue(node)];
  if (!base || !exponent?.isInteger() || exponent.isNegative()) return null;
  const result = numberTree(base.power(exponent.numerator), hasDecimal(node.base));
  const times = exponent.toNumber();
  const factors =
    times > MOST_FACTORS_WRITTEN_OUT ? [] : [product(new Array<Expression>(times).fill(node.base), true)];
  return [
    detailed(move('evaluatePower', result, [node, ...factors, result]), () =>
      times > 2 ? raising(base, times, hasDecimal(node.base)) : [],
    ),
  ];
};
