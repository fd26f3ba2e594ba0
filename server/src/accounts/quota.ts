import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  FREE_SOLVES_PER_DAY,
  Refusal,
  type Premium,
  type Quota,
  type SolveRequest,
} from '@algebra-photo-solver/api';
import {
  asOf,
  charge,
  nextUtcMidnight,
  refund,
  release,
  reserve,
  utcDay,
  type Claim,
  type Ledger,
} from '@algebra-photo-solver/api/ledger';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { unknownToken, type Student } from './identities';

export interface Reservation {
  /** False where the reservation has lapsed, and the solution must not go out. */
  charge(): Promise<boolean>;
  release(): Promise<void>;
  refund(): Promise<void>;
}

/** A solve that the student has just cancelled gives its reservation back well within this. */
const PATIENCE_MS = 5000;
const LOOK_AGAIN_MS = 200;

/** The hash is keyed by the token, which is never stored, so nobody can test a guess at a problem against it. */
export function claimFor({ token }: Student, request: SolveRequest, isPremium: boolean): Claim {
  const isTyped = 'problemText' in request;
  const hash = createHmac('sha256', token)
    .update(JSON.stringify([isTyped, request.note]))
    .update(isTyped ? request.problemText : request.imageBase64)
    .digest('base64url');
  const corrects = (isTyped && request.corrects?.toLowerCase()) || null;
  return { id: request.requestId.toLowerCase(), hash, corrects, isPremium, limit: FREE_SOLVES_PER_DAY };
}

/** The ledgers in the database. Each change is one compare-and-set, so any number of servers can share them. */
export class Quotas {
  constructor(
    private readonly database: Database,
    private readonly now: () => number,
    /** A server that has the database to itself knows that runs from before its start are dead. */
    private readonly lostBefore: number,
  ) {}

  describe(student: Student, premium: Premium): Quota {
    const now = this.now();
    const { used } = asOf(student.ledger, now);
    return { used, limit: FREE_SOLVES_PER_DAY, resetsAt: nextUtcMidnight(now), ...premium };
  }

  async reserve(userId: string, claim: Claim, signal: AbortSignal): Promise<Reservation> {
    for (let waited = 0; waited <= PATIENCE_MS; waited += LOOK_AGAIN_MS) {
      const start = this.now();
      const isReserved = await this.change(userId, (ledger) => {
        const reserved = reserve(ledger, claim, start);
        return reserved === 'held' ? null : reserved;
      });
      if (isReserved) return this.reservation(userId, claim.id, start);
      await sleep(LOOK_AGAIN_MS, null, { signal });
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

  private reservation(userId: string, id: string, start: number): Reservation {
    return {
      charge: () => this.change(userId, (ledger) => charge(ledger, id, start, this.now())),
      release: async () => void (await this.change(userId, (ledger) => release(ledger, id, start))),
      refund: async () => void (await this.change(userId, (ledger) => refund(ledger, id))),
    };
  }

  /** False where `update` declines. When another writer gets in first, the update is applied to what that one wrote. */
  private async change(userId: string, update: (ledger: Ledger) => Ledger | null): Promise<boolean> {
    for (;;) {
      const stored = await this.database
        .selectFrom('solve_quotas')
        .select(['day', 'used', 'requests', 'revision'])
        .where('user_id', '=', userId)
        .executeTakeFirst();
      if (stored === undefined) throw unknownToken();
      const now = this.now();
      const next = update(asOf(stored, now, this.lostBefore));
      if (next === null) return false;
      const { numUpdatedRows } = await this.database
        .updateTable('solve_quotas')
        .set({
          day: next.day,
          used: next.used,
          requests: JSON.stringify(next.requests),
          revision: stored.revision + 1,
          updated_at: new Date(now),
        })
        .where('user_id', '=', userId)
        .where('revision', '=', stored.revision)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0n) return true;
    }
  }
}
