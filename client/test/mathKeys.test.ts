import { insertKey, withHyphensBack } from '../components/math/input/insertKey';
import { KEY_PAGES } from '../components/math/input/keys';

// Carets are shown as ‹›, around any selection.
test.each([
  ['2x‹›', 'Squared', '2x^2‹›'],
  ['1+‹›', 'Square root', '1+√(‹›)'],
  ['‹x+1›=3', 'Square root', '√(x+1)‹›=3'],
  ['√(9‹›)', 'Close bracket', '√(9)‹›'],
  ['√((9‹›)', 'Close bracket', '√((9)‹›)'],
  ['|x‹›|', 'Absolute value', '|x|‹›'],
  ['x‹+›1', 'Minus', 'x-‹›1'],
  ['1+‹›', 'Fraction', '1+(‹›)/()'],
  ['3‹›', 'Fraction', '3/(‹›)'],
  ['‹x+1›=3', 'Fraction', '(x+1)/(‹›)=3'],
  ['(x+1‹›)/()', 'Fraction', '(x+1)/(‹›)'],
  ['(x+1‹›)/()', 'Move on', '(x+1)/(‹›)'],
  ['root(3‹›, )', 'Move on', 'root(3, ‹›)'],
  ['x‹›', 'Move on', 'x‹›'],
  ['‹27›', 'Root of any index', 'root(‹›, 27)'],
  ['x‹›', 'Logarithm', 'x log(‹›)'],
])('in %s the %s key gives %s', (before, label, after) => {
  const selection = { start: before.indexOf('‹'), end: before.indexOf('›') - 1 };
  const key = KEY_PAGES.flat(2).find((candidate) => candidate.label === label);
  const { text, caret } = insertKey(before.replace(/[‹›]/g, ''), selection, key);
  expect(`${text.slice(0, caret)}‹›${text.slice(caret)}`).toBe(after);
});

test("an iPhone's long dash goes back to the two hyphens that were typed", () => {
  expect(withHyphensBack('1-5-3', '1-5—3')).toEqual({ text: '1-5--3', caret: 5 });
  expect(withHyphensBack('5-', '5-3')).toBeNull();
  expect(withHyphensBack('', 'Solve — 2x = 4')).toBeNull();
});
