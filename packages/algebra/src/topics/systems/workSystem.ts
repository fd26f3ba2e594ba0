import { compound, type Expression, type Relation, variablesOf } from '@algebra-photo-solver/notation';
import type { Method } from '@algebra-photo-solver/questions';
import type { Answer, Value, Worked } from '../../answers/answer';
import { valueOf, wordAnswer } from '../../answers/values';
import { Decline } from '../../core/decline';
import { tooLarge } from '../../core/limits';
import { hasVariable } from '../../core/shape';
import { substitute } from '../../core/substitute';
import type { Context } from '../../solving/line';
import { NO_REAL_SOLUTION, NO_SOLUTION } from '../../solving/rewrite';
import { isTrueAt, type Point } from '../../solving/truth';
import { aside, type Step, step } from '../../steps/step';
import { byGraphing } from './graphing';
import { balanceOf } from './numbered';
import { equalities, type Points } from './oneEquation';
import { byReciprocals } from './reciprocals';
import { SYSTEMS } from './rulebook';
import { reduce } from './solver';
import { standardize } from './standardForm';

const MAX_UNKNOWNS = 5;

function isLinear(equations: readonly Relation[]): boolean {
  return equations.every((equation) => (balanceOf(equation)?.degree() ?? 2) <= 1);
}

function givesALetter({ sides }: Relation): boolean {
  return sides.some(
    (side, at) => side.kind === 'variable' && !variablesOf(sides[1 - at] ?? side).includes(side.name),
  );
}

/** The usual method first: substitution where a letter already stands alone, or a line meets a curve. */
export function systemMethods(equations: readonly Relation[]): Method[] {
  if (!isLinear(equations)) return [];
  const isReady = equations.length === 2 && equations.some(givesALetter);
  const drawn: Method[] =
    equations.length === 2 && variablesOf(compound('lines', equations)).length === 2 ? ['graphing'] : [];
  return isReady ? ['substitution', 'elimination', ...drawn] : ['elimination', 'substitution', ...drawn];
}

function reduceSystem(equations: readonly Relation[], given: Context): Points {
  const letters = variablesOf(compound('lines', equations));
  if (Math.max(letters.length, equations.length) > MAX_UNKNOWNS) throw tooLarge('This system is');
  const reciprocal = byReciprocals(equations, given, (system) => reduceSystem(system, given));
  if (reciprocal) return reciprocal;
  const isAsked = given.method === 'substitution' || given.method === 'elimination';
  const isBetweenCurves = equations.every(
    (equation) => (balanceOf(equation)?.degree() ?? 0) > 1 && !givesALetter(equation),
  );
  const method = isAsked
    ? given.method
    : (systemMethods(equations)[0] ?? (isBetweenCurves ? 'elimination' : 'substitution'));
  const context = { ...given, method, positiveVariables: false };
  const numbered = equations.map((equation, at) => ({ equation, label: at + 1 }));
  const { steps, system } =
    method === 'elimination' ? standardize(numbered) : { steps: [], system: numbered };
  let label = equations.length;
  const solved = reduce(system, context, () => ++label);
  return { steps: [...steps, ...solved.steps], points: solved.points };
}

/** A system's solutions, put back in. `free` is the general one where there are infinitely many. */
export function findPoints(
  equations: readonly Relation[],
  context: Context,
): Points & { readonly free?: Point } {
  const letters = variablesOf(compound('lines', equations));
  const solved = reduceSystem(equations, context);
  const steps = (context.method === 'graphing' && byGraphing(equations, solved, context)) || solved.steps;
  const free = solved.points.find((point) =>
    letters.some((name) => !point[name] || hasVariable(point[name])),
  );
  if (free && !isLinear(equations))
    throw new Decline('unsupported', 'There are too few different equations for these unknowns.');
  if (free) return { steps, points: [], free };
  const points = solved.points.filter((point) =>
    equations.every((equation) => isTrueAt(equation, point, context)),
  );
  const rejections = solved.points
    .filter((point) => !points.includes(point))
    .map((point) => aside(SYSTEMS.reject, compound('comma', equalities(point))));
  return { steps: [...steps, ...rejections], points };
}

function noSolution(equations: readonly Relation[], steps: readonly Step[]): Step {
  const shown = steps.some((each) => each.shown === NO_REAL_SOLUTION) ? NO_REAL_SOLUTION : NO_SOLUTION;
  if (!isLinear(equations)) return step(SYSTEMS.neverMeet, shown);
  if (steps.some(({ rule }) => rule === SYSTEMS.table)) return step(SYSTEMS.parallel, shown);
  return step(
    SYSTEMS.inconsistent,
    shown,
    equations.length === 2 && variablesOf(compound('lines', equations)).length === 2,
  );
}

/** Solves equations in several unknowns together. */
export function workSystem(equations: readonly Relation[], context: Context): Worked {
  const letters = variablesOf(compound('lines', equations));
  const title = isLinear(equations) ? 'System of linear equations' : 'System of nonlinear equations';
  const { steps, points, free } = findPoints(equations, context);
  if (free) {
    const answer = wordAnswer('infinitelyMany');
    const about = [
      letters.length === 2,
      { all: letters.filter((name) => !(name in free)) },
      { all: equalities(free) },
    ];
    return { title, steps: [...steps, step(SYSTEMS.dependent, { answer }, ...about)], answer };
  }
  const checks = points.map((point) =>
    aside(
      SYSTEMS.check,
      compound(
        'lines',
        equations.map((equation) => substitute(equation, point)),
      ),
      { all: equalities(point) },
      equations.length === 2,
    ),
  );
  if (points.length === 0) {
    const last = noSolution(equations, steps);
    const answer: Answer = {
      kind: 'points',
      letters,
      points: [],
      isRealOnly: last.shown === NO_REAL_SOLUTION,
    };
    return { title, steps: [...steps, last], answer };
  }
  const write = (exact: Expression): Value => (points.length > 1 ? { exact } : valueOf(exact));
  return {
    title,
    steps: [...steps, ...checks],
    answer: {
      kind: 'points',
      letters,
      points: points.map((point) => letters.map((name) => write(point[name] as Expression))),
    },
  };
}
