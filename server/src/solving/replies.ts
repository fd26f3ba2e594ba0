import type { Outcome, Step } from '@algebra-photo-solver/algebra';
import {
  FAILED_MESSAGE,
  TIMEOUT_MESSAGE,
  type Failed,
  type SolveReply,
  type Solved,
  type Unreadable,
} from '@algebra-photo-solver/api';

export const PROVIDER_FAILED: Failed = {
  status: 'failed',
  reason: 'provider',
  message: FAILED_MESSAGE,
  problemText: null,
};
export const TIMED_OUT: Failed = { ...PROVIDER_FAILED, reason: 'timeout', message: TIMEOUT_MESSAGE };
export const NOTHING_READ: Unreadable = { status: 'unreadable', drafts: [], instruction: '', working: null };

export function numbered(steps: readonly Step[]): Solved['steps'] {
  return steps.map(({ math, explanation }, index) => ({ index: index + 1, math, explanation }));
}

/** A problem as it stands on the page, under its instruction. */
export function underInstruction(instruction: string, problemText: string): string {
  return instruction === '' ? problemText : `${instruction}\n${problemText}`;
}

export function replyFor(outcome: Outcome): SolveReply {
  if (outcome.status === 'several') {
    return { ...NOTHING_READ, drafts: [...outcome.problems], working: outcome.working };
  }
  if (outcome.status === 'declined') {
    return {
      status: 'failed',
      reason: 'unsupported',
      message: outcome.message,
      problemText: outcome.problemText,
    };
  }
  return {
    status: 'done',
    problemText: outcome.problemText,
    instruction: outcome.instruction,
    problemType: outcome.problemType,
    steps: numbered(outcome.steps),
    finalAnswer: outcome.finalAnswer,
    numericValue: outcome.numericValue,
    source: 'built-in',
    checked: outcome.checked,
  };
}
