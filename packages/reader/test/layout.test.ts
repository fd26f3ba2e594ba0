import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readExercise } from '../src/exercises';
import { exercisesOf } from '../src/layout';
import { mayGoOnFrom } from '../src/placing';
import { rowsOf } from '../src/rows';
import { isFurniture } from '../src/wording';

/** A row whose left end is at x and y, in digit heights. */
function row(x, y, markup, others = {}) {
  const [{ label, body }] = rowsOf(markup);
  const region = { angle: 0, left: x, top: y, right: x + 0.7 * markup.length, bottom: y + 1.3 };
  const guesses = [{ markup: body, chance: 1 }];
  return {
    label,
    body,
    region,
    digitHeight: 1,
    isHandwritten: false,
    isSure: true,
    support: 1,
    guesses,
    ...others,
  };
}

function doubted(x, y, chances) {
  const guesses = Object.entries(chances).map(([markup, chance]) => ({
    markup: rowsOf(markup)[0].body,
    chance,
  }));
  return row(x, y, Object.keys(chances)[0], { isSure: false, support: guesses[0].chance, guesses });
}

const byHand = (x, y, markup, others) => row(x, y, markup, { isHandwritten: true, ...others });
const readings = (rows) => exercisesOf(rows).map((exercise) => readExercise(exercise, true));
const texts = (rows) => readings(rows).map(({ problemText }) => problemText);
const options = (y, bodies) =>
  bodies.map((body, at) => row(2 + 20 * Math.floor(at / 2), y + 2 * (at % 2), `№(${at + 1})»${body}`));

describe('a worksheet', () => {
  const sheet = [
    row(0, 0, '“Algebra”1-“Homework 3”'),
    row(0, 3, '“Name:”_'),
    row(20, 3, '“Date:”3/4'),
    row(0, 6, '“Solve each equation.”'),
    row(0, 9, '№1)»x+y=3'),
    row(25, 9, '№2)»x-y=1'),
    row(0, 11, '№3)»2x=8'),
    row(0, 18, '“Factor each expression.”'),
    row(0, 21, '№4)»x↑2↩-9'),
    row(20, 40, '“Page 2”'),
  ];
  const expected = [
    ['x + y = 3', 'Solve each equation'],
    ['x - y = 1', 'Solve each equation'],
    ['2x = 8', 'Solve each equation'],
    ['x^2 - 9', 'Factor each expression'],
  ];

  it('gives each numbered problem the instruction over it, whatever order its rows are found in', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(sheet, { minLength: sheet.length }), (rows) => {
        expect(readings(rows).map(({ problemText, instruction }) => [problemText, instruction])).toEqual(
          expected,
        );
      }),
      { seed: 3, numRuns: 30 },
    );
  });

  it('keeps the two lines of a system under one number', () => {
    expect(texts([row(0, 0, '№1.»x+y=3'), row(2, 2, 'x-y=1'), row(0, 6, '№2.»x=2y')])).toEqual([
      'x + y = 3\nx - y = 1',
      'x = 2y',
    ]);
  });

  it('joins a number to the problem that stands apart from it', () => {
    expect(texts([row(0, 0, '№1.»'), row(6, 0, '3x=6'), row(0, 2, '№2.»'), row(6, 2, '4x=4')])).toEqual([
      '3x = 6',
      '4x = 4',
    ]);
  });

  it('does not solve under an instruction that is in doubt', () => {
    const heading = doubted(0, 0, { '“Factor each.”': 0.5, '“Expand each.”': 0.49 });
    expect(readings([heading, row(0, 3, '№1.»x(x↑2↩-1)')])).toMatchObject([{ status: 'doubtful' }]);
  });

  it('tells a long line of capitals from a title at once', () => {
    expect(isFurniture(`A ${'ABC1'.repeat(40)}!`)).toBe(false);
  });
});

describe('a story', () => {
  it.each(['class.', 'New York', '10 points each.', 'Grade 7'])(
    'keeps a line that looks like furniture: %s',
    (words) => {
      const rows = [
        row(0, 0, '“There are 8 boys in the”'),
        row(0, 2, `“${words}”`),
        row(0, 4, '“How many is half?”'),
      ];
      expect(texts(rows)).toEqual([`There are 8 boys in the ${words} How many is half?`]);
    },
  );

  it('drops its marks and the room for its answer', () => {
    const rows = [row(0, 0, '“What is half of 8?”'), row(9, 2, '“[2 marks]”'), row(0, 4, '“Answer:”_')];
    expect(texts(rows)).toEqual(['What is half of 8?']);
  });
});

