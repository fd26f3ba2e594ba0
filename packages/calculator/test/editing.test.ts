import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  answerOnDisplay,
  calculate,
  loadExpression,
  newSession,
  paste,
  placeCursor,
  press,
  preview,
  speakEntry,
  speakText,
  typeCharacter,
  type Session,
} from '../src';
import { shapeOfEntry } from '../src/editing/shape';
import { CASES } from './support/cases';
import { keysOf, pressAll, sketch } from './support/keys';

const resultOf = (session: Session) => press(session, '=').outcome?.calculation.decimal;

describe('keys draw', () => {
  test.each([
    ['', '|'],
    ['1.2.3', '1.23|'],
    ['.5', '0.5|'],
    ['12←.←←.', '|1.2'],
    ['2+×3', '2×3|'],
    ['2×-3', '2×−3|'],
    ['2+-3', '2−3|'],
    ['2×-+3', '2+3|'],
    ['×÷^(×2', '(2|~)'],
    ['2^', '2^{■}'],
    ['2^3+1', '2^{3}+1|'],
    ['2^(1+2)', '2^{1+2}|'],
    ['sin 30', 'sin(30|~)'],
    ['1+ sin ⌫', '1+|'],
    ['(1)←)', '(1)|'],
    ['1/', '{1/■}'],
    ['1/2+1/4', '{1/2}+{1/4|}'],
    ['/', '{■/□}'],
    ['/1+2/4', '{1+2/4|}'],
    ['/⌫', '|'],
    ['2π/3', '{2π/3|}'],
    ['(1+2)/(3', '{1+2/(3|~)}'],
    ['8^1/3', '8^{{1/3|}}'],
    ['8^1/3←←+1', '8^{{1+1|/3}}'],
    ['8^1/3⌫⌫', '8^{1|}'],
    ['√1/4+1', '√{{1/4}}+1|'],
    ['√2→/2', '{√{2}/2|}'],
    ['2 mixed', '2{■/□}'],
    ['2 mixed 1/3', '2{1/3|}'],
    ['2 mixed 1/3⌫⌫⌫⌫', '2|'],
    ['2 mixed π/3', '2×{π/3|}'],
    ['2 mixed 1+1/3', '2×{1+1/3|}'],
    ['2.5 mixed', '{2.5/■}'],
    ['3 ⁿ√ 27', '√{3;27|}'],
    ['ⁿ√', '√{■;□}'],
    ['ⁿ√ 12→8', '√{12;8|}'],
    ['ⁿ√ 3 π', '√{3;π|}'],
    ['π ⁿ√ 3 ⁿ√ 8', 'π×√{3;8|}'],
    ['3 ⁿ√ ⌫', '|'],
    ['1+2=', '1+2'],
    ['1+2=⌫', '1+2|'],
    ['1+2=7', '7|'],
    ['1+2=×', '«3»×|'],
    ['1+2=×⌫4', '«3»×4|'],
    ['1+2=×⌫⌫', '|'],
    ['1+2C', '|'],
    ['6÷(1-1)+2=', '6÷!(!1!−!1!)+2|'],
    ['6÷0=←', '6÷|!0'],
    ['6÷0=⌫2', '6÷2|'],
    ['2×(3=', '2×!(3|~)'],
    ['2^=', '2^{!■}'],
  ])('%s as %s', (keys, drawn) => {
    expect(sketch(pressAll(keys))).toBe(drawn);
  });
});

describe('keys give', () => {
  test.each([
    ['8^1/3', '2'],
    ['8^-1/3×4', '2'],
    ['4^1 mixed 1/2', '8'],
    ['2^√1/4', '1.414213562'],
    ['2 mixed 1/2+1', '3.5'],
    ['2×3 ⁿ√ 8', '4'],
    ['100÷3=×3', '100'],
    ['-3=^2', '9'],
    ['1÷3=/2', '0.1666666667'],
    ['√2=^2-2', '0'],
    ['π+1=-π', '1'],
    ['π+1=×2', '8.283185307'],
    ['sin 1)= angle - sin π÷180)', '0'],
    ['angle sin 1)= angle - sin 180÷π)', '0'],
    ['sin 30) angle', '-0.9880316241'],
    ['tan 90)= angle', '-1.995200412'],
    ['(1+2', 'Check parentheses'],
    ['8^1/(3', 'Check parentheses'],
    ['1+2)', 'Check parentheses'],
    ['1+', 'Check expression'],
    ['2 mixed →3', 'Check expression'],
    ['ⁿ√→8', 'Check expression'],
    ['eeee sin 0)', '0'],
  ])('%s = %s', (keys, result) => {
    expect(resultOf(pressAll(keys))).toBe(result);
  });

  test('a second "=" changes nothing, and nor does one with no entry', () => {
    for (const session of [pressAll('1+1='), pressAll('1÷0='), pressAll('')]) {
      expect(press(session, '=')).toBe(session);
    }
  });

  test('a finished answer keeps the mode that it was computed in', () => {
    expect(pressAll('sin 30)= angle')).toMatchObject({ angle: 'rad', outcome: { angle: 'deg' } });
  });

  test.each([
    ['25+25=×2=', '50×2'],
    ['.1+.2=×2=', '0.3×2'],
    ['100÷3=×3=', '(100/3)×3'],
    ['π+1=×2=', '(π+1)×2'],
  ])('%s is saved as %s, which stands alone', (keys, expression) => {
    expect(pressAll(keys).outcome?.expression).toBe(expression);
  });

  test('a long chain of answers stays exact', () => {
    expect(resultOf(pressAll(`1000=${'×1.05='.repeat(150)}${'÷1.05='.repeat(150)}-1000`))).toBe('0');
  });
});

