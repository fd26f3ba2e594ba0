import { describe, expect, it } from 'vitest';
import { parse, parseCalculation, print } from '../src';

const reading = (parsed) =>
  parsed.ok ? print(parsed.tree) : `${parsed.fault.code}: ${parsed.fault.message}`;

describe('algebra', () => {
  it.each([
    ['2x+3=11', '2x + 3 = 11'],
    ['1/2x', '(1/2)x'],
    ['2x/3', '2x/3'],
    ['x^2/3', '(x^2)/3'],
    ['12x^3÷4x', '12x^3 ÷ (4x)'],
    ['12x÷-4x', '12x ÷ (-4x)'],
    ['6÷(2π/3)', '6 ÷ (2π/3)'],
    ['p i+b e log(x)', 'p i + b e log(x)'],
    ['x(2 1/2%)', 'x(2 1/2%)'],
    ['6÷2π', '(6 ÷ 2)π'],
    ['6÷2(1+2)', '(6 ÷ 2)(1 + 2)'],
    ['3 x 4', '3 × 4'],
    ['1/2 X 3/4', '1/2 × 3/4'],
    ['3 x - 4', '3x - 4'],
    ['5+(-3)', '5 + (-3)'],
    ['5--3', '5 - (-3)'],
    ['x² − 4 ⩽ ０', 'x^2 - 4 ≤ 0'],
    ['𝑥⁻¹+2ˣ⁺¹', 'x^(-1) + 2^(x + 1)'],
    ['2[x-{3+y}]', '2(x - (3 + y))'],
    ['2½+¾', '2 1/2 + 3/4'],
    ['33 1/3%', '33 1/3%'],
    ['1,000x=12,500.5', '1000x = 12500.5'],
    ['log(2,128)', 'log(2, 128)'],
    ['log(10,000)', 'log(10000)'],
    ['log₂8+log_3(x)+log2(y)', 'log(2, 8) + log(3, x) + log(2, y)'],
    ['log 2x+ln x^2', 'log(2x) + ln(x^2)'],
    ['sin²(30°)', '(sin(30))^2'],
    ['³√27+∜16+cbrt(8)', 'root(3, 27) + root(4, 16) + root(3, 8)'],
    ['x²√y', 'x^2√y'],
    ['√2x', '√(2)x'],
    ['2xsqrt(3)', '2x√3'],
    ['2|x-1||y|', '2|x - 1||y|'],
    ['||x|-1|', 'abs(|x| - 1)'],
    ['f(x)=a(x)+g (t)', 'f(x) = ax + g(t)'],
    ['v=u+at', 'v = u + at'],
    ['ax + by = c', 'ax + by = c'],
    ['A=h(b₁+b_2)/2', 'A = h(b_1 + b_2)/2'],
    ['x=1+/-√2', 'x = 1 ± √2'],
    ['x+y=3\r\n\r\nx-y=1\n', 'x + y = 3; x - y = 1'],
    ['-1<x<=3 OR x!=5', '-1 < x ≤ 3 or x ≠ 5'],
    ['(-inf,2]U(3,∞)', '(-∞, 2] ∪ (3, ∞)'],
    ['x=1,y=2', 'x = 1, y = 2'],
  ])('reads %s as %s', (text, expected) => expect(reading(parse(text))).toBe(expected));

  it.each([
    ['1,5+x', 'comma'],
    ['2(1,5+x)', 'comma'],
    ['x2+1', 'x^2 for a power'],
    ['2³√8', 'power or the index'],
    ['No solution', '“No”'],
    ['20% of 50', '“of”'],
    ['Expand', '“Expand”'],
    ['since', '“since”'],
    ['cost=5x', '“cost”'],
    ['cot(x)', '“cot”'],
    ['asin(1)', '“asin”'],
    ['sin^-1(1)', 'cannot follow'],
    ['sin π/2', 'brackets around'],
    ['|x+1', 'never closed'],
    ['(x+1]', 'does not match'],
    ['2x+', 'missing after'],
    ['', 'Nothing'],
  ])('refuses %s and names the cause', (text, cause) => {
    expect(parse(text).fault.message).toContain(cause);
  });

  it('reads i as imaginary only when asked', () => {
    expect(parse('i').tree.kind).toBe('variable');
    expect(parse('i', { imaginary: true }).tree.kind).toBe('constant');
  });
});

describe('calculations', () => {
  it.each([
    ['1/2÷1/4', '1/2 ÷ 1/4'],
    ['3/2^2', '3/2^2'],
    ['2^3^2', '2^(3^2)'],
    ['2^-2(1)', '2^(-2)(1)'],
    ['√4^2', '(√4)^2'],
    ['10÷-8(7)', '(10 ÷ (-8))(7)'],
    ['2e3', '2e(3)'],
    [' SQRT( .5 ) * 5. Pi', '√0.5 × 5π'],
    ['-1 1/2', '-1 1/2'],
  ])('reads %s as %s', (text, expected) => expect(reading(parseCalculation(text))).toBe(expected));

  it.each([
    ['(2+', 'brackets', 0],
    ['1+2)#', 'brackets', 3],
    ['1.2.3', 'form', 0],
    ['1+2 3', 'form', 2],
    ['2^2 1/2', 'form', 2],
    ['2×x', 'form', 2],
    ['1E5', 'form', 1],
    ['root(3,8,2)', 'form', 8],
  ])('marks %s as a fault of %s at %i', (text, code, start) => {
    expect(parseCalculation(text).fault).toMatchObject({ code, span: { start } });
  });

  it.each([
    (depth) => `${'('.repeat(depth)}1${')'.repeat(depth)}`,
    (depth) => `${'√('.repeat(depth)}1${')'.repeat(depth)}`,
    (depth) => `${'-'.repeat(depth)}1`,
    (depth) => `${'1^'.repeat(depth)}1`,
  ])('takes 100 levels of nesting and no more (%#)', (nest) => {
    expect(parseCalculation(nest(100)).ok).toBe(true);
    expect(parseCalculation(nest(101)).fault.code).toBe('limit');
  });

  it('takes 1,000 characters and no more', () => {
    expect(parseCalculation('1'.repeat(1000)).ok).toBe(true);
    expect(parseCalculation('1'.repeat(1001)).fault.code).toBe('limit');
  });
});
