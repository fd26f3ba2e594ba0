import { expect, it } from 'vitest';
import { answerTo, linesOf, wordsOf } from '../equations/support';

it.each([
  ['x/2+y/3=1; x/4-y/6=0', 'x = 1, y = 3/2'],
  ['0.3x+0.2y=1.3; 0.5x-0.1y=0', 'x = 1, y = 5'],
  ['3(x+y)=9; 2(x-y)=x+1', 'x = 7/3, y = 2/3'],
  ['2x=8; 3y=x+2', 'x = 4, y = 2'],
  ['x+y=1; 2x+2y=5', 'No solution'],
  ['y=2x+1; 4x-2y=-2', 'Infinitely many solutions'],
  ['x+y=3; y+z=5; x+z=4', 'x = 1, y = 2, z = 3'],
  ['x+y+z=1; x+y+z=2; x-y=0', 'No solution'],
  ['x+y+z=1; 2x+2y+2z=2; 3x+3y+3z=3', 'Infinitely many solutions'],
  ['x+y+z+w=10; x-y+z-w=-2; x+2y-z+w=6; 2x+y+z-w=3', 'w = 4, x = 1, y = 2, z = 3'],
  ['x^2+y^2=25; y=x+1', '(-4, -3) or (3, 4)'],
  ['x^2+y^2=25; x+y=10', 'No real solution'],
  ['x^2+y^2=25; x^2-y^2=7', '(-4, -3) or (-4, 3) or (4, -3) or (4, 3)'],
  ['xy=6; x+y=5', '(3, 2) or (2, 3)'],
  ['3/x+1/y=9; 1/x-2/y=-4', 'x = 1/2, y = 1/3'],
  ['6/(x+y)+1/(x-y)=2; 12/(x+y)-3/(x-y)=-1', 'x = 7/2, y = 5/2'],
  ['1/x+1/y=2; 1/x-1/y=2', 'No solution'],
])('%s gives %s by either method', (system, answer) => {
  const sorted = (text) => text.split(' or ').sort();
  for (const note of ['use substitution', 'use elimination'])
    expect(sorted(answerTo(system, note))).toEqual(sorted(answer));
});

it('eliminates the letter that takes least work', () => {
  expect(linesOf('3x+2y=7; 5x-2y=1')).toEqual([
    '8x = 8',
    'x = 1',
    '3(1) + 2y = 7',

    'y = 2',
    '3(1) + 2(2) = 7; 5(1) - 2(2) = 1',
  ]);
});

it('substitutes a letter that already stands alone', () => {
  expect(linesOf('y=2x; x+y=9').slice(0, 3)).toEqual(['x + 2x = 9', 'x = 3', 'y = 2(3)']);
});

it('subtracts equations with the same term', () => {
  expect(wordsOf('2x+y=6; x+y=1')).toContain('Subtract equation 2 from equation 1');
});

it('gives every solution of a dependent system', () => {
  expect(wordsOf('x+y+z=3; x-y=1; 2x+z=4')).toMatch(/can be any number, with . = .* and . = /);
});
