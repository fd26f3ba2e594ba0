import { type Expression, relation } from '@algebra-photo-solver/notation';
import type { Region } from '../../answers/answer';
import { fromPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { exact, ZERO } from '../../plane/maths';
import {
  intervalsOf,
  isWithin,
  NOWHERE,
  onlyAt,
  ordered,
  rationalOf,
  solveEquation,
  substitute,
  union,
} from '../../toolkit';
import { type Bound, compareBounds, type Layered, layered, limitsAt } from './layers';

/** An open stretch of inputs over which a function only rises, only falls or stays level. */
export interface Branch {
  readonly from: Bound;
  readonly to: Bound;
  /** What the core and each layer approach at either end. The last is the function's own. */
  readonly starts: readonly Bound[];
  readonly ends: readonly Bound[];
}

/** How one formula behaves over its domain. */
export interface Course {
  readonly form: Layered;
  readonly branches: readonly Branch[];
  /** The inputs of the domain that are in no branch. */
  readonly joints: readonly Expression[];
  /** Where the core's graph is level. */
  readonly turns: readonly Expression[];
}

function zerosOf(tree: Expression, letter: string): readonly Expression[] {
  return rationalOf(tree) ? [] : solveEquation(relation(tree, '=', ZERO), letter).roots;
}

export function between(from: Bound, to: Bound): Region {
  const points = [from, to].filter((end) => typeof end !== 'number');
  const before = typeof from === 'number' ? [] : [false];
  return {
    points,
    at: points.map(() => false),
    between: [...before, true, ...(typeof to === 'number' ? [] : [false])],
  };
}

export function formOf(formula: Expression, letter: string): Layered {
  const form = layered(formula, letter);
  if (form) return form;
  throw new Decline('unsupported', 'I cannot follow the whole graph of this kind of function exactly.');
}

/** A layer can change direction only where what is inside it is 0, and the core only where it is level. */
export function courseOf(formula: Expression, letter: string, domain: Region): Course {
  const form = formOf(formula, letter);
  const { numerator, denominator } = form.ratio;
  const slope = numerator
    .derivative(letter)
    .mul(denominator)
    .sub(numerator.mul(denominator.derivative(letter)));
  const turns = zerosOf(fromPolynomial(slope), letter);
  const folds = form.layers
    .filter(({ kind }) => kind === 'abs' || kind === 'power')
    .flatMap(({ inner }) => zerosOf(inner, letter));
  const cuts = ordered([...domain.points, ...turns, ...folds]);
  const bounds: Bound[] = [-Infinity, ...cuts, Infinity];
  const branches = bounds.slice(1).flatMap((to, at): Branch[] => {
    const from = bounds[at] as Bound;
    if (!isWithin(between(from, to), domain)) return [];
    return [{ from, to, starts: limitsAt(form, from, 1), ends: limitsAt(form, to, -1) }];
  });
  const isIn = (input: Expression): boolean => isWithin(onlyAt([input]), domain);
  return { form, branches, joints: cuts.filter(isIn), turns: turns.filter(isIn) };
}

/** The two ends of a branch's outputs, after `depth` layers or else all. */
export function outputsOf({ starts, ends }: Branch, depth = starts.length - 1): [Bound, Bound] {
  return [starts[depth] as Bound, ends[depth] as Bound];
}

/** 1 where it rises, -1 where it falls. */
export function directionOf(branch: Branch): number {
  const [start, end] = outputsOf(branch);
  return compareBounds(end, start);
}

export function imageOf(branch: Branch, depth?: number): Region {
  const [start, end] = outputsOf(branch, depth);
  const order = compareBounds(start, end);
  if (order === 0 && typeof start !== 'number') return onlyAt([start]);
  return order < 0 ? between(start, end) : between(end, start);
}

/** The part of the formula that has `depth` layers, or all of it. */
export function partOf({ core, layers }: Layered, depth = layers.length): Expression {
  return layers[depth - 1]?.outer ?? core;
}

export function heightAt(form: Layered, input: Expression, depth?: number): Expression {
  return exact(substitute(partOf(form, depth), { [form.letter]: input }));
}

/** Every value that the formula, or a part of it, takes. */
export function valuesOf({ form, branches, joints }: Course, depth?: number): Region {
  const isolated = onlyAt(joints.map((input) => heightAt(form, input, depth)));
  return branches.map((branch) => imageOf(branch, depth)).reduce(union, union(NOWHERE, isolated));
}

/** The ends of a domain, each with the side from which the domain reaches it. */
export function endsOf(domain: Region): { place: Bound; from: -1 | 1 }[] {
  return intervalsOf(domain)
    .filter(({ from, to }) => !from || from !== to)
    .flatMap(({ from, to }) => [
      { place: from?.value ?? -Infinity, from: 1 as const },
      { place: to?.value ?? Infinity, from: -1 as const },
    ]);
}
