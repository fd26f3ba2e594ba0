import type { Expression, Relation, Statement } from '@algebra-photo-solver/notation';
import type { Step } from '../steps/step';

/** A decimal as it is shown, which may end in zeros, a percent sign or a power of ten. */
export interface Decimal {
  readonly tree: Expression;
  readonly isRounded: boolean;
}

/** An exact value, with any decimal beside it; or only a decimal, where no exact form is known or given. */
export type Value =
  | { readonly exact: Expression; readonly decimal?: Decimal }
  | { readonly exact: null; readonly decimal: Decimal };

/** A set of real numbers: rising boundary points, whether each belongs, and whether each gap around them does. */
export interface Region {
  readonly points: readonly Expression[];
  readonly at: readonly boolean[];
  /** One more than the points: before the first, between each two, and after the last. */
  readonly between: readonly boolean[];
}

/** The answers that are a word, by id, with their text. */
export const WORDS = {
  true: 'True',
  false: 'False',
  prime: 'Prime',
  composite: 'Composite',
  undefined: 'Undefined',
  notReal: 'Not a real number',
  infinitelyMany: 'Infinitely many solutions',
  none: 'None',
  neither: 'Neither',
  parallel: 'Parallel',
  perpendicular: 'Perpendicular',
  even: 'Even',
  odd: 'Odd',
  increasing: 'Increasing',
  decreasing: 'Decreasing',
  constant: 'Constant',
  up: 'Opens up',
  down: 'Opens down',
  left: 'Opens left',
  right: 'Opens right',
  quadrantI: 'Quadrant I',
  quadrantII: 'Quadrant II',
  quadrantIII: 'Quadrant III',
  quadrantIV: 'Quadrant IV',
  onXAxis: 'On the x-axis',
  onYAxis: 'On the y-axis',
  origin: 'At the origin',
  noSolution: 'No solution',
  oneSolution: 'One solution',
  noRealSolutions: 'No real solutions',
  oneRealSolution: 'One real solution',
  twoRealSolutions: 'Two real solutions',
  rational: 'Rational',
  irrational: 'Irrational',
  arithmetic: 'Arithmetic',
  geometric: 'Geometric',
  diverges: 'No sum, as the series diverges',
  growth: 'Exponential growth',
  decay: 'Exponential decay',
  monomial: 'Monomial',
  binomial: 'Binomial',
  trinomial: 'Trinomial',
  polynomial: 'Polynomial',
  linear: 'Linear',
  quadratic: 'Quadratic',
  cubic: 'Cubic',
  quartic: 'Quartic',
  quintic: 'Quintic',
  rises: 'Rises to ∞',
  falls: 'Falls to -∞',
} as const;

export type Word = keyof typeof WORDS;

/** A quantity of a story: "the width", 5, "cm". */
export interface NamedValue {
  readonly name: string;
  readonly value: Value;
  readonly unit: string;
}

export type Answer =
  /** A number or an expression, with the values that it excludes: x - 3, x ≠ -3. */
  | {
      readonly kind: 'value';
      readonly value: Value;
      readonly excluded?: readonly Relation[];
      readonly remainder?: Expression;
      readonly unit?: string;
    }
  /**
   * The values of an unknown; none is "No solution". `complex` holds the roots that complex numbers would add,
   * and `isRealOnly` says that there may be some, which were not sought.
   */
  | {
      readonly kind: 'roots';
      readonly unknown: string;
      readonly roots: readonly Value[];
      readonly complex?: readonly Value[];
      readonly isRealOnly?: boolean;
    }
  /** Written as inequalities unless `asIntervals`. */
  | {
      readonly kind: 'region';
      readonly unknown: string;
      readonly region: Region;
      readonly asIntervals?: boolean;
    }
  /** With `letters`, a single point is written x = 1, y = 2, and none is "No solution". */
  | {
      readonly kind: 'points';
      readonly points: readonly (readonly Value[])[];
      readonly letters?: readonly string[];
      readonly isRealOnly?: boolean;
    }
  /** A curve, a formula, an identity or a region of the plane; several are joined by commas. */
  | { readonly kind: 'equation'; readonly equations: readonly Statement[] }
  /** `named` is the left side, f⁻¹(x) or a_n, and `where` the domain if it must be said. */
  | {
      readonly kind: 'function';
      readonly named: Expression;
      readonly formula: Expression;
      readonly where?: Statement;
    }
  /** A sequence where `isOrdered`, else a set. */
  | { readonly kind: 'list'; readonly items: readonly Value[]; readonly isOrdered: boolean }
  | { readonly kind: 'ratio'; readonly terms: readonly Expression[] }
  | { readonly kind: 'yesNo'; readonly isYes: boolean }
  /** What is not a real number may have a `complex` value. */
  | { readonly kind: 'word'; readonly word: Word; readonly complex?: Value }
  /** A story's answer: what was asked, and the sentence that says it. */
  | { readonly kind: 'sentence'; readonly text: string; readonly values: readonly NamedValue[] }
  | { readonly kind: 'parts'; readonly parts: readonly Part[] };

export interface Part {
  /** "Slope", "y-intercept" */
  readonly label: string;
  readonly answer: Answer;
}

export type AnswerOf<Kind extends Answer['kind']> = Extract<Answer, { kind: Kind }>;

/** Steps and their result, before the checker has seen them. */
export interface Worked {
  /** A short name for the kind of problem: "Quadratic equation". */
  readonly title: string;
  readonly steps: readonly Step[];
  readonly answer: Answer;
}
