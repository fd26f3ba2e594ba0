import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  number,
  point,
  print,
  relation,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Region } from '../../answers/answer';
import { rightIf } from '../../check/kit';
import { Real } from '../../check/numbers/real';
import { probesOf, type NumberSet } from '../../check/solutions/region';
import { orNull, verdictOf } from '../../check/undecided';
import { fromPolynomial, toPolynomial, toRatio } from '../../core/convert';
import { unlessDeclined } from '../../core/decline';
import { divide } from '../../core/division';
import { numberTree } from '../../core/numbers';
import { remembered } from '../../core/remembered';
import { hasVariable } from '../../core/shape';
import { signed } from '../../core/term';
import { exact, type Found, summary } from '../../plane/maths';
import { describe } from '../../solving/region';
import { aside, type Step, type StepRule } from '../../steps/step';
import {
  EVERYWHERE,
  isSameRegion,
  NOWHERE,
  onlyAt,
  rationalOf,
  realSign,
  substitute,
  union,
} from '../../toolkit';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { type Course, courseOf, heightAt, partOf, valuesOf } from './branches';
import { inIntervals, regionAnswer, setIn, type Stretch, stretchesOf, wholeOf } from './domain';
import type { Layer } from './layers';
import { approach, around, claimedBy, inputsFor, outputAt, realsOf, trueDomain } from './probing';
import { PROPERTIES } from './propertyRules';
import { outputOf, type Subject } from './subject';
import { branchTable } from './trends';

const MAX_DENOMINATOR = 200;

/** "√(x - 2) ≥ 0" */
function said(part: Expression, values: Region, output: string): Step['shown'] {
  const shown = describe(values, output);
  return 'answer' in shown ? shown : substitute(shown, { [output]: part });
}

function ruleFor({ kind, by }: Layer): StepRule {
  if (kind === 'scale') return realSign(by) === -1 ? PROPERTIES.flips : PROPERTIES.scales;
  if (kind !== 'power') return PROPERTIES[kind];
  const exponent = rationalOf(by) ?? Rational.ONE;
  if (exponent.isNegative()) return PROPERTIES.reciprocal;
  if (exponent.denominator % 2n === 0n) return PROPERTIES.evenRoot;
  return exponent.numerator % 2n === 0n ? PROPERTIES.evenPower : PROPERTIES.oddPower;
}

function coreSteps(course: Course, output: string): Step[] {
  const { form, turns } = course;
  const { core, letter, ratio } = form;
  const values = valuesOf(course, 0);
  const shown = said(core, values, output);
  const degree = toPolynomial(core)?.degree();
  const [turn] = turns;
  if (degree === 0) return [aside(PROPERTIES.constant, shown, core)];
  if (degree === 1) return [aside(PROPERTIES.linear, shown, core, isSameRegion(values, EVERYWHERE))];
  if (degree !== 2 || !turn) return [branchTable(course, 0), aside(PROPERTIES.covered, shown, core)];
  const height = heightAt(form, turn, 0);
  const opensDown = ratio.numerator.leadingCoefficient().isNegative();
  return [
    aside(PROPERTIES.vertex, point([turn, height]), core, relation(variable(letter), '=', turn)),
    aside(PROPERTIES.fromVertex, shown, opensDown, height, course.joints.length > 1),
  ];
}

/** (2x + 1)/(x - 3) as 2 + 7/(x - 3), where that leaves the letter only below. */
function dividedOut(formula: Expression): Expression | null {
  const ratio = formula.kind === 'fraction' && hasVariable(formula.numerator) ? toRatio(formula) : null;
  if (!ratio || ratio.denominator.degree() === 0) return null;
  const { quotient, remainder } = divide(ratio.numerator, ratio.denominator);
  const [whole, left] = [quotient.constantValue(), remainder.constantValue()];
  if (!whole || whole.isZero() || !left) return null;
  const below = fromPolynomial(ratio.denominator.scale(Rational.of(left.denominator)));
  return sum([numberTree(whole), signed(left.isNegative(), fraction(number(left.abs().numerator), below))]);
}

