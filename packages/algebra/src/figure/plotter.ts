import {
  type Expression,
  type ExpressionOf,
  fraction,
  nodesOf,
  number,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { hasPi } from '../core/constants';
import { hasVariable } from '../core/shape';
import { rationalOf, toNumber } from '../solving/values';
import type { AngleUnit } from './axis';

/** Only the two sides of a relation take the height too. */
export type Plot = (x: number, y?: number) => number;

export interface Plotting {
  /** The letter that is the height. Any other is the distance across. */
  readonly up?: string;
  readonly radians?: boolean;
}

const RATIOS = {
  sin: Math.sin,
  cos: Math.cos,
  tan: Math.tan,
  sec: (angle: number) => 1 / Math.cos(angle),
  csc: (angle: number) => 1 / Math.sin(angle),
  cot: (angle: number) => 1 / Math.tan(angle),
};
const DEGREE = Math.PI / 180;

function oddPower(base: number, exponent: number, keepsSign: boolean): number {
  return (keepsSign ? Math.sign(base) : 1) * Math.abs(base) ** exponent;
}

function powerPlot(base: Plot, exponent: Expression, how: Plotting): Plot {
  const exact = rationalOf(exponent);
  if (!exact || exact.denominator % 2n === 0n) {
    const times = plotOf(exponent, how);
    return (x, y) => base(x, y) ** times(x, y);
  }
  const [size, keepsSign] = [exact.toNumber(), exact.numerator % 2n !== 0n];
  return (x, y) => oddPower(base(x, y), size, keepsSign);
}

function joined(
  a: Expression,
  b: Expression,
  how: Plotting,
  join: (first: number, second: number) => number,
): Plot {
  const [first, second] = [plotOf(a, how), plotOf(b, how)];
  return (x, y) => join(first(x, y), second(x, y));
}

export function angleUnitOf(tree: Statement, letter: string, how: Plotting): AngleUnit | undefined {
  const [angle] = nodesOf(tree).flatMap((node) =>
    node.kind === 'call' && node.name in RATIOS && variablesOf(node).includes(letter) ? node.argument : [],
  );
  return angle && (how.radians || hasPi(angle) ? 'radians' : 'degrees');
}

function callPlot({ name, argument }: ExpressionOf<'call'>, how: Plotting): Plot {
  const inner = plotOf(argument, how);
  const unit = how.radians || hasPi(argument) ? 1 : DEGREE;
  if (name === 'ln' || name === 'abs') return (x, y) => Math[name === 'ln' ? 'log' : name](inner(x, y));
  if (name === 'asin' || name === 'acos' || name === 'atan') return (x, y) => Math[name](inner(x, y)) / unit;
  return (x, y) => RATIOS[name](inner(x, y) * unit);
}

/** An expression in one variable as a quick function on doubles, good for drawing only. NaN where it has no value. */
export function plotOf(tree: Expression, how: Plotting = {}): Plot {
  if (!hasVariable(tree)) {
    const value = toNumber(tree);
    return () => value;
  }
  switch (tree.kind) {
    case 'variable':
      return tree.name === how.up ? (_, y) => y ?? NaN : (x) => x;
    case 'sum': {
      const terms = tree.terms.map((part) => plotOf(part, how));
      return (x, y) => terms.reduce((total, term) => total + term(x, y), 0);
    }
    case 'product': {
      const factors = tree.factors.map((part) => plotOf(part, how));
      return (x, y) => factors.reduce((total, factor) => total * factor(x, y), 1);
    }
    case 'negate':
    case 'percent': {
      const [operand, scale] = [plotOf(tree.operand, how), tree.kind === 'negate' ? -1 : 0.01];
      return (x, y) => scale * operand(x, y);
    }
    case 'fraction':
      return joined(tree.numerator, tree.denominator, how, (a, b) => a / b);
    case 'divide':
      return joined(tree.dividend, tree.divisor, how, (a, b) => a / b);
    case 'power':
      return powerPlot(plotOf(tree.base, how), tree.exponent, how);
    case 'root':
      return powerPlot(plotOf(tree.radicand, how), fraction(number(1), tree.index ?? number(2)), how);
    case 'log':
      return joined(tree.argument, tree.base ?? number(10), how, (a, base) =>
        base > 0 ? Math.log(a) / Math.log(base) : NaN,
      );
    case 'degrees':
      return plotOf(tree.operand, how);
    case 'call':
      return callPlot(tree, how);
    default:
      return () => NaN;
  }
}
