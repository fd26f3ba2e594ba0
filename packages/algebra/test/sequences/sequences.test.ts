import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { alternativesFor, check, figureFor, solve } from '../../src';

const answerTo = (problem, note = '') => solve(problem, note).finalAnswer;

describe('answers', () => {
  it.each([
    ['Find the 25th term of the arithmetic sequence 6, 10, 14, ...', '102', '106'],
    ['Which term of the AP: 4, 9, 14, . . . is 124?', '25', '24'],
    ['How many terms are in the sequence 81, 27, 9, …, 1/9?', '7', '6'],
    ['Is 200 a term of the sequence 3, 10, 17, …?', 'No', 'Yes'],
    ['The 4th and 9th terms of an A.P. are 10 and 25. Find a_20.', '58', '61'],
    ['The 12th term of an AP exceeds its 7th term by 20. Find the common difference.', '4', '5'],
    ['Find the 3rd term from the end of the AP 2, 6, 10, ..., 98', '90', '86'],
    ['Find the middle term of the AP 1, 4, 7, ..., 61', '31', '34'],
    [
      'The first three terms of a geometric sequence are 2, -6 and 18. What is the sixth term?',
      '-486',
      '486',
    ],
    ['1 + 2 + ... + 100', '5050', '5000'],
    ['Find the next term in 1, 1, 2, 3, 5, 8', '13', '12'],
    ['Which term of 20, 17, 14, ... is the first to be negative?', 'Term number: 8; Value: -1', '7; 2'],
    ['Write the sum using summation notation: 4 + 8 + 12 + 16', 'Σ_(n = 1)^4 4n', '40'],
    ['Write 3 + 6 + 9 + ... + 60 in sigma notation', 'Σ_(n = 1)^20 3n', 'Σ_(k = 0)^20 3k'],
    ['a1=4 d=6 find a10', '58', '64'],
    ['Write the first four terms of a_n = (-1)^n/(n + 2)', '-1/3, 1/4, -1/5, 1/6', '1/3, -1/4, 1/5, -1/6'],
    [
      'a_1 = 1, a_2 = 3, a_n = a_(n-1) + 2a_(n-2). List the first 5 terms.',
      '1, 3, 5, 11, 21',
      '1, 3, 5, 11, 22',
    ],
    ['If f(1) = 2 and f(n) = 3f(n - 1) - 1, find f(4)', '41', '14'],
    ['u_0 = 2, u_(n+1) = u_n + n. Find u_3', '5', '8'],
    ['Write the next two terms of the Fibonacci sequence 2, 5, 7, 12', '19, 31', '19, 26'],
    ['Write an explicit formula for the sequence {-7,93,193,...}', 'a_n = 100n - 107', 'a_n = 100n - 7'],
    ['Find the nth term of 5 12 23 38 57', 'a_n = 2n^2 + n + 2', 'a_n = 7n - 2'],
    ['Find a general term for 2, 8, 26, 80, …', 'a_n = 3^n - 1', 'a_n = 3^n'],
    ['Find a general term for 2/3, 3/5, 4/7, 5/9, …', 'a_n = (n + 1)/(2n + 1)', 'a_n = n/(2n + 1)'],
    ['Find the general term of the sequence √3, 3, 3√3, …', 'a_n = (√3)^n', 'a_n = n√3'],
    [
      'Write a recursive formula for 5, 15, 45, …',
      'a_1 = 5, a_n = 3a_(n - 1)',
      'a_1 = 5, a_n = a_(n - 1) + 10',
    ],
    [
      'The second term of a GP is 6 and the fourth term is 54. Find the fifth term.',
      'If r = -3: -162; If r = 3: 162',
      'If r = -3: 162; If r = 3: 162',
    ],
    ['A geometric sequence of positive terms has a_2 = 6 and a_4 = 54. Find a_5.', '162', '-162'],
    ['Find the sum: 5 + 9 + 13 + … + 101', '1325', '1224'],
    ['2 - 6 + 18 - … + 1458', '1094', '2186'],
    ['How many terms of the AP 18, 16, 14, ... must be taken to give a sum of 78?', '6, 13', '6'],
    ['A geometric series has first term 10 and common ratio -1/4. Find the sum to infinity.', '8', '40/3'],
    ['Find the sum of the infinite series 1 + 2 + 4 + …', 'No sum, as the series diverges', '-1'],
    ['Find the indicated partial sum. S_4 for the series 8 + 4 + 2 + ...', '15', '16'],
    [
      'The sum of the first n terms of an AP is S_n = 2n^2 + n. Find the nth term.',
      'a_n = 4n - 1',
      'a_n = 4n + 1',
    ],
    ['Find the sum of the first 15 odd numbers', '225', '240'],
    ['Σ_(k=2)^5 1/k', '77/60', '137/60'],
    ['Σ_(i=5)^60 (3i + 1)', '5516', '5550'],
    ['Σ_(k=1)^30 k^2', '9455', '9454'],
    ['Σ_(n=0)^∞ 5(0.2)^n', '6.25', '1.25'],
    ['Is the sequence 2, 6, 18, 54 arithmetic, geometric or neither?', 'Geometric', 'Neither'],
    ['Determine whether a_n = n^2 is arithmetic', 'No', 'Yes'],
    ['For what value of k are k, 2k - 1 and 2k + 1 three consecutive terms of an AP?', 'k = 3', 'k = 2'],
  ])('%s', (problem, right, wrong) => {
    expect(answerTo(problem)).toBe(right);
    expect([check(problem, '', right), check(problem, '', wrong)]).toEqual(['right', 'wrong']);
  });

  it('tests each option', () => {
    const options = '\n(1) 1, 3, 5, ...\n(2) 3, 6, 12, ...\n(3) 3, -6, 12, ...\n(4) 8, 4, 2, ...';
    expect(solve(`A geometric sequence with a common ratio of 2 is${options}`, '').choice).toBe(2);
  });
});

