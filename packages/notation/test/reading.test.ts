import { describe, expect, it } from 'vitest';
import { cleanText, parse, parseCalculation, print, readingsOf, recurringValue } from '../src';

const shown = (parsed) => (parsed.ok ? print(parsed.tree) : parsed.fault.message);
const tex = String.raw;

describe('one reading', () => {
  it.each([
    ['sqrt[3](8)', 'root(3, 8)'],
    ['sqrt[n]{x}=2', 'root(n, x) = 2'],
    ['ⁿ√x', 'root(n, x)'],
    ['sqrt[x+1]', '√(x + 1)'],
    ['0.(3)+1', '0.333… + 1'],
    ['0.5(6)+1', '0.5(6) + 1'],
    ['1.2727…', '1.272727…'],
    ['1/2%', '(1/2)%'],
    ['27/2%', '(27/2)%'],
    ['x/2%', 'x/(2%)'],
    ['2 000x=4 000', '2000x = 4000'],
    ['0.000 045x', '0.000045x'],
    ['1 000/8', '1000/8'],
    ['1 250 500.5', '1250500.5'],
    ['1 125/1000', '1 125/1000'],
    ['1\u202f200/4', '1200/4'],
    ['(100,200)', '(100, 200)'],
    ['[-100,200) U (300,400]', '[-100, 200) ∪ (300, 400]'],
    ['2(1,500)', '2(1500)'],
    ['(1,000, 2,500)', '(1000, 2500)'],
    ['2х+3у=11', '2x + 3y = 11'],
    ['xˆ2=9', 'x^2 = 9'],
    ['-2x+3=>7', '-2x + 3 ≥ 7'],
    ['x=>3 and x<7', 'x ≥ 3 and x < 7'],
    ['2x=8 => x=4', '2x = 8; x = 4'],
    ['2x=8 -> x=4', '2x = 8; x = 4'],
    ['⁶C₂ + abs x', 'C(6, 2) + |x|'],
    ['\\\\frac{1}{2}', '1/2'],
    [tex`\left\{\begin{array}{l}x+y=1\\x-y=3\end{array}\right.`, 'x + y = 1; x - y = 3'],
    ['₆C₂ + ₅P₂', 'C(6, 2) + P(5, 2)'],
    ['2C₁+C₂', '2C_1 + C_2'],
    ['3P_1=12', '3P_1 = 12'],
    ['h^2(3r-h)+f^2(f+1)', 'h^2(3r - h) + f^2(f + 1)'],
    ['ch(a+b)', 'ch(a + b)'],
    ['⇒ x=4', 'x = 4'],
    ['2×=8', '2x = 8'],
    ['2 × -3 = -6', '2 × (-3) = -6'],
    ['1.5E3', '1.5 × 10^3'],
    ['2e - 3', '2e - 3'],
    ['x=+-3', 'x = ±3'],
    ['5+-3', '5 + (-3)'],
    ['2.(x+1)=3.(x-1)', '2(x + 1) = 3(x - 1)'],
    ['tg(45)+lg 100+In(x)', 'tan(45) + log(100) + ln(x)'],
    ['3axy(x+1)', '3axy(x + 1)'],
    ['3/4x', '(3/4)x'],
    ['2/3(x+1)', '(2/3)(x + 1)'],
    ['(a+b)/2 h', '((a + b)/2)h'],
    ['x^2/4+y^2/9=1', '(x^2)/4 + (y^2)/9 = 1'],
    ['x + 1 / x - 2', 'x + 1/x - 2'],
    ['(x+1) / (x-2)', '(x + 1)/(x - 2)'],
    ['2³x', '2^(3)x'],
    ['**2x+3=11**', '2x + 3 = 11'],
    ['x**2 + y**2', 'x^2 + y^2'],
    ['`2*x*y`', '2 × x × y'],
    ['log\u2061(x)=2', 'log(x) = 2'],
    ['log_2\u2061〖8〗', 'log(2, 8)'],
    ['𝑠𝑖𝑛 𝑥', 'sin(x)'],
    ['x<sup>2</sup> &lt; 4', 'x^2 < 4'],
    [tex`\(\frac{x}{2}+1=4\)`, 'x/2 + 1 = 4'],
    [tex`\[\sqrt{x+1}=3\]`, '√(x + 1) = 3'],
    [tex`$x = \dfrac{-b \pm \sqrt{b^{2}-4ac}}{2a}$`, 'x = (-b ± √(b^2 - 4ac))/(2a)'],
    [tex`\frac12x + 2\frac{1}{3} - 2\frac{x}{3}`, '(1/2)x + 2 1/3 - 2(x/3)'],
    [tex`\frac{6x^2}{3}x \div \frac{1}{2}`, '((6x^2)/3)x ÷ 1/2'],
    [tex`\left(\frac{1}{2}\right)^{x+1} \le e^{2}x`, '(1/2)^(x + 1) ≤ e^(2)x'],
    [tex`8^{\frac{2}{3}} + 8^\frac13`, '8^(2/3) + 8^(1/3)'],
    [tex`\sqrt[3]{27}\cdot\log_{2}8`, 'root(3, 27) × log(2, 8)'],
    [tex`a\sin^{2} 30^\circ + \cos\frac{\pi}{3}`, 'a(sin(30°))^2 + cos(π/3)'],
    [tex`0.1\overline{6} + 1\,200 + 1{,}500 + 5\%`, '0.1666… + 1200 + 1500 + 5%'],
    [tex`\left| x \right| \geq 2 \text{ or } x \neq 1`, '|x| ≥ 2 or x ≠ 1'],
    [tex`\sum_{i=1}^{5} \binom{5}{i}`, 'Σ_(i = 1)^5 C(5, i)'],
    [tex`\begin{cases} x+y=3 \\ x-y=1 \end{cases}`, 'x + y = 3; x - y = 1'],
    [tex`\begin{aligned} x+y &= 3 \\ x-y &= 1 \end{aligned}`, 'x + y = 3; x - y = 1'],
    [
      tex`f(x)=\begin{cases} 1, & \text{if } x \le 0 \\ x & x>0 \end{cases}`,
      'f(x) = {1 if x ≤ 0; x if x > 0}',
    ],
  ])('%s is %s', (text, expected) => expect(shown(parse(text))).toBe(expected));

  it.each([
    ['sqrt[3]{8}', 'root(3, 8)'],
    [tex`\frac{1}{2}+\frac{1}{4}`, '1/2 + 1/4'],
    ['0.(3)*3', '0.333… × 3'],
    ['3 x 4', '3 × 4'],
    ['2 000+1', '2000 + 1'],
    ['|sin⁻¹(-1)|+3!%', '|arcsin(-1)| + (3!)%'],
  ])('on the calculator, %s is %s', (text, expected) => expect(shown(parseCalculation(text))).toBe(expected));

  it('takes a bracket as recurring digits where the words say so', () => {
    expect(recurringValue(parse('0.1(6)', { recurring: true }).tree)).toEqual({
      numerator: 15n,
      denominator: 90n,
    });
  });
});

