import {
  compound,
  type Expression,
  isExpression,
  mapChildren,
  print,
  type Relation,
  relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import type { Answer } from '../../answers/answer';
import { eachPart, holdsAt, ofKind, rightIf } from '../../check/kit';
import { hasVariable, isEquation } from '../../core/shape';
import { assignmentsOf } from '../../core/substitute';
import { graphOf } from '../../figure/graph';
import { curveOf } from '../../plane/curve';
import { marked } from '../../plane/drawing';
import { exact, type Found, type Values, ZERO, isMet } from '../../plane/maths';
import { isName, pairsIn, takeFacts, takeMentions } from '../../plane/points';
import type { Requirement } from '../../plane/requirement';
import { aside, type Step } from '../../steps/step';
import { NoValue, substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { inQuadrant, takeQuadrant } from './quadrants';
import { LINES } from './rules';

/** Something to put into statements: a point, a number, or values such as x = 3. */
interface Candidate {
  readonly written: Statement;
  readonly values: Values;
}

export interface Membership {
  readonly statements: readonly Statement[];
  readonly candidates: readonly Candidate[];
}

function itemsOf(tree: Statement): readonly Statement[] {
  if (tree.kind === 'list') return tree.items;
  return tree.kind === 'compound' && tree.joiner === 'comma' ? tree.parts : [tree];
}

/** Which letter each coordinate is for. Null where books differ. */
function coordinateLetters(statements: readonly Statement[], count: number): readonly string[] | null {
  const letters = variablesOf(compound('and', statements));
  const [only, another] = statements.map(curveOf);
  if (only && !another && count === 2) return only.letters;
  const usual = ['x', 'y', 'z'].slice(0, count);
  if (letters.some((name) => usual.includes(name))) return usual;
  return letters.length === count ? letters : null;
}

function candidatesOf(
  tried: readonly Statement[],
  statements: readonly Statement[],
  unknowns: readonly string[],
): Candidate[] | null {
  const assignments = tried
    .filter(isEquation)
    .map(({ sides }) => [print(sides[0] as Expression), sides[1] as Expression] as const);
  // x = 1, y = 2 is one candidate, and x = 1, x = 2 are two.
  if (assignments.length === tried.length && new Map(assignments).size === tried.length)
    return [{ written: compound('comma', tried), values: Object.fromEntries(assignments) }];
  const free = variablesOf(compound('and', statements)).filter((name) => !unknowns.includes(name));
  const candidates = tried.flatMap((written): Candidate[] => {
    if (isEquation(written))
      return [
        { written, values: { [print(written.sides[0] as Expression)]: written.sides[1] as Expression } },
      ];
    const numbers = written.kind === 'point' ? written.coordinates : isExpression(written) ? [written] : [];
    const letters = written.kind === 'point' ? coordinateLetters(statements, numbers.length) : free;
    if (letters?.length !== numbers.length) return [];
    return [
      { written, values: Object.fromEntries(letters.map((name, at) => [name, numbers[at] as Expression])) },
    ];
  });
  return candidates.length === tried.length ? candidates : null;
}

/** A point is put into y = f(x), and a number into f(x) = 0. */
function asStatement(given: Statement, isForPoints: boolean): Statement {
  const curve = isExpression(given) || isOfSort(given, 'definition') ? curveOf(given) : null;
  if (!curve?.formula) return given;
  return isForPoints ? curve.equation : relation(curve.formula, '=', ZERO);
}

/** What is said, or asked, to be a solution of what. `unknowns` are letters still to be found. */
function readMembership(givens: Givens, unknowns: readonly string[] = []): Membership | null {
  const stated = takeFacts(
    givens,
    ['isRoot', 'through', 'solutions', 'zeros'],
    ({ values }) => values.length > 0,
  );
  const isNamed = takeMentions(givens, 'solutions', 'zeros') || givens.has('liesOn', 'oneRoot');
  const isAsked = givens.question.asks.some(({ term }) => term === 'solutions');
  if (stated.length === 0 && !isNamed && !isAsked) return null;
  givens.takeWhere(isName);
  const all = [
    ...[...stated, ...givens.facts('assigned')].flatMap(({ values }) => values),
    ...givens.takeAll(
      'point',
      'number',
      'list',
      'assignment',
      'equation',
      'inequality',
      'definition',
      'expression',
      'other',
    ),
  ].flatMap(itemsOf);
  const hasPoints = all.some(({ kind }) => kind === 'point');
  const isTried = (tree: Statement): boolean =>
    hasPoints ? tree.kind === 'point' : isOfSort(tree, 'number', 'assignment');
  const statements = all.filter((tree) => !isTried(tree)).map((given) => asStatement(given, hasPoints));
  const tried = all.filter(isTried);
  if (tried.length === 0 || statements.length === 0) return null;
  if (!statements.every((each) => isOfSort(each, 'equation', 'assignment', 'inequality'))) return null;
  const candidates = candidatesOf(tried, statements, unknowns);
  return candidates && { statements, candidates };
}

function putIn(statement: Statement, { values }: Candidate): Step {
  const put = assignmentsOf(values);
  return aside(LINES.putIn, substitute(statement, values), { all: put }, statement);
}

function tested(statement: Statement, candidate: Candidate, givens: Givens): Found<boolean> {
  if (statement.kind === 'compound') {
    const parts = statement.parts.map((part) => tested(part, candidate, givens));
    const results = parts.map(({ value }) => value);
    return {
      steps: parts.flatMap(({ steps }) => steps),
      value: statement.joiner === 'or' ? results.includes(true) : !results.includes(false),
    };
  }
  const [start, filled] = [putIn(statement, candidate), substitute(statement, candidate.values)];
  const value = isMet(statement, candidate.values, givens.conditions);
  try {
    return { steps: [start, aside(value ? LINES.isTrue : LINES.isFalse, mapChildren(filled, exact))], value };
  } catch (error) {
    if (error instanceof NoValue) return { steps: [start, aside(LINES.hasNoValue, filled)], value };
    throw error;
  }
}

export function membershipExercise(givens: Givens): Exercise | null {
  const read = readMembership(givens);
  const quadrant = takeQuadrant(givens);
  if (!read) return null;
  const { candidates } = read;
  const statement = compound('and', [...read.statements, ...(quadrant ? inQuadrant(quadrant) : [])]);
  if (candidates.some(({ values }) => hasVariable(substitute(statement, values)))) return null;
  givens.alsoAsks('whether', 'solutions');
  const checks = candidates.map(({ values }) => (answer: Answer): Verdict => {
    const truth = holdsAt(statement, values, givens.conditions);
    return truth === 'unknown'
      ? truth
      : ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === (truth === 'right')));
  });
  return {
    type: 'equation',
    work() {
      const results = candidates.map((candidate) => tested(statement, candidate, givens));
      const parts = results.map(({ value }, at) => ({
        label: print((candidates[at] as Candidate).written),
        answer: { kind: 'yesNo', isYes: value } as const,
      }));
      const answer: Answer = parts[0] && parts.length === 1 ? parts[0].answer : { kind: 'parts', parts };
      return { title: 'Is it a solution?', steps: results.flatMap(({ steps }) => steps), answer };
    },
    check: (answer) => (checks[0] && checks.length === 1 ? checks[0](answer) : eachPart(answer, checks)),
    draw() {
      const marks = marked(pairsIn(candidates.map(({ written }) => written)));
      const curves = read.statements.filter(
        (each): each is Relation => each.kind === 'relation' && each.sides.length === 2,
      );
      const isDrawn =
        marks.length > 0 &&
        curves.length === read.statements.length &&
        variablesOf(statement).every((name) => 'xy'.includes(name));
      return isDrawn ? graphOf({ curves, marks, letters: ['x', 'y'] }) : null;
    },
  };
}

/** "(3, k) lies on …", "2 is a root of …": each candidate must fit. */
export function membershipRequirement(givens: Givens, unknowns: readonly string[]): Requirement | null {
  const read = readMembership(givens, unknowns);
  if (!read) return null;
  const steps = read.candidates.flatMap((candidate) =>
    read.statements.map((statement) => putIn(statement, candidate)),
  );
  const conditions = steps.map(({ shown }) => shown as Statement);
  return { title: 'Missing value', steps, conditions, truths: conditions };
}
