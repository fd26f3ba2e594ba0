import type { Step } from '../types';

/** The rules by which one kind of working is marked. Lines are given by their place, from 0. */
export interface Judge {
  /** Null if the line follows; otherwise what went wrong, as sentences without the last full stop. */
  faultIn(place: number): string | null;
  /** Whether the last line is a finished answer. */
  isFinished(): boolean;
  /** The correct steps from a line that follows. */
  continueFrom(place: number): readonly Step[];
  readonly finalAnswer: string;
}
