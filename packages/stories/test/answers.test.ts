import { describe, expect, it } from 'vitest';
import { MAX_STORY_LENGTH } from '../src/workStory';
import { solve } from './support';

const COINS =
  'Bo has $2.15 in dimes and quarters. He has 4 more dimes than quarters. How many of each does he have?';
const PENS = 'Lena has 14 pens. She gives 5 to Omar. How many pens does Lena have left?';
const explanations = (problem) => solve(problem).steps.map(({ explanation }) => explanation);
const valuesOf = (problem) =>
  solve(problem).answer.values.map(({ name, value, unit }) => [name, value.exact.digits, unit]);

describe('values', () => {
  it.each([
    [
      COINS,
      [
        ['the number of dimes', '9', 'dimes'],
        ['the number of quarters', '5', 'quarters'],
      ],
    ],
    [
      'Maria is twice as old as Ben. The sum of their ages is 30. How old are they?',
      [
        ["Maria's age", '20', 'years'],
        ["Ben's age", '10', 'years'],
      ],
    ],
    [
      'The width of a rectangle is 3 cm less than its length. The perimeter is 26 cm. Find the length and width.',
      [
        ['the length', '8', 'centimeters'],
        ['the width', '5', 'centimeters'],
      ],
    ],
    [
      'A boat goes 24 km downstream in 2 hours and comes back in 3 hours. Find its speed in still water and the speed of the current.',
      [
        ['the speed in still water', '10', 'kilometers per hour'],
        ['the speed of the current', '2', 'kilometers per hour'],
      ],
    ],
  ])('belong to their names: %s', (problem, values) => {
    expect(valuesOf(problem)).toEqual(values);
  });
});

describe('steps', () => {
  it('set each phrase beside its equation, and draw the table', () => {
    const { steps } = solve(COINS);
    expect(steps).toContainEqual(
      expect.objectContaining({
        explanation: '“He has 4 more dimes than quarters” becomes:',
        math: 'd = q + 4',
      }),
    );
    expect(steps.find(({ layout }) => layout).layout.rows.map(([name]) => name)).toEqual([
      '',
      'dime',
      'quarter',
      'Total',
    ]);
  });

  it('show a change of unit', () => {
    const { steps, finalAnswer } = solve(
      'Ida walks 5 miles at 4 miles per hour. How many minutes does it take?',
    );
    expect(steps.map(({ math }) => math)).toContain('1.25 × 60 = 75');
    expect(finalAnswer).toBe('It takes 75 minutes.');
  });

  it('say what was not used', () => {
    expect(explanations(`Omar has 3 hats. ${PENS}`)).toContain('Not used: “Omar has 3 hats”.');
  });

  it('say why a root is rejected', () => {
    expect(
      explanations(
        'The length of a rectangle is 2 m more than the width. The area is 24 square meters. Find the width.',
      ),
    ).toContainEqual(expect.stringContaining('Reject w = -6, because the width must be positive.'));
  });

  it('round as the note asks', () => {
    expect(
      solve('The legs of a right triangle are 7 feet and 10 feet. Find the hypotenuse.', '2 decimal places')
        .finalAnswer,
    ).toBe('The hypotenuse is about 12.21 feet.');
  });
});

describe('options', () => {
  it('name the one that is the answer', () => {
    expect(solve(`${PENS}\n(1) 19\n(2) 9\n(3) 5\n(4) 14`)).toMatchObject({
      choice: 2,
      finalAnswer: 'Option (2): 9',
    });
  });

  it.each([
    ['(1) 19\n(2) 8\n(3) 5\n(4) 14', 'No option says so'],
    ['(1) 9\n(2) 18/2\n(3) 5\n(4) 14', 'Several options fit'],
  ])('pick none of %j', (options, cause) => {
    expect(solve(`${PENS}\n${options}`)).toMatchObject({
      status: 'declined',
      message: expect.stringContaining(cause),
    });
  });
});

it.each([
  ['9 pens', 'right'],
  ['19', 'slip'],
])("marks a student's answer of %s", (claimed, mark) => {
  expect(solve(PENS, `I got ${claimed}`).steps[0].mark).toBe(mark);
});

describe('declines', () => {
  it('point at the sentence that was not understood', () => {
    expect(solve(COINS.replace('How', 'The bank swallows several. How')).message).toBe(
      'This sentence was not understood: “The bank swallows several”.',
    );
  });

  it('leave text that is no story to the questions', () => {
    expect(solve('Find the flavour of 2x + 3').message).toContain('flavour');
  });

  it('name the limit of length', () => {
    expect(solve('Al has 3 pens. '.repeat(MAX_STORY_LENGTH / 14) + PENS)).toMatchObject({
      status: 'declined',
      reason: 'limit',
    });
  });
});
