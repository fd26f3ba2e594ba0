import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  type ExpressionOf,
  fraction,
  mapChildren,
  number,
  power,
  product,
  sameTree,
} from '@algebra-photo-solver/notation';
import type { Worked } from '../../answers/answer';
import { raised } from '../../core/convert';
import { numberTree } from '../../core/numbers';
import { rootOf } from '../../core/roots';
import { contains, factorsOf, keyOf } from '../../core/shape';
import { groupBy, isOne, ONE, productOf, toThe } from '../../core/term';
import { becomes, type ExpressionStep, type StepRule } from '../../steps/step';
import { rationalOf } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { isRewriting } from './checks';
import { collected, exponentsFor, powersIn, productOfPowers } from './powers';
import { LOGS } from './rules';

type Change = (node: Expression) => Expression;

export function asPower({ radicand, index }: ExpressionOf<'root'>): Expression {
  return power(radicand, fraction(ONE, index ?? number(2)));
}

function fractionalExponent(node: Expression): Rational | null {
  const exponent = node.kind === 'power' ? rationalOf(node.exponent) : null;
  return exponent?.isInteger() ? null : exponent;
}

const isRoot = ({ kind }: Expression): boolean => kind === 'root';
const isFractional = (node: Expression): boolean => fractionalExponent(node) !== null;

const joinExponents: Change = (node) => {
  if (node.kind !== 'power' || node.base.kind !== 'power') return node;
  const [outer, inner] = [rationalOf(node.exponent), rationalOf(node.base.exponent)];
  return outer && inner ? toThe(node.base.base, outer.multiply(inner)) : node;
};

const joinLikeBases: Change = (node) => {
  const powers = ['product', 'fraction', 'divide'].includes(node.kind) ? powersIn(node) : [];
  const joined = collected(powers);
  return joined.length < powers.length ? productOfPowers(joined) : node;
};

const takeReciprocal: Change = (node) => {
  const exponent = fractionalExponent(node);
  return node.kind === 'power' && exponent?.isNegative()
    ? fraction(ONE, power(node.base, numberTree(exponent.negate())))
    : node;
};

const asRadical: Change = (node) => {
  const exponent = fractionalExponent(node);
  return node.kind === 'power' && exponent
    ? rootOf(raised(node.base, Number(exponent.numerator)), Number(exponent.denominator))
    : node;
};

const countFactors: Change = (node) => {
  if (node.kind !== 'product') return node;
  const groups = groupBy(node.factors.flatMap(factorsOf), keyOf);
  return productOf(groups.map((alike) => raised(alike[0], alike.length)));
};

function everywhere(node: Expression, change: Change): Expression {
  return change(mapChildren(node, (child) => everywhere(child, change)));
}

function rewritten(
  title: string,
  original: Expression,
  changes: readonly (readonly [StepRule, Change])[],
): Worked {
  const steps: ExpressionStep[] = [];
  let exact = original;
  for (const [rule, change] of changes) {
    const next = everywhere(exact, change);
    if (!sameTree(next, exact)) steps.push(becomes(rule, (exact = next)));
  }
  return { title, steps, answer: { kind: 'value', value: { exact } } };
}

function repeatsFactor(node: Expression): boolean {
  const factors = factorsOf(node).flatMap(factorsOf);
  return new Set(factors.map(keyOf)).size < factors.length;
}

/** Roots, or a factor that repeats, written with exponents. */
export function exponentFormExercise(original: Expression, { conditions }: Givens): Exercise | null {
  const hasRoots = contains(original, isRoot);
  if (!hasRoots && !contains(original, repeatsFactor)) return null;
  return {
    type: 'power',
    work: () =>
      rewritten(
        'Exponent form',
        original,
        hasRoots
          ? [
              [LOGS.rootAsPower, (node) => (node.kind === 'root' ? asPower(node) : node)],
              [LOGS.joinExponents, joinExponents],
              [LOGS.joinLikeBases, joinLikeBases],
            ]
          : [[LOGS.countFactors, countFactors]],
      ),
    check: (answer) =>
      isRewriting(
        answer,
        original,
        (written) =>
          !contains(written, isRoot) &&
          (hasRoots ||
            (!contains(written, repeatsFactor) && contains(written, ({ kind }) => kind === 'power'))),
        conditions,
      ),
  };
}

export function radicalFormExercise(original: Expression, { conditions }: Givens): Exercise | null {
  if (!contains(original, isFractional)) return null;
  return {
    type: 'root',
    work: () =>
      rewritten('Radical form', original, [
        [LOGS.joinExponents, joinExponents],
        [LOGS.joinLikeBases, joinLikeBases],
        [LOGS.reciprocal, takeReciprocal],
        [LOGS.powerAsRoot, asRadical],
      ]),
    check: (answer) =>
      isRewriting(answer, original, (written) => !contains(written, isFractional), conditions),
  };
}

/** 8√2 as 2^(7/2), and 1/√x as x^(-1/2). */
export function onePowerExercise(
  original: Expression,
  base: Expression,
  { conditions }: Givens,
): Exercise | null {
  const pieces = powersIn(original).filter((piece) => !isOne(piece.base));
  const exponents = pieces.flatMap(
    (piece) => exponentsFor(piece.base, [base])?.[0]?.multiply(piece.exponent) ?? [],
  );
  if (exponents.length < pieces.length) return null;
  const powers = exponents.map((exponent) => power(base, numberTree(exponent)));
  const exact = power(base, numberTree(exponents.reduce((total, each) => total.add(each), Rational.ZERO)));
  const steps = [
    becomes(LOGS.eachAsPower, powers.length > 1 ? product(powers, true) : exact, base),
    ...(powers.length > 1 ? [becomes(LOGS.joinLikeBases, exact)] : []),
  ];
  return {
    type: 'power',
    work: () => ({ title: 'A single power', steps, answer: { kind: 'value', value: { exact } } }),
    check: (answer) =>
      isRewriting(
        answer,
        original,
        (written) => written.kind === 'power' && keyOf(written.base) === keyOf(base),
        conditions,
      ),
  };
}
