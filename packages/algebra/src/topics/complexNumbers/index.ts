import {
  constant,
  type Expression,
  fraction,
  negate,
  product,
  sameTree,
  sum,
} from '@algebra-photo-solver/notation';
import { treeOf } from '../../answers/values';
import { anyOf, ofKind, rightIf, sameValue, signOf } from '../../check/kit';
import { indexOf } from '../../core/roots';
import { contains, hasImaginary, hasVariable, opposite, termsOf } from '../../core/shape';
import { titled } from '../../plane/features';
import { exact, type Found, maths, ONE, summary, ZERO } from '../../plane/maths';
import { type Reader, topicOf } from '../../plane/readers';
import { aside, asides } from '../../steps/step';
import { simplify } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { COMPLEX } from './rules';

const I = constant('i');
const WITH_I = { complex: true };

interface Checked extends Found<Expression> {
  isRight(written: Expression): Verdict;
}

function isReal(tree: Expression): boolean {
  return signOf(tree, WITH_I) !== null;
}

function hasSquareRoot(tree: Expression): boolean {
  return contains(tree, (node) => indexOf(node) === 2);
}

function standardForm(tree: Expression): Found<{ real: Expression[]; imaginary: Expression[] }> {
  const { steps, result: simplest } = simplify(tree, WITH_I);
  const terms =
    simplest.kind === 'fraction'
      ? termsOf(simplest.numerator).map((term) => exact(fraction(term, simplest.denominator)))
      : termsOf(simplest);
  const result = sum(terms);
  return {
    steps: sameTree(result, tree) ? [] : [summary(COMPLEX.standardForm, result, steps)],
    value: { real: terms.filter((term) => !hasImaginary(term)), imaginary: terms.filter(hasImaginary) },
  };
}

function realPart(z: Expression): Checked {
  const { steps, value: terms } = standardForm(z);
  const value = terms.real.length > 0 ? sum(terms.real) : ZERO;
  return {
    steps: [...steps, aside(COMPLEX.realPart, value)],
    value,
    isRight: (a) => rightIf(isReal(a) && isReal(maths('(z - a)/j', { z, a, j: I }))),
  };
}

function imaginaryPart(z: Expression): Checked {
  const { steps, value: terms } = standardForm(z);
  const value = terms.imaginary.length > 0 ? exact(fraction(sum(terms.imaginary), I)) : ZERO;
  return {
    steps: [...steps, aside(COMPLEX.imaginaryPart, value)],
    value,
    isRight: (b) => rightIf(isReal(b) && isReal(maths('z - bj', { z, b, j: I }))),
  };
}

function complexConjugate(z: Expression): Checked {
  const { steps, value: terms } = standardForm(z);
  const value = sum([...terms.real, ...terms.imaginary.map(opposite)]);
  const rule = terms.imaginary.length > 0 ? COMPLEX.changeSign : COMPLEX.ownConjugate;
  return {
    steps: [...steps, aside(rule, value, { all: terms.imaginary })],
    value,
    isRight: (w) => rightIf(isReal(sum([z, w])) && isReal(maths('(z - w)/j', { z, w, j: I }))),
  };
}

/** Books give the conjugate of √3 + 2 as either √3 - 2 or 2 - √3. */
function binomialConjugate(tree: Expression): Checked | null {
  const [a, b, third] = termsOf(tree);
  const isComplex = hasImaginary(tree);
  if (!a || !b || third || (isComplex ? hasImaginary(a) : !hasSquareRoot(tree))) return null;
  const value = sum([a, opposite(b)]);
  return {
    steps: [aside(COMPLEX.changeSign, value, b)],
    value,
    isRight: (written) =>
      anyOf(
        (isComplex ? [ONE] : [ONE, negate(ONE)]).map((k) =>
          sameValue(maths('k(a^2 - b^2)', { k, a, b }), product([tree, written]), { complex: isComplex }),
        ),
      ),
  };
}

function conjugateOf(tree: Expression, said: string): Checked | null {
  const isComplex = /complex/i.test(said) || !isReal(tree) || !hasSquareRoot(tree);
  return isComplex && !hasVariable(tree) ? complexConjugate(tree) : binomialConjugate(tree);
}

function timesConjugate(tree: Expression, said: string): Checked | null {
  const conjugate = conjugateOf(tree, said);
  if (conjugate?.isRight(conjugate.value) !== 'right') return null;
  const both = product([tree, conjugate.value]);
  const setting = { complex: hasImaginary(both) };
  const { steps, result } = simplify(both, setting);
  return {
    steps: [...conjugate.steps, aside(COMPLEX.multiply, both), ...asides(steps)],
    value: result,
    isRight: (written) => sameValue(both, written, setting),
  };
}

function exerciseOf(title: string, found: Checked): Exercise {
  return {
    type: 'expression',
    work: () => ({ title, steps: found.steps, answer: { kind: 'value', value: { exact: found.value } } }),
    check: (answer) => ofKind(answer, 'value', ({ value }) => found.isRight(treeOf(value))),
  };
}

const PARTS = { 'Real part': realPart, 'Imaginary part': imaginaryPart };

function partReader(...labels: readonly (keyof typeof PARTS)[]): Reader {
  return (givens) => {
    const z = givens.takeExpression() ?? givens.assigned('z');
    if (!z || hasVariable(z)) return null;
    const [first, ...others] = labels.map((label) => ({ ...exerciseOf(label, PARTS[label](z)), label }));
    return first ? titled('Complex numbers', [first, ...others]) : null;
  };
}

const readProduct: Reader = (givens) => {
  const [asked] = givens.alsoAsks('timesConjugate');
  const tree = asked && givens.takeExpression();
  const found = tree && timesConjugate(tree, asked.said);
  return found ? exerciseOf('Conjugates', found) : null;
};

/** The parts of a complex number, and conjugates. Arithmetic with i is a drill. */
export const complexNumbers = topicOf(COMPLEX, {
  realPart: partReader('Real part'),
  imaginaryPart: partReader('Imaginary part'),
  realAndImaginary: partReader('Real part', 'Imaginary part'),
  conjugate: (givens, { said }) => {
    const tree = givens.takeExpression() ?? givens.assigned('z');
    const found = tree && conjugateOf(tree, said);
    return found && exerciseOf('Conjugates', found);
  },
  timesConjugate: readProduct,
  expand: readProduct,
});
