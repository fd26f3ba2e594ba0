import type { Statement } from '@algebra-photo-solver/notation';
import type { Answer } from '../answers/answer';
import type { Mark } from '../steps/step';
import type { Drill } from '../topics/topic';

export interface Line {
  readonly tree: Statement;
  /** It began with = or ≈, so it goes on from the line before. */
  readonly continues: '=' | '≈' | null;
  /** With the problem as line 1. */
  readonly place: number;
}

/** `remark` is sentences without the last full stop, or empty. Only a right line has a `next`. */
export type Judgement =
  | { readonly mark: 'right'; readonly remark: string; readonly next: Follower }
  | { readonly mark: Exclude<Mark, 'right'>; readonly remark: string };

/** A slip that shows only once the working stops: a case never taken up, or a false root kept. */
export interface LooseEnd {
  readonly place: number;
  readonly remark: string;
  /** What to say instead to a student who has not stopped. */
  readonly advice: string;
}

/** Working that has been right so far. It never changes, so a line can be tried again. */
export interface Follower {
  judge(line: Line): Judgement;
  looseEnd(): LooseEnd | null;
  /** The answer that the lines amount to, if they amount to one. A rounded one is already known to be close. */
  result(): { readonly answer: Answer; readonly isRounded: boolean } | null;
  /** What is left to do. */
  remaining(): Drill;
  /** Whether the last line may be about one case alone. */
  readonly isInCase?: boolean;
}

export function right(next: Follower, remark = ''): Judgement {
  return { mark: 'right', remark, next };
}

export function slip(remark: string): Judgement {
  return { mark: 'slip', remark };
}

export const UNSURE: Judgement = { mark: 'unsure', remark: '' };
export const BAD_ARITHMETIC = 'The two sides are not equal. Check the arithmetic';

/** The kindest of the judgements on several ways to take a line. */
export function kindest<Reading>(
  readings: readonly Reading[],
  judge: (reading: Reading) => Judgement,
): Judgement {
  let best: Judgement | undefined;
  for (const reading of readings) {
    const judgement = judge(reading);
    if (judgement.mark === 'right') return judgement;
    if (!best || judgement.mark === 'unsure') best = judgement;
  }
  return best ?? UNSURE;
}

/** Judges the parts of one line in turn, as far as they are right. */
export function inTurn<Part>(
  start: Follower,
  parts: readonly Part[],
  judge: (follower: Follower, part: Part) => Judgement,
): Judgement {
  return parts.reduce((last, part) => (last.mark === 'right' ? judge(last.next, part) : last), right(start));
}
