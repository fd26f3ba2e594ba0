import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, number, print, root } from '@algebra-photo-solver/notation';
import { NoValue } from '../../core/decline';
import { move, type Rule } from '../engine/rule';
import { signed, termOf } from '../../core/term';

const half = (numerator: Expression): Expression => fraction(numerator, number(2));
const ROOT_THREE = root(number(3));
const SINES: Readonly<Record<number, Expression>> = {
  0: number(0),
  30: half(number(1)),
  45: half(root(number(2))),
  60: half(ROOT_THREE),
  90: number(1),
};
const TANGENTS: Readonly<Record<number, Expression>> = {
  0: number(0),
  30: fraction(ROOT_THREE, number(3)),
  45: number(1),
  60: ROOT_THREE,
};

/** The angle in whole degrees from 0 up to 360, and whether it was written with π. */
function angleOf(argument: Expression, radians: boolean): { degrees: number; hasPi: boolean } | null {
  const { coefficient, above, below } = termOf(argument);
  const hasPi = above.length === 1 && above[0]?.kind === 'constant' && above[0].name === 'pi';
  if (below.length > 0 || (!hasPi && (above.length > 0 || (radians && !coefficient.isZero())))) return null;
  const degrees = hasPi ? coefficient.multiply(Rational.of(180)) : coefficient;
  return degrees.isInteger() ? { degrees: Number(((degrees.numerator % 360n) + 360n) % 360n), hasPi } : null;
}

/** sin(30) → 1/2, and cos(3π/4) → -√2/2 */
export const evaluateTrigonometry: Rule = ({ node }, { radians = false }) => {
  if (node.kind !== 'call' || node.name === 'ln' || node.name === 'abs') return null;
  const angle = angleOf(node.argument, radians);
  if (!angle) return null;
  const turned = (angle.degrees + (node.name === 'cos' ? 90 : 0)) % 360;
  const reference = Math.min(turned % 180, 180 - (turned % 180));
  const unit = angle.hasPi || radians ? 'radians' : 'degrees';
  if (node.name === 'tan' && reference === 90) {
    throw new NoValue(
      'Undefined',
      `In ${unit}, ${print(node)} is undefined, because the cosine that it divides by is zero.`,
    );
  }
  const size = (node.name === 'tan' ? TANGENTS : SINES)[reference];
  const negative = reference > 0 && (node.name === 'tan' ? turned % 180 > 90 : turned > 180);
  return size ? [move('specialAngle', signed(negative, size), unit)] : null;
};
