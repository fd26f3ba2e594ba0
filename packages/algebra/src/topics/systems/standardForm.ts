import { Rational } from '@algebra-photo-solver/calculator';
import { compound, print, type Relation, relation } from '@algebra-photo-solver/notation';
import { fromPolynomial } from '../../core/convert';
import { Polynomial } from '../../core/polynomial';
import { contains, hasVariable, termsOf } from '../../core/shape';
import { type Step, step } from '../../steps/step';
import { balanceOf, type Numbered } from './numbered';
import { SYSTEMS } from './rulebook';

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

/** Clears fractions and decimals, and lines the terms up, one equation a step. */
export function standardize(given: readonly Numbered[]): { steps: Step[]; system: Numbered[] } {
  const steps: Step[] = [];
  const system = [...given];
  for (const [at, numbered] of given.entries()) {
    const balance = balanceOf(numbered.equation);
    if (!balance) continue;
    const multiplier = Rational.of(balance.content().denominator);
    const equation = inStandardForm(balance.scale(multiplier));
    if (print(equation) === print(numbered.equation)) continue;
    system[at] = { ...numbered, equation };
    const lines = system.map((each) => each.equation);
    const rule = multiplier.isOne() ? SYSTEMS.standardForm : SYSTEMS.wholeNumbers;
    steps.push(
      step(rule, compound('lines', lines), numbered.label, multiplier, !isLinedUp(numbered.equation)),
    );
  }
  return { steps, system };
}
