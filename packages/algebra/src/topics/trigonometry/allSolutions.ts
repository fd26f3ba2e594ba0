/**
 * The check of an equation's solutions, by none of the steps' identities. With t = tan(u/2), every ratio of a
 * multiple of u is a fraction in t, so the solutions come from the real roots of one polynomial.
 */
import { lcm, Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  type Interval,
  number,
  type Relation,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Value } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { fitsValues } from '../../check/fitting';
import { Complex } from '../../check/numbers/complex';
import { holds, realValue, type Setting, withLetter } from '../../check/numbers/evaluate';
import { oneDegree } from '../../check/numbers/functions';
import { Real } from '../../check/numbers/real';
import { isFinite, solutionsOf, sortedDistinct } from '../../check/solutions/region';
import { rightIf, Undecided } from '../../check/undecided';
import { fromPolynomial } from '../../core/convert';
import { spend } from '../../core/limits';
import { Polynomial } from '../../core/polynomial';
import { keyOf } from '../../core/shape';
import { maths } from '../../plane/maths';
import type { Verdict } from '../../types';
import { linearParts, type RatioName, ratiosIn, replacedIn } from './angles';

const MOST_MULTIPLE = 12;
const IN_SINE_AND_COSINE: Readonly<Record<RatioName, string>> = {
  sin: 's/r',
  cos: 'c/r',
  tan: 's/c',
  csc: 'r/s',
  sec: 'r/c',
  cot: 'c/s',
};

function whole(count: number | bigint): Real {
  return Real.of(Rational.of(count));
}

function realOf(tree: Expression, setting: Setting): Real {
  const value = realValue(tree, setting);
  if (!value) throw new Undecided();
  return value;
}

/** cos(nu) and sin(nu) are the two parts of (1 + it)^(2n), over (1 + t^2)^n. */
function partsOfMultiple(n: number): { c: Expression; s: Expression; r: Expression } {
  const t = Polynomial.variable('t').scale(Rational.of(Math.sign(n)));
  let [c, s] = [Polynomial.ONE, Polynomial.ZERO];
  for (let done = 0; done < 2 * Math.abs(n); done++) [c, s] = [c.sub(s.mul(t)), s.add(c.mul(t))];
  return {
    c: fromPolynomial(c),
    s: fromPolynomial(s),
    r: fromPolynomial(Polynomial.ONE.add(t.mul(t)).pow(Math.abs(n))),
  };
}

/** The solutions repeat: each is one of `starts` plus a whole number of periods. */
function repeatingSolutions(
  equation: Relation,
  letter: string,
  setting: Setting,
): { starts: Real[]; period: Real } {
  const perUnit = setting.radians ? Real.ONE : oneDegree();
  const angles = ratiosIn(equation).map((ratio) => {
    const parts = linearParts(ratio.argument, letter);
    if (!parts) throw new Undecided();
    return { ratio, pace: realOf(parts.pace, setting), start: realOf(parts.start, setting) };
  });
  const [first] = angles;
  const shares = angles.flatMap(({ pace }) => (first && pace.divide(first.pace).asFraction()) ?? []);
  if (!first || shares.length < angles.length) throw new Undecided();
  // u = pace × x + start, and the first angle is `parts` times u.
  const parts = shares.reduce((found, { denominator }) => lcm(found, denominator), 1n);
  const [pace, start] = [first.pace.divide(whole(parts)), first.start.divide(whole(parts))];
  let inT: Setting = { ...setting, letters: {} };
  const stands = new Map(
    angles.map((angle, at) => {
      const n = (shares[at] as Rational).multiply(Rational.of(parts)).toNumber();
      if (Math.abs(n) > MOST_MULTIPLE) throw new Undecided();
      const phase = angle.start.subtract(start.multiply(whole(n))).multiply(perUnit);
      const [p, q] = [`p_${at}`, `q_${at}`];
      inT = withLetter(withLetter(inT, p, phase.cos().tidied()), q, phase.sin().tidied());
      const plain = {
        ...partsOfMultiple(n),
        p: { kind: 'variable', name: p },
        q: { kind: 'variable', name: q },
      } as const;
      const turned = phase.isZero()
        ? plain
        : { ...plain, c: maths('pc - qs', plain), s: maths('ps + qc', plain) };
      return [keyOf(angle.ratio), maths(IN_SINE_AND_COSINE[angle.ratio.name], turned)];
    }),
  );
  if (variablesOf(replacedIn(equation, (node) => (stands.has(keyOf(node)) ? number(0) : null))).length > 0)
    throw new Undecided();
  const region = solutionsOf(
    replacedIn(equation, (node) => stands.get(keyOf(node))),
    't',
    inT,
  );
  if (!isFinite(region)) throw new Undecided();
  const starts = [Real.pi(), ...region.points.map((t) => t.atan().multiply(whole(2)))]
    .map((u) => u.divide(perUnit).subtract(start).divide(pace).tidied())
    .filter((x) => holds(equation, withLetter(setting, letter, x)));
  return { starts, period: Real.pi().multiply(whole(2)).divide(perUnit).divide(pace).abs().tidied() };
}

/** Those of start + k × step that lie between two numbers, the ends included. */
function between(start: Real, step: Real, from: Real, to: Real): Real[] {
  const found: Real[] = [];
  for (let k = Math.floor(from.subtract(start).divide(step).toNumber()); ; k++) {
    spend(10);
    const x = start.add(step.multiply(whole(k)));
    if (x.compare(to) > 0) return found;
    if (x.compare(from) >= 0) found.push(x);
  }
}

export function areAllWithin(
  said: readonly Value[],
  equation: Relation,
  letter: string,
  within: Interval,
  setting: Setting,
): Verdict {
  const { starts, period } = repeatingSolutions(equation, letter, setting);
  const [from, to] = [realOf(within.from, setting), realOf(within.to, setting)];
  const truths = starts
    .flatMap((start) => between(start, period, from, to))
    .filter((x) => (within.includesFrom || !x.equals(from)) && (within.includesTo || !x.equals(to)));
  return fitsValues(
    said,
    truths.map((x) => new Complex(x)),
    setting,
  );
}

/** Each value holds a letter that stands for any integer. */
export function areAllFamilies(
  said: readonly Value[],
  equation: Relation,
  letter: string,
  setting: Setting,
): Verdict {
  const { starts, period } = repeatingSolutions(equation, letter, setting);
  const families = said.map((value) => {
    const [k, another] = variablesOf(treeOf(value));
    if (!k || another || !linearParts(treeOf(value), k)) throw new Undecided();
    const [start, next] = [0, 1].map((count) =>
      realOf(treeOf(value), withLetter(setting, k, whole(count))),
    ) as [Real, Real];
    const share = next.subtract(start).abs().divide(period).asFraction();
    if (!share) throw new Undecided();
    return { start, step: next.subtract(start).abs(), periods: share.numerator };
  });
  const window = period.multiply(whole(families.reduce((found, { periods }) => lcm(found, periods), 1n)));
  const [mine, theirs] = [starts.map((start) => ({ start, step: period })), families].map((each) =>
    sortedDistinct(each.flatMap(({ start, step }) => between(start, step, Real.ZERO, window))),
  ) as [Real[], Real[]];
  return rightIf(mine.length === theirs.length && mine.every((x, at) => theirs[at]?.equals(x)));
}
