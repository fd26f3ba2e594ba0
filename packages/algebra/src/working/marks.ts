import type { Step } from '../types';

export const CORRECT = 'is correct';
export const SLIP = 'does not follow';

/** Whether a step of "Check my work" shows one of the student's lines as right or as the first slip. */
export function markOf({ explanation }: Step): 'right' | 'slip' | null {
  const verdict = /^Line \d+ (.*)/.exec(explanation)?.[1] ?? '';
  return verdict.startsWith(CORRECT) ? 'right' : verdict.startsWith(SLIP) ? 'slip' : null;
}
