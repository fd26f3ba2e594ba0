import { exactRoot } from '@algebra-photo-solver/calculator';
import { spend } from './limits';

const LARGEST_TRIAL = 10_000n;

/** The exponent of each prime in a positive whole number. What trial division leaves counts as one prime's power. */
export function primePowers(whole: bigint): Map<bigint, number> {
  const powers = new Map<bigint, number>();
  let rest = whole;
  for (let prime = 2n; prime * prime <= rest && prime <= LARGEST_TRIAL; prime += prime === 2n ? 1n : 2n) {
    spend(0.1);
    for (; rest % prime === 0n; rest /= prime) powers.set(prime, (powers.get(prime) ?? 0) + 1);
  }
  if (rest === 1n) return powers;
  const exponent =
    rest > LARGEST_TRIAL ? ([6, 5, 4, 3, 2].find((index) => exactRoot(rest, index) !== null) ?? 1) : 1;
  return powers.set(exponent > 1 ? (exactRoot(rest, exponent) ?? rest) : rest, exponent);
}
