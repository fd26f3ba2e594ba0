import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Refusal, type Identity } from '@algebra-photo-solver/api';
import { utcDay, type Ledger } from '@algebra-photo-solver/api/ledger';
import type { Database } from '../database/tables';

export type StoredLedger = Ledger & { readonly revision: number };

export interface Student {
  readonly id: string;
  readonly token: string;
  /** As it was stored when the request arrived. */
  readonly ledger: StoredLedger;
  readonly hasSubscription: boolean;
}

/** A token is 256 random bits, so a plain hash is enough to keep a copy of the database from using it. */
function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function unknownToken(): Refusal {
  return new Refusal('unknown_token', 'The token is missing or not known.');
}

export async function createIdentity(database: Database, now: number): Promise<Identity> {
  const identity = { userId: randomUUID(), token: randomBytes(32).toString('base64url') };
  const time = new Date(now);
  await database
    .with('created', (query) =>
      query
        .insertInto('identities')
        .values({ id: identity.userId, token_hash: hashOf(identity.token), created_at: time }),
    )
    .insertInto('solve_quotas')
    .values({
      user_id: identity.userId,
      day: utcDay(now),
      used: 0,
      requests: '[]',
      revision: 0,
      updated_at: time,
    })
    .execute();
  return identity;
}

export async function findStudent(database: Database, token: string): Promise<Student> {
  const row = await database
    .selectFrom('identities')
    .innerJoin('solve_quotas', 'solve_quotas.user_id', 'id')
    .select(({ exists, selectFrom }) => [
      'id',
      'day',
      'used',
      'requests',
      'revision',
      exists(
        selectFrom('subscription_holders as held').select('store').whereRef('held.user_id', '=', 'id'),
      ).as('holds'),
    ])
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst();
  if (row === undefined) throw unknownToken();
  const { id, holds, ...ledger } = row;
  return { id, token, ledger, hasSubscription: Boolean(holds) };
}

/** Its quota and its hold on any subscription go with it. */
export async function deleteIdentity(database: Database, id: string): Promise<void> {
  await database.deleteFrom('identities').where('id', '=', id).execute();
}
