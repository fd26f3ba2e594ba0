import {
  isExpression,
  variablesOf,
  asInterval,
  type Expression,
  type Relation,
  type RelationSign,
  type Statement,
} from '@algebra-photo-solver/notation';
import { contains } from '../../core/shape';
import type { Real } from '../numbers/real';
import { probesOf, sortedDistinct, type Region } from '../solutions/region';
import { signFits } from '../numbers/evaluate';
import { Undecided } from '../undecided';
import { bothSigns } from './readAnswer';

/** What an answer says of the unknown. `either` is a comma: both at once if that is possible, else a list. */
export type Claim =
  | {
      readonly kind: 'bound';
      readonly sign: RelationSign;
      readonly end: Expression;
      readonly isFinal: boolean;
    }
  | { readonly kind: 'any' | 'every' | 'either'; readonly parts: readonly Claim[] }
  | { readonly kind: 'unsolved' };

export const NOTHING: Claim = { kind: 'any', parts: [] };
export const EVERYTHING: Claim = { kind: 'every', parts: [] };
const UNSOLVED: Claim = { kind: 'unsolved' };
const MIRRORED: Partial<Record<RelationSign, RelationSign>> = { '<': '>', '>': '<', '≤': '≥', '≥': '≤' };

function bound(sign: RelationSign, end: Expression, unknown: string, isFinal = true): Claim {
  if (variablesOf(end).includes(unknown)) return UNSOLVED;
  if (contains(end, (node) => node.kind === 'constant' && node.name === 'infinity')) {
    return signFits(sign, end.kind === 'negate' ? 1 : -1) ? EVERYTHING : NOTHING;
  }
  const parts = bothSigns(end).map((each): Claim => ({ kind: 'bound', sign, end: each, isFinal }));
  if (parts.length > 1 && sign in MIRRORED) throw new Undecided();
  return { kind: sign === '≠' ? 'every' : 'any', parts };
}

function fromRelation({ sides, signs }: Relation, unknown: string): Claim {
  const place = sides.findIndex((side) => side.kind === 'variable' && side.name === unknown);
  if (place < 0) return UNSOLVED;
  // In x = 9/6 = 3/2 every later side is the value again.
  const isChain = place === 0 && signs.slice(1).every((sign) => sign === '=' || sign === '≈');
  const parts = sides.flatMap((side, index) => {
    const sign = signs[isChain ? 0 : index < place ? index : index - 1];
    if (index === place || sign === undefined) return [];
    if (!isChain && Math.abs(index - place) > 1) throw new Undecided();
    const isFinal = !isChain || index === sides.length - 1;
    return [bound(index < place ? (MIRRORED[sign] ?? sign) : sign, side, unknown, isFinal)];
  });
  return { kind: 'every', parts };
}

function fromInterval(tree: Statement, unknown: string): Claim {
  const ends = asInterval(tree);
  if (ends === null) throw new Undecided();
  const parts = [
    bound(ends.includesFrom ? '≥' : '>', ends.from, unknown),
    bound(ends.includesTo ? '≤' : '<', ends.to, unknown),
  ];
  return { kind: 'every', parts };
}

export function leavesOf(claim: Claim): Claim[] {
  return 'parts' in claim ? claim.parts.flatMap(leavesOf) : [claim];
}

export function isListOfValues(claim: Claim): boolean {
  return leavesOf(claim).every((leaf) => leaf.kind === 'bound' && leaf.sign === '=');
}

function isExclusion(part: Statement): part is Relation {
  return part.kind === 'relation' && part.signs.includes('≠');
}

export function claimOf(tree: Statement, unknown: string): Claim {
  if (isExpression(tree)) return bound('=', tree, unknown);
  if (tree.kind === 'relation') return fromRelation(tree, unknown);
  if (tree.kind === 'list') return { kind: 'any', parts: tree.items.map((item) => claimOf(item, unknown)) };
  if (tree.kind !== 'compound') return fromInterval(tree, unknown);
  if (tree.joiner === 'or' || tree.joiner === 'union') {
    return { kind: 'any', parts: tree.parts.map((part) => claimOf(part, unknown)) };
  }
  // From the first "≠" on come excluded values: "x ≠ 2, 3". Those of a formula's other letters are remarks.
  const start = tree.parts.findIndex((part) =>
    (part.kind === 'compound' ? part.parts : [part]).every(isExclusion),
  );
  const stated = start < 0 ? tree.parts : tree.parts.slice(0, start);
  const excluded = tree.parts
    .slice(stated.length)
    .filter((part) => isExpression(part) || variablesOf(part).includes(unknown))
    .map((part) => (isExpression(part) ? bound('≠', part, unknown) : claimOf(part, unknown)));
  const parts = stated.map((part) => claimOf(part, unknown));
  const isList = parts.length > 0 && parts.every(isListOfValues);
  const kind = isList ? 'any' : tree.joiner === 'and' || parts.length === 0 ? 'every' : 'either';
  return { kind: 'every', parts: [{ kind, parts }, ...excluded] };
}

/** The numbers that a claim takes in, given the value of each end. An end with no value bounds nothing. */
export function regionOf(claim: Claim, valueOf: (end: Expression) => Real | null): Region {
  if (claim.kind === 'unsolved') throw new Undecided();
  if (claim.kind === 'bound') {
    const end = valueOf(claim.end);
    if (end === null) return { points: [], has: () => claim.sign === '≠' };
    return { points: [end], has: (x) => signFits(claim.sign, x.compare(end)) };
  }
  const parts = claim.parts.map((part) => regionOf(part, valueOf));
  const points = sortedDistinct(parts.flatMap((part) => part.points));
  const common: Region = { points, has: (x) => parts.every((part) => part.has(x)) };
  if (claim.kind === 'every' || (claim.kind === 'either' && probesOf(common).some(common.has))) return common;
  return { points, has: (x) => parts.some((part) => part.has(x)) };
}
