import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { signUp } from './support/client';
import { startProvider } from './support/providers';
import { startTestServer } from './support/server';

const provider = await startProvider();
afterAll(provider.close);
beforeEach(() => provider.reset());

async function statusesOfSignUps(url: string, count: number, address: (index: number) => string) {
  const statuses = [];
  for (let index = 0; index < count; index++) {
    const headers = { 'x-forwarded-for': address(index) };
    statuses.push((await fetch(`${url}/identity`, { method: 'POST', headers })).status);
  }
  return statuses;
}

describe('with the default rate limits', async () => {
  const server = await startTestServer({ RATE_LIMIT_SCALE: '', TEST_STORE: '1' });
  afterAll(() => server.close());

  it('a class of 60 can start and solve together', async () => {
    const lesson = async () => (await (await signUp(server.url)).solve()).status;
    expect(await Promise.all(Array.from({ length: 60 }, lesson))).toEqual(Array(60).fill(200));
  });

  it.each([
    ['POST', '/solve', 60],
    ['POST', '/report', 120],
    ['POST', '/subscription/verify', 120],
  ])('%s %s answers 429 after %i requests', async (method, path, limit) => {
    const student = await signUp(server.url);
    const replies = await Promise.all(
      Array.from({ length: limit + 1 }, () => student.call(method, path, {})),
    );
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toMatchObject([{ body: { code: 'rate_limited' } }]);
    expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('a forwarded address does not get round them', async () => {
    expect(await statusesOfSignUps(server.url, 301, (index) => `203.0.113.${index % 250}`)).toContain(429);
  });
});

describe('behind a trusted proxy, with small limits', async () => {
  let time = Date.parse('2030-01-01T12:00:00Z');
  const server = await startTestServer(
    {
      ...provider.settings.openai,
      RATE_LIMIT_SCALE: '0.1',
      TRUST_PROXY: 'loopback',
      TEST_STORE: '1',
      MAX_SOLVES_AT_ONCE: '2',
      FREE_AI_CALLS_PER_DAY: '2',
    },
    () => time,
  );
  afterAll(() => server.close());
  beforeEach(() => void (time += 86_400_000));

  it('each forwarded address has its own limit', async () => {
    expect(await statusesOfSignUps(server.url, 31, () => '203.0.113.1')).toEqual([
      ...Array(30).fill(201),
      429,
    ]);
    expect(await statusesOfSignUps(server.url, 1, () => '203.0.113.2')).toEqual([201]);
  });

  it("past the day's cap on AI calls, free students get the built-in solver and premium ones are not affected", async () => {
    const sourceFor = async (student = signUp(server.url)) => (await (await student).solve()).body.source;
    expect([await sourceFor(), await sourceFor(), await sourceFor()]).toEqual(['ai', 'ai', 'built-in']);
    const premium = signUp(server.url);
    await (await premium).buyTestPlan();
    expect(await sourceFor(premium)).toBe('ai');
    time += 86_400_000;
    expect(await sourceFor()).toBe('ai');
  });

  it('a full server answers 503 with Retry-After, still answers /quota, and recovers', async () => {
    let answer = () => {};
    provider.usual = { analysis: {}, after: new Promise<void>((resolve) => (answer = resolve)) };
    const [late, ...early] = await Promise.all([1, 2, 3].map(() => signUp(server.url)));
    const underWay = Promise.all(early.map((student) => student.solve()));
    await vi.waitFor(() => expect(provider.calls).toHaveLength(2), { timeout: 20_000 });

    const refused = await late.solve();
    expect([refused.status, refused.body.code, refused.headers.get('retry-after')]).toEqual([
      503,
      'busy',
      '5',
    ]);
    expect((await late.quota()).used).toBe(0);
    answer();
    await underWay;
    expect((await late.solve()).status).toBe(200);
  });

  it('a solve that runs out of time answers 504 and charges nothing', async () => {
    const solve = server.services.solver.solve.bind(server.services.solver);
    vi.spyOn(server.services.solver, 'solve').mockImplementationOnce((problem, occasion) =>
      solve(problem, {
        ...occasion,
        since: performance.now() - 39_900,
        mayAskAi: () => new Promise(() => {}),
      }),
    );
    const student = await signUp(server.url);
    expect(await student.solve()).toMatchObject({
      status: 504,
      body: { status: 'failed', reason: 'timeout' },
    });
    expect((await student.solve()).status).toBe(200);
  });
});
