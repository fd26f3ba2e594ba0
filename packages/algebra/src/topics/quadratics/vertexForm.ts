import {
  type Expression,
  isExpression,
  negate,
  nodesOf,
  point,
  print,
  relation,
  type Statement,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf, valueAnswer } from '../../answers/values';
import { allOf, eachPart, isValue, ofKind, rightIf, sameValue } from '../../check/kit';
import { raised } from '../../core/convert';
import { hasSum, isEquation, termsOf } from '../../core/shape';
import { curveOf } from '../../plane/curve';
import { type Found, isNil, maths, workedOut } from '../../plane/maths';
import type { Pair } from '../../plane/points';
import { plus, shifted, times } from '../../plane/writing';
import { aside } from '../../steps/step';
import { asides, completedSquare, rationalOf } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { type Parabola, placed, trueTurn, turnOf } from './parabola';
import { standardOf } from './quadratic';
import { QUADRATICS } from './rules';
import { about } from './vertex';

export type Form = 'vertex' | 'expanded';

export function vertexFormOf(a: Expression, [h, k]: Pair, letter: string): Expression {
  return sum([...times(a, raised(shifted(letter, h), 2)), ...plus(k)]);
}

function byCompleting(parabola: Parabola): Found<Expression> {
  const { a, b, c, letter } = parabola;
  const { steps, value: turn } = turnOf(parabola);
  const value = vertexFormOf(a, turn, letter);
  if ([a, b, c].every((each) => rationalOf(each)?.isZero() === false))
    return {
      steps: [...parabola.steps.slice(0, -1), ...asides(completedSquare(standardOf(parabola, letter)))],
      value,
    };
  return { steps: [...steps, aside(QUADRATICS.vertexForm, value, a, point(placed(parabola, turn)))], value };
}

export function inForm(parabola: Parabola, form: Form): Found<Expression> {
  const value = standardOf(parabola, parabola.letter);
  return form === 'vertex' ? byCompleting(parabola) : { steps: [aside(QUADRATICS.rearrange, value)], value };
}

/** The right side of an answer that is an expression, y = … or f(x) = …. */
export function formulaIn(answer: Answer, other: string): Expression | null {
  if (answer.kind === 'value') return treeOf(answer.value);
  const [written, another] = answer.kind === 'equation' ? answer.equations : [];
  const [left, right] = written && isEquation(written) && !another ? written.sides : [];
  return (left && (left.kind === 'apply' || print(left) === other) ? right : null) ?? null;
}

export function isInForm(written: Expression, letter: string, form: Form): boolean {
  const lettered = termsOf(written).filter((term) => variablesOf(term).includes(letter));
  if (form === 'expanded') return lettered.length <= 2 && !lettered.some(hasSum);
  return nodesOf(written).filter((node) => node.kind === 'variable' && node.name === letter).length === 1;
}

/** Books that start from ax^2 + bx + c mean vertex form by "standard form", and the others mean ax^2 + bx + c. */
export function standardFormFor({ written, letter }: Parabola): Form {
  return isInForm(written, letter, 'expanded') ? 'vertex' : 'expanded';
}

/** The form that a pattern such as a(x + b)^2 + c shows, if this parabola can take it. */
export function formShownBy(pattern: Statement, { a, letter }: Pick<Parabola, 'a' | 'letter'>): Form | null {
  const shape = isExpression(pattern) ? pattern : curveOf(pattern)?.formula;
  const text = shape ? print(shape).split(letter).join('#') : '';
  if (/^[a-z]#\^2 \+ [a-z]# \+ [a-z]$/i.test(text)) return 'expanded';
  const [, lead = null] =
    /^(-?(?:[a-z]|\d*))\(# [-+] [a-z]\)\^2 [-+] [a-z]$/i.exec(text) ??
    /^[a-z] ([-+] (?:[a-z]|\d*))\(# [-+] [a-z]\)\^2$/i.exec(text) ??
    [];
  if (lead === null) return null;
  const digits = lead.replace(/[+ ]/g, '').replace(/^-?$/, '$&1');
  return /[a-z]/i.test(digits) || digits === print(a) ? 'vertex' : null;
}

export function takePattern(givens: Givens, quadratic: Pick<Parabola, 'a' | 'letter'>): Form | null {
  const [pattern] = givens.question.facts.flatMap(({ term, values }) => (term === 'inForm' ? values : []));
  const form = pattern ? formShownBy(pattern, quadratic) : null;
  if (form) givens.has('inForm', 'isInteger');
  return form;
}

export function rewritingExercise(parabola: Parabola, form: Form, label: string): Exercise {
  const { letter, other, curve, written, isSideways } = parabola;
  const named = isSideways ? variable(other) : curve.named;
  const exercise = about(
    parabola,
    label,
    () => {
      const { steps, value } = inForm(parabola, form);
      return {
        steps,
        answer: named ? { kind: 'equation', equations: [relation(named, '=', value)] } : valueAnswer(value),
      };
    },
    (answer) => {
      const formula = formulaIn(answer, other);
      return formula
        ? allOf([sameValue(written, formula), rightIf(isInForm(formula, letter, form))])
        : 'wrong';
    },
  );
  return { ...exercise, work: () => ({ ...exercise.work(), title: label }) };
}

/** x^2 + 6x becomes (x + 3)^2 once 9 is added. */
export function perfectSquareExercise(parabola: Parabola, { conditions }: Givens): Exercise | null {
  const { a, b, c, letter, written } = parabola;
  if (!rationalOf(a)?.isOne() || !isNil(c) || isNil(b) || parabola.curve.named) return null;
  const missing = negate(trueTurn(parabola)[1]);
  return {
    type: 'expression',
    work() {
      const { steps, value } = workedOut(QUADRATICS.halveAndSquare, 'c', maths('(b/2)^2', { b }), b);
      const square = vertexFormOf(a, [turnOf(parabola).value[0], c], letter);
      const parts = [
        { label: 'Add', answer: valueAnswer(value) },
        { label: 'Square', answer: valueAnswer(square) },
      ];
      const last = aside(
        QUADRATICS.perfectSquare,
        relation(standardOf({ a, b, c: value }, letter), '=', square),
      );
      return { title: 'Completing the square', steps: [...steps, last], answer: { kind: 'parts', parts } };
    },
    check: (answer) =>
      eachPart(
        answer,
        [missing, sum([written, missing])].map(
          (truth) => (part) => ofKind(part, 'value', ({ value }) => isValue(value, truth, conditions)),
        ),
      ),
  };
}
