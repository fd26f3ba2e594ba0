import type { Expression, Statement } from '@algebra-photo-solver/notation';
import { type Conditions, NO_CONDITIONS } from '@algebra-photo-solver/questions';

export type Goal =
  | 'solve'
  | 'simplify'
  | 'evaluate'
  | 'expand'
  | 'factor'
  | 'divide'
  | 'rationalize'
  | 'rationalize-numerator'
  | 'complete-the-square'
  | 'to-decimal'
  | 'to-percent'
  | 'to-fraction'
  | 'to-mixed-number'
  | 'to-scientific';

/** What to do with one expression or statement. Null fields are left to what a textbook would do. */
export interface Task extends Conditions {
  readonly goal: Goal | null;
  readonly unknown: string | null;
  /** Values to put in first. */
  readonly values: Readonly<Record<string, Expression>>;
  /** What is known of the letters, such as x < 0. Only solutions that agree with it are kept. */
  readonly given?: Statement | null;
}

export const NO_TASK: Task = { ...NO_CONDITIONS, goal: null, unknown: null, values: {} };
