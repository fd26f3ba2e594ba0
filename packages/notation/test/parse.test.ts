import { describe, expect, it } from 'vitest';
import { parse, parseCalculation, print, variablesOf } from '../src';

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
    ['sin²(30°)', '(sin(30°))^2'],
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
    ['g(f(2))', 'apply', 'g(f(2))'],
    ['f(x+1)', 'apply', 'f(x + 1)'],
    ['h(a+b)', 'product', 'h(a + b)'],
    ['f^-1(x)', 'apply', 'f⁻¹(x)'],
    ['(f+g)(x)', 'combination', '(f + g)(x)'],
    ['(fg)(2)', 'combination', '(f × g)(2)'],
    ['(f/g)(x)', 'combination', '(f/g)(x)'],
    ['(f o g)(x)', 'combination', '(f ∘ g)(x)'],
    ['P(x)=x^2; P(x+1)', 'compound', 'P(x) = x^2; P(x + 1)'],
    ['aₙ₋₁', 'subscript', 'a_(n - 1)'],
    ['(n+1)!', 'factorial', '(n + 1)!'],
    ['6C2', 'choose', 'C(6, 2)'],
    ['nPr(6,2)', 'choose', 'P(6, 2)'],
    ['∑_(i=1)^5 3i', 'summation', 'Σ_(i = 1)^5 3i'],
    ['Σ_(k=1)^n 2k+1', 'sum', 'Σ_(k = 1)^n 2k + 1'],
    ['{1, if x<=0; x if 0<x<2 or x>5}', 'piecewise', '{1 if x ≤ 0; x if 0 < x < 2 or x > 5}'],
    ['0.4777...', 'recurring', '0.4777…'],
    ['0.(3)', 'recurring', '0.333…'],
    ['0.1\u030742857\u0307', 'recurring', '0.142857142857…'],
    ['sin⁻¹(1)+arccos x+cot x', 'sum', 'arcsin(1) + arccos(x) + cot(x)'],
    ['(1,2)', 'point', '(1, 2)'],
    ['(1,∞)', 'interval', '(1, ∞)'],
    ['[1,2)', 'interval', '[1, 2)'],
    ['{(1,2),(3,4)}', 'list', '{(1, 2), (3, 4)}'],
    ['2,5,8,...', 'list', '2, 5, 8, …'],
    ['2, 5, ...., 47, 50', 'list', '2, 5, …, 47, 50'],
    ['{1, 1/2, …, 1/64}', 'list', '{1, 1/2, …, 1/64}'],
    ['1+2+3+...+100', 'list', '1 + 2 + 3 + … + 100'],
    ['8 - 4 + 2 - …', 'list', '8 - 4 + 2 + …'],
    ['{}', 'list', '∅'],
    ['{3}', 'list', '{3}'],
    ['2:3:4', 'ratio', '2 : 3 : 4'],
    ['3:4=x:12', 'relation', '3/4 = x/12'],
  ])('reads %s as a %s', (text, kind, printed) => {
    expect(reading(parse(text))).toBe(printed);
    expect(parse(text).tree.kind).toBe(kind);
    expect(parse(printed).tree.kind).toBe(kind);
  });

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
    ['sin π/2', 'brackets around'],
    ['|x+1', 'never closed'],
    ['(x+1]', 'does not match'],
    ['2x+', 'missing after'],
    ['', 'Nothing'],
  ])('refuses %s and names the cause', (text, cause) => {
    expect(parse(text).fault.message).toContain(cause);
  });

  it.each([
    ['(3+4i)(1-2i)', []],
    ['x = 2i or x = -2i', ['x']],
    ['2i+3=7', ['i']],
    ['A=P(1+i)^n', ['A', 'P', 'i', 'n']],
    ['Σ_(i=1)^n i', ['n']],
  ])('finds in %s the variables %j', (text, names) => expect(variablesOf(parse(text).tree)).toEqual(names));

  it('reads i and e as letters when asked', () => {
    expect(variablesOf(parse('e+i', { imaginary: false, euler: false }).tree)).toEqual(['e', 'i']);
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