describe('a question with options', () => {
  const stem = row(0, 0, '№7»“Which is a root of”x↑2↩=4?');

  it('is one problem, with its options in order', () => {
    expect(texts([stem, ...options(3, ['1', '-2', '3', '⟨1‖2⟩'])])).toEqual([
      'Which is a root of x^2 = 4?\n(1) 1\n(2) -2\n(3) 3\n(4) 1/2',
    ]);
  });

  it('is no list of problems because its story says "each"', () => {
    const story = [
      row(0, 0, '№3»“Mia runs further each week.”'),
      row(2, 2, '“Her distance is best given by”'),
    ];
    expect(readings([...story, ...options(5, ['d=2t', 'd=t↑2↩', 'd=2', 'd=-t'])])).toMatchObject([
      { status: 'read' },
    ]);
  });

  it('goes on after its numbered statements', () => {
    const rows = [
      row(0, 0, '№5»“Two numbers are given.”'),
      row(6, 2, '№I.»√2⟩'),
      row(6, 4, '“II.”√9⟩'),
      row(2, 7, '“Which are rational?”'),
    ];
    expect(texts([...rows, ...options(10, ['“I, only”', '“II, only”'])])).toEqual([
      'Two numbers are given. Which are rational?\nI. √2\nII. √9\n(1) I, only\n(2) II, only',
    ]);
  });

  it.each([
    ['is missing', options(3, ['1', '-2', '3', '4']).filter(({ label }) => label !== '(2)')],
    ['is empty', options(3, ['1', '', '3', '4'])],
  ])('is in doubt where an option %s', (_, rows) => {
    expect(readings([stem, ...rows])).toMatchObject([{ status: 'doubtful' }]);
  });

  it('settles a doubtful letter by the letters of its other lines', () => {
    const rows = [
      row(0, 0, '№2»“Solve”p=2w“for w.”'),
      doubted(2, 3, { '№(1)»u=2p': 0.5, '№(1)»w=2p': 0.48 }),
      row(2, 5, '№(2)»w=p'),
    ];
    expect(texts(rows)).toEqual(['Solve p = 2w for w.\n(1) w = 2p\n(2) w = p']);
  });

  it.each([
    ['two letters that it has', { '№(1)»w=2p': 0.5, '№(1)»w=2w': 0.48 }],
    ['a letter and a digit', { '№(1)»w=25': 0.5, '№(1)»w=2s': 0.48 }],
  ])('does not settle a doubt between %s', (_, chances) => {
    const rows = [row(0, 0, '№2»“Solve”p=2w“for w.”'), doubted(2, 3, chances), row(2, 5, '№(2)»w=p')];
    expect(readings(rows)).toMatchObject([{ status: 'doubtful' }]);
  });

  const withLastOption = (last) => [
    row(0, 0, '№2»“What is the sum of 7 and 8?”'),
    ...options(3, ['1', '14', '16']),
    last,
  ];

  it('takes a printed option whose likeliest reading leads by far', () => {
    const [text] = texts(withLastOption(doubted(22, 5, { '№(4)»15': 0.65, '№(4)»13': 0.1 })));
    expect(text).toBe('What is the sum of 7 and 8?\n(1) 1\n(2) 14\n(3) 16\n(4) 15');
  });

  it.each([
    ['has a close rival', doubted(22, 5, { '№(4)»15': 0.65, '№(4)»13': 0.3 })],
    ['is less likely than not', doubted(22, 5, { '№(4)»15': 0.45 })],
    ['is by hand', { ...doubted(22, 5, { '№(4)»15': 0.65 }), isHandwritten: true }],
  ])('does not take an option that %s', (_, last) => {
    expect(texts(withLastOption(last)).join()).not.toContain('(4)');
  });
});

