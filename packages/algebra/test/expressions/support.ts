import { parse, print } from '@algebra-photo-solver/notation';
import { simplifySteps } from '../../src/simplifying/simplify';

export function tree(text, imaginary = false) {
  const parsed = parse(text, { imaginary });
  if (!parsed.ok) throw new Error(`${text}: ${parsed.fault.message}`);
  return parsed.tree;
}

/** The lines of working for an expression, as text. */
export function linesFor(text, options = {}) {
  return simplifySteps(tree(text, options.complex), options).map(({ shown }) => print(shown));
}

function realPower(base, exponent) {
  if (base === 0 && exponent <= 0) return NaN;
  if (base >= 0) return base ** exponent;
  const odd = [1, 3, 5, 9, 15, 27, 81].find(
    (by) => Math.abs(exponent * by - Math.round(exponent * by)) < 1e-9,
  );
  return odd ? (-base) ** exponent * (Math.round(exponent * odd) % 2 === 0 ? 1 : -1) : NaN;
}

/** Rounding must not hide a zero, or a division by it would go unnoticed. */
function snappedSum(terms) {
  const total = terms.reduce((a, b) => a + b);
  return Math.abs(total) < 1e-11 * Math.max(...terms.map(Math.abs)) ? 0 : total;
}

/** A value in doubles, worked out without any of the code under test. NaN where there is no real value. */
export function valueAt(node, point) {
  const at = (child) => valueAt(child, point);
  const over = (top, bottom) => (bottom === 0 ? NaN : top / bottom);
  switch (node.kind) {
    case 'number':
      return Number(node.digits);
    case 'mixed':
      return Number(node.whole) + over(Number(node.numerator), Number(node.denominator));
    case 'variable':
      return point[node.name];
    case 'constant':
      return node.name === 'pi' ? Math.PI : Math.E;
    case 'sum':
      return snappedSum(node.terms.map(at));
    case 'product':
      return node.factors.map(at).reduce((a, b) => a * b);
    case 'negate':
      return -at(node.operand);
    case 'percent':
      return at(node.operand) / 100;
    case 'fraction':
      return over(at(node.numerator), at(node.denominator));
    case 'divide':
      return over(at(node.dividend), at(node.divisor));
    case 'power':
      return Number.isNaN(at(node.base)) ? NaN : realPower(at(node.base), at(node.exponent));
    case 'root':
      return realPower(at(node.radicand), 1 / (node.index ? at(node.index) : 2));
    case 'call':
      return Math.abs(at(node.argument));
    default:
      throw new Error(`No value for ${node.kind}`);
  }
}
