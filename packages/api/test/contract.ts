import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  apiErrorSchema,
  identitySchema,
  premiumSchema,
  quotaSchema,
  solvedSchema,
  unreadableSchema,
} from '../src';
import type { FakeRequest, FakeResponse } from '../src/fake';

export interface Backend {
  send(request: FakeRequest): Promise<FakeResponse>;
  /** Moves the backend's clock. */
  setTime(time: number): void;
  /** In base64. */
  unreadablePhoto: string;
}

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** What the app may count on, from the real server and the fake alike. */
export function describeContract(backend: Backend) {
  describe('the API contract', () => {
    let noon = Date.parse('2040-03-01T12:00:00Z');
    let token = '';
    const post = (path: string, body?: unknown) => backend.send({ method: 'POST', path, token, body });
    const quota = async () =>
      quotaSchema.parse((await backend.send({ method: 'GET', path: '/quota', token })).body);
    const solve = (fields = {}) =>
      post('/solve', { requestId: randomUUID(), problemText: '2x + 3 = 11', note: '', ...fields });
    const statusOfSolve = async (fields = {}) => (await solve(fields)).status;
    const signUp = async () => (token = identitySchema.parse((await post('/identity')).body).token);
    const subscribe = (purchaseId = randomUUID()) =>
      post('/subscription/verify', { store: 'test', productId: 'premium_monthly', purchaseId });

    beforeEach(async () => {
      backend.setTime((noon += 40 * DAY));
      await signUp();
    });

    it('gives a new identity one solve until UTC midnight', async () => {
      expect(await quota()).toEqual({
        used: 0,
        limit: 1,
        resetsAt: new Date(noon + DAY / 2).toISOString(),
        isPremium: false,
        premiumExpiresAt: null,
        followUps: { repeats: [], corrections: null, redos: 1 },
      });
    });

    it('says whether the stand-in store is on, with no token', async () => {
      expect((await backend.send({ method: 'GET', path: '/config' })).body).toEqual({ testStore: true });
    });

    it.each([
      ['GET', '/quota'],
      ['POST', '/solve'],
      ['POST', '/subscription/verify'],
      ['POST', '/report'],
      ['DELETE', '/me'],
    ])('refuses %s %s with a missing or unknown token', async (method, path) => {
      for (const other of [null, 'made-up']) {
        const reply = await backend.send({ method, path, token: other });
        expect(reply).toMatchObject({ status: 401, body: { code: 'unknown_token' } });
      }
    });

    it('charges a solution, and refuses the next', async () => {
      const { status, body } = await solve();
      expect(status).toBe(200);
      expect(solvedSchema.parse(body)).toMatchObject({
        finalAnswer: 'x = 4',
        numericValue: 4,
        checked: 'answer',
      });
      expect((await quota()).used).toBe(1);
      expect(await solve()).toMatchObject({ status: 402, body: { code: 'quota_used' } });
    });

    it("keeps identities' quotas apart", async () => {
      const requestId = randomUUID();
      await solve({ requestId });
      await signUp();
      expect(await statusOfSolve({ requestId, note: 'solve for x' })).toBe(200);
    });

    it('charges nothing for an unreadable photo', async () => {
      const { status, body } = await post('/solve', {
        requestId: randomUUID(),
        imageBase64: backend.unreadablePhoto,
      });
      expect(status).toBe(422);
      expect(unreadableSchema.parse(body).drafts).toEqual([]);
      expect((await quota()).used).toBe(0);
      expect(await statusOfSolve()).toBe(200);
    });

    it('turns the day at UTC midnight, to the millisecond', async () => {
      await solve();
      backend.setTime(noon + DAY / 2 - 1);
      expect(await statusOfSolve()).toBe(402);
      backend.setTime(noon + DAY / 2);
      expect(await quota()).toMatchObject({ used: 0, resetsAt: new Date(noon + 1.5 * DAY).toISOString() });
      expect(await statusOfSolve()).toBe(200);
    });

    it('repeats a request free, however often its reply is lost', async () => {
      const again = { requestId: randomUUID() };
      for (let count = 0; count < 8; count++) expect(await statusOfSolve(again)).toBe(200);
      expect((await quota()).used).toBe(1);
    });

    it('does not charge the next day for a retry across midnight', async () => {
      const again = { requestId: randomUUID() };
      backend.setTime(noon + DAY / 2 - MINUTE);
      await solve(again);
      backend.setTime(noon + DAY / 2 + MINUTE);
      expect(await statusOfSolve(again)).toBe(200);
      expect((await quota()).used).toBe(0);
    });

    it('ends free corrections after 15 minutes, and free repeats after 24 hours', async () => {
      const requestId = randomUUID();
      await solve({ requestId });
      backend.setTime(noon + 15 * MINUTE);
      expect(await statusOfSolve({ corrects: requestId })).toBe(402);
      backend.setTime(noon + DAY - 1);
      expect(await statusOfSolve({ requestId })).toBe(200);
      expect(await quota()).toMatchObject({
        used: 0,
        followUps: { repeats: [requestId], corrections: null },
      });
      backend.setTime(noon + DAY);
      expect((await quota()).followUps.repeats).toEqual([]);
      await solve({ requestId });
      expect((await quota()).used).toBe(1);
    });

    it('takes a new photo as a correction, and counts only those that are answered', async () => {
      const corrects = randomUUID();
      await solve({ requestId: corrects });
      expect(
        await statusOfSolve({ problemText: undefined, imageBase64: backend.unreadablePhoto, corrects }),
      ).toBe(422);
      await solve({ corrects });
      expect((await quota()).followUps.corrections).toEqual({
        requestId: corrects,
        left: 1,
        until: new Date(noon + 15 * MINUTE).toISOString(),
      });
    });

    it('solves one reported answer again free in 24 hours, and gives it no corrections', async () => {
      const redone = randomUUID();
      expect(await statusOfSolve({ requestId: redone, redo: true })).toBe(200);
      expect(await quota()).toMatchObject({ used: 0, followUps: { redos: 0 } });
      expect(await statusOfSolve({ corrects: redone })).toBe(200);
      expect(await statusOfSolve({ redo: true })).toBe(402);
      backend.setTime(noon + DAY);
      expect((await quota()).followUps.redos).toBe(1);
    });

    it('refuses a known id with other content', async () => {
      const requestId = randomUUID();
      await solve({ requestId });
      for (const other of [{ problemText: '3x = 9' }, { note: 'solve for x' }]) {
        expect(await solve({ requestId, ...other })).toMatchObject({
          status: 409,
          body: { code: 'id_conflict' },
        });
      }
    });

    it('allows two free corrections of the original, and none of a correction', async () => {
      const [original, correction] = [randomUUID(), randomUUID()];
      await solve({ requestId: original });
      expect(await statusOfSolve({ requestId: correction, problemText: '2x = 8', corrects: original })).toBe(
        200,
      );
      expect(await statusOfSolve({ corrects: correction })).toBe(402);
      expect(await statusOfSolve({ corrects: original })).toBe(200);
      expect(await statusOfSolve({ corrects: original })).toBe(402);
      expect((await quota()).used).toBe(1);
    });

    it("charges a correction of someone else's request as an ordinary solve", async () => {
      const theirs = randomUUID();
      await solve({ requestId: theirs });
      await signUp();
      expect(await statusOfSolve({ corrects: theirs })).toBe(200);
      expect(await statusOfSolve({ corrects: theirs })).toBe(402);
    });

    it('lets premium solve without limit, until it expires', async () => {
      const premium = premiumSchema.parse((await subscribe()).body);
      expect(premium).toEqual({ isPremium: true, premiumExpiresAt: new Date(noon + 30 * DAY).toISOString() });
      for (let count = 0; count < 3; count++) expect(await statusOfSolve()).toBe(200);
      expect(await quota()).toMatchObject({ used: 0, ...premium });
      backend.setTime(noon + 30 * DAY);
      expect(await quota()).toMatchObject({ isPremium: false, premiumExpiresAt: null });
      expect([await statusOfSolve(), await statusOfSolve()]).toEqual([200, 402]);
    });

    it('restores a purchase to a new identity, with the time that it has left', async () => {
      const purchaseId = randomUUID();
      const { body: bought } = await subscribe(purchaseId);
      await backend.send({ method: 'DELETE', path: '/me', token });
      backend.setTime(noon + 10 * DAY);
      await signUp();
      expect((await subscribe(purchaseId)).body).toEqual(bought);
    });

    it('refuses a receipt that it cannot verify', async () => {
      const reply = await post('/subscription/verify', { store: 'apple', signedTransaction: 'a.b.c' });
      expect(reply).toMatchObject({ status: 400, body: { code: 'receipt_refused' } });
      expect((await quota()).isPremium).toBe(false);
    });

    it.each([
      ['a long note', { note: 'n'.repeat(301) }, 400, '300 characters'],
      ['a long problem', { problemText: '1+'.repeat(1001) }, 400, '2000 characters'],
      ['an empty problem', { problemText: ' ' }, 400, 'empty'],
      ['a bad id', { requestId: '7' }, 400, 'requestId'],
      ['no problem', { problemText: undefined }, 400, 'imageBase64 or problemText'],
      ['both kinds of problem', { imageBase64: 'AAAA' }, 400, 'imageBase64 or problemText'],
      ['an image over 1 MB', { problemText: undefined, imageBase64: 'A'.repeat(1_398_108) }, 413, '1 MB'],
    ])('refuses %s, names the cause and charges nothing', async (_name, fields, status, cause) => {
      const reply = await solve(fields);
      expect(reply.status).toBe(status);
      expect(apiErrorSchema.parse(reply.body).message).toContain(cause);
      expect((await quota()).used).toBe(0);
    });

    it('takes a report', async () => {
      expect((await post('/report', { problemText: '2x = 8', finalAnswer: 'x = 5' })).status).toBe(204);
      expect((await post('/report', { problemText: '2x = 8' })).status).toBe(400);
    });

    it('withdraws reports with no token', async () => {
      token = '';
      expect((await post('/report/withdraw', { reportIds: [randomUUID()] })).status).toBe(204);
      expect((await post('/report/withdraw', { reportIds: ['%'] })).status).toBe(400);
    });

    it('forgets a deleted identity', async () => {
      await subscribe();
      await solve();
      expect((await backend.send({ method: 'DELETE', path: '/me', token })).status).toBe(204);
      expect((await backend.send({ method: 'GET', path: '/quota', token })).status).toBe(401);
    });

    it('answers 404 to an unknown route', async () => {
      expect(await post('/nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } });
    });
  });
}
