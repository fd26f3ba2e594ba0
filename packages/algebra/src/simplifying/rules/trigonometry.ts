import { Rational } from '@algebra-photo-solver/calculator';
import {
  call,
  type Expression,
  fraction,
  type FunctionName,
  negate,
  number,
  root,
} from '@algebra-photo-solver/notation';
import { FAULTS, NoValue } from '../../core/faults';
import { ONE, signed, termOf } from '../../core/term';
import { move, type Rule } from '../engine/rule';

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

const RECIPROCALS: Partial<Record<FunctionName, FunctionName>> = { sec: 'cos', csc: 'sin', cot: 'tan' };

/** The angle in whole degrees from 0 up to 360, and whether it was written in radians. */
function angleOf(argument: Expression, radians: boolean): { degrees: number; inRadians: boolean } | null {
  if (argument.kind === 'degrees') return angleOf(argument.operand, false);
  if (argument.kind === 'negate' && argument.operand.kind === 'degrees')
    return angleOf(negate(argument.operand.operand), false);
  const { coefficient, above, below } = termOf(argument);
  const hasPi = above.length === 1 && above[0]?.kind === 'constant' && above[0].name === 'pi';
  if (below.length > 0 || (!hasPi && (above.length > 0 || (radians && !coefficient.isZero())))) return null;
  const degrees = hasPi ? coefficient.multiply(Rational.of(180)) : coefficient;
  return degrees.isInteger()
    ? { degrees: Number(((degrees.numerator % 360n) + 360n) % 360n), inRadians: hasPi || radians }
    : null;
}

/** sin(30) → 1/2, and cos(3π/4) → -√2/2 */
export const evaluateTrigonometry: Rule = ({ node }, { radians = false }) => {
  const ratio = node.kind === 'call' && (RECIPROCALS[node.name] ?? node.name);
  if (ratio !== 'sin' && ratio !== 'cos' && ratio !== 'tan') return null;
  if (node.kind !== 'call') return null;
  const angle = angleOf(node.argument, radians);
  if (!angle) return null;
  const turned = (angle.degrees + (ratio === 'cos' ? 90 : 0)) % 360;
  const reference = Math.min(turned % 180, 180 - (turned % 180));
  const isPole = ratio === node.name ? ratio === 'tan' && reference === 90 : reference === 0;
  if (isPole)
    throw new NoValue(node, FAULTS.tangent, angle.inRadians, node.name === 'csc' || node.name === 'cot');
  if (!(reference in SINES)) return null;
  if (node.name === 'cot')
    return [move('reciprocalRatio', fraction(call('cos', node.argument), call('sin', node.argument)))];
  if (ratio !== node.name) return [move('reciprocalRatio', fraction(ONE, call(ratio, node.argument)))];
  const size = (ratio === 'tan' ? TANGENTS : SINES)[reference];
  const negative = reference > 0 && (ratio === 'tan' ? turned % 180 > 90 : turned > 180);
  return size ? [move('specialAngle', signed(negative, size), angle.inRadians)] : null;
};
