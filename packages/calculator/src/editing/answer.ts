import {
  constant,
  fraction,
  mapChildren,
  number,
  parseCalculation,
  print,
  product,
  type Expression,
} from '@algebra-photo-solver/notation';
import { simplestInput, type Calculation } from '../calculate';
import type { Display } from '../display';
import type { AngleMode } from '../evaluation/pass';

/** A previous result. It looks like its ten digits, and stands for its exact value. */
export interface Answer extends Display {
  /** Input that gives the value in `angle` mode. It refers to no other answer, so a tape row stands alone. */
  readonly input: string;
  readonly angle: AngleMode;
}

/** An exact form is used in place of a shorter expression up to this length. */
const SHORT_INPUT = 40;
const TO_RADIANS = fraction(constant('pi'), number(180));
const TO_DEGREES = fraction(number(180), constant('pi'));

export function usesAngles(expression: string): boolean {
  return /sin|cos|tan|°/i.test(expression);
}

export function answerOf(expression: string, angle: AngleMode, calculation: Calculation): Answer {
  const { decimal, fraction, exact } = calculation;
  const isAllDigits = exact?.factor === null && exact.coefficient.toDecimalText() === decimal;
  const simplest = isAllDigits && !expression.includes('/') ? decimal : simplestInput(calculation);
  const isShort = simplest !== null && simplest.length <= Math.max(SHORT_INPUT, expression.length);
  return { decimal, fraction, angle, input: isShort ? simplest : expression };
}

function convertAngles(node: Expression, from: AngleMode): Expression {
  const converted = mapChildren(node, (child) => convertAngles(child, from));
  const [there, back] = from === 'deg' ? [TO_RADIANS, TO_DEGREES] : [TO_DEGREES, TO_RADIANS];
  if (converted.kind === 'degrees')
    return from === 'deg' ? converted.operand : product([converted.operand, TO_RADIANS], true);
  if (converted.kind !== 'call' || !usesAngles(converted.name)) return converted;
  if (converted.name.startsWith('a')) return product([converted, back], true);
  return { ...converted, argument: product([converted.argument, there], true) };
}

/** Input that gives the answer's value in this mode: sin(1) from degrees is sin(1 × π/180) in radians. */
export function answerInput(answer: Answer, angle: AngleMode): string {
  if (answer.angle === angle || !usesAngles(answer.input)) return answer.input;
  const parsed = parseCalculation(answer.input);
  return parsed.ok ? print(convertAngles(parsed.tree, answer.angle)) : answer.input;
}
