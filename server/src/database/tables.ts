import type { Ledger } from '@algebra-photo-solver/api/ledger';
import type { ColumnType, Kysely } from 'kysely';

export type StoreName = 'apple' | 'google' | 'test';

/** Days are text (YYYY-MM-DD, UTC), because the two drivers read a `date` differently. */
export interface Tables {
  identities: { id: string; token_hash: string; created_at: Date };
  solve_quotas: {
    user_id: string;
    day: string;
    used: number;
    requests: ColumnType<Ledger['requests'], string, string>;
    /** Goes up at each write, which succeeds only against the revision that it read. */
    revision: number;
    updated_at: Date;
  };
  ai_calls: { day: string; calls: number };
  subscriptions: {
    store: StoreName;
    /** The store's own id: Apple's original transaction id, or Google's purchase token. */
    reference: string;
    sandbox: boolean;
    paid_until: Date;
    renews: boolean;
    replaced: boolean;
    /** When the store said so. */
    as_of: Date;
  };
  subscription_holders: { store: StoreName; reference: string; user_id: string; verified_at: Date };
  reports: {
    id: string;
    problem_text: string;
    note: string;
    final_answer: string;
    source: string | null;
    day: string;
  };
}

export type Database = Kysely<Tables>;
