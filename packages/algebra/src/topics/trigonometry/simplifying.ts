/** Expressions in the ratios of one angle: simplified, or shown to be equal. */
import {
  call,
  type Expression,
  fraction,
  nodesOf,
  type Relation,
  relation,
  sameTree,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { treeOf, wordAnswer } from '../../answers/values';
import { allOf, isWord, ofKind, sameValue } from '../../check/kit';
import { Atoms, fromPolynomial, raised, type Ratio, scaled, toRatio } from '../../core/convert';
import { divide, gcd } from '../../core/division';
import { Polynomial } from '../../core/polynomial';
import { formula, type Found } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import type { Exercise } from '../topic';
import { type RatioName, ratiosIn } from './angles';
import { towardsOneAngle } from './identities';
import { TRIG } from './rules';

const IN_RADIANS = { radians: true };
const POWERS = [0, 1, -1, 2, -2, 3, -3, 4, -4];

function isSameFraction(a: Ratio, b: Ratio): boolean {
  return a.numerator.equals(b.numerator) && a.denominator.equals(b.denominator);
}

/** With 1 - sin² below the bar, and not -1 + sin². */
function inLowestTerms({ numerator, denominator }: Ratio): Ratio {
  const common = gcd(numerator, denominator);
  const { terms } = divide(denominator, common).quotient;
  const divisor = terms[terms.length - 1]?.coefficient.isNegative() ? common.neg() : common;
  return {
    numerator: divide(numerator, divisor).quotient,
    denominator: divide(denominator, divisor).quotient,
  };
}

/** Polynomials in the sine and cosine of one angle. */
class Circle {
  private readonly atoms = new Atoms();
  private readonly sine: string;
  private readonly cosine: string;

  constructor(readonly angle: Expression) {
    this.sine = this.atoms.nameOf(call('sin', angle));
    this.cosine = this.atoms.nameOf(call('cos', angle));
  }

  /** As one fraction in lowest terms. Null if anything but the two ratios is left in it. */
  read(tree: Expression): Found<Ratio> | null {
    const rewritten = towardsOneAngle(tree, this.angle);
    const last = rewritten[rewritten.length - 1]?.tree ?? tree;
    const ratio = toRatio(last, this.atoms);
    const names = ratio?.numerator.mul(ratio.denominator).variables() ?? [];
    if (!ratio || names.some((name) => name !== this.sine && name !== this.cosine)) return null;
    const value = inLowestTerms(ratio);
    const joined = this.write(value);
    return {
      value,
      steps: [
        ...rewritten.map((each) => aside(TRIG.identity, each.tree, { all: each.identities })),
        ...(sameTree(joined, last) ? [] : [aside(TRIG.joinUp, joined)]),
      ],
    };
  }

  write({ numerator, denominator }: Ratio): Expression {
    const [top, bottom] = [numerator, denominator].map((part) =>
      fromPolynomial(part, { atoms: this.atoms }),
    ) as [Expression, Expression];
    return denominator.equals(Polynomial.ONE) ? top : fraction(top, bottom);
  }

  /** With each squared sine as 1 - cos², which leaves just one way to write it. */
  reduced(polynomial: Polynomial): Polynomial {
    const square = Polynomial.ONE.sub(Polynomial.variable(this.cosine).pow(2));
    return polynomial
      .coefficientsIn(this.sine)
      .map((each, power) =>
        each.mul(square.pow(Math.floor(power / 2))).mul(Polynomial.variable(this.sine).pow(power % 2)),
      )
      .reduce((a, b) => a.add(b), Polynomial.ZERO);
  }

  /** The same fraction, carried on until it has no squared sine. */
  withoutSquaredSines({ steps, value }: Found<Ratio>): Found<Ratio> {
    const [numerator, denominator] = [this.reduced(value.numerator), this.reduced(value.denominator)];
    if (denominator.isZero() || isSameFraction(value, { numerator, denominator })) return { steps, value };
    const lowest = inLowestTerms({ numerator, denominator });
    return { steps: [...steps, this.byPythagoras(this.write(lowest))], value: lowest };
  }

  /** A number times powers of the ratios, if it equals that. */
  asProduct({ numerator, denominator }: Ratio): Expression | null {
    const powers = (sines: number, cosines: number): Polynomial =>
      Polynomial.variable(this.sine)
        .pow(Math.max(0, sines))
        .mul(Polynomial.variable(this.cosine).pow(Math.max(0, cosines)));
    for (const sines of POWERS)
      for (const cosines of POWERS) {
        const top = this.reduced(numerator.mul(powers(-sines, -cosines)));
        const bottom = this.reduced(denominator.mul(powers(sines, cosines)));
        if (bottom.isZero()) return null;
        const times = top.leadingCoefficient().divide(bottom.leadingCoefficient());
        if (top.equals(bottom.scale(times))) return scaled(times, this.factorsFor(sines, cosines));
      }
    return null;
  }

  private factorsFor(sines: number, cosines: number): Expression[] {
    const tangents =
      sines * cosines < 0 ? Math.sign(sines) * Math.min(Math.abs(sines), Math.abs(cosines)) : 0;
    const factor = (power: number, name: RatioName, reciprocal: RatioName): Expression[] =>
      power === 0 ? [] : [raised(call(power > 0 ? name : reciprocal, this.angle), Math.abs(power))];
    return [
      ...factor(sines - tangents, 'sin', 'csc'),
      ...factor(cosines + tangents, 'cos', 'sec'),
      ...factor(tangents, 'tan', 'cot'),
    ];
  }

  byPythagoras(shown: Statement): Step {
    return aside(TRIG.identity, shown, formula('sin(u)^2 + cos(u)^2 = 1', { u: this.angle }));
  }
}

function circleFor(tree: Statement): Circle | null {
  const [[first, ...others], [letter = 'x']] = [ratiosIn(tree), variablesOf(tree)];
  const isOneAngle =
    first?.argument.kind !== 'negate' &&
    others.every(({ argument }) => first && sameTree(argument, first.argument));
  return first ? new Circle(isOneAngle ? first.argument : variable(letter)) : null;
}

/** Null unless it comes to a product of ratios that is shorter. */
export function simplifyingExercise(tree: Expression): Exercise | null {
  const circle = circleFor(tree);
  const found = circle?.read(tree);
  const exact = circle && found && circle.asProduct(found.value);
  if (!exact || nodesOf(exact).length >= nodesOf(tree).length) return null;
  const isOneTerm = found.value.numerator.mul(found.value.denominator).terms.length < 2;
  const last = isOneTerm ? aside(TRIG.nameRatios, exact) : circle.byPythagoras(exact);
  return {
    type: 'expression',
    work: () => ({
      title: 'Trigonometric identities',
      steps: sameTree(circle.write(found.value), exact) ? found.steps : [...found.steps, last],
      answer: { kind: 'value', value: { exact } },
    }),
    check: (answer) => ofKind(answer, 'value', ({ value }) => sameValue(tree, treeOf(value), IN_RADIANS)),
  };
}

/** Null unless the sides are equal. */
export function identityExercise(identity: Relation): Exercise | null {
  const circle = circleFor(identity);
  const [left, right] = identity.sides as [Expression, Expression];
  const [first, second] = [left, right].map((side) => {
    const read = circle?.read(side);
    return read && circle?.withoutSquaredSines(read);
  });
  if (!circle || !first || !second) return null;
  const common = gcd(first.value.denominator, second.value.denominator);
  const over = (own: Ratio, other: Ratio): Ratio => {
    const lacking = divide(other.denominator, common).quotient;
    return { numerator: own.numerator.mul(lacking), denominator: own.denominator.mul(lacking) };
  };
  const [a, b] = [over(first.value, second.value), over(second.value, first.value)];
  const numerator = circle.reduced(a.numerator);
  if (!numerator.equals(circle.reduced(b.numerator))) return null;
  const both = circle.write(a.numerator.equals(b.numerator) ? a : { ...a, numerator });
  const onSide = (name: string, side: Expression, { steps }: Found<Ratio>): Step[] =>
    steps.length > 0 ? [aside(TRIG.takeSide, side, name), ...steps] : [];
  return {
    type: 'equation',
    work: () => ({
      title: 'Trigonometric identities',
      steps: [
        ...onSide('left', left, first),
        ...onSide('right', right, second),
        ...(first.value.denominator.equals(second.value.denominator)
          ? []
          : [aside(TRIG.sameBelow, relation(circle.write(a), '=', circle.write(b)))]),
        ...(a.numerator.equals(b.numerator) ? [] : [circle.byPythagoras(relation(both, '=', both))]),
        aside(TRIG.sidesAgree, identity, both),
      ],
      answer: wordAnswer('true'),
    }),
    check: (answer) =>
      allOf([
        sameValue(left, right, IN_RADIANS) === 'right' || sameValue(right, left, IN_RADIANS) === 'right'
          ? 'right'
          : 'unknown',
        isWord(answer, 'true'),
      ]),
  };
}
