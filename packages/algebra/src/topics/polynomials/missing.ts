import { type Expression, type Relation, relation, variable } from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { factorize } from '../../core/factorize';
import { ZERO } from '../../plane/maths';
import type { Requirement } from '../../plane/requirement';
import { aside } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import {
  type Division,
  divisionOf,
  nestedValue,
  splitQuotient,
  takeDivisors,
  zeroOfDivisor,
} from './division';
import { POLYNOMIALS } from './rules';
import { resolved, takeFormulas } from './stated';
import { hasVariable, keyOf } from '../../core/shape';

interface Demand {
  readonly division: Division;
  readonly zero: Expression;
  readonly remainder: Expression;
}

/** A divisor that splits into different linear factors makes one demand for each. */
function demandsOf(dividend: Expression, divisor: Expression, remainder: Expression): Demand[] | null {
  const whole = divisionOf(dividend, divisor);
  const polynomial = whole && !zeroOfDivisor(whole) && toPolynomial(divisor);
  const factors = polynomial ? factorize(polynomial).factors : [];
  if (!whole || factors.some(({ power }) => power > 1)) return null;
  const divisions = polynomial
    ? factors.map(({ base }) => ({ ...whole, divisor: fromPolynomial(base) }))
    : [whole];
  const demands = divisions.flatMap((division) => {
    const zero = zeroOfDivisor(division);
    return zero ? { division, zero, remainder } : [];
  });
  return demands.length === divisions.length ? demands : null;
}

function valueOfDemand({ division: { dividend, letter }, zero }: Demand): Expression {
  return substitute(dividend, { [letter]: zero });
}

function pointOf({ division, zero }: Demand): Relation {
  return relation(variable(division.letter), '=', zero);
}

function withSameRemainder(first: Demand, second: Demand): Requirement {
  const condition = relation(valueOfDemand(first), '=', valueOfDemand(second));
  return {
    title: 'Remainder theorem',
    steps: [aside(POLYNOMIALS.sameRemainder, condition, { all: [first, second].map(pointOf) })],
    conditions: [condition],
    truths: [
      relation(nestedValue(first.division, first.zero), '=', nestedValue(second.division, second.zero)),
    ],
  };
}

/** The dividends and the divisors, each in the order written. */
function takeParts(givens: Givens): { dividends: Expression[]; divisors: Expression[] } {
  const formulas = takeFormulas(givens).map(
    (tree): [Expression, Expression?] => splitQuotient(tree) ?? [tree],
  );
  const dividends = formulas
    .map(([top]) => top)
    .filter((top, at, all) => all.findIndex((other) => keyOf(other) === keyOf(top)) === at);
  const [joined, apart] = [formulas.flatMap(([, bottom]) => bottom ?? []), takeDivisors(givens)];
  const { facts, text } = givens.question;
  const said = facts.find(({ term }) => term === 'dividedBy')?.said;
  const isApartFirst = said !== undefined && !/divided by/.test(text.slice(0, text.indexOf(said)));
  // Only two of them can be put in order when they are worded in both ways.
  const isClear = joined.length === 0 || apart.length === 0 || (isApartFirst ? apart : joined).length === 1;
  return {
    dividends,
    divisors: !isClear ? [] : isApartFirst ? [...apart, ...joined] : [...joined, ...apart],
  };
}

/** "Find k so that x - 2 is a factor", or so that a remainder is as given. */
export function divisionRequirement(givens: Givens): Requirement | null {
  const factors = givens
    .facts('isFactor')
    .flatMap(({ values }) => values.filter(hasVariable))
    .map((value) => resolved(value as Expression, givens));
  const remainders = givens.facts('remainder').flatMap(({ values }) => values as readonly Expression[]);
  const isSame = givens.has('sameRemainder');
  if (factors.length + remainders.length === 0 && !isSame) return null;
  const { dividends, divisors } = takeParts(givens);
  if (isSame) {
    const pairs = dividends.flatMap((dividend) =>
      divisors.map((divisor) => demandsOf(dividend, divisor, ZERO)),
    );
    const [first, second, third] = pairs.flatMap((demands) => demands ?? []);
    return first && second && !third && pairs.length === 2 && factors.length + remainders.length === 0
      ? withSameRemainder(first, second)
      : null;
  }
  const [dividend, another] = dividends;
  if (!dividend || another || divisors.length !== remainders.length) return null;
  const found = [...factors, ...divisors].map((divisor, at) =>
    demandsOf(dividend, divisor, remainders[at - factors.length] ?? ZERO),
  );
  if (found.includes(null)) return null;
  const demands = found.flatMap((each) => each ?? []);
  const conditionOf = (demand: Demand): Relation => relation(valueOfDemand(demand), '=', demand.remainder);
  return {
    title: remainders.length > 0 ? 'Remainder theorem' : 'Factor theorem',
    steps: demands.map((demand) =>
      aside(
        POLYNOMIALS.demand,
        conditionOf(demand),
        demand.division.divisor,
        pointOf(demand),
        demand.remainder,
      ),
    ),
    conditions: demands.map(conditionOf),
    truths: demands.map(({ division, zero, remainder }) =>
      relation(nestedValue(division, zero), '=', remainder),
    ),
  };
}
