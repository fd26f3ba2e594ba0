import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { identitySchema, solveReplySchema } from '../src';
import { FakeBackend, FakeNetworkError } from '../src/fake';
import { describeContract } from './contract';

let time = 0;
const shared = new FakeBackend(() => time);

describeContract({
  unreadablePhoto: 'd2FsbA==',
  setTime: (to) => (time = to),
  send(request) {
    shared.switches.unreadable = JSON.stringify(request.body ?? '').includes('d2FsbA==');
    return shared.handle(request);
  },
});

describe("the fake's switches", () => {
  async function signedUp() {
    const fake = new FakeBackend();
    const { token } = identitySchema.parse((await fake.handle({ method: 'POST', path: '/identity' })).body);
    const body = () => ({ requestId: randomUUID(), problemText: '2x + 3 = 11' });
    return {
      fake,
      solve: (signal?: AbortSignal) =>
        fake.handle({ method: 'POST', path: '/solve', token, body: body(), signal }),
      quota: async () => (await fake.handle({ method: 'GET', path: '/quota', token })).body,
    };
  }

  it('offline: nothing arrives', async () => {
    const { fake, solve } = await signedUp();
    fake.switches.offline = true;
    await expect(solve()).rejects.toThrow(FakeNetworkError);
    expect(fake.requests).toHaveLength(1);
  });

  it('delay: a client that leaves meanwhile is not charged', async () => {
    const { fake, solve, quota } = await signedUp();
    fake.switches.delayMs = 60_000;
    await expect(solve(AbortSignal.timeout(5))).rejects.toThrow(FakeNetworkError);
    expect(await quota()).toMatchObject({ used: 0 });
  });

  it('malformed: the reply fails the schema and costs nothing', async () => {
    const { fake, solve, quota } = await signedUp();
    fake.switches.malformed = true;
    expect(solveReplySchema.safeParse((await solve()).body).success).toBe(false);
    expect(await quota()).toMatchObject({ used: 0 });
  });

  it("the day's counter and limit can be set", async () => {
    const { fake, solve } = await signedUp();
    fake.switches.solvesPerDay = 3;
    fake.setUsedToday(2);
    expect([(await solve()).status, (await solve()).status]).toEqual([200, 402]);
  });
});
