import {
  type Expression,
  point,
  type Point,
  print,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Phrase, Term } from '@algebra-photo-solver/questions';
import type { Answer } from '../answers/answer';
import { ofKind, samePoints } from '../check/kit';
import { hasImaginary, isEquation } from '../core/shape';
import type { Givens } from '../topics/givens';
import type { Verdict } from '../types';
import { type Values, ZERO } from './maths';

export type Pair = readonly [Expression, Expression];

export const ORIGIN: Pair = [ZERO, ZERO];

/** (1, 2), or f(1) = 2. */
export function pairOf(tree: Statement | undefined): Pair | null {
  if (!tree || hasImaginary(tree)) return null;
  const [left, right] = isEquation(tree) ? tree.sides : [];
  const isValueAt = left?.kind === 'apply' && !left.inverse && variablesOf(tree).length === 0;
  const [x, y, z] = tree.kind === 'point' ? tree.coordinates : isValueAt ? [...left.arguments, right] : [];
  return x && y && !z ? [x, y] : null;
}

export function pairsIn(trees: readonly Statement[]): Pair[] {
  return trees
    .flatMap((tree) => (tree.kind === 'list' && !tree.continues ? tree.items : [tree]))
    .flatMap((tree) => {
      const pair = pairOf(tree);
      return pair ? [pair] : [];
    });
}

function isAllPairs(trees: readonly Statement[]): boolean {
  const items = trees.flatMap((tree) => (tree.kind === 'list' ? tree.items : [tree]));
  return items.length > 0 && pairsIn(trees).length === items.length;
}

/** The points in the groups that they were given in: those that stand alone, then those of each "through". */
export function takePointGroups(givens: Givens): Pair[][] {
  const alone = pairsIn(givens.takeWhere((given) => isAllPairs([given])));
  const through = takeFacts(givens, ['through'], ({ values }) => isAllPairs(values));
  const origin = givens.has('origin') ? [ORIGIN] : [];
  return [alone, ...through.map(({ values }) => pairsIn(values)), origin].filter(({ length }) => length > 0);
}

export function takePoints(givens: Givens): Pair[] {
  return takePointGroups(givens).flat();
}

export function takeFacts(givens: Givens, terms: readonly Term[], fits: (fact: Phrase) => boolean): Phrase[] {
  const facts = givens.question.facts.filter(
    (fact) => terms.includes(fact.term) && !givens.taken.has(fact) && fits(fact),
  );
  for (const fact of facts) givens.taken.add(fact);
  return facts;
}

/** Takes properties that are only spoken of, as in "use slopes" or "the form of the equation". */
export function takeMentions(givens: Givens, ...terms: readonly Term[]): boolean {
  return takeFacts(givens, terms, ({ values }) => values.length === 0).length > 0;
}

/** The value that a property is said to have. */
export function takeStated(givens: Givens, term: Term): Statement | null {
  const fact = givens.question.facts.find((each) => each.term === term && each.values.length === 1);
  if (fact) givens.taken.add(fact);
  return fact?.values[0] ?? null;
}

/** A, AB, L or l_1: what a book calls a point, a segment or a line. */
export function isName(tree: Statement): boolean {
  return /^(?:[A-Z]{1,4}|[Ll](?:_?\d)?)$/.test(print(tree));
}

export function isFixed(pairs: readonly Pair[]): boolean {
  return pairs.flat().every((coordinate) => variablesOf(coordinate).length === 0);
}

/** For a formula in x_1, y_1, x_2 and y_2. */
export function numbered(...pairs: readonly Pair[]): Values {
  return Object.fromEntries(
    pairs.flatMap(([x, y], at) => [
      [`x_${at + 1}`, x],
      [`y_${at + 1}`, y],
    ]),
  );
}

export function shownPoints(pairs: readonly Pair[]): { readonly all: readonly Point[] } {
  return { all: pairs.map((pair) => point(pair)) };
}

export function pointsAnswer(pairs: readonly Pair[]): Answer {
  return { kind: 'points', points: pairs.map((pair) => pair.map((exact) => ({ exact }))) };
}

export function arePoints(answer: Answer, truths: readonly Pair[], { conditions }: Givens): Verdict {
  return ofKind(answer, 'points', ({ points }) => samePoints(points, truths, conditions));
}
