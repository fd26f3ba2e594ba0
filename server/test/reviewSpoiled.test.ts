import fc from 'fast-check';
import { expect, it } from 'vitest';
import { review } from '../src/solving/review';
import { analysisOf, stepsOf } from './support/analyses';

const signed = (value) => (value < 0 ? `- ${-value}` : `+ ${value}`);

/** Right solutions, each built from its answer, so that no part of the engine vouches for them. */
const KINDS = {
  linear: (a, b, c) => ({
    problemText: `${a}x ${signed(b)} = ${a * c + b}`,
    lines: [`${a}x = ${a * c}`, `x = ${c}`],
    finalAnswer: `x = ${c}`,
  }),
  quarters: (a) => ({
    problemText: `4x = ${2 * a + 1}`,
    lines: [`x = ${2 * a + 1}/4`],
    finalAnswer: `x = ${(2 * a + 1) / 4}`,
  }),
  quadratic: (a, b) => ({
    problemText: `x^2 ${signed(-a - b)}x ${signed(a * b)} = 0`,
    lines: [`(x - ${a})(x ${signed(-b)}) = 0`],
    finalAnswer: `x = ${a} or x = ${b}`,
  }),
  surds: (a) => ({
    problemText: `x^2 = ${4 * a + 2}`,
    lines: [`x = ±√${4 * a + 2}`],
    finalAnswer: `x = ±√${4 * a + 2} ≈ ±${Math.sqrt(4 * a + 2).toFixed(2)}`,
  }),
  inequality: (a, b, c) => ({
    problemText: `-${a}x ${signed(b)} < ${b - a * c}`,
    lines: [`-${a}x < ${-a * c}`, `x > ${c}`],
    finalAnswer: `x > ${c}`,
  }),
  system: (a, b) => ({
    problemText: `x + y = ${a + b}; x - y = ${a - b}`,
    lines: [`2x = ${2 * a}`, `y = ${b}`],
    finalAnswer: `(x, y) = (${a}, ${b})`,
  }),
  cancelling: (a, b) => ({
    problemText: `(x^2 ${signed(a + b)}x ${signed(a * b)})/(x + ${a})`,
    lines: [`((x + ${a})(x ${signed(b)}))/(x + ${a})`],
    finalAnswer: `x ${signed(b)}, x ≠ -${a}`,
  }),
  fractions: (a) => ({
    problemText: `1/${a} + 1/${a + 1}`,
    lines: [`(${a + 1} + ${a})/${a * (a + 1)}`],
    finalAnswer: `${2 * a + 1}/${a * (a + 1)}`,
  }),
  story: (a, b) => ({
    problemText: `A vine that was ${a} cm tall, give or take nothing, shot up until thrice its gain made ${3 * b * b} cm. How tall is it?`,
    equations: [`3g = ${3 * b * b}`],
    asked: [{ name: 'height', expression: `g + ${a}`, unit: 'cm' }],
    lines: [`g = ${b * b}`],
    finalAnswer: `${a + b * b} cm`,
  }),
};

/** Changes one of a text's numbers, chosen by `pick`. */
function changeNumber(text, pick, change) {
  const numbers = [...text.matchAll(/\d+(?:\.\d+)?/g)];
  const { 0: digits, index } = numbers[pick % numbers.length];
  return text.slice(0, index) + change(Number(digits)) + text.slice(index + digits.length);
}

const ANSWERS = [
  (text, pick) => changeNumber(text, pick, (value) => value + 1),
  (text, pick) => changeNumber(text, pick, (value) => value * 100),
  (text) =>
    text.replace(/\d+\.\d\d$/, (digits) =>
      text.includes('≈') ? (Number(digits) + 0.02).toFixed(2) : Number(digits).toFixed(1),
    ),
  (text) => text.replace(/^x = ±√\d+ ≈/, 'x ='),
  (text) => text.replace(/(^|[=>≠] )(-?)(?=\d)/, (_, before, sign) => before + (sign ? '' : '-')),
  (text) => text.split(' or ')[0].replaceAll('±', ''),
  (text) => text.replace(/or (x = .*)/, 'or $1, $1 is extraneous'),
  (text) => text.replace('(x, y)', '(y, x)'),
  (text) => text.replace('>', '≥'),
  (text) => text.replace('>', '<'),
  (text) => text.replace(' cm', ' km'),
  (text) => `${text} or x = -1000`,
  (text) => `not ${text}`,
  (text) => `${text}, or no solution`,
  (text) => `${text} (but only if x is even)`,
  () => 'No solution',
];

