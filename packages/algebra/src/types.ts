export type { Method, Rounding } from '@algebra-photo-solver/questions';
export type { Goal, Task } from './task';

export interface Step {
  readonly math: string;
  readonly explanation: string;
}

/** Steps and their result as text, which the topics are giving up for `answers/answer.ts`. */
export interface Worked {
  readonly topic: string;
  readonly steps: readonly Step[];
  readonly finalAnswer: string;
}

export type ProblemType = 'equation' | 'expression' | 'fraction' | 'power' | 'root' | 'word' | 'other';

export type Verdict = 'right' | 'wrong' | 'unknown';
