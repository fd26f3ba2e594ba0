import { table } from '../table';

table([
  ['Write an equation for the inverse of y = 4x - 12', 'f⁻¹(x) = (x + 12)/4', 'f⁻¹(x) = (x - 12)/4'],
  [
    'Write h(x) = √(2x + 6) as a composition of two functions',
    'f(x) = √x, g(x) = 2x + 6',
    'f(x) = 2x + 6, g(x) = √x',
  ],
  [
    'Describe the end behavior of f(x) = 3 - 2^x',
    'Left end approaches: 3; Right end: Falls to -∞',
    'Left end approaches: 0; Right end: Falls to -∞',
  ],
  ['Find the inverse of f(x) = x^2 + 6x, x ≥ -3', 'f⁻¹(x) = √(x + 9) - 3', 'f⁻¹(x) = √(x + 9) + 3'],
  ['Is y = ±√(4 - x) a function?', 'No', 'Yes'],
]);
