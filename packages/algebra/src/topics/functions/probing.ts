/** What the checks know of a function. It comes from values and from solving f(x) = y, never from its layers. */
import { Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  type Expression,
  nodesOf,
  relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { claimOfRegion, oneOf, regionOf } from '../../check/claim';
import { holds, realValue, type Setting, withLetter } from '../../check/numbers/evaluate';
import { Real } from '../../check/numbers/real';
import { PLAIN } from '../../check/numbers/samples';
import {
  probesOf,
  type NumberSet,
  samplesBetween,
  solutionsOf,
  sortedDistinct,
} from '../../check/solutions/region';
import { orNull, Undecided } from '../../check/undecided';
import { toPolynomial } from '../../core/convert';
import { piecesOf, type Subject } from './subject';

/** A function's angles are in radians. */
export const SETTING: Setting = { ...PLAIN, radians: true };
const OUTPUT = 'y_0';
const NUDGE = Real.of(Rational.of(1, 1000));
const TEN = Real.of(Rational.of(10));
/** Each is tried in turn, since a power of a very large number is out of reach. */
const DISTANCES: readonly (readonly Real[])[] = [
  ...[
    [15n, 30n, 45n],
    [4n, 8n, 12n],
  ].map((powers) => powers.map((power) => TEN.power(power))),
  [30, 60, 90].map((size) => Real.of(Rational.of(size))),
  [6, 12, 18].map((size) => Real.of(Rational.of(size))),
];

/** True at each input whose output is `output`, or that has any. */
export function reaching(subject: Subject, output?: Expression): Statement {
  return compound(
    'or',
    piecesOf(subject).map(({ value, conditions }) =>
      compound('and', [...conditions, relation(value, '=', output ?? value)]),
    ),
  );
}

export function trueDomain(subject: Subject): NumberSet {
  return solutionsOf(reaching(subject), subject.letter, SETTING);
}

export function inputsFor(subject: Subject, output: Real): NumberSet {
  return solutionsOf(
    reaching(subject, variable(OUTPUT)),
    subject.letter,
    withLetter(SETTING, OUTPUT, output),
  );
}

/** Null outside the domain. */
export function outputAt({ formula, letter, limit }: Subject, input: Real): Real | null {
  const setting = withLetter(SETTING, letter, input);
  return limit && !holds(limit, setting) ? null : realValue(formula, setting);
}

export function realsOf(trees: readonly Expression[]): Real[] {
  return trees.flatMap((tree) => realValue(tree, SETTING) ?? []);
}

/** The points, a number just to each side of them, and one in each stretch between. */
export function around(points: readonly Real[]): Real[] {
  const sorted = sortedDistinct(points);
  const beside = sorted.flatMap((point) => [point.subtract(NUDGE), point.add(NUDGE)]);
  return [...sorted, ...beside, ...samplesBetween(sorted)];
}

/** Whether a set has more than one number in it. */
export function hasSeveral(region: NumberSet): boolean {
  return probesOf(region).filter(region.has).length > 1 || samplesBetween(region.points).some(region.has);
}

/** A limit and how far off it may be; or that the values run away; or that there are none on that side. */
export type Approach = { readonly value: Real; readonly error: Real } | 'endless' | 'outside';

function approachAlong(subject: Subject, inputs: readonly Real[]): Approach {
  const [first, second, third] = inputs.map((input) => outputAt(subject, input));
  if (!first || !second || !third) return 'outside';
  const [early, late] = [second.subtract(first).abs(), third.subtract(second).abs()];
  if (late.multiply(TEN).compare(early) <= 0) return { value: third, error: late };
  if (late.add(late).compare(early) >= 0) return 'endless';
  throw new Undecided();
}

/** Runs of inputs that near a place from below (-1) or above (1), or go off that way if there is none. */
function runsTowards({ formula }: Subject, place: Real | null, way: -1 | 1): Real[][] {
  const exponents = nodesOf(formula).flatMap((node) => (node.kind === 'power' ? node.exponent : []));
  const steepness = Math.max(0, ...exponents.map((exponent) => toPolynomial(exponent)?.degree() ?? 0));
  return DISTANCES.slice(place || steepness === 0 ? 0 : steepness === 1 ? 2 : 3).map((distances) => {
    const offsets = distances.map((distance) => (way < 0 ? distance.negate() : distance));
    return place ? offsets.map((offset) => place.add(offset.reciprocal())) : offsets;
  });
}

/** What the outputs do along those runs. */
export function approach(subject: Subject, place: Real | null, way: -1 | 1): Approach {
  for (const inputs of runsTowards(subject, place, way)) {
    const found = orNull(() => approachAlong(subject, inputs));
    if (found) return found;
  }
  throw new Undecided();
}

/** For outputs whose approach is endless. */
export function runsUpwards(subject: Subject, place: Real | null, way: -1 | 1): boolean {
  const [inputs = []] = runsTowards(subject, place, way);
  const [, before, last] = inputs.map((input) => outputAt(subject, input));
  if (!before || !last) throw new Undecided();
  return last.compare(before) > 0;
}

export function settlesOn(found: Approach, value: Real): boolean {
  return typeof found !== 'string' && found.value.subtract(value).abs().compare(found.error) <= 0;
}

/** Null where the answer is not a set of real numbers. */
export function claimedBy(answer: Answer): NumberSet | null {
  const values = answer.kind === 'roots' ? answer.roots : answer.kind === 'list' ? answer.items : null;
  const claim = answer.kind === 'region' ? claimOfRegion(answer.region) : values && oneOf(values);
  return claim && regionOf(claim, (end) => realValue(treeOf(end), SETTING));
}
