import {
  type Expression,
  log,
  power,
  print,
  type Relation,
  relation,
  type Statement,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { allOf, anyOf, holdsAt, ofKind, sameValue, signOf } from '../../check/kit';
import { Decline } from '../../core/decline';
import { logarithmOf, logTo } from '../../core/logarithm';
import { hasVariable, isEquation } from '../../core/shape';
import { ONE } from '../../core/term';
import { aside, step } from '../../steps/step';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { asPower } from './radicals';
import { LOGS } from './rules';

/** What both forms say: base^exponent = result. */
type PowerFact = readonly [base: Expression, exponent: Expression, result: Expression];
type Reading = (side: Expression, other: Expression) => PowerFact | null;

const fromPower: Reading = (side, other) =>
  side.kind === 'power' ? [side.base, side.exponent, other] : null;
const fromRoot: Reading = (side, other) => (side.kind === 'root' ? fromPower(asPower(side), other) : null);
const fromLog: Reading = (side, other) => {
  const logarithm = logarithmOf(side);
  return logarithm && [logarithm.base, other, logarithm.argument];
};

function factsIn(equation: Statement | undefined, ...readings: readonly Reading[]): PowerFact[] {
  const [left, right] = equation && isEquation(equation) ? equation.sides : [];
  if (!left || !right) return [];
  return readings.flatMap((read) => [read(left, right), read(right, left)]).filter((fact) => fact !== null);
}

function insistOnSense(equation: Relation, [base, , result]: PowerFact): void {
  if (
    [base, result].some((part) => (signOf(part) ?? 1) <= 0) ||
    holdsAt(relation(base, '=', ONE)) === 'right'
  )
    throw new Decline(
      'unsupported',
      'A logarithm needs a positive number, and a positive base other than 1.',
    );
  if (!hasVariable(equation) && holdsAt(equation) === 'wrong' && !print(equation).includes('.'))
    throw new Decline('unsupported', `${print(equation)} is not true. Check how it was read.`);
}

/** The same base, exponent and result, in the other form. */
function statesFact(answer: Answer, truths: readonly PowerFact[], ...readings: readonly Reading[]): Verdict {
  return ofKind(answer, 'equation', ({ equations: [written, another] }) =>
    anyOf(
      factsIn(another ? undefined : written, ...readings).flatMap((said) =>
        truths.map((truth) => allOf(truth.map((part, at) => sameValue(part, said[at] as Expression)))),
      ),
    ),
  );
}

export function logFormExercise(equation: Relation): Exercise | null {
  const facts = factsIn(equation, fromPower, fromRoot);
  const [fact] = facts;
  if (!fact) return null;
  const [base, exponent, result] = fact;
  return {
    type: 'equation',
    work() {
      insistOnSense(equation, fact);
      const written = relation(logTo(base, result), '=', exponent);
      return {
        title: 'Logarithmic form',
        steps: [
          aside(LOGS.nameParts, relation(power(base, exponent), '=', result), base, exponent, result),
          step(LOGS.toLogForm, written, ['e', '10'].includes(print(base)) && base),
        ],
        answer: { kind: 'equation', equations: [written] },
      };
    },
    check: (answer) => statesFact(answer, facts, fromLog),
  };
}

export function exponentialFormExercise(equation: Relation): Exercise | null {
  const facts = factsIn(equation, fromLog);
  const [fact] = facts;
  if (!fact) return null;
  const [base, exponent, result] = fact;
  return {
    type: 'equation',
    work() {
      insistOnSense(equation, fact);
      const written = relation(power(base, exponent), '=', result);
      const isHidden = !equation.sides.some((side) => side.kind === 'log' && side.base);
      return {
        title: 'Exponential form',
        steps: [
          aside(LOGS.nameLogParts, relation(log(result, base), '=', exponent), base, exponent, isHidden),
          step(LOGS.toExponentialForm, written),
        ],
        answer: { kind: 'equation', equations: [written] },
      };
    },
    check: (answer) => statesFact(answer, facts, fromPower),
  };
}
