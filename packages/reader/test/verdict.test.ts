import { describe, expect, it } from 'vitest';
import { bestGuesses, settled } from '../src/verdict';

const look = (chances) => Object.entries(chances).map(([markup, chance]) => ({ markup, chance }));
const times = (count, chances) => Array.from({ length: count }, () => look(chances));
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

  it.each([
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

  it.each([[[]], [times(3, { '7+': 0.0001 })], [times(3, { '': 0.5 })]])(
    'finds nothing in noise',
    (looks) => {
      expect(bestGuesses(looks)).toEqual({ status: 'nothing' });
    },
  );
});
