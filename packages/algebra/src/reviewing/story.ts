import { compound, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { type Rounding, separateRounding } from '@algebra-photo-solver/questions';
import type { Answer, AnswerOf } from '../answers/answer';
import { treeOf } from '../answers/values';
import { fitsValue } from '../check/fitting';
import { Complex } from '../check/numbers/complex';
import { realValue } from '../check/numbers/evaluate';
import type { Real } from '../check/numbers/real';
import { PLAIN } from '../check/numbers/samples';
import { expressionIn } from '../check/reading/amounts';
import { answerIn } from '../check/reading/readAnswer';
import { treeIn } from '../check/reading/text';
import { isMeasure, wordsOf } from '../check/reading/units';
import { boundaryOf, isEquality, solutionsOf } from '../check/solutions/region';
import { atPoint, solveSystem } from '../check/solutions/system';
import { allOf, anyOf, orNull, Undecided, verdictOf } from '../check/undecided';
import type { Story } from '../outcome';
import type { PrintedStep } from '../steps/printStep';
import { NO_TASK } from '../task';
import type { Verdict } from '../types';
import { checkStepsOf } from './steps';

const MAX_EQUATIONS = 8;
/** In a story's equations these are ordinary letters. */
const LETTERS = ['e', 'i'];

/** Someone else's solution of a story. Its equations are taken on trust; all else is checked against them. */
export interface StorySolution {
  readonly equations: readonly string[];
  /** What the question asks for, each as an expression in the unknowns. */
  readonly asked: readonly { readonly name: string; readonly expression: string; readonly unit: string }[];
  readonly steps: readonly PrintedStep[];
  readonly finalAnswer: string;
}

export interface StoryVerdicts {
  /** Whether the answer is the asked quantities, in their units. */
  readonly answer: Verdict;
  readonly steps: Verdict;
  /** Whether the equations lead to the values of our own answer. */
  readonly hasOurValues: boolean;
  /** Leaving a number out is the commonest misreading, and the only one that shows without reading the story. */
  readonly usesEveryNumber: boolean;
}

function pointsOf(system: Statement, unknowns: readonly string[]): readonly (readonly Real[])[] {
  const [unknown, other] = unknowns;
  if (unknown === undefined || !isEquality(system)) throw new Undecided();
  if (other === undefined) return boundaryOf(solutionsOf(system, unknown, PLAIN)).map((root) => [root]);
  const solutions = solveSystem(system, unknowns, PLAIN);
  if (solutions.kind === 'infinite') throw new Undecided();
  return solutions.points;
}

/** The asked values at each solution. Where there are several, lengths and times are not negative. */
function valuesAsked(system: Statement, { asked }: StorySolution): Real[][] {
  const unknowns = variablesOf(system);
  const points = pointsOf(system, unknowns);
  const usable = points.filter((point) => point.every((value) => value.sign() >= 0));
  return (usable.length > 0 && asked.every(({ unit }) => unit !== '') ? usable : points).map((point) =>
    asked.map(({ expression }) => {
      const tree = expressionIn(expression, [...LETTERS, ...unknowns]);
      // A bare number would prove nothing.
      const value = variablesOf(tree).length > 0 && realValue(tree, atPoint(PLAIN, unknowns, point));
      if (!value) throw new Undecided();
      return value;
    }),
  );
}

function fits({ values }: AnswerOf<'sentence'>, truths: readonly Real[], rounding: Rounding | null): Verdict {
  return allOf(
    values.map(({ value, unit }, place) => {
      const truth = truths[place] as Real;
      const verdict = fitsValue(value, new Complex(truth), { ...PLAIN, rounding });
      const [said, meant] = [realValue(treeOf(value), PLAIN)?.toNumber() ?? NaN, truth.toNumber()];
      // 12.5 buses are 13, and 0.25 may be meant as 25%.
      const mayBeMeant =
        (Number.isInteger(said) && !Number.isInteger(meant) && Math.abs(said - meant) < 1) ||
        (wordsOf(unit).includes('%') && Math.abs(said - 100 * meant) < 0.5);
      return verdict === 'wrong' && mayBeMeant ? 'unknown' : verdict;
    }),
  );
}

/** An answer in kilometres to a story in centimetres is not borne out by any equation. */
function usesOwnUnits({ asked }: StorySolution, story: string): boolean {
  const measures = (text: string): string[] =>
    wordsOf(text)
      .filter(isMeasure)
      .flatMap((word) => word.replace(/[²³]/g, '').split('/'));
  const known = measures(story);
  return asked.every(({ unit }) =>
    measures(unit).every((part) => known.includes(part) || (part === 'year' && /\b(?:old|age)/.test(story))),
  );
}

function usesEveryNumber({ equations, asked }: StorySolution, story: string): boolean {
  const numbersIn = (text: string): number[] =>
    (text.replace(/,(?=\d{3}\b)/g, '').match(/\d*\.?\d+/g) ?? []).map(Number);
  const used = numbersIn([...equations, ...asked.map(({ expression }) => expression)].join(' '));
  // 15% or 15 cents may stand as 0.15, and a rise or fall of 15% as 1.15 or 0.85.
  const formsOf = (value: number): number[] => [value, value / 100, 1 + value / 100, 1 - value / 100];
  return numbersIn(separateRounding(story).story).every(
    (value) =>
      value === 1 || formsOf(value).some((form) => used.some((each) => Math.abs(each - form) < 1e-9)),
  );
}

function exactValuesOf({ values }: AnswerOf<'sentence'>): Real[] {
  return values.flatMap(({ value }) => realValue(treeOf(value), PLAIN) ?? []);
}

/** Whether a text says what our own answer to a story says. */
export function sameStoryAnswer(text: string, own: Answer, rounding: Rounding | null): Verdict {
  return verdictOf(() => {
    const read = own.kind === 'sentence' ? answerIn(text, own) : null;
    return read?.kind === 'sentence' && own.kind === 'sentence'
      ? fits(read, exactValuesOf(own), rounding)
      : 'unknown';
  });
}

export function checkStory(
  { problemText, rounding }: Story,
  solution: StorySolution,
  own: Answer | null,
): StoryVerdicts {
  const { equations, asked, steps, finalAnswer } = solution;
  const isModelled = asked.length > 0 && equations.length > 0 && equations.length <= MAX_EQUATIONS;
  const system = isModelled
    ? orNull(() =>
        compound(
          'lines',
          equations.map((each) => treeIn(each, LETTERS)),
        ),
      )
    : null;
  const truths = system && orNull(() => valuesAsked(system, solution));
  // Equations that contradict each other bear out no number.
  const isBaseless = truths?.length === 0 && /\d/.test(finalAnswer);
  if (!system || !truths?.length)
    return {
      answer: isBaseless ? 'wrong' : 'unknown',
      steps: 'unknown',
      hasOurValues: false,
      usesEveryNumber: false,
    };
  const [first = []] = truths;
  const isOnly = truths.every((values) => values.every((value, place) => first[place]?.equals(value)));
  const like = asked.map(({ name, unit }) => ({ name, unit, value: { exact: expressionIn('0', []) } }));
  const answer = verdictOf(() => {
    const read = answerIn(finalAnswer, { kind: 'sentence', text: '', values: like });
    if (read.kind !== 'sentence') return 'unknown';
    const verdict = anyOf(truths.map((values) => fits(read, values, rounding)));
    return allOf([verdict, isOnly && usesOwnUnits(solution, problemText) ? 'right' : 'unknown']);
  });
  const ours = own?.kind === 'sentence' ? (orNull(() => exactValuesOf(own)) ?? []) : [];
  return {
    answer,
    steps: checkStepsOf({ tree: system, task: { ...NO_TASK, rounding } }, steps, true),
    usesEveryNumber: usesEveryNumber(solution, problemText),
    hasOurValues: truths.some(
      (values) => values.length === ours.length && values.every((value, at) => ours[at]?.equals(value)),
    ),
  };
}
