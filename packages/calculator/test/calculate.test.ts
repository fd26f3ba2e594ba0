import { parse, parseCalculation, type Expression } from '@algebra-photo-solver/notation';
import Decimal from 'decimal.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { approximate, calculate, exactForm } from '../src';
import { CASES } from './support/cases';

const SEEDED = { seed: 3, numRuns: 400 };

describe.each([...new Set(CASES.map(({ group }) => group))])('%s', (name) => {
  test.each(CASES.filter(({ group }) => group === name))('$input', ({ text, angle, shows }) => {
    expect(calculate(text, angle)).toMatchObject(shows);
  });
});

describe('a fault says why and where', () => {
  test.each([
    ['5+1÷(2-2)×3', 'Division by zero', '(2-2)'],
    ['1+√(-4)', 'An even root of a negative number', '√(-4)'],
    ['2×tan(90)', 'tan has no value where cos is 0', 'tan(90)'],
    ['3-log(0)', 'A logarithm needs a number above 0', 'log(0)'],
    ['1+10^1000-5', 'Values must stay below 10¹⁰⁰⁰', '10^1000'],
    ['(1+(2)', 'This bracket is never closed', '('],
  ])('%s', (text, reason, place) => {
    const { fault } = calculate(text, 'deg');
    expect([fault?.reason, text.slice(fault?.span?.start, fault?.span?.end)]).toEqual([reason, place]);
  });
});

describe('limits', () => {
  test('1,000 characters and 100 levels are worked out', () => {
    expect(calculate(`${'1+'.repeat(499)}10`, 'deg').decimal).toBe('509');
    expect(calculate(`${'('.repeat(100)}7${')'.repeat(100)}`, 'deg').decimal).toBe('7');
  });

  test('one more of either is refused, with the reason', () => {
    expect(calculate(`${'1+'.repeat(500)}1`, 'deg').fault?.reason).toMatch(/1000 characters/);
    expect(calculate(`${'('.repeat(101)}7${')'.repeat(101)}`, 'deg').fault?.reason).toMatch(/100 levels/);
  });

  test('the longest identity that fits is still proved', () => {
    const ones = Array.from({ length: 47 }, (_, at) => `sin(${at + 11})^2+cos(${at + 11})^2`);
    expect(calculate(`${ones.join('+')}-47`, 'rad').decimal).toBe('0');
  });

  test('a value that no precision settles is refused rather than guessed', () => {
    const { fault } = calculate(`${'10^999×('.repeat(5)}³√2^3-2${')'.repeat(5)}`, 'deg');
    expect(fault).toMatchObject({ error: 'Too large', reason: 'This needs too many digits to be sure' });
  });

  test('fractions too long to keep exact still give the right digits', () => {
    expect(calculate('1.0001^400×1.0003^400×1.0007^400×1.0009^400', 'deg').decimal).toBe('2.22491819');
  });
});

describe('properties', () => {
  const Precise = Decimal.clone({ precision: 80, rounding: Decimal.ROUND_HALF_UP });
  const decimal = fc
    .tuple(fc.integer({ min: 1, max: 999_999_999 }), fc.integer({ min: 2, max: 14 }))
    .map(([digits, places]) => new Precise(digits).div(new Precise(10).pow(places)));
  const functions: Record<string, (x: Decimal) => Decimal> = {
    'sin(#)': (x) => x.sin(),
    'cos(#)': (x) => x.cos(),
    'tan(#)': (x) => x.sin().div(x.cos()),
    'atan(#)': (x) => x.atan(),
    'asin(#÷(1+#))': (x) => x.div(x.plus(1)).asin(),
    'acos(-1÷(1+#))': (x) => new Precise(-1).div(x.plus(1)).acos(),
    'ln(#)': (x) => x.ln(),
    'log(#)': (x) => x.log(),
    '√#': (x) => x.sqrt(),
    '³√#': (x) => x.cbrt(),
    '#^1.37': (x) => x.pow('1.37'),
    'e^(#÷10^5)': (x) => x.div(1e5).exp(),
    '1÷#-π': (x) => new Precise(1).div(x).minus(Precise.acos(-1)),
  };
  const calls = fc.tuple(fc.constantFrom(...Object.keys(functions)), decimal);

  test('ten digits agree with decimal.js at eighty', () => {
    fc.assert(
      fc.property(calls, ([template, x]) => {
        const shown = calculate(template.replaceAll('#', x.toFixed()), 'rad').decimal.replace('×10^', 'e');
        expect(new Precise(shown).toString()).toBe(functions[template](x).toSignificantDigits(10).toString());
      }),
      SEEDED,
    );
  });

  test('any result typed back in shows itself', () => {
    const scale = fc.oneof(fc.integer({ min: -12, max: 12 }), fc.integer({ min: -900, max: 900 }));
    fc.assert(
      fc.property(calls, scale, fc.integer({ min: -99, max: 99 }), ([template, x], exponent, divisor) => {
        for (const text of [
          `(${template.replaceAll('#', x.toFixed())})×10^${exponent}`,
          `${exponent}÷${divisor}`,
        ]) {
          const result = calculate(text, 'rad');
          if (result.fault) continue;
          expect(calculate(result.decimal, 'rad').decimal).toBe(result.decimal);
          expect(calculate(result.fraction, 'rad').decimal).toBe(result.decimal);
        }
      }),
      SEEDED,
    );
  });
});

describe('approximate', () => {
  const treeOf = (text: string) => (parseCalculation(text) as { tree: Expression }).tree;

  test('gives the sign, the digits and a double', () => {
    expect(approximate(treeOf('1-√2'), 'deg')).toMatchObject({
      sign: -1,
      decimal: '-0.4142135624',
      value: expect.closeTo(1 - Math.SQRT2, 15),
      rational: null,
    });
  });

  test('tells zero from what is very near it', () => {
    expect(approximate(treeOf('√(3+2√2)-1-√2'), 'deg')).toMatchObject({ sign: 0, value: 0 });
    expect(approximate(treeOf('√(3+2√2)-1-√2+10^-200'), 'deg')).toMatchObject({ sign: 1, value: 1e-200 });
  });

  test.each([
    ['|3-5|×50%', { decimal: '1' }],
    ['2x', { error: 'Check expression' }],
  ])('takes the algebra of %s', (text, expected) => {
    expect(approximate((parse(text) as { tree: Expression }).tree, 'deg')).toMatchObject(expected);
  });
});

test.each([
  ['√8', 'deg', '2√2'],
  ['cos(30)', 'deg', '√3/2'],
  ['-3÷√12', 'deg', '-√3/2'],
  ['asin(1)', 'rad', 'π/2'],
  ['π×2.5^2', 'deg', '25π/4'],
  ['3.14159π', 'deg', null],
  ['1+√2', 'deg', null],
  ['3/4', 'deg', null],
] as const)('the exact form of %s in %s is %s', (text, angle, form) => {
  expect(exactForm(calculate(text, angle))).toBe(form);
});
