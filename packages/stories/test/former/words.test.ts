import { readFileSync } from 'node:fs';
import { parse } from '@algebra-photo-solver/notation';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { solve as read } from '@algebra-photo-solver/algebra';
import { solveStory } from '../../src';
import { withDigits } from '../../src/former/reading/numberWords';

function solve(problem, note) {
  const outcome = read(problem, note);
  return outcome.status === 'story' ? solveStory(outcome) : outcome;
}

const linesOf = (name) =>
  readFileSync(new URL(name, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'));

/** Each line is a problem, then "=>" and the numbers that its answer must give. */
const SOLVED = linesOf('solved.txt').map((line) => line.split(' => '));
const numbersIn = (sentence) =>
  sentence
    .replace(/\$|,(?=\d{3})/g, '')
    .match(/-?\d+(?: \d+\/\d+|[./]\d+)?/g)
    .map(numberOf);

function numberOf(text) {
  const [, whole = 0, top, bottom = 1] = /^(?:(\d+) )?([-\d.]+)(?:\/(\d+))?$/.exec(text);
  return Number(whole) + top / bottom;
}

describe('word problems', () => {
  it.each(SOLVED)('%s', (problem, answer) => {
    const outcome = solve(problem, '');
    expect(outcome).toMatchObject({ status: 'solved', problemType: 'word', checked: 'algebra' });
    expect(numbersIn(outcome.finalAnswer)).toEqual(expect.arrayContaining(numbersIn(answer)));
    expect(outcome.steps.filter(({ math }) => math !== '' && !parse(math).ok)).toEqual([]);
  });

  it('names the unknown, sets up, solves, checks and answers in a sentence', () => {
    const { steps, finalAnswer } = solve(
      'Bo has $2.15 in dimes and quarters. He has 4 more dimes than quarters. How many of each does he have?',
      '',
    );
    expect(steps[0].explanation).toContain('Let q be the number of quarters');
    expect(steps.map(({ math }) => math)).toEqual(
      expect.arrayContaining(['q + 4', '0.1(q + 4) + 0.25q = 2.15', 'q = 5', '0.1(5 + 4) + 0.25(5) = 2.15']),
    );
    expect(finalAnswer).toBe('There are 9 dimes and 5 quarters.');
  });

  it.each([
    [
      'Maria is twice as old as Ben. The sum of their ages is 30. How old is Maria?',
      '',
      'Maria is 20 years old.',
    ],
    [
      'Lena has 4 fewer pens than Omar. Together they have 6 pens. How many pens does each have?',
      '',
      'Lena has 1 pen and Omar has 5 pens.',
    ],
    [
      'Jo paid $945 in rent this month. This is $85 more than what she paid last year. What did she pay last year?',
      '',
      'She paid $860 last year.',
    ],
    [
      'A fare rose from $45 to $52. Find the percent increase. Round to the nearest tenth of a percent.',
      '',
      'The percent increase is about 15.6%.',
    ],
    [
      'The legs of a right triangle are 7 feet and 10 feet. Find the hypotenuse.',
      '2 decimal places',
      'The hypotenuse is about 12.21 feet.',
    ],
    [
      'The legs of a right triangle are 3 and 4. Find the hypotenuse, rounded to the nearest tenth.',
      '',
      'The hypotenuse is 5.',
    ],
  ])('answers "%s" (%s) in plain words', (problem, note, finalAnswer) => {
    expect(solve(problem, note)).toMatchObject({ finalAnswer });
  });

  it.each([
    ['If 3x + 2 = 11, what is the value of 2x + 1?', '7'],
    ['If x + y = 10 and x - y = 2, find xy', '24'],
    ['Find x + 1 if x^2 = 9', '-2 or 4'],
  ])('solves and then evaluates "%s"', (problem, finalAnswer) => {
    expect(solve(problem, '')).toMatchObject({ finalAnswer });
  });

  it('keeps a running total through any gains and losses', () => {
    const change = fc.constantFrom(
      ['She buys # more', 1],
      ['Her uncle gives her # plums', 1],
      ['She finds #', 1],
      ['She eats #', -1],
      ['She gives # to a friend', -1],
      ['She sells # of them', -1],
    );
    const changes = fc.array(fc.tuple(change, fc.integer({ min: 2, max: 20 })), {
      minLength: 1,
      maxLength: 4,
    });
    fc.assert(
      fc.property(changes, (told) => {
        const story = told.map(([[words], count]) => `${words.replace('#', count)}.`).join(' ');
        const end = told.reduce((total, [[, sign], count]) => total + sign * count, 90);
        expect(
          solve(`Ida has 90 plums. ${story} How many plums does she have now?`, '').finalAnswer,
        ).toContain(` ${end} plums`);
      }),
      { seed: 6, numRuns: 60 },
    );
  });

  it('says why a root is rejected', () => {
    const { steps } = solve(
      'The length of a rectangle is 2 m more than the width. The area is 24 square meters. Find the width.',
      '',
    );
    expect(steps.map(({ explanation }) => explanation)).toContain(
      'Reject w = -6, because the length must be positive.',
    );
  });

  it('gives each value to the right thing, whatever the numbers', () => {
    const count = fc.integer({ min: 3, max: 90 });
    fc.assert(
      fc.property(count, count, (adults, children) => {
        const problem = `A pool charges $7 for adults and $3 for children. It sold ${adults + children} tickets for $${7 * adults + 3 * children}. How many of each were sold?`;
        expect(solve(problem, '').finalAnswer).toBe(
          `There are ${children} child tickets and ${adults} adult tickets.`,
        );
      }),
      { seed: 5, numRuns: 30 },
    );
  });
});

describe('near misses', () => {
  it.each(linesOf('declined.txt'))('%s', (problem) => {
    expect(solve(problem, '').status).toBe('declined');
  });

  it.each([
    'Then 11 of them vanish.',
    'Half are lost.',
    'This is not counted.',
    'It is then doubled.',
    'Round to the nearest ten.',
  ])('every problem is declined once it also says "%s"', (sentence) => {
    const answered = SOLVED.map(([problem]) => problem.replace(/\. (?=[^.]*.$)|$/, `. ${sentence} `)).filter(
      (problem) => solve(problem, '').status === 'solved',
    );
    expect(answered).toEqual([]);
  });
});

it.each([
  ['seventy-four', '74'],
  ['two thousand three hundred five', '2305'],
  ['negative eleven', '-11'],
  ['two-thirds of it', '2/3 of it'],
  ['two and a half hours', '2 1/2 hours'],
  ['three quarters and a dime', '3 quarters and a dime'],
  ['one side is one foot longer', 'one side is 1 foot longer'],
])('reads "%s" as "%s"', (words, digits) => {
  expect(withDigits(words)).toBe(digits);
});
