import { declines, table } from '../table';

table([
  [
    'If sin t = 3/5 and t is in quadrant II, find cos t, tan t and csc t',
    'cos(t): -4/5; tan(t): -3/4; csc t: 5/3',
    'cos(t): 4/5; tan(t): -3/4; csc t: 5/3',
  ],
  ['Simplify tan(x)sin(x) + cos(x)', 'sec(x)', 'csc(x)'],
  ['Simplify sin(-x)/cos(-x)', '-tan(x)', 'tan(x)'],
  ['Show that sin(2x)/(1 + cos(2x)) = tan(x)', 'True', 'False'],
  ['Prove that 1/(1 - sin(x)) + 1/(1 + sin(x)) = 2sec(x)^2', 'True', 'False'],
  ['Simplify cos(arcsin(x))', '√(1 - x^2)', '1 - x'],
]);

declines(['Prove that sin(2x) = 2sin(x)']);
