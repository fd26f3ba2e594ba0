import type { Span } from '@algebra-photo-solver/notation';
import { NoValue } from '../faults';
import type { Ball } from '../numbers/ball';
import type { SineAndCosine } from '../numbers/ballFunctions';

export type AngleMode = 'deg' | 'rad';

/** Each pass over the tree uses the next precision, until one of them settles every question. */
export const PRECISIONS = [80, 512, 3600, 7200, 14_400] as const;

/**
 * Equality of reals cannot always be decided. A ball narrower than 2 to this power that still holds zero, a tie or a
 * small fraction is taken to be that value. It lies below the smallest number that the calculator shows.
 */
export const EQUALITY_LOG2 = -3400;

/** Thrown when this pass has too few bits to decide something. Made once, since it is common. */
export const IMPRECISE = new Error('More precision is needed');

export interface Pass {
  readonly angle: AngleMode;
  bits: number;
  /** In products of two 64-bit words, roughly. Counting work rather than time gives every phone the same answer. */
  workLeft: number;
  /** The part of the text being worked on, to blame for a fault. */
  place: Span | null;
  /** The angles met so far at this precision. */
  angles: [Ball, SineAndCosine][];
}

/** Charges for that many multiplications of numbers of that size. */
export function spend(pass: Pass, multiplications: number, bits = pass.bits): void {
  pass.workLeft -= multiplications * (16 + (bits / 64) ** 2);
  if (pass.workLeft < 0) throw new NoValue('tooMuchWork');
}

export function spendOnSeries(pass: Pass): void {
  spend(pass, 2 * Math.sqrt(pass.bits));
}
