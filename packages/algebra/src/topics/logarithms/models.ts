import {
  type Expression,
  fraction,
  percent,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Phrase, Rounding } from '@algebra-photo-solver/questions';
import type { Answer, Value, Worked } from '../../answers/answer';
import { decimalTree, treeOf, valueAnswer, wordAnswer } from '../../answers/values';
import { allOf, anyOf, holdsAt, isValue, isWord, ofKind, rightIf, sameValue, signOf } from '../../check/kit';
import { Atoms, toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { numberTree } from '../../core/numbers';
import { rounded } from '../../core/rounding';
import { hasVariable, isEquation } from '../../core/shape';
import { partsOf } from '../../core/term';
import { graphOf } from '../../figure/graph';
import { chain, exact, formula, type Found, maths, ONE, ZERO } from '../../plane/maths';
import type { Pair } from '../../plane/points';
import { aside, type Step } from '../../steps/step';
import { compare, rationalOf, realSign, substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { LOGS } from './rules';

/** A positive number times a power with a linear exponent: 200(1.05)^t. */
export interface Model {
  readonly formula: Expression;
  readonly letter: string;
  readonly base: Expression;
  /** How much the exponent rises with each step of the letter. */
  readonly pace: Expression;
}

function modelOf(tree: Expression): Model | null {
  const [letter, other] = variablesOf(tree);
  const { above, below } = partsOf(tree);
  const [growing, another] = above.filter(hasVariable);
  if (!letter || other || another || growing?.kind !== 'power' || below.some(hasVariable)) return null;
  const { base, exponent } = growing;
  const isLinear = toPolynomial(exponent, new Atoms())?.degree(letter) === 1;
  if (!isLinear || realSign(base) !== 1 || compare(base, ONE) === 0) return null;
  const [a, b] = [ZERO, ONE].map((at) => substitute(exponent, { [letter]: at })) as [Expression, Expression];
  return { formula: tree, letter, base, pace: exact(maths('b - a', { a, b })) };
}

export function takeModel(givens: Givens): Model | null {
  const given = givens.take('expression', 'equation', 'definition');
  if (!given) return null;
  if (!isEquation(given)) return modelOf(given as Expression);
  const [named, tree] = given.sides;
  const model = tree && (named?.kind === 'apply' || named?.kind === 'variable') ? modelOf(tree) : null;
  return named?.kind === 'variable' && named.name === model?.letter ? null : model;
}

function valueAt({ formula: tree, letter }: Model, at: Expression): Expression {
  return substitute(tree, { [letter]: at });
}

/** For the checks: one value over the one before it. */
function ratioOf(model: Model): Expression {
  return fraction(valueAt(model, ONE), valueAt(model, ZERO));
}

function factorOf({ base, pace, letter }: Model): Found<Expression> {
  const written = rationalOf(pace)?.isOne() ? base : maths('b^k', { b: base, k: pace });
  const value = rationalOf(written) ? exact(written) : written;
  const shown =
    value === written ? relation(variable('b'), '=', value) : chain(variable('b'), written, value);
  return { steps: [aside(LOGS.stepFactor, shown, letter)], value };
}

function wayOf(model: Model): Found<'growth' | 'decay'> {
  if (realSign(valueAt(model, ZERO)) !== 1)
    throw new Decline('unsupported', 'Growth and decay are for amounts that start above zero.');
  const { steps, value } = factorOf(model);
  const grows = compare(value, ONE) > 0;
  const said = aside(grows ? LOGS.grows : LOGS.decays, relation(value, grows ? '>' : '<', ONE));
  return { steps: [...steps, said], value: grows ? 'growth' : 'decay' };
}

function trueWay(model: Model): 'growth' | 'decay' {
  return signOf(maths('b - 1', { b: ratioOf(model) })) === 1 ? 'growth' : 'decay';
}

function modelExercise(model: Model, work: () => Omit<Worked, 'title'>, check: Exercise['check']): Exercise {
  return {
    type: 'power',
    work: () => ({ title: 'Exponential model', ...work() }),
    check,
    draw: () =>
      graphOf({
        curves: [relation(variable('y'), '=', model.formula)],
        letters: [model.letter, 'y'],
        marks: [{ at: [ZERO, exact(valueAt(model, ZERO))], name: 'initial value' }],
      }),
  };
}

export function initialValueExercise(model: Model, { conditions }: Givens): Exercise {
  const start = valueAt(model, ZERO);
  return modelExercise(
    model,
    () => ({
      steps: [aside(LOGS.initial, chain(start, exact(start)), model.letter)],
      answer: valueAnswer(exact(start)),
    }),
    (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, start, conditions)),
  );
}

export function factorExercise(model: Model, { conditions }: Givens): Exercise {
  return modelExercise(
    model,
    () => {
      const { steps, value } = factorOf(model);
      return { steps, answer: valueAnswer(value) };
    },
    (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, ratioOf(model), conditions)),
  );
}