function rangeOfStretch({ value: formula, region }: Stretch, letter: string, output: string): Found<Region> {
  if (!region.between.includes(true)) {
    const heights = region.points.map((input) => exact(substitute(formula, { [letter]: input })));
    const rows = [[letter, formula], ...region.points.map((input, at) => [input, heights[at] as Expression])];
    const value = onlyAt(heights);
    const listing = aside(PROPERTIES.eachInput, { answer: regionAnswer(output, value) });
    return { steps: [{ ...listing, layout: { kind: 'table', rows } }], value };
  }
  const degree = toPolynomial(formula)?.degree() ?? 0;
  if (degree > 1 && degree % 2 === 1 && isSameRegion(region, EVERYWHERE))
    return {
      steps: [aside(PROPERTIES.oddDegree, said(formula, EVERYWHERE, output), degree)],
      value: EVERYWHERE,
    };
  const divided = dividedOut(formula);
  const course = courseOf(divided ?? formula, letter, region);
  const steps = course.form.layers.map((layer, at) =>
    aside(
      ruleFor(layer),
      said(partOf(course.form, at + 1), valuesOf(course, at + 1), output),
      print(exact(layer.by)),
      layer.outer,
    ),
  );
  const dividing = divided ? [aside(PROPERTIES.divide, relation(formula, '=', divided))] : [];
  return { steps: [...dividing, ...coreSteps(course, output), ...steps], value: valuesOf(course) };
}

export const rangeOf = remembered((subject: Subject): Found<Region> => {
  const [{ letter }, output] = [subject, outputOf(subject)];
  const domain = stretchesOf(subject);
  const whole = wholeOf(domain.value);
  const found = domain.value.map((stretch) => ({ stretch, ...rangeOfStretch(stretch, letter, output) }));
  const steps = found.flatMap(({ stretch, steps: own, value }) =>
    found.length === 1
      ? own
      : summary(PROPERTIES.pieceRange, { answer: regionAnswer(output, value) }, own, stretch.value),
  );
  const first = isSameRegion(whole, EVERYWHERE)
    ? []
    : [summary(PROPERTIES.domainFirst, { answer: regionAnswer(letter, whole) }, domain.steps)];
  return { steps: [...first, ...steps], value: found.map(({ value }) => value).reduce(union, NOWHERE) };
});

/** The simple fraction that a limit seems to be, which a range may leave out. */
function likelyLimit(subject: Subject, place: Real | null, way: -1 | 1): Real[] {
  const found = orNull(() => approach(subject, place, way));
  const value = found && typeof found !== 'string' ? found.value.toNumber() : NaN;
  for (let denominator = 1; denominator <= MAX_DENOMINATOR; denominator++) {
    const numerator = Math.round(value * denominator);
    if (Math.abs(value * denominator - numerator) < 1e-9)
      return [Real.of(Rational.of(BigInt(numerator), BigInt(denominator)))];
  }
  return [];
}

/** A number is in the range just where f(x) = it has a solution. Our own ends only add places to look. */
export function isRange(subject: Subject, claimed: NumberSet): boolean {
  const edges = trueDomain(subject).points;
  const limits = [null, ...edges].flatMap((place) => [
    ...likelyLimit(subject, place, -1),
    ...likelyLimit(subject, place, 1),
  ]);
  const own = realsOf(unlessDeclined(() => rangeOf(subject))?.value.points ?? []);
  const outputs = around([...edges, Real.ZERO]).flatMap(
    (input) => orNull(() => outputAt(subject, input)) ?? [],
  );
  const isReached = (output: Real): boolean => {
    const inputs = inputsFor(subject, output);
    return probesOf(inputs).some(inputs.has);
  };
  return (
    outputs.every(claimed.has) &&
    around([...claimed.points, ...own, ...limits]).every(
      (output) => claimed.has(output) === isReached(output),
    )
  );
}

export function rangeExercise(subject: Subject, asIntervals: boolean): Exercise {
  const output = outputOf(subject);
  return {
    type: 'other',
    work() {
      const { steps, value } = rangeOf(subject);
      const isFinite = !value.between.includes(true);
      return {
        title: 'Range',
        steps: [
          ...subject.steps,
          ...steps,
          ...(isFinite ? [] : [inIntervals('range', output, value, asIntervals)]),
        ],
        answer: isFinite
          ? { kind: 'list', items: value.points.map((height) => ({ exact: height })), isOrdered: false }
          : regionAnswer(output, value, asIntervals),
      };
    },
    // A range may be written in f(x) as well as in y.
    read: (text) => setIn(text.split(print(subject.named)).join(output), output),
    check: (answer): Verdict =>
      verdictOf(() => {
        const claimed = claimedBy(answer);
        return rightIf(claimed !== null && isRange(subject, claimed));
      }),
  };
}
