import {
  childrenOf,
  type Expression,
  isExpression,
  nodesOf,
  print,
  type Relation,
  type Statement,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { ofKind, rightIf, sameCurve, sameValue } from '../../check/kit';
import { factorsOf, isEquation, keyOf } from '../../core/shape';
import { exact, maths } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { FORMS } from './rules';

interface Reason {
  /** Its name first, then any other that describes the same step: taking 3 away is adding -3. */
  readonly names: readonly string[];
  readonly step: Step;
}

const KNOWN =
  /(?:addition|subtraction|multiplication|division) property of equality|(?:commutative|associative|identity|inverse) property(?: of (?:addition|multiplication))?|distributive property|zero product property/;

function isSame(a: Expression, b: Expression): boolean {
  return sameValue(a, b) === 'right';
}

function leavesOf(tree: Expression): string[] {
  return nodesOf(tree).flatMap((node) => (childrenOf(node).length === 0 ? print(node) : []));
}

/** The smallest parts that hold all of the change. */
function changeBetween(before: Expression, after: Expression): [Expression, Expression] {
  const [olds, news] = [childrenOf(before), childrenOf(after)];
  const [place, another] = olds.flatMap((old, at) => (news[at] && print(old) === print(news[at]) ? [] : at));
  const isDeeper =
    before.kind === after.kind && olds.length === news.length && place !== undefined && another === undefined;
  return isDeeper ? changeBetween(olds[place] as Expression, news[place] as Expression) : [before, after];
}

function bracketsIn(tree: Expression): number {
  return nodesOf(tree).filter(
    (node) => node.kind === 'product' && node.factors.some(({ kind }) => kind === 'sum'),
  ).length;
}

function ofOneSide(whole: Expression, rewritten: Expression, shown: Statement): Reason | null {
  if (!isSame(whole, rewritten) || print(whole) === print(rewritten)) return null;
  const [before, after] = changeBetween(whole, rewritten);
  // Multiplying by 0 or 1 has a property of its own.
  if ([before, after].flatMap(factorsOf).some((factor) => /^[01]$/.test(print(factor)))) return null;
  if (bracketsIn(before) !== bracketsIn(after) && [before, after].some(({ kind }) => kind === 'sum'))
    return { names: ['distributive property'], step: aside(FORMS.distributed, shown) };
  const operation = before.kind === 'sum' ? 'addition' : 'multiplication';
  if (before.kind !== after.kind || (before.kind !== 'sum' && before.kind !== 'product')) return null;
  if (leavesOf(before).join() === leavesOf(after).join())
    return { names: [`associative property of ${operation}`], step: aside(FORMS.regrouped, shown) };
  return keyOf(before) === keyOf(after)
    ? { names: [`commutative property of ${operation}`], step: aside(FORMS.reordered, shown) }
    : null;
}

function ofBothSides(first: Relation, second: Relation): Reason | null {
  const [[a, b], [c, d]] = [first.sides, second.sides] as [
    [Expression, Expression],
    [Expression, Expression],
  ];
  if (isSame(a, c) && isSame(b, d)) {
    const changed = (
      [
        [a, c],
        [b, d],
      ] as const
    ).filter(([old, now]) => print(old) !== print(now));
    const [reason = null, other = reason] = changed.map(([old, now]) => ofOneSide(old, now, second));
    return reason?.names[0] === other?.names[0] ? reason : null;
  }
  const ofEquality = (...names: string[]): string[] => names.map((name) => `${name} property of equality`);
  const values = { a, b, c, d };
  if (isSame(maths('c - a', values), maths('d - b', values))) {
    const added = exact(maths('c - a', values));
    return print(added).startsWith('-')
      ? {
          names: ofEquality('subtraction', 'addition'),
          step: aside(FORMS.subtracted, second, exact(maths('a - c', values))),
        }
      : { names: ofEquality('addition', 'subtraction'), step: aside(FORMS.added, second, added) };
  }
  if (!isSame(maths('ad', values), maths('bc', values)) || sameCurve(first, second) !== 'right') return null;
  const [factor, divisor] = (print(a) === '0' ? ['d/b', 'b/d'] : ['c/a', 'a/c']).map((ratio) =>
    exact(maths(ratio, values)),
  ) as [Expression, Expression];
  return /^-?\d+$/.test(print(divisor))
    ? { names: ofEquality('division', 'multiplication'), step: aside(FORMS.divided, second, divisor) }
    : { names: ofEquality('multiplication', 'division'), step: aside(FORMS.multiplied, second, factor) };
}

/** The property that leads from one equation to the next, or from one side of an identity to the other. */
export function propertyExercise(givens: Givens): Exercise | null {
  const [first, second, third] = givens.takeWhere((given) => !isExpression(given));
  if (!first || third || !isEquation(first) || (second && !isEquation(second))) return null;
  const reason = second
    ? ofBothSides(first, second)
    : ofOneSide(...(first.sides as [Expression, Expression]), first);
  if (!reason) return null;
  const read = (text: string): Answer => ({ kind: 'sentence', text, values: [] });
  return {
    type: 'other',
    work: () => ({
      title: 'Properties of algebra',
      steps: [reason.step],
      answer: read(`The ${reason.names[0]}`),
    }),
    read,
    // The checker has compared the sides already, in finding the reason.
    check: (answer) =>
      ofKind(answer, 'sentence', ({ text }) => {
        const [name] = KNOWN.exec(text.toLowerCase()) ?? [];
        return name ? rightIf(reason.names.some((each) => each.startsWith(name))) : 'unknown';
      }),
  };
}
