import type { Option, Rounding } from '@algebra-photo-solver/questions';
import { RationalError } from '@algebra-photo-solver/calculator';
import type { Answer, Worked } from './answers/answer';
import { numberIn } from './answers/numericValue';
import { printAnswer } from './answers/printAnswer';
import { Decline, type DeclineReason } from './core/decline';
import { tooLarge } from './core/limits';
import { type PrintedStep, printStep } from './steps/printStep';
import type { Alternative } from './topics/topic';
import type { ProblemType } from './types';

export interface Solved {
  readonly status: 'solved';
  readonly problemText: string;
  /** Any instruction that came with the problem's text, such as "Factor"; otherwise empty. */
  readonly instruction: string;
  readonly problemType: ProblemType;
  readonly title: string;
  readonly steps: readonly PrintedStep[];
  readonly answer: Answer;
  readonly finalAnswer: string;
  readonly numericValue: number | null;
  /** That number exactly, for the calculator. */
  readonly exactValue?: string;
  readonly checked: 'answer' | 'algebra';
  /** The option's place from 1, for multiple choice. */
  readonly choice?: number;
  /** For working: the first line that does not follow, with the problem as line 1, or 0. */
  readonly slipLine?: number;
}

export interface Offer extends Alternative {
  readonly problemText: string;
}

export interface Declined {
  readonly status: 'declined';
  readonly reason: DeclineReason;
  /** Names the cause, for the student. */
  readonly message: string;
  readonly problemText: string;
  /** What can be done with the maths that was understood. */
  readonly offers?: readonly Offer[];
}

/** Words that the questions' grammar does not read. The server gives them to `stories`. */
export interface Story {
  readonly status: 'story';
  readonly problemText: string;
  readonly rounding: Rounding | null;
  readonly options: readonly Option[];
  readonly claimed: string | null;
  /** What to say if it is no story either. */
  readonly otherwise: Declined;
}

export type Outcome =
  | Solved
  | Declined
  | Story
  | {
      readonly status: 'several';
      readonly problems: readonly string[];
      /** The lines together, where they could also be one piece of working. */
      readonly working: string | null;
    }
  /** Each reading is a whole problem that reads one way only. */
  | { readonly status: 'ambiguous'; readonly readings: readonly string[] };

type Stated = Pick<Solved, 'problemText' | 'instruction' | 'problemType' | 'checked' | 'choice' | 'slipLine'>;

/** The one place where checked work becomes text. */
export function solved({ title, steps, answer }: Worked, stated: Stated): Solved {
  const finalAnswer = printAnswer(answer);
  return {
    status: 'solved',
    ...stated,
    title,
    steps: steps.map(printStep),
    answer,
    finalAnswer,
    ...numberIn(answer),
  };
}

/** The job's outcome, or its `Decline` as one. Any other error is a fault in the program, and is thrown. */
export function orDeclined<Result>(problemText: string, job: () => Result): Result | Declined {
  try {
    return job();
  } catch (error) {
    const isTooBig = error instanceof RationalError && error.reason === 'too-big';
    const decline = isTooBig ? tooLarge('The numbers are') : error;
    if (!(decline instanceof Decline)) throw error;
    return { status: 'declined', reason: decline.reason, message: decline.message, problemText };
  }
}
