import { setTimeout as sleep } from 'node:timers/promises';
import { FREE_SOLVES_PER_DAY, Refusal, type Premium, type Quota } from '@algebra-photo-solver/api';
import {
  asOf,
  charge,
  followUpsOf,
  nextUtcMidnight,
  refund,
  release,
  reserve,
  utcDay,
  type Claim,
} from '@algebra-photo-solver/api/ledger';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Student } from './identities';
import { LedgerRow } from './ledgerRow';

export interface Reservation {
  /** False where the reservation has lapsed, and the solution must not go out. */
  charge(): Promise<boolean>;
  release(): Promise<unknown>;
  refund(): Promise<unknown>;
}

/** A solve that the student has just cancelled gives its reservation back well within this. */
const PATIENCE_MS = 5000;
const LOOK_AGAIN_MS = 200;

export class Quotas {
  constructor(
    private readonly database: Database,
    private readonly now: () => number,
    /** A server that has the database to itself knows that runs from before its start are dead. */
    private readonly lostBefore: number,
  ) {}

  describe(student: Student, premium: Premium): Quota {
    const now = this.now();
    const ledger = asOf(student.ledger, now, this.lostBefore);
    return {
      used: ledger.used,
      limit: FREE_SOLVES_PER_DAY,
      resetsAt: nextUtcMidnight(now),
      followUps: followUpsOf(ledger, now),
      ...premium,
    };
  }

  async reserve(student: Student, claim: Claim, signal: AbortSignal): Promise<Reservation> {
    const stored = new LedgerRow(this.database, student, this.now, this.lostBefore);
    const { id } = claim;
    for (let waited = 0; waited <= PATIENCE_MS; waited += LOOK_AGAIN_MS) {
      const start = this.now();
      const isReserved = await stored.change((ledger) => {
        const reserved = reserve(ledger, claim, start);
        return reserved === 'held' ? null : reserved;
      });
      if (isReserved) {
        return {
          charge: () => stored.change((ledger) => charge(ledger, id, start, this.now())),
          release: () => stored.change((ledger) => release(ledger, id, start)),
          refund: () => stored.change((ledger) => refund(ledger, id)),
        };
      }
      await sleep(LOOK_AGAIN_MS, null, { signal });
      await stored.reload();
    }
    throw new Refusal('busy', 'Your last solve is still running. Try again in a moment.');
  }

  /** Counts a free identity's question to the providers. False once the day's cap is reached. */
  async countAiCall(cap: number): Promise<boolean> {
    if (cap === 0) return false;
    const counted = await this.database
      .insertInto('ai_calls')
      .values({ day: utcDay(this.now()), calls: 1 })
      .onConflict((conflict) =>
        conflict
          .column('day')
          .doUpdateSet({ calls: sql`ai_calls.calls + 1` })
          .where('ai_calls.calls', '<', cap),
      )
      .returning('calls')
      .executeTakeFirst();
    return counted !== undefined;
  }
}
