import { Refusal } from '@algebra-photo-solver/api';

/** Whose work this is, and how long it can wait. */
export interface Caller {
  /** The identity. Work with none waits only for a free place. */
  readonly who?: string;
  /** Aborts when the work is no longer wanted. */
  readonly signal?: AbortSignal;
  /** When the reply is due, by `performance.now()`. */
  readonly due?: number;
}

interface Waiter {
  readonly who: unknown;
  begin(): void;
}

/** Work that has waited for this much of its time could not finish in the rest. */
const SHARE_FOR_WAITING = 0.75;

export function busy(): Refusal {
  return new Refusal('busy', 'The server is busy. Try again in a moment.');
}

/**
 * Shares a few places among students. Each holds one at most, and goes to the back of the line after it,
 * so however much one of them sends, the others wait for no more than one piece of it.
 */
export class Turns {
  private readonly holders = new Set<unknown>();
  private line: Waiter[] = [];

  constructor(
    private readonly places: number,
    /** How many students may wait. */
    private readonly room = Infinity,
  ) {}

  /** Rejects as busy where its turn does not come in time. Work that has begun is left to watch the signal itself. */
  async take<T>(caller: Caller, work: () => Promise<T>): Promise<T> {
    const who = caller.who ?? Symbol();
    await this.turnOf(who, caller);
    try {
      return await work();
    } finally {
      this.holders.delete(who);
      this.line.sort((a, b) => Number(a.who === who) - Number(b.who === who));
      this.line.find((waiter) => !this.holders.has(waiter.who))?.begin();
    }
  }

  private async turnOf(who: unknown, { signal, due }: Caller): Promise<void> {
    signal?.throwIfAborted();
    if (this.holders.size < this.places && !this.holders.has(who)) return void this.holders.add(who);
    if (new Set([who, ...this.line.map((waiter) => waiter.who)]).size > this.room) throw busy();

    return new Promise((resolve, reject) => {
      const leave = (): void => {
        clearTimeout(patience);
        signal?.removeEventListener('abort', abort);
        this.line = this.line.filter((other) => other !== waiter);
      };
      const giveUp = (reason: Error): void => {
        leave();
        reject(reason);
      };
      const abort = (): void => giveUp(signal?.reason as Error);
      const waiter: Waiter = {
        who,
        begin: () => {
          leave();
          this.holders.add(who);
          resolve();
        },
      };
      const patience = due && setTimeout(() => giveUp(busy()), (due - performance.now()) * SHARE_FOR_WAITING);
      signal?.addEventListener('abort', abort);
      this.line.push(waiter);
    });
  }
}
