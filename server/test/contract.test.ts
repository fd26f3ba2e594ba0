import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { describeContract } from '../../packages/api/test/contract';
import { prune } from '../src/database/prune';
import { send, signUp } from './support/client';
import { WALL_PHOTO } from './support/files';
import { hasPostgres, startPostgres } from './support/postgres';
import { startProvider, type LoopbackProvider } from './support/providers';
import { describeRaces } from './support/races';
import { startTestServer, type TestServer } from './support/server';

const unreadablePhoto = WALL_PHOTO.toString('base64');

describe('one server with the embedded database and no provider', () => {
  let time = 0;
  let server: TestServer;
  beforeAll(async () => (server = await startTestServer({ TEST_STORE: '1' }, () => time)));
  afterAll(() => server.close());

  describeContract({
    unreadablePhoto,
    setTime: (to) => (time = to),
    send: (request) => send(server.url, request),
  });
});

describe('one server with the embedded database and a provider', () => {
  let server: TestServer;
  let provider: LoopbackProvider;
  beforeAll(async () => {
    provider = await startProvider();
    server = await startTestServer({ TEST_STORE: '1', ...provider.settings.openai });
  });
  afterAll(() => server.close().finally(provider.close));

  describeRaces(
    () => [server.url],
    () => provider,
  );
});

describe.runIf(hasPostgres)('two servers that share PostgreSQL', () => {
  let time = Date.now();
  let turn = 0;
  let servers: TestServer[] = [];
  let provider: LoopbackProvider;
  beforeAll(async () => {
    const postgres = await startPostgres();
    provider = await startProvider();
    const settings = { TEST_STORE: '1', DATABASE_URL: postgres.url, ...provider.settings.anthropic };
    servers = await Promise.all([1, 2].map(() => startTestServer(settings, () => time)));
    return async () => {
      await Promise.all(servers.map((server) => server.close()));
      provider.close();
      await postgres.close();
    };
  });

  describeContract({
    unreadablePhoto,
    setTime: (to) => (time = to),
    send(request) {
      const isWall = JSON.stringify(request.body ?? '').includes(unreadablePhoto);
      provider.usual = { analysis: isWall ? { status: 'not_math' } : {} };
      return send(servers[turn++ % 2].url, request);
    },
  });
  describeRaces(
    () => servers.map(({ url }) => url),
    () => provider,
  );

  it('recover when PostgreSQL drops their connections', async () => {
    const student = await signUp(...servers.map(({ url }) => url));
    await sql`select pg_terminate_backend(pid) from pg_stat_activity where usename = 'tester' and datname is not null`
      .execute(servers[0].services.database)
      .catch(() => null);
    await vi.waitFor(() => Promise.all([student.quota(), student.quota()]), { timeout: 20_000 });
    expect([(await student.solve()).status, (await student.solve()).status]).toEqual([200, 402]);
  });

  it('prune with the same statements as the embedded database', async () => {
    const { database } = servers[0].services;
    await signUp(servers[0].url);
    await prune(database, time + 1000 * 86_400_000);
    expect(await database.selectFrom('identities').selectAll().execute()).toEqual([]);
  });
});
