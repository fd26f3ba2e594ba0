import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Refusal } from '../src';
import { asOf, charge, emptyLedger, refund, release, reserve, type Claim, type Ledger } from '../src/ledger';

const NOON = Date.parse('2040-03-01T12:00:00Z');
const claim = (id: string, corrects: string | null = null): Claim => ({
  id,
  hash: id,
  corrects,
  isRedo: false,
  isPremium: false,
  limit: 1,
});
const reserved = (id: string, now = NOON) => reserve(emptyLedger(now), claim(id), now) as Ledger;

describe('the ledger', () => {
  it('holds the quota for a run, until a crash must have lost it', () => {
    expect(reserve(asOf(reserved('a'), NOON + 45_000), claim('b'), NOON + 45_000)).toBe('held');
    const later = asOf(reserved('a'), NOON + 45_001);
    expect(later).toEqual(emptyLedger(NOON));
    expect(charge(later, 'a', NOON, NOON + 45_001)).toBeNull();
  });

  it('charges a run that crosses midnight to the day it began', () => {
    const start = Date.parse('2040-03-01T23:59:50Z');
    const after = charge(asOf(reserved('a', start), start + 20_000), 'a', start, start + 20_000);
    expect(after).toMatchObject({ day: '2040-03-02', used: 0 });
  });

  it('does not turn the day back for a server whose clock is behind', () => {
    const ledger = { day: '2040-03-02', used: 1, requests: [] };
    expect(asOf(ledger, Date.parse('2040-03-01T23:59:59Z'))).toEqual(ledger);
  });

  it('leaves no trace of a refunded solve', () => {
    expect(refund(charge(reserved('a'), 'a', NOON, NOON) as Ledger, 'a')).toEqual(emptyLedger(NOON));
  });

  it("remembers only premium's latest requests, and still the one that was charged", () => {
    let ledger = charge(reserved('paid'), 'paid', NOON, NOON);
    for (let count = 0; count < 200; count++) {
      const id = String(count);
      ledger = charge(reserve(ledger, { ...claim(id), isPremium: true }, NOON), id, NOON, NOON);
    }
    expect(ledger.requests.map(({ id }) => id)).toEqual([
      'paid',
      ...Array.from({ length: 50 }, (_, at) => String(150 + at)),
    ]);
  });

  it('in any order of events, charges once if anything was answered, and answers one problem and two corrections at most', () => {
    const id = fc.constantFrom('a', 'b', 'c', 'd', 'e');
    const event = fc.record({
      kind: fc.constantFrom('begin', 'begin', 'answer', 'fail', 'crash', 'unsent'),
      id,
      corrects: fc.option(id, { freq: 2 }),
      pick: fc.nat(),
      wait: fc.constantFrom(0, 1, 5000, 50_000),
    });
    const property = fc.property(fc.array(event, { maxLength: 17, size: 'max' }), (events) => {
      let [ledger, now] = [emptyLedger(NOON), NOON];
      const runs: { id: string; start: number }[] = [];
      const answered: string[] = [];
      for (const { kind, id, corrects, pick, wait } of events) {
        ledger = asOf(ledger, (now += wait));
        if (kind === 'begin') {
          try {
            const next = reserve(ledger, claim(id, corrects), now);
            if (next !== 'held') runs.push({ id, start: now });
            if (next !== 'held') ledger = next;
          } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
          }
          continue;
        }
        const [run] = runs.splice(pick % runs.length, 1);
        if (run === undefined || kind === 'crash') continue;
        const charged = kind === 'fail' ? null : charge(ledger, run.id, run.start, now);
        if (charged === null) ledger = release(ledger, run.id, run.start);
        else ledger = kind === 'unsent' ? refund(charged, run.id) : charged;
        if (charged !== null && kind === 'answer') answered.push(run.id);
        expect(ledger.used).toBe(Math.min(1, answered.length));
      }
      expect(new Set(answered).size).toBeLessThanOrEqual(3);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