describe('the live result', () => {
  const live = (keys: string, format: 'decimal' | 'fraction' = 'decimal') =>
    preview(pressAll(keys).entry.tokens, 'deg', format)?.[format] ?? null;

  test.each([
    ['2+3×', '5'],
    ['2×(3+4', '14'],
    ['2×3+ sin', '6'],
    ['π', '3.141592654'],
    ['1÷0', 'Undefined'],
    ['√(-4)', 'Not real'],
    ['sin 17)^2+ cos 17)^2-1', '0'],
    ...['', '42', '-42', '42+', '1+2)', '1÷0.0', '1÷0+', '√(-4', 'tan 90'].map((keys) => [keys, null]),
  ])('of %s is %s', (keys, shown) => {
    expect(live(keys)).toBe(shown);
  });

  test('of a lone decimal is its fraction, in fraction mode', () => {
    expect(live('.75', 'fraction')).toBe('3/4');
  });

  test('stays blank where it would cost too much, though "=" answers', () => {
    const keys = `${Array.from({ length: 20 }, (_, at) => `sin ${at}.5)^2+ cos ${at}.5)^2`).join('+')}-20`;
    expect([live(keys), resultOf(pressAll(keys))]).toEqual([null, '0']);
  });
});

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
  ])('of %j gives %s', (text, result) => {
    expect(resultOf(pasted(text))).toBe(result);
  });

  test('never joins two numbers', () => {
    expect(sketch(pasted('34', '12←'))).toBe('1×34|×2');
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
    expect(press(pasted('1'.repeat(1000)), '1').refusal).toBe(refused.refusal);
  });

  test('any text loads as the same calculation', () => {
    const pieces = [...'012.+-*/^() ,²³⁻½√∛πex[]_', 'sin', 'LOG', 'root(', 'sqrt', 'pi', ' 1/2', '000'];
    const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 7 }).map((parts) => `2${parts.join('')}`);
    const check = (text: string) => {
      expect(resultOf(loadExpression(text, 'deg')), text).toBe(calculate(text, 'deg').decimal);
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
])('a keyboard types %s', (text, result) => {
  const session = [...text].reduce(
    (typed, character) => typeCharacter(typed, character) ?? typed,
    newSession('deg'),
  );
  expect(resultOf(session)).toBe(result);
});

test('a screen reader hears values in words, and the brackets still open', () => {
  expect(['-3/4', '1.5×10^-9', 'Undefined'].map(speakText)).toEqual([
    'minus 3 over 4',
    '1.5 times ten to the power minus 9',
    'Undefined',
  ]);
  expect(['3 ⁿ√ 27', '(12+ sin 3'].map((keys) => speakEntry(pressAll(keys).entry.tokens))).toEqual([
    'cube root of 27',
    'open bracket 12 plus sine of 3, 2 brackets open',
  ]);
});

test('no sequence of keys and taps throws, loses the cursor or tapes what will not reload', () => {
  const keys = keysOf('0 1 2 9 . + - × ÷ ^ ( ) π e √ ⁿ√ / mixed sin tan ln ← → ⌫ angle =');
  const steps = fc.array(fc.oneof({ arbitrary: fc.constantFrom(...keys), weight: 12 }, fc.nat(9)), {
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, (sequence) => {
      let session = newSession('deg');
      for (const step of sequence) {
        session = typeof step === 'number' ? placeCursor(session, step) : press(session, step);
        const { entry, angle, outcome } = session;
        const isFinished = outcome !== null && outcome.calculation.fault === null;
        expect(sketch(session).match(/[|■]/g) ?? []).toHaveLength(isFinished ? 0 : 1);
        preview(entry.tokens, angle, 'decimal');
        speakEntry(entry.tokens);
        if (!isFinished) continue;
        expect(shapeOfEntry(entry.tokens).structures).not.toBeNull();
        expect(resultOf(loadExpression(outcome.expression, outcome.angle))).toBe(outcome.calculation.decimal);
      }
    }),
    { seed: 11, numRuns: 1500 },
  );
});
