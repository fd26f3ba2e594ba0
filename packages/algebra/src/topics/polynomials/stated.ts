import {
  type Expression,
  isExpression,
  mapChildren,
  type Statement,
  variable,
  relation,
  variablesOf,
  functionsOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import { toPolynomial } from '../../core/convert';
import type { Polynomial } from '../../core/polynomial';
import { hasVariable, isEquation } from '../../core/shape';
import { graphOf } from '../../figure/graph';
import type { Figure } from '../../figure/types';
import { ZERO } from '../../plane/maths';
import { difference } from '../../solving/values';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';

/** A polynomial with rational coefficients, and the letter that it is in. Any other letter is a constant. */
export interface InOneLetter {
  readonly tree: Expression;
  readonly polynomial: Polynomial;
  readonly letter: string;
}

/** With each f(…) that the question defines written out. */
export function resolved(tree: Expression, { question }: Givens): Expression {
  const write = (node: Expression): Expression => {
    const [argument] = node.kind === 'apply' && !node.inverse ? node.arguments : [];
    for (const given of argument ? question.givens : []) {
      const [named, formula] = isOfSort(given, 'definition') && isEquation(given) ? given.sides : [];
      if (named && formula && argument && functionsOf(named).join() === functionsOf(node).join())
        return substitute(formula, { [variablesOf(named).join()]: argument });
    }
    return mapChildren(node, write);
  };
  return write(tree);
}

function formulasIn(given: Statement): readonly Expression[] {
  if (isExpression(given)) return [given];
  if (given.kind === 'list') return given.items.filter(isExpression);
  const [left, right] = isEquation(given) ? given.sides : [];
  if (!left || !right) return [];
  const isNamed =
    left.kind === 'apply' || (left.kind === 'variable' && !variablesOf(right).includes(left.name));
  return [isNamed ? right : difference(left, right)];
}

/**
 * Every formula that stands by itself, in order: bare, named as f(x) or y, or set equal to 0.
 * Where some are only called by name, those are the ones that are meant.
 */
export function takeFormulas(givens: Givens): Expression[] {
  const stated = [
    ...givens.takeWhere(
      (given) =>
        isOfSort(given, 'expression', 'letter', 'definition', 'equation') ||
        (isOfSort(given, 'call', 'list') && hasVariable(given)),
    ),
  ];
  const called = stated.filter((given) => !isOfSort(given, 'definition')).flatMap(functionsOf);
  return stated
    .filter(
      (given) => !isOfSort(given, 'definition') || !functionsOf(given).some((name) => called.includes(name)),
    )
    .flatMap(formulasIn)
    .map((tree) => resolved(tree, givens));
}

export function takeFormula(givens: Givens): Expression | null {
  const [tree, another] = takeFormulas(givens);
  return tree && !another ? tree : null;
}

export function inOneLetter(tree: Expression | null | undefined, letter?: string): InOneLetter | null {
  const polynomial = tree && toPolynomial(tree);
  const letters = polynomial?.variables() ?? [];
  const main = letter ?? (letters.length === 1 ? letters[0] : undefined);
  return tree && polynomial && main && letters.includes(main) ? { tree, polynomial, letter: main } : null;
}

export function drawPolynomial(
  { tree, letter }: InOneLetter,
  zeros: readonly Expression[] = [],
): Figure | null {
  const up = letter === 'y' ? 'z' : 'y';
  return graphOf({
    curves: [relation(variable(up), '=', tree)],
    letters: [letter, up],
    marks: zeros.map((zero) => ({ at: [zero, ZERO], name: 'zero' })),
  });
}

/** The formula, whether it is given or is itself what "find" was followed by. */
export function takeSubject(givens: Givens): Expression | null {
  const [asked, another] = givens.alsoAsks('value').flatMap(({ values }) => values as readonly Expression[]);
  return another ? null : (asked ?? takeFormula(givens) ?? (givens.take('number') as Expression | null));
}
