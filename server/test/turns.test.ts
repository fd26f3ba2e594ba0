import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { Turns } from '../src/support/turns';

afterEach(() => void vi.useRealTimers());

/** Everyone arrives at once, and each piece of work takes a second. Gives the names, by the second they began in. */
async function served(places: number, names: string) {
  vi.useFakeTimers({ now: 0 });
  const turns = new Turns(places);
  const seconds: string[] = [];
  for (const who of names) {
    void turns.take({ who }, () => {
      seconds[Date.now() / 1000] = (seconds[Date.now() / 1000] ?? '') + who;
      return new Promise((resolve) => setTimeout(resolve, 1000));
    });
  }
  await vi.runAllTimersAsync();
  return seconds;
}

it.each([
  [1, 'aaaabbc', 'a b c a b a a'],
  [2, 'aaaab', 'ab a a a'],
  [2, 'aaabbbcd', 'ab cd ab ab'],
])('with %i places, %s are served as %s', async (places, names, order) => {
  expect((await served(places, names)).join(' ')).toBe(order);
});

it('serves everyone, never two pieces of one student at once, and never more than there are places', async () => {
  const crowds = fc.string({ unit: fc.constantFrom(...'abcde'), maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 4 }), crowds, async (places, names) => {
      const seconds = await served(places, names);
      expect([...seconds.join('')].sort()).toEqual([...names].sort());
      for (const second of seconds) expect(second.length).toBe(Math.min(new Set(second).size, places));
    }),
    { seed: 21 },
  );
});

it('refuses as busy only the work whose turn does not come in time', async () => {
  vi.useFakeTimers();
  const turns = new Turns(1);
  const work = () => new Promise((resolve) => setTimeout(() => resolve('served'), 7000));
  const due = performance.now() + 40_000;
  const ends = Array.from({ length: 7 }, () => turns.take({ due }, work).catch(({ code }) => code));
  await vi.runAllTimersAsync();
  expect(await Promise.all(ends)).toEqual([...Array(5).fill('served'), 'busy', 'busy']);
});

it('takes a student who leaves out of the line, and frees the place of work that fails', async () => {
  const turns = new Turns(1, 1);
  const student = new AbortController();
  const ends = [
    turns.take({}, () => Promise.reject('failed')),
    turns.take(student, () => Promise.resolve('served')),
  ];
  student.abort('left');
  ends.push(turns.take({}, () => Promise.resolve('served')));
  expect(await Promise.allSettled(ends)).toMatchObject([
    { reason: 'failed' },
    { reason: 'left' },
    { value: 'served' },
  ]);
});
