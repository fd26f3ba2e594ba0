import type { Quotas } from '../accounts/quota';
import type { Database } from '../database/tables';
import type { ServerSettings } from '../settings/server';
import type { Solver } from '../solving/solver';
import type { Subscriptions } from '../subscriptions/subscriptions';
import type { Log } from '../support/log';
import type { WorkerPool } from '../workers/pool';

/** What the routes work with. */
export interface Services {
  readonly settings: ServerSettings;
  readonly database: Database;
  readonly quotas: Quotas;
  readonly subscriptions: Subscriptions;
  readonly solver: Solver;
  readonly bodies: WorkerPool<'body'>;
  readonly log: Log;
  /** Epoch milliseconds. */
  readonly now: () => number;
}
