import type { Span } from './tree';

/** Why a text is not maths: `brackets` do not pair up, its `form` is wrong, or it is past a `limit`. */
export interface Fault {
  readonly code: 'brackets' | 'form' | 'limit';
  /** Names the cause, for the student. */
  readonly message: string;
  readonly span: Span;
}

/** Unwinds the parser. Not an Error, because a live preview would pay for a stack trace on every key. */
export class FaultSignal {
  readonly fault: Fault;

  constructor(code: Fault['code'], message: string, { start, end }: Span) {
    this.fault = { code, message, span: { start, end } };
  }
}

export const MAX_CALCULATION_LENGTH = 1000;
export const MAX_STATEMENT_LENGTH = 4000;
export const MAX_NESTING = 100;

export function nestedTooDeeply(span: Span): FaultSignal {
  return new FaultSignal('limit', `More than ${MAX_NESTING} levels of nesting`, span);
}
