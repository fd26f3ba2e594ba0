import { describe, expect, it } from 'vitest';
import { contextFor, RelationLine } from '../../src/solving/line';
import { printStep } from '../../src/steps/printStep';
import { openAbsoluteValue, splitAbsoluteValue, splitAtCorners } from '../../src/solving/rules/absolute';
import { condenseLogarithms } from '../../src/solving/rules/condense';
import { clearDenominators, clearNumberFractions, crossMultiply } from '../../src/solving/rules/denominators';
import { isolateBlock } from '../../src/solving/rules/isolate';
import { bringPowerDown, changeBase, removeLogarithm } from '../../src/solving/rules/logarithm';
import { factorLeft, standardForm, zeroProduct } from '../../src/solving/rules/polynomial';
import { takeRoot } from '../../src/solving/rules/powers';
import {
  completeTheSquare,
  perfectSquareOnTheLeft,
  quadraticFormula,
} from '../../src/solving/rules/quadratic';
import { exponentsToRoots, negativeEvenRoot, removeRadical } from '../../src/solving/rules/radical';
import { substituteLetter } from '../../src/solving/rules/substitution';
import { tidySides, workOutNumbers, workOutRight } from '../../src/solving/rules/tidy';
import { equatePowers, separatePowers } from '../../src/solving/rules/unknownExponent';
import { unknownIsGone } from '../../src/solving/rules/verdict';
import { solveEquation } from '../../src/solving/solver';
import { asOneFraction } from '../../src/topics/inequalities/oneFraction';
import { read } from './support';

const substitution = (line) => substituteLetter(line, solveEquation);

