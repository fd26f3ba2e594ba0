import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { solve, SOLVED } from './support';

const cast = fc.record({
  people: fc.shuffledSubarray(['Priya', 'Omar', 'Wanjiru', 'Jack', 'Mei', 'Tomasz', 'Rosa', 'Kofi'], {
    minLength: 2,
    maxLength: 2,
  }),
  things: fc.constantFrom('plums', 'stickers', 'marbles', 'books', 'cherries', 'badges', 'kites'),
  sign: fc.constantFrom('$', '£', '€', '₹'),
  x: fc.integer({ min: 12, max: 40 }),
  y: fc.integer({ min: 3, max: 9 }),
});

/** Each gives facts that may be told in any order, the question, and the values in the order asked. */
const STORIES = {
  comparison: ({ people: [a, b], things, x, y }) => [
    [`${a} has ${y} more ${things} than ${b}.`, `${a} and ${b} have ${2 * x + y} ${things} in all.`],
    `How many ${things} does ${b} have?`,
    [x],
  ],
  groups: ({ people: [a], things, x, y }) => [
    [`Each box holds ${y} ${things}.`, `${a} has ${x} boxes.`],
    `How many ${things} does ${a} have?`,
    [x * y],
  ],
  ages: ({ people: [a, b], x, y }) => [
    [`${a} is ${y} years older than ${b}.`, `The sum of the ages of ${a} and ${b} is ${2 * x + y}.`],
    `How old is ${a}?`,
    [x + y],
  ],
  tickets: ({ sign, x, y }) => [
    [
      `Adult tickets cost ${sign}11 and child tickets cost ${sign}2.`,
      `A pool sold ${x + y} tickets for ${sign}${11 * x + 2 * y}.`,
    ],
    'How many child tickets were sold?',
    [y],
  ],
  ratio: ({ people: [a, b], sign, x, y }) => [
    [`${a} and ${b} share ${sign}${x * (y + 2)} in the ratio 2:${y}.`],
    `How much does ${b} get?`,
    [x * y],
  ],
  discount: ({ sign, x }) => [
    [`A coat costs ${sign}${4 * x} after a 20% discount.`],
    'What was the original price?',
    [5 * x],
  ],
  motion: ({ x, y }) => [
    [`Two trains travel in opposite directions at ${x} mph and ${x + 10} mph.`],
    `In how many hours will they be ${(2 * x + 10) * y} miles apart?`,
    [y],
  ],
};

const valuesOf = ({ answer }) => answer?.values.map(({ value }) => Number(value.exact.digits));
const check = (seed, ...parts) => fc.assert(fc.property(...parts), { seed, numRuns: 12 });

describe.each(Object.entries(STORIES))('a story of %s', (_, tell) => {
  it('keeps its answer with other names, things, order and currency', () => {
    check(1, cast, fc.boolean(), (parts, isTurned) => {
      const [facts, question, values] = tell(parts);
      expect(valuesOf(solve([...(isTurned ? facts.toReversed() : facts), question].join(' ')))).toEqual(
        values,
      );
    });
  });

  it('keeps its answer, or is declined, in other case or without full stops', () => {
    const retype = fc.constantFrom(
      (text) => text.toUpperCase(),
      (text) => text.toLowerCase(),
      (text) => text.replace(/[.?]( |$)/g, ' '),
      (text) => text.replace('many', 'mnay').replace('original', 'orignal'),
    );
    check(2, cast, retype, (parts, retyped) => {
      const [facts, question, values] = tell(parts);
      expect([values, undefined]).toContainEqual(valuesOf(solve(retyped([...facts, question].join(' ')))));
    });
  });

  it('is declined once a fact is denied', () => {
    check(3, cast, (parts) => {
      const [[fact, ...others], question] = tell(parts);
      const denied = fact.replace(/ (has|holds?|is|costs?|share|travel) /, (_, verb) =>
        verb === 'is' ? ' is not ' : ` does not ${verb.replace('has', 'have').replace(/s$/, '')} `,
      );
      expect(solve([denied, ...others, question].join(' ')).status).toBe('declined');
    });
  });
});

it('gives the new answer when the question asks in another unit', () => {
  check(4, cast, ({ x, y }) => {
    const story = `A cyclist rides ${x * y} miles at ${x} miles per hour. How many UNITS does it take?`;
    expect(['hours', 'minutes'].map((unit) => valuesOf(solve(story.replace('UNITS', unit))))).toEqual([
      [y],
      [60 * y],
    ]);
  });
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
  const changes = fc.array(fc.tuple(change, fc.integer({ min: 2, max: 20 })), { minLength: 1, maxLength: 4 });
  check(5, changes, (told) => {
    const story = told.map(([[words], count]) => `${words.replace('#', count)}.`).join(' ');
    const end = told.reduce((total, [[, sign], count]) => total + sign * count, 90);
    expect(valuesOf(solve(`Ida has 90 plums. ${story} How many plums does she have now?`))).toEqual([end]);
  });
});

it.each([
  'Then 11 of them vanish.',
  'Half are lost.',
  'This is not counted.',
  'It is then doubled.',
  'The shop cancels the deal.',
])('never keeps an answer once the story also says "%s"', (sentence) => {
  const stories = fc.sample(fc.constantFrom(...SOLVED.filter(([problem]) => problem.includes('. '))), {
    seed: 6,
    numRuns: Number(process.env.N ?? 50),
  });
  const spoiled = stories.map(([problem, answer]) => [
    problem.replace(/\. (?!.*\. )/, `. ${sentence} `),
    answer,
  ]);
  expect(spoiled.filter(([problem, answer]) => solve(problem).finalAnswer === answer)).toEqual([]);
});

it('keeps its values, or is declined, once a full stop is dropped', () => {
  const stories = fc.sample(fc.constantFrom(...SOLVED.filter(([problem]) => /\w\. [A-Z]/.test(problem))), {
    seed: 7,
    numRuns: 80,
  });
  const exactValues = (problem) => solve(problem).answer?.values?.map(({ value }) => value.exact);
  for (const [problem] of stories) {
    const runOn = problem.replace(/(?<=\w)\. (?=[A-Z])/, ' ');
    expect([exactValues(problem), undefined], runOn).toContainEqual(exactValues(runOn));
  }
});
