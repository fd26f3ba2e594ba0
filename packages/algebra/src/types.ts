export type Method =
  | 'factoring'
  | 'quadratic-formula'
  | 'completing-the-square'
  | 'square-roots'
  | 'substitution'
  | 'elimination';

export type Goal =
  | 'solve'
  | 'simplify'
  | 'evaluate'
  | 'expand'
  | 'factor'
  | 'divide'
  | 'rationalize'
  | 'complete-the-square'
  | 'to-decimal'
  | 'to-percent'
  | 'to-fraction'
  | 'to-mixed-number'
  | 'to-scientific'
  | 'to-slope-intercept'
  | 'check-work';

export interface Rounding {
  readonly digits: number;
  /** Decimal places, or significant figures. */
  readonly counted: 'places' | 'figures';
  /** The "foot" of "the nearest tenth of a foot". */
  readonly unit: string | null;
}

/** What the student asked for. Null fields are left to what a textbook would do. */
export interface Task {
  readonly goal: Goal | null;
  readonly method: Method | null;
  readonly unknown: string | null;
  /** Values to put in, as text that `notation` reads: { x: '-7/4' }. */
  readonly values: Readonly<Record<string, string>>;
  readonly rounding: Rounding | null;
  readonly complex: boolean;
  readonly positiveVariables: boolean;
  readonly radians: boolean;
}

export interface Step {
  readonly math: string;
  readonly explanation: string;
}

/** Steps and their result, before the checker has seen them. */
export interface Worked {
  /** A short name for the kind of problem: "Quadratic equation". */
  readonly topic: string;
  readonly steps: readonly Step[];
  readonly finalAnswer: string;
}

export type ProblemType = 'equation' | 'expression' | 'fraction' | 'power' | 'root' | 'word' | 'other';

export type Outcome =
  | (Worked & {
      readonly status: 'solved';
      readonly problemText: string;
      /** Any instruction that came with the problem's text, such as "Factor"; otherwise empty. */
      readonly instruction: string;
      readonly problemType: ProblemType;
      readonly numericValue: number | null;
      readonly checked: 'answer' | 'algebra';
    })
  | {
      readonly status: 'several';
      readonly problems: readonly string[];
      /** The lines together, where they could also be one piece of working. */
      readonly working: string | null;
    }
  | {
      readonly status: 'declined';
      readonly reason: 'syntax' | 'unsupported' | 'limit';
      /** Names the cause, for the student. */
      readonly message: string;
      readonly problemText: string;
    };

export type Verdict = 'right' | 'wrong' | 'unknown';