describe('two readings', () => {
  it.each([
    ['6x^2/3x', '(6x^2)/(3x)', '((6x^2)/3)x'],
    ['12x^3y^2/4xy', '(12x^3y^2)/(4xy)', '((12x^3y^2)/4)xy'],
    ['1/x(x+1)', '1/(x(x + 1))', '(1/x)(x + 1)'],
    ['1/2√3', '1/(2√3)', '(1/2)√3'],
    ['x/2y+y/3x', 'x/(2y) + y/(3x)', '(x/2)y + (y/3)x'],
    ['x^2-9 / x+3', '(x^2 - 9)/(x + 3)', 'x^2 - 9/x + 3'],
    ['5 - x+1 / 2 = 3', '5 - (x + 1)/2 = 3', '5 - x + 1/2 = 3'],
    ['2^3x=64', '2^(3x) = 64', '2^(3)x = 64'],
    ['x^1/2', 'x^(1/2)', '(x^1)/2'],
    ['27^2/3', '27^(2/3)', '(27^2)/3'],
    ['4.(x-1)=8', '4 × (x - 1) = 8', 'x - 1 = 8'],
    ['1 200/4', '1200/4', '1 + 200/4'],
    ['12/20%', '12/(20%)', '(12/20)%'],
    ['2×+3=11', '2x + 3 = 11', '2 × 3 = 11'],
    ['1.5 e3', '1.5 × 10^3', '1.5e^3'],
    ['2e-3', '2 × 10^(-3)', '2e - 3'],
    ['2x2-8=0', '2x^2 - 8 = 0', '2 × 2 - 8 = 0'],
    ['2 x (3 + 4)', '2 × (3 + 4)', '2x(3 + 4)'],
    ['6C₂', 'C(6, 2)', '6 × C_2'],
    ['f^2(x)', '(f(x))^2', 'f(f(x))'],
    ['g³(2)', '(g(2))^3', 'g(g(g(2)))'],
    ['n!=120', 'n! = 120', 'n ≠ 120'],
    ['x=1+-√2', 'x = 1 ± √2', 'x = 1 - √2'],
  ])('%s is %s or %s', (text, ...expected) => {
    expect(parse(text).fault.code).toBe('ambiguous');
    expect(readingsOf(text).map((reading) => shown(parse(reading)))).toEqual(expected);
  });

  it('asks on the calculator too', () => {
    expect(parseCalculation('12 500/5').fault.readings).toEqual(['12500/5', '(12 + 500/5)']);
  });
});

it.each([
  ['floor(2.5)', 'no function called “floor”'],
  ['ceil(2.5)', 'no function called “ceil”'],
  ['sh(2x)', 'no function called “sh”'],
  ['Re(2+3i)', 'no function called “Re”'],
  ['log2 128', 'Two numbers'],
  [tex`\begin{pmatrix}a&b\end{pmatrix}`, 'pmatrix'],
  ['sqr(9)', 'no function called “sqr”'],
  [tex`\int x`, tex`“\int”`],
  ['3.14159...', 'dots leave'],
  ['1.7320508077…', 'dots leave'],
  ['dy/dx', 'Derivatives'],
  ['10 % 3', 'remainder'],
  ['①2x=4', '“①”'],
  [tex`\frac{1}{2`, 'bracket'],
])('%s has no reading: %s', (text, cause) => expect(parse(text).fault.message).toContain(cause));

it.each([
  ['  round\u00a0to  2\u200b places \r\n\r\n please', 'round to 2 places\nplease'],
  [tex`**Solve** $x^{2} = \frac{1}{4}$ for *x*.`, 'Solve x^2 = 1/4 for x.'],
  ['A pen costs $5 and a pad $3, or 20% more.', 'A pen costs $5 and a pad $3, or 20% more.'],
  [tex`Add 20% of $5 to \(\pi\)`, 'Add 20% of $5 to π'],
  ['• Solve — 2х − 1 = 3 000', 'Solve: 2x - 1 = 3000'],
  ['Решите 2х', 'Решите 2x'],
])('cleans %j', (text, expected) => expect(cleanText(text)).toBe(expected));
