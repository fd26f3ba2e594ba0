export { approximate, calculate, type Approximation, type Calculation } from './calculate';
export type { Display, ResultFormat } from './display';
export type { AngleMode } from './evaluation/pass';
export { smallFractionIn } from './evaluation/smallFraction';
export { isMalformed, type ErrorText, type Fault } from './faults';
export * from './numbers/ball';
export * from './numbers/ballFunctions';
export { abs, bitLength, exactRoot, factorialOf, floorRoot, gcd, lcm } from './numbers/integers';
export { Rational, RationalError } from './numbers/rational';

export { usesAngles, type Answer } from './editing/answer';
export { layoutEntry, type EntryBox, type EntryRow, type Mark } from './editing/entryLayout';
export { preview } from './editing/preview';
export * from './editing/session';
export { speakEntry, speakText } from './editing/speech';
