import { splitTerm } from '../core/term';
import { type Expression, print, relation, type Statement, variable } from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../core/convert';
import { Decline } from '../core/decline';
import { listed } from '../core/listed';
import { contains, hasVariable, isEquation, opposite } from '../core/shape';
import type { Context } from '../solving/line';
import { printRegion } from '../answers/printRegion';
import { sentenceOf } from '../steps/sentence';
import { rejection } from '../solving/puttingBack';
import { insideBars } from '../solving/rules/absolute';
import { solveEquation } from '../solving/solver';
import { isZero } from '../solving/values';
import {
  isEmpty,
  isSameRegion,
  isScattered,
  isWithin,
  onlyAt,
  type Region,
  union,
  without,
} from '../solving/region';
import { balanceOf } from '../topics/systems/numbered';
import { isSolvedForm } from '../core/shape';
import { misreadingsOf, type Slip, slipsFrom } from './slips';

/** A line that does not follow, and what is known around it. */
export interface Evidence {
  readonly problem: Statement;
  readonly before: Statement;
  readonly line: Statement;
  readonly context: Context;
  readonly regionOf: (line: Statement) => Region;
  /** The values that correct steps from a line lead to, before any are put back in. */
  readonly candidatesOf: (line: Statement) => Region;
}

/** Students often do this many steps in one line. */
const STEPS_AHEAD = 2;

function named(values: readonly Expression[], { unknown }: Context): string {
  return listed(values.map((value) => relation(variable(unknown), '=', value)));
}

function keptExtraneous({ problem, before, line, context, regionOf, candidatesOf }: Evidence): string | null {
  const gained = without(regionOf(line), regionOf(problem));
  const [value] = gained.points;
  if (!value || !isEquation(problem) || !isWithin(gained, union(regionOf(before), candidatesOf(problem))))
    return null;
  const reason = rejection(problem, value, context);
  return reason && `A value was kept that fails the check. ${sentenceOf(reason).slice(0, -1)}`;
}

/** The left side, if the line is an equation with 0 on the right. */
function againstZero(line: Statement): Expression | null {
  const [left, right] = isEquation(line) ? line.sides : [];
  return left && right && isZero(right) ? left : null;
}

function isFactored(side: Expression | null): side is Expression {
  return side !== null && splitTerm(side).above.filter(hasVariable).length > 1;
}

function wrongFactors({ before, line }: Evidence): string | null {
  const [earlier, factored] = [againstZero(before), againstZero(line)];
  const polynomial = earlier?.kind === 'sum' && isFactored(factored) && toPolynomial(factored);
  if (!polynomial) return null;
  return `The factors are wrong: ${print(factored)} multiplies out to ${print(fromPolynomial(polynomial))}, not ${print(earlier)}`;
}

function signsOfFactors({ before, line, regionOf }: Evidence): string | null {
  const opposites = onlyAt(regionOf(before).points.map(opposite));
  if (!isFactored(againstZero(before)) || !isSameRegion(opposites, regionOf(line))) return null;
  return 'There is a sign slip. Each solution makes its factor 0, so its sign is opposite to the one in the factor';
}

function commonSlip({ before, line, context, regionOf }: Evidence): string | null {
  const ahead = isEquation(before) ? solveEquation(before, context).steps.slice(0, STEPS_AHEAD) : [];
  const slips = [
    ...slipsFrom(before),
    ...ahead.flatMap(({ shown }) => ('answer' in shown ? [] : misreadingsOf(shown))),
  ];
  const hasSameSolutions = ({ result }: Slip): boolean => {
    try {
      return isSameRegion(regionOf(result), regionOf(line));
    } catch (error) {
      // A slip may well lead to an equation that cannot be solved; it is then not this one.
      if (error instanceof Decline && error.reason === 'unsupported') return false;
      throw error;
    }
  };
  const balance = line.kind === 'relation' ? balanceOf(line) : null;
  const hasSameTerms = ({ result }: Slip): boolean =>
    Boolean(balance && result.kind === 'relation' && balanceOf(result)?.equals(balance));
  const exact = slips.filter(hasSameTerms).find(hasSameSolutions);
  // Having no solution, or every one, is too common to tell one slip from another.
  return (
    (exact ?? (regionOf(line).points.length > 0 ? slips.find(hasSameSolutions) : undefined))?.message ?? null
  );
}

function causeOfLoss({ before, context }: Evidence, lost: Region): string {
  if (contains(before, (node) => insideBars(node) !== null))
    return '. An absolute value gives two cases, one positive and one negative';
  const [left, right] = isEquation(before) ? before.sides : [];
  if (left?.kind === 'power' && right && !hasVariable(right))
    return '. An even root gives two cases, one positive and one negative';
  return lost.points.some(isZero)
    ? `. Dividing by ${context.unknown} throws away the solution 0, so factor instead`
    : '';
}

function lostRoots(evidence: Evidence): string | null {
  const { problem, line, context, regionOf } = evidence;
  const [truth, kept] = [regionOf(problem), regionOf(line)];
  if (isEmpty(kept) || !isScattered(truth) || !isWithin(kept, truth)) return null;
  const lost = without(truth, kept);
  const works = lost.points.length > 1 ? 'also work' : 'also works';
  return `A solution was lost: ${named(lost.points, context)} ${works}${causeOfLoss(evidence, lost)}`;
}

function mismatch({ before, line, context, regionOf }: Evidence): string {
  const when = (region: Region): string =>
    region.points.length > 0
      ? `is true when ${printRegion({ kind: 'region', region, unknown: context.unknown })}`
      : `is ${isEmpty(region) ? 'never' : 'always'} true`;
  const contrast = isSolvedForm(line) ? '' : `, but this one ${when(regionOf(line))}`;
  return `The line before ${when(regionOf(before))}${contrast}. Check the arithmetic`;
}

/** Names the slip where it is a common one, and otherwise says how the two lines differ. */
export function diagnose(evidence: Evidence): string {
  for (const explain of [keptExtraneous, wrongFactors, signsOfFactors, lostRoots, commonSlip]) {
    const message = explain(evidence);
    if (message !== null) return message;
  }
  return mismatch(evidence);
}
