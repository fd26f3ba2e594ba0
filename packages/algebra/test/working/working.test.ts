import { expect, it } from 'vitest';
import { solve } from '../../src';

const marked = (lines) => solve(lines.replaceAll(' | ', '\n'), 'check my work');
const markOf = (step) => step.mark ?? null;

it.each([
  '2x+3=11 | 2x=8 | x=4',
  '2x+3=11 | 2x=8 | x=8/2=4',
  '2x+3=11 | 2x=8 | 4=x | 2(4)+3=11',
  '2x+3=11 | Subtract 3 from both sides | 2x=8 | divide by 2 | x=4',
  'x/3+x/4=7 | LCD = 12 | 4x+3x=84 | x=12',
  '1/x+1/(x-1)=3/2 | LCD: 2x(x-1) | 2(x-1)+2x=3x(x-1) | x=2 or x=1/3',
  '1/4+1/6 | LCM of 4 and 6 is 12 | 3/12+2/12 | 5/12',
  'sqrt(x+2)=x | x+2=x^2 | x=2 or x=-1 (reject)',
  'x^2=9 | x=±3',
  'x^2=9 | x=±3 | {-3, 3}',
  '1-2x>=7 | -2x>=6 | x<=-3 | (-∞, -3]',
  'abs(x)>1 | (-∞, -1) ∪ (1, ∞)',
  '6/(x-2)=3 | x≠2 | 6=3(x-2) | x=4',
  'sqrt(x+2)=x | x+2=x^2 | x=2 or x=-1 | x≠-1',
  'x^2=2 | x=1.41 or x=-1.41',
  'x^2-5x+6=0 | (x-2)(x-3)=0 | x=2, x=3',
  'x^2-5x+6=0 | (x-2)(x-3)=0 | x-2=0 | x=2 | x-3=0 | x=3',
  'sqrt(x+2)=x | x+2=x^2 | x=2 or x=-1 | x=2',
  '-3<2x+1<5 | -4<2x<4 | -2<x<2',
  '2(x+3)-x | =2x+6-x | =6+x',
  '3x+2y=6 | 2y=6-3x | y=(6-3x)/2',
  'x^2=9 | x=+-3',
  'sqrt(3x+3)-sqrt(x+2)=1 | 2x=2sqrt(x+2) | x^2=x+2 | x=2 or x=-1 | x=2',
  'x^2-x-6>0 | x^2-x-6=0 | x=3 or x=-2 | x<-2 or x>3',
  'x^2-x-6>0 | (x-3)(x+2)=0 | x=3, x=-2 | x=0 | -6>0 | (-∞, -2) ∪ (3, ∞)',
  'abs(x-1)<3 | x-1<3 | x-1>-3 | -2<x<4',
  'abs(2x-1)>3 | 2x-1>3 | x>2 | 2x-1<-3 | x<-1',
  'abs(x-1)=x+3 | x-1=x+3 | -1=3 | x-1=-x-3 | x=-1',
  'sqrt(x+2)=x | x>=0 | x+2=x^2 | x=2',
  'sqrt(x+2)=x | x+2=x^2 | x=2 or x=-1 | sqrt(-1+2)=-1 | x=2',
  'sqrt(x+2)=x | x+2=x^2 | x=2 or x=-1 | x=-1 is extraneous',
  'sqrt(x-1)<2 | x>=1 | x-1<4 | x<5 | 1<=x<5',
  'x/(x-2)=2/(x-2) | x=2 | No solution',
  'x^2-5x+6=0 | a=1, b=-5, c=6 | D=b^2-4ac=25-24=1 | x=(-b±sqrt(D))/(2a) | x=(5±1)/2=3 or 2',
  'x^2+2x+5=0 | Δ=4-20=-16 | No real solutions',
  'x^2+2x+5=0 | x=(-2±sqrt(-16))/2 | x=-1±2i',
  'x^4-5x^2+4=0 | let u=x^2 | u^2-5u+4=0 | u=1 or u=4 | x=±1 or x=±2',
  'x^3+x=0 | x(x^2+1)=0 | x=0 | x^2+1=0 | x^2=-1',
  '2^x=10 | x=2.303/0.693 | x=3.32',
  'x^2+2x-1=0 | x=(-2±√8)/2 | x=(-2±2.83)/2 | x=0.415 or x=-2.415',
  '3x=10 | x=10/3 | ≈3.33',
  'sqrt(50) | =5sqrt(2) | ≈7.07',
  '(x^2-9)/(x+3) | =(x-3)(x+3)/(x+3) | =x-3, x≠-3',
  '2+3*4 | 3*4=12 | =2+12=14',
  'x^2-5x+6=0 | x=2, 3',
  'x^2-5x+6=0 | x=2 or 3',
  'x^2-6x+5=0 | x_1=1, x_2=5',
  '2x+3=11 | Step 1: 2x=8 | Step 2: x=4',
  '2x+3=11 | => 2x=8 | ∴ x=4',
  '5x+6=3x+6 | 5x=3x | 2x=0 | x=0',
  '2(x+3)=2x+5 | 2x+6=2x+5 | 6=5 | No solution',
  '2(x+1)=2x+2 | 2x+2=2x+2 | 0=0 | All real numbers',
  'x+y=10; x-y=2 | 2x=12 | x=6 | 6+y=10 | y=4',
  'y=x^2; y=x+2 | x^2=x+2 | x=2 or x=-1 | (2, 4), (-1, 1)',
  'x+y=3; x+y=4 | 0=1 | No solution',
  '3x+7=22 | -7 -7 | 3x=15 | ÷3 ÷3 | x=5',
  '3x+7=22 | 3x=15 (subtract 7) | x=5 divide both sides by 3',
  '3x+7=22 | Subtract 7 from both sides: 3x=15 | x=5 | LHS=3(5)+7=22=RHS',
  '3x+7=22 | =3x=15 | =x=5',
  '3x+7=22 | 3x=15 so x=5',
  '7x=22 | x=3.14 (2 d.p.)',
  '2x^2+7x+3=0 | a=2 b=7 c=3 | x=(-7±5)/4 | x=-1/2 & x=-3',
  '2x^2+7x+3=0 | x=(-b±√(b^2-4ac))/(2a) | x=(-7±5)/4 | either x=-1/2 or x=-3',
  'x^2-5x+6=0 | (x-2)(x-3) | x-2=0   x-3=0 | x1=2 | x2=3',
  'x^3-6x^2+11x-6=0 | x=1: 1-6+11-6=0 | (x-1)(x^2-5x+6)=0 | x=1, 2, 3',
  'x^4-5x^2+4=0 | u=x^2 | u^2-5u+4=0 | u=1 or u=4 | x=±1, ±2',
  '2^x=3^(x-1) | x ln2=(x-1)ln3 | x=ln(3)/(ln(3)-ln(2))',
  '4-3x<19 | -3x<15 | x>-5 (flip the sign) | {x: x>-5}',
  'P=2l+2w | P-2l=2w | (P-2l)/2=w',
  '2x+3y=12; x-y=1 | (2)×3: 3x-3y=3 ...(3) | (1)+(3): 5x=15 | x=3 | y=3-1 | =2',
  '3x+5x-2+7 | 3x+5x=8x | -2+7=5 | 8x+5',
])('%s is all correct', (lines) => {
  const { title, steps } = marked(lines);
  expect(title).toBe('Check my work: all correct');
  expect(steps.map(markOf)).toEqual([
    null,
    ...lines
      .split(' | ')
      .slice(1)
      .map(() => 'right'),
    null,
  ]);
});

