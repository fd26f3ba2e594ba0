import {
  compound,
  type Expression,
  nodesOf,
  type Relation,
  sameTree,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Worked } from './answers/answer';
import { wordAnswer } from './answers/values';
import { isTrigonometric, markedRadians } from './core/constants';
import { Decline } from './core/decline';
import { FAULTS } from './core/faults';
import { withinBudget } from './core/limits';
import { hasDecimal } from './core/numbers';
import { contains, hasInfinity, hasVariable, involves, isEquation } from './core/shape';
import { assignmentsOf, substitute } from './core/substitute';
import { simplifySides } from './simplifying/simplify';
import { domainFault } from './solving/domain';
import { type Context, contextFor, replaceParts } from './solving/line';
import { letterInWords } from './solving/rewrite';
import { truthOf } from './solving/truth';
import { sentenceOf } from './steps/sentence';
import { aside, remark, rulebook, type Step, step, teaching } from './steps/step';
import type { Task } from './task';
import { workEquation } from './topics/equations/workEquation';
import { solveInequality } from './topics/inequalities/solver';
import { workInequality } from './topics/inequalities/workInequality';
import { balanceOf } from './topics/systems/numbered';
import { workSystem } from './topics/systems/workSystem';

export const STATEMENTS = rulebook('statement', {
  ...teaching(
    {
      why: 'To solve for a letter is to get it alone on one side, treating every other letter as a known number.',
      example: 'd = rt; t = d/r',
      sheet: 'linear-equations',
    },
    {
      alreadySolved: 'This is already solved for {0}.',
      chooseLetter: 'There is more than one letter, so solve for {0} in terms of the rest.',
      putIn: 'Put in {0}.',
    },
  ),
  plusMinus: {
    says: 'The sign ± stands for two cases, so write both.',
    why: 'The sign ± is short for two statements, one with a plus and one with a minus.',
    example: 'x = ±3',
    sheet: 'quadratics',
  },
  compare: {
    says: 'There is no unknown, so just compare the sides: the statement is {0?true}{0!false}.',
    why: 'A statement about numbers alone is either true or false. Working out each side shows which.',
    example: '2 + 3 = 5',
    sheet: 'order-of-operations',
  },
});

/** The equations of a system, or null if the statement is not one. */
export function equationsOf(statement: Statement): readonly Relation[] | null {
  if (statement.kind !== 'compound' || statement.joiner === 'or' || variablesOf(statement).length < 2)
    return null;
  return statement.parts.every(isEquation) ? statement.parts : null;
}

/** The letters that do not cancel: in y + 3x = 12 + y there is only x. */
export function lastingLetters(statement: Statement): string[] {
  return (isEquation(statement) && balanceOf(statement)?.variables()) || variablesOf(statement);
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
  const open = lastingLetters(statement).filter((name) => !isAlone(name));
  return (open.length > 0 ? open : letters).sort((a, b) => rank(a) - rank(b));
}

/** x = 1 ± 2 is x = 1 + 2 or x = 1 - 2. */
function withoutPlusMinus(statement: Statement): Statement {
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
  if (hasInfinity(statement)) {
    throw new Decline('unsupported', 'Infinity is not a number that an equation can hold.');
  }
  const fault = domainFault(statement, {});
  if (fault !== null) throw new Decline('unsupported', sentenceOf(remark(FAULTS.undefined, null, fault)));
}

function workTruth(statement: Statement, task: Task): Worked {
  if (statement.kind !== 'relation') throw new Decline('unsupported', 'There is no unknown to solve for.');
  const steps = simplifySides(statement, task);
  const isTrue = truthOf(statement, { ...task, decimals: hasDecimal(statement) });
  const compared = aside(STATEMENTS.compare, steps[steps.length - 1]?.shown ?? statement, isTrue);
  return {
    title: 'True or false',
    steps: [...steps, compared],
    answer: wordAnswer(isTrue ? 'true' : 'false'),
  };
}

/** An equation may come with conditions on its unknown: x^2 = 9 and x < 0. */
function workRelations(statement: Statement, context: Context): Worked {
  const [first, ...others] =
    statement.kind === 'compound' && statement.joiner !== 'or' ? statement.parts : [statement];
  const isConditioned =
    others.length === 0 || (variablesOf(statement).length === 1 && !others.some(isEquation));
  if (!first || !isEquation(first) || !isConditioned) return workInequality(statement, context);
  if (others.length === 0) return workEquation(first, context);
  const condition = compound('and', others);
  return workEquation(first, context, {
    statement: condition,
    region: solveInequality(condition, context).region,
  });
}

function after(first: readonly Step[], worked: Worked): Worked {
  return { ...worked, steps: [...first, ...worked.steps] };
}

function workByKind(statement: Statement, task: Task): Worked {
  const unknown = task.unknown ?? unknownsFor(statement)[0];
  if (unknown === undefined) return workTruth(statement, task);
  const context = contextFor(statement, unknown, task);
  const equations = equationsOf(statement);
  if (equations) return workSystem(equations, context);
  const worked = workRelations(statement, context);
  const wasChosen = task.unknown === null && variablesOf(statement).length > 1;
  const rule = worked.steps.length === 0 ? STATEMENTS.alreadySolved : wasChosen && STATEMENTS.chooseLetter;
  return rule ? after([aside(rule, statement, letterInWords(unknown))], worked) : worked;
}

/** Solves an equation, an inequality or a system. Throws `Decline` where it has no exact method. */
export function workStatement(given: Statement, task: Task): Worked {
  const filled = substitute(task.radians ? markedRadians(given) : given, task.values);
  const statement = withoutPlusMinus(filled);
  const all = assignmentsOf(task.values);
  const first = all.length > 0 ? [aside(STATEMENTS.putIn, filled, { all })] : [];
  if (!sameTree(statement, filled)) first.push(step(STATEMENTS.plusMinus, statement));
  return withinBudget(() => {
    refuseWhatCannotBeSolved(statement);
    return after(first, workByKind(statement, task));
  });
}
