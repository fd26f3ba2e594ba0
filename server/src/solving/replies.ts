import type { Outcome, PrintedStep, Story } from '@algebra-photo-solver/algebra';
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

export function numbered(steps: readonly PrintedStep[]): Solved['steps'] {
  return steps.map((step, index) => ({ index: index + 1, ...step }));
}

/** A problem as it stands on the page, under its instruction. */
export function underInstruction(instruction: string, problemText: string): string {
  return instruction === '' ? problemText : `${instruction}\n${problemText}`;
}

export function replyFor(outcome: Exclude<Outcome, Story>): SolveReply {
  if (outcome.status === 'ambiguous') {
    return {
      ...NOTHING_READ,
      drafts: [...outcome.readings],
      isAmbiguous: true,
    };
  }
  if (outcome.status === 'several') {
    return { ...NOTHING_READ, drafts: [...outcome.problems], working: outcome.working };
  }
  if (outcome.status === 'declined') {
    return {
      status: 'failed',
      reason: 'unsupported',
      message: outcome.message,
      problemText: outcome.problemText,
      offers: outcome.offers && [...outcome.offers],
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
    exactValue: outcome.exactValue,
    source: 'built-in',
    checked: outcome.checked,
    title: outcome.title,
    choice: outcome.choice,
    slipLine: outcome.slipLine,
  };
}
