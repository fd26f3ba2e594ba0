import type { Span } from '@algebra-photo-solver/notation';

export type ErrorText =
  'Undefined' | 'Not real' | 'Check parentheses' | 'Check expression' | 'Too large' | 'Too small';

/** Why there is no result: what the display shows, one line of reason, and the part of the text at fault. */
export interface Fault {
  readonly error: ErrorText;
  readonly reason: string;
  readonly span: Span | null;
}

const CAUSES = {
  divisionByZero: ['Undefined', 'Division by zero'],
  zeroToZero: ['Undefined', '0 to the power 0 has no value'],
  zeroToNegative: ['Undefined', '0 to a negative power divides by zero'],
  zeroIndex: ['Undefined', 'A root cannot have an index of 0'],
  logArgument: ['Undefined', 'A logarithm needs a number above 0'],
  logBase: ['Undefined', 'The base must be above 0 and not 1'],
  tangentPole: ['Undefined', 'tan has no value where cos is 0'],
  reciprocalPole: ['Undefined', 'This ratio has no value at that angle'],
  sineRange: ['Undefined', 'A sine or cosine lies from −1 to 1'],
  factorialOperand: ['Undefined', 'A factorial needs a whole number from 0'],
  evenRoot: ['Not real', 'An even root of a negative number'],
  irrationalPower: ['Not real', 'A negative number to an irrational power'],
  overflow: ['Too large', 'Values must stay below 10¹⁰⁰⁰'],
  hugeAngle: ['Too large', 'An angle can be at most 10¹⁰⁰ radians'],
  underflow: ['Too small', 'Not zero, but nearer to it than 10⁻⁹⁹⁹'],
  tooMuchWork: ['Too large', 'This needs too many digits to be sure'],
  notANumber: ['Check expression', 'The calculator works with numbers only'],
} as const satisfies Record<string, readonly [ErrorText, string]>;

export type Cause = keyof typeof CAUSES;

/** Thrown inside an evaluation, and turned into a `Fault` at its edge. */
export class NoValue extends Error {
  constructor(readonly why: Cause) {
    super(why);
  }
}

export function faultOf(cause: Cause, span: Span | null): Fault {
  const [error, reason] = CAUSES[cause];
  return { error, reason, span };
}

/** A fault in how the entry is written, rather than in its value. These are never saved to the tape. */
export function isMalformed({ error }: Fault): boolean {
  return error === 'Check parentheses' || error === 'Check expression';
}
