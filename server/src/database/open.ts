import { Kysely, PostgresDialect, type Dialect } from 'kysely';
import type { DatabaseSettings } from '../settings/database';
import type { Log } from '../support/log';
import { OperatorError } from '../support/operatorError';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

type Use = 'serve' | 'read';

const WAIT_MS = 10_000;

async function postgresDialect(connectionString: string, log: Log): Promise<Dialect> {
  const { default: pg } = await import('pg');
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: WAIT_MS, query_timeout: WAIT_MS });
  // Unheard, a broken connection's error would end the process. The pool replaces the connection.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'lost a database connection')),
  );
  pool.on('error', () => {});
  try {
    (await pool.connect()).release();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(`DATABASE_URL: cannot connect to PostgreSQL (${message || code}).`);
  }
  return new PostgresDialect({ pool });
}

async function dialectFor({ url, dataDir }: DatabaseSettings, use: Use, log: Log): Promise<Dialect> {
  if (url !== null) return postgresDialect(url, log);
  const { embeddedDialect, embeddedCopyDialect } = await import('./embedded');
  return use === 'serve' ? embeddedDialect(dataDir, log) : embeddedCopyDialect(dataDir);
}

export async function openDatabase(settings: DatabaseSettings, use: Use, log: Log): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: await dialectFor(settings, use, log) });
  try {
    if (use === 'serve') await migrate(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return database;
}
