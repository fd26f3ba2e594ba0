import type { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, relation, type Statement } from '@algebra-photo-solver/notation';
import type { Answer } from '../answers/answer';
import type { Layout } from './layout';

export interface RuleText {
  /**
   * The step's sentence. `{0}` is the first thing that the step mentions, `{0|is|are}` agrees with it in number,
   * `{0?words}` and `{0!words}` stand only with and only without it, and a part in square brackets is left out when
   * it would be empty or too long to read, or when another sentence quotes this one.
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

/** The "Why?" that several rules can share. */
export type Lesson = Omit<RuleText, 'says'>;

/** Rules that teach one lesson, each by its sentence. */
export function teaching<Name extends string>(
  lesson: Lesson,
  sentences: Readonly<Record<Name, string>>,
): Record<Name, RuleText> {
  const texts = Object.entries<string>(sentences).map(([name, says]) => [name, { ...lesson, says }]);
  return Object.fromEntries(texts) as Record<Name, RuleText>;
}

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

export function rulesById(books: readonly Rulebook[]): Rulebook {
  return Object.fromEntries(books.flatMap((book) => Object.values(book)).map((rule) => [rule.id, rule]));
}

/** A sentence, not yet put into words. */
export interface Remark {
  readonly rule: StepRule;
  readonly about: readonly Mention[];
}

/**
 * Maths or a name for a sentence. A list of expressions is read as "a = b = c", and `all` as "a, b and c".
 * A remark is quoted whole, or as a `clause` with no capital or full stop.
 */
export type Mention =
  | Statement
  | Rational
  | string
  | number
  | bigint
  | boolean
  | null
  | readonly Expression[]
  | { readonly all: readonly Mention[]; readonly joiner?: 'and' | 'or' }
  | Remark
  | { readonly clause: Remark };

/**
 * How a line relates to the one before: it has the `same` value or solutions, it `widens` them (it may add some),
 * or it is an `aside`, such as a formula, a check or a line in another letter.
 */
export type Effect = 'same' | 'widens' | 'aside';

export type Mark = 'right' | 'slip' | 'unsure';

export interface Step extends Remark {
  readonly shown: Statement | { readonly answer: Answer };
  readonly effect: Effect;
  /** Said before and after the rule's own sentence. */
  readonly before?: Remark;
  readonly after?: Remark;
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

/** A line that may have more solutions than the one before it. */
export function widening(rule: StepRule, shown: Step['shown'], ...about: Mention[]): Step {
  return { rule, shown, about, effect: 'widens' };
}

export interface ExpressionStep extends Step {
  readonly shown: Expression;
}

/** What an expression is equal to next. */
export function becomes(rule: StepRule, shown: Expression, ...about: Mention[]): ExpressionStep {
  return { rule, shown, about, effect: 'same' };
}

/** Side work that says `left` equals `right`. */
export function fact(rule: StepRule, left: Expression, right: Expression, ...about: Mention[]): Step {
  return aside(rule, relation(left, '=', right), ...about);
}

export function remark(rule: StepRule, ...about: Mention[]): Remark {
  return { rule, about };
}

/** The step, opening into these. */
export function opening<Outer extends Step>(outer: Outer, substeps: readonly Step[]): Outer {
  return substeps.length > 0 ? Object.assign({}, outer, { substeps }) : outer;
}

/** The same steps as side work, whose lines are not the problem's. */
export function asides(steps: readonly Step[]): Step[] {
  return steps.map((each) =>
    each.effect === 'aside' ? each : opening({ ...each, effect: 'aside' }, asides(each.substeps ?? [])),
  );
}

/** The line of a step that shows maths, and null for one that shows an answer. */
export function lineOf({ shown }: Step): Statement | null {
  return 'answer' in shown ? null : shown;
}
