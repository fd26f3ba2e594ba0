/** A parsed calculation as the items that the keys would make, with only the brackets that matter. */
import { print, recurringValue, type Expression, type ExpressionOf } from '@algebra-photo-solver/notation';
import { Rational } from '../numbers/rational';
import { isNumberPart, kindOf, structure, type Row } from './entry';

const SUFFIXES = { percent: '%', factorial: '!', degrees: '°' } as const;
const LOOSE: readonly Expression['kind'][] = ['sum', 'negate', 'product', 'divide'];

function bracketed(node: Expression, needed: boolean): Row {
  return needed ? ['(', ...itemsOf(node), ')'] : itemsOf(node);
}

/** Boxes need no brackets of their own before a suffix: those are drawn for them. */
function operand(node: Expression): Row {
  return bracketed(node, LOOSE.includes(node.kind));
}

function afterSign(node: Expression): Row {
  return bracketed(node, node.kind === 'sum');
}

function term(node: Expression, position: number): Row {
  const bringsSign = position === 0 || (node.kind === 'negate' && !node.added);
  return bringsSign ? afterSign(node) : ['+', ...afterSign(node)];
}

function product({ factors, explicit }: ExpressionOf<'product'>): Row {
  return factors.flatMap((factor, at) => {
    const leads = at === 0 && (factor.kind === 'divide' || factor.kind === 'product');
    const isRun = explicit && factor.kind === 'product' && !factor.explicit;
    const items = leads || isRun ? itemsOf(factor) : operand(factor);
    if (at === 0) return items;
    if (explicit) return ['×', ...items];
    return isNumberPart(items[0]) || kindOf(items[0]) === 'fraction' ? ['(', ...items, ')'] : items;
  });
}

export function itemsOf(node: Expression): Row {
  switch (node.kind) {
    case 'number':
      return [...node.digits];
    case 'recurring': {
      const value = recurringValue(node);
      const { numerator, denominator } = Rational.of(value.numerator, value.denominator);
      return [structure('fraction', [...`${numerator}`], [...`${denominator}`])];
    }
    case 'mixed':
      return [...node.whole, structure('fraction', [...node.numerator], [...node.denominator])];
    case 'constant':
      return [node.name === 'pi' ? 'π' : node.name];
    case 'sum':
      return node.terms.flatMap(term);
    case 'negate':
      return ['-', ...afterSign(node.operand)];
    case 'product':
      return product(node);
    case 'divide':
      return [...afterSign(node.dividend), '÷', ...operand(node.divisor)];
    case 'fraction':
      return [structure('fraction', itemsOf(node.numerator), itemsOf(node.denominator))];
    case 'power':
      return [...operand(node.base), structure('power', itemsOf(node.exponent))];
    case 'root':
      return [
        node.index
          ? structure('root', itemsOf(node.index), itemsOf(node.radicand))
          : structure('sqrt', itemsOf(node.radicand)),
      ];
    case 'log':
      return [node.base ? structure('log', itemsOf(node.base)) : 'log(', ...itemsOf(node.argument), ')'];
    case 'call':
      if (node.name === 'abs') return [structure('abs', itemsOf(node.argument))];
      return [`${node.name}(`, ...itemsOf(node.argument), ')'];
    case 'percent':
    case 'factorial':
    case 'degrees':
      return [
        ...bracketed(node.operand, [...LOOSE, node.kind].includes(node.operand.kind)),
        SUFFIXES[node.kind],
      ];
    default:
      // Algebra's own nodes, which no calculation holds.
      return [print(node)];
  }
}
