import {
  compound,
  type Expression,
  functionsOf,
  isExpression,
  nodesOf,
  number,
  power,
  print,
  relation,
  type Statement,
  subscriptsAsVariables,
  variablesOf,
} from '@algebra-photo-solver/notation';
import {
  formASystem,
  isConditioned,
  isOfSort,
  type Phrase,
  type Term,
} from '@algebra-photo-solver/questions';
import { isInverseAmongRadians } from '../../core/constants';
import { refuse } from '../../core/decline';
import { hasMixedIndexes, hasRootOfNegative } from '../../core/roots';
import { contains, hasImaginary, hasVariable, isEquation } from '../../core/shape';
import { takeFacts } from '../../plane/points';
import { isAbout } from '../../plane/readers';
import type { Goal, Task } from '../../task';
import type { Givens } from '../givens';
import type { Drill } from '../topic';
import { fitTask } from './fitTask';

const GOALS: Readonly<Partial<Record<Term, Goal | null>>> = {
  unasked: null,
  value: null,
  round: null,
  solveFor: 'solve',
  solve: 'solve',
  solutions: 'solve',
  zeros: 'solve',
  evaluate: 'evaluate',
  simplify: 'simplify',
  combine: 'simplify',
  expand: 'expand',
  factor: 'factor',
  rationalize: 'rationalize',
  rationalizeNumerator: 'rationalize-numerator',
  divide: 'divide',
  toMixedNumber: 'to-mixed-number',
  toDecimal: 'to-decimal',
  toPercent: 'to-percent',
  toFraction: 'to-fraction',
  toScientific: 'to-scientific',
  checkWork: null,
};
const TERMS = Object.keys(GOALS) as Term[];

function nameOf(tree: Statement): string {
  return print(subscriptsAsVariables(tree));
}

function goalOf(asks: readonly Phrase[]): Goal | null {
  const goals = new Set(asks.flatMap(({ term }) => GOALS[term] ?? []));
  for (const general of ['solve', 'simplify'] as const) if (goals.size > 1) goals.delete(general);
  // "Divide, and write as a fraction": the form says all.
  if ([...goals].some((goal) => goal.startsWith('to-')))
    for (const goal of ['expand', 'divide'] as const) goals.delete(goal);
  if (goals.size > 1) refuse('The instruction asks for more than one thing. Ask for one at a time.');
  return [...goals][0] ?? null;
}

/** The formula of f(x) = … or y = …, for a task that is done to the formula alone. */
function formulaOf(tree: Statement): Expression | null {
  const [left, right] = isEquation(tree) ? tree.sides : [];
  const isY = left?.kind === 'variable' && left.name === 'y' && right && !variablesOf(right).includes('y');
  return (isY || isOfSort(tree, 'definition') ? right : null) ?? null;
}

function isPositive(condition: Statement): boolean {
  return /^\w+ [>≥] 0$/.test(print(condition));
}

/** One expression, relation or system, with the conditions on its letters. Null for anything else. */
function subjectOf(maths: readonly Statement[]): { tree: Statement; limits: readonly Statement[] } | null {
  const [tree, ...limits] = maths;
  if (!tree) return null;
  if (formASystem(maths))
    return maths.every(isEquation) ? { tree: compound('lines', maths), limits: [] } : null;
  const isLimited =
    isConditioned(maths) || (isExpression(tree) && limits.every((limit) => isOfSort(limit, 'inequality')));
  return limits.length === 0 || isLimited ? { tree, limits } : null;
}

/** A condition narrows the solutions of an equation in one unknown. Elsewhere it settles signs, as that of √(x²). */
function withLimits({ tree, task }: Drill, given: readonly Statement[]): Drill {
  const letters = variablesOf(tree).filter((name) => !(name in task.values));
  const isOneUnknown = !isExpression(tree) && letters.length === 1;
  // A formula's answer already holds only where its divisors are not 0.
  const limits = given.filter((limit) => isOneUnknown || !/^\w+ ≠ /.test(print(limit)));
  if (limits.length === 0) return { tree, task };
  const limited = variablesOf(compound('and', limits));
  if (isOneUnknown && limited.join() === letters.join())
    return { tree: compound('and', [tree, ...limits]), task };
  const isAllPositive =
    limits.every(isPositive) && letters.every((name) => limited.includes(name) || name === task.unknown);
  if (isAllPositive) return { tree, task: { ...task, positiveVariables: true } };
  if (!isExpression(tree)) refuse('Only all the variables of a formula together can be taken as positive.');
  return { tree, task: { ...task, given: compound('and', limits) } };
}

/** Roots with different indexes join only where what is under them is positive, which the steps then say. */
function toJoinRoots(tree: Statement): Partial<Task> {
  if (!isExpression(tree) || !hasMixedIndexes(tree)) return {};
  const brackets = nodesOf(tree)
    .filter((node) => node.kind === 'sum' && hasVariable(node))
    .map((bracket) => relation(bracket, '>', number(0)));
  return { positiveVariables: true, ...(brackets.length > 0 && { given: compound('and', brackets) }) };
}

/** "Square the binomial: x + 3" */
function squaredIfAsked(tree: Statement, asks: readonly Phrase[]): Statement {
  const isAsked = asks.some(({ said }) => /^square$/i.test(said));
  return isAsked && isExpression(tree) && tree.kind !== 'power' ? power(tree, number(2)) : tree;
}

