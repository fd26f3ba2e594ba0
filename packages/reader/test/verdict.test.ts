import { describe, expect, it } from 'vitest';
import { readingOf } from '../src/exercises';
import { rowsOf } from '../src/rows';
import { verdictOn } from '../src/verdict';

function bestGuesses(looks, circumstances) {
  const { guesses, isSure } = verdictOn(looks);
  return readingOf(
    guesses.map(({ markup }) => rowsOf(markup)),
    isSure,
    circumstances,
  );
}

const look = (chances) => Object.entries(chances).map(([markup, chance]) => ({ markup, chance }));
const times = (count, chances) => Array.from({ length: count }, () => look(chances));
const settled = (looks, circumstances) =>
  verdictOn(looks).isSure ? bestGuesses(looks, circumstances) : null;
const READ = { status: 'read', problemText: '2x + 3 = 7', instruction: '' };

describe('accepting a reading', () => {
  it('needs one look when that is all but certain', () => {
    expect(settled([look({ '2x+3=7': 0.99 })])).toEqual(READ);
  });

  it('needs further looks when it is only likely', () => {
    expect(settled(times(1, { '2x+3=7': 0.85 }))).toBeNull();
    expect(settled(times(3, { '2x+3=7': 0.85 }))).toEqual(READ);
  });

  it('adds up guesses that mean the same', () => {
    expect(settled([look({ '3×4': 0.5, '3·4=': 0.49 })])).toMatchObject({ problemText: '3 × 4' });
  });

  it('is not held back by a rival that makes no sense', () => {
    expect(settled([look({ '2x+3=7': 0.88, '2x+)=7': 0.12 })])).toEqual(READ);
  });

  it('is not held back by the size of a letter, unless the problem has both sizes', () => {
    expect(settled([look({ 'A=LW': 0.6, 'A=Lw': 0.39 })])).toMatchObject({ problemText: 'A = LW' });
    expect(settled(times(5, { 'W=2w': 0.6, 'w=2w': 0.39 }))).toBeNull();
  });

  it.each([
    ['an amount of money', { '$12,500': 0.96 }],
    ['a digit that is also written before the quote', { '-2;“1 and 7”': 0.85, '-2;1“1 and 7”': 0.15 }],
  ])('is not held back by %s', (_, chances) => {
    expect(verdictOn([look(chances)]).isSure).toBe(true);
  });

  it('takes a number alone only with a note', () => {
    expect(settled([look({ 0.75: 1 })])).toMatchObject({ status: 'doubtful', drafts: ['0.75'] });
    expect(settled([look({ 0.75: 1 })], { hasNote: true })).toMatchObject({ problemText: '0.75' });
  });

  it('takes the likeliest spelling of an instruction', () => {
    const spellings = look({
      '“Solve fuly”2x+3=7': 0.3,
      '“Solve fully”2x+3=7': 0.4,
      '“Solve full”2x+3=7': 0.29,
    });
    expect(settled([spellings])).toEqual({ ...READ, instruction: 'Solve fully' });
  });

  it('adds up guesses that differ only in where the words end', () => {
    const ways = look({ '“Find tan”x“if”x=4;“exactly”': 0.5, '“Find”ⓣx“if”x=4“, exactly”': 0.49 });
    expect(settled([ways])).toMatchObject({ status: 'read' });
  });

  it.each([
    ['doubt over the task', times(5, { '“Factor”x↑2↩+x': 0.5, '“Expand”x↑2↩+x': 0.49 })],
    ['doubt over a number in words', times(5, { '“Find sixty less 4.”': 0.5, '“Find six less 4.”': 0.49 })],
    ['doubt over a decimal point', times(5, { '“Find 1.5 of 8.”': 0.5, '“Find 15 of 8.”': 0.49 })],
    [
      'doubt over the letter to solve for',
      times(5, { '“Solve for x”x+y=1': 0.6, '“Solve for y”x+y=1': 0.4 }),
    ],
    ['signs of a fraction that it began too late', times(5, { 'x=3y-4x': 0.6, 'x=3y-4x‖8⟩': 0.4 })],
    [
      'looks that are each sure of something else',
      [look({ '6÷2': 1 }), look({ '6+2': 1 }), look({ '6÷2': 1 })],
    ],
    ['a fair chance with no rival, as the truth may be among no guess', times(5, { 'a↑7↩+1': 0.68 })],
    ['a plain sign beside a likelier unclear one', times(5, { '3x\n-x+1\n_': 0.55, '3x\n+x+1\n_': 0.45 })],
    ['a close rival', times(5, { '5x=10': 0.6, '3x=10': 0.35 })],
    ['a symbol that it may not know', times(5, { 'x↑2↩': 0.55, '�x↑2↩': 0.45 })],
    ['the unlikely repair of nonsense', times(5, { '(3+4': 0.8, '13+4': 0.2 })],
  ])('refuses %s', (_, looks) => {
    expect(settled(looks)?.status).not.toBe('read');
  });
});

describe('when no reading is accepted', () => {
  it('offers the likeliest drafts, those that make sense first', () => {
    const reading = bestGuesses(times(3, { '5x=1)': 0.5, '5x=10': 0.3, '3x=10': 0.15, '8x=10': 0.001 }));
    expect(reading).toMatchObject({ status: 'doubtful', drafts: ['5x = 10', '3x = 10', '5x=1)'] });
  });

  it('marks the symbol in which the next draft differs', () => {
    const { drafts, doubt } = bestGuesses(times(3, { '2x+15=7': 0.5, '2x+16=7': 0.4 }));
    expect(drafts[0].slice(doubt.start, doubt.end)).toBe('5');
  });

  it.each([[[]], [times(3, { '7+': 0.0001 })], [times(3, { '': 0.5 })]])(
    'finds nothing in noise',
    (looks) => {
      expect(bestGuesses(looks)).toEqual({ status: 'nothing' });
    },
  );
});
