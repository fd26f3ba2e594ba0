import {
  type Expression,
  isExpression,
  mapChildren,
  relation,
  type Relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Task } from '../task';

type Values = Readonly<Record<string, Expression>>;

export function givenValues({ values }: Task): [name: string, value: Expression][] {
  return Object.entries(values);
}

/** Puts values in for variables and works nothing out: 2x at x = -3 is 2(-3). */
export function substitute(tree: Expression, values: Values): Expression;
export function substitute<Tree extends Statement>(tree: Tree, values: Values): Tree;
export function substitute(tree: Statement, values: Values): Statement {
  if (isExpression(tree) && tree.kind === 'variable') return values[tree.name] ?? tree;
  const replaced = mapChildren(tree, (child) => substitute(child, values));
  if (tree.kind !== 'sum' || replaced.kind !== 'sum') return replaced;
  // x + y at y = -4 is x + (-4).
  const terms = replaced.terms.map((term, place): Expression => {
    const isNewlyNegative = place > 0 && term.kind === 'negate' && tree.terms[place]?.kind === 'variable';
    return isNewlyNegative ? { ...term, added: true } : term;
  });
  return { ...replaced, terms };
}

/** x = 3, y = -1 */
export function assignmentsOf(values: Values): Relation[] {
  return Object.entries(values).map(([name, value]) => relation(variable(name), '=', value));
}

/** The tree with each part that `by` has a stand-in for withReplaced. */
export function withReplaced(
  tree: Expression,
  by: (node: Expression) => Expression | null | undefined,
): Expression {
  return by(tree) ?? mapChildren(tree, (child) => withReplaced(child, by));
}
