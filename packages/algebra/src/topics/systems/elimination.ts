import { Rational } from '@algebra-photo-solver/calculator';
import { compound, print } from '@algebra-photo-solver/notation';
import { fromMonomial } from '../../core/convert';
import { listed } from '../../core/listed';
import { comparePowers, type Powers, totalDegree } from '../../core/monomial';
import type { Polynomial } from '../../core/polynomial';
import { aside, type Move } from '../../solving/moves';
import { balanceOf, type Numbered, type Reduction } from './numbered';
import { inStandardForm } from './standardForm';

interface Row extends Numbered {
  readonly balance: Polynomial;
}

/** Two rows, in the order of their labels, with the multipliers that make one term cancel when they are added. */
interface Pairing {
  readonly other: Row;
  readonly scaled: readonly { readonly row: Row; readonly times: Rational }[];
  readonly total: Polynomial;
}

/** A term to remove from every other row with the help of the pivot. */
interface Plan {
  readonly pivot: Row;
  readonly term: Powers;
  readonly pairings: readonly Pairing[];
}

function coefficientOf({ balance }: Row, term: Powers): Rational {
  return balance.terms.find(({ powers }) => comparePowers(powers, term) === 0)?.coefficient ?? Rational.ZERO;
}

/** The smallest whole multipliers that make two coefficients opposite. A minus sign goes on the larger. */
function multipliers(first: Rational, second: Rational): [Rational, Rational] {
  const common = first.gcd(second);
  const [a, b] = [second.divide(common).abs(), first.divide(common).abs()];
  if (first.sign() !== second.sign()) return [a, b];
  return a.compare(b) > 0 ? [a.negate(), b] : [a, b.negate()];
}

function pair(pivot: Row, other: Row, term: Powers): Pairing {
  const [first, second] = pivot.label < other.label ? [pivot, other] : [other, pivot];
  const [a, b] = multipliers(coefficientOf(first, term), coefficientOf(second, term));
  const scaled = [
    { row: first, times: a },
    { row: second, times: b },
  ];
  return { other, scaled, total: first.balance.scale(a).add(second.balance.scale(b)) };
}

function plansFor(rows: readonly Row[]): Plan[] {
  return rows.flatMap((pivot) =>
    pivot.balance.terms
      .filter(({ powers }) => totalDegree(powers) > 0)
      .map(({ powers: term }) => {
        const others = rows.filter((row) => row !== pivot && !coefficientOf(row, term).isZero());
        return { pivot, term, pairings: others.map((other) => pair(pivot, other, term)) };
      }),
  );
}

/** Between curves, adding helps only if it leaves one letter, or a line. */
function helpsWithCurves({ pairings }: Plan): boolean {
  return (
    pairings.length > 0 &&
    pairings.every(({ total }) => total.degree() <= 1 || total.variables().length === 1)
  );
}

/** Roughly the writing that a plan takes: fewer pairs, smaller multipliers and fewer letters left are better. */
function effortOf({ pivot, pairings }: Plan): number {
  const multiplying = pairings
    .flatMap(({ scaled }) => scaled)
    .map(({ times }) => (times.isOne() ? 0 : 3 + Math.log2(times.abs().toNumber())));
  const adding = pairings.map(({ total }) => 10 + 4 * total.variables().length);
  return [...multiplying, ...adding].reduce((sum, effort) => sum + effort, pivot.balance.terms.length / 10);
}

function pairingMoves({ scaled, total }: Pairing, name: string, naming: string): Move[] {
  const [first, second] = scaled.map(({ row }) => row.label);
  const changed = scaled.filter(({ times }) => !times.isOne());
  const result = (action: string): Move => aside(inStandardForm(total), action + naming);
  if (changed.length === 0)
    return [
      result(`Add equations ${first} and ${second}. Their ${name} terms are opposites, so they cancel`),
    ];
  if (changed.every(({ times }) => times.equals(Rational.MINUS_ONE))) {
    return [
      result(
        `Subtract equation ${second} from equation ${first}. Their ${name} terms are the same, so they cancel`,
      ),
    ];
  }
  const lines = scaled.map(({ row, times }) => inStandardForm(row.balance.scale(times)));
  const scalings = listed(changed.map(({ row, times }) => `equation ${row.label} by ${times.toString()}`));
  return [
    aside(
      compound('lines', lines),
      `To eliminate ${name} from equations ${first} and ${second}, multiply ${scalings} so that the ${name} terms are opposites`,
    ),
    result(`Add these two equations. The ${name} terms cancel`),
  ];
}

/** Adds multiples of one equation to the others so that a term drops out of them. Null if none would. */
export function eliminate(system: readonly Numbered[], nextLabel: () => number): Reduction | null {
  const rows = system.flatMap((numbered): Row[] => {
    const balance = balanceOf(numbered.equation);
    return balance ? [{ ...numbered, balance }] : [];
  });
  if (rows.length < system.length) return null;
  const isLinear = rows.every(({ balance }) => balance.degree() <= 1);
  const [plan] = plansFor(rows)
    .filter((each) => isLinear || helpsWithCurves(each))
    .sort((a, b) => effortOf(a) - effortOf(b));
  if (!plan) return null;
  const name = print(fromMonomial({ coefficient: Rational.ONE, powers: plan.term }));
  const moves: Move[] = [];
  const rest = rows
    .filter((row) => row !== plan.pivot)
    .map((row): Numbered => {
      const pairing = plan.pairings.find(({ other }) => other === row);
      if (!pairing) return row;
      const label = nextLabel();
      const isUsedAgain = system.length > 2 || pairing.total.variables().length > 1;
      moves.push(...pairingMoves(pairing, name, isUsedAgain ? `. Call this equation ${label}` : ''));
      return { equation: inStandardForm(pairing.total), label, isLatest: !isUsedAgain };
    });
  return { moves, kept: plan.pivot, rest };
}
