import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { signUp } from './client';
import { EQUATION_PHOTO } from './files';
import type { LoopbackProvider } from './providers';

const PATIENTLY = { timeout: 20_000 };

/** The quota under simultaneous requests and faults, on one server or on several that share a database. */
export function describeRaces(urls: () => string[], provider: () => LoopbackProvider) {
  describe('the quota under races and faults', () => {
    beforeEach(() => provider().reset());

    it('of 50 simultaneous solves by one free student, does exactly one', async () => {
      provider().usual = { analysis: {}, after: 100 };
      const student = await signUp(...urls());
      const replies = await Promise.all(Array.from({ length: 50 }, () => student.solve()));
      expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(402)]);
      expect(provider().calls).toHaveLength(1);
      expect((await student.quota()).used).toBe(1);
    });

    it('charges once for simultaneous copies of one request', async () => {
      provider().usual = { analysis: {}, after: 100 };
      const student = await signUp(...urls());
      const copy = { requestId: randomUUID() };
      const replies = await Promise.all(Array.from({ length: 10 }, () => student.solve(copy)));
      expect(replies.map(({ status }) => status).sort()).toEqual(Array(10).fill(200));
      expect((await student.quota()).used).toBe(1);
    });

    it('grants two of ten simultaneous corrections', async () => {
      const student = await signUp(...urls());
      const requestId = randomUUID();
      await student.solve({ requestId });
      const replies = await Promise.all(
        Array.from({ length: 10 }, () => student.solve({ corrects: requestId })),
      );
      expect(replies.filter(({ status }) => status === 200)).toHaveLength(2);
    });

    it('hands the quota to a waiting solve when the first one fails', async () => {
      provider().script = [{ analysis: {}, ending: 'refusal', after: 100 }];
      const student = await signUp(...urls());
      const photo = { imageBase64: EQUATION_PHOTO.toString('base64') };
      const replies = await Promise.all([student.solve(photo), student.solve(photo)]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 502]);
      expect((await student.quota()).used).toBe(1);
    });

    it("cancels the provider's call for a client that leaves, and charges nothing", async () => {
      provider().script = ['hang'];
      const student = await signUp(...urls());
      const leaving = new AbortController();
      const abandoned = student.solve({}, leaving.signal);
      await vi.waitFor(() => expect(provider().calls).toHaveLength(1), PATIENTLY);
      leaving.abort();
      await expect(abandoned).rejects.toThrow();
      await vi.waitFor(() => expect(provider().cancelled).toBe(1), PATIENTLY);
      expect((await student.quota()).used).toBe(0);
      expect((await student.solve()).status).toBe(200);
    });

    it('keeps five holders of a subscription that twelve verify at once', async () => {
      const students = await Promise.all(
        Array.from({ length: 12 }, (_, n) => signUp(urls()[n % urls().length])),
      );
      const receipt = { store: 'test', productId: 'premium_monthly', purchaseId: randomUUID() };
      await Promise.all(students.map((student) => student.verify(receipt)));
      const quotas = await Promise.all(students.map((student) => student.quota()));
      expect(quotas.filter(({ isPremium }) => isPremium)).toHaveLength(5);
    });
  });
}
