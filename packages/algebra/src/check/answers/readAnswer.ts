import {
  isExpression,
  mapChildren,
  negate,
  nodesOf,
  parse,
  type Expression,
  type Statement,
} from '@algebra-photo-solver/notation';
import { decimalOf, roundsTo, type Decimal } from '../numbers/rounding';
import type { Real } from '../numbers/real';
import { Undecided } from '../undecided';

export type Said = 'none' | 'infinite' | 'all' | 'prime' | 'not-real' | 'undefined' | 'true' | 'false';

export interface Answer {
  /** A verdict in words, such as "No solution". */
  readonly said: Said | null;
  readonly tree: Statement | null;
  /** The 2 of "x + 1 remainder 2". */
  readonly remainder: Expression | null;
  /** Decimals given beside the exact answer. */
  readonly approximations: readonly Decimal[];
  /** The whole answer is given as approximate, so a whole number may be a rounded one. */
  readonly isApproximate: boolean;
  readonly trailsOff: boolean;
}

const SAYINGS: readonly (readonly [Said, RegExp])[] = [
  ['not-real', /^(?:not (?:a )?real(?: number)?|no real (?:value|number)(?! solution))/i],
  [
    'none',
    /^(?:no (?:real )?(?:number )?(?:solution|root)s?|none|[∅Ø]|\{ ?\}|(?:the )?empty set|inconsistent|contradiction)/i,
  ],
  ['infinite', /^(?:infinitely many(?: solutions)?|(?:an )?infinite (?:number of )?solutions|dependent)/i],
  ['all', /^(?:(?:all|any|every) real(?: numbers?|s)?(?: [a-z]\b)?|ℝ|identity|always true)/i],
  [
    'prime',
    /^(?:prime|irreducible|(?:cannot|can['’]t) be factored|(?:does not|doesn['’]t) factor|not factorable)/i,
  ],
  ['undefined', /^undefined/i],
  ['true', /^true\b/i],
  ['false', /^false\b/i],
];

const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  [
    /^(?:(?:so|thus|therefore),? )?(?:(?:the )?(?:final )?(?:answers?|solutions?(?: set)?|roots?|result)(?: is| are| ?[:=]))? ?/i,
    '',
  ],
  [/^(?:there (?:is|are)|(?:it|the (?:equation|system|expression|polynomial|inequality)) (?:is|has)) /i, ''],
  [/ ?\([^()]*(?:extraneous|reject|double|repeated|multiplicity|twice)[^()]*\)/gi, ''],
  [/[,;.] [^,;]* (?:is|are) (?:an )?(?:extraneous|rejected)(?: solution| root)?/gi, ''],
  [/^[a-z] ?(?:∈ ?|= ?(?=\{)|(?:is|can be) (?=a))/i, ''],
  [/^\{ ?[a-z] ?(?:∈ ?ℝ ?)?[|:] ?(.*)\}$/i, '$1'],
  [
    /,? (?:except|but not)(?: for)? ([a-z] ?=)?([^,]+?)(?:,? (?:and|or) (?:[a-z] ?=)?([^,]+))?$/i,
    ', ≠$2, ≠$3',
  ],
  [/, ≠$/, ''],
  [/ \(((?:where |for |if )?[a-z] ?[≠>≥][^()]*)\)$/i, ', $1'],
  [/,? (?:where|for|if|provided(?: that)?|with) (?=[a-z] ?[≠>≥])/gi, ', '],
  [/\([a-z](?:, ?[a-z])+\) ?= ?|^\{(?= ?\(.*,.*\) ?\}$)|(?<=^\{ ?\(.*,.*\) ?)\}$/g, ''],
  [/, (or|and) /g, ' $1 '],
  [/\b([a-z])(?:[₁₂₃₄]|_[1-4])(?= ?[=≈].*\b\1(?:[₁₂₃₄]|_[1-4])? ?[=≈])/g, '$1'],
  [/([,;] ?|(?:or|and) )([a-z])(?:[₂₃₄]|_[2-4])(?= ?[=≈])/g, '$1$2'],
  [/\b(?:approximately|about|approx\.?) /gi, '≈ '],
  [/= ?≈/g, '≈'],
  [/\boo\b/g, '∞'],
  [/∩/g, ' and '],
  [/ only$/i, ''],
];

