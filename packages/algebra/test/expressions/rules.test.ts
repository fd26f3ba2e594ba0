import { print } from '@algebra-photo-solver/notation';
import { describe, expect, it } from 'vitest';
import { SCIENTIFIC, SIMPLIFYING } from '../../src/simplifying/engine/order';
import { Signs } from '../../src/simplifying/engine/signs';
import { siteOf } from '../../src/simplifying/engine/site';
import { simplified } from '../../src/simplifying/simplify';
import { tree } from './support';

const modules = import.meta.glob('../../src/simplifying/rules/*.ts', { eager: true });
const rules = Object.assign({}, ...Object.values(modules));

/** What one rule writes at the first place where it fits. An empty list means that it left the text alone. */
function linesBy(name, text) {
  const options = { complex: /i(?![nr])/.test(text.replace(/pi/g, '')) || name === 'imaginaryRoot' };
  const sites = [];
  siteOf(tree(text, options.complex), sites);
  const signs = new Signs(false);
  sites.forEach(({ node }) => signs.learnFrom(node));
  const context = { ...options, signs, simplify: (part) => simplified(part, options) };
  const moves = sites.map((site) => rules[name](site, context)).find(Boolean) ?? [];
  return moves.map(({ result }) => print(result));
}

/** For each rule: rows of an input and the lines that it gives, joined by arrows. A lone input is left alone. */
const TABLES = {
  readMixedNumber: ['2 1/3 → 7/3', '7/3'],
  readRecurring: ['0.4777... → 43/90', '0.47'],
  evaluateFactorial: ['5! → 120', '0! → 1', 'n!'],
  chooseAsFactorials: ['C(5,2) → 5!/(2! × 3!)', 'P(5,2) → 5!/3!'],
  cancelFactorials: ['10!/8! → 10 × 9', '(n+1)!/n! → n + 1', '40!/3!'],
  evaluateInverse: ['asin(-1/2) → -30°', 'atan(1) → 45°', 'atan(2)'],
  gatherDegrees: ['180°-70° → (180 - 70)°', '2*35° → (2 × 35)°', '30°+x'],
  completeCubes: [
    '1/(cbrt(2)+1) → (root(3, 4) - root(3, 2) + 1)/((root(3, 2) + 1)(root(3, 4) - root(3, 2) + 1)) → (root(3, 4) - root(3, 2) + 1)/3',
    '1/(√2+1)',
  ],
  readPercent: ['15% → 0.15', '(1/2)% → (1/2)/100', '33 1/3%'],
  divideNumbers: ['20/4 → 5', '6/0.03 → 600/3 → 200', '1/0.3 → 10/3', '7÷2 → 7/2', '7/2', 'x/2'],
  matchNumberStyles: ['1/4+0.3 → 0.25 + 0.3', '1/3+0.5 → 1/3 + 1/2', '1/3+2'],
  multiplyNumbers: ['(-3)(4) → -12', '2/3*4/5 → (2 × 4)/(3 × 5) → 8/15', '3x'],
  addNumbers: ['5+5-7 → 3', '0.1+0.2 → 0.3', '1/2+1', 'x+1'],
  reduceNumberFraction: ['12/16 → 3/4', '(-3)/(-5) → 3/5', '6/(-4) → -6/4 → -3/2', '3/4'],
  addLikeNumberFractions: ['2/7-3/7 → (2 - 3)/7 → -1/7', '1/2+1/3'],
  addUnlikeNumberFractions: ['1/2+1/3 → 3/6 + 2/6 → (3 + 2)/6 → 5/6', '1+2'],
  combineScientific: [
    '(3*10^6)(4*10^(-8)) → (3 × 4) × 10^(6 + (-8)) → 12 × 10^(-2) → 1.2 × 10^(-1)',
    '3*10^2',
    '3*2^4',
  ],
  matchBases: ['9^x/3^x → 3^(2 × x)/3^x', '2^x*3^x', '1^x*2^x', '4*2^x'],
  cancelExponential: ['(5^(n+1)+5^n)/5^n → (5^n × (5 + 1))/5^n → 5 + 1', '(5^n+1)/5^n', '(5^(2n)+5^n)/5^n'],
  raiseScientific: ['(4*10^3)^2 → 4^2 × 10^(3 × 2) → 16 × 10^6 → 1.6 × 10^7', '4^2'],
  addScientific: ['2*10^5+3*10^4 → (2 + 0.3) × 10^5 → 2.3 × 10^5', '2*10^5+3', '2*10^50+3*10^4'],
  toStandardNotation: ['2.5*10^(-3) → 0.0025', '3*10^2'],
  trivialPower: ['x^0 → 1', 'x^1 → x', '1^x → 1', '|x|^2 → x^2', '|x|^3', '0^x'],
  powerOfI: ['i^2 → -1', 'i^7 → -i', 'i^(-1) → -i', 'i^x'],
  flipFraction: ['(2/3)^(-2) → (3/2)^2', '(2/3)^2'],
  evaluatePower: ['(-2)^3 → -8', '(2/3)^2 → 4/9', '0.1^2 → 0.01', '2^(-1)', '2^(1/2)'],
  powerOfPower: [
    '(x^2)^3 → x^(2 × 3) → x^6',
    '(x^2)^(1/2) → |x|^(2 × 1/2) → |x|',
    '(y^3)^x → y^(3 × x)',
    'x^2',
  ],
  powerOfProduct: ['(-5ab)^3 → (-5)^3a^3b^3', '(m/6)^3 → (m^3)/6^3', '(xy)^(1/2)', '(-2)^2'],
  showFirstPower: ['8^10*8 → 8^10 × 8^1', '2^3*3'],
  combineNumberPowers: [
    '3^5*3^(-3) → 3^(5 + (-3)) → 3^2',
    '11^3/11^4 → 1/11^(4 - 3) → 1/11',
    '0^2/0^1',
    '2^3*3^2',
  ],
  moveNegativeNumberExponents: ['2^(-3) → 1/2^3', '(5x)^(-2) → 1/(5x)^2', 'x^(-2)'],
  moveNegativeExponents: ['3x^(-2) → 3/x^2', 'x/y^(-1) → xy', 'x^2'],
  zeroTerm: ['0x → 0', '0/x → 0', '2x'],
  multiplyTerms: ['(-6c^4)(-12c) → 72c^(4 + 1) → 72c^5', 'x*x → x^2', '6(3x) → 18x', 'x*3 → 3x', '3xy'],
  invertDivisor: ['(a/b)÷(c/d) → a/b × d/c', '6x÷2y → 6x/(2y)', 'x/y'],
  joinFractions: ['(2x/3)(y/x) → (2x × y)/(3x)', '(2/3)x'],
  reduceFraction: [
    '(8mn^10)/(64mn^4) → n^(10 - 4)/8 → (n^6)/8',
    '(x+1)/(2(1+x)) → 1/2',
    'x/(-2) → -x/2',
    '(x+2)/2',
  ],
  factorToCancel: ['(x^2-9)/(2x+6) → (x - 3)(x + 3)/(2(x + 3))', '(6x+9)/3 → 3(2x + 3)/3', '(x^2-9)/(x+1)'],
  signIntoNumerator: ['-(1+√5)/2 → (-1 - √5)/2', '-(x+1)/x'],
  addLikeFractions: ['x/(x+1)-2/(x+1) → (x - 2)/(x + 1)', 'x/2+y/2', '1/x+1/y'],
  addUnlikeFractions: ['1/x+2/y → y/(xy) + 2x/(xy) → (y + 2x)/(xy)', 'x/2+1/3', '1/√x+1'],
  doubleNegative: ['-(-3) → 3', '-3'],
  addNegative: ['x+(-3) → -3', 'x-3'],
  removeBrackets: ['(a+b)-(c-d) → a + b - c + d', '-(x-1) → -x + 1', '2(x+1)', '(-(x+1))/x'],
  combineLikeTerms: ['7y+2+y+13 → 8y + 15', 'xy+yx → 2xy', '2√3-5√3 → -3√3', 'x+0 → x', 'x+x^2', '√2+√3'],
  standardForm: ['y^3-9y+7y^2 → y^3 + 7y^2 - 9y', '8+2a-a^2'],
  realPartFirst: ['2i+1 → 1 + 2i', '1+2i'],
  distribute: [
    '3(x+4) → 3 × x + 3 × 4 → 3x + 12',
    '(x+2)(x-2) → x^2 - 2^2 → x^2 - 4',
    '(x+1)(y-2) → x × y - x × 2 + 1 × y - 1 × 2 → xy - 2x + y - 2',
    '1/((x+1)(x+2))',
    '√(x(x+1))',
  ],
  expandPower: ['(x-3)^2 → x^2 - 2 × x × 3 + 3^2 → x^2 - 6x + 9', '(x+1)^(1/2)', '1/(x+1)^2'],
  expandAtLast: ['3(5-√5)/20 → 3 × 5 - 3 × √5 → 15 - 3√5', '3(x+1)/x'],
  imaginaryRoot: ['√(-12) → i√12', '√(-1) → i', '√(-x)', 'cbrt(-8)'],
  perfectRoot: ['√49 → 7', 'cbrt(-8/27) → -2/3', '√0.25 → 0.5', '√8'],
  nestedRoot: ['√(√x) → root(4, x)', '√x'],
  rootOfFraction: ['√(3/5) → √(15/25) → √15/√25 → √15/5', '√(x/y^2) → √x/√(y^2) → √x/|y|', '√3'],
  simplifyRoot: [
    '√(50x^2) → √(25x^2 × 2) → 5|x|√2',
    '√(x^3) → √(x^2 × x) → x√x',
    'root(4,9) → √3',
    'cbrt(-2) → -root(3, 2)',
    '√6',
  ],
  factorRadicand: ['√(x^2+2x+1) → √((x + 1)^2)', '√(x^2-1)'],
  powerOfRoot: ['(√x)^2 → x', '(√2)^3 → √(2^3)', '(√x)^y'],
  powerToRoot: ['8^(2/3) → (root(3, 8))^2', '(xy)^(1/2) → √(xy)', 'x^(3/4)', '2^0.37'],
  rootToPower: ['√x*cbrt(x) → x^(1/2)', '√x*cbrt(y)'],
  nestedRootToPower: ['√(x√x) → (x × x^(1/2))^(1/2)', '√(2√2)'],
  multiplyRadicals: ['(6√3)(5√6) → 30√(3 × 6) → 30√18', '√x√x → (√x)^2', '√2*cbrt(3)'],
  multiplyUnlikeRadicals: ['√2*cbrt(2) → root(6, 2^3 × 2^2)', '√2*cbrt(3)'],
  divideRadicals: ['√50/√2 → √(50/2)', '√3/√2'],
  rationalizeMonomial: [
    '2/√3 → (2 × √3)/(√3 × √3) → (2 × √3)/3',
    '1/cbrt(2) → root(3, 4)/(root(3, 2) × root(3, 4)) → root(3, 4)/2',
    '√3/2',
  ],
  multiplyByConjugate: ['3/(5+√5) → 3(5 - √5)/((5 + √5)(5 - √5)) → 3(5 - √5)/20', '1/(1+cbrt(2))'],
  simplifyAbsoluteValue: [
    '|-3| → 3',
    '|1-√2| → -(1 - √2)',
    '|-2x^2y| → 2x^2|y|',
    '|3-4i| → √(3^2 + (-4)^2)',
    '|x-1|',
  ],
  mergeAbsoluteValues: ['|x|*|y| → |xy|', '|x^3|/|x| → |(x^3)/x|', '|x|/|y|'],
  undoLog: ['log(2,2^x) → x', 'e^(ln(5)) → 5', 'log(2,3^x)'],
  evaluateLog: ['log(2,8) → 3', 'log(9,1/27) → -3/2', 'ln(8)/ln(2) → 3', 'log(2,7)'],
  combineNumberLogs: ['log(2)+log(50) → log(2 × 50)', 'log(2)+log(3)'],
  evaluateTrigonometry: ['sin(30) → 1/2', 'cos(3pi/4) → -√2/2', 'tan(-45) → -1', 'sin(17)'],
};

describe.each(Object.entries(TABLES))('%s', (name, rows) => {
  it.each(rows)('%s', (row) => {
    const [input, ...lines] = row.split(' → ');
    expect(linesBy(name, input)).toEqual(lines);
  });
});

describe.each([
  ['findNoValue', ['5/0', '0^0', '0^(-1)', '√(-4)', '(-4)^(1/2)', 'log(0)', 'log(1,5)', '1 2/0'], 'cbrt(-8)'],
  ['findNoValueInConstant', ['√(1-√2)', 'ln(3-pi)'], '√(√2-1)'],
])('%s', (name, faulty, sound) => {
  it.each(faulty)('ends the working at %s', (text) =>
    expect(() => linesBy(name, text)).toThrow(/undefined|not a real/),
  );
  it(`leaves ${sound} alone`, () => expect(linesBy(name, sound)).toEqual([]));
});

it('has a table for every rule in use', () => {
  const tested = [...Object.keys(TABLES), 'findNoValue', 'findNoValueInConstant'].map((name) => rules[name]);
  expect(
    [...SIMPLIFYING, ...SCIENTIFIC]
      .flatMap((stage) => stage.rules.map(([rule]) => rule))
      .filter((rule) => !tested.includes(rule)),
  ).toEqual([]);
});
