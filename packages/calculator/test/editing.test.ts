import { describe, expect, test } from 'vitest';
import { loadRow, newSession, press, preview, shownText, speakEntry, speakText } from '../src';
import { pressAll, resultOf, sketch } from './support/keys';

describe('keys draw', () => {
  test.each([
    ['', '|'],
    ['1.2.3', '1.23|'],
    ['.5', '0.5|'],
    ['12←.←←.', '|1.2'],
    ['2+×3', '2×3|'],
    ['2×-3', '2×−3|'],
    ['2+-3', '2+−3|'],
    ['2×-+3', '2+3|'],
    ['×÷^(×2', '(2|~)'],
    ['2^', '2^{■}'],
    ['2^3+1', '2^{3}+1|'],
    ['2^(1+2)', '2^{(1+2)|}'],
    ['2^×', '2×|'],
    ['2^3→⌫', '2^{■}'],
    ['2^3→⌫⌫4', '24|'],
    ['2^3←←⌫', '■^{3}'],
    ['2^3→^2', '(2^{3})^{2|}'],
    ['2/3→^2', '({2/3})^{2|}'],
    ['2/3^2', '{2/3^{2|}}'],
    ['-3=^2', '(«-3»)^{2|}'],
    ['√4→9', '√{4}×9|'],
    ['√(9+16)', '√{9+16}|'],
    ['√(9+16)←+1', '√{9+16+1|}'],
    ['16←←√', '√{|16}'],
    ['√(1+2)←←←←⌫', '|(1+2)'],
    ['/1+2→3', '{1+2/3|}'],
    ['(1+2)/⌫', '(1+2)|'],
    ['12/3←⌫', '{12|/3}'],
    ['1/2/3', '{{1/2}/3|}'],
    ['1/2↑3↓4', '{13/24|}'],
    ['sin 1/2)', 'sin({1/2})|'],
    ['mixed 2→1→3', '2{1/3|}'],
    ['3²+ tenTo 2', '3^{2}+10^{2|}'],
    ['2 tenTo', '2×10^{■}'],
    ['2 eTo', '2e^{■}'],
    ['logBase 2(8', 'log_{2}(8|~)'],
    ['logBase 2→⌫⌫⌫', '|'],
    ['abs 2-5 abs', '‖2−5‖|'],
    ['abs 2 abs ⌫', '‖2|‖'],
    ['6÷2 scale 3+', '6÷(2⏨{3})+|'],
    ['scale ⌫', '1|'],
    ['1/2%', '({1/2})%|'],
    ['9=√ ans', '√{«9»|}'],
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
    ['3 ⁿ√ ⌫', '3|'],
    ['1+2=', '1+2'],
    ['1+2=⌫', '1+2|'],
    ['1+2=7', '7|'],
    ['1+2=×', '«3»×|'],
    ['1+2=×⌫4', '«3»×4|'],
    ['1+2=×⌫⌫', '|'],
    ['1+2C', '|'],
    ['6÷(1-1)+2=', '6÷!(!1!−!1!)|+2'],
    ['6÷0=←', '6÷|!0'],
    ['6÷0=⌫2', '6÷2|'],
    ['2×(3=', '2×!(3|!)'],
    ['2^=', '2^{!■}'],
  ])('%s as %s', (keys, drawn) => {
    expect(sketch(pressAll(keys))).toBe(drawn);
  });
});

describe('keys give', () => {
  test.each([
    ['(12+15+18+21+2)/5←←4', '18'],
    ['(-7+√(7^2-4×2×5))/4←←←⌫3', '-0.5'],
    ['1+3 ⁿ√ 27←←←←←2×', '7'],
    ['5--3', '8'],
    ['1/2π', '1.570796327'],
    ['√2π', '4.442882938'],
    ['3/(2+3)^2', '0.12'],
    ['2^(1+2)/4', '2'],
    ['0.(3)', '0'],
    ['12 mixed 500/5', '112'],
    ['1 mixed 1/2→²', '2.25'],
    ['asin .5)-30', '0'],
    ['asin .6)= angle - asin .6)×180÷π', '0'],
    ['sin 31°)= angle - sin 31°)', '0'],
    ['logBase 1/2(8)', '-3'],
    ['5!÷ abs 1-4 abs', '40'],
    ['80-25%', '79.75'],
    ['6 scale 8÷2 scale 3', '300000'],
    ['1/2 scale 3', '0.0005'],
    ['1÷3= C 1÷ ans', '3'],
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
    ['/1)→(2', 'Check parentheses'],
    ['eeee sin 0)', '0'],
  ])('%s = %s', (keys, result) => {
    expect(resultOf(pressAll(keys))).toBe(result);
  });

  test.each([
    ['2 mixed 3=', 'The denominator is missing'],
    ['ⁿ√→8=', 'The index of the root is missing'],
    ['2^3←←⌫=', 'The base of the power is missing'],
  ])('%s says: %s', (keys, reason) => {
    expect(pressAll(keys).outcome?.calculation.fault?.reason).toBe(reason);
  });

  test('Ans with no answer yet says so', () => {
    expect(pressAll('ans').refusal).toBe('There is no answer to use yet');
  });

  test('a row shows an earlier answer as it was seen', () => {
    const { row } = pressAll(`1000=${'×1.05='.repeat(8)}`).entry;
    expect(shownText(row, 'decimal')).toBe('1407.100423 × 1.05');
  });

  test('a reloaded row brings its angle mode only if it uses one', () => {
    const modes = ['sin 1)=', '1+1=', 'sin 1)=+1='].map(
      (keys) => loadRow(newSession('deg'), pressAll(keys).entry.row, 'rad').angle,
    );
    expect(modes).toEqual(['rad', 'deg', 'deg']);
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
    preview(pressAll(keys).entry.row, 'deg', format)?.[format] ?? null;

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

test('a screen reader hears values in words, and the brackets still open', () => {
  expect(['-3/4', '1.5×10^-9', 'Undefined'].map(speakText)).toEqual([
    'minus 3 over 4',
    '1.5 times ten to the power minus 9',
    'Undefined',
  ]);
  expect(['3 ⁿ√ 27', '(12+ sin 3', '1/'].map((keys) => speakEntry(pressAll(keys).entry.row))).toEqual([
    'cube root of 27',
    'open bracket 12 plus sine of 3, 2 brackets open',
    'the fraction 1 over blank, end fraction',
  ]);
});