const spoilsOf = (right, pick) => [
  ...ANSWERS.map((spoil) => ({ finalAnswer: spoil(right.finalAnswer, pick) })).filter(
    ({ finalAnswer }) => finalAnswer !== right.finalAnswer,
  ),
  ...right.lines.map((line, at) => ({
    lines: right.lines.with(
      at,
      changeNumber(line, pick, (value) => value + 1),
    ),
  })),
  { lines: [...right.lines, '2 + 2 = 5'] },
  { lines: ['z = banana', ...right.lines] },
  { steps: right.lines.map((math) => ({ math, explanation: 'Note that 6 × 7 = 41.' })) },
];

const isMarked = ({ lines, ...fields }) => {
  const reply = review(analysisOf({ steps: stepsOf(...lines), ...fields }), null, '');
  return reply.source === 'ai' && reply.checked !== 'no';
};

it.each(Object.entries(KINDS))(
  'a right solution has its mark, and no spoiled one keeps it: %s',
  (_, build) => {
    const other = fc.integer({ min: -12, max: 12 }).filter((value) => Math.abs(value) > 1);
    const numbers = fc
      .tuple(fc.integer({ min: 2, max: 12 }), other, other)
      .filter(([a, b]) => a !== Math.abs(b));
    fc.assert(
      fc.property(numbers, fc.nat(20), ([a, b, c], pick) => {
        const right = build(a, b, c);
        expect(isMarked(right)).toBe(true);
        expect(spoilsOf(right, pick).filter((spoil) => isMarked({ ...right, ...spoil }))).toEqual([]);
      }),
      { seed: 14, numRuns: 30 },
    );
  },
  60_000,
);

it('gives no mark to a story whose equations leave out one of its numbers', () => {
  const asked = [{ name: 'height', expression: 'g', unit: 'cm' }];
  expect(isMarked({ ...KINDS.story(7, 2), asked, finalAnswer: '4 cm' })).toBe(false);
});

it("shows the engine's steps where the model's only repeat the problem", () => {
  expect(review(analysisOf({ steps: stepsOf('2x+3=11') }), null, '').source).toBe('built-in');
});

it.each([
  ['So x = 4.', 'ai'],
  ['So x = 9.', 'built-in'],
])('holds the values in "%s" against the working', (explanation, source) => {
  expect(review(analysisOf({ steps: [{ math: '2x = 8', explanation }] }), null, '').source).toBe(source);
});

it('shows no option where the problem has none', () => {
  const reply = review(analysisOf({ choice: 1 }), null, '');
  expect([reply.source, reply.checked, reply.choice]).toEqual(['ai', 'answer', undefined]);
});

it("gives a confirmed step the engine's rule, and opens one that skips ahead", () => {
  const steps = stepsOf('3x + 6 = 12', 'x = 2');
  const reply = review(analysisOf({ problemText: '3(x + 2) = 12', steps, finalAnswer: 'x = 2' }), null, '');
  expect(reply.steps).toMatchObject([
    { explanation: 'Because.', rule: expect.stringContaining('distribut') },
    { rule: 'working.right', substeps: [{ math: '3x = 6' }, { math: 'x = 2' }] },
  ]);
});

it('shows our answer to a story, unmarked, where the model gives another with no equations behind it', () => {
  const problemText =
    'The length of a rectangle is 3 m more than its width. The perimeter is 18 m. Find the length.';
  const reply = review(analysisOf({ problemText, steps: stepsOf('width'), finalAnswer: '3 m' }), null, '');
  expect(reply).toMatchObject({
    source: 'built-in',
    checked: 'no',
    finalAnswer: expect.stringContaining('6'),
  });
});

it('refutes an answer to a story whose equations contradict each other', () => {
  const { lines, ...story } = KINDS.story(7, 2);
  const equations = ['3g = 12', 'g = 7'];
  expect(review(analysisOf({ ...story, steps: stepsOf(...lines), equations }), null, '')).toBe('refuted');
});