/** What to do with a bare expression, equation, inequality or system. Null where the question is not of that kind. */
export function readDrill(ask: Phrase, givens: Givens): Drill | null {
  const [given, further] = givens.question.givens;
  // An inequality in one letter is graphed on the number line that comes with its solution.
  const isOnALine = given && !further && isOfSort(given, 'inequality') && variablesOf(given).length === 1;
  const terms: readonly Term[] = isOnALine ? [...TERMS, 'graph'] : TERMS;
  if (!terms.includes(ask.term)) return null;
  const asks = givens.alsoAsks(...terms);
  const has = (term: Term): boolean => asks.some((each) => each.term === term);
  const wanted = asks.flatMap(({ values }) => values);
  const targets = wanted.filter((value) => value.kind === 'variable' || value.kind === 'subscript');
  const [asked, another] = wanted.filter((value) => !targets.some((target) => target === value));
  const maths = [
    ...(asked ? [asked] : []),
    ...givens.takeAll(
      'number',
      'letter',
      'expression',
      'equation',
      'inequality',
      'definition',
      'assignment',
      'other',
    ),
  ];
  const isEvaluated = maths.length > 1 && maths.some(isExpression);
  const listed = maths.filter((given) => isEvaluated && isOfSort(given, 'assignment'));
  const assigned = [...listed, ...givens.facts('assigned').flatMap(({ values }) => values)];
  const rest = maths.filter((given) => !listed.includes(given));
  // In "if x = 3 and x + y = 5", and in "if x = 2 + 3, find x", what looks like a value is an equation.
  const isEquationToo = rest.length === 0 || (targets.length > 1 && formASystem([...rest, ...assigned]));
  const subject = subjectOf((isEquationToo ? [...rest, ...assigned] : rest).map(subscriptsAsVariables));
  if (!subject || another) return null;

  const goal = goalOf(asks);
  const { conditions } = givens;
  const rewrites = ['factor', 'expand', 'simplify'].includes(goal ?? '') && targets.length === 0;
  const tree = ((has('zeros') || rewrites) && formulaOf(subject.tree)) || squaredIfAsked(subject.tree, asks);
  const [undefinedName] = functionsOf(tree);
  if (undefinedName !== undefined && !isOfSort(tree, 'definition'))
    refuse(
      `${undefinedName}(…) looks like a function. Define it, as in "${undefinedName}(x) = 2x + 3", or write ${undefinedName} × (…) for a product.`,
    );
  if (undefinedName !== undefined || contains(tree, ({ kind }) => kind === 'subscript')) return null;
  if (has('round') && !conditions.rounding)
    refuse('Say how far to round, as in "round to 2 decimal places".');
  if (has('combine') && !isExpression(tree))
    refuse('That instruction is for an expression, but this is an equation or inequality.');
  if (has('zeros') && variablesOf(tree).length !== 1)
    refuse(
      variablesOf(tree).length === 0
        ? 'That instruction is for a polynomial, but this has no letter in it.'
        : 'Zeros can be found only where there is one letter.',
    );
  if (conditions.radians && contains(tree, ({ kind }) => kind === 'degrees'))
    refuse('The problem has degrees, but the instruction says radians.');

  const others = givens.facts('inTermsOf').flatMap(({ values }) => values.map(nameOf));
  const open =
    others.length > 0 && !isExpression(tree)
      ? variablesOf(tree).filter((name) => !others.includes(name))
      : [];
  const named = [...new Set(targets.length > 0 ? targets.map(nameOf) : open)];
  const isSystem = tree.kind === 'compound' && tree.joiner === 'lines';
  if (named.length > 1 && !isSystem) return null;
  // One letter of a system is asked for by solving it and then reading that letter off.
  if (isSystem && named.length > 0 && named.length < variablesOf(tree).length) return null;
  const values = (isEquationToo ? [] : assigned).flatMap((each) =>
    isEquation(each) ? [[nameOf(each.sides[0] as Expression), each.sides[1]]] : [],
  );
  if (new Set(values.map(([name]) => name)).size < values.length) refuse('A letter is given two values.');
  // A complex number is given in its standard form anyway.
  const complex =
    takeFacts(givens, ['inTermsOfLogs'], ({ values }) => values.every(hasImaginary)).length > 0 ||
    conditions.complex ||
    (isAbout(givens, 'standardForm') && hasRootOfNegative(tree));
  const forms = complex ? givens.facts('inForm', 'standardForm') : [];
  if (forms.some(({ values: [form] }) => form && !/^a \+ (?:bi|ib)$/.test(print(form)))) return null;
  const wantsDegrees = isAbout(givens, 'inDegrees') || conditions.rounding?.unit === 'degree';
  const task: Task = {
    goal,
    unknown: isSystem ? null : (named[0] ?? null),
    values: Object.fromEntries(values),
    method: conditions.method,
    rounding: conditions.rounding,
    positiveVariables: conditions.positiveVariables,
    radians: conditions.radians || (isExpression(tree) && isInverseAmongRadians(tree) && !wantsDegrees),
    complex: givens.has('allOfThem') || complex,
    real: givens.has('realOnly') || conditions.real,
    ...(asks.some(({ said }) => /combine|single|one/i.test(said)) && toJoinRoots(tree)),
  };
  const problem = has('zeros') && isExpression(tree) ? relation(tree, '=', number(0)) : tree;
  const limits = [...subject.limits, ...givens.signs()];
  if (limits.length === 0 && values.length === 0) return { tree: problem, task: fitTask(task, problem) };
  const drill = withLimits(
    { tree: problem, task: { ...task, values: fitTask(task, problem).values } },
    limits,
  );
  return { tree: drill.tree, task: fitTask(drill.task, problem) };
}
