import { afterAll, describe, expect, it } from 'vitest';
import { stepsOf } from './support/analyses';
import { startProvider } from './support/providers';
import { startSolver } from './support/solver';

const RECTANGLE = {
  problemText:
    'The length of a rectangle is 3 cm more than its width. The perimeter is 26 cm. Find the length.',
  equations: ['l = w + 3', '2l + 2w = 26'],
  asked: [{ name: 'length', expression: 'l', unit: 'cm' }],
  steps: stepsOf('4w + 6 = 26', 'w = 5'),
};
const PERCENT = { equations: ['x = 0.15 × 80'], asked: [{ name: 'x', expression: 'x', unit: '' }] };
const said = (problemText, finalAnswer, ...lines) => ({ problemText, finalAnswer, steps: stepsOf(...lines) });

/** What a provider said, and what the student must see instead. */
const TRAPS = [
  [{ ...said('What is 15% of 80?', '1200', 'x = 0.15 × 80'), ...PERCENT }, /\b12\b/],
  [{ ...RECTANGLE, finalAnswer: '5 cm' }, /\b8 c/],
  [{ ...RECTANGLE, finalAnswer: '800 cm' }, /\b8 c/],
  [{ ...RECTANGLE, finalAnswer: '8 km' }, /\b8 c/],
  [{ ...RECTANGLE, asked: [{ name: 'length', expression: 'l', unit: 'km' }], finalAnswer: '8 km' }, /\b8 c/],
  [said('If 3x + 2 = 11, what is 2x + 1?', '3', '3x = 9', 'x = 3'), /^7$/],
  [said('0.5*0.5', '0.3', '0.25'), /^0\.25$/],
  [said('4x=1', 'x = 0.3', 'x = 1/4'), /^x = 1\/4/],
  [said('(x^2-9)/(x+3)', 'x − 3, x ≠ 3', 'x - 3'), /x ≠ -3$/],
  [said('x^2-5x+6=0', 'x = 2 or x = 3, x = 3 is extraneous', '(x - 2)(x - 3) = 0'), /^x = 2 or x = 3$/],
  [said('x+y=10; x-y=2', '(y, x) = (6, 4)', '2x = 12'), /^x = 6, y = 4$/],
  [said('1/2+1/3', '5/6', '(1+1)/(2+3)', '2/5'), /^5\/6$/],
  [{ ...said('Solve 2x = 8\nA) 2\nB) 4\nC) 16', '4', 'x = 4'), choice: 3 }, /\b4$/],
  [said('Find the slope of the line through (1, 2) and (3, 8).', '1/3', '2/6'), /\b3$/],
];

const provider = await startProvider();
afterAll(() => provider.close());

describe.each(Object.entries(provider.settings))('through %s', async (_, settings) => {
  const solver = await startSolver(settings);
  afterAll(() => solver.close());

  it.each(TRAPS)('%j gives way to the engine', async (analysis, answer) => {
    provider.reset();
    provider.usual = { analysis };
    expect(await solver.solve({ text: analysis.problemText, note: '' })).toMatchObject({
      source: 'built-in',
      finalAnswer: expect.stringMatching(answer),
    });
    expect(provider.calls).toHaveLength(1);
  });

  it('a right solution keeps its steps and its mark', async () => {
    provider.usual = { analysis: { ...RECTANGLE, finalAnswer: '8 cm' } };
    const reply = await solver.solve({ text: RECTANGLE.problemText, note: '' });
    expect(reply).toMatchObject({ source: 'ai', checked: 'algebra', finalAnswer: '8 cm' });
  });
});
