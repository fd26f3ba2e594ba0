import { insertKey, MATH_KEYS } from '../pages/typed/insertKey';

// Carets are shown as ‹›, around any selection.
test.each([
  ['2x‹›', 'Squared', '2x^2‹›'],
  ['1+‹›', 'Square root', '1+√(‹›)'],
  ['‹x+1›=3', 'Square root', '√(x+1)‹›=3'],
  ['√(9‹›)', 'Close bracket', '√(9)‹›'],
  ['√((9‹›)', 'Close bracket', '√((9)‹›)'],
  ['|x‹›|', 'Absolute value', '|x|‹›'],
  ['x‹+›1', 'Minus', 'x-‹›1'],
])('in %s the %s key gives %s', (before, label, after) => {
  const selection = { start: before.indexOf('‹'), end: before.indexOf('›') - 1 };
  const key = MATH_KEYS.flat().find((candidate) => candidate.label === label);
  const { text, caret } = insertKey(before.replace(/[‹›]/g, ''), selection, key);
  expect(`${text.slice(0, caret)}‹›${text.slice(caret)}`).toBe(after);
});