/** Each row is a line and what the rule leaves of it; null where the rule must leave it alone. */
const TABLES = [
  [unknownIsGone, { '3=5': 'No solution', '2<5': 'All real numbers', 'x=5': null }],
  [workOutNumbers, { 'x+sqrt(16)=log(2,8)': 'x + 4 = 3', 'log(2,x)=log(2,8)': null }],
  [workOutRight, { 'abs(x)=3+4': '|x| = 7', '2^x=2^5': null, '3/x=6/8': null }],
  [tidySides, { '2(x+3)-x=1': 'x + 6 = 1', '(5-sqrt(x))^2=1': '25 - 10√x + x = 1', 'x/3+1=2': null }],
  [
    clearNumberFractions,
    { 'x/2+x/3=5': '3x + 2x = 30', '(x+1)/2=3': 'x + 1 = 6', 'x-2/3=5/6': null, '(3/4)x=6': null },
  ],
  [
    isolateBlock,
    {
      '5x-3=2x': '3x - 3 = 0',
      '2abs(x)+3=9': '2|x| = 6',
      '-3x<6': 'x > -2',
      '1<2x+1<5': '0 < 2x < 4',
      'ax+bx=c': 'x = c/(a + b)',
      'x^2+x=1': null,
      '1/x+1=2': null,
    },
  ],
  [
    takeRoot,
    {
      '(x-4)^2=28': 'x - 4 = 2√7 or x - 4 = -2√7',
      'x^3=-8': 'x = -2',
      'x^4=-1': 'No real solution',
      'x^2=x': null,
    },
  ],
  [zeroProduct, { '2x(x-3)^2=0': 'x = 0 or x - 3 = 0', 'x(x-1)=1': null, '3x=0': null }],
  [standardForm, { 'x^2=3x+4': 'x^2 - 3x - 4 = 0', '-2x^2+6x+8=0': 'x^2 - 3x - 4 = 0', 'x^2-3x-4=0': null }],
  [factorLeft, { 'x^2-9=0': '(x - 3)(x + 3) = 0', 'x^2+x-1=0': null, 'x^2-9=1': null }],
  [quadraticFormula, { 'x^2-2x-1=0': 'x = 1 + √2 or x = 1 - √2', 'x^2-2x+1=0': 'x = 1', 'x^3-2=0': null }],
  [completeTheSquare, { '2x^2+12x=4': 'x^2 + 6x = 2', 'x^2+6x=2': '(x + 3)^2 = 11', 'x^2=2': null }],
  [perfectSquareOnTheLeft, { '4x^2-12x+9=5': '(2x - 3)^2 = 5', '4x^2-11x+9=5': null }],
  [
    substitution,
    {
      'x^4-5x^2+4=0': 'x^2 = 4 or x^2 = 1',
      '4^x-3*2^x+2=0': '2^x = 2 or 2^x = 1',
      'x^4-4x^2=0': null,
      'x^2+x-2=0': null,
    },
  ],
  [crossMultiply, { '3/(x-6)=5/x': '3x = 5(x - 6)', 'x/(x-3)=3/(x-3)': null }],
  [clearDenominators, { '2/x+1/3=1/(x+1)': '6(x + 1) + x(x + 1) = 3x', 'x/2=3': null }],
  [exponentsToRoots, { 'x^(2/3)=4': '(root(3, x))^2 = 4', 'x^2=4': null }],
  [negativeEvenRoot, { 'sqrt(x)=-2': 'No solution', 'root(3,x)=-2': null }],
  [
    removeRadical,
    {
      'sqrt(x+5)+1=x': '√(x + 5) = x - 1',
      'sqrt(x+5)=x-1': 'x + 5 = (x - 1)^2',
      'x-2sqrt(x)=3': 'x - 3 = 2√x',
      'sqrt(2)x=1': null,
    },
  ],
  [
    splitAbsoluteValue,
    { 'abs(x-1)=5': 'x - 1 = 5 or x - 1 = -5', 'abs(x-1)=0': 'x - 1 = 0', 'abs(x)+1=5': null },
  ],
  [
    splitAtCorners,
    { 'abs(x)+abs(1-x)=3': '-x + (1 - x) = 3 or x + (1 - x) = 3 or x - (1 - x) = 3', 'abs(x)=3': null },
  ],
  [openAbsoluteValue, { 'abs(x-1)+2x=5': '|x - 1| = -2x + 5', 'x=5': null }],
  [
    equatePowers,
    {
      '4^x=8': '2x = 3',
      '2^x=3^(x+1)': 'x ln(2) = (x + 1)ln(3)',
      '10^(2x)=5': '2x = log(5)',
      '3^x=-2': 'No solution',
      '2^x+1=5': null,
    },
  ],
  [separatePowers, { '2^x-4^(x-1)=0': '2^x = 4^(x - 1)', '2^x-4=0': null }],
  [changeBase, { 'log(2,x)+log(4,x)=3': 'log(2, x) + (1/2)log(2, x) = 3', 'log(2,x)=log(3,x)': null }],
  [bringPowerDown, { 'ln(x)^2=ln(x^2)': '(ln(x))^2 = 2ln(x)', 'ln(x^2)=2': null }],
  [
    removeLogarithm,
    { 'log(2,x-1)=3': 'x - 1 = 2^3', 'ln(x+1)=ln(7)': 'x + 1 = 7', 'log(x)=1-log(x-3)': null },
  ],
  [
    condenseLogarithms,
    {
      'log(x)=1-log(x-3)': 'log(x) + log(x - 3) = 1',
      '2ln(x)=ln(9)': 'ln(x^2) = ln(9)',
      'ln(x)-ln(x+1)=1': 'ln(x/(x + 1)) = 1',
      '2ln(x)=4': null,
    },
  ],
  [
    asOneFraction,
    {
      '3x/(x-3)-1<0': '(2x + 3)/(x - 3) < 0',
      '(x^2-4)/(x-2)>0': '(x - 2)(x + 2)/(x - 2) > 0',
      '(x+1)/(x-2)>0': null,
    },
  ],
];

describe.each(TABLES.map(([rule, rows]) => [rule.name, rule, rows]))('%s', (_, rule, rows) => {
  it.each(Object.entries(rows))('%s becomes %s', (text, expected) => {
    const [tree, task] = read(text);
    const steps = rule(new RelationLine(tree, contextFor(tree, 'x', task)))?.steps;
    expect(steps ? printStep(steps.at(-1)).math : null).toBe(expected);
  });
});
