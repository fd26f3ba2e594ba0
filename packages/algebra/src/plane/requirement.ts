import {
  compound,
  type Expression,
  print,
  type Relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort, isTerm, type Phrase } from '@algebra-photo-solver/questions';
import type { Answer, Region } from '../answers/answer';
import { treeOf, valueOf } from '../answers/values';
import { allOf, checkAnswer, holdsAt, ofKind, solves } from '../check/kit';
import { Decline } from '../core/decline';
import { isEquation } from '../core/shape';
import { aside, type Step } from '../steps/step';
import { NO_TASK } from '../task';
import {
  EVERYWHERE,
  intersection,
  isSameRegion,
  NOWHERE,
  onlyAt,
  solveEquation,
  solveInequality,
  solveSystem,
} from '../toolkit';
import type { Givens } from '../topics/givens';
import type { Exercise } from '../topics/topic';
import { type Found, known, summary, isMet } from './maths';
import { PLANE } from './rules';

/** What "find k so that …" demands of its letters. */
export interface Requirement {
  readonly title: string;
  /** They lead up to the conditions. */
  readonly steps: readonly Step[];
  /** As many are solved as there are letters, and the others then sift the solutions. */
  readonly conditions: readonly Statement[];
  /** The same demand in other terms, for the check. */
  readonly truths: readonly Statement[];
}

function regionOf(condition: Statement, letter: string): Found<Region> {
  if (variablesOf(condition).length === 0) return known(isMet(condition) ? EVERYWHERE : NOWHERE);
  if (!isEquation(condition)) {
    const { steps, region } = solveInequality(condition, letter);
    return { steps, value: region };
  }
  const { steps, roots, isIdentity } = solveEquation(condition, letter);
  return { steps, value: isIdentity ? EVERYWHERE : onlyAt(roots) };
}

function answerOf(region: Region, unknown: string): Answer {
  if (region.between.includes(true)) return { kind: 'region', unknown, region };
  return {
    kind: 'roots',
    unknown,
    roots: region.points.filter((_, at) => region.at[at]).map((root) => valueOf(root)),
  };
}

function solveForOne(conditions: readonly Statement[], letter: string): Found<Answer> {
  const steps: Step[] = [];
  let region = EVERYWHERE;
  for (const condition of conditions) {
    const fits = (root: Expression): boolean => isMet(condition, { [letter]: root });
    const found = region.between.includes(true)
      ? regionOf(condition, letter)
      : known(onlyAt(region.points.filter(fits)));
    const kept = intersection(region, found.value);
    const shown = { answer: answerOf(kept, letter) };
    if (steps.length === 0) steps.push(summary(PLANE.solveFor, shown, found.steps, letter));
    else if (!isSameRegion(kept, region)) steps.push(aside(PLANE.proviso, shown, condition));
    region = kept;
  }
  return { steps, value: answerOf(region, letter) };
}

/** As many equations as letters, with each that brings in a new letter among them. */
function enoughOf(conditions: readonly Statement[], letters: readonly string[]): Relation[] {
  const equations = conditions.filter(isEquation);
  const firsts = letters.flatMap((name) => equations.find((each) => variablesOf(each).includes(name)) ?? []);
  const kept = [...new Set([...firsts, ...equations])].slice(0, letters.length);
  return equations.filter((each) => kept.includes(each));
}

function solveForSeveral(conditions: readonly Statement[], letters: readonly string[]): Found<Answer> {
  const equations = enoughOf(conditions, letters);
  const { steps, point } =
    equations.length === letters.length ? solveSystem(equations) : { steps: [], point: null };
  if (!point || !conditions.every((condition) => isMet(condition, point)))
    throw new Decline('unsupported', 'What is given does not fix one value for each letter.');
  const value: Answer = {
    kind: 'points',
    letters,
    points: [letters.map((name) => valueOf(point[name] as Expression))],
  };
  return { steps: [summary(PLANE.solveFor, { answer: value }, steps, { all: letters })], value };
}

/** "k > 0", or "k is positive". */
function takeLimits(givens: Givens): Statement[] {
  return [
    ...givens.signs(),
    ...givens.takeWhere((given) => isOfSort(given, 'inequality') && variablesOf(given).length === 1),
  ];
}

/** Whether an ask could be for the letters that a requirement fixes. */
export function asksForLetters({ term, values }: Phrase): boolean {
  return isTerm(term, 'value', 'solveFor', 'unasked') && values.every(({ kind }) => kind === 'variable');
}

export function requirementExercise(requirement: Requirement | null, givens: Givens): Exercise | null {
  if (!requirement) return null;
  const letters = variablesOf(compound('and', requirement.conditions));
  const asks = givens.alsoAsks('value', 'solveFor', 'unasked');
  const named = [...new Set(asks.flatMap(({ values }) => values.map((value) => print(value))))].sort();
  // A heading may ask for "the value of x or y", whichever is missing.
  const asked =
    named.join() === 'x,y' && letters.length === 1 ? named.filter((name) => letters.includes(name)) : named;
  const limits = takeLimits(givens);
  const [letter, another] = letters;
  const isOther = (name: string): boolean => !letters.includes(name);
  if (letter === undefined || (named.length > 0 && asked.join() !== letters.join())) return null;
  if (limits.flatMap(variablesOf).some(isOther)) return null;
  const [conditions, truths] = [
    [...requirement.conditions, ...limits],
    [...requirement.truths, ...limits],
  ];
  return {
    type: 'equation',
    work() {
      const { steps, value } = another
        ? solveForSeveral(conditions, letters)
        : solveForOne(conditions, letter);
      return { title: requirement.title, steps: [...requirement.steps, ...steps], answer: value };
    },
    check(answer) {
      if (!another) return solves(answer, compound('and', truths), letter, givens.conditions);
      const system = compound('lines', enoughOf(truths, letters));
      return ofKind(answer, 'points', ({ points }) =>
        allOf([
          checkAnswer(system, { ...NO_TASK, ...givens.conditions, method: null, goal: 'solve' }, answer),
          ...points.map((point) =>
            holdsAt(
              compound('and', truths),
              Object.fromEntries(point.map((value, at) => [letters[at], treeOf(value)])),
            ),
          ),
        ]),
      );
    },
  };
}
