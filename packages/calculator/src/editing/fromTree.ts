/** A parsed calculation as the items that the keys would make. It keeps all brackets but those around a whole box. */
import { print, recurringValue, type Expression, type ExpressionOf } from '@algebra-photo-solver/notation';
import { Rational } from '../numbers/rational';
import { groupLength, isNumberPart, isOpener, kindOf, structure, type Row } from './entry';

const SUFFIXES = { percent: '%', factorial: '!', degrees: '°' } as const;
const LOOSE: readonly Expression['kind'][] = ['sum', 'negate', 'product', 'divide'];

class ItemMaker {
  constructor(private readonly text: string) {}

  bracketed(node: Expression, needed = false): Row {
    const written = node.span ? this.text.slice(node.span.start, node.span.end) : '';
    const isWrittenSo = isOpener(written[0]) && groupLength([...written]) === written.length;
    return needed || isWrittenSo ? ['(', ...this.bare(node), ')'] : this.bare(node);
  }

  /** Boxes need no brackets of their own before a suffix: those are drawn for them. */
  private operand(node: Expression): Row {
    return this.bracketed(node, LOOSE.includes(node.kind));
  }

  private afterSign(node: Expression): Row {
    return this.bracketed(node, node.kind === 'sum');
  }

  private term(node: Expression, position: number): Row {
    const bringsSign = position === 0 || (node.kind === 'negate' && !node.added);
    return bringsSign ? this.afterSign(node) : ['+', ...this.afterSign(node)];
  }

  private product({ factors, explicit }: ExpressionOf<'product'>): Row {
    return factors.flatMap((factor, at) => {
      const leads = at === 0 && (factor.kind === 'divide' || factor.kind === 'product');
      const isRun = explicit && factor.kind === 'product' && !factor.explicit;
      const items = leads || isRun ? this.bracketed(factor) : this.operand(factor);
      if (at === 0) return items;
      if (explicit) return ['×', ...items];
      return isNumberPart(items[0]) || kindOf(items[0]) === 'fraction' ? ['(', ...items, ')'] : items;
    });
  }

  private bare(node: Expression): Row {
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
        return node.terms.flatMap((term, at) => this.term(term, at));
      case 'negate':
        return ['-', ...this.afterSign(node.operand)];
      case 'product':
        return this.product(node);
      case 'divide':
        return [...this.afterSign(node.dividend), '÷', ...this.operand(node.divisor)];
      case 'fraction':
        return [structure('fraction', this.bare(node.numerator), this.bare(node.denominator))];
      case 'power':
        return [...this.operand(node.base), structure('power', this.bare(node.exponent))];
      case 'root':
        return [
          node.index
            ? structure('root', this.bare(node.index), this.bare(node.radicand))
            : structure('sqrt', this.bare(node.radicand)),
        ];
      case 'log':
        return [
          node.base ? structure('log', this.bare(node.base)) : 'log(',
          ...this.bare(node.argument),
          ')',
        ];
      case 'call':
        if (node.name === 'abs') return [structure('abs', this.bare(node.argument))];
        return [`${node.name}(`, ...this.bare(node.argument), ')'];
      case 'percent':
      case 'factorial':
      case 'degrees':
        return [
          ...this.bracketed(node.operand, [...LOOSE, node.kind].includes(node.operand.kind)),
          SUFFIXES[node.kind],
        ];
      default:
        // Algebra's own nodes, which no calculation holds.
        return [print(node)];
    }
  }
}

/** `text` is what the tree was parsed from. */
export function itemsOf(tree: Expression, text: string): Row {
  return new ItemMaker(text).bracketed(tree);
}
