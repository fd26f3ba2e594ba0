import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, print, type Relation, relation, variablesOf } from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { Polynomial } from '../../core/polynomial';
import { contains, hasVariable, termsOf } from '../../core/shape';
import { balanceOf, type Curve } from '../../plane/curve';
import { isNil, ZERO } from '../../plane/maths';
import { takeFacts } from '../../plane/points';
import type { Givens } from '../givens';

export type Form = 'slopeIntercept' | 'pointSlope' | 'standard' | 'general';

/** How each form prints, with any letters for its numbers. */
const PATTERNS: readonly (readonly [Form, RegExp])[] = [
  ['slopeIntercept', /^(?:y|[a-z]\(x\)) = (?:[a-w]x \+ [a-w]|[a-w] \+ [a-w]x)$/i],
  ['pointSlope', /^y - \S+ = m\(x - \S+\)$/],
  ['standard', /^[a-w]x \+ [a-w]y = [a-w]$/i],
  ['general', /^[a-w]x \+ [a-w]y \+ [a-w] = 0$/i],
];

/** The forms that a line's equation is asked for in. */
export function takeForms(givens: Givens): Form[] {
  const formOf = (pattern: string): Form | undefined =>
    PATTERNS.find(([, shape]) => shape.test(pattern))?.[0];
  const patterns = takeFacts(givens, ['inForm'], ({ values }) =>
    values.some((value) => formOf(print(value))),
  );
  if (patterns.length > 0) givens.has('isInteger');
  const forms = [
    givens.alsoAsks('pointSlopeForm').length > 0 && 'pointSlope',
    givens.alsoAsks('slopeInterceptForm').length > 0 && 'slopeIntercept',
    givens.has('standardForm') && 'standard',
    givens.has('generalForm') && 'general',
  ] as const;
  const written = patterns.flatMap(({ values }) => values.flatMap((value) => formOf(print(value)) ?? []));
  // "Standard form, ax + by + c = 0": the pattern says which form the book means.
  return [...new Set(written.length > 0 ? written : forms.flatMap((form) => form || []))];
}

/** Ax + By = C, or Ax + By + C = 0, in the smallest whole numbers. */
export function inWholeNumbers(equation: Relation, form: 'standard' | 'general'): Relation {
  const whole = toPolynomial(balanceOf(equation))?.primitive();
  if (!whole) throw new Decline('unsupported', 'This line cannot be written with whole numbers.');
  const constant = whole.terms.find(({ powers }) => Object.keys(powers).length === 0)?.coefficient;
  const moved = Polynomial.constant(form === 'standard' ? (constant ?? Rational.ZERO) : Rational.ZERO);
  return relation(fromPolynomial(whole.sub(moved)), '=', fromPolynomial(moved.neg()));
}

/** Each term holds at most one letter and no bracket round it, and no two terms are alike. */
function isCollected(side: Expression, allowed: readonly string[]): boolean {
  const terms = termsOf(side);
  const letters = terms.map((term) => variablesOf(term).join());
  const lettered = letters.filter(Boolean);
  return (
    !terms.some(isBracketed) &&
    letters.every((name) => allowed.includes(name)) &&
    new Set(lettered).size === lettered.length
  );
}

function isBracketed(term: Expression): boolean {
  return contains(term, (node) => node.kind === 'sum' && hasVariable(node));
}

/** A vertical line is x = a in every form. */
export function isInForm({ equation, letters: [across, up], formula }: Curve, form: Form): boolean {
  const [left = ZERO, right = ZERO] = equation.sides;
  if (!variablesOf(equation).includes(up)) return isCollected(left, [across, '']) && !hasVariable(right);
  switch (form) {
    case 'slopeIntercept':
      return formula !== null && isCollected(formula, [across, '']);
    case 'pointSlope':
      return (
        print(termsOf(left)[0] ?? ZERO) === up &&
        isCollected(left, [up, '']) &&
        !variablesOf(right).includes(up) &&
        (termsOf(right).length === 1 || print(termsOf(right)[0] ?? ZERO) === across)
      );
    case 'standard':
      return isCollected(left, [across, up]) && !hasVariable(right);
    case 'general':
      return isCollected(left, [across, up, '']) && isNil(right);
  }
}
