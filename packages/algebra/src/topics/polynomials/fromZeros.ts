import {
  apply,
  type Expression,
  fraction,
  mapChildren,
  negate,
  number,
  point,
  product,
  relation,
  variable,
} from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import type { Answer } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { allOf, holdsAt, ofKind, sameValue } from '../../check/kit';
import { fromFactors, raised, toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { factorize } from '../../core/factorize';
import { numberTree } from '../../core/numbers';
import { contains, factorsOf, hasImaginary, hasVariable, keyOf } from '../../core/shape';
import { groupBy, isImaginaryUnit } from '../../core/term';
import { exact, type Found, isNil, ONE, summary, ZERO } from '../../plane/maths';
import { type Pair, pairOf, takeFacts, takeMentions, takePoints, takeStated } from '../../plane/points';
import { isAbout } from '../../plane/readers';
import { shifted, times } from '../../plane/writing';
import { aside, type Step } from '../../steps/step';
import { factor, rationalOf, simplify, substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { numbersIn } from './knownFactor';
import { POLYNOMIALS } from './rules';
import { drawPolynomial, inOneLetter, takeFormula } from './stated';

const X = variable('x');
const COUNTS: Readonly<Record<string, number>> = {
  single: 1,
  double: 2,
  triple: 3,
  cubic: 3,
  quartic: 4,
  quintic: 5,
};
const MOST_ZEROS = 20;

/** The number in "multiplicity 2" or "degree 3", or the one that "double" or "cubic" names. */
export function countIn({ said }: Phrase, value: Expression | undefined): number {
  return COUNTS[said.toLowerCase().split(' ')[0] ?? ''] ?? (value && rationalOf(value)?.toNumber()) ?? NaN;
}

function repeated(zeros: readonly Expression[], count: number): Expression[] {
  if (!Number.isInteger(count) || count < 1 || count > MOST_ZEROS)
    throw new Decline('unsupported', `A multiplicity is a whole number from 1 to ${MOST_ZEROS} here.`);
  return zeros.flatMap((zero) => Array<Expression>(count).fill(zero));
}

/** Each zero, as often as its multiplicity. */
function takeZeros(givens: Givens): Expression[] {
  const terms = ['zeros', 'xIntercept'] as const;
  const isSpoken = takeMentions(givens, ...terms) || givens.alsoAsks(...terms).length > 0;
  const stated = takeFacts(givens, [...terms, 'areZeros'], () => true).flatMap(({ values }) =>
    values.map((value) => (isNil(pairOf(value)?.[1] ?? ONE) ? (pairOf(value)?.[0] ?? value) : value)),
  );
  const leading = givens.facts('repeatedZeros').flatMap((fact) => {
    const values = numbersIn(fact.values);
    return repeated(/multiplicity/i.test(fact.said) ? values.slice(1) : values, countIn(fact, values[0]));
  });
  const trailing = givens.facts('lastRepeats').flatMap((fact) => {
    const values = numbersIn(fact.values);
    return [
      ...values.slice(0, -2),
      ...repeated(values.slice(-2, -1), countIn(fact, values[values.length - 1])),
    ];
  });
  const loose = isSpoken ? givens.takeAll('number', 'list') : [];
  return stated.some(({ kind }) => kind === 'point')
    ? []
    : [...numbersIn(stated), ...leading, ...trailing, ...numbersIn(loose)];
}

function conjugatesOf(zeros: readonly Expression[], areRational: boolean): Expression[] {
  const flipped = (zero: Expression): Expression => {
    const flips = (node: Expression): boolean =>
      hasImaginary(zero) ? isImaginaryUnit(node) : node.kind === 'root' && !node.index;
    const flip = (node: Expression): Expression => (flips(node) ? negate(node) : mapChildren(node, flip));
    return exact(flip(zero));
  };
  const have = zeros.map((zero) => keyOf(exact(zero)));
  return zeros
    .filter((zero) => hasImaginary(zero) || (areRational && contains(zero, ({ kind }) => kind === 'root')))
    .map(flipped)
    .filter((zero) => !have.includes(keyOf(zero)));
}

function factorsFor(zeros: readonly Expression[]): Expression[] {
  return groupBy(zeros, keyOf)
    .sort(([a], [b]) => Number(rationalOf(b)?.isZero() ?? 0) - Number(rationalOf(a)?.isZero() ?? 0))
    .map((alike) => raised(shifted('x', alike[0]), alike.length));
}

function leadFor(monic: Expression, lead: Expression | null, through: Pair | undefined): Found<Expression> {
  if (through) {
    const filled = substitute(monic, { x: through[0] });
    if (isNil(filled) || isNil(through[1]))
      throw new Decline('unsupported', 'That point does not fix the number in front of the factors.');
    const value = exact(fraction(through[1], filled));
    const equation = relation(through[1], '=', product([variable('a'), ...factorsOf(filled)]));
    return {
      steps: [
        aside(
          POLYNOMIALS.withLead,
          { kind: 'compound', joiner: 'lines', parts: [equation, relation(variable('a'), '=', value)] },
          point(through),
        ),
      ],
      value,
    };
  }
  const content = toPolynomial(exact(monic))?.content();
  return { steps: [], value: lead ?? (content ? numberTree(content.reciprocal()) : ONE) };
}

/** Whether it is `monic` times a number, and that number is `lead` if one is given. */
function isMultipleOf(written: Expression, monic: Expression, lead: Expression | null): Verdict {
  const far = { x: fraction(number(1009), number(7)) };
  const ratio = lead ?? fraction(substitute(written, far), substitute(monic, far));
  return allOf([
    sameValue(product([ratio, monic]), written, { complex: true }),
    holdsAt(relation(ratio, '≠', ZERO), {}, { complex: true }),
  ]);
}

export function fromZerosExercise(givens: Givens): Exercise | null {
  if (!isAbout(givens, 'polynomial', 'cubic', 'ofDegree', 'degree', 'repeatedZeros', 'lastRepeats'))
    return null;
  const given = takeZeros(givens);
  givens.has('realOnly');
  const height = takeStated(givens, 'yIntercept');
  const [through, another] = [
    ...takePoints(givens),
    ...(height ? [pairOf(height) ?? ([ZERO, height] as Pair)] : []),
  ];
  const lead = givens.has('monic') ? ONE : (takeStated(givens, 'leadingCoefficient') as Expression | null);
  if (given.length === 0 || given.some(hasVariable) || another || (lead && through)) return null;
  const areRational = isAbout(givens, 'rationalCoefficients', 'wholeCoefficients');
  const added = conjugatesOf(given, areRational);
  const zeros = [...given, ...added];
  const degrees = givens
    .facts('ofDegree', 'degree')
    .map((fact) => countIn(fact, fact.values[0] as Expression));
  const isFactored =
    givens.alsoAsks('factor').length > 0 ||
    (!givens.has('standardForm') &&
      added.length === 0 &&
      !zeros.some(hasImaginary) &&
      (height !== null || isAbout(givens, 'repeatedZeros')));
  givens.alsoAsks('equationOf');
  const monic = product(factorsFor(zeros));
  const named = apply('f', [X]);
  return {
    type: 'equation',
    work() {
      if (degrees.some((degree) => degree !== zeros.length))
        throw new Decline(
          'unsupported',
          `These zeros give degree ${zeros.length}, which is not the degree that is asked for.`,
        );
      const front = leadFor(monic, lead, through);
      const [scaled = monic] = times(front.value, monic).map(flattened);
      const { steps: expanding, result } = simplify(scaled, { complex: true, brief: true });
      const steps: Step[] = [
        ...(added.length > 0
          ? [
              aside(
                POLYNOMIALS.conjugates,
                { kind: 'list', items: zeros, braces: false, continues: false },
                areRational ? 'rational' : 'real',
                { all: added },
              ),
            ]
          : []),
        aside(POLYNOMIALS.factorsFromZeros, monic, factorsFor(zeros).length < zeros.length),
        ...front.steps,
        ...(scaled === monic || keyOf(scaled) === keyOf(monic)
          ? []
          : [aside(lead || through ? POLYNOMIALS.putLead : POLYNOMIALS.wholeLead, scaled, front.value)]),
        ...(isFactored ? [] : [summary(POLYNOMIALS.multiplyOut, relation(named, '=', result), expanding)]),
      ];
      return {
        title: 'Polynomial from its zeros',
        steps,
        answer: { kind: 'function', named, formula: isFactored ? scaled : result },
      };
    },
    check: (answer) =>
      ofKind(answer, 'function', ({ formula }) =>
        allOf([
          isMultipleOf(formula, monic, lead),
          through
            ? holdsAt(relation(formula, '=', through[1]), { x: through[0] }, { complex: true })
            : 'right',
        ]),
      ),
    draw(answer) {
      const stated = answer.kind === 'function' ? inOneLetter(answer.formula) : null;
      return (
        stated &&
        drawPolynomial(
          stated,
          zeros.filter((zero) => !hasImaginary(zero)),
        )
      );
    },
  };
}

function flattened(tree: Expression): Expression {
  return tree.kind === 'negate'
    ? negate(flattened(tree.operand))
    : product(factorsOf(tree).flatMap(factorsOf));
}

/** The factors of a polynomial, or of one whose zeros are given. */
export function factorListExercise(givens: Givens): Exercise | null {
  const zeros = takeZeros(givens);
  const stated = zeros.length > 0 ? null : inOneLetter(takeFormula(givens));
  if (!stated && (zeros.length === 0 || zeros.some(hasVariable))) return null;
  const whole = stated?.tree ?? product(factorsFor(zeros));
  return {
    type: 'expression',
    work() {
      const factored = stated ? fromFactors(factorize(stated.polynomial)) : whole;
      const items =
        factored.kind === 'negate' ? [number(-1), ...factorsOf(factored.operand)] : factorsOf(factored);
      const answer: Answer = {
        kind: 'list',
        items: items.map((each) => ({ exact: each })),
        isOrdered: false,
      };
      const steps = stated
        ? [summary(POLYNOMIALS.factorFully, factored, factor(whole).steps)]
        : [aside(POLYNOMIALS.factorsFromZeros, factored)];
      return { title: 'Factors', steps, answer };
    },
    check: (answer) =>
      ofKind(answer, 'list', ({ items }) => isMultipleOf(product(items.map(treeOf)), whole, stated && ONE)),
  };
}
