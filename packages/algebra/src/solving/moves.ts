import {
  compound,
  type Expression,
  print,
  relation,
  type Relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Step } from '../types';

export const NO_SOLUTION = 'No solution';
export const NO_REAL_SOLUTION = 'No real solution';
export const ALL_REALS = 'All real numbers';
export const INFINITELY_MANY = 'Infinitely many solutions';

export const MAY_ADD_ROOTS = 'This may add false solutions, so check at the end.';

export type Conclusion =
  typeof NO_SOLUTION | typeof NO_REAL_SOLUTION | typeof ALL_REALS | typeof INFINITELY_MANY;

/**
 * How a line relates to the one before: it has the `same` solutions, it `widens` them (it may add some),
 * or it is an `aside`, such as a check or a line in another letter.
 */
export type Effect = 'same' | 'widens' | 'aside';

/** A step, before it is put into text. */
export interface Move {
  readonly line: Statement | Conclusion;
  /** What was done, as a sentence without its full stop. */
  readonly action: string;
  /** Why, with its leading space or punctuation. Left out where several cases move at once. */
  readonly purpose: string;
  readonly effect: Effect;
}

/** What a rule makes of a line: cases still to solve (none if it has no solution), or `always` true. */
export interface Rewrite {
  readonly moves: readonly Move[];
  readonly next: readonly Relation[] | 'always';
}

export function move(line: Move['line'], action: string, purpose = '', effect: Effect = 'same'): Move {
  return { line, action, purpose, effect };
}

export function aside(line: Move['line'], action: string): Move {
  return move(line, action, '', 'aside');
}

export function widening(line: Statement, action: string): Move {
  return move(line, action, '', 'widens');
}

/** Moves whose last line is the equation to go on with, or an `or` of several. */
export function rewrite(...moves: Move[]): Rewrite {
  const line = moves[moves.length - 1]?.line ?? NO_SOLUTION;
  if (typeof line === 'string') return { moves, next: line === ALL_REALS ? 'always' : [] };
  const cases = line.kind === 'compound' ? line.parts : [line];
  return { moves, next: cases.filter((part) => part.kind === 'relation') };
}

export function lineText(line: Move['line']): string {
  return typeof line === 'string' ? line : print(line);
}

/** The first move that widens carries the warning, which then holds until the check. */
export function toSteps(moves: readonly Move[], warning = MAY_ADD_ROOTS): Step[] {
  const firstWidening = moves.find(({ effect }) => effect === 'widens');
  return moves.map((step) => ({
    math: lineText(step.line),
    explanation: `${step.action}${step.purpose}.${step === firstWidening ? ` ${warning}` : ''}`,
  }));
}

/** The same moves as side work, whose lines are not the problem's. */
export function asides(moves: readonly Move[]): Move[] {
  return moves.map((step) => ({ ...step, effect: 'aside' }));
}

/** Side work that starts with the sentence `opening`. */
export function introduced(opening: string, moves: readonly Move[]): Move[] {
  return asides(moves).map((step, at) =>
    at === 0 ? { ...step, action: `${opening}. ${step.action}` } : step,
  );
}

/** A step of the simplifier as a move. */
export function borrowed(line: Statement, explanation: string): Move {
  return move(line, explanation.replace(/\.$/, ''));
}

/** A lone a, A or I would be read as a word. */
export function letterInWords(name: string): string {
  return ['a', 'A', 'I'].includes(name) ? `the variable ${name}` : name;
}

/** x = 1 or x = 2. */
export function anyOf(unknown: string, values: readonly Expression[]): Statement {
  const cases = values.map((value) => relation(variable(unknown), '=', value));
  return compound('or', cases);
}

export function lowerFirst(sentence: string): string {
  return sentence.charAt(0).toLowerCase() + sentence.slice(1);
}
