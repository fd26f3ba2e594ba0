import type { Statement } from '@algebra-photo-solver/notation';
import type { Term } from './vocabulary';

export type Method =
  | 'factoring'
  | 'quadratic-formula'
  | 'completing-the-square'
  | 'square-roots'
  | 'substitution'
  | 'elimination'
  | 'graphing'
  | 'long-division'
  | 'synthetic-division';

export interface Rounding {
  /** Negative places round to tens, hundreds and so on. */
  readonly digits: number;
  /** Decimal places, or significant figures. */
  readonly counted: 'places' | 'figures';
  /** The "foot" of "the nearest tenth of a foot". */
  readonly unit: string | null;
}

/** What holds for the whole question, whatever is asked. */
export interface Conditions {
  readonly method: Method | null;
  readonly rounding: Rounding | null;
  /** Complex numbers are asked for, or the problem holds i. */
  readonly complex: boolean;
  /** Only real answers are asked for, so no complex ones follow them. */
  readonly real: boolean;
  readonly positiveVariables: boolean;
  readonly radians: boolean;
}

export const NO_CONDITIONS: Conditions = {
  method: null,
  rounding: null,
  complex: false,
  real: false,
  positiveVariables: false,
  radians: false,
};

/** A term of the vocabulary, with the maths that it takes: "the fifth term", "a slope of 3", "through (1, 2)". */
export interface Phrase {
  readonly term: Term;
  readonly values: readonly Statement[];
  /** As it was written, to quote in a decline. */
  readonly said: string;
}

/** What an option says: maths that stands by itself, and facts about it or about the stem. */
export interface Claim {
  readonly text: string;
  readonly givens: readonly Statement[];
  readonly facts: readonly Phrase[];
  /** "I and II" says that statement III is false. */
  readonly isDenied?: boolean;
}

export interface Option {
  /** As it was written: "(2)", "B)". */
  readonly label: string;
  readonly text: string;
  /** Empty where the grammar does not read it, as with a bare answer in words. */
  readonly claims: readonly Claim[];
}

export interface Question {
  /** The problem alone, with no number or instruction. */
  readonly text: string;
  /** Any instruction that came with it, such as "Factor"; otherwise empty. */
  readonly instruction: string;
  /** The maths that stands by itself, in the order written. */
  readonly givens: readonly Statement[];
  /** What the words give, in the order written. */
  readonly facts: readonly Phrase[];
  /** At least one. Where nothing is asked, it is the term `unasked`. */
  readonly asks: readonly Phrase[];
  readonly conditions: Conditions;
  readonly options: readonly Option[];
  /** The student's own answer, from a note such as "I got x = 7, is that right?". */
  readonly claimed: string | null;
}

export type Reading =
  /** `stem` is all of it as it was written, but for any label and options. */
  | { readonly kind: 'question'; readonly question: Question; readonly stem: string }
  /** A student's lines as they were written, under the question that the first of them sets. */
  | {
      readonly kind: 'working';
      readonly text: string;
      readonly lines: readonly string[];
      readonly question: Question;
    }
  | {
      readonly kind: 'several';
      readonly problems: readonly string[];
      /** The lines together, where they could also be one piece of working. */
      readonly working: string | null;
    }
  /** Each reading is the whole problem, written so that it reads one way only. */
  | { readonly kind: 'ambiguous'; readonly readings: readonly string[] }
  /** It has words that are not in the vocabulary, as a story does. */
  | {
      readonly kind: 'unread';
      /** Without any options. */
      readonly text: string;
      readonly words: readonly string[];
      /** The maths among them. */
      readonly givens: readonly Statement[];
      readonly rounding: Rounding | null;
      readonly options: readonly Option[];
      readonly claimed: string | null;
    }
  | {
      readonly kind: 'declined';
      readonly reason: 'syntax' | 'unsupported' | 'limit';
      /** Names the cause, for the student. */
      readonly message: string;
      readonly text: string;
      /** Any maths that was understood. */
      readonly givens?: readonly Statement[];
    };
