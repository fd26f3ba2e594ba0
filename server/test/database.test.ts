import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { listReports } from '../src/accounts/reports';
import { prune } from '../src/database/prune';
import { signUp, studentOf } from './support/client';
import { newDataDir } from './support/files';
import { startTestServer } from './support/server';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const WRITTEN_AT = Date.parse('2027-01-06T12:01:00Z');

const dataDir = await newDataDir();
const old = await PGlite.create(join(dataDir, 'database'));
await old.exec(readFileSync(new URL('./samples/first-release.sql', import.meta.url), 'utf8'));
await old.close();

const server = await startTestServer({ DATA_DIR: dataDir, TEST_STORE: '1' }, () => WRITTEN_AT);
const { database } = server.services;
afterAll(() => server.close());

async function count(table: string) {
  return (await sql<{ rows: number }>`select count(*)::int as rows from ${sql.raw(table)}`.execute(database))
    .rows[0].rows;
}

describe("the first release's database", () => {
  it('opens whole', async () => {
    const [free, premium] = ['free-token', 'premium-token'].map((token) => studentOf(token, server.url));
    expect(await free.quota()).toMatchObject({ used: 1, isPremium: false });
    expect((await free.solve({ requestId: '33333333-3333-4333-8333-333333333333' })).status).toBe(200);
    expect(await premium.quota()).toMatchObject({
      isPremium: true,
      premiumExpiresAt: '2027-02-06T12:00:00.000Z',
    });
    expect(await listReports(database)).toEqual([
      { day: '2027-01-06', problemText: '2x = 8', note: '', finalAnswer: 'x = 5', source: 'ai' },
    ]);
  });

  it('is in the format of PostgreSQL 19: a PGlite with another cannot open existing folders', () => {
    expect(readFileSync(join(dataDir, 'database/PG_VERSION'), 'utf8').trim()).toBe('19');
  });
});

it('keeps transactions apart on its one connection', async () => {
  const insert = (on: typeof database, day: string) =>
    on.insertInto('ai_calls').values({ day, calls: 7 }).execute();
  const undone = database.transaction().execute(async (transaction) => {
    await insert(transaction, '2000-01-01');
    throw new Error('undo');
  });
  await Promise.allSettled([undone, insert(database, '2000-01-02')]);
  const kept = await database.deleteFrom('ai_calls').where('calls', '=', 7).returning('day').execute();
  expect(kept).toEqual([{ day: '2000-01-02' }]);
});

it('deletes every row of an identity on request', async () => {
  const counts = () => Promise.all(['identities', 'solve_quotas', 'subscription_holders'].map(count));
  const before = await counts();
  const student = await signUp(server.url);
  await student.buyTestPlan();
  await student.solve();
  await student.call('DELETE', '/me');
  expect(await counts()).toEqual(before);
});

it("keeps a report's note, and withdraws only the reports that are named", async () => {
  const student = await signUp(server.url);
  const report = {
    reportId: crypto.randomUUID(),
    problemText: '3x^2-2x',
    note: 'at x = 2',
    finalAnswer: '16',
  };
  await student.call('POST', '/report', report);
  expect(await listReports(database)).toContainEqual(expect.objectContaining({ note: 'at x = 2' }));
  await student.call('POST', '/report/withdraw', { reportIds: [report.reportId] });
  expect(await listReports(database)).toMatchObject([{ problemText: '2x = 8' }]);
});

it('prunes each kind of row when its time is up, and not before', async () => {
  const lifetimes: [string, number, number][] = [
    ["solve_quotas where requests <> '[]'", DAY, DAY + MINUTE],
    ['ai_calls', DAY, 2 * DAY],
    ['reports', 89 * DAY, 90 * DAY],
    ["subscriptions where store = 'apple'", 90 * DAY, 92 * DAY],
    ['identities', 179 * DAY, 181 * DAY],
  ];
  for (const [rows, keptAt, goneAt] of lifetimes) {
    await prune(database, WRITTEN_AT + keptAt);
    expect(await count(rows), rows).toBeGreaterThan(0);
    await prune(database, WRITTEN_AT + goneAt);
    expect(await count(rows), rows).toBe(0);
  }
});

it('remembers when a stand-in purchase ends, so that it cannot start afresh', async () => {
  await (await signUp(server.url)).buyTestPlan();
  const before = await count("subscriptions where store = 'test'");
  await prune(database, WRITTEN_AT + 1000 * DAY);
  expect([await count("subscriptions where store = 'test'"), await count('identities')]).toEqual([before, 0]);
});
