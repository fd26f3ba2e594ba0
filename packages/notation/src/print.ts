import {
  bracketsAfterSign,
  bracketsAsBase,
  bracketsAsDividend,
  bracketsAsDivisor,
  bracketsAsFactor,
  bracketsAsTerm,
  bracketsAfterSigma,
  bracketsBeforeSuffix,
  bringsOwnSign,
  SUFFIXES,
} from './grouping';
import { printRecurring } from './recurring';
import type { ConstantName, Expression, ExpressionOf, Joiner, List, Statement } from './tree';
import { nodesOf } from './walk';
import { spellsSomething } from './words';

export const CONSTANT_SIGNS: Readonly<Record<ConstantName, string>> = {
  pi: 'π',
  e: 'e',
  i: 'i',
  infinity: '∞',
};
const JOINERS: Readonly<Record<Joiner, string>> = {
  lines: '; ',
  comma: ', ',
  or: ' or ',
  and: ' and ',
  union: ' ∪ ',
};

const TIGHT_KINDS: readonly Expression['kind'][] = [
  'power',
  'root',
  'log',
  'call',
  'apply',
  'combination',
  'choose',
  'subscript',
  'factorial',
];

function bracketed(node: Expression, needed: boolean): string {
  return needed ? `(${print(node)})` : print(node);
}

function isSingle(node: Expression): boolean {
  return node.kind === 'number' || node.kind === 'variable' || node.kind === 'constant';
}

function isTight(node: Expression): boolean {
  return isSingle(node) || TIGHT_KINDS.includes(node.kind);
}

function printTerm(term: Expression, position: number): string {
  if (position > 0 && bringsOwnSign(term)) {
    return ` ${term.kind === 'negate' ? '-' : '±'} ${bracketed(term.operand, bracketsAfterSign(term.operand))}`;
  }
  return (position > 0 ? ' + ' : '') + bracketed(term, bracketsAsTerm(term, position));
}

function printProduct(product: ExpressionOf<'product'>): string {
  const factors = product.factors.map((factor, at) =>
    bracketed(factor, bracketsAsFactor(product, at, 'text')),
  );
  if (product.explicit) return factors.join(' × ');
  // √2x and 2^xy would each leave the reader unsure how far the root or exponent reaches.
  const closed = factors.map((factor, at) =>
    (factors[at + 1] ?? '√').startsWith('√') ? factor : factor.replace(/(√|\^(?=\D))([\w.π]+)$/, '$1($2)'),
  );
  const spaced = closed.reduce(
    (text, factor) => text + (/[A-Za-z]$/.test(text) && /^[A-Za-z]/.test(factor) ? ' ' : '') + factor,
  );
  const runsOfLetters = spaced.match(/[A-Za-z]+( [A-Za-z]+)+/g) ?? [];
  return runsOfLetters.some((run) => spellsSomething(run.replace(/ /g, ''))) ? spaced : closed.join('');
}

function printFraction({ numerator, denominator }: ExpressionOf<'fraction'>): string {
  const sideBySide =
    numerator.kind === 'product' &&
    !numerator.explicit &&
    numerator.factors.every(({ kind }) => kind !== 'fraction' && kind !== 'divide' && kind !== 'mixed');
  // x^2/3 is too easily read as a power of two thirds, and √3/2 is not.
  const top = bracketed(numerator, !isTight(numerator) && !sideBySide);
  return `${/\^[\w.π]+$/.test(top) ? `(${top})` : top}/${bracketed(denominator, !isTight(denominator))}`;
}

function printDivide({ dividend, divisor }: ExpressionOf<'divide'>): string {
  // In 6 ÷ 2π/3, the ÷ would take the 2 alone.
  const spills = divisor.kind === 'fraction' && divisor.numerator.kind === 'product';
  return `${bracketed(dividend, bracketsAsDividend(dividend))} ÷ ${bracketed(divisor, spills || bracketsAsDivisor(divisor))}`;
}