const DECIMAL = String.raw`[-−±]? ?\d+(?:\.\d+)?(?: ?× ?10\^\(?-?\d+\)?)?%?`;
const MORE = String.raw`(?: ?(?:,|or|and) (?:[a-z] ?≈ ?)?[-−±]?\d+\.\d+(?![\w√π]))*`;
const ENDS = String.raw`(?= ?(?:$|[,;]|or\b|and\b))`;
/** "≈ 1.41" after an exact value, but not the "x ≈ 1.41" that stands in place of one. */
const BESIDE_EXACT = new RegExp(
  String.raw`(^|[,;] ?|\b(?:or|and) )([a-z] ?)?≈|(?: ?\((?:[a-z] ?)?≈ ?(${DECIMAL}${MORE})\)| ?≈ ?(${DECIMAL}${MORE}))${ENDS}`,
  'gi',
);
const WITH_REMAINDER =
  /^(?:[Qq]uotient ?[:=]? ?)?(.*?[\w)²³])[,;]? (?:with )?(?:a )?(?:[Rr]emainder(?: of)? ?[:=]?|rem\.?|R(?= ?[\d(−-])|r(?= ?\d))([^=]+)$/;

export function treeOf(text: string, imaginary = false): Statement {
  const parsed = parse(text, { imaginary });
  if (!parsed.ok) throw new Undecided();
  return parsed.tree;
}

function withSign<Tree extends Statement>(tree: Tree, isMinus: boolean): Tree {
  const choose = (node: Expression): Expression => {
    if (node.kind !== 'plusMinus') return mapChildren(node, choose);
    return isMinus ? negate(node.operand) : node.operand;
  };
  return isExpression(tree) ? (choose(tree) as Tree) : mapChildren(tree, choose);
}

/** Both readings of a tree with ±; the tree alone if it has none. */
export function bothSigns<Tree extends Statement>(tree: Tree): Tree[] {
  const count = nodesOf(tree).filter((node) => node.kind === 'plusMinus').length;
  if (count > 1) throw new Undecided();
  return count === 0 ? [tree] : [withSign(tree, false), withSign(tree, true)];
}

function decimalsIn(list: string): Decimal[] {
  return list.split(/,|or|and/).flatMap((item) => {
    const tree = treeOf(item.replace(/^.*≈/, ''), false);
    return bothSigns(tree).flatMap((node) => (isExpression(node) ? (decimalOf(node, true) ?? []) : []));
  });
}

/** Reads a final answer in any of the ways that a book, a student or a model writes one. */
export function readAnswer(written: string, letters: readonly string[]): Answer {
  const plain = written
    .replace(/[^\S\n]+/g, ' ')
    .replace(/!=/g, '≠')
    .trim();
  const trailsOff = /\d(?:…|\.{3})/.test(plain);
  let text = RESPELLINGS.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    plain
      .replace(/…|\.{3}|\.$/g, '')
      .replace(/[XYZ]/g, (capital) => (letters.includes(capital) ? capital : capital.toLowerCase())),
  ).replace(/, ≠/g, `, ${letters[0] ?? 'x'} ≠`);

  const [said = null, saying] = SAYINGS.find(([, pattern]) => pattern.test(text)) ?? [];
  if (saying !== undefined) {
    // What follows the verdict matters only if it has maths in it.
    text = text
      .replace(saying, '')
      .replace(/^[^\d=≠<>≤≥]*$/, '')
      .replace(/^[ ,;:.]*(?:[a-z]{2,}[ ,:]+)*/i, '');
  }
  const approximations: Decimal[] = [];
  text = text.replace(
    BESIDE_EXACT,
    (match, start?: string, _letter?: string, bracketed?: string, bare?: string) => {
      if (start !== undefined) return match;
      approximations.push(...decimalsIn(bracketed ?? bare ?? ''));
      return '';
    },
  );
  const isApproximate = /^(?:[a-z] ?)?≈/i.test(text);
  text = text.replace(/^≈/, '').replace(/(^|[,;] ?|\b(?:or|and) )([a-z] ?)≈/gi, '$1$2=');

  const imaginary = !letters.includes('i');
  const [, quotient, rest] = WITH_REMAINDER.exec(text) ?? [];
  const remainder = rest === undefined ? null : treeOf(rest, imaginary);
  if (remainder !== null && !isExpression(remainder)) throw new Undecided();
  const tree = said !== null && text === '' ? null : treeOf(quotient ?? text, imaginary);
  return { said, tree, remainder, approximations, isApproximate, trailsOff };
}

/** The exact number that a decimal in the answer stands for, if it is one of these correctly rounded. */
export function roundedFrom(node: Expression, exact: readonly Real[], answer: Answer): Real | undefined {
  const decimal = decimalOf(node, answer.isApproximate);
  return decimal === null ? undefined : exact.find((value) => roundsTo(value, decimal, answer.trailsOff));
}

export function approximationsFit(answer: Answer, exact: readonly Real[]): boolean {
  return answer.approximations.every((decimal) =>
    exact.some((value) => roundsTo(value, decimal, answer.trailsOff)),
  );
}
