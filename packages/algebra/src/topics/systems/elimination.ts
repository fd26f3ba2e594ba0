import { Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  type Expression,
  mapChildren,
  number,
  product,
  type Statement,
  sum,
} from '@algebra-photo-solver/notation';
import { fromMonomial } from '../../core/convert';
import { comparePowers, type Powers, totalDegree } from '../../core/monomial';
import { numberTree } from '../../core/numbers';
import type { Polynomial } from '../../core/polynomial';
import { signed } from '../../core/term';
import type { Layout } from '../../steps/layout';
import { aside, opening, remark, type Step, type StepRule } from '../../steps/step';
import { balanceOf, type Numbered, type Reduction } from './numbered';
import { SYSTEMS } from './rulebook';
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

/** Equations one above another, with like terms in a column. */
function stacked(balances: readonly Polynomial[], isSubtracted: boolean): Layout<Statement | string> {
  const columns = balances
    .flatMap(({ terms }) => terms.map(({ powers }) => powers))
    .filter(
      (powers, at, all) =>
        totalDegree(powers) > 0 && all.findIndex((other) => comparePowers(other, powers) === 0) === at,
    )
    .sort(comparePowers);
  const rows = balances.map((balance, at) => {
    const terms = columns.map((column) =>
      balance.terms.find(({ powers }) => comparePowers(powers, column) === 0),
    );
    const cells = terms.map((term, place) =>
      term ? fromMonomial(term) : place === 0 && !terms.some(Boolean) ? number(0) : '',
    );
    return [
      at === 1 ? (isSubtracted ? '-' : '+') : '',
      ...cells,
      '=',
      inStandardForm(balance).sides[1] ?? '',
    ];
  });
  return { kind: 'stacked', rows };
}

function pairingSteps({ scaled, total }: Pairing, name: Expression, label: number | null): Step[] {
  const about = [...scaled.map(({ row }) => row.label), name];
  const changed = scaled.filter(({ times }) => !times.isOne());
  const isSubtracted = changed.length > 0 && changed.every(({ times }) => times.equals(Rational.MINUS_ONE));
  const balances = scaled.map(({ row, times }) => (isSubtracted ? row.balance : row.balance.scale(times)));
  const lines = balances.map(inStandardForm);
  const joined = [0, 1].map((side) =>
    sum(lines.map(({ sides }, at) => signed(isSubtracted && at === 1, sides[side] as Expression))),
  );
  const result = (rule: StepRule): Step => ({
    ...aside(rule, inStandardForm(total), ...about, label),
    layout: stacked([...balances, total], isSubtracted),
    substeps: [aside(SYSTEMS.joinSides, { kind: 'relation', sides: joined, signs: ['='] }, isSubtracted)],
  });
  if (changed.length === 0 || isSubtracted) return [result(isSubtracted ? SYSTEMS.subtract : SYSTEMS.add)];
  const all = changed.map(({ row, times }) => remark(SYSTEMS.equationBy, row.label, times));
  const products = changed.map(({ row, times }) =>
    aside(
      SYSTEMS.scaleOne,
      mapChildren(row.equation, (side) => product([numberTree(times), side])),
      row.label,
      times,
    ),
  );
  return [
    opening(aside(SYSTEMS.scale, compound('lines', lines), ...about, { all }), products),
    result(SYSTEMS.addScaled),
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
  const name = fromMonomial({ coefficient: Rational.ONE, powers: plan.term });
  const steps: Step[] = [];
  const rest = rows
    .filter((row) => row !== plan.pivot)
    .map((row): Numbered => {
      const pairing = plan.pairings.find(({ other }) => other === row);
      if (!pairing) return row;
      const label = nextLabel();
      const isUsedAgain = system.length > 2 || pairing.total.variables().length > 1;
      steps.push(...pairingSteps(pairing, name, isUsedAgain ? label : null));
      return { equation: inStandardForm(pairing.total), label, isLatest: !isUsedAgain };
    });
  return { steps, kept: plan.pivot, rest };
}