function printCall({ name, argument }: ExpressionOf<'call'>): string {
  const bars =
    name === 'abs' && !nodesOf(argument).some((node) => node.kind === 'call' && node.name === 'abs');
  return bars ? `|${print(argument)}|` : `${name.replace(/^a(?=sin|cos|tan)/, 'arc')}(${print(argument)})`;
}

function combinedNames({ names, operator }: ExpressionOf<'combination'>): string {
  return names.join({ '+': ' + ', '-': ' - ', '×': ' × ', '÷': '/', '∘': ' ∘ ' }[operator]);
}

function printList({ items, braces, continues }: List): string {
  const text = items.map(print).join(', ') + (continues ? ', …' : '');
  return items.length === 0 ? '∅' : braces ? `{${text}}` : text;
}

/** Plain text that `parse` reads back as the same tree, with brackets wherever a person could read it two ways. */
export function print(tree: Statement): string {
  switch (tree.kind) {
    case 'number':
      return tree.digits;
    case 'mixed':
      return `${tree.whole} ${tree.numerator}/${tree.denominator}`;
    case 'variable':
      return tree.name;
    case 'constant':
      return CONSTANT_SIGNS[tree.name];
    case 'sum':
      return tree.terms.map(printTerm).join('');
    case 'negate':
    case 'plusMinus':
      return (tree.kind === 'negate' ? '-' : '±') + bracketed(tree.operand, bracketsAfterSign(tree.operand));
    case 'product':
      return printProduct(tree);
    case 'fraction':
      return printFraction(tree);
    case 'divide':
      return printDivide(tree);
    case 'power':
      return `${bracketed(tree.base, bracketsAsBase(tree.base))}^${bracketed(tree.exponent, !isSingle(tree.exponent))}`;
    case 'root':
      if (tree.index) return `root(${print(tree.index)}, ${print(tree.radicand)})`;
      return `√${bracketed(tree.radicand, !isSingle(tree.radicand))}`;
    case 'log':
      return `log(${tree.base ? `${print(tree.base)}, ` : ''}${print(tree.argument)})`;
    case 'call':
      return printCall(tree);
    case 'percent':
    case 'factorial':
    case 'degrees':
      return bracketed(tree.operand, bracketsBeforeSuffix(tree.operand)) + SUFFIXES[tree.kind];
    case 'recurring':
      return printRecurring(tree);
    case 'subscript':
      return `${tree.name}_${bracketed(tree.index, !isSingle(tree.index))}`;
    case 'apply':
      return `${tree.name}${tree.inverse ? '⁻¹' : ''}(${tree.arguments.map(print).join(', ')})`;
    case 'combination':
      return `(${combinedNames(tree)})(${print(tree.argument)})`;
    case 'choose':
      return `${tree.counting === 'combinations' ? 'C' : 'P'}(${print(tree.n)}, ${print(tree.r)})`;
    case 'summation':
      return `Σ_(${tree.index} = ${print(tree.from)})^${bracketed(tree.to, !isSingle(tree.to))} ${bracketed(tree.term, bracketsAfterSigma(tree.term))}`;
    case 'piecewise':
      return `{${tree.pieces.map(({ value, condition }) => `${print(value)} if ${print(condition)}`).join('; ')}}`;
    case 'relation':
      return tree.sides.map((side, at) => (at > 0 ? ` ${tree.signs[at - 1]} ` : '') + print(side)).join('');
    case 'point':
      return `(${tree.coordinates.map(print).join(', ')})`;
    case 'interval':
      return `${tree.includesFrom ? '[' : '('}${print(tree.from)}, ${print(tree.to)}${tree.includesTo ? ']' : ')'}`;
    case 'list':
      return printList(tree);
    case 'ratio':
      return tree.terms.map(print).join(' : ');
    case 'compound':
      return tree.parts.map(print).join(JOINERS[tree.joiner]);
  }
}
