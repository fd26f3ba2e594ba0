import {
  compound,
  type Expression,
  isExpression,
  mapChildren,
  type Statement,
  subscriptsAsVariables,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer, Value } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { hasImaginary } from '../../core/shape';
import { boundsOf, type Claim, claimOf, EVERYTHING, isExclusion, isListOfValues, regionOf } from '../claim';
import { isExcludedBy } from '../exclusions';
import { realValue } from '../numbers/evaluate';
import { PLAIN, sampled } from '../numbers/samples';
import { samplesBetween } from '../solutions/region';
import { Refuted, Undecided } from '../undecided';
import { itemsOf, treeIn, withSubject } from './text';
import { ALL_NUMBERS, NO_SOLUTION } from './words';

const REJECTED = '(?:is |are )?(?:an )?(?:extraneous|reject(?:ed)?)(?: solutions?| roots?)?';
const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/^[a-z] ?(?:∈ ?|= ?(?=\{)|(?:is|can be) (?=a))/i, ''],
  [/^\{ ?[a-z] ?(?:∈ ?ℝ ?)?[|:] ?(.*)\}$/i, '$1'],
  [new RegExp(String.raw`(?:[,;.] | ?\()(?:[a-z] ?= ?)?([^,;=]+?) ${REJECTED}\)?$`, 'i'), ', ≠ $1'],
  [new RegExp(String.raw`([^,;= ][^,;=]*?) \(${REJECTED}\)$`, 'i'), '$1, ≠ $1'],
  [/,? (?:except|but not)(?: for)? (?:[a-z] ?=)?([^,]+?) (?:and|or) (?:[a-z] ?=)?([^,]+)$/i, ', ≠ $1, ≠ $2'],
  [/,? (?:except|but not)(?: for)? (?:[a-z] ?=)?/i, ', ≠ '],
];

/** x₁ and x₂ are the two values of x. */
export function withoutIndices<Tree extends Statement>(tree: Tree, letters: readonly string[]): Tree {
  const rename = (node: Expression): Expression => {
    if (node.kind !== 'variable') return mapChildren(node, rename);
    const bare = node.name.replace(/_\d$/, '');
    return !letters.includes(node.name) && letters.includes(bare) ? variable(bare) : node;
  };
  const named = subscriptsAsVariables(tree);
  return isExpression(named) ? (rename(named) as Tree) : mapChildren(named, rename);
}

function subjectOf(tree: Statement): string {
  const [first] = itemsOf(tree);
  const side = first?.kind === 'relation' ? first.sides.find((each) => each.kind === 'variable') : undefined;
  if (!side) throw new Undecided();
  return side.name;
}

function rootsAnswer(unknown: string, values: readonly Value[]): Answer {
  const complex = values.filter((value) => hasImaginary(treeOf(value)));
  return { kind: 'roots', unknown, roots: values.filter((value) => !complex.includes(value)), complex };
}

function answerFor(claim: Claim, unknown: string): Answer {
  const bounds = boundsOf(claim);
  const ends = bounds.map(({ end }) => end);
  if (isListOfValues(claim)) return rootsAnswer(unknown, ends);
  const place = sampled(PLAIN, [...new Set(ends.flatMap((end) => variablesOf(treeOf(end))))], 0);
  const values = new Map(ends.map((end) => [end, realValue(treeOf(end), place)]));
  if ([...values.values()].includes(null)) throw new Undecided();
  const { points, has } = regionOf(claim, (end) => values.get(end) ?? null);
  const written = points.flatMap((point) => ends.find((end) => values.get(end)?.equals(point)) ?? []);
  const [at, between] = [points.map(has), samplesBetween(points).map(has)];
  if (!between.includes(true))
    return rootsAnswer(
      unknown,
      written.filter((_, index) => at[index]),
    );
  if (ends.some((end) => end.decimal)) throw new Undecided();
  return { kind: 'region', unknown, region: { points: written.map(treeOf), at, between } };
}

/** Roots or a region of one unknown. An empty `unknown` is whichever letter the statement is solved for. */
export function solutionsIn(tree: Statement, unknown: string): Answer {
  const letter = unknown || subjectOf(tree);
  const parts = tree.kind === 'compound' && tree.joiner === 'comma' ? tree.parts : [tree];
  // "y = x/(1 + x), x ≠ -1" also says where the formula has no value.
  const remarks = parts.filter((part) => isExclusion(part) && !variablesOf(part).includes(letter));
  if (remarks.length === parts.length) throw new Refuted();
  const claim = claimOf(
    compound(
      'comma',
      parts.filter((part) => !remarks.includes(part)),
    ),
    letter,
  );
  const ends = boundsOf(claim).map(({ end }) => treeOf(end));
  const isTrue = (remark: Statement): boolean =>
    remark.kind === 'relation' && isExcludedBy(remark, ends, PLAIN);
  if (!remarks.flatMap(itemsOf).every(isTrue)) throw new Undecided();
  return answerFor(claim, letter);
}

export function readSolutions(written: string, unknown: string, letters: readonly string[]): Answer {
  const letter = unknown || letters[0] || 'x';
  const read = (text: string): Answer =>
    solutionsIn(withoutIndices(treeIn(withSubject(text, letter), letters), letters), unknown);
  const [, real, rest] =
    /^(no real [a-z ]+|.*(?=; complex))[;,:.] (?:complex[a-z ]*: ?)?(.+)$/i.exec(written) ?? [];
  if (real !== undefined && rest !== undefined) {
    const [first, second] = [readSolutions(real, unknown, letters), read(rest)];
    if (first.kind !== 'roots' || second.kind !== 'roots') throw new Undecided();
    if (second.roots.length > 0 || first.complex?.length) throw new Refuted();
    return { ...first, complex: second.complex };
  }
  const none = NO_SOLUTION.exec(written);
  if (none) return { kind: 'roots', unknown: letter, roots: [], isRealOnly: none[1] !== undefined };
  const text = RESPELLINGS.reduce((current, [pattern, to]) => current.replace(pattern, to), written).replace(
    /, ≠/g,
    `, ${letter} ≠`,
  );
  if (!ALL_NUMBERS.test(text)) return read(text);
  const conditions = text.replace(ALL_NUMBERS, '');
  if (conditions === '') return answerFor(EVERYTHING, letter);
  if (!/^(?:,|;| such that) [^=]*$/.test(conditions)) throw new Undecided();
  return read(conditions.replace(/^(?:,|;| such that) /, ''));
}
