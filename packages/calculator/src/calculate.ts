import { parseCalculation, type Expression, type Fault as ParseFault } from '@algebra-photo-solver/notation';
import { displayOf, type Display } from './display';
import { evaluate } from './evaluation/evaluate';
import { IMPRECISE, type AngleMode, type Pass } from './evaluation/pass';
import { isModest } from './evaluation/range';
import { isExact, rationalOf, signOf, toBall, type Value } from './evaluation/value';
import { type Fault, NoValue } from './faults';
import { ballToNumber, floorLog2, widthLog2 } from './numbers/ball';
import { exactText, type Exact } from './numbers/exact';
import type { Rational } from './numbers/rational';

/** Enough to prove an identity of some three hundred functions, or a few that cancel thousands of digits. */
const FULL_WORK = 120_000_000;
/** Enough for an identity of a few functions, and little enough to spend on every key. */
const LIVE_WORK = 2_500_000;
const DOUBLE_BITS = 56;
/** Every result must be valid input, and this would not be. */
const ROUNDED_OUT_OF_RANGE = '×10^1000';

/** Without a result, both formats hold the error's text. */
export interface Calculation extends Display {
  readonly fault: Fault | null;
  /** The value itself, where it has a simple form. */
  readonly exact: Exact | null;
}

export function failed(fault: Fault): Calculation {
  return { decimal: fault.error, fraction: fault.error, fault, exact: null };
}

function malformed({ code, message, span }: ParseFault): Calculation {
  return failed({
    error: code === 'brackets' ? 'Check parentheses' : 'Check expression',
    reason: message,
    span,
  });
}

function readResult(value: Value, pass: Pass): Calculation {
  const { decimal, fraction } = displayOf(value, pass);
  if (decimal.endsWith(ROUNDED_OUT_OF_RANGE)) throw new NoValue('overflow');
  return { decimal, fraction, fault: null, exact: isExact(value) ? value : null };
}

/** What "=" gives. Never throws. */
export function calculate(text: string, angle: AngleMode): Calculation {
  const parsed = parseCalculation(text);
  if (!parsed.ok) return malformed(parsed.fault);
  const outcome = evaluate(parsed.tree, angle, FULL_WORK, readResult);
  return 'reading' in outcome ? outcome.reading : failed(outcome.fault);
}

/** The same on a small budget, for a live result: null when that runs out. */
export function calculateBriefly(tree: Expression, angle: AngleMode): Calculation | null {
  const outcome = evaluate(tree, angle, LIVE_WORK, readResult);
  if ('reading' in outcome) return outcome.reading;
  return outcome.cause === 'tooMuchWork' ? null : failed(outcome.fault);
}

/** Input with exactly the result's value that needs no angle mode, such as `100/3`, if there is any. */
export function simplestInput({ exact }: Calculation): string | null {
  return exact && (exact.factor === null || isModest(exact)) ? exactText(exact) : null;
}

export interface Approximation extends Display {
  /** Exact: 0 only for zero itself, so the sign of a difference compares two values. */
  readonly sign: -1 | 0 | 1;
  /** Right to a double's precision, within a double's range. */
  readonly value: number;
  /** The value, where it was reached as an exact rational. */
  readonly rational: Rational | null;
}

function toNumber(value: Value, pass: Pass): number {
  const ball = toBall(value, pass);
  if (widthLog2(ball) > floorLog2(ball) - DOUBLE_BITS) throw IMPRECISE;
  return ballToNumber(ball);
}

/** The value of a tree without variables, or the fault that leaves it with none. Never throws. */
export function approximate(tree: Expression, angle: AngleMode): Approximation | Fault {
  const outcome = evaluate(tree, angle, FULL_WORK, (value, pass): Approximation => {
    const sign = signOf(value);
    const rational = rationalOf(value);
    const double = sign === 0 ? 0 : (rational?.toNumber() ?? toNumber(value, pass));
    return { ...displayOf(value, pass), sign, value: double, rational };
  });
  return 'reading' in outcome ? outcome.reading : outcome.fault;
}
