import {
  type Expression,
  isExpression,
  product,
  relation,
  type Statement,
} from '@algebra-photo-solver/notation';
import type { Answer, Value } from '../../answers/answer';
import { treeOf, valueOf } from '../../answers/values';
import { allOf, ofKind, sameValue } from '../../check/kit';
import { bothSigns } from '../../check/signs';
import { fromPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { factorize } from '../../core/factorize';
import { hasImaginary, hasVariable, isEquation } from '../../core/shape';
import { exact, summary, ZERO } from '../../plane/maths';
import { takeFacts } from '../../plane/points';
import { aside, type Step } from '../../steps/step';
import { NO_TASK } from '../../task';
import { asides, factor, rationalOf, solveEquation, substitute } from '../../toolkit';
import { drillExercise } from '../drills';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { carriedOut, takeFactors } from './division';
import { POLYNOMIALS } from './rules';
import { inOneLetter, type InOneLetter, takeFormula } from './stated';

/** A polynomial, and what is known of it before the work starts. */
export interface HeadStart extends InOneLetter {
  readonly factors: readonly Expression[];
  readonly zeros: readonly Expression[];
  readonly steps: readonly Step[];
}

/** The numbers among some values, whether they are bare, listed, or written x = 2. */
export function numbersIn(values: readonly Statement[]): Expression[] {
  return values
    .flatMap((value) =>
      value.kind === 'list' ? value.items : isEquation(value) ? value.sides.slice(1) : [value],
    )
    .filter(isExpression)
    .flatMap(bothSigns);
}

function takeZeros(givens: Givens): Expression[] {
  const stated = takeFacts(givens, ['zeros', 'solutions'], ({ values }) => values.length > 0).flatMap(
    ({ values }) => values,
  );
  const named = givens
    .facts('isRoot', 'areZeros')
    .flatMap(({ term, values }) => (term === 'isRoot' ? values.slice(0, 1) : values));
  return numbersIn([...stated, ...named, ...(givens.has('oneRoot') ? givens.takeAll('number', 'list') : [])]);
}

function isZeroOf(tree: Expression, letter: string, zero: Expression): boolean {
  return rationalOf(exact(substitute(tree, { [letter]: zero })))?.isZero() ?? false;
}

export function takeHeadStart(givens: Givens): HeadStart | null {
  const divisions = takeFactors(givens);
  const zeros = divisions ? [] : takeZeros(givens);
  const whole = inOneLetter(
    divisions ? divisions[0]?.dividend : zeros.length > 0 ? takeFormula(givens) : null,
  );
  if (!whole || zeros.some(hasVariable)) return null;
  if (divisions) return { ...whole, zeros, factors: divisions.map(({ divisor }) => divisor), steps: [] };
  const all = factorize(whole.polynomial).factors.map(({ base }) => fromPolynomial(base));
  const zerosOf = (tree: Expression): Expression[] =>
    zeros.filter((zero) => isZeroOf(tree, whole.letter, zero));
  if (zerosOf(whole.tree).length < zeros.length)
    throw new Decline(
      'unsupported',
      'What is given as a zero does not make the polynomial 0. Check how it was read.',
    );
  const factors = all.filter((tree) => zerosOf(tree).length > 0);
  return {
    ...whole,
    zeros,
    factors,
    steps: factors.map((tree) => aside(POLYNOMIALS.factorFromZero, tree, { all: zerosOf(tree) }, tree)),
  };
}

function dividedOut(
  { tree, letter, factors, steps }: HeadStart,
  { conditions }: Givens,
): { steps: Step[]; quotient: Expression } {
  const all = [...steps];
  let quotient = tree;
  for (const divisor of factors) {
    const divided = carriedOut(
      { dividend: quotient, divisor, letter },
      conditions.method === 'long-division',
    );
    if (!divided || !rationalOf(divided.remainder)?.isZero())
      throw new Decline(
        'unsupported',
        'What is given as a factor leaves a remainder. Check how it was read.',
      );
    all.push(
      ...divided.steps,
      aside(POLYNOMIALS.isFactor, relation(quotient, '=', product([divisor, divided.quotient])), divisor),
    );
    quotient = divided.quotient;
  }
  return { steps: all, quotient };
}

export function factorFurther(start: HeadStart, givens: Givens): Exercise {
  const drill = drillExercise({ tree: start.tree, task: { ...NO_TASK, goal: 'factor' } });
  return {
    type: 'expression',
    work() {
      const { steps, quotient } = dividedOut(start, givens);
      const [rest, { answer }] = [hasVariable(quotient) ? factor(quotient) : null, drill.work()];
      const further = rest?.steps.length
        ? [summary(POLYNOMIALS.restOfFactors, relation(quotient, '=', rest.result), rest.steps)]
        : [];
      return {
        title: 'Factor theorem',
        steps: [...steps, ...further, aside(POLYNOMIALS.allFactors, { answer })],
        answer,
      };
    },
    check: drill.check,
  };
}

/** Solving the polynomial as a drill, which settles which zeros are wanted and checks them. */
export function zerosDrill({ tree }: InOneLetter, givens: Givens, hasComplex = false): Exercise {
  const isComplex = givens.has('allOfThem') || givens.conditions.complex || hasComplex;
  const complex = !givens.has('realOnly') && isComplex;
  const { drill: _, ...exercise } = drillExercise({
    tree: relation(tree, '=', ZERO),
    task: { ...NO_TASK, ...givens.conditions, method: null, complex, goal: 'solve' },
  });
  return exercise;
}

export function zerosFurther(start: HeadStart, givens: Givens, isOthersOnly: boolean): Exercise {
  const drill = zerosDrill(start, givens, start.zeros.some(hasImaginary));
  const given = isOthersOnly ? start.zeros : [];
  const isGiven = (value: Value): boolean =>
    given.some((zero) => sameValue(zero, treeOf(value), { complex: true }) === 'right');
  return {
    type: 'equation',
    work() {
      const { steps, quotient } = dividedOut(start, givens);
      const all = drill.work().answer;
      const answer: Answer =
        all.kind === 'roots' ? { ...all, roots: all.roots.filter((root) => !isGiven(root)) } : all;
      const equation = relation(quotient, '=', ZERO);
      const complex =
        all.kind === 'roots' &&
        [...all.roots, ...(all.complex ?? [])].some((root) => hasImaginary(treeOf(root)));
      const rest = hasVariable(quotient)
        ? [
            aside(POLYNOMIALS.restOfZeros, equation),
            ...asides(solveEquation(equation, start.letter, { complex }).steps),
          ]
        : [];
      const last = aside(given.length > 0 ? POLYNOMIALS.otherZeros : POLYNOMIALS.allZeros, { answer });
      return { title: 'Zeros of a polynomial', steps: [...steps, ...rest, last], answer };
    },
    check: (answer) =>
      ofKind(answer, 'roots', (said) =>
        allOf([
          drill.check({ ...said, roots: [...said.roots, ...given.map((zero) => valueOf(zero))] }),
          said.roots.some(isGiven) ? 'unknown' : 'right',
        ]),
      ),
    draw: () => drill.draw?.(drill.work().answer) ?? null,
  };
}
