import { APP_TIMEOUT_MS, REPEAT_WINDOW_MS } from '@algebra-photo-solver/api';
import { utcDay } from '@algebra-photo-solver/api/ledger';
import { sql } from 'kysely';
import type { Database } from './tables';

const DAY_MS = 86_400_000;
const REPORT_DAYS = 90;
const IDLE_IDENTITY_DAYS = 180;
/** A lapsed subscription can still be renewed. Google forgets its token after as long. */
const LAPSED_SUBSCRIPTION_DAYS = 60;

export const PRUNE_EVERY_MS = 10 * 60_000;

/** Deletes all that has outlived its use. Several servers can run it at once. */
export async function prune(database: Database, now: number): Promise<void> {
  const daysAgo = (days: number): Date => new Date(now - days * DAY_MS);
  await database
    .updateTable('solve_quotas')
    .set({ requests: '[]', revision: sql`revision + 1` })
    .where(sql<boolean>`requests <> '[]'`)
    .where('updated_at', '<', new Date(now - REPEAT_WINDOW_MS - APP_TIMEOUT_MS))
    .execute();
  await database
    .deleteFrom('ai_calls')
    .where('day', '<', utcDay(now - DAY_MS))
    .execute();
  await database
    .deleteFrom('reports')
    .where('day', '<=', utcDay(now - REPORT_DAYS * DAY_MS))
    .execute();
  const lapsedBefore = daysAgo(LAPSED_SUBSCRIPTION_DAYS);
  // A stand-in purchase has no other record, and would start afresh if it were forgotten. Only its holders go.
  await database
    .deleteFrom('subscriptions')
    .where('paid_until', '<', lapsedBefore)
    .where('store', '<>', 'test')
    .execute();
  await database
    .deleteFrom('subscription_holders as held')
    .using('subscriptions')
    .whereRef('held.store', '=', 'subscriptions.store')
    .whereRef('held.reference', '=', 'subscriptions.reference')
    .where('paid_until', '<', lapsedBefore)
    .execute();
  const idle = database
    .selectFrom('solve_quotas')
    .select('user_id')
    .where('updated_at', '<', daysAgo(IDLE_IDENTITY_DAYS))
    .except(database.selectFrom('subscription_holders').select('user_id'));
  await database.deleteFrom('identities').where('id', 'in', idle).execute();
}
