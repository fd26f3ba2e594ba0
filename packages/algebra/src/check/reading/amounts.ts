import {
  type Expression,
  isExpression,
  type Relation,
  relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { AnswerOf, Value } from '../../answers/answer';
import { isExclusion } from '../claim';
import { Undecided } from '../undecided';
import { type Chain, chainOf, isChain, oneValueIn, valuesIn } from './chain';
import { itemsOf, treeIn, withSubject } from './text';
import { withoutUnit } from './units';
import { NO_SOLUTION } from './words';

/** A letter that no problem uses, to stand before a leading "≈". */
const SUBJECT = 'ω';
const WITH_REMAINDER =
  /^(?:[Qq]uotient ?[:=]? ?)?(.*?[\w)²³])[,;]? (?:with )?(?:a )?(?:[Rr]emainder(?: of)? ?[:=]?|rem\.?|R(?= ?[\d(−-])|r(?= ?\d))([^=]+)$/;

export function expressionIn(text: string, letters: readonly string[]): Expression {
  const tree = treeIn(text, letters);
  if (!isExpression(tree)) throw new Undecided();
  return tree;
}

/** The forms of a value, after any letter that only names it, as in "m = 2". */
function chainIn(item: Statement, letters: readonly string[]): Chain {
  if (isExpression(item)) return chainOf(item);
  if (item.kind !== 'relation' || !isChain(item)) throw new Undecided();
  const [first, ...rest] = item.sides;
  const isName =
    first?.kind === 'variable' && ![...letters, ...rest.flatMap(variablesOf)].includes(first.name);
  return isName ? { sides: rest, signs: item.signs } : { sides: item.sides, signs: ['=', ...item.signs] };
}

/** "x ≠ 2, 3" */
function exclusionsIn(items: readonly Statement[]): Relation[] {
  let subject: Expression | undefined;
  return items.map((item) => {
    if (subject && isExpression(item)) return relation(subject, '≠', item);
    if (item.kind !== 'relation' || !isExclusion(item)) throw new Undecided();
    subject = item.sides[0];
    return item;
  });
}

export function valueIn(tree: Statement, letters: readonly string[]): AnswerOf<'value'> {
  const [first = tree, ...remarks] = tree.kind === 'compound' ? itemsOf(tree) : [];
  return { kind: 'value', value: oneValueIn(chainIn(first, letters)), excluded: exclusionsIn(remarks) };
}

export function readValue(
  written: string,
  unit: string | undefined,
  letters: readonly string[],
): AnswerOf<'value'> {
  const text = unit ? withoutUnit(written, unit) : written;
  const [, quotient = text, rest] = WITH_REMAINDER.exec(text) ?? [];
  const read = valueIn(treeIn(withSubject(quotient.replace(/^= ?/, ''), SUBJECT), letters), letters);
  return { ...read, ...(unit && { unit }), ...(rest && { remainder: expressionIn(rest, letters) }) };
}

export function readList(text: string, isOrdered: boolean, letters: readonly string[]): Value[] {
  if (NO_SOLUTION.test(text)) return [];
  const tree = treeIn(withSubject(text, SUBJECT), letters);
  if (tree.kind === 'list' && tree.continues && !isOrdered) throw new Undecided();
  return itemsOf(tree).flatMap((item) => valuesIn(chainIn(item, letters)));
}

export function readRatio(text: string, letters: readonly string[]): readonly Expression[] {
  const tree = treeIn(text.replace(/ to /g, ':'), letters);
  if (tree.kind === 'fraction') return [tree.numerator, tree.denominator];
  if (tree.kind !== 'ratio') throw new Undecided();
  return tree.terms;
}
