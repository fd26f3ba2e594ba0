import { abs, gcd as wholeGcd, lcm as wholeLcm, Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  list,
  negate,
  number,
  product,
  relation,
  sameTree,
  sum,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf, valueAnswer } from '../../answers/values';
import { anyOf, ofKind, sameValue } from '../../check/kit';
import { fromFactors, fromPolynomial, raised, toPolynomial } from '../../core/convert';
import { refuse } from '../../core/decline';
import { gcd, lcm } from '../../core/division';
import { type Factorization, factorize } from '../../core/factorize';
import { tooLarge } from '../../core/limits';
import { Polynomial } from '../../core/polynomial';
import { primePowers } from '../../core/primes';
import { hasSum, keyOf } from '../../core/shape';
import { LARGEST_FACTORED, primeFactorization } from '../../factoring/wholeNumbers';
import { chain, type Found } from '../../plane/maths';
import { aside, asides, opening, type Step } from '../../steps/step';
import { factor } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { divisorsOf } from './divisors';
import { NUMBERS as RULES } from './rules';

export type Common = 'gcf' | 'lcm';
interface Style {
  readonly way: 'primes' | 'listing' | 'euclid';
  /** As the question has it: GCF or HCF. */
  readonly name: string;
  /** Whether the other of the two is asked for as well. */
  readonly isPaired: boolean;
}

const TITLES = { gcf: 'Greatest common factor', lcm: 'Least common multiple' };
const LONGEST_LIST = 25n;

interface Power {
  readonly base: Polynomial;
  readonly power: number;
}

export function polynomialOf(tree: Expression): Polynomial {
  const polynomial = toPolynomial(tree);
  if (!polynomial || polynomial.isZero() || !polynomial.content().isInteger())
    refuse(
      'Common factors and multiples are for whole numbers other than 0, and for polynomials with whole coefficients.',
    );
  return polynomial;
}

function sizeOf(polynomial: Polynomial): bigint {
  return abs(polynomial.content().numerator);
}

/** Primes first, then letters and brackets. */
function powersIn(polynomial: Polynomial): Power[] {
  if (sizeOf(polynomial) > LARGEST_FACTORED) throw tooLarge('A number is');
  const primes = [...primePowers(sizeOf(polynomial))].map(([prime, power]) => ({
    base: Polynomial.constant(Rational.of(prime)),
    power,
  }));
  return [...primes, ...(polynomial.degree() > 0 ? factorize(polynomial).factors : [])];
}

function written({ base, power }: Power): Expression {
  return raised(fromPolynomial(base), power);
}

function factoringStep(tree: Expression, polynomial: Polynomial, powers: readonly Power[]): Step {
  const size = product(
    powers.map(written),
    powers.some(({ base }) => base.degree() === 0),
  );
  const factored = polynomial.content().isNegative() ? negate(size) : size;
  if (sameTree(factored, tree)) return aside(RULES.unfactored, tree, tree);
  const [grown] = polynomial.degree() === 0 ? primeFactorization(number(sizeOf(polynomial))) : [];
  const said = {
    ...aside(RULES.factorEach, relation(tree, '=', factored), tree),
    ...(grown?.layout && { layout: grown.layout }),
  };
  return opening(said, hasSum(tree) ? asides(factor(tree).steps) : []);
}

function factorizationOf(powers: readonly Power[]): Factorization {
  const content = powers.reduce(
    (total, { base, power }) => total.multiply(base.constantValue()?.power(power) ?? Rational.ONE),
    Rational.ONE,
  );
  return { content, factors: powers.filter(({ base }) => base.degree() > 0) };
}

export function byFactors(
  common: Common,
  trees: readonly Expression[],
  name = common.toUpperCase(),
): Found<Factorization> {
  const polynomials = trees.map(polynomialOf);
  const each = polynomials.map(powersIn);
  const rank = (base: Polynomial): number =>
    base.constantValue()?.toNumber() ?? Number(LARGEST_FACTORED) + base.terms.length;
  const bases = [...new Map(each.flat().map(({ base }) => [keyOf(fromPolynomial(base)), base]))]
    .sort(([x, a], [y, b]) => rank(a) - rank(b) || (a.terms.length > 1 ? 0 : x < y ? -1 : 1))
    .map(([, base]) => base);
  const table = bases.map((base) => {
    const powers = each.map((own) => own.find((other) => other.base.equals(base))?.power ?? 0);
    return [...powers, (common === 'gcf' ? Math.min : Math.max)(...powers)].map((power): Power => ({
      base,
      power,
    }));
  });
  const chosen = table.flatMap((row) => row.slice(-1)).filter(({ power }) => power > 0);
  const value = factorizationOf(chosen);
  const rows = [
    [...trees, name],
    ...table.map((row) => row.map((cell) => (cell.power > 0 ? written(cell) : ''))),
  ];
  const [taken, result] = [product(chosen.map(written), true), fromFactors(value)];
  const rule =
    common === 'lcm' ? RULES.highestPowers : chosen.length > 0 ? RULES.lowestPowers : RULES.nothingShared;
  const steps = [
    ...trees.map((tree, at) => factoringStep(tree, polynomials[at] as Polynomial, each[at] ?? [])),
    { ...aside(rule, taken), layout: { kind: 'table' as const, rows } },
    ...(sameTree(taken, result) ? [] : [aside(RULES.multiplyOut, chain(taken, result))]),
  ];
  return { steps, value };
}

