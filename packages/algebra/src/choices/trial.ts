import type { Statement } from '@algebra-photo-solver/notation';
import { mustBeUsed, type Option, type Question, type Term } from '@algebra-photo-solver/questions';
import type { Own } from '../derived/derivation';
import { aside, type Step } from '../steps/step';
import type { Verdict } from '../types';
import { CHOICE_RULES as RULES } from './rules';

/** One option's verdict, and the step that says why. */
export interface Tested {
  readonly verdict: Verdict;
  readonly step: Step;
}

/** A question, with its own confirmed answer where it has one without the options. */
export interface Stem {
  readonly question: Question;
  readonly own: Own | null;
}

/** One way to test the options. Null where it does not suit the question. */
export type Trial = (stem: Stem) => ((option: Option) => Tested) | null;

/** "2" for "(2)". */
export function nameOf({ label }: Option): string {
  return `(${label.replace(/[().]/g, '')})`;
}

/** The option as one piece of maths, if that is all it is. */
export function mathsOf({ claims: [claim, another] }: Option): Statement | null {
  const [tree, second] = claim?.givens ?? [];
  return tree && !second && !another && claim?.facts.length === 0 ? tree : null;
}

export function shownOf(option: Option): Step['shown'] {
  return mathsOf(option) ?? { answer: { kind: 'sentence', text: option.text, values: [] } };
}

export function says({ facts }: Question, term: Term): boolean {
  return facts.some((fact) => fact.term === term);
}

export function compared(option: Option, verdict: Verdict): Tested {
  return {
    verdict,
    step: aside(verdict === 'right' ? RULES.matches : RULES.differs, shownOf(option), nameOf(option)),
  };
}

export function asksOnly({ asks, facts }: Question, ...terms: readonly Term[]): boolean {
  return [...asks, ...facts.filter(({ term }) => mustBeUsed(term))].every(({ term }) => terms.includes(term));
}
