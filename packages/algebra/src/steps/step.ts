import type { Expression, Statement } from '@algebra-photo-solver/notation';
import type { Answer } from '../answers/answer';
import type { Layout } from './layout';

export interface RuleText {
  /**
   * The step's sentence. `{0}` is the first thing that the step mentions, `{0|is|are}` agrees with it in number,
   * and a part in square brackets is left out when it would be empty or too long to read.
   */
  readonly says: string;
  /** The rule itself, in a sentence or two, for "Why?". */
  readonly why: string;
  /** A tiny example of it, as maths text. */
  readonly example?: string;
  /** The id of the study topic whose cheat sheet covers it. */
  readonly sheet?: string;
}

export interface StepRule extends RuleText {
  /** "line.slopeFormula". Stored solves hold it, so it is never reused for another rule. */
  readonly id: string;
}

export type Rulebook<Name extends string = string> = Readonly<Record<Name, StepRule>>;

export function rulebook<Name extends string>(
  book: string,
  texts: Readonly<Record<Name, RuleText>>,
): Rulebook<Name> {
  const rules = Object.entries<RuleText>(texts).map(([name, text]) => [
    name,
    { ...text, id: `${book}.${name}` },
  ]);
  return Object.fromEntries(rules) as Rulebook<Name>;
}

/** Maths or a name for a sentence. A list of expressions is read as "a = b = c", and `all` as "a, b and c". */
export type Mention =
  | Statement
  | string
  | readonly Expression[]
  | { readonly all: readonly Mention[]; readonly joiner?: 'and' | 'or' };

/**
 * How a line relates to the one before: it has the `same` value or solutions, it `widens` them (it may add some),
 * or it is an `aside`, such as a formula, a check or a line in another letter.
 */
export type Effect = 'same' | 'widens' | 'aside';

export type Mark = 'right' | 'slip' | 'unsure';

export interface Step {
  readonly rule: StepRule;
  readonly shown: Statement | { readonly answer: Answer };
  readonly about: readonly Mention[];
  readonly effect: Effect;
  /** The smaller steps that it opens into. */
  readonly substeps?: readonly Step[];
  readonly layout?: Layout<Statement | string>;
  /** On a line of the student's own working. */
  readonly mark?: Mark;
}

/** A line that follows from the one before it. */
export function step(rule: StepRule, shown: Step['shown'], ...about: Mention[]): Step {
  return { rule, shown, about, effect: 'same' };
}

export function aside(rule: StepRule, shown: Step['shown'], ...about: Mention[]): Step {
  return { rule, shown, about, effect: 'aside' };
}

/** The step, opening into these. */
export function opening(outer: Step, substeps: readonly Step[]): Step {
  return substeps.length > 0 ? { ...outer, substeps } : outer;
}