it.each([
  ['2x+3=11 | 2x=14 | x=7', 2, 'sign slip with 3'],
  ['3(x+2)=12 | 3x+2=12 | x=10/3', 2, 'factor 3 was not distributed'],
  ['5-2(x+3)=7 | 5-2x+6=7 | x=2', 2, 'minus sign was not distributed'],
  ['-2x+1>7 | -2x>6 | x>-3', 3, 'not flipped'],
  ['2x+1>7 | 2x>6 | x<3', 3, 'points the wrong way'],
  ['1-2x>=7 | x<=-3 | (-∞, -3)', 3, 'same solutions'],
  ['6/(x-2)=3 | x≠4', 2, 'rules out'],
  ['x^2-7x+12=0 | (x-4)(x-4)=0', 2, 'multiplies out'],
  ['x^2=9 | x=3', 2, 'even root'],
  ['x^2=5x | x=5', 2, 'Dividing by x'],
  ['abs(x-1)=3 | x-1=3 | x=4', 2, 'absolute value gives two cases'],
  ['x^2-5x+6=0 | (x-6)(x+1)=0', 2, 'multiplies out to x^2 - 5x - 6'],
  ['(x-2)(x-3)=0 | x=-2 or x=-3', 2, 'sign slip'],
  ['sqrt(x+2)=x | x+2=x^2 | x=2 or x=-1', 3, 'extraneous'],
  ['sqrt(x+5)=x-1 | x+5=x^2+1', 2, 'term by term'],
  ['4x=12 | x=48', 2, 'wrong operation'],
  ['x/2+x/3=5 | 3x+2x=5', 2, '5 was not multiplied by 6'],
  ['2x+3=11 | 2x=9 | x=4.5', 2, 'Check the arithmetic'],
  ['2x+3=3x+3 | 3=3', 2, 'always true'],
  ['x^2=2 | x=1.42 or x=-1.42', 2, 'rounded'],
  ['2(x+3)=2x+5 | 2x+3=2x+5 | 3=5', 2, 'not distributed'],
  ['5x+6=3x+6 | 8x=0 | x=0', 2, 'sign slip'],
  ['x^2+4=0 | x^2=-5', 2, 'luck'],
  ['4x=1 | x=0.3', 2, 'not exact'],
  ['0.25x+0.1(x+4)=2.5 | 0.36x+0.4=2.5', 2, 'same solutions'],
  ['x^2-x-6=0 | (x-3)(x+2)=0 | x=3 | x=2', 4, 'sign slip'],
  ['x^2-5x+6=0 | D=25-24=2', 2, 'arithmetic'],
  ['x^2>4 | x>2', 2, 'only part'],
  ['abs(x-1)<3 | x-1<3 | x-1<-3', 3, ''],
  ['x^2-x-6>0 | x^2-x-6=0 | x=3 or x=-2 | -2<x<3', 4, ''],
  ['sqrt(x-1)<2 | x-1<4 | x<5', 3, 'not defined'],
  ['2x+3=11 | 2x=8 | No solution', 3, 'not where'],
  ['x+y=10; x-y=2 | 2x=8 | x=4', 2, 'equations above'],
  ['x+y=10; x-y=2 | x=6 | 6+y=10 | y=16', 4, 'sign slip'],
  ['2(x+3)+4x = 2x+3+4x = 6x+3', 2, 'not distributed'],
  ['(x^2-9)/(x+3) | =x-3, x≠3', 2, 'excluded'],
  ['0.5*0.5 | =0.3', 2, 'same value'],
  ['(x+3)^2 | =x^2+9', 2, 'term by term'],
  ['1/2+1/3 | =2/5', 2, 'denominators were added'],
  ['3x+2y=6 | 2y=6-3x | y=3-3x', 3, 'not divided by 2'],
  ['3x+7=22 | 3x=29 (add 7) | x=29/3', 2, 'sign slip'],
  ['3x+7=22 | 3x=22', 2, 'one side only'],
  ['3x+5x-2 | 3x+5x=15x', 2, 'arithmetic'],
  ['(x+1)/3=(x-1)/2 | 3(x+1)=2(x-1)', 2, 'cross-multiply'],
  ['(x-1)(x-2)=6 | x-1=6 or x-2=6', 2, 'only when it equals 0'],
  ['2x^2+7x+3=0 | x=(7±√(49-24))/4', 2, 'quadratic formula'],
  ['x^2=16 | x=8', 2, 'root'],
  ['sqrt(x+7)=3 | x+7=6', 2, 'square both'],
  ['log(x)+log(x-3)=1 | log(2x-3)=1', 2, 'product'],
  ['(x+1)/(x-2)>=2 | x+1>=2(x-2) | x<=5', 2, 'may be negative'],
  ['y=2x+1; y=7-x | x=2 | y=2(2)+1=6', 3, ''],
  ['(x+4)(x-2) | x^2-8', 2, 'middle terms'],
  ['(x^2)^3 | x^5', 2, 'multiply them'],
  ['(2x)^3 | 2x^3', 2, 'factor 2'],
  ['(x+6)/3 | x+2', 2, 'Only one term'],
  ['(x+2)/(x+4) | 2/4', 2, 'cancelled'],
  ['sqrt(x^2+9) | x+3', 2, 'term by term'],
  ['2+3*4 | 20', 2, 'before addition'],
  ['3x+2x | 5x^2', 2, 'exponent stays'],
  ['3x+2y | 5xy', 2, 'not like terms'],
  ['2^-3 | -8', 2, 'reciprocal'],
  ['1/2÷1/4 | 1/8', 2, 'reciprocal'],
])('%s has its first slip in line %i: %s', (lines, place, words) => {
  const { steps, slipLine } = marked(lines);
  expect(slipLine).toBe(place);
  expect(steps.map(markOf).indexOf('slip')).toBe(place - 1);
  expect(steps[place - 1].explanation).toContain(words);
});

