import { childrenOf, type Expression } from '@algebra-photo-solver/notation';
import { isTrigonometric } from '../../core/constants';
import { isLogarithm } from '../../core/logarithm';
import { hasDecimal, numberValue, numeralValue } from '../../core/numbers';
import { remembered } from '../../core/remembered';
import { baseOf, contains, hasSum, hasVariable, unsigned } from '../../core/shape';
import { exponentValue, isImaginaryUnit, partsOf } from '../../core/term';
import type { ProblemType } from '../../types';

interface Kind {
  readonly topic: string;
  readonly type: ProblemType;
  readonly fits: (expression: Expression) => boolean;
}

function anywhere(test: (node: Expression) => boolean): Kind['fits'] {
  return (expression) => contains(expression, test);
}

const dividesByVariable = anywhere(
  (node) =>
    (node.kind === 'fraction' && hasVariable(node.denominator)) ||
    (node.kind === 'divide' && hasVariable(node.divisor)),
);

function multipliesPolynomials(node: Expression): boolean {
  const { above } = partsOf(node);
  const brackets = above.filter((factor) => baseOf(factor).kind === 'sum' && hasVariable(factor));
  return (
    brackets.length > 0 &&
    (above.filter(hasVariable).length > 1 || brackets.some(({ kind }) => kind === 'power'))
  );
}

function isAboutExponents(expression: Expression): boolean {
  const isOneTerm =
    expression.kind !== 'sum' && !partsOf(expression).above.some((factor) => baseOf(factor).kind === 'sum');
  return isOneTerm && (contains(expression, ({ kind }) => kind === 'power') || dividesByVariable(expression));
}

/** Not 20/4 or (8 + 4)/3, where the bar only means dividing. */
function isTrueFraction(node: Expression): boolean {
  return node.kind === 'mixed' || (node.kind === 'fraction' && numberValue(node)?.isInteger() === false);
}

const GENERAL: Kind = { topic: 'Order of operations', type: 'expression', fits: () => true };

/** The first that fits names the problem. */
const KINDS: readonly Kind[] = [
  { topic: 'Complex numbers', type: 'expression', fits: anywhere(isImaginaryUnit) },
  { topic: 'Trigonometry', type: 'other', fits: anywhere(isTrigonometric) },
  {
    topic: 'Factorials and counting',
    type: 'expression',
    fits: anywhere(({ kind }) => kind === 'factorial' || kind === 'choose'),
  },
  { topic: 'Logarithms', type: 'other', fits: anywhere(isLogarithm) },
  {
    topic: 'Rational exponents',
    type: 'power',
    fits: anywhere((node) => exponentValue(node)?.isInteger() === false),
  },
  { topic: 'Radicals', type: 'root', fits: anywhere(({ kind }) => kind === 'root') },
  {
    topic: 'Rational expressions',
    type: 'fraction',
    fits: (tree) => dividesByVariable(tree) && hasSum(tree),
  },
  {
    topic: 'Exponent rules',
    type: 'power',
    fits: (tree) => isAboutExponents(tree) && (hasVariable(tree) || !hasSum(tree)),
  },
  { topic: 'Multiplying polynomials', type: 'expression', fits: anywhere(multipliesPolynomials) },
  { topic: 'Simplifying expressions', type: 'expression', fits: hasVariable },
  { topic: 'Percent', type: 'expression', fits: anywhere(({ kind }) => kind === 'percent') },
  { topic: 'Decimals', type: 'expression', fits: hasDecimal },
  {
    topic: 'Fractions',
    type: 'fraction',
    fits: anywhere(isTrueFraction),
  },
  {
    topic: 'Arithmetic',
    type: 'expression',
    fits: (tree) => childrenOf(unsigned(tree)).every((part) => numeralValue(part)),
  },
];

export const kindOf = remembered(
  (expression: Expression): Omit<Kind, 'fits'> => KINDS.find(({ fits }) => fits(expression)) ?? GENERAL,
);
