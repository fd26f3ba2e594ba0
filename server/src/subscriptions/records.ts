import type { Selectable } from 'kysely';
import type { Database, StoreName, Tables } from '../database/tables';
import type { Standing } from './store';

export type Subscription = Selectable<Tables['subscriptions']>;

/** One subscription serves a student's few devices and reinstalls, but not a whole school. */
const MAX_HOLDERS = 5;

export function subscriptionsOf(database: Database, userId: string): Promise<Subscription[]> {
  return database
    .selectFrom('subscriptions')
    .innerJoin('subscription_holders as held', (join) =>
      join
        .onRef('held.store', '=', 'subscriptions.store')
        .onRef('held.reference', '=', 'subscriptions.reference'),
    )
    .selectAll('subscriptions')
    .where('held.user_id', '=', userId)
    .where('replaced', '=', false)
    .execute();
}

export async function saveStanding(database: Database, store: StoreName, standing: Standing): Promise<void> {
  const { reference, sandbox, replaces } = standing;
  const said = { paid_until: standing.paidUntil, renews: standing.renews, as_of: standing.asOf };
  await database
    .insertInto('subscriptions')
    .values({ store, reference, sandbox, replaced: false, ...said })
    .onConflict((conflict) => {
      const known = conflict.columns(['store', 'reference']);
      // The stand-in store has no record of its own, so its first word stands.
      return store === 'test'
        ? known.doNothing()
        : known.doUpdateSet(said).where('subscriptions.as_of', '<=', said.as_of);
    })
    .execute();
  if (replaces === undefined) return;
  // Recorded even where the old one was never seen, so that it cannot be presented later.
  await database
    .insertInto('subscriptions')
    .values({ store, reference: replaces, sandbox, replaced: true, ...said })
    .onConflict((conflict) =>
      conflict.columns(['store', 'reference']).doUpdateSet({ replaced: true, ...said }),
    )
    .execute();
}

/** Adds a holder, and drops those beyond the most recently verified few. */
export function addHolder(
  database: Database,
  holder: { store: StoreName; reference: string; user_id: string; verified_at: Date },
): Promise<void> {
  const { store, reference } = holder;
  return database.transaction().execute(async (transaction) => {
    // Holders that arrive together take turns, or each would count too few of the others.
    await transaction
      .selectFrom('subscriptions')
      .select('store')
      .where((where) => where.and({ store, reference }))
      .forUpdate()
      .execute();
    await transaction
      .insertInto('subscription_holders')
      .values(holder)
      .onConflict((conflict) => conflict.columns(['store', 'reference', 'user_id']).doUpdateSet(holder))
      .execute();
    const surplus = transaction
      .selectFrom('subscription_holders')
      .select('user_id')
      .where((where) => where.and({ store, reference }))
      .where('user_id', '<>', holder.user_id)
      .orderBy('verified_at', 'desc')
      .offset(MAX_HOLDERS - 1);
    await transaction
      .deleteFrom('subscription_holders')
      .where((where) => where.and({ store, reference }))
      .where('user_id', 'in', surplus)
      .execute();
  });
}
