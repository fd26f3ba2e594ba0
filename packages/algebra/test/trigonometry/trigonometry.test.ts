import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { check, figureFor, solve } from '../../src';
import { declines, table } from '../table';

describe('equations', () =>
  table([
    ['Solve 2cos x = 1 for 0° ≤ x ≤ 360°', 'x = 60° or x = 300°', 'x = 60°'],
    ['Solve cos x = 1 for 0° ≤ x ≤ 360°', 'x = 0° or x = 360°', 'x = 0°'],
    ['Solve cos x = 1 on [0, 2π)', 'x = 0', 'x = 0 or x = 2π'],
    ['Solve 3sin x = -1 for -180° ≤ x ≤ 180°, to 1 decimal place', 'x ≈ -160.5° or x ≈ -19.5°', 'x ≈ -19.5°'],
    ['Solve tan(2x) = √3 on [0, π)', 'x = π/6 or x = 2π/3', 'x = π/6'],
    ['Solve cos(x + π/3) = -1/2 on [0, 2π)', 'x = π/3 or x = π', 'x = 2π/3 or x = 4π/3'],
    ['Solve 2cos^2 x + 3sin x = 3 on [0, 2π)', 'x = π/6 or x = π/2 or x = 5π/6', 'x = π/6 or x = 5π/6'],
    [
      'Solve sin 2x = cos x between 0 and 360 degrees',
      'x = 30° or x = 90° or x = 150° or x = 270°',
      'x = 30° or x = 150°',
    ],
    ['Solve sin x + cos x = 1 on [0, 2π)', 'x = 0 or x = π/2', 'x = 0 or x = π/2 or x = 3π/2'],
    ['Solve tan x cos x = 1 on [0, 2π)', 'No solution', 'x = π/2'],
    ['Solve sin x = 2 on [0, 2π)', 'No solution', 'x = π/2'],
    ['Find the principal solutions of cot x = -1', 'x = 3π/4 or x = 7π/4', 'x = 3π/4'],
    ['Find the angle to the nearest degree given tan B = 1.5', 'B ≈ 56°', 'B ≈ 34°'],
    ['Solve tan(2x) = 1 in radians', 'For any integer k: x = π/8 + πk/2', 'x = π/8 + πk'],
  ]));

describe('angles and values', () =>
  table([
    ['Convert 150 degrees to radians', '5π/6', '6π/5'],
    ['Convert 7π/4 to degrees', '315°', '135°'],
    ['Find the reference angle for 240°', '60°', '30°'],
    ['In which quadrant does the angle -200° lie?', 'Quadrant II', 'Quadrant III'],
    ['Find the angle between 0° and 360° that is coterminal to -110°', '250°', '610°'],
    ['Find the exact value of sin(7π/6)', '-1/2', '1/2'],
    ['tan(15°)', '2 - √3 ≈ 0.2679491924', '2 + √3'],
    ['tan(arcsin(-5/13))', '-5/12', '5/12'],
    ['arccos(cos(4π/3))', '2π/3 ≈ 2.094395102', '4π/3'],
    ['arctan(1) + π', '5π/4 ≈ 3.926990817', '45 + π'],
    ['Find arccos(cos(4π/3)) in degrees', '120°', '240°'],
    ['arccos(cos(4π/3)) to the nearest degree', '120°', '2'],
    ['arcsin(sin(150))', '30°', '150°'],
  ]));

describe('ratios', () =>
  table([
    ['If sin θ = 3/5 and θ is in Quadrant II, find tan θ', '-3/4', '3/4'],
    ['If cos θ = -3/5 and sin θ < 0, find sin(2θ)', '24/25', '-24/25'],
    ['If tan θ = 5/12 and π < θ < 3π/2, find sec θ', '-13/12', '13/12'],
    ['If 15cot A = 8, find sin A', 'sin A, for acute A: 15/17', '8/17'],
    ['The terminal side of θ passes through (-5, 12). Find cos θ.', '-5/13', '12/13'],
  ]));

describe('waves', () =>
  table([
    ['Find the amplitude of y = -3sin(2x) + 1', '3', '-3'],
    ['What is the period of f(x) = tan(πx/4)?', '4', '8'],
    ['Find the phase shift of y = 2cos(3x - π)', 'π/3', 'π'],
    ['Find the midline of y = 4 - 2cos(x)', 'y = 4', 'y = 2'],
    ['Find the range of y = 3sin(x) + 1', '[-2, 4]', '[-3, 3]'],
  ]));

declines([
  'Solve sin x = x/2 on [0, 2π)',
  'Solve sin^2 x + cos^2 x = 1 on [0, 2π)',
  'Solve sin(1000x) = 0 on [0, 2π)',
  'If sin θ = -3/5, find cos θ',
  'If sin θ = 5/3, find cos θ',
  'If sin θ = 3/5 and θ is in Quadrant III, find cos θ',
]);

it('marks the solutions where the two sides meet', () => {
  const { marks } = figureFor('Solve 2cos x = 1 for 0° ≤ x ≤ 360°', '');
  expect(marks.map(({ x }) => x)).toEqual([60, 300]);
});

it('lists the whole degrees that a search finds, and passes no list with one missing', () => {
  const values = { '1/2': 0.5, '-√3/2': -Math.sqrt(3) / 2, '0': 0, '-1': -1 };
  const equations = fc.tuple(
    fc.constantFrom('sin', 'cos'),
    fc.integer({ min: 1, max: 3 }),
    fc.constantFrom(0, 30, 90),
    fc.constantFrom(...Object.keys(values)),
  );
  fc.assert(
    fc.property(equations, ([name, times, shift, value]) => {
      const problem = `Solve ${name}(${times}x + ${shift}°) = ${value} for 0° ≤ x < 360°`;
      const found = Array.from({ length: 360 }, (_, x) => x)
        .filter((x) => Math.abs(Math[name](((times * x + shift) * Math.PI) / 180) - values[value]) < 1e-9)
        .map((x) => `x = ${x}°`);
      expect(solve(problem, '').finalAnswer).toBe(found.join(' or '));
      expect(check(problem, '', found.slice(1).join(' or ') || 'No solution')).toBe('wrong');
    }),
    { seed: 17, numRuns: 20 },
  );
});
