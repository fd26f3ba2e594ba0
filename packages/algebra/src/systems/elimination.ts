import { Rational } from '@algebra-photo-solver/calculator';
import { compound, print, type Relation, relation } from '@algebra-photo-solver/notation';
import { fromMonomial, fromPolynomial, toPolynomial } from '../core/convert';
import { comparePowers, type Powers } from '../core/monomial';
import { Polynomial } from '../core/polynomial';
import { aside, listed, type Move, move } from '../equations/moves';

/** An equation with the number that the steps call it by. */
export interface Numbered {
  readonly equation: Relation;
  readonly label: number;
}

/** One equation set aside to find a letter from later, and the smaller system that is left. */
export interface Reduction {
  readonly moves: readonly Move[];
  readonly kept: Numbered;
  readonly rest: readonly Numbered[];
}

/** Left minus right, if both are polynomials with rational coefficients. */
export function balanceOf({ sides: [left, right] }: Relation): Polynomial | null {
  const [first, second] = [left && toPolynomial(left), right && toPolynomial(right)];
  return first && second ? first.sub(second) : null;
}

/** Letters on the left in order, and the number on the right. */
function inStandardForm(balance: Polynomial): Relation {
  const lettered = Polynomial.of(balance.terms.filter(({ powers }) => Object.keys(powers).length > 0));
  return relation(fromPolynomial(lettered), '=', fromPolynomial(lettered.sub(balance)));
}

function coefficientOf(balance: Polynomial, powers: Powers): Rational {
  return balance.terms.find((term) => comparePowers(term.powers, powers) === 0)?.coefficient ?? Rational.ZERO;
}

/** Clears fractions and decimals, and lines the terms up. Empty if the equations are like that already. */
export function standardize(system: readonly Numbered[]): { moves: Move[]; system: Numbered[] } {
  const moves: Move[] = [];
  const current = [...system];
  system.forEach(({ equation, label }, at) => {
    const balance = balanceOf(equation) ?? Polynomial.ZERO;
    const multiplier = Rational.of(balance.content().denominator);
    const standard = inStandardForm(balance.scale(multiplier));
    if (print(standard) === print(equation)) return;
    current[at] = { equation: standard, label };
    const isOrdered =
      equation.sides[1] !== undefined &&
      toPolynomial(equation.sides[1])?.degree() === 0 &&
      !/\([^)]*[a-z]/i.test(print(equation));
    const clearing = `Multiply equation ${label} by ${multiplier.toString()} so that its numbers are whole`;
    const ordering = 'with the variables in order on the left and the number on the right';
    const action = multiplier.isOne()
      ? `Rewrite equation ${label} ${ordering}`
      : isOrdered
        ? clearing
        : `${clearing}, and write it ${ordering}`;
    moves.push(
      move(
        compound(
          'lines',
          current.map((each) => each.equation),
        ),
        action,
      ),
    );
  });
  return { moves, system: current };
}

/** The smallest whole multipliers that make two coefficients opposite, the negative one on the smaller row. */
function multipliers(first: Rational, second: Rational): [Rational, Rational] {
  const common = first.gcd(second);
  const [a, b] = [second.divide(common).abs(), first.divide(common).abs()];
  if (first.sign() !== second.sign()) return [a, b];
  return a.compare(b) > 0 ? [a.negate(), b] : [a, b.negate()];
}

interface Plan {
  readonly powers: Powers;
  readonly pivot: number;
  readonly cost: number;
}

function planFor(balances: readonly Polynomial[], pivot: number, powers: Powers): Plan | null {
  const own = balances[pivot] ?? Polynomial.ZERO;
  const lead = coefficientOf(own, powers);
  let cost = own.terms.length / 10;
  for (const other of balances.filter(
    (balance, at) => at !== pivot && !coefficientOf(balance, powers).isZero(),
  )) {
    const [a, b] = multipliers(lead, coefficientOf(other, powers));
    const total = own.scale(a).add(other.scale(b));
    // Between curves, adding helps only if it leaves one letter, or a line.
    if (total.degree() > 1 && total.variables().length > 1) return null;
    const effort = [a, b].reduce(
      (found, times) => found + (times.isOne() ? 0 : 3 + Math.log2(times.abs().toNumber())),
      0,
    );
    cost += 10 + effort + 4 * total.variables().length;
  }
  const isShared = balances.filter((balance) => !coefficientOf(balance, powers).isZero()).length > 1;
  return isShared || balances.every((balance) => balance.degree() <= 1) ? { powers, pivot, cost } : null;
}

/** Adds multiples of one equation to the others so that a term drops out of them. Null if none would. */
export function eliminate(system: readonly Numbered[], nextLabel: () => number): Reduction | null {
  const balances = system.flatMap(({ equation }) => balanceOf(equation) ?? []);
  if (balances.length < system.length) return null;
  const [plan] = balances
    .flatMap((balance, pivot) =>
      balance.terms.flatMap(({ powers }) =>
        Object.keys(powers).length > 0 ? (planFor(balances, pivot, powers) ?? []) : [],
      ),
    )
    .sort((a, b) => a.cost - b.cost);
  const [kept, own] = plan ? [system[plan.pivot], balances[plan.pivot]] : [];
  if (!plan || !kept || !own) return null;
  const name = print(fromMonomial({ coefficient: Rational.ONE, powers: plan.powers }));
  const moves: Move[] = [];
  const rest = system.flatMap((other, at): Numbered[] => {
    const balance = balances[at] ?? Polynomial.ZERO;
    const coefficient = coefficientOf(balance, plan.powers);
    if (other === kept || coefficient.isZero()) return other === kept ? [] : [other];
    const [a, b] = multipliers(coefficientOf(own, plan.powers), coefficient);
    const rows = [
      { label: kept.label, times: a, balance: own.scale(a) },
      { label: other.label, times: b, balance: balance.scale(b) },
    ].sort((first, second) => first.label - second.label);
    const scalings = rows
      .filter(({ times }) => !times.isOne())
      .map(({ label, times }) => `equation ${label} by ${times.toString()}`);
    const pair = compound(
      'lines',
      rows.map((row) => inStandardForm(row.balance)),
    );
    const labels = listed(rows.map(({ label }) => String(label)));
    if (scalings.length > 0)
      moves.push(
        aside(
          pair,
          `To eliminate ${name} from equations ${labels}, multiply ${listed(scalings)} so that the ${name} terms are opposites`,
        ),
      );
    const total = { equation: inStandardForm(own.scale(a).add(balance.scale(b))), label: nextLabel() };
    const adding =
      scalings.length > 0
        ? `Add these two equations. The ${name} terms cancel`
        : `Add equations ${labels}. Their ${name} terms are opposites, so they cancel`;
    moves.push(
      aside(total.equation, system.length > 2 ? `${adding}. Call this equation ${total.label}` : adding),
    );
    return [total];
  });
  return { moves, kept, rest };
}