it.each([
  'Find the next term of 2, 3, 5, 7, 11, …',
  'Find the next term of 2, 3, 5, 8, …',
  'Find the 10th term of 1, 4, …',
  'Find the 10th term of the arithmetic sequence 1, 2, 4, 8, …',
  'Find the sum: 1 + 3 + 5 + … + 100',
  'In an AP, a_1 = 2, a_2 = 5 and a_3 = 9. Find a_10.',
  'The first term of a sequence is 2 and the third term is 8. Find the fifth term.',
  'Σ_(n=1)^∞ 1/n^2',
  'Write the first 5000 terms of a_n = n',
])('declines %s', (problem) => {
  expect(solve(problem, '').status).not.toBe('solved');
});

it('plots the first terms, and offers other tasks', () => {
  const problem = 'Find the 9th term of 3, 7, 11, …';
  expect(figureFor(problem, '').marks.map(({ y }) => y)).toEqual([3, 7, 11, 15, 19, 23]);
  expect(alternativesFor(problem, '').map(({ label }) => label)).toContain('General term');
});

it('finds terms and sums of any progression, and passes no spoiled answer', () => {
  const whole = fc.integer({ min: -9, max: 9 });
  const step = whole.filter((value) => Math.abs(value) > 1);
  const property = fc.property(
    whole.filter(Boolean),
    step,
    fc.integer({ min: 4, max: 12 }),
    fc.boolean(),
    (first, by, count, adds) => {
      const terms = [first];
      while (terms.length < count) terms.push(adds ? terms.at(-1) + by : terms.at(-1) * by);
      const start = terms.slice(0, 3).join(', ');
      for (const [problem, right] of [
        [`Find the ${count}th term of ${start}, ...`, terms.at(-1)],
        [`Find the sum of the first ${count} terms of ${start}, ...`, terms.reduce((a, b) => a + b)],
        [`Find the number of terms in ${start}, ..., ${terms.at(-1)}`, count],
      ]) {
        expect(answerTo(problem)).toBe(`${right}`);
        expect(check(problem, '', `${right + 1}`)).toBe('wrong');
      }
    },
  );
  fc.assert(property, { seed: 17, numRuns: 25 });
});
