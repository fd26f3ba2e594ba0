import { Refusal } from '@algebra-photo-solver/api';

/** What a store says of one subscription. */
export interface Standing {
  readonly reference: string;
  readonly sandbox: boolean;
  /** In the past for one that has expired or was refunded. */
  readonly paidUntil: Date;
  readonly renews: boolean;
  /** When the store said so. Older word never replaces newer. */
  readonly asOf: Date;
  /** The subscription that this one took the place of. */
  readonly replaces?: string;
}

/** Both methods reject with a Refusal where the store disowns the purchase, and with any other error in an outage. */
export interface Store {
  verify(receipt: string, signal: AbortSignal): Promise<Standing>;
  recheck(known: Pick<Standing, 'reference' | 'sandbox'>, signal: AbortSignal): Promise<Standing>;
}

export class StoreError extends Error {
  constructor(readonly status: number) {
    super(`The store answered ${status}.`);
  }
}

export function refused(cause: string): Refusal {
  return new Refusal('receipt_refused', `The receipt was refused: ${cause}.`);
}
