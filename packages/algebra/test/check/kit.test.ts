import { parse } from '@algebra-photo-solver/notation';
import { describe, expect, it } from 'vitest';
import { printAnswer } from '../../src/answers/printAnswer';
import * as kit from '../../src/check/kit';
import { answerIn } from '../../src/check/reading/readAnswer';
import { orNull } from '../../src/check/undecided';

const readAnswer = (text, like) => orNull(() => answerIn(text, like));
const tree = (text) => parse(text).tree;
const exact = (text) => ({ exact: tree(text) });
const value = (text, unit?) => ({ kind: 'value', value: exact(text), unit });
const point = { kind: 'points', points: [[exact('0'), exact('3')]] };
const roots = { kind: 'roots', unknown: 'x', roots: [] };
const quantity = (name, unit) => ({ name, unit, value: exact('1') });
const LIKE = {
  value: value('2'),
  length: value('2', 'cm'),
  roots,
  point,
  equation: { kind: 'equation', equations: [tree('y = x')] },
  inverse: { kind: 'function', named: tree('f^-1(x)'), formula: tree('x') },
  list: { kind: 'list', items: [], isOrdered: false },
  ratio: { kind: 'ratio', terms: [] },
  yesNo: { kind: 'yesNo', isYes: true },
  word: { kind: 'word', word: 'odd' },
  parts: {
    kind: 'parts',
    parts: [
      { label: 'Slope', answer: value('2') },
      { label: 'y-intercept', answer: point },
    ],
  },
};

describe('readAnswer', () => {
  it.each([
    ['value', 'm = -1/2', '-1/2'],
    ['value', 'undefined', 'Undefined'],
    ['value', 'about 1.41', '≈ 1.41'],
    ['value', '2 or more', null],
    ['length', '8 centimetres', '8 cm'],
    ['length', '8 km', null],
    ['roots', '-4 and 4, only', 'x = -4 or x = 4'],
    ['roots', '{±6}', 'x = 6 or x = -6'],
    ['roots', '[1, 3) ∪ (5, ∞)', '1 ≤ x < 3 or x > 5'],
    ['roots', 'No solution but 4', null],
    ['point', '(1, 2) and (3, 4)', '(1, 2), (3, 4)'],
    ['point', 'x = 1, y = 2', '(1, 2)'],
    ['point', '(1, 2, 3)', null],
    ['equation', 'x = 1 and y = 2', 'x = 1, y = 2'],
    ['inverse', 'y = x^2, x ≥ 0', 'f^(-1)(x) = x^2, x ≥ 0'],
    ['inverse', 'f(x) = x^2', null],
    ['list', '±1, 2 and 5', '1, -1, 2, 5'],
    ['ratio', '2 to 3', '2:3'],
    ['yesNo', 'No.', 'No'],
    ['yesNo', 'Yes and no', null],
    ['word', 'The function is even', 'Even'],
    ['word', 'not even', null],
    ['parts', 'y-intercept = (0, 5), and the slope is 7', 'Slope: 7; y-intercept: (0, 5)'],
    ['parts', '7, (0, 5)', 'Slope: 7; y-intercept: (0, 5)'],
    ['parts', 'slope: 7', null],
  ])('as %s: %s', (like, text, printed) => {
    const read = readAnswer(text, LIKE[like]);
    expect(read && printAnswer(read).replace('⁻¹', '^(-1)').replace('^-1', '^(-1)')).toBe(printed);
  });

  it.each([
    ['The length is 8 cm and the width is 5 cm.', ['5', '8']],
    ['5 cm, 8 centimeters', ['5', '8']],
    ['width: 5 km; length: 8 km', null],
    ['The width is not 5 cm and the length is 8 cm', null],
    ['5 cm', null],
  ])('as a story: %s', (text, amounts) => {
    const values = [quantity('the width', 'cm'), quantity('the length', 'cm')];
    const read = readAnswer(text, { kind: 'sentence', text: '', values });
    expect(read && read.values.map(({ value }) => value.exact.digits)).toEqual(amounts);
  });
});

describe('the kit', () => {
  it.each([
    ['y = 2x + 1', '4x - 2y = -2', 'right'],
    ['y = 2x + 1', 'y = 2x - 1', 'wrong'],
    ['y < 2x', '2x - y > 0', 'right'],
    ['y < 2x', '2x - y < 0', 'wrong'],
    ['y < 2x', 'y ≤ 2x', 'wrong'],
    ['y = 6/x', 'xy = 6', 'unknown'],
  ])('%s and %s are the same curve: %s', (a, b, verdict) => {
    expect(kit.sameCurve(tree(a), tree(b))).toBe(verdict);
  });

  it.each([
    ['5!/C(5, 2)', '12'],
    ['0.333...', '1/3'],
    ['asin(1/2) + acos(-1) + atan(1)', '255°'],
    ['sec(60°) + cot(pi/4)', '3'],
    ['(f∘g)(2) + f(1)', '10'],
  ])('%s is %s', (truth, written) => {
    const defined = (formula) => ({ parameters: ['x'], formula: tree(formula) });
    const functions = { f: defined('x^2'), g: defined('x + 1') };
    expect(kit.isValue(exact(written), tree(truth), { functions })).toBe('right');
    expect(kit.isValue(exact(`${written} + 1`), tree(truth), { functions })).toBe('wrong');
  });

  it.each([
    ['1200', { digits: -2, counted: 'places' }, 'right'],
    ['1200', { digits: 2, counted: 'figures' }, 'right'],
    ['1200', null, 'wrong'],
    ['1234.6', null, 'wrong'],
    ['1234.57', null, 'unknown'],
    ['1234.57', 'any', 'right'],
  ])('%s for 1234.567 with the rounding %j is %s', (written, rounding, verdict) => {
    expect(kit.isValue(exact(written), tree('1234.567'), { rounding })).toBe(verdict);
  });

  it('needs every value and no more, in any order', () => {
    const verdicts = [['2', '1'], ['1'], ['1', '2', '3']].map((items) =>
      kit.sameValues(items.map(exact), ['1', '4/2'].map(tree)),
    );
    expect(verdicts).toEqual(['right', 'wrong', 'wrong']);
  });

  it('finds the domain of a formula', () => {
    const verdictOn = (text) => kit.isDomainOf(readAnswer(text, roots), tree('sqrt(x)/(x - 2)'), 'x');
    expect(['[0, 2) ∪ (2, ∞)', 'x ≥ 0, x ≠ 2', 'x ≥ 0'].map(verdictOn)).toEqual(['right', 'right', 'wrong']);
  });
});
