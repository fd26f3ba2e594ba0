import {
  compound,
  type Expression,
  nodesOf,
  print,
  type Relation,
  relation,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isTrigonometric } from './core/constants';
import { Decline } from './core/decline';
import { withinBudget } from './core/limits';
import { listed } from './core/listed';
import { hasDecimal } from './core/numbers';
import { contains, hasVariable, isEquation } from './core/shape';
import { givenValues, substitute } from './core/substitute';
import { simplifySides } from './simplifying/simplify';
import { workInequality } from './topics/inequalities/workInequality';
import { workSystem } from './topics/systems/workSystem';
import type { Task, Worked } from './types';
import { domainFault } from './solving/domain';
import { contextFor, involves, replaceParts } from './solving/line';
import { aside, borrowed, letterInWords, move, type Move, toSteps } from './solving/moves';
import { truthOf } from './solving/truth';
import { type Solution, workEquation } from './topics/equations/workEquation';

/** The equations of a system, or null if the statement is not one. */
export function equationsOf(statement: Statement): readonly Relation[] | null {
  if (statement.kind !== 'compound' || statement.joiner === 'or' || variablesOf(statement).length < 2)
    return null;
  return statement.parts.every(isEquation) ? statement.parts : null;
}

/** The letters that a statement could be solved for, the one that a textbook would choose first. */
export function unknownsFor(statement: Statement): string[] {
  const letters = variablesOf(statement);
  if (statement.kind !== 'relation' || letters.length < 2) return letters;
  const isAlone = (name: string): boolean =>
    statement.sides.some((side) => side.kind === 'variable' && side.name === name) &&
    statement.sides.filter((side) => involves(side, name)).length === 1;
  const isPlain = (name: string): boolean =>
    !contains(statement, (node) => node.kind === 'power' && involves(node, name));
  const rank = (name: string): number => (name === 'y' && isPlain(name) ? 0 : name === 'x' ? 1 : 2);
  const open = letters.filter((name) => !isAlone(name));
  return (open.length > 0 ? open : letters).sort((a, b) => rank(a) - rank(b));
}

/** x = 1 ± 2 is x = 1 + 2 or x = 1 - 2. */
export function withoutPlusMinus(statement: Statement): Statement {
  if (statement.kind === 'compound') return { ...statement, parts: statement.parts.map(withoutPlusMinus) };
  if (statement.kind !== 'relation' || !contains(statement, (node) => node.kind === 'plusMinus'))
    return statement;
  const withSign = (isPlus: boolean): Relation =>
    replaceParts(statement, (node): Expression | null =>
      node.kind !== 'plusMinus' ? null : isPlus ? node.operand : { kind: 'negate', operand: node.operand },
    );
  return compound('or', [withSign(true), withSign(false)]);
}

function refuseWhatCannotBeSolved(statement: Statement): void {
  const nodes = nodesOf(statement);
  if (nodes.some((node) => isTrigonometric(node) && hasVariable(node)))
    throw new Decline('unsupported', 'Trigonometric equations are not supported.');
  if (nodes.some((node) => node.kind === 'constant' && node.name === 'infinity')) {
    throw new Decline('unsupported', 'Infinity is not a number that an equation can hold.');
  }
  const fault = domainFault(statement, {});
  if (fault !== null) throw new Decline('unsupported', `This has no value as it is written: it ${fault}.`);
}

function workTruth(statement: Statement, task: Task): Solution {
  if (statement.kind !== 'relation') throw new Decline('unsupported', 'There is no unknown to solve for.');
  const moves = simplifySides([...statement.sides], task).map(({ sides, explanation }) =>
    borrowed({ ...statement, sides }, explanation),
  );
  const last = moves[moves.length - 1]?.line ?? statement;
  const isTrue = truthOf(statement, { ...task, decimals: hasDecimal(statement) });
  const action = `There is no unknown, so just compare the sides: the statement is ${isTrue ? 'true' : 'false'}`;
  return {
    topic: 'True or false',
    moves: [...moves, aside(last, action)],
    answer: isTrue ? 'True' : 'False',
  };
}

function solveByKind(statement: Statement, task: Task): Solution {
  const unknown = task.unknown ?? unknownsFor(statement)[0];
  if (unknown === undefined) return workTruth(statement, task);
  const context = contextFor(statement, unknown, task);
  const equations = equationsOf(statement);
  if (equations) return workSystem(equations, context);
  const solution = isEquation(statement)
    ? workEquation(statement, context)
    : workInequality(statement, context);
  const opened = (action: string): Solution => ({
    ...solution,
    moves: [aside(statement, action), ...solution.moves],
  });
  if (solution.moves.length === 0) return opened(`This is already solved for ${letterInWords(unknown)}`);
  const wasChosen = task.unknown === null && variablesOf(statement).length > 1;
  return wasChosen
    ? opened(`There is more than one letter, so solve for ${letterInWords(unknown)} in terms of the rest`)
    : solution;
}

/** Any statement's solution, with its lines as trees. */
export function solveStatement(given: Statement, task: Task): Solution {
  const values = givenValues(task);
  const filled = substitute(given, Object.fromEntries(values));
  const statement = withoutPlusMinus(filled);
  refuseWhatCannotBeSolved(statement);
  const stated = listed(values.map(([name, value]) => relation(variable(name), '=', value)));
  const opening: Move[] = values.length > 0 ? [aside(filled, `Put in ${stated}`)] : [];
  if (print(statement) !== print(filled))
    opening.push(move(statement, 'The sign ± stands for two cases, so write both'));
  const solution = solveByKind(statement, task);
  return { ...solution, moves: [...opening, ...solution.moves] };
}

/** Solves an equation, an inequality or a system. Throws `Decline` where it has no exact method. */
export function workStatement(statement: Statement, task: Task): Worked {
  const { topic, moves, answer, warning } = withinBudget(() => solveStatement(statement, task));
  return { topic, steps: toSteps(moves, warning), finalAnswer: answer };
}
