import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { answerOnDisplay, calculate, loadRow, newSession, paste, press, rowOf, typeCharacter } from '../src';
import { CASES } from './support/cases';
import { pressAll, resultOf, sketch } from './support/keys';

describe('paste', () => {
  const pasted = (text: string, keys = '') => paste(pressAll(keys), text);

  test.each([
    ['1.5e-9', '1.5×10^-9'],
    ['1÷2E+3', '0.0005'],
    ['1,234.5 * 2', '2469'],
    ['2½', '2.5'],
    ['2 ³√8', '4'],
    ['2³√8', 'Check expression'],
    ['2+×3', 'Check expression'],
    ['12 34', 'Check expression'],
    ['12\n34', 'Check expression'],
    ['2^1/2', '1'],
    ['sin(30°)', '0.5'],
    ['3 x 4', '12'],
    ['\\frac{1}{2}+\\sqrt[3]{8}', '2.5'],
    ['0.(3)*3', '1'],
  ])('of %j gives %s', (text, result) => {
    expect(resultOf(pasted(text))).toBe(result);
  });

  test('never joins two numbers', () => {
    expect(sketch(pasted('34', '12←'))).toBe('1×34|×2');
    expect([pasted('1/2', '3'), pasted('+4', '3')].map(resultOf)).toEqual(['1.5', '7']);
  });

  test.each([
    ['3×', '(1+2)', '9'],
    ['1÷', '2e3', '0.0005'],
    ['12÷', '[2*3]+1', '3'],
  ])('after %s keeps the brackets of %s', (keys, text, result) => {
    expect(resultOf(pasted(text, keys))).toBe(result);
  });

  test('keeps unknown text in view, and marks it', () => {
    expect(sketch(press(pasted('2+apples'), '='))).toBe('2+!apples|');
  });

  test('of our own result keeps its exact value', () => {
    const copied = answerOnDisplay(pressAll('1÷3='));
    expect(resultOf(paste(pressAll('3×'), copied!))).toBe('1');
  });

  test('of too much is refused, and loses nothing', () => {
    const refused = pasted('1'.repeat(1001), '7+');
    expect([sketch(refused), refused.refusal]).toEqual(['7+|', 'An entry holds at most 1000 characters']);
    expect(pressAll('√'.repeat(101)).refusal).toBe('An entry holds at most 100 levels of nesting');
    expect(press(pasted('1'.repeat(1000)), '1').refusal).toBe(refused.refusal);
  });

  test('any text loads as the same calculation', () => {
    const pieces = [...'012.+-*/^() ,²³⁻½√∛πex[]_!%|°', 'sin', 'LOG', 'root(', 'sqrt', 'pi', ' 1/2', '000'];
    const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 7 }).map((parts) => `2${parts.join('')}`);
    const check = (text: string) => {
      expect(resultOf(loadRow(newSession('deg'), rowOf(text))), text).toBe(calculate(text, 'deg').decimal);
    };
    CASES.filter(({ text }) => text).forEach(({ text }) => check(text));
    fc.assert(fc.property(texts, check), { seed: 7, numRuns: 5000 });
  });
});

test.each([
  ['2*SIN(30)+sqrt(9)', '4'],
  ['2 1/2 + 1', '3.5'],
  ['3x4', '12'],
  ['2pi', '6.283185307'],
  ['log(2,128)', '7'],
  ['log_2(128)', '7'],
  ['root(3,27)', '3'],
  ['1/pi * pi', '1'],
  ['1/2 + 1 / 4', '0.75'],
  ['asin(1)+arccos(0)+tan^-1(1)', '225'],
  ['|2-5|+abs(-1)', '4'],
  ['4!*50%', '12'],
  ['16=sqrt ans', '4'],
  ['2 3', 'Check expression'],
])('a keyboard types %s', (text, result) => {
  const session = [...text].reduce(
    (typed, character) => typeCharacter(typed, character) ?? typed,
    newSession('deg'),
  );
  expect(resultOf(session)).toBe(result);
});
