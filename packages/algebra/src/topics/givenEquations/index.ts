import {
  compound,
  type Expression,
  functionsOf,
  isExpression,
  type Relation,
  relation,
  sameTree,
  type Statement,
  subscriptsAsVariables,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { valueAnswer, valueOf } from '../../answers/values';
import { allOf, checkAnswer, isValue, ofKind, sameValue, sameValues } from '../../check/kit';
import { toPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { hasVariable, isEquation } from '../../core/shape';
import { assignmentsOf, substitute } from '../../core/substitute';
import { valuesOf } from '../../derived/derivation';
import { aside, opening, type Step, step } from '../../steps/step';
import { NO_TASK, type Task } from '../../task';
import { isTrueAt, simplify, solveEquation, solveSystem } from '../../toolkit';
import { drillExercise } from '../drills';
import type { Exercise, Topic } from '../topic';
import { identityFor, writtenWith } from './identity';
import { GIVEN_RULES } from './rules';

type Point = Readonly<Record<string, Expression>>;

function puttingIn(stated: readonly Statement[], wanted: Expression, filled: Expression): Step {
  return aside(GIVEN_RULES.putIn, filled, { all: stated }, wanted);
}

/** If x = a + 1 and y = a - 1, find xy. */
function bySubstituting(wanted: Expression, equations: readonly Relation[], task: Task): Exercise | null {
  const point = Object.fromEntries(
    equations.flatMap(({ sides: [left, right] }) =>
      left?.kind === 'variable' && right ? [[left.name, right]] : [],
    ),
  );
  const names = Object.keys(point);
  const isCircular = Object.values(point).some((value) =>
    variablesOf(value).some((name) => names.includes(name)),
  );
  if (
    names.length < equations.length ||
    isCircular ||
    !names.every((name) => variablesOf(wanted).includes(name))
  )
    return null;
  const filled = substitute(wanted, point);
  const {
    drill: _,
    alternatives: __,
    ...exercise
  } = drillExercise({ tree: filled, task: { ...task, goal: 'simplify' } });
  return {
    ...exercise,
    work() {
      const worked = exercise.work();
      return { ...worked, steps: [puttingIn(equations, wanted, filled), ...worked.steps] };
    },
  };
}

/** If y = x² + 1, find y when x = 2i. */
function byItsFormula(wanted: Expression, equations: readonly Relation[], task: Task): Exercise | null {
  const own = equations.find(({ sides: [left] }) => left && sameTree(left, wanted));
  const others = equations.filter((each) => each !== own);
  return own?.sides[1] && others.length > 0 ? bySubstituting(own.sides[1], others, task) : null;
}

/** If x + 1/x = 5, find x² + 1/x². */
function byIdentity(wanted: Expression, equations: readonly Relation[], task: Task): Exercise | null {
  const [lefts, rights] = [0, 1].map((side) => equations.map(({ sides }) => sides[side] as Expression)) as [
    Expression[],
    Expression[],
  ];
  const pieces = rights.some(hasVariable) ? null : identityFor(wanted, equations);
  if (!pieces) return null;
  const [rewritten, filled] = [writtenWith(pieces, lefts), writtenWith(pieces, rights)];
  return {
    type: 'expression',
    work() {
      const { steps, result } = simplify(filled, task);
      const identity = sameTree(wanted, rewritten)
        ? []
        : [aside(GIVEN_RULES.rewrite, relation(wanted, '=', rewritten), { all: lefts })];
      return {
        title: 'Using an identity',
        steps: [...identity, puttingIn(equations, rewritten, filled), ...steps],
        answer: valueAnswer(result),
      };
    },
    check: (answer) =>
      allOf([
        sameValue(wanted, rewritten),
        ofKind(answer, 'value', ({ value }) => isValue(value, filled, task)),
      ]),
  };
}

function solutionsOf(
  equations: readonly Relation[],
  letters: readonly string[],
  task: Task,
): { steps: readonly Step[]; points: readonly Point[]; answer: Answer } {
  const [[equation, another], [unknown = '']] = [equations, letters];
  if (equation && !another) {
    const { steps, roots } = solveEquation(equation, unknown, task);
    return {
      steps,
      points: roots.map((root) => ({ [unknown]: root })),
      answer: { kind: 'roots', unknown, roots: roots.map((exact) => ({ exact })) },
    };
  }
  const { steps, points } = solveSystem(equations, task);
  const listed = points.map((point) => letters.map((name) => ({ exact: point[name] ?? variable(name) })));
  return { steps, points, answer: { kind: 'points', letters, points: listed } };
}

/** If 3x + 2 = 11, what is 2x + 1? */
function bySolving(
  wanted: Expression,
  equations: readonly Relation[],
  limits: readonly Relation[],
  task: Task,
): Exercise | null {
  const system = compound('lines', equations);
  const letters = variablesOf(system);
  if (letters.length !== equations.length || !variablesOf(wanted).every((name) => letters.includes(name)))
    return null;
  const solved = solutionsOf(equations, letters, task);
  if (solved.points.some((point) => !letters.every((name) => point[name] && !hasVariable(point[name]))))
    return null;
  const points = solved.points.filter((point) =>
    limits.every((limit) => isTrueAt(limit, point, { ...task, decimals: false })),
  );
  if (points.length === 0)
    throw new Decline('unsupported', 'No single value fits what is given, so there is nothing to put in.');
  const cases = points.map((point) => ({ point, filled: substitute(wanted, point) }));
  return {
    type: 'equation',
    work() {
      const worked = cases.map(({ point, filled }) => ({ point, filled, ...simplify(filled, task) }));
      const results = worked
        .map(({ result }) => result)
        .filter((result, place, all) => all.findIndex((other) => sameTree(other, result)) === place);
      const closing = worked.flatMap(({ point, filled, steps, result }) =>
        wanted.kind === 'variable'
          ? step(GIVEN_RULES.readOff, relation(wanted, '=', result), wanted)
          : opening(
              aside(
                GIVEN_RULES.putIn,
                steps.length > 0 ? relation(filled, '=', result) : result,
                { all: assignmentsOf(point) },
                wanted,
              ),
              steps,
            ),
      );
      const values = results.map((result) => valueOf(result));
      const [only, another] = values;
      const answer: Answer =
        wanted.kind === 'variable'
          ? { kind: 'roots', unknown: wanted.name, roots: values }
          : only && !another
            ? { kind: 'value', value: only }
            : { kind: 'list', items: values, isOrdered: false };
      return { title: 'Solve, then evaluate', steps: [...solved.steps, ...closing], answer };
    },
    check(answer) {
      const values = valuesOf(answer) ?? [];
      const isSolved = checkAnswer(system, { ...NO_TASK, radians: task.radians }, solved.answer) === 'right';
      return isSolved
        ? sameValues(
            values,
            cases.map(({ filled }) => filled),
            task,
          )
        : 'unknown';
    },
  };
}

/** Their solution is quicker to find than any identity. */
function areLinearAndEnough(equations: readonly Relation[]): boolean {
  const isLinear = equations.every(({ sides }) =>
    sides.every((side) => (toPolynomial(side)?.degree() ?? 2) < 2),
  );
  return isLinear && variablesOf(compound('lines', equations)).length === equations.length;
}

/** The value of an expression, or of one letter, where equations are given. */
export const givenEquations: Topic = {
  rules: GIVEN_RULES,
  take({ term, values: [asked, another] }, givens) {
    if (!['value', 'solveFor'].includes(term) || !asked || another || !isExpression(asked)) return null;
    const stated = [
      ...givens.takeAll('equation', 'assignment'),
      ...givens.facts('assigned').flatMap(({ values }) => values),
    ];
    const equations = stated.map(subscriptsAsVariables).filter(isEquation);
    const limits = givens
      .takeWhere((given) => given.kind === 'relation')
      .filter((given) => given.kind === 'relation');
    const wanted = subscriptsAsVariables(asked);
    if (
      equations.length === 0 ||
      functionsOf(compound('lines', [wanted, ...equations, ...limits])).length > 0
    )
      return null;
    const task = { ...NO_TASK, ...givens.conditions };
    const isPlain = wanted.kind === 'variable' || limits.length > 0 || areLinearAndEnough(equations);
    return (
      (limits.length === 0 && wanted.kind !== 'variable' ? bySubstituting(wanted, equations, task) : null) ??
      (limits.length === 0 && task.complex ? byItsFormula(wanted, equations, task) : null) ??
      (isPlain ? null : byIdentity(wanted, equations, task)) ??
      bySolving(wanted, equations, limits, task)
    );
  },
};
