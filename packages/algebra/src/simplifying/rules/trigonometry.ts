import { Rational } from '@algebra-photo-solver/calculator';
import {
  call,
  childrenOf,
  constant,
  degrees,
  type Expression,
  fraction,
  type FunctionName,
  mapChildren,
  negate,
  number,
  root,
  sum,
} from '@algebra-photo-solver/notation';
import { approximationOf, signOf } from '../../core/constants';
import { scaled } from '../../core/convert';
import { FAULTS, NoValue } from '../../core/faults';
import { numberValue } from '../../core/numbers';
import { divisorOf, hasVariable, unsigned } from '../../core/shape';
import { ONE, signed, termOf } from '../../core/term';
import { move, type Simplifier } from '../engine/rule';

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
export const evaluateTrigonometry: Simplifier = ({ node }, { radians = false }) => {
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

const INVERTED: Partial<Record<FunctionName, FunctionName>> = { asin: 'sin', acos: 'cos', atan: 'tan' };

/** asin(1/2) → 30°, or π/6 in radians. */
export const evaluateInverse: Simplifier = ({ node }, { radians = false }) => {
  const ratio = node.kind === 'call' && INVERTED[node.name];
  if (!ratio || hasVariable(node)) return null;
  const measured = approximationOf(call(node.name, node.argument));
  if (!measured) return null;
  const size = Math.round(measured.value);
  const isSpecial = Math.abs(size) % 90 in SINES && Math.abs(measured.value - size) < 1e-9;
  if (!isSpecial || signOf(sum([call(ratio, number(size)), negate(node.argument)])) !== 0) return null;
  const angle = radians
    ? scaled(Rational.of(size, 180), [constant('pi')])
    : signed(size < 0, degrees(number(Math.abs(size))));
  return [move('inverseAngle', angle, radians)];
};

/** 180° - 2 × 35° → 180° - (2 × 35)°, and 180° - 70° → (180 - 70)° */
export const gatherDegrees: Simplifier = ({ node }) => {
  if (node.kind === 'degrees' && node.operand.kind === 'negate')
    return [move('rearrange', negate(degrees(node.operand.operand)))];
  if (node.kind !== 'sum' && node.kind !== 'product' && node.kind !== 'fraction' && node.kind !== 'divide')
    return null;
  const parts = childrenOf(node);
  const angles = parts.filter((part) => unsigned(part).kind === 'degrees');
  const scalesOne =
    angles.length === 1 &&
    angles[0] !== divisorOf(node) &&
    parts.every((part) => part === angles[0] || numberValue(part));
  if (!(node.kind === 'sum' ? angles.length === parts.length : scalesOne)) return null;
  const bare = (part: Expression): Expression =>
    part.kind === 'degrees' ? part.operand : part.kind === 'negate' ? mapChildren(part, bare) : part;
  return [move('gatherDegrees', degrees(mapChildren(node, bare)))];
};
