import {
  type Expression,
  fraction,
  list,
  negate,
  number,
  product,
  relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf, valueAnswer } from '../../answers/values';
import { allOf, ofKind, sameValue } from '../../check/kit';
import { fromFactors, fromPolynomial, toPolynomial } from '../../core/convert';
import { refuse } from '../../core/decline';
import { exactQuotient } from '../../core/division';
import { hasVariable, isEquation, unsigned } from '../../core/shape';
import { chain, type Found, known } from '../../plane/maths';
import { aside } from '../../steps/step';
import type { Exercise } from '../topic';
import { byFactors, isCommon, polynomialOf, trueCommon } from './multiples';
import { NUMBERS as RULES } from './rules';

type Fraction = readonly [top: Expression, bottom: Expression];

function asFraction(tree: Expression): Fraction {
  if (tree.kind === 'negate') return [negate(asFraction(tree.operand)[0]), asFraction(tree.operand)[1]];
  if (tree.kind === 'mixed')
    return [
      number(BigInt(tree.whole) * BigInt(tree.denominator) + BigInt(tree.numerator)),
      number(tree.denominator),
    ];
  return tree.kind === 'fraction' ? [tree.numerator, tree.denominator] : [tree, number(1)];
}

/** Where none is a fraction, they are the denominators themselves. */
function denominatorsOf(trees: readonly Expression[]): readonly Expression[] {
  const fractions = trees.filter((tree) => ['fraction', 'mixed'].includes(unsigned(tree).kind));
  if (fractions.length > 0 && trees.some((tree) => !fractions.includes(tree) && !toPolynomial(tree)))
    refuse('Write each one as a single fraction first.');
  return fractions.length > 0 ? fractions.map((tree) => asFraction(tree)[1]) : trees;
}

function leastDenominator(trees: readonly Expression[]): Found<Expression> {
  const denominators = denominatorsOf(trees);
  const { steps, value } = byFactors('lcm', denominators);
  return {
    steps: [...(denominators === trees ? [] : [aside(RULES.denominators, list(denominators))]), ...steps],
    value: fromFactors(value),
  };
}

export function denominatorExercise(trees: readonly Expression[]): Exercise {
  return {
    type: 'fraction',
    work() {
      const { steps, value } = leastDenominator(trees);
      return { title: 'Least common denominator', steps, answer: valueAnswer(value) };
    },
    check: (answer) => isCommon(answer, () => trueCommon('lcm', denominatorsOf(trees))),
    alternatives: () => [
      { label: 'Equivalent fractions', note: 'write as equivalent fractions with the LCD' },
    ],
  };
}

function builtUp(tree: Expression, denominator: Expression): Found<Expression> {
  const [top, bottom] = asFraction(tree);
  const lacking = exactQuotient(polynomialOf(denominator), polynomialOf(bottom));
  if (!lacking?.content().isInteger()) refuse('That denominator is not a multiple of every one of these.');
  if (lacking.constantValue()?.isOne())
    return {
      steps: [aside(RULES.alreadyBuilt, relation(tree, '=', fraction(top, denominator)))],
      value: fraction(top, denominator),
    };
  const by = fromPolynomial(lacking);
  const numerator = fromPolynomial(
    (toPolynomial(top) ?? refuse('Each numerator must be a polynomial.')).mul(lacking),
  );
  const value =
    numerator.kind === 'negate'
      ? negate(fraction(numerator.operand, denominator))
      : fraction(numerator, denominator);
  const times = (part: Expression): Expression => product([part, by], !hasVariable(by) || by.kind !== 'sum');
  return {
    steps: [aside(RULES.buildUp, chain(tree, fraction(times(top), times(bottom)), value), by)],
    value,
  };
}

/** The fractions over one denominator: the least, unless one is given. */
export function equivalentsExercise(trees: readonly Expression[], given: Expression | null): Exercise {
  return {
    type: 'fraction',
    work() {
      const denominator = given ? known(given) : leastDenominator(trees);
      const built = trees.map((tree) => builtUp(tree, denominator.value));
      const answer: Answer = {
        kind: 'list',
        items: built.map(({ value }) => ({ exact: value })),
        isOrdered: true,
      };
      return {
        title: 'Equivalent fractions',
        steps: [...denominator.steps, ...built.flatMap(({ steps }) => steps)],
        answer,
      };
    },
    check: (answer) =>
      ofKind(answer, 'list', ({ items }) => {
        const truth = given ?? trueCommon('lcm', denominatorsOf(trees));
        const fits = items.flatMap((item, at) => [
          sameValue(trees[at] ?? number(0), treeOf(item)),
          isCommon(valueAnswer(asFraction(treeOf(item))[1]), () => truth),
        ]);
        return items.length === trees.length ? allOf(fits) : 'wrong';
      }),
  };
}

/** 2/3 = ?/12, where a letter stands for the missing numerator. */
export function numeratorExercise(equation: Statement): Exercise | null {
  const [given, wanted] = isEquation(equation) ? equation.sides : [];
  if (
    !given ||
    wanted?.kind !== 'fraction' ||
    wanted.numerator.kind !== 'variable' ||
    variablesOf(given).includes(wanted.numerator.name)
  )
    return null;
  return {
    type: 'fraction',
    work() {
      const { steps, value } = builtUp(given, wanted.denominator);
      return { title: 'Equivalent fractions', steps, answer: valueAnswer(asFraction(value)[0]) };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) => sameValue(given, fraction(treeOf(value), wanted.denominator))),
  };
}
