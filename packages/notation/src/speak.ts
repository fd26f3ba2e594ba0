import { bracketsAfterSign, bracketsAsDivisor, bringsOwnSign } from './grouping';
import type {
  ConstantName,
  Expression,
  ExpressionOf,
  FunctionName,
  Joiner,
  List,
  RelationSign,
  Statement,
} from './tree';
import { childrenOf } from './walk';

const CONSTANTS: Readonly<Record<ConstantName, string>> = { pi: 'pi', e: 'e', i: 'i', infinity: 'infinity' };
const FUNCTIONS: Readonly<Record<FunctionName, string>> = {
  sin: 'sine',
  cos: 'cosine',
  tan: 'tangent',
  sec: 'secant',
  csc: 'cosecant',
  cot: 'cotangent',
  asin: 'inverse sine',
  acos: 'inverse cosine',
  atan: 'inverse tangent',
  ln: 'natural logarithm',
  abs: 'absolute value',
};
const RELATIONS: Readonly<Record<RelationSign, string>> = {
  '=': 'equals',
  '≠': 'is not equal to',
  '<': 'is less than',
  '≤': 'is less than or equal to',
  '>': 'is greater than',
  '≥': 'is greater than or equal to',
  '≈': 'is approximately',
};
const JOINERS: Readonly<Record<Joiner, string>> = {
  lines: '; ',
  comma: ', ',
  or: ' or ',
  and: ' and ',
  union: ' union ',
};

const OPERATORS = { '+': 'plus', '-': 'minus', '×': 'times', '÷': 'over', '∘': 'composed with' };

/** Short enough that a listener needs no word on where it ends. */
function isBrief(node: Expression): boolean {
  return node.kind === 'negate' ? isBrief(node.operand) : childrenOf(node).length === 0;
}

function bracketed(node: Expression, needed: boolean): string {
  return needed ? `open bracket ${speak(node)} close bracket` : speak(node);
}

function ended(node: Expression, what: string): string {
  return isBrief(node) ? speak(node) : `${speak(node)}, end ${what}`;
}

function speakProduct({ factors, explicit }: ExpressionOf<'product'>): string {
  return factors
    .map((factor, at) => {
      const letter = factor.kind === 'power' ? factor.base : factor;
      const silent = at === 0 || (!explicit && (letter.kind === 'variable' || letter.kind === 'constant'));
      return (silent ? '' : 'times ') + bracketed(factor, factor.kind === 'sum' || factor.kind === 'divide');
    })
    .join(' ');
}

function speakPower({ base, exponent }: ExpressionOf<'power'>): string {
  const spoken = bracketed(base, childrenOf(base).length > 0);
  const raised = ended(exponent, 'power');
  if (raised === '2' || raised === '3') return `${spoken} ${raised === '2' ? 'squared' : 'cubed'}`;
  return `${spoken === '10' ? 'ten' : spoken} to the power ${raised}`;
}

function speakRoot({ index, radicand }: ExpressionOf<'root'>): string {
  const order = index ? speak(index) : '2';
  const name = order === '2' ? 'square root' : order === '3' ? 'cube root' : `root with index ${order}`;
  return `${name} of ${ended(radicand, 'root')}`;
}

function speakList({ items, braces, continues, ending, isSeries }: List): string {
  if (items.length === 0) return 'the empty set';
  const all = (parts: readonly Statement[]): string =>
    isSeries ? speak({ kind: 'sum', terms: parts as Expression[] }) : parts.map(speak).join(', ');
  const spoken = all(items) + (continues ? ', and so on' : '') + (ending ? ` to ${all(ending)}` : '');
  return braces ? `the set of ${spoken}, end set` : spoken;
}

/** Words for a screen reader: "minus 3 over 4", "cube root of 27". */
export function speak(tree: Statement): string {
  switch (tree.kind) {
    case 'number':
      return tree.digits;
    case 'mixed':
      return `${tree.whole} and ${tree.numerator} over ${tree.denominator}`;
    case 'variable':
      return tree.name.replace('_', ' sub ');
    case 'constant':
      return CONSTANTS[tree.name];
    case 'sum':
      return tree.terms
        .map(
          (term, at) =>
            (at > 0 && !bringsOwnSign(term) ? 'plus ' : '') + bracketed(term, term.kind === 'sum'),
        )
        .join(' ');
    case 'negate':
    case 'plusMinus':
      return `${tree.kind === 'negate' ? 'minus' : 'plus or minus'} ${bracketed(tree.operand, bracketsAfterSign(tree.operand))}`;
    case 'product':
      return speakProduct(tree);
    case 'fraction': {
      const spoken = `${speak(tree.numerator)} over ${speak(tree.denominator)}`;
      return isBrief(tree.numerator) && isBrief(tree.denominator)
        ? spoken
        : `the fraction ${spoken}, end fraction`;
    }
    case 'divide':
      return `${bracketed(tree.dividend, tree.dividend.kind === 'sum')} divided by ${bracketed(tree.divisor, bracketsAsDivisor(tree.divisor))}`;
    case 'power':
      return speakPower(tree);
    case 'root':
      return speakRoot(tree);
    case 'log':
      return `logarithm ${tree.base ? `base ${speak(tree.base)} ` : ''}of ${ended(tree.argument, 'logarithm')}`;
    case 'call':
      return `${FUNCTIONS[tree.name]} of ${ended(tree.argument, FUNCTIONS[tree.name])}`;
    case 'percent':
    case 'factorial':
    case 'degrees':
      return `${bracketed(tree.operand, !isBrief(tree.operand))} ${tree.kind}`;
    case 'recurring':
      return `${tree.digits}${tree.repeating} with ${[...tree.repeating].join(' ')} repeating`;
    case 'subscript':
      return `${tree.name} sub ${ended(tree.index, 'subscript')}`;
    case 'apply':
      return `${tree.name}${tree.inverse ? ' inverse' : ''} of ${tree.arguments.map((argument) => bracketed(argument, !isBrief(argument))).join(' and ')}`;
    case 'combination':
      return `${tree.names.join(` ${OPERATORS[tree.operator]} `)}, of ${bracketed(tree.argument, !isBrief(tree.argument))}`;
    case 'choose':
      return `${bracketed(tree.n, !isBrief(tree.n))} ${tree.counting === 'combinations' ? 'choose' : 'permute'} ${bracketed(tree.r, !isBrief(tree.r))}`;
    case 'summation':
      return `the sum from ${tree.index} equals ${speak(tree.from)} to ${speak(tree.to)} of ${ended(tree.term, 'sum')}`;
    case 'piecewise':
      return tree.pieces.map(({ value, condition }) => `${speak(value)} if ${speak(condition)}`).join('; ');
    case 'relation':
      return tree.sides
        .map((side, at) => (at > 0 ? `${RELATIONS[tree.signs[at - 1] ?? '=']} ` : '') + speak(side))
        .join(' ');
    case 'point':
      return `open bracket ${tree.coordinates.map(speak).join(', ')} close bracket`;
    case 'interval':
      return `the interval from ${speak(tree.from)}${tree.includesFrom ? ' included' : ''} to ${speak(tree.to)}${tree.includesTo ? ' included' : ''}`;
    case 'list':
      return speakList(tree);
    case 'ratio':
      return `the ratio ${tree.terms.map(speak).join(' to ')}`;
    case 'compound':
      return tree.parts.map(speak).join(JOINERS[tree.joiner]);
  }
}
