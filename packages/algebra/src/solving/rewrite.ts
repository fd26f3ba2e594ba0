import {
  compound,
  type Expression,
  type Relation,
  relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../answers/answer';
import { type Mention, remark, type Step, type StepRule } from '../steps/step';
import { BALANCE } from './sentences/balance';
import { CHECKING } from './sentences/checking';

type Ending = { readonly answer: Answer };

// A line that ends the working names no letter, so these are the same for every unknown.
export const NO_SOLUTION: Ending = { answer: { kind: 'roots', unknown: '', roots: [] } };
export const NO_REAL_SOLUTION: Ending = {
  answer: { kind: 'roots', unknown: '', roots: [], isRealOnly: true },
};
export const ALL_REALS: Ending = {
  answer: { kind: 'region', unknown: '', region: { points: [], at: [], between: [true] } },
};

/** What a tactic makes of a line: cases still to solve (none if it has no solution), or `always` true. */
export interface Rewrite {
  readonly steps: readonly Step[];
  readonly next: readonly Relation[] | 'always';
}

/** Steps whose last line is the equation to go on with, or an `or` of several. */
export function rewrite(...steps: Step[]): Rewrite {
  const line = steps[steps.length - 1]?.shown ?? NO_SOLUTION;
  if ('answer' in line) return { steps, next: line === ALL_REALS ? 'always' : [] };
  const cases = line.kind === 'compound' ? line.parts : [line];
  return { steps, next: cases.filter((part) => part.kind === 'relation') };
}

/** The first step that widens carries the warning, which then holds until the check. */
export function warned(steps: readonly Step[], warning: StepRule = CHECKING.mayAddRoots): Step[] {
  const first = steps.find(({ effect }) => effect === 'widens');
  return steps.map((each) => (each === first ? { ...each, after: remark(warning) } : each));
}

/** A lone a, A or I would be read as a word. */
export function letterInWords(name: string): Mention {
  return ['a', 'A', 'I'].includes(name) ? remark(BALANCE.theVariable, name) : name;
}

/** What a step is for, to end its sentence: "to get x alone". */
export function purpose(rule: StepRule, ...about: Mention[]): Mention {
  return { clause: remark(rule, ...about) };
}

/** x = 1 or x = 2. */
export function anyOf(unknown: string, values: readonly Expression[]): Statement {
  return compound(
    'or',
    values.map((value) => relation(variable(unknown), '=', value)),
  );
}