it('goes on from the line before the slip', () => {
  const { steps, finalAnswer } = marked('3x+1=x+9 | 2x+1=9 | 2x=10 | x=5');
  expect(steps.slice(3, 6).map((step) => step.math)).toEqual(['2x + 1 = 9', '2x = 8', 'x = 4']);
  expect(finalAnswer).toBe('x = 4');
});

it('finishes working that stops early, and checks against the first line', () => {
  const { title, steps } = marked('sqrt(x+2)=x | x+2=x^2');
  expect(title).toBe('Check my work: correct so far');
  expect(steps.at(-1).math).toBe('x = 2');
});

it('says so where it cannot tell, and gives no slip line', () => {
  const { steps, slipLine } = marked('2x+3=11 | take three away | 2x=8 | x=4');
  expect([steps.slice(1, 4).map(markOf), slipLine]).toEqual([['unsure', 'right', 'right'], undefined]);
});

it('solves a problem that has no working under it', () => {
  expect(marked('7x+2=5x+8')).toMatchObject({ finalAnswer: 'x = 3', slipLine: undefined });
});

it.each([
  ['I got x=7, is that right?', 'slip'],
  ['my answer is 4.5', 'right'],
])('gives a verdict on "%s"', (note, mark) => {
  expect(solve('2x+2=11', note)).toMatchObject({
    finalAnswer: 'x = 9/2',
    steps: expect.arrayContaining([expect.objectContaining({ mark })]),
  });
});

it.each([
  ['x-2<-10 and x>-3 | x<-9 and x>-3', 2],
  ['x-2<-10 and x>-3 | x>-3 and x<-8 | No solution', 0],
  ['2/(x+2)+1/(x-2)=4/(x^2-4) | 2(x-2)+x+2=4 | 3x=-6', 3],
  ['2/(x+2)+1/(x-2)=4/(x^2-4) | 2(x-2)+x+2=4 | 3x=6 | x=2 | No solution', 0],
  ['log(2,x)+log(2,x-2)=3 | x(x-2)=8 | x=4 | x=-2 | x=4', 0],
])('judges each step where the solutions alone would hide a slip: %s', (lines, slipLine) => {
  expect(marked(lines).slipLine).toBe(slipLine);
});
