import type { RuleText } from './RuleText';

/** Markdown stays out of the web build's first load. The app fetches it after launch, to have it offline. */
export async function loadRuleText(): Promise<{ default: typeof RuleText }> {
  return { default: (await import('./RuleText')).RuleText };
}
