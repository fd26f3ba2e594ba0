import { expect, it } from 'vitest';
import { layout, parse, print, speak, splitProse } from '../src';

it.each([
  ['-3/4', 'minus 3 over 4'],
  ['³√27', 'cube root of 27'],
  ['1.5×10^-9', '1.5 times ten to the power minus 9'],
  [
    '2x^2-3(x+1)≥0',
    '2 x squared minus 3 times open bracket x plus 1 close bracket is greater than or equal to 0',
  ],
  ['(x+1)/2', 'the fraction x plus 1 over 2, end fraction'],
  ['√(x+1)+2', 'square root of x plus 1, end root plus 2'],
])('speaks %s', (text, spoken) => expect(speak(parse(text).tree)).toBe(spoken));

const sketch = (boxes) =>
  boxes
    .map((box) => {
      if (box.kind === 'text') return box.text;
      if (box.kind === 'brackets') return box.open + sketch(box.content) + box.close;
      const rows = Object.values(box).filter(Array.isArray);
      return `${box.kind}<${rows.map(sketch).join('|')}>`;
    })
    .join('');

it.each([
  ['(x+1)/(2y)', ['fraction<x+1|2y>']],
  ['f(x)=xy', ['f(x)=xy']],
  ['2*3', ['2×3']],
  ['x*2x', ['x·2x']],
  ['(1/2)x', ['fraction<1|2>x']],
  ['2(1/2)', ['2(fraction<1|2>)']],
  ['(1/2)^(n+1)', ['(fraction<1|2>)raised<n+1>']],
  ['root(3,x-1)', ['radical<3|x−1>']],
  ['log(2,x)=3; y=1', ['loglowered<2>(x)=3', 'y=1']],
])('lays out %s', (text, lines) => expect(layout(parse(text).tree).map(sketch)).toEqual(lines));

it('highlights a subtracted term with its sign', () => {
  const { tree } = parse('x-3');
  expect(sketch(layout(tree, new Set([tree.terms[1]]))[0])).toBe('xhighlight<−3>');
});

it.each([
  [
    'Subtract 3 from both sides to get the x term alone.',
    'Subtract 3 from both sides to get the «x» term alone.',
  ],
  ['Multiply by 2/3, then use x^2 - 4 = 0.', 'Multiply by «2/3», then use «x^2 - 4 = 0».'],
  ['Here a = 1, b = -5 and c = root(3, 2).', 'Here «a = 1», «b = -5» and «c = root(3, 2)».'],
  ['A two-digit number costs $1,200 or 1,500.', 'A two-digit number costs $1,200 or 1,500.'],
  ['Graph f(x) = {x if x < 1; 2 if x >= 1} now', 'Graph «f(x) = {x if x < 1; 2 if x ≥ 1}» now'],
  ['Use (a + b)(a - b) on it', 'Use «(a + b)(a - b)» on it'],
  ['Options (B) and (3), at 80 km/h, give m/n.', 'Options (B) and (3), at 80 km/h, give «m/n».'],
])('finds the maths in “%s”', (sentence, expected) => {
  const parts = splitProse(sentence).map((part) =>
    part.kind === 'words' ? part.text : `«${print(part.tree)}»`,
  );
  expect(parts.join('')).toBe(expected);
});
