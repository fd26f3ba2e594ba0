import { SAMPLE_SOLUTION } from '@algebra-photo-solver/api/fake';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { describe } from '../src/cli/describe';
import { photoFromFile } from '../src/solving/photo';
import { replyForReading } from '../src/solving/readingReplies';

it('prints smaller steps under theirs, a grid in columns, and the chosen option', () => {
  const substeps = [{ math: '2x + 3 - 3 = 11 - 3', explanation: 'Write it on each side.' }];
  const layout = {
    kind: 'table',
    rows: [
      ['x', '10'],
      ['-20', '4'],
    ],
  } as const;
  const steps = [{ index: 1, math: '2x = 8', explanation: 'Subtract 3.', substeps, layout }];
  expect(describe({ ...SAMPLE_SOLUTION, steps, choice: 2 }).slice(2, -1)).toEqual([
    '1. Subtract 3.',
    '   1.1. Write it on each side.',
    '      2x + 3 - 3 = 11 - 3',
    '     x  10',
    '   -20   4',
    '   2x = 8',
    '',
    'Option: B',
  ]);
});

it('names the figure that a question needs', () => {
  const offer = { drafts: ['Which line is shown?'], instruction: '', working: null };
  expect(describe(replyForReading({ ...offer, status: 'needsFigure', figure: 'graph' }))).toEqual([
    'Problem: Which line is shown?',
    expect.stringContaining('needs its graph'),
  ]);
});

it('cuts a chosen problem from the upright, full-size file', async () => {
  const create = { width: 4000, height: 2000, channels: 3, background: 'white' } as const;
  const sideways = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const cut = await photoFromFile(sideways, { x: 0.5, y: 0.9, width: 0.6, height: 0.1 });
  expect(await sharp(cut).metadata()).toMatchObject({ width: 1000, height: 400 });
});
