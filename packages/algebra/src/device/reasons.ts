import type { Rulebook, StepRule } from '../steps/step';
import { CHOICE_RULES } from '../choices/rules';
import { DERIVED_RULES } from '../derived/rules';
import { STORY_RULES } from '../steps/storyRules';
import { TOPICS } from '../topics';
import { WORKING_RULES } from '../working/rules';

export type Reason = Pick<StepRule, 'why' | 'example' | 'sheet'>;

let reasons: ReadonlyMap<string, Reason> | undefined;

function allRules(): StepRule[] {
  const books: readonly Rulebook[] = [
    ...TOPICS.map(({ rules }) => rules),
    CHOICE_RULES,
    DERIVED_RULES,
    WORKING_RULES,
    STORY_RULES,
  ];
  return books.flatMap((book) => Object.values(book));
}

/** "Why?" for a step's rule. Null for a rule that only a later release knows. */
export function reasonFor(ruleId: string): Reason | null {
  reasons ??= new Map(allRules().map((rule) => [rule.id, rule]));
  return reasons.get(ruleId) ?? null;
}
