import type { Expression, Statement } from '@algebra-photo-solver/notation';
import type { Mention, Step } from '../../steps/step';
import type { RuleName } from '../rulebook';
import { Signs } from './signs';
import type { Site } from './site';

export interface SimplifyOptions {
  readonly complex?: boolean;
  readonly positiveVariables?: boolean;
  readonly radians?: boolean;
  /** What is known of the letters, such as x < 0. */
  readonly given?: Statement | null;
  /** Joins roots of different indexes even where they share no factor, for an exercise that is only that. */
  readonly joinsRoots?: boolean;
  /** One line for each rule, for where simplifying is only a part of the work, as in an equation. */
  readonly brief?: boolean;
}

export interface SimplifySetting extends SimplifyOptions {
  readonly signs: Signs;
  /** Works out a small part, such as one product of a distribution, within a single step. */
  readonly simplify: (expression: Expression) => Expression;
}

/** One line of working: what a part becomes, and the maths or phrases that its explanation names. */
export interface Move {
  readonly rule: RuleName;
  readonly result: Expression;
  readonly about: readonly Mention[];
  /** Its smaller steps, which are only worked out if it is shown. */
  readonly details?: () => readonly Step[];
}

/** The lines that follow one another where a rule applies, or null where it does not. */
export type Simplifier = (site: Site, setting: SimplifySetting) => readonly Move[] | null;

export function move(rule: RuleName, result: Expression, ...about: Mention[]): Move {
  return { rule, result, about };
}

export function detailed(outer: Move, details: () => readonly Step[]): Move {
  return Object.assign({}, outer, { details });
}
