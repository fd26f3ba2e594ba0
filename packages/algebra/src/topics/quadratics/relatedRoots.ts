import {
  type Expression,
  print,
  product,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { hasVariable, isEquation } from '../../core/shape';
import { balanceOf, termsIn } from '../../plane/curve';
import { exact, formula, isNil, maths, ONE } from '../../plane/maths';
import type { Requirement } from '../../plane/requirement';
import { type Coefficients, sampledQuadratic } from '../../plane/sampled';
import { aside } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import { readQuadratic } from './quadratic';
import { QUADRATICS } from './rules';
import { bySumAndProduct } from './vieta';

/** An equation between the two roots, which it calls by these letters. */
interface Link {
  readonly equation: Relation;
  readonly letters: readonly [string, string];
}

const IN_WORDS: readonly (readonly [RegExp, string])[] = [
  [/reciprocal/i, 'αβ = 1'],
  [/negative|opposite/i, 'α + β = 0'],
  [/twice|double/i, 'α = 2β'],
  [/thrice|triple/i, 'α = 3β'],
  [/times/i, 'α = nβ'],
  [/differ|more|exceed/i, 'α = β + n'],
];

function takeLink(givens: Givens): Link | null {
  const worded = givens.fact('relatedRoots');
  const [, text] = IN_WORDS.find(([words]) => words.test(worded?.said ?? '')) ?? [];
  if (text)
    return { equation: formula(text, { n: (worded?.values[0] ?? ONE) as Expression }), letters: ['α', 'β'] };
  const [first, second] = givens.fact('namedRoots')?.values.map((value) => print(value)) ?? [];
  if (!first || !second) return null;
  const [equation, another] = givens.takeWhere((given) => variablesOf(given).includes(first));
  return equation && !another && isEquation(equation) ? { equation, letters: [first, second] } : null;
}

/** The link as an equation in S and T, the sum and the product of the roots. */
function inSumAndProduct({ equation, letters }: Link): Relation | null {
  const [left, right] = equation.sides.map((side) => bySumAndProduct(side, letters));
  if (left && right) return relation(left, '=', right);
  const terms = termsIn(balanceOf(equation), letters);
  if (terms?.degree !== 1) return null;
  const values = { p: terms.at(1), q: terms.at(0, 1), r: terms.at(0) };
  if (Object.values(values).some(hasVariable) || isNil(maths('p - q', values))) return null;
  const roots = ['-(qS + r)/(p - q)', '(pS + r)/(p - q)'].map((root) => exact(maths(root, values)));
  return relation(product(roots), '=', variable('T'));
}

/** "One root is twice the other", or "α - β = 1", fixes a coefficient. */
export function relatedRootsRequirement(givens: Givens, unknowns: readonly string[]): Requirement | null {
  const link = takeLink(givens);
  const [quadratic, demand] = [link && readQuadratic(givens, unknowns), link && inSumAndProduct(link)];
  if (!link || !quadratic || !demand) return null;
  givens.has('oneRoot');
  const put = ({ a, b, c }: Coefficients, tidy = (tree: Expression): Expression => tree): Relation =>
    substitute(demand, { S: tidy(maths('-b/a', { a, b })), T: tidy(maths('c/a', { a, c })) });
  const condition = put(quadratic, exact);
  return {
    title: 'Sum and product of roots',
    steps: [
      ...quadratic.steps,
      aside(QUADRATICS.linked, demand, link.equation),
      aside(QUADRATICS.putLinked, condition),
    ],
    conditions: [condition],
    truths: [put(sampledQuadratic(quadratic.written, quadratic.letter))],
  };
}
