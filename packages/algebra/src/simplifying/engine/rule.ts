import { type Expression, print } from '@algebra-photo-solver/notation';
import type { RuleId } from './explanations';
import type { Signs } from './signs';
import type { Site } from './site';

export interface SimplifyOptions {
  readonly complex?: boolean;
  readonly positiveVariables?: boolean;
  readonly radians?: boolean;
  /** One line for each rule, for where simplifying is only a part of the work, as in an equation. */
  readonly brief?: boolean;
}

export interface Context extends SimplifyOptions {
  readonly signs: Signs;
  /** Works out a small part, such as one product of a distribution, within a single step. */
  readonly simplify: (expression: Expression) => Expression;
}

/** One line of working: what a part becomes, and the maths or phrases that its explanation names. */
export interface Move {
  readonly rule: RuleId;
  readonly result: Expression;
  readonly about: readonly Mention[];
}

/** A list of expressions is read as "first = second = third". */
export type Mention = Expression | string | readonly Expression[] | { readonly all: readonly Mention[] };

/** The lines that follow one another where a rule applies, or null where it does not. */
export type Rule = (site: Site, context: Context) => readonly Move[] | null;

export function move(rule: RuleId, result: Expression, ...about: Mention[]): Move {
  return { rule, result, about };
}

export function phrasesOf(mention: Mention): string[] {
  if (typeof mention === 'string') return [mention];
  if ('all' in mention) return mention.all.flatMap(phrasesOf);
  return ['kind' in mention ? print(mention) : mention.map(print).join(' = ')];
}