/** Growth or decay; or yes or no, where one of them is `claimed`. */
export function wayExercise(model: Model, claimed: 'growth' | 'decay' | null): Exercise {
  return modelExercise(
    model,
    () => {
      const { steps, value } = wayOf(model);
      return { steps, answer: claimed ? { kind: 'yesNo', isYes: value === claimed } : wordAnswer(value) };
    },
    (answer) =>
      claimed
        ? ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === (trueWay(model) === claimed)))
        : isWord(answer, trueWay(model)),
  );
}

/** An irrational rate has no exact form worth reading. */
function asPercent(size: Expression, rounding: Rounding | null): Value {
  const hundredths = maths('100r', { r: size });
  const value = rationalOf(hundredths);
  if (value) return { exact: percent(numberTree(value, true)) };
  const { text } = rounded(hundredths, rounding ?? { digits: 4, counted: 'figures', unit: null });
  return { exact: null, decimal: { tree: percent(decimalTree(text)), isRounded: true } };
}

export function rateExercise(model: Model, { said }: Phrase, { conditions }: Givens): Exercise {
  const isContinuous = /continuous/i.test(said);
  const change = maths(isContinuous ? 'ln(b)' : 'b - 1', { b: ratioOf(model) });
  const work = (): Omit<Worked, 'title'> => {
    const isNatural = model.base.kind === 'constant' && model.base.name === 'e';
    if (isNatural !== isContinuous)
      throw new Decline(
        'unsupported',
        isNatural
          ? 'With the base e there are two rates. Ask for the "continuous growth rate" or the "growth factor".'
          : 'A continuous rate is read from a model with the base e.',
      );
    const { steps, value: way } = wayOf(model);
    const size = isNatural
      ? exact(maths('|k|', { k: model.pace }))
      : maths(way === 'growth' ? 'b - 1' : '1 - b', { b: factorOf(model).value });
    const value = asPercent(size, conditions.rounding);
    const shown: Relation = {
      kind: 'relation',
      sides: [variable('r'), size, treeOf(value)],
      signs: ['=', value.exact ? '=' : '≈'],
    };
    const last = aside(isNatural ? LOGS.continuousRate : LOGS.rate, shown, model.letter);
    return { steps: [...steps, last], answer: { kind: 'value', value, unit: way } };
  };
  return modelExercise(model, work, (answer) =>
    ofKind(answer, 'value', ({ value }) =>
      anyOf(
        [change, maths('|r|', { r: change })].map((truth) =>
          isValue(value, truth, { rounding: conditions.rounding ?? 'any' }),
        ),
      ),
    ),
  );
}

/** Any formula that is a × b^x and meets both points is the one. */
function passesThrough(answer: Answer, points: readonly Pair[]): Verdict {
  return ofKind(answer, 'function', ({ formula: tree }) => {
    const at = (x: Expression): Expression => substitute(tree, { x });
    return allOf([
      ...points.map(([x, y]) => holdsAt(relation(at(x), '=', y))),
      sameValue(maths('a(c/a)^x', { a: at(ZERO), c: at(ONE) }), tree),
    ]);
  });
}

export function throughPointsExercise(points: readonly [Pair, Pair]): Exercise {
  const [[p, q], [r, s]] = compare(points[0][0], points[1][0]) > 0 ? [points[1], points[0]] : points;
  const y = variable('y');
  const modelOfPoints = (): Found<Expression> => {
    if (compare(p, r) === 0 || compare(q, s) === 0 || (realSign(q) ?? 0) * (realSign(s) ?? 0) <= 0)
      throw new Decline('unsupported', 'No exponential function passes through both of these points.');
    const [n, c] = [exact(maths('r - p', { p, r })), exact(fraction(s, q))];
    const b = exact(maths('c^(1/n)', { c, n }));
    const start = maths('q/b^p', { q, b, p });
    const a = exact(start);
    const value = maths(rationalOf(a)?.isOne() ? 'b^x' : 'a × b^x', { a, b });
    const equations: Relation[] = [formula('q = ab^p', { p, q }), formula('s = ab^r', { r, s })];
    const steps: Step[] = [
      aside(LOGS.putPoints, { kind: 'compound', joiner: 'lines', parts: equations }),
      aside(LOGS.divideEquations, formula('b^n = c', { n, c })),
      aside(LOGS.findBase, relation(variable('b'), '=', b)),
      aside(LOGS.findStart, chain(variable('a'), start, a)),
      aside(LOGS.writeModel, relation(y, '=', value)),
    ];
    return { steps, value };
  };
  return {
    type: 'equation',
    work() {
      const { steps, value } = modelOfPoints();
      return { title: 'Exponential function', steps, answer: { kind: 'function', named: y, formula: value } };
    },
    check: (answer) => passesThrough(answer, points),
    draw: () =>
      graphOf({
        curves: [relation(y, '=', modelOfPoints().value)],
        marks: points.map((at) => ({ at, name: 'point' })),
      }),
  };
}
