import type { Statement } from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import type { Answer, Worked } from '../answers/answer';
import type { Figure } from '../figure/types';
import type { Rulebook } from '../steps/step';
import type { Task } from '../task';
import type { ProblemType, Verdict } from '../types';
import type { Givens } from './givens';

/** Another task or method for the same problem: `solve(problemText, note)` works it. */
export interface Alternative {
  readonly label: string;
  readonly note: string;
}

/** One expression, equation, inequality or system, and what to do with it. */
export interface Drill {
  readonly tree: Statement;
  readonly task: Task;
}

/** One thing asked, with its givens in hand. */
export interface Exercise {
  readonly type: ProblemType;
  /** Where it is one, so that a student's own lines can be judged. */
  readonly drill?: Drill;
  /** For its part of an answer to several asks. By default, the name of the term. */
  readonly label?: string;
  /** The option that the answer is, from 1. */
  readonly choice?: number;
  /** The task is only our choice, so another answer is not wrong. */
  readonly isUnasked?: boolean;
  /** Throws `Decline` where it has no exact method. Rounding is added afterwards. */
  work(): Worked;
  /** Decides any answer of the same kind, ours or another's, without the steps' method. */
  check(answer: Answer): Verdict;
  /** Reads a written answer, where its words are the topic's own. Throws `Undecided` if it cannot. */
  read?(text: string): Answer;
  /** Called on the device only. */
  draw?(answer: Answer): Figure | null;
  /** Those that turn out to show nothing new are dropped. */
  alternatives?(answer: Answer): readonly Alternative[];
}

export interface Topic {
  /** For "Why?", which looks a stored step's rule up by its id. */
  readonly rules: Rulebook;
  /** Null where the ask is not this topic's. A question is declined if a given is left that no topic took. */
  take(ask: Phrase, givens: Givens): Exercise | null;
}