describe('the parts of a page', () => {
  const down = (...lines) => lines.map((markup, at) => row(0, 3 * at, markup));
  const asked = (rows) =>
    readings(rows).map(({ instruction, problemText }) => `${instruction}: ${problemText}`);

  it.each([
    ['“Part A: Expand”', '“Part B: Factor”'],
    ['“Section 1. Expand”', '“Section 2. Factor”'],
    ['№A.»“Expand.”', '№B.»“Factor.”'],
    ['№1.»“Expand.”', '№II.»“Factor.”'],
    ['№I.»“Expand.”', '№II.»“Factor.”'],
    ['“For problems 1-4: Expand.”', '“Exercises 5 to 8. Factor.”'],
  ])('takes the instructions from %s and %s', (first, second) => {
    expect(asked(down(first, '№1.»2(x+1)', second, '№5.»x↑2↩-4'))).toEqual([
      'Expand: 2(x + 1)',
      'Factor: x^2 - 4',
    ]);
  });

  it('parts questions that are headed by their numbers', () => {
    const rows = down('“Question 1”', '“Solve”2x=6', '“Question 2”', '“Expand”3(x+1)');
    expect(asked(rows)).toEqual(['Solve: 2x = 6', 'Expand: 3(x + 1)']);
  });

  it('gives each problem what its heading defines', () => {
    const rows = down('“Given”g(x)=5x;“find the following.”', '№1.»g(2)', '№2.»g(7)');
    expect(asked(rows)).toEqual([2, 7].map((x) => `Given g(x) = 5x, find the following: g(${x})`));
  });

  it('keeps a story with the questions about it', () => {
    const rows = down('№4.»“A pen costs $2 at the shop.”', '№a)»“What do 3 cost?”', '№b)»“What do 5 cost?”');
    expect(texts(rows)).toEqual(['A pen costs $2 at the shop.\na) What do 3 cost?\nb) What do 5 cost?']);
  });

  it('suspects that handwriting goes on from an unread line above it, but not from one below', () => {
    const unread = (y) => byHand(0, y, '3x+�=�-12', { isSure: false });
    expect([0, 20].map((y) => mayGoOnFrom(byHand(0, 10, '2x=6'), unread(y)))).toEqual([true, false]);
  });

  it('drops a line left for the answer', () => {
    expect(texts(down('№1.»2x=6', 'x=_'))).toEqual(['2x = 6']);
  });
});

describe('a question with a figure', () => {
  it.each([
    ['graph', [row(0, 0, '№1»“The graph of”f(x)“is shown below. Find its zeros.”')]],
    ['table', [row(0, 0, '№1»“Use the following table to find the rate.”')]],
    [
      'table',
      [row(0, 0, '№1»“What is the slope?”'), ...[1, 3, 5, 7].map((y) => row(4, 2 + 2 * y, String(y)))],
    ],
    ['diagram', [row(0, 0, '№1»“Which is a function?”'), ...options(12, ['', '', '', ''])]],
  ])('names the %s that it needs', (figure, rows) => {
    expect(readings(rows)).toMatchObject([{ status: 'needsFigure', figure }]);
  });

  it('does not take the mere mention of a graph for one', () => {
    expect(readings([row(0, 0, '“Find the vertex of the graph of”y=x↑2↩.')])).toMatchObject([
      { status: 'read' },
    ]);
  });
});

describe('working under a printed problem', () => {
  const problem = row(0, 0, '№1.»3x+1=7');

  it('is read with it', () => {
    expect(texts([problem, byHand(3, 3, '3x=6'), byHand(4, 6, 'x=2')])).toEqual([
      '3x + 1 = 7\n3x = 6\nx = 2',
    ]);
  });

  it('is left out where it cannot be read', () => {
    expect(texts([problem, byHand(3, 3, '3x=b', { isSure: false, support: 0.3 })])).toEqual(['3x + 1 = 7']);
  });

  it('goes on from an expression as equal to it', () => {
    expect(texts([row(0, 0, '№1.»2(a+3)'), byHand(3, 3, '2a+6')])).toEqual(['2(a + 3)\n= 2a + 6']);
  });

  it('keeps its first line when a later one is as neat as print', () => {
    expect(texts([byHand(0, 0, '2x+2=8'), row(0, 2, '2x=6'), byHand(0, 4, 'x=3')])).toEqual([
      '2x + 2 = 8\n2x = 6\nx = 3',
    ]);
  });
});
