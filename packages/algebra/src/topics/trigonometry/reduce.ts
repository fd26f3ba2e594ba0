import {
  call,
  compound,
  type Expression,
  type Relation,
  relation,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { Atoms, fromMonomial, raised, scaled, toRatio } from '../../core/convert';
import { Decline } from '../../core/decline';
import { factorize } from '../../core/factorize';
import { hasDecimal } from '../../core/numbers';
import { Polynomial } from '../../core/polynomial';
import { hasVariable, keyOf } from '../../core/shape';
import { withReplaced } from '../../core/substitute';
import { formula, type Found, ONE, ZERO } from '../../plane/maths';
import { difference } from '../../solving/values';
import { aside, opening, type Step } from '../../steps/step';
import { asides, solveEquation } from '../../toolkit';
import { type Ratio, ratiosIn, replacedIn } from './angles';
import { inSinesAndCosines, rewritings, type Rewritten, withoutSquare } from './identities';
import { TRIG } from './rules';

/** sin(2x) = 1/2 */
export interface Basic {
  readonly ratio: Ratio;
  readonly value: Expression;
}

const MOST_IDENTITIES = 6;

export function equationOf({ ratio, value }: Basic): Relation {
  return relation(ratio, '=', value);
}

export function outOfReach(): Decline {
  return new Decline('unsupported', 'I have no exact method for this trigonometric equation.');
}

/** An equation in one ratio, solved for that ratio. */
export function solvedForRatio(equation: Relation, ratio: Ratio): Found<Basic[]> {
  const [left, right] = equation.sides as [Expression, Expression];
  if (keyOf(left) === keyOf(ratio) && !hasVariable(right))
    return { steps: [], value: [{ ratio, value: right }] };
  const letter = variablesOf(equation).includes('u') ? 'v' : 'u';
  const plain = replacedIn(equation, (node) => (keyOf(node) === keyOf(ratio) ? variable(letter) : null));
  if (variablesOf(plain).join() !== letter) throw outOfReach();
  const { steps, roots, isIdentity } = solveEquation(plain, letter);
  if (isIdentity) throw outOfReach();
  const value = roots.map((root) => ({ ratio, value: root }));
  const last =
    value.length > 0
      ? aside(TRIG.isolate, compound('or', value.map(equationOf)), ratio)
      : aside(TRIG.noValue, plain, ratio);
  return { steps: [opening(last, [aside(TRIG.standIn, plain, letter, ratio), ...asides(steps)])], value };
}

/** One side of an equation whose other side is 0, as a polynomial in its ratios. */
class Side {
  readonly atoms = new Atoms();
  readonly polynomial: Polynomial;
  readonly hadFractions: boolean;
  readonly tree: Expression;

  constructor(private readonly written: Expression) {
    const ratio = toRatio(written, this.atoms);
    if (!ratio) throw outOfReach();
    const { numerator, denominator } = ratio;
    this.polynomial = numerator.leadingCoefficient().isNegative() ? numerator.neg() : numerator;
    this.hadFractions = denominator.degree() > 0;
    this.tree = this.write(this.polynomial);
  }

  write(polynomial: Polynomial): Expression {
    const writing = { atoms: this.atoms, decimals: hasDecimal(this.written) };
    const terms = polynomial.terms.map((term) => fromMonomial(term, writing));
    return sum([...terms.filter(hasVariable), ...terms.filter((term) => !hasVariable(term))]);
  }

  /** Null unless it splits. */
  factors(): { product: Expression; each: Expression[] } | null {
    const factorization = factorize(this.polynomial);
    const held = factorization.factors.filter(({ base }) => hasVariable(this.write(base)));
    return held.length > 1 || held.some(({ power }) => power > 1)
      ? {
          product: scaled(
            factorization.content,
            factorization.factors.map(({ base, power }) => raised(this.write(base), power)),
          ),
          each: held.map(({ base }) => this.write(base)),
        }
      : null;
  }

  /** The sine and cosine of one angle, if it holds those and no other ratio. */
  pair(): { sine: Ratio; cosine: Ratio } | null {
    const ratios = ratiosIn(this.tree);
    const [sine, cosine] = ['sin', 'cos'].map((name) => ratios.find((ratio) => ratio.name === name));
    return sine && cosine && ratios.length === 2 && keyOf(sine.argument) === keyOf(cosine.argument)
      ? { sine, cosine }
      : null;
  }

  /** The degree in these ratios that every term has, if they all have the same. */
  commonDegree(ratios: readonly Ratio[]): number | null {
    const names = ratios.map((ratio) => this.atoms.nameOf(ratio));
    const degrees = new Set(
      this.polynomial.terms.map(({ powers }) =>
        names.reduce((total, name) => total + (powers[name] ?? 0), 0),
      ),
    );
    return degrees.size === 1 ? ([...degrees][0] ?? null) : null;
  }
}

function after(steps: readonly Step[], rest: Found<Basic[]>): Found<Basic[]> {
  return { steps: [...steps, ...rest.steps], value: rest.value };
}

function using({ tree, identities }: Rewritten, used: number): Found<Basic[]> {
  const equation = relation(tree, '=', ZERO);
  return after([aside(TRIG.identity, equation, { all: identities })], toBasics(equation, used + 1));
}

function byFactoring(
  { product, each }: { product: Expression; each: Expression[] },
  used: number,
): Found<Basic[]> {
  const cases = each.map((factor) => relation(factor, '=', ZERO));
  const found = cases.map((equation) => toBasics(equation, used));
  return {
    steps: [
      aside(TRIG.factor, relation(product, '=', ZERO)),
      aside(TRIG.zeroProduct, compound('or', cases)),
      ...found.flatMap(({ steps }) => steps),
    ],
    value: found.flatMap(({ value }) => value),
  };
}

function byTangent(side: Side, used: number): Found<Basic[]> | null {
  const pair = side.pair();
  const degree = pair && side.commonDegree([pair.sine, pair.cosine]);
  if (!pair || !degree) return null;
  const u = pair.sine.argument;
  const divided = withReplaced(side.tree, (node) =>
    keyOf(node) === keyOf(pair.sine) ? call('tan', u) : keyOf(node) === keyOf(pair.cosine) ? ONE : null,
  );
  const equation = relation(new Side(divided).tree, '=', ZERO);
  const said = aside(
    TRIG.divideByCosine,
    equation,
    raised(pair.cosine, degree),
    formula('sin(u)/cos(u) = tan(u)', { u }),
  );
  return after([said], toBasics(equation, used + 1));
}

/** a × sin(x) + b = 0, where a and b hold only the cosine. */
function bySquaring(side: Side, used: number): Found<Basic[]> | null {
  const sine = side.pair()?.sine;
  const [b, a, more] = sine ? side.polynomial.coefficientsIn(side.atoms.nameOf(sine)) : [];
  if (!sine || !a || !b || more) return null;
  const left = side.write(a.mul(Polynomial.variable(side.atoms.nameOf(sine))));
  const equation = formula('l^2 = r^2', { l: left, r: side.write(b.neg()) });
  const squared = new Side(difference(...(equation.sides as [Expression, Expression])));
  const [way] = withoutSquare(squared.tree, sine);
  return way ? after([aside(TRIG.square, equation, left)], using(way, used)) : null;
}

/** Breaks an equation down into those of the form sin(ax + b) = c. Some of their solutions may be false. */
export function toBasics(equation: Relation, used = 0): Found<Basic[]> {
  const [only, another] = ratiosIn(equation);
  if (only && !another) return solvedForRatio(equation, only);
  const [left, right] = equation.sides as [Expression, Expression];
  const side = new Side(difference(left, right));
  if (used > MOST_IDENTITIES || side.polynomial.isZero()) throw outOfReach();
  const tidied = relation(side.tree, '=', ZERO);
  const factors = ratiosIn(side.tree).length > 1 ? side.factors() : null;
  const isAgainstZero = keyOf(right) === keyOf(ZERO);
  const isTidy = isAgainstZero && (keyOf(left) === keyOf(side.tree) || (factors && !side.hadFractions));
  const steps = isTidy ? [] : [aside(TRIG.oneSide, tidied, side.hadFractions, isAgainstZero)];
  if (!hasVariable(side.tree)) return { steps, value: [] };
  if (ratiosIn(side.tree).length === 1) return after(steps, toBasics(tidied, used));
  if (factors) return after(steps, byFactoring(factors, used));
  const ways = rewritings(side.tree).map((way) => ({ way, result: new Side(way.tree) }));
  const direct =
    ways.find(({ result }) => ratiosIn(result.tree).length < 2) ??
    ways.find(({ result }) => result.factors());
  const [fallback] = [
    ...inSinesAndCosines(side.tree),
    ...ways.map(({ way }) => way).filter(({ identities }) => !isCosineSquared(identities[0])),
  ];
  const rest =
    byTangent(side, used) ??
    (direct ? using(direct.way, used) : (bySquaring(side, used) ?? (fallback && using(fallback, used))));
  if (!rest) throw outOfReach();
  return after(steps, rest);
}

/** Squares are turned only into cosines, so that the work never goes round in a circle. */
function isCosineSquared(identity: Relation | undefined): boolean {
  const [left] = identity?.sides ?? [];
  return left?.kind === 'power' && left.base.kind === 'call' && left.base.name === 'cos';
}
