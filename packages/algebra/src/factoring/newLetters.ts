import {
  type Expression,
  mapChildren,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { toPolynomial } from '../core/convert';
import { baseOf, keyOf, termsOf } from '../core/shape';
import { substitute } from '../core/substitute';
import { groupBy, partsOf } from '../core/term';
import { aside, asides, becomes, type ExpressionStep, opening } from '../steps/step';
import { FACTORING } from './rulebook';

const MOST_BRACKETS = 2;

/** (x + 2)^2 - 9 is u^2 - 9, and so ((x + 2) - 3)((x + 2) + 3). Null where new letters show no factors. */
export function withNewLetters(
  expression: Expression,
  factor: (plain: Expression) => ExpressionStep[],
): ExpressionStep | null {
  if (expression.kind !== 'sum' || !toPolynomial(expression)) return null;
  const found = termsOf(expression)
    .flatMap((term) => partsOf(term).above.map(baseOf))
    .filter(({ kind }) => kind === 'sum');
  const free = [...'uvwab'].filter((name) => !variablesOf(expression).includes(name));
  const brackets = groupBy(found, keyOf).map(([bracket], at) => ({ bracket, name: free[at] ?? '' }));
  if (brackets.length === 0 || brackets.length > Math.min(MOST_BRACKETS, free.length)) return null;

  const named = (node: Expression): Expression => {
    const match = brackets.find(({ bracket }) => keyOf(bracket) === keyOf(node));
    return match ? variable(match.name) : mapChildren(node, named);
  };
  const plain = named(expression);
  const steps = (toPolynomial(plain)?.degree() ?? 0) > 1 ? factor(plain) : [];
  const factored = steps[steps.length - 1]?.shown;
  if (!factored || factored.kind === 'sum') return null;
  const all = brackets.map(({ bracket, name }) => relation(variable(name), '=', bracket));
  const back = substitute(factored, Object.fromEntries(brackets.map(({ bracket, name }) => [name, bracket])));
  return opening(becomes(FACTORING.newLetters, back, { all }, [plain, factored]), [
    aside(FACTORING.nameBrackets, plain, { all }),
    ...asides(steps),
  ]);
}
