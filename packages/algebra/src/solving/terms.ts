import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, fraction, negate, print, product, sum } from '@algebra-photo-solver/notation';
import { scaled, toPolynomial } from '../core/convert';
import { baseOf, hasVariable, opposite, termsOf } from '../core/shape';
import { hasSurd, splitTerm, type Term } from '../core/term';

export function writeTerm({ coefficient, above, below }: Term, decimals = false): Expression {
  if (below.length === 0) return scaled(coefficient, above, decimals);
  if (coefficient.isNegative()) return negate(writeTerm({ coefficient: coefficient.negate(), above, below }));
  return fraction(
    scaled(Rational.of(coefficient.numerator), above),
    scaled(Rational.of(coefficient.denominator), below),
  );
}

/** A sum with no needless brackets and no term that is plainly 0. */
export function joinTerms(terms: readonly Expression[]): Expression {
  return sum(
    terms
      .flatMap(termsOf)
      .filter((term) => term.kind !== 'number' || term.digits !== '0')
      .map((term) => (term.kind === 'negate' && term.added ? negate(term.operand) : term)),
  );
}

/** 4 - x reads better than -x + 4. */
export function positiveFirst(terms: readonly Expression[]): Expression {
  const first = terms.find((term) => term.kind !== 'negate');
  return joinTerms(first ? [first, ...terms.filter((term) => term !== first)] : terms);
}

/** As `positiveFirst`, but books write -3 + 2√5 and -1 + 4i with the plain number first. */
export function inReadingOrder(terms: readonly Expression[]): Expression {
  if (terms.some(hasVariable) || !terms.some(hasSurd)) return positiveFirst(terms);
  return joinTerms([...terms.filter((term) => !hasSurd(term)), ...terms.filter(hasSurd)]);
}

export function negateTerms(tree: Expression): Expression {
  return joinTerms(termsOf(tree).map(opposite));
}

/** Single letters go first among factors, in order: abx(x + 1). */
export function lettersFirst(factors: readonly Expression[]): Expression[] {
  const isLetter = (factor: Expression): boolean => baseOf(factor).kind === 'variable';
  const letters = factors.filter(isLetter).sort((a, b) => (print(a) < print(b) ? -1 : 1));
  return [...letters, ...factors.filter((factor) => !isLetter(factor))];
}

/** Two parts side by side, with a number first and a minus sign in front: (x + 1)(-2) is -2(x + 1). */
export function multiplied(a: Expression, b: Expression, decimals = false): Expression {
  const term = splitTerm(product([a, b]));
  return writeTerm({ ...term, above: lettersFirst(term.above) }, decimals);
}

/** The two numbers of an expression such as 3x - 5; null unless it is linear in the unknown alone. */
export function linearParts(
  tree: Expression,
  unknown: string,
): { slope: Rational; constant: Rational } | null {
  const [first, second, higher] = toPolynomial(tree)?.coefficientsIn(unknown) ?? [];
  const [constant, slope] = [first?.constantValue(), second?.constantValue()];
  return constant && slope && !higher ? { slope, constant } : null;
}
