export { abs, bitLength, exactRoot, floorRoot, gcd, lcm } from './numbers/integers';
export { Rational, RationalError } from './numbers/rational';
