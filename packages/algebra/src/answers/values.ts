import { type Expression, isExpression, parse } from '@algebra-photo-solver/notation';
import { approximationOf } from '../core/constants';
import { numberValue } from '../core/numbers';
import { hasImaginary } from '../core/shape';
import type { Answer, Value, Word } from './answer';

/** The calculator's display, such as -1.5×10^-9, as a tree. */
export function decimalTree(digits: string): Expression {
  const parsed = parse(digits);
  if (!parsed.ok || !isExpression(parsed.tree)) throw new TypeError('Not a decimal');
  return parsed.tree;
}

/** An irrational number gets its ten digits beside it, unless they need a power of ten, which is no easier to read. */
export function valueOf(exact: Expression, radians = false): Value {
  const approximation = numberValue(exact) || hasImaginary(exact) ? null : approximationOf(exact, radians);
  if (!approximation || approximation.rational || approximation.decimal.includes('^')) return { exact };
  return { exact, decimal: { tree: decimalTree(approximation.decimal), isRounded: true } };
}

/** The exact form if there is one. */
export function treeOf(value: Value): Expression {
  return value.exact ?? value.decimal.tree;
}

export function valueAnswer(exact: Expression, radians = false): Answer {
  return { kind: 'value', value: valueOf(exact, radians) };
}

export function wordAnswer(word: Word): Answer {
  return { kind: 'word', word };
}

/** The answer with each of its numbers changed, as rounding does. */
export function mapValues(answer: Answer, change: (value: Value) => Value): Answer {
  switch (answer.kind) {
    case 'value':
      return { ...answer, value: change(answer.value) };
    case 'roots':
      return { ...answer, roots: answer.roots.map(change) };
    case 'points':
      return { ...answer, points: answer.points.map((point) => point.map(change)) };
    case 'list':
      return { ...answer, items: answer.items.map(change) };
    case 'parts':
      return {
        ...answer,
        parts: answer.parts.map((part) => ({ ...part, answer: mapValues(part.answer, change) })),
      };
    default:
      return answer;
  }
}
