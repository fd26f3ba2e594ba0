import {
  apply,
  type Expression,
  fraction,
  mapChildren,
  negate,
  nodesOf,
  product,
  relation,
  sameTree,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { ofKind } from '../../check/kit';
import { answerIn } from '../../check/reading/readAnswer';
import { toPolynomial } from '../../core/convert';
import { hasVariable, opposite, termsOf } from '../../core/shape';
import { withReplaced } from '../../core/substitute';
import { termsIn } from '../../plane/curve';
import { exact, isNil, maths, ONE, ZERO } from '../../plane/maths';
import { plus, times } from '../../plane/writing';
import { aside, type Step } from '../../steps/step';
import { compare, realSign, substitute } from '../../toolkit';
import type { Exercise } from '../topic';
import { drawPair } from './drawing';
import { layered, withLetterOnce } from './layers';
import { MOVES } from './moveRules';
import { carries, inWords, type GraphMove, movesIn } from './moves';
import { nameOf, type Subject } from './subject';

/** a·P(bx + c) + k, where `parent` is P(x). */
interface Placed {
  readonly parent: Expression;
  readonly a: Expression;
  readonly b: Expression;
  readonly c: Expression;
  readonly k: Expression;
}

/** Stands for a function that is only named. It has no symmetry, so no wrong move can pass for a right one. */
const ANY_FUNCTION = 'x^4 + x^3 + 1/(x^2 + x + 3)';

function replacing(tree: Expression, part: Expression, by: Expression): Expression {
  return withReplaced(tree, (node) => (node === part ? by : null));
}

function lineIn(tree: Expression, letter: string): [slope: Expression, intercept: Expression] | null {
  const terms = termsIn(tree, [letter]);
  return terms?.degree === 1 && !hasVariable(terms.at(0)) && !hasVariable(terms.at(1))
    ? [terms.at(1), terms.at(0)]
    : null;
}

/** 2f(x - 1) + 3 */
export function placedByCall(formula: Expression, letter: string): Placed | null {
  const [call, another] = nodesOf(formula).filter((node) => node.kind === 'apply');
  const [input, second] = call?.arguments ?? [];
  if (!call || another || call.inverse || !input || second) return null;
  const [inside, outside] = [lineIn(input, letter), lineIn(replacing(formula, call, variable('u_0')), 'u_0')];
  const parent = apply(call.name, [variable(letter)]);
  return inside && outside && { parent, a: outside[0], b: inside[0], c: inside[1], k: outside[1] };
}

/** 2|x - 1| + 3 */
function placedByShape(written: Expression, letter: string): Placed | null {
  const x = variable(letter);
  const line = lineIn(written, letter);
  if (line) return { parent: x, a: line[0], b: ONE, c: ZERO, k: line[1] };
  const form = layered(withLetterOnce(written).slice(-1)[0]?.shown ?? written, letter);
  const [bend, ...outer] = form?.layers ?? [];
  const inside = form && lineIn(form.core, letter);
  if (!bend || !inside || outer.some(({ kind }) => kind !== 'shift' && kind !== 'scale')) return null;
  let [a, k] = [ONE, ZERO];
  for (const { kind, by } of outer)
    [a, k] = kind === 'shift' ? [a, sum([k, by])] : [product([a, by]), product([k, by])];
  return {
    parent: replacing(bend.outer, bend.inner, x),
    a: exact(a),
    b: inside[0],
    c: inside[1],
    k: exact(k),
  };
}

/** Sideways first, and in each direction the scaling before the shift. */
function movesFor({ a, b, c, k }: Omit<Placed, 'parent'>): GraphMove[] {
  const along = (isVertical: boolean, factor: Expression, distance: Expression): GraphMove[] => {
    const isReflected = realSign(factor) === -1;
    const size = exact(isReflected ? negate(factor) : factor);
    return [
      ...(compare(size, ONE) === 0 ? [] : [{ kind: 'scale', isVertical, by: size } as const]),
      ...(isReflected ? [{ kind: 'scale', isVertical, by: negate(ONE) } as const] : []),
      ...(isNil(distance) ? [] : [{ kind: 'shift', isVertical, by: exact(distance) } as const]),
    ];
  };
  return [...along(false, fraction(ONE, b), negate(fraction(c, b))), ...along(true, a, k)];
}

/** (x - 2) - 1 as x - 3. Nothing is multiplied out, so the moves still show. */
function tidied(tree: Expression): Expression {
  return (toPolynomial(tree)?.degree() ?? 2) < 2 ? exact(tree) : mapChildren(tree, tidied);
}

function moved(formula: Expression, letter: string, { kind, isVertical, by }: GraphMove): Expression {
  if (!isVertical) {
    const input = maths(kind === 'shift' ? 'x - h' : 'x/h', { x: variable(letter), h: by });
    return tidied(substitute(formula, { [letter]: input }));
  }
  const terms = termsOf(formula);
  const [changing, fixed] = [terms.filter(hasVariable), sum(terms.filter((term) => !hasVariable(term)))];
  if (kind === 'shift') return sum([...changing, ...plus(exact(sum([fixed, by])))]);
  const scaled = changing.flatMap((term) => {
    const body = term.kind === 'negate' ? term.operand : term;
    const [first, ...rest] = body.kind === 'product' ? body.factors : [];
    const [size, shape] = first && !hasVariable(first) ? [product([by, first]), product(rest)] : [by, body];
    return times(exact(body === term ? size : opposite(size)), shape);
  });
  return sum([...scaled, ...plus(exact(product([by, fixed])))]);
}

function stepsThrough(
  start: Expression,
  letter: string,
  moves: readonly GraphMove[],
): { steps: Step[]; result: Expression } {
  let result = start;
  const steps = moves.map((move) => {
    result = moved(result, letter, move);
    const { kind, isVertical, by } = move;
    const rule = isVertical ? MOVES.outside : MOVES.inside;
    const change = isVertical
      ? exact(by)
      : exact(maths(kind === 'shift' ? 'x - h' : 'x/h', { x: variable(letter), h: by }));
    return aside(rule, relation(variable('y'), '=', result), inWords(move), change, kind === 'shift', letter);
  });
  return { steps, result };
}

/** With a real formula in place of a function that is only named. */
function concrete(tree: Expression, from: Subject | null): Expression {
  const inner = mapChildren(tree, (child) => concrete(child, from));
  const [input] = inner.kind === 'apply' ? inner.arguments : [];
  if (!input) return inner;
  return from ? substitute(from.formula, { [from.letter]: input }) : maths(ANY_FUNCTION, { x: input });
}

/** "Shift f three units left": the new formula. `formula` may be only f(x). */
export function movedExercise(subject: Subject, moves: readonly GraphMove[]): Exercise {
  const { formula, letter } = subject;
  const named =
    subject.named.kind === 'variable'
      ? subject.named
      : apply(nameOf(subject) === 'g' ? 'h' : 'g', [variable(letter)]);
  return {
    type: 'other',
    work() {
      const { steps, result } = stepsThrough(formula, letter, moves);
      return { title: 'Transformations', steps, answer: { kind: 'function', named, formula: result } };
    },
    // The new function may have any name.
    read: (text) =>
      answerIn(text.replace(/^[a-z](?:\([a-z]\))? ?=/i, 'y ='), { kind: 'function', named, formula }),
    check: (answer) =>
      ofKind(answer, 'function', (given) =>
        carries(moves, concrete(formula, null), concrete(given.formula, null), letter),
      ),
    draw: (answer) =>
      answer.kind === 'function' && formula.kind !== 'apply'
        ? drawPair(formula, answer.formula, letter)
        : null,
  };
}

function placedOn(formula: Expression, letter: string, from: Subject | null): Placed | null {
  const byCall = placedByCall(formula, letter);
  const [own, base] = [byCall ?? placedByShape(formula, letter), from && placedByShape(from.formula, letter)];
  if (byCall || !own || !from) return own;
  if (!base || !sameTree(base.parent, own.parent)) return null;
  const a = exact(fraction(own.a, base.a));
  return {
    parent: from.formula,
    a,
    b: exact(fraction(own.b, base.b)),
    c: exact(fraction(sum([own.c, negate(base.c)]), base.b)),
    k: exact(sum([own.k, negate(product([a, base.k]))])),
  };
}

/** The moves that make a graph from another, or else from its parent function. */
export function describingExercise(
  formula: Expression,
  letter: string,
  from: Subject | null,
): Exercise | null {
  const placed = placedOn(formula, letter, from);
  const moves = placed ? movesFor(placed) : [];
  if (!placed || moves.length === 0) return null;
  const [start, end] = [concrete(placed.parent, from), concrete(formula, from)];
  const said = (text: string): Answer => ({ kind: 'sentence', text, values: [] });
  return {
    type: 'other',
    work() {
      const text = moves.map(inWords).join(', then ');
      const first = aside(
        MOVES.start,
        relation(variable('y'), '=', placed.parent),
        !from && placed.parent.kind !== 'apply',
      );
      return {
        title: 'Transformations',
        steps: [first, ...stepsThrough(placed.parent, letter, moves).steps],
        answer: said(text.charAt(0).toUpperCase() + text.slice(1)),
      };
    },
    read: said,
    check: (answer) =>
      ofKind(answer, 'sentence', ({ text }) => {
        const named = movesIn(text);
        return named ? carries(named, start, end, letter) : 'unknown';
      }),
    draw: () => (from || placed.parent.kind !== 'apply' ? drawPair(start, end, letter) : null),
  };
}
