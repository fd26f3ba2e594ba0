export { approximate, calculate, type Approximation, type Calculation } from './calculate';
export type { Display, ResultFormat } from './display';
export type { AngleMode } from './evaluation/pass';
export type { ErrorText, Fault } from './faults';
export { abs, bitLength, exactRoot, floorRoot, gcd, lcm } from './numbers/integers';
export { Rational, RationalError } from './numbers/rational';
