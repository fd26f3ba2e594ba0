import { type Expression, fraction, number } from '@algebra-photo-solver/notation';
import { hasVariable } from '../core/shape';
import { rationalOf, toNumber } from '../solving/values';

export type Plot = (x: number) => number;

function oddPower(base: number, exponent: number, keepsSign: boolean): number {
  return (keepsSign ? Math.sign(base) : 1) * Math.abs(base) ** exponent;
}

function powerPlot(base: Plot, exponent: Expression): Plot {
  const exact = rationalOf(exponent);
  if (!exact || exact.denominator % 2n === 0n) {
    const times = plotOf(exponent);
    return (x) => base(x) ** times(x);
  }
  const [size, keepsSign] = [exact.toNumber(), exact.numerator % 2n !== 0n];
  return (x) => oddPower(base(x), size, keepsSign);
}

function joined(a: Expression, b: Expression, join: (first: number, second: number) => number): Plot {
  const [first, second] = [plotOf(a), plotOf(b)];
  return (x) => join(first(x), second(x));
}

/** An expression in one variable as a quick function on doubles, good for drawing only. NaN where it has no value. */
export function plotOf(tree: Expression): Plot {
  if (!hasVariable(tree)) {
    const value = toNumber(tree);
    return () => value;
  }
  switch (tree.kind) {
    case 'variable':
      return (x) => x;
    case 'sum': {
      const terms = tree.terms.map(plotOf);
      return (x) => terms.reduce((total, term) => total + term(x), 0);
    }
    case 'product': {
      const factors = tree.factors.map(plotOf);
      return (x) => factors.reduce((total, factor) => total * factor(x), 1);
    }
    case 'negate':
    case 'percent': {
      const [operand, scale] = [plotOf(tree.operand), tree.kind === 'negate' ? -1 : 0.01];
      return (x) => scale * operand(x);
    }
    case 'fraction':
      return joined(tree.numerator, tree.denominator, (a, b) => a / b);
    case 'divide':
      return joined(tree.dividend, tree.divisor, (a, b) => a / b);
    case 'power':
      return powerPlot(plotOf(tree.base), tree.exponent);
    case 'root':
      return powerPlot(plotOf(tree.radicand), fraction(number(1), tree.index ?? number(2)));
    case 'log':
      return joined(tree.argument, tree.base ?? number(10), (a, base) =>
        base > 0 ? Math.log(a) / Math.log(base) : NaN,
      );
    case 'call': {
      const [argument, apply] = [plotOf(tree.argument), tree.name === 'ln' ? Math.log : Math.abs];
      return tree.name === 'ln' || tree.name === 'abs' ? (x) => apply(argument(x)) : () => NaN;
    }
    default:
      return () => NaN;
  }
}
