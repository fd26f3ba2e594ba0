import { Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  type Expression,
  fraction,
  nodesOf,
  number,
  power,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { raised, scaled } from '../../core/convert';
import { MAX_DEGREE, tooLarge } from '../../core/limits';
import { numberTree } from '../../core/numbers';
import { type PowerForm, powerFormOf, shareBase, writePowerForm } from '../../core/powerForm';
import { distinct, hasImaginary, involves, keyOf, termsOf } from '../../core/shape';
import { splitTerm } from '../../core/term';
import { gathered } from '../../steps/fold';
import { aside, asides, type Mention, remark, step } from '../../steps/step';
import { type Context, type RelationLine, replaceParts } from '../line';
import { NO_REAL_SOLUTION, type Rewrite, rewrite } from '../rewrite';
import { SOLVE } from '../sentences/equations';
import type { Candidates } from '../solver';
import { joinTerms, linearParts, multiplied, writeTerm } from '../terms';
import { rationalOf, simplest } from '../values';
import { exponentialOf } from './powerFactors';

/** A part to call by a new letter, and what each piece of the equation becomes. */
interface Substitution {
  readonly part: Expression;
  readonly replace: (node: Expression, letter: Expression) => Expression | null;
}

function powerOfLetter(letter: Expression, times: Rational): Expression {
  const size = times.abs().toNumber();
  if (size > MAX_DEGREE) throw tooLarge('The degree is');
  return times.isNegative() ? fraction(number(1), raised(letter, size)) : raised(letter, size);
}

/** A node as a rational power of something: √x is x to the 1/2. */
function asPower(node: Expression): { base: Expression; exponent: Rational } | null {
  if (node.kind === 'power') {
    const exponent = rationalOf(node.exponent);
    return exponent && !exponent.isZero() ? { base: node.base, exponent } : null;
  }
  const index = node.kind === 'root' ? rationalOf(node.index ?? number(2)) : null;
  return node.kind === 'root' && index ? { base: node.radicand, exponent: index.reciprocal() } : null;
}

/** The largest unit that goes into every exponent; negative where they all are. */
function commonStep(exponents: readonly Rational[]): Rational {
  const unit = exponents.reduce((found, exponent) => found.gcd(exponent), Rational.ZERO);
  return exponents.every((exponent) => exponent.isNegative()) ? unit.negate() : unit;
}

/** x^4 and x^2, (x - 1)^2 and (x - 1), x and √x, (ln x)^2 and ln x. */
function powersOfOneBase(line: RelationLine, base: Expression): Substitution | null {
  const exponentOf = (node: Expression): Rational | null => {
    if (keyOf(node) === keyOf(base)) return Rational.ONE;
    const parts = asPower(node);
    return parts && keyOf(parts.base) === keyOf(base) ? parts.exponent : null;
  };
  const found: { node: Expression; exponent: Rational }[] = [];
  const rest = replaceParts(line.relation, (node) => {
    const exponent = exponentOf(node);
    if (exponent) found.push({ node, exponent });
    return exponent && number(1);
  });
  const unit = commonStep(found.map(({ exponent }) => exponent));
  const isVaried =
    found.some(({ exponent }) => !exponent.equals(unit)) &&
    distinct(found.map(({ node }) => node)).length > 1;
  if (involves(rest, line.unknown) || !isVaried || (base.kind === 'variable' && unit.isOne())) return null;
  return {
    part:
      found.find(({ exponent }) => exponent.equals(unit))?.node ??
      (unit.isOne() ? base : power(base, numberTree(unit))),
    replace: (node, letter) => {
      const exponent = exponentOf(node);
      return exponent && powerOfLetter(letter, exponent.divide(unit));
    },
  };
}

/** An exponential with a linear exponent, as `scale` times the smallest base to the power `rate` x. */
interface Growth {
  readonly node: Expression;
  readonly form: PowerForm;
  readonly rate: Rational;
  readonly scale: Expression;
  readonly isPure: boolean;
}

function growthOf(line: RelationLine, node: Expression): Growth | null {
  const parts = exponentialOf(line, node);
  const form = parts && powerFormOf(parts.base);
  const linear = parts && linearParts(parts.exponent, line.unknown);
  if (!parts || !form?.base || !linear) return null;
  const scale = power(parts.base, numberTree(linear.constant));
  return { node, form, rate: linear.slope.multiply(form.exponent), scale, isPure: linear.constant.isZero() };
}

/** 4^x, 2^(x + 1) and 2^(-x) are all made of 2^x. */
function exponentialsOfOneBase(line: RelationLine): Substitution | null {
  const read = (node: Expression): Growth | null => growthOf(line, node);
  const found = nodesOf(line.relation).flatMap((node) => read(node) ?? []);
  const rest = replaceParts(line.relation, (node) => read(node) && number(1));
  const [first] = found;
  if (!first || involves(rest, line.unknown) || !shareBase(found.map(({ form }) => form))) return null;
  if (distinct(found.map(({ node }) => node)).length < 2) return null;
  const unit = commonStep(found.map(({ rate }) => rate));
  const base = writePowerForm({ base: first.form.base, exponent: Rational.ONE });
  return {
    part:
      found.find(({ rate, isPure }) => isPure && rate.equals(unit))?.node ??
      power(base, scaled(unit, [variable(line.unknown)])),
    replace: (node, letter) => {
      const parts = read(node);
      return (
        parts &&
        multiplied(simplest(parts.scale, line.context), powerOfLetter(letter, parts.rate.divide(unit)))
      );
    },
  };
}

/** A polynomial is worth a new letter only if it is a quadratic in that letter, with no common factor to take out. */
function isBetterFactored(line: RelationLine, part: Expression): boolean {
  const polynomial = line.polynomial();
  if (!polynomial) return false;
  const hasCommonFactor =
    asPower(part)?.base.kind === 'variable' && polynomial.coefficientsIn(line.unknown)[0]?.isZero();
  return Boolean(hasCommonFactor) || line.blocks.length > 2;
}

function findSubstitution(line: RelationLine): Substitution | null {
  const bases = distinct(line.blocks.map((block) => asPower(block)?.base ?? block));
  for (const base of bases) {
    const found = powersOfOneBase(line, base);
    if (found) return found;
  }
  return exponentialsOfOneBase(line);
}

/** x^4 - 5x^2 + 4 = 0 is solved as u^2 - 5u + 4 = 0, and becomes x^2 = 1 or x^2 = 4. */
export function substituteLetter(
  line: RelationLine,
  solve: (equation: Relation, context: Context) => Candidates,
): Rewrite | null {
  const substitution = findSubstitution(line);
  const taken = variablesOf(line.relation);
  const name = ['u', 'w', 'v', 't'].find((letter) => !taken.includes(letter));
  if (!substitution || !name) return null;
  const { part, replace } = substitution;
  const letter = variable(name);
  const facts: Mention[] = [];
  const replaced = replaceParts(line.relation, (node) => {
    const result = replace(node, letter);
    if (result && keyOf(node) !== keyOf(part)) facts.push([node, result]);
    return result;
  });
  const tidy = (side: Expression): Expression =>
    joinTerms(termsOf(side).map((term) => writeTerm(splitTerm(term), line.context.decimals)));
  const equation = line.withSides(...replaced.sides.map(tidy));
  const context = { ...line.context, unknown: name };
  if (isBetterFactored(line, part)) return null;
  const solved = solve(equation, context);
  if (solved.isIdentity || solved.roots.some(hasImaginary)) return null;
  const cases = solved.roots.map((value) => relation(part, '=', value));
  return rewrite(
    aside(SOLVE.newLetter, equation, name, part, { all: facts }),
    ...gathered(asides(solved.steps), remark(SOLVE.solveFor, name)),
    cases.length > 0
      ? step(SOLVE.letterBack, compound('or', cases), part, name)
      : step(SOLVE.noLetter, NO_REAL_SOLUTION, name, line.unknown),
  );
}
