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
  opensWithMinusZero,
  isExponential,
  SUFFIXES,
} from './grouping';
import { printRecurring } from './recurring';
import type { ConstantName, Expression, ExpressionOf, Joiner, List, Statement } from './tree';
import { nodesOf } from './walk';
import { isUnknownFunction, spellsSomething } from './words';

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
  if (opensWithMinusZero(term, position)) return '-(0)';
  return (position > 0 ? ' + ' : '') + bracketed(term, bracketsAsTerm(term, position));
}

/** Square brackets, where round ones would make a function of the factor before: f[x + 1], h[2]. */
function passesForArgument(before: string, factor: string): boolean {
  if (/^(?:f|[fgh]\^\(-1\)|\([fgh](?:(?: [-+×÷] |\/|o)?[fgh])+\))$/.test(before))
    return factor.startsWith('(');
  return /^[gh]$/.test(before) && /^\((?:-?(?:[\d.…]+|[\d.]+\u0305.*|[A-Za-zα-ω])\)|[fgh]\()/.test(factor);
}

function printProduct(product: ExpressionOf<'product'>): string {
  const factors = product.factors.map((factor, at) =>
    bracketed(factor, bracketsAsFactor(product, at, 'text')),
  );
  if (product.explicit) return factors.join(' × ');
  // A number before one factor, as in 3x^2, can be read in one way only.
  if (factors.length === 2 && product.factors[0]?.kind === 'number') return `${factors[0]}${factors[1]}`;
  const closed = factors.map((text, at) => {
    const [factor, next] = [product.factors[at], product.factors[at + 1]];
    const own = passesForArgument(factors[at - 1] ?? '', text) ? squared(text) : text;
    // √2x, 2^xy and 2^3x would each leave the reader unsure how far the root or exponent reaches.
    if (factor?.kind === 'power' && isExponential(factor.base) && next?.kind === 'variable')
      return own.replace(/\^([\w.π]+)$/, '^($1)');
    return (factors[at + 1] ?? '√').startsWith('√') ? own : own.replace(/(√|\^(?=\D))([\w.π]+)$/, '$1($2)');
  });
  const spaced = closed.reduce(
    (text, factor) => text + (/[A-Za-z]$/.test(text) && /^[A-Za-z]/.test(factor) ? ' ' : '') + factor,
  );
  const isMisread = (run: string): boolean => {
    const letters = run.replace(/[ (]/g, '');
    return spellsSomething(letters) || (run.endsWith('(') && isUnknownFunction(letters));
  };
  return spaced.match(/[A-Za-z]+( [A-Za-z]+)+\(?/g)?.some(isMisread) ? spaced : closed.join('');
}

/** The text with its opening pair of brackets made square. */
function squared(text: string): string {
  let [depth, at] = [1, 0];
  while (depth > 0) depth += Number(text[++at] === '(') - Number(text[at] === ')');
  return `[${text.slice(1, at)}]${text.slice(at + 1)}`;
}

/** With a fraction slash where 1 200/4 could be read as 1200/4. */
function printMixed({ whole, numerator, denominator }: ExpressionOf<'mixed'>): string {
  const looksGrouped = numerator.length === 3 && Number(numerator) >= Number(denominator);
  return `${whole} ${numerator}${looksGrouped ? '⁄' : '/'}${denominator}`;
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

function printList({ items, braces, continues, ending = [], isSeries }: List): string {
  if (isSeries)
    return `${(items as Expression[]).map(printTerm).join('')} + …${ending.map((term) => printTerm(term, 1)).join('')}`;
  const text = [...items.map(print), ...(continues ? ['…'] : []), ...ending.map(print)].join(', ');
  return items.length === 0 ? '∅' : braces ? `{${text}}` : text;
}

/** Plain text that `parse` reads back as the same tree, with brackets wherever a person could read it two ways. */
export function print(tree: Statement): string {
  switch (tree.kind) {
    case 'number':
      return tree.digits;
    case 'mixed':
      return printMixed(tree);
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
      return bracketed(tree.operand, bracketsBeforeSuffix(tree)) + SUFFIXES[tree.kind];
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
