import { compound, type Expression, print, type Relation, variablesOf } from '@algebra-photo-solver/notation';
import { Decline } from '../../core/decline';
import { tooLarge } from '../../core/limits';
import { listed } from '../../core/listed';
import { hasVariable } from '../../core/shape';
import { substitute } from '../../core/substitute';
import type { Context } from '../../solving/line';
import { aside, INFINITELY_MANY, type Move, move, NO_REAL_SOLUTION, NO_SOLUTION } from '../../solving/moves';
import { isTrueAt, type Point } from '../../solving/truth';
import { type Solution, valueText } from '../equations/workEquation';
import type { Method } from '../../types';
import { balanceOf } from './numbered';
import { equalities, type Points } from './oneEquation';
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
  return isReady ? ['substitution', 'elimination'] : ['elimination', 'substitution'];
}

export function solveSystemMoves(equations: readonly Relation[], given: Context): Points {
  const letters = variablesOf(compound('lines', equations));
  if (Math.max(letters.length, equations.length) > MAX_UNKNOWNS) throw tooLarge('This system is');
  const isAsked = given.method === 'substitution' || given.method === 'elimination';
  const isBetweenCurves = equations.every(
    (equation) => (balanceOf(equation)?.degree() ?? 0) > 1 && !givesALetter(equation),
  );
  const method = isAsked
    ? given.method
    : (systemMethods(equations)[0] ?? (isBetweenCurves ? 'elimination' : 'substitution'));
  const context = { ...given, method, positiveVariables: false };
  const numbered = equations.map((equation, at) => ({ equation, label: at + 1 }));
  const { moves, system } =
    method === 'elimination' ? standardize(numbered) : { moves: [], system: numbered };
  let label = equations.length;
  const solved = reduce(system, context, () => ++label);
  return { moves: [...moves, ...solved.moves], points: solved.points };
}

function noSolution(
  equations: readonly Relation[],
  moves: readonly Move[],
): Pick<Solution, 'moves' | 'answer'> {
  const isUnreal = moves.some(({ line }) => line === NO_REAL_SOLUTION);
  const answer = isUnreal ? NO_REAL_SOLUTION : NO_SOLUTION;
  const picture =
    variablesOf(compound('lines', equations)).length === 2 && equations.length === 2
      ? '. The two lines are parallel and never meet'
      : '';
  const action = isLinear(equations)
    ? `That is false whatever the variables are, so the system is inconsistent${picture}`
    : 'No values make every equation true, so the graphs never meet';
  return { moves: [...moves, move(answer, action)], answer };
}

function endlessSolutions(
  letters: readonly string[],
  point: Point,
  moves: readonly Move[],
): Pick<Solution, 'moves' | 'answer'> {
  const free = letters.filter((name) => !(name in point));
  const general = equalities(point);
  const picture =
    letters.length === 2 ? 'The equations describe the same graph' : 'The equations are dependent';
  const formula = general.length > 0 ? `, with ${listed(general)}` : '';
  const action = `${picture}, so there are infinitely many solutions: ${listed(free)} can be any number${formula}`;
  return { moves: [...moves, move(INFINITELY_MANY, action)], answer: INFINITELY_MANY };
}

function pointsText(points: readonly Point[]): string {
  const [only, another] = points;
  if (only && !another)
    return Object.keys(only)
      .sort()
      .map((name) => `${name} = ${valueText(only[name] as Expression)}`)
      .join(', ');
  return points
    .map(
      (point) =>
        `(${equalities(point)
          .map(({ sides }) => print(sides[1] as Expression))
          .join(', ')})`,
    )
    .join(' or ');
}

/** Solves equations in several unknowns together. */
export function workSystem(equations: readonly Relation[], context: Context): Solution {
  const letters = variablesOf(compound('lines', equations));
  const topic = isLinear(equations) ? 'System of linear equations' : 'System of nonlinear equations';
  const solved = solveSystemMoves(equations, context);
  const isOpen = (point: Point): boolean => letters.some((name) => !point[name] || hasVariable(point[name]));
  const open = solved.points.find(isOpen);
  if (open && !isLinear(equations))
    throw new Decline('unsupported', 'There are too few different equations for these unknowns.');
  if (open) return { topic, ...endlessSolutions(letters, open, solved.moves) };
  const works = (point: Point): boolean => equations.every((equation) => isTrueAt(equation, point, context));
  const points = solved.points.filter(works);
  const rejections = solved.points
    .filter((point) => !points.includes(point))
    .map((point) =>
      aside(
        compound('comma', equalities(point)),
        'These values do not work in the original equations, so reject them',
      ),
    );
  const moves = [...solved.moves, ...rejections];
  if (points.length === 0) return { topic, ...noSolution(equations, moves) };
  const checks = points.map((point) =>
    aside(
      compound(
        'lines',
        equations.map((equation) => substitute(equation, point)),
      ),
      `Check: put ${listed(equalities(point))} into ${equations.length === 2 ? 'both' : 'all the'} original equations. Each one is true`,
    ),
  );
  return { topic, moves: [...moves, ...checks], answer: pointsText(points) };
}
