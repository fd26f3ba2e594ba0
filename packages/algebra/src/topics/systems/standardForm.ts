import { Rational } from '@algebra-photo-solver/calculator';
import { compound, print, type Relation, relation } from '@algebra-photo-solver/notation';
import { fromPolynomial } from '../../core/convert';
import { Polynomial } from '../../core/polynomial';
import { contains, hasVariable, termsOf } from '../../core/shape';
import { type Move, move } from '../../solving/moves';
import { balanceOf, type Numbered } from './numbered';

/** `balance = 0`, with the letters in order on the left and the number on the right. */
export function inStandardForm(balance: Polynomial): Relation {
  const lettered = Polynomial.of(balance.terms.filter(({ powers }) => Object.keys(powers).length > 0));
  return relation(fromPolynomial(lettered), '=', fromPolynomial(lettered.sub(balance)));
}

function isLinedUp({ sides: [left, right] }: Relation): boolean {
  const isPlain =
    left && termsOf(left).every((term) => hasVariable(term) && !contains(term, ({ kind }) => kind === 'sum'));
  return Boolean(isPlain && right && !hasVariable(right));
}

function actionFor({ equation, label }: Numbered, multiplier: Rational): string {
  const ordering = 'with the variables in order on the left and the number on the right';
  if (multiplier.isOne()) return `Rewrite equation ${label} ${ordering}`;
  const clearing = `Multiply equation ${label} by ${multiplier.toString()} so that its numbers are whole`;
  return isLinedUp(equation) ? clearing : `${clearing}, and write it ${ordering}`;
}

/** Clears fractions and decimals, and lines the terms up, one equation a move. */
export function standardize(given: readonly Numbered[]): { moves: Move[]; system: Numbered[] } {
  const moves: Move[] = [];
  const system = [...given];
  for (const [at, numbered] of given.entries()) {
    const balance = balanceOf(numbered.equation);
    if (!balance) continue;
    const multiplier = Rational.of(balance.content().denominator);
    const equation = inStandardForm(balance.scale(multiplier));
    if (print(equation) === print(numbered.equation)) continue;
    system[at] = { ...numbered, equation };
    const lines = system.map((each) => each.equation);
    moves.push(move(compound('lines', lines), actionFor(numbered, multiplier)));
  }
  return { moves, system };
}
