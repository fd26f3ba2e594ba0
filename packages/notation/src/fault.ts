import type { Span } from './tree';

type Defect = 'brackets' | 'form' | 'limit';

/**
 * Why a text was not read: `brackets` do not pair up, its `form` is wrong, it is past a `limit`,
 * or it is `ambiguous`, and the student is to pick one of its `readings`.
 */
export type Fault = {
  /** Names the cause, for the student. */
  readonly message: string;
  readonly span: Span;
} & ({ readonly code: Defect } | { readonly code: 'ambiguous'; readonly readings: readonly string[] });

/** Unwinds the parser. Not an Error, because a live preview would pay for a stack trace on every key. */
export class FaultSignal {
  readonly fault: Fault;

  constructor(code: Defect, message: string, { start, end }: Span) {
    this.fault = { code, message, span: { start, end } };
  }
}

export const MAX_CALCULATION_LENGTH = 1000;
export const MAX_STATEMENT_LENGTH = 4000;
export const MAX_NESTING = 100;

export function nestedTooDeeply(span: Span): FaultSignal {
  return new FaultSignal('limit', `More than ${MAX_NESTING} levels of nesting`, span);
}
