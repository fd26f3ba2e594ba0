import { type Expression, nodesOf, number, print, type Statement } from '@algebra-photo-solver/notation';
import { balanceOf } from '../../check/curves';
import { flatFactors } from '../../check/form';
import { holds, withLetter } from '../../check/numbers/evaluate';
import { Real } from '../../check/numbers/real';
import { digitsOf } from '../../check/numbers/rounding';
import { boundaryOf, probesOf, type NumberSet, sameRegion } from '../../check/solutions/region';
import { orNull } from '../../check/undecided';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { contains, divisorOf, hasVariable, isEquation } from '../../core/shape';
import { workTask } from '../../workTask';
import { misreadingsOf, type Slip, slipsFrom } from '../slips';
import { isPair, sameTerms, scalesBothSides } from './luck';
import { hasPlainValues } from './rounded';
import { isEmpty, lastWhole, regionOf, type Solving } from './state';

/** Students often do this many steps in one line. */
const STEPS_AHEAD = 2;

/** The left side, if the line is an equation with 0 on the right. */
export function againstZero(line: Statement): Expression | null {
  const [left, right] = isEquation(line) ? line.sides : [];
  return left && right?.kind === 'number' && right.digits === '0' ? left : null;
}

export function isFactored(side: Expression | null): side is Expression {
  return side !== null && flatFactors(side).filter(hasVariable).length > 1;
}

function wrongFactors({ last }: Solving, line: Statement): string | null {
  const [earlier, factored] = [againstZero(last.line), againstZero(line)];
  const polynomial = earlier?.kind === 'sum' && isFactored(factored) && toPolynomial(factored);
  if (!polynomial) return null;
  return `The factors are wrong: ${print(factored)} multiplies out to ${print(fromPolynomial(polynomial))}, not ${print(earlier)}`;
}

function signsOfFactors(state: Solving, _: Statement, region: NumberSet): string | null {
  const whole = lastWhole(state);
  const values = isFactored(againstZero(whole.line)) ? boundaryOf(region) : [];
  if (values.length === 0 || !values.every((x) => whole.region.has(x) || whole.region.has(x.negate())))
    return null;
  return 'There is a sign slip. Each solution makes its factor 0, so its sign is opposite to the one in the factor';
}

function wrongFormula({ last, unknown }: Solving, line: Statement): string | null {
  const isQuadratic = isPair(last.line) && toPolynomial(balanceOf(last.line))?.degree(unknown) === 2;
  const isFormula = (node: Expression): boolean =>
    node.kind === 'fraction' && contains(node.numerator, (part) => part.kind === 'root');
  return isQuadratic && contains(line, isFormula)
    ? 'This is not what the quadratic formula gives. Check a, b and c with their signs in (-b ± √(b^2 - 4ac))/(2a)'
    : null;
}

function wrongRounding({ truth }: Solving, line: Statement, region: NumberSet): string | null {
  const places = Math.max(0, ...nodesOf(line).map((node) => digitsOf(node)?.places ?? 0));
  const isClose = (x: Real): boolean =>
    boundaryOf(truth).some(
      (exact) => !exact.equals(x) && Math.abs(exact.toNumber() - x.toNumber()) < 10 ** -places,
    );
  const values = places > 0 && hasPlainValues(line) ? boundaryOf(region) : [];
  return values.length > 0 && values.every(isClose)
    ? 'That decimal is close, but it is not exact or rounded correctly'
    : null;
}

function slipsAhead({ last, task, unknown }: Solving): Slip[] {
  const steps = orNull(() => workTask(last.line, { ...task, unknown }).steps) ?? [];
  return steps.slice(0, STEPS_AHEAD).flatMap(({ shown }) => ('answer' in shown ? [] : misreadingsOf(shown)));
}

function commonSlip(state: Solving, line: Statement, region: NumberSet): string | null {
  const probes = probesOf(region).map(
    (x) => [withLetter(state.setting, state.unknown, x), region.has(x)] as const,
  );
  // Trying a few values first saves solving each slip's line.
  const hasSameSolutions = ({ result }: Slip): boolean =>
    orNull(
      () =>
        probes.every(([at, isIn]) => holds(result, at) === isIn) &&
        sameRegion(regionOf(state, result), region),
    ) ?? false;
  const hasSameTerms = ({ result }: Slip): boolean =>
    orNull(
      () =>
        sameTerms(state, result, line) ||
        (isPair(result) && isPair(line) && scalesBothSides(state, result, line)),
    ) ?? false;
  const among = (slips: readonly Slip[]): Slip | undefined => {
    const fitting = slips.filter(hasSameSolutions);
    // Having no solution, or every one, is too common to tell one slip from another.
    return fitting.find(hasSameTerms) ?? (region.points.length > 0 ? fitting[0] : undefined);
  };
  return (among(slipsFrom(state.last.line)) ?? among(slipsAhead(state)))?.message ?? null;
}

function mismatch({ last }: Solving, _: Statement, region: NumberSet): string {
  if (sameRegion(last.region, region))
    return 'It has the same solutions only by luck: no step leads to it from the line before. Check the arithmetic';
  if (boundaryOf(region).length === 0 && boundaryOf(last.region).length > 0)
    return `This is ${isEmpty(region) ? 'never' : 'always'} true, but the line before is not. Check the arithmetic`;
  return 'It does not have the same solutions as the line before. Check the arithmetic';
}

/** Names the slip where it is a common one. It never gives the answer away, since the line may be tried again. */
export function diagnose(state: Solving, line: Statement, region: NumberSet): string {
  for (const explain of [wrongFactors, signsOfFactors, wrongFormula, commonSlip, wrongRounding]) {
    const message = orNull(() => explain(state, line, region));
    if (message !== null) return message;
  }
  return mismatch(state, line, region);
}

/** Why the working ends without some of the solutions. */
export function causeOfLoss(state: Solving, kept: NumberSet): string {
  const before = lastWhole(state).line;
  const [left, right] = before.kind === 'relation' ? before.sides : [];
  const lost = state.isEquation ? 'A solution was lost' : 'This is only part of the answer';
  if (contains(before, (node) => node.kind === 'call' && node.name === 'abs'))
    return `${lost}. An absolute value gives two cases, one positive and one negative`;
  if (!state.isEquation && contains(before, (node) => hasVariable(divisorOf(node) ?? number(1))))
    return 'The denominator may be negative, and multiplying by it would then reverse the sign. Get 0 on one side, and use a sign chart';
  if (left?.kind === 'power' && right && !hasVariable(right))
    return `${lost}. An even root gives two cases, one positive and one negative`;
  if (
    state.isEquation &&
    !isFactored(againstZero(before)) &&
    state.truth.has(Real.ZERO) &&
    !kept.has(Real.ZERO)
  )
    return `${lost}. Dividing by ${state.unknown} throws away the solution 0, so factor instead`;
  return `${lost}. This line is one case, and another case is never taken up`;
}
