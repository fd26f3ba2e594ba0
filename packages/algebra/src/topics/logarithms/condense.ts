import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, log, power, print, relation } from '@algebra-photo-solver/notation';
import { valueAnswer } from '../../answers/values';
import { scaled } from '../../core/convert';
import { Decline } from '../../core/decline';
import { isLogarithm, type Logarithm, logarithmOf } from '../../core/logarithm';
import { keyOf, termsOf } from '../../core/shape';
import { fromParts, isOne } from '../../core/term';
import { becomes, type ExpressionStep, type Mention, type StepRule } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { isRewriting } from './checks';
import { tidiedProduct } from './powers';
import { LOGS } from './rules';
import {
  exactValue,
  hasLogarithm,
  logarithmsIn,
  type LogTerm,
  logTermsOf,
  sumOfTerms,
  treeOfLog,
} from './terms';

type Show = (rule: StepRule, shown: Expression, ...about: Mention[]) => void;

/** The term as plus or minus one logarithm. A lone term takes its sign inside too. */
function withFactorInside(
  { coefficient, factors, logarithm }: LogTerm,
  like: Logarithm,
  isAlone: boolean,
): LogTerm {
  const exponent = scaled(isAlone ? coefficient : coefficient.abs(), factors);
  const base = logarithm?.argument ?? like.base;
  return {
    coefficient: coefficient.isNegative() && !isAlone ? Rational.MINUS_ONE : Rational.ONE,
    factors: [],
    logarithm: { ...like, argument: isOne(exponent) ? base : power(base, exponent) },
  };
}

function joinTerms(original: Expression, like: Logarithm, show: Show): Logarithm {
  const terms = logTermsOf(original);
  if (!terms)
    throw new Decline('unsupported', 'No rule joins logarithms that are multiplied or raised to a power.');
  if (terms.length > termsOf(original).length) show(LOGS.distribute, sumOfTerms(terms));
  const inside = terms.map((term) => withFactorInside(term, like, terms.length === 1));
  const numbers = terms.flatMap((term, at) =>
    term.logarithm ? [] : relation(sumOfTerms([term]), '=', sumOfTerms(inside.slice(at, at + 1))),
  );
  if (numbers.length > 0)
    show(
      LOGS.numberAsLog,
      sumOfTerms(terms.map((term, at) => (term.logarithm ? term : (inside[at] as LogTerm)))),
      { all: numbers },
    );
  show(LOGS.joinPower, sumOfTerms(inside));
  const [above = [], below = []] = [false, true].map((isNegative) =>
    inside.flatMap(({ coefficient, logarithm }) =>
      logarithm && coefficient.isNegative() === isNegative ? logarithm.argument : [],
    ),
  );
  const argument = fromParts({ negative: false, above, below });
  show(below.length > 0 ? LOGS.joinQuotient : LOGS.joinProduct, like.of(argument), inside.length > 2);
  return { ...like, argument };
}

/** log(7)/log(2) is log(2, 7). */
function joinBases(original: Expression, show: Show): Logarithm | null {
  const [top, bottom] =
    original.kind === 'fraction' ? [original.numerator, original.denominator].map(logarithmOf) : [];
  if (!top || !bottom) return null;
  const joined = log(top.argument, bottom.argument);
  show(LOGS.joinBases, joined);
  return logarithmOf(joined);
}

function condensing(original: Expression): ExpressionStep[] {
  const [like, ...others] = logarithmsIn(original) as [Logarithm, ...Logarithm[]];
  if (others.some(({ base }) => keyOf(base) !== keyOf(like.base)))
    throw new Decline('unsupported', 'Only logarithms with the same base can be joined into one.');
  const steps: ExpressionStep[] = [];
  const show: Show = (rule, shown, ...about) => {
    if (print(shown) !== print(steps[steps.length - 1]?.shown ?? original))
      steps.push(becomes(rule, shown, ...about));
  };
  const joined = joinBases(original, show) ?? joinTerms(original, like, show);
  const single = { ...joined, argument: tidiedProduct(joined.argument) };
  show(LOGS.tidy, treeOfLog(single));
  const value = exactValue(single);
  if (value) show(LOGS.evaluate, value, relation(treeOfLog(single), '=', value));
  return steps.length > 0 ? steps : [becomes(LOGS.isSingle, original)];
}

export function condenseExercise(original: Expression, { conditions }: Givens): Exercise {
  return {
    type: 'expression',
    work() {
      const steps = condensing(original);
      return {
        title: 'Condensing logarithms',
        steps,
        answer: valueAnswer(steps[steps.length - 1]?.shown ?? original),
      };
    },
    check: (answer) =>
      isRewriting(answer, original, (written) => isLogarithm(written) || !hasLogarithm(written), conditions),
  };
}
