import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { wordsSeenIn } from '../src/prose';

it('makes little of specks, and logs nothing about them', async () => {
  const warn = vi.spyOn(console, 'warn');
  const [width, height] = [400, 200];
  const levels = new Float32Array(width * height).fill(240);
  const speck = fc.tuple(fc.nat(width - 24), fc.nat(height - 24), fc.nat(20), fc.nat(20));
  for (const [x, y, across, down] of fc.sample(fc.noBias(speck), { seed: 6, numRuns: 250 }))
    for (let row = y; row < y + 2 + down; row++)
      levels.fill(20, row * width + x, row * width + x + 2 + across / 4);

  const words = await wordsSeenIn({ levels, width, height });
  expect(words.filter(({ confidence }) => confidence > 0.85)).toEqual([]);
  expect(warn).not.toHaveBeenCalled();
});
