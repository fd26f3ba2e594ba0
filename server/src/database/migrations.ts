import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './tables';

function statements(...texts: string[]): Migration {
  return {
    async up(database) {
      for (const text of texts) await sql.raw(text).execute(database);
    },
  };
}

/** A migration that has been released never changes: add another after it. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-first-release': statements(
    `create table identities (
      id uuid primary key,
      token_hash text not null unique,
      created_at timestamptz not null
    )`,
    `create table solve_quotas (
      user_id uuid primary key references identities on delete cascade,
      day text not null,
      used integer not null,
      requests jsonb not null,
      revision integer not null,
      updated_at timestamptz not null
    )`,
    `create index solve_quotas_open on solve_quotas (updated_at) where requests <> '[]'`,
    `create table ai_calls (day text primary key, calls integer not null)`,
    `create table subscriptions (
      store text not null,
      reference text not null,
      sandbox boolean not null,
      paid_until timestamptz not null,
      renews boolean not null,
      replaced boolean not null,
      as_of timestamptz not null,
      primary key (store, reference)
    )`,
    `create table subscription_holders (
      store text not null,
      reference text not null,
      user_id uuid not null references identities on delete cascade,
      verified_at timestamptz not null,
      primary key (store, reference, user_id),
      foreign key (store, reference) references subscriptions on delete cascade
    )`,
    `create index subscription_holders_user on subscription_holders (user_id)`,
    `create table reports (
      id uuid primary key,
      problem_text text not null,
      final_answer text not null,
      source text,
      day text not null
    )`,
  ),
  '0002-report-notes': statements(`alter table reports add column note text not null default ''`),
};

/** Servers that start together take turns, under Kysely's lock. */
export async function migrate(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error !== undefined) throw error as Error;
}
