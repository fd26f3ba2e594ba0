import { asOf, type Ledger } from '@algebra-photo-solver/api/ledger';
import type { Database } from '../database/tables';
import { unknownToken, type StoredLedger, type Student } from './identities';

/** One student's ledger in the database. Each change is a compare-and-set, so any number of servers can share it. */
export class LedgerRow {
  private seen: StoredLedger;

  constructor(
    private readonly database: Database,
    private readonly student: Student,
    private readonly now: () => number,
    private readonly lostBefore: number,
  ) {
    this.seen = student.ledger;
  }

  /** False where `update` declines. When another writer got in first, the update is applied to what that one wrote. */
  async change(update: (ledger: Ledger) => Ledger | null): Promise<boolean> {
    for (;;) {
      const now = this.now();
      const next = update(asOf(this.seen, now, this.lostBefore));
      if (next === null) return false;
      const written = {
        day: next.day,
        used: next.used,
        requests: next.requests,
        revision: this.seen.revision + 1,
      };
      const { numUpdatedRows } = await this.database
        .updateTable('solve_quotas')
        .set({ ...written, requests: JSON.stringify(next.requests), updated_at: new Date(now) })
        .where('user_id', '=', this.student.id)
        .where('revision', '=', this.seen.revision)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0n) {
        this.seen = written;
        return true;
      }
      await this.reload();
    }
  }

  async reload(): Promise<void> {
    this.seen = await this.database
      .selectFrom('solve_quotas')
      .select(['day', 'used', 'requests', 'revision'])
      .where('user_id', '=', this.student.id)
      .executeTakeFirstOrThrow(() => unknownToken());
  }
}
