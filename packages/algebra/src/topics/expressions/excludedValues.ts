import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  negate,
  nodesOf,
  number,
  type Relation,
  relation,
  root,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import { Atoms, fromPolynomial, toRatio } from '../../core/convert';
import { factorize } from '../../core/factorize';
import { numberTree, numberValue } from '../../core/numbers';
import { discriminantOf, Polynomial } from '../../core/polynomial';
import { restrictionsAt } from '../../core/restrictions';
import { indexOf } from '../../core/roots';
import { hasVariable } from '../../core/shape';
import { simplified } from '../../simplifying/simplify';

/** Irreducible polynomials whose zeros are those of `tree`. That of √x - 2 is x - 4; harder roots are left out. */
function zeroFactorsOf(tree: Expression): Polynomial[] {
  const atoms = new Atoms();
  const polynomial = hasVariable(tree) && toRatio(tree, atoms)?.numerator;
  return (polynomial ? factorize(polynomial).factors : []).flatMap(({ base }) => {
    const [name = '', ...others] = base.variables();
    if (!base.variables().some((any) => atoms.treeOf(any))) return [base];
    const [atom, [rest, lead]] = [atoms.treeOf(name), base.coefficientsIn(name)];
    const index = atom && indexOf(atom);
    if (atom?.kind !== 'root' || !index || !rest || !lead || others.length > 0 || base.degree() > 1)
      return [];
    const value = rest.leadingCoefficient().divide(lead.leadingCoefficient()).negate();
    if (index % 2 === 0 && value.isNegative()) return [];
    return zeroFactorsOf(sum([atom.radicand, numberTree(value.power(index).negate())]));
  });
}

/** The different irreducible polynomials that must not be zero. */
export function nonZeroFactorsOf(...expressions: Expression[]): Polynomial[] {
  const factors = expressions
    .flatMap(nodesOf)
    .flatMap((node) => restrictionsAt(node, numberValue))
    .flatMap(({ needs, part }) => (needs === 'nonZero' ? zeroFactorsOf(part) : []));
  return factors.filter((factor, place) => factors.findIndex((other) => other.equals(factor)) === place);
}

function quadraticZeros([c, b, a]: readonly Rational[]): Expression[] {
  if (!a || !b || !c) return [];
  const discriminant = discriminantOf(a, b, c);
  if (discriminant.isNegative()) return [];
  const surd = root(numberTree(discriminant));
  return [negate(surd), surd].map((part) =>
    simplified(fraction(sum([numberTree(b.negate()), part]), numberTree(a.add(a)))),
  );
}

/** Such as x ≠ 3 and m ≠ -n. Null where the zeros have no such form. */
export function exclusionsFor(factor: Polynomial): Relation[] | null {
  const names = factor.variables();
  const isNot = (name: string, value: Expression): Relation => relation(variable(name), '≠', value);
  for (const name of names) {
    const coefficients = factor.coefficientsIn(name);
    const [rest = Polynomial.ZERO, lead] = coefficients;
    const slope = coefficients.length === 2 && lead?.constantValue();
    if (slope) return [isNot(name, fromPolynomial(rest.scale(slope.reciprocal().negate())))];
    if (names.length === 1 && coefficients.length === 3) {
      return quadraticZeros(coefficients.map((part) => part.leadingCoefficient())).map((zero) =>
        isNot(name, zero),
      );
    }
  }
  const [lead, constant, third] = factor.terms;
  if (names.length === 1 && lead && constant && !third) {
    const value = constant.coefficient.divide(lead.coefficient).negate();
    const [index, zero] = [factor.degree(), root(numberTree(value), number(factor.degree()))];
    const zeros = index % 2 === 1 ? [zero] : value.isNegative() ? [] : [negate(zero), zero];
    return zeros.map((tree) => isNot(names.join(), simplified(tree)));
  }
  const isAlwaysPositive =
    factor.terms.some(({ powers }) => Object.keys(powers).length === 0) &&
    factor.terms.every(
      ({ coefficient, powers }) =>
        !coefficient.isNegative() && Object.values(powers).every((power) => power % 2 === 0),
    );
  return isAlwaysPositive ? [] : null;
}
