import {
  approximationOf,
  aside,
  precisionInWords,
  type Step,
  STORY_RULES,
  type Worked,
} from '@algebra-photo-solver/algebra/toolkit';
import { compound } from '@algebra-photo-solver/notation';
import type { Rounding } from '@algebra-photo-solver/questions';
import { has } from '../grammar/pattern';
import { attempt, Misreading, need } from '../misread';
import type { Model } from '../model';
import { NOTHING } from '../trees';
import { type Result, resultsAt } from './results';
import { equationText, namedValue, sentenceFor } from './sentence';
import { setUp, withGapsSettled } from './setUp';
import { solutionsOf } from './solutions';

/** One reading of a story, worked through to the sets of values that make sense. */
export interface Reading {
  readonly model: Model;
  readonly steps: readonly Step[];
  readonly cases: readonly (readonly Result[])[];
  /** The answer, where an equation is asked for. */
  readonly equation?: string;
}

const MOST_FACTS = 12;
const TWO_QUESTIONS =
  'find|determine|calculate|what be? the NOUN|ADJ|of|the|in+ and ( the|its|his|her ADJ? NOUN ( of / $ ) / how )';

const sizeOf = ({ tree }: Result): number => approximationOf(tree)?.value ?? 0;
const hasNegative = (results: readonly Result[]): number =>
  Number(results.some((result) => sizeOf(result) < 0));

export function keyOf(results: readonly Result[]): string {
  return String(results.map(sizeOf).sort((a, b) => a - b));
}

/** The readings of a model that have an answer; none if its numbers make no sense. */
export function readingsOf(model: Model): Reading[] {
  const unused = model.passedOver().map(({ words }) => words);
  need(model.asked.length > 0 && model.facts.length <= MOST_FACTS);
  // "Find the speed and the time" is not answered by one of them.
  const { words, asking, questions } = model.story;
  const unread = questions.filter(({ words }) => !words.slice(-2).every((token) => model.isPlaced(token)));
  need(model.asked.length >= unread.length, unread.at(-1)?.words);
  need(
    model.asked.length > 1 ||
      !has(asking, TWO_QUESTIONS) ||
      has(asking, 'between|sum|total|together|difference|product|equation'),
    asking,
  );
  const stopsAtEquation =
    has(words, 'write|form an equation') && !has(words, 'solve|find|what|how|determine');
  const ways = withGapsSettled(model.facts, model.conditions);
  const readings = ways.map(([facts, conditions]) =>
    attempt(() => {
      const plan = setUp(model, facts, conditions, unused);
      if (model.asksEquation || (stopsAtEquation && plan.equations.length > 0))
        return { model, cases: [[]], steps: plan.steps, equation: equationText(plan) };
      const solutions = solutionsOf(plan);
      const cases = solutions.points.map((point) => resultsAt(point, solutions, plan, model));
      cases.sort((a, b) => hasNegative(a) - hasNegative(b));
      const closing = cases.flat().flatMap((result) => result.steps);
      return { model, cases, steps: [...plan.steps, ...solutions.steps, ...closing] };
    }),
  );
  const worked = readings.flatMap((reading) => (reading instanceof Misreading ? [] : [reading]));
  need(worked.length > 0);
  return worked.filter(({ cases }) => cases.length > 0);
}

/** Readings of one kind must agree, unless the story leaves room for several cases. Those with no negative come first. */
export function workedFrom(readings: readonly Reading[], rounding: Rounding | null): Worked {
  const [first, ...others] = readings.toSorted(
    (a, b) => hasNegative(a.cases[0] ?? []) - hasNegative(b.cases[0] ?? []),
  );
  need(first);
  const { model } = first;
  const distinct = (all: readonly (readonly Result[])[]): (readonly Result[])[] =>
    all.filter((results, place) => all.findIndex((other) => keyOf(other) === keyOf(results)) === place);
  const own = distinct(first.cases);
  const cases = distinct([...own, ...others.flatMap((reading) => reading.cases)]);
  need(cases.length === own.length || readings.every((reading) => reading.model.hasCases));
  const further = cases.slice(own.length).map((results) =>
    aside(
      STORY_RULES.otherCase,
      compound(
        'comma',
        results.map(({ tree }) => tree),
      ),
    ),
  );
  const text =
    first.equation ??
    model.conclusion?.(cases.flat().map(({ tree }) => tree)) ??
    sentenceFor(model, cases, rounding);
  return {
    title: model.title,
    steps: [
      ...first.steps,
      ...further,
      aside(STORY_RULES.answer, NOTHING, rounding ? precisionInWords(rounding) : '', text),
    ],
    answer: { kind: 'sentence', text, values: cases.flat().map((result) => namedValue(result, rounding)) },
  };
}
