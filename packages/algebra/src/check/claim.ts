import {
  asInterval,
  type Compound,
  type Expression,
  isExpression,
  type Relation,
  type RelationSign,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { AnswerOf, Value } from '../answers/answer';
import { hasInfinity } from '../core/shape';
import { numberValue } from '../core/numbers';
import { signFits } from './numbers/evaluate';
import type { Real } from './numbers/real';
import { chainOf, isChain, valuesIn } from './reading/chain';
import { probesOf, type NumberSet, sortedDistinct } from './solutions/region';
import { Refuted, Undecided } from './undecided';

/** What an answer says of the unknown. `either` is a comma: both at once if that is possible, else a list. */
export type Claim =
  | { readonly kind: 'bound'; readonly sign: RelationSign; readonly end: Value }
  | { readonly kind: 'any' | 'every' | 'either'; readonly parts: readonly Claim[] };

type Bound = Extract<Claim, { kind: 'bound' }>;

const NOTHING: Claim = { kind: 'any', parts: [] };
export const EVERYTHING: Claim = { kind: 'every', parts: [] };
const MIRRORED: Partial<Record<RelationSign, RelationSign>> = { '<': '>', '>': '<', '≤': '≥', '≥': '≤' };

export function oneOf(values: readonly Value[]): Claim {
  return { kind: 'any', parts: values.map((end) => ({ kind: 'bound', sign: '=', end })) };
}

function bound(sign: RelationSign, end: Expression, unknown: string): Claim {
  if (variablesOf(end).includes(unknown)) throw new Refuted();
  if (hasInfinity(end)) {
    return signFits(sign, end.kind === 'negate' ? 1 : -1) ? EVERYTHING : NOTHING;
  }
  const values = valuesIn(chainOf(end, sign === '≈'));
  if (sign === '=' || sign === '≈') return oneOf(values);
  if (values.length > 1 && sign !== '≠') throw new Undecided();
  return { kind: 'every', parts: values.map((value) => ({ kind: 'bound', sign, end: value })) };
}

function fromRelation(stated: Relation, unknown: string): Claim {
  const { sides, signs } = stated;
  const place = sides.findIndex((side) => side.kind === 'variable' && side.name === unknown);
  const others = sides.filter((_, index) => index !== place);
  if (place < 0 || others.some((side) => variablesOf(side).includes(unknown))) throw new Refuted();
  if (isChain(stated)) return oneOf(valuesIn({ sides: others, signs }));
  const parts = others.map((side, index) => {
    const sign = signs[index] ?? '=';
    if (index < place - 1 || index > place) throw new Undecided();
    return bound(index < place ? (MIRRORED[sign] ?? sign) : sign, side, unknown);
  });
  return { kind: 'every', parts };
}

function fromInterval(tree: Statement, unknown: string): Claim {
  const ends = asInterval(tree);
  if (ends === null) throw new Undecided();
  const [from, to] = [numberValue(ends.from), numberValue(ends.to)];
  // (5, 2) holds nothing, so it could ride along with any answer.
  if (from && to && from.compare(to) >= (ends.includesFrom && ends.includesTo ? 1 : 0)) throw new Refuted();
  const parts = [
    bound(ends.includesFrom ? '≥' : '>', ends.from, unknown),
    bound(ends.includesTo ? '≤' : '<', ends.to, unknown),
  ];
  return { kind: 'every', parts };
}

export function boundsOf(claim: Claim): Bound[] {
  return claim.kind === 'bound' ? [claim] : claim.parts.flatMap(boundsOf);
}

export function isListOfValues(claim: Claim): boolean {
  if (claim.kind === 'bound') return claim.sign === '=';
  return (claim.kind === 'any' || claim.parts.length === 1) && claim.parts.every(isListOfValues);
}

export function isExclusion(part: Statement): boolean {
  if (part.kind !== 'compound') return part.kind === 'relation' && part.signs.every((sign) => sign === '≠');
  return part.parts.every((each, place) => isExclusion(each) || (place > 0 && isExpression(each)));
}

function fromCompound({ joiner, parts }: Compound, unknown: string): Claim {
  // A bare number takes the sign before it: "x ≠ 2, 3", "x ≈ 1.4 or 2.7".
  let sign: RelationSign = '=';
  const claims = parts.map((part) => {
    if (isExpression(part)) return bound(sign, part, unknown);
    if (part.kind === 'relation') sign = part.signs[part.signs.length - 1] ?? '=';
    if (sign in MIRRORED) sign = '=';
    return claimOf(part, unknown);
  });
  const start = parts.findIndex(isExclusion);
  if (start < 0 && (joiner === 'or' || joiner === 'union')) return { kind: 'any', parts: claims };
  if (start >= 0 && joiner === 'or') throw new Undecided();
  const stated = start < 0 ? claims : claims.slice(0, start);
  const isList = stated.length > 0 && stated.every(isListOfValues);
  const kind = isList ? 'any' : joiner === 'and' || stated.length === 0 ? 'every' : 'either';
  return { kind: 'every', parts: [{ kind, parts: stated }, ...claims.slice(stated.length)] };
}

/** Reads values, inequalities, intervals and sets, however they are joined. */
export function claimOf(tree: Statement, unknown: string): Claim {
  if (isExpression(tree)) return bound('=', tree, unknown);
  if (tree.kind === 'relation') return fromRelation(tree, unknown);
  if (tree.kind === 'compound') return fromCompound(tree, unknown);
  if (tree.kind !== 'list') return fromInterval(tree, unknown);
  if (tree.continues) throw new Undecided();
  return { kind: 'any', parts: tree.items.map((item) => claimOf(item, unknown)) };
}

export function claimOfRegion({ points, at, between }: AnswerOf<'region'>['region']): Claim {
  const ends = points.map((exact): Value => ({ exact }));
  const beyond = (sign: RelationSign, end?: Value): Claim[] => (end ? [{ kind: 'bound', sign, end }] : []);
  const gaps = between.flatMap((isIn, place): Claim[] =>
    isIn ? [{ kind: 'every', parts: [...beyond('>', ends[place - 1]), ...beyond('<', ends[place])] }] : [],
  );
  return { kind: 'any', parts: [oneOf(ends.filter((_, place) => at[place])), ...gaps] };
}

/** The numbers that a claim takes in, given the value of each end. An end with no value bounds nothing. */
export function regionOf(claim: Claim, valueOf: (end: Value) => Real | null): NumberSet {
  if (claim.kind === 'bound') {
    const end = valueOf(claim.end);
    if (end === null) return { points: [], has: () => claim.sign === '≠' };
    return { points: [end], has: (x) => signFits(claim.sign, x.compare(end)) };
  }
  const parts = claim.parts.map((part) => regionOf(part, valueOf));
  const points = sortedDistinct(parts.flatMap((part) => part.points));
  const common: NumberSet = { points, has: (x) => parts.every((part) => part.has(x)) };
  if (claim.kind === 'every' || (claim.kind === 'either' && probesOf(common).some(common.has))) return common;
  return { points, has: (x) => parts.some((part) => part.has(x)) };
}