/** Null where the lists would be too long to read. */
function byListing(common: Common, wholes: readonly bigint[]): Found<Expression> | null {
  const found = wholes.reduce(common === 'gcf' ? wholeGcd : wholeLcm);
  if (common === 'lcm' && wholes.some((whole) => found / whole > LONGEST_LIST)) return null;
  const steps = wholes.map((whole) => {
    if (common === 'gcf') return aside(RULES.listFactors, list(divisorsOf(whole).map(number)), whole);
    const multiples = Array.from({ length: Math.max(3, Number(found / whole)) }, (_, at) =>
      number(whole * BigInt(at + 1)),
    );
    return aside(RULES.listMultiples, list(multiples, { continues: true }), whole);
  });
  return {
    steps: [...steps, aside(common === 'gcf' ? RULES.lastInAll : RULES.firstInAll, number(found))],
    value: number(found),
  };
}

function byEuclid(wholes: readonly bigint[]): Found<Expression> {
  const steps: Step[] = [];
  const found = wholes.reduce((first, second) => {
    let [larger, smaller] = first > second ? [first, second] : [second, first];
    for (; smaller > 0n; [larger, smaller] = [smaller, larger % smaller]) {
      const divided = sum([
        product([number(smaller), number(larger / smaller)], true),
        number(larger % smaller),
      ]);
      steps.push(aside(RULES.euclid, relation(number(larger), '=', divided), larger, smaller));
    }
    return larger;
  });
  return { steps: [...steps, aside(RULES.lastDivisor, number(found))], value: number(found) };
}

/** For the check: by Euclid's algorithm, with nothing factored. */
export function trueCommon(common: Common, trees: readonly Expression[]): Expression {
  const polynomials = trees.map(polynomialOf);
  const size = polynomials.map(sizeOf).reduce(common === 'gcf' ? wholeGcd : wholeLcm);
  const shape = polynomials
    .map((each) => each.primitive())
    .reduce((a, b) => (common === 'gcf' ? gcd : lcm)(a, b).primitive());
  return fromPolynomial(shape.scale(Rational.of(size)));
}

/** x - 3 and 3 - x are the same factor. */
export function isCommon(answer: Answer, truth: () => Expression): Verdict {
  return ofKind(answer, 'value', ({ value }) => {
    const tree = truth();
    return anyOf(
      (hasSum(tree) ? [tree, negate(tree)] : [tree]).map((each) => sameValue(each, treeOf(value))),
    );
  });
}

function workCommon(common: Common, trees: readonly Expression[], { way, name }: Style): Found<Expression> {
  const polynomials = trees.map(polynomialOf);
  const wholes = polynomials.every((each) => each.degree() === 0) ? polynomials.map(sizeOf) : null;
  if (wholes && common === 'gcf' && (way === 'euclid' || wholes.some((whole) => whole > LARGEST_FACTORED)))
    return byEuclid(wholes);
  const listed = wholes && way === 'listing' && byListing(common, wholes);
  if (listed) return listed;
  const { steps, value } = byFactors(common, trees, name);
  return { steps, value: fromFactors(value) };
}

export function commonExercise(common: Common, trees: readonly Expression[], style: Style): Exercise {
  return {
    type: 'other',
    label: style.name,
    work() {
      const { steps, value } = workCommon(common, trees, style);
      return {
        title: TITLES[common],
        steps,
        answer: valueAnswer(value),
      };
    },
    check: (answer) => isCommon(answer, () => trueCommon(common, trees)),
    alternatives: () =>
      style.isPaired
        ? []
        : [
            {
              label: TITLES[common === 'gcf' ? 'lcm' : 'gcf'],
              note: `find the ${common === 'gcf' ? 'LCM' : 'GCF'}`,
            },
          ],
  };
}
