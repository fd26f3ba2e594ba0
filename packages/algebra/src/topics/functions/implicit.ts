/** Questions about a function whose own formula is not given. */
import {
  type Expression,
  functionsOf,
  mapChildren,
  nodesOf,
  point,
  print,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { treeOf, valueAnswer } from '../../answers/values';
import { allOf, isValue, ofKind, sameValue, solves } from '../../check/kit';
import { Decline } from '../../core/decline';
import { hasVariable, isEquation } from '../../core/shape';
import { chain, exact, maths, summary, workedOut } from '../../plane/maths';
import { isFixed, pointsAnswer, takePoints } from '../../plane/points';
import { aside } from '../../steps/step';
import { solveEquation, substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { callsOnly, inlined, takeDefinitions } from './definitions';
import { MOVES } from './moveRules';
import { takeGraphs, takeScene } from './moving';
import { FUNCTIONS } from './rules';
import { placedByCall } from './transformations';

/** "If f(x + 1) = 2x + 3, find f(4)." */
export function readThroughInput(givens: Givens, { values: [asked] }: Phrase): Exercise | null {
  const [input, more] = asked?.kind === 'apply' && !asked.inverse ? asked.arguments : [];
  const definitions = takeDefinitions(givens);
  const stated = givens.take('equation');
  const [call, output] = stated && isEquation(stated) ? stated.sides : [];
  if (asked?.kind !== 'apply' || !input || more || hasVariable(input) || asked.name in definitions)
    return null;
  if (
    call?.kind !== 'apply' ||
    call.name !== asked.name ||
    call.inverse ||
    !output ||
    functionsOf(output).length > 0
  )
    return null;
  const [inside, second] = call.arguments;
  const [letter, another] = variablesOf(relation(call, '=', output));
  if (!inside || second || letter === undefined || another) return null;
  if (functionsOf(inside).length > 0 && !callsOnly(inside, definitions)) return null;
  const equation = relation(inlined(inside, definitions), '=', input);
  const {
    steps,
    roots: [root, other],
  } = solveEquation(equation, letter);
  if (!root || other) throw new Decline('unsupported', `No single ${letter} makes ${print(equation)}.`);
  const filled = substitute(output, { [letter]: root });
  return {
    type: 'expression',
    work() {
      const found = workedOut(FUNCTIONS.putIn, asked, filled, root, letter);
      const first = summary(FUNCTIONS.matchInput, relation(variable(letter), '=', root), steps, equation);
      return { title: 'Function values', steps: [first, ...found.steps], answer: valueAnswer(found.value) };
    },
    check: (answer) =>
      allOf([
        solves({ kind: 'list', items: [{ exact: root }], isOrdered: false }, equation, letter),
        ofKind(answer, 'value', ({ value }) => isValue(value, filled, givens.conditions)),
      ]),
  };
}

/** "(2, 5) lies on y = f(x). Find the corresponding point on y = f(x - 3) + 1." */
export function readImagePoint(givens: Givens): Exercise | null {
  const [[given, another], [graph, second]] = [takePoints(givens), takeGraphs(givens)];
  const placed = graph && !second ? placedByCall(graph.formula, graph.letter) : null;
  // The point is said to be on the plain graph, which is named first.
  const [plain] = takeScene(givens);
  const { givens: all } = givens.question;
  const moved = all.findIndex(
    (each) => graph && (each === graph.formula || (isEquation(each) && each.sides[1] === graph.formula)),
  );
  if (!given || another || !isFixed([given]) || !graph || !placed || !plain || all.indexOf(plain) > moved)
    return null;
  const [p, q] = given;
  const { a, b, c, k } = placed;
  const inside = exact(maths('bx + c', { b, c, x: variable(graph.letter) }));
  const height = withOutput(graph.formula, q);
  return {
    type: 'other',
    work() {
      const [x, y] = [exact(maths('(p - c)/b', { p, b, c })), exact(maths('aq + k', { a, q, k }))];
      const steps = [
        aside(MOVES.pointAcross, relation(variable(graph.letter), '=', x), relation(inside, '=', p)),
        aside(MOVES.pointUp, chain(variable('y'), height, y), q),
        aside(MOVES.point, point([x, y])),
      ];
      return { title: 'Transformations', steps, answer: pointsAnswer([[x, y]]) };
    },
    check: (answer) =>
      ofKind(answer, 'points', ({ points: [first, extra] }) => {
        const [x, y] = first ?? [];
        const [input] = nodesOf(graph.formula).flatMap((node) =>
          node.kind === 'apply' ? node.arguments : [],
        );
        if (!x || !y || extra || !input) return 'wrong';
        return allOf([sameValue(p, substitute(input, { [graph.letter]: treeOf(x) })), isValue(y, height)]);
      }),
  };
}

function withOutput(tree: Expression, output: Expression): Expression {
  return tree.kind === 'apply' ? output : mapChildren(tree, (child) => withOutput(child, output));
}
