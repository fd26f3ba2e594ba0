import { number, print, relation, variable } from '@algebra-photo-solver/notation';
import type { Conditions } from '@algebra-photo-solver/questions';
import type { Answer, Worked } from '../../answers/answer';
import { printAnswer } from '../../answers/printAnswer';
import { allOf, eachPart } from '../../check/kit';
import { verdictOf } from '../../check/undecided';
import { refuse, unlessDeclined } from '../../core/decline';
import { hasVariable } from '../../core/shape';
import { graphOf } from '../../figure/graph';
import type { Figure } from '../../figure/types';
import type { Found } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { toNumber } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Alternative, Exercise } from '../topic';
import { type Clues } from './clues';
import { sequencesFor } from './identify';
import { placesFrom } from './naming';
import { countsOf } from './places';
import { SEQUENCES as RULES } from './rules';
import { FORMULAS, isProgression, type Sequence } from './sequence';
import { startOf, termsOf } from './terms';
import { fitsClues, type Truth, truthOf } from './truth';

/** A sequence that fits the clues. */
export interface Case extends Sequence {
  /** How many terms it has, where the clues say. */
  readonly counts: Found<readonly number[]>;
}

/** Something to find about a sequence, once that is known. */
export interface SequenceTask {
  /** The same for two tasks that find the same thing. */
  readonly key: string;
  readonly label?: string;
  readonly isOfSeries?: boolean;
  /** Its steps start with those that find the sequence. */
  work(sequence: Case): Found<Answer>;
  check(answer: Answer, truth: Truth, sequence: Case): Verdict;
}

const PLOTTED = 6;
const ALTERNATIVES: readonly Alternative[] = [
  { label: 'General term', note: 'find the general term' },
  { label: 'Recursive formula', note: 'find a recursive formula' },
  { label: 'First 6 terms', note: 'list the first 6 terms' },
  { label: '10th term', note: 'find the 10th term' },
  { label: 'Sum of 10 terms', note: 'find the sum of the first 10 terms' },
];

/** Only those that the checker finds to fit every clue. */
function casesFor(clues: Clues): [Case, ...Case[]] {
  const all = sequencesFor(clues);
  const [first, ...others] = all.flatMap((sequence): Case[] => {
    const counts =
      all.length > 1 ? unlessDeclined(() => countsOf(sequence, clues)) : countsOf(sequence, clues);
    const verdicts = (counts?.value.length ? counts.value : [null]).map((count) =>
      verdictOf(() => fitsClues(sequence, clues, count)),
    );
    if (allOf(verdicts) === 'unknown')
      refuse('I could not confirm that the sequence fits all that is given.');
    return counts && allOf(verdicts) === 'right' ? [{ ...sequence, counts }] : [];
  });
  return [first ?? refuse('No sequence fits all that is given. Check how it was read.'), ...others];
}

function titleOf({ law }: Sequence, isSeries = false): string {
  const noun = isSeries ? 'series' : 'sequence';
  const kind = isProgression(law) || law.kind === 'recursive' ? `${law.kind} ${noun}` : noun;
  return kind.charAt(0).toUpperCase() + kind.slice(1);
}

/** The steps that find a sequence's length too, for a task that needs it. */
export function counted(sequence: Case): { sequence: Sequence; count: number } {
  const [count, another] = sequence.counts.value;
  if (count === undefined || another !== undefined) refuse('It is not clear how many terms there are.');
  return { sequence: { ...sequence, steps: [...sequence.steps, ...sequence.counts.steps] }, count };
}

function workCases(cases: readonly [Case, ...Case[]], task: SequenceTask): Worked {
  const title = titleOf(cases[0], task.isOfSeries);
  const found = cases.map((each) => task.work(each));
  const [first] = found as [Found<Answer>];
  if (cases.length === 1) return { title, steps: first.steps, answer: first.value };
  const conditions = cases.map(({ law }) =>
    isProgression(law) ? relation(variable(FORMULAS[law.kind].letter), '=', law.step) : number(0),
  );
  const shared = first.steps.filter((each) => found.every(({ steps }) => steps.includes(each)));
  const steps = found.flatMap(({ steps: own }, at): Step[] => {
    const condition = conditions[at] ?? number(0);
    return [aside(RULES.eachCase, condition, condition), ...own.filter((each) => !shared.includes(each))];
  });
  const isSame = found.every(({ value }) => printAnswer(value) === printAnswer(first.value));
  const parts = found.map(({ value }, at) => ({
    label: `If ${print(conditions[at] ?? number(0))}`,
    answer: value,
  }));
  return { title, steps: [...shared, ...steps], answer: isSame ? first.value : { kind: 'parts', parts } };
}

function pointsOf(sequence: Sequence): Figure | null {
  const places = placesFrom(startOf(sequence), PLOTTED);
  const terms = unlessDeclined(() => termsOf(sequence, places).value);
  if (!terms || terms.some((term) => hasVariable(term) || !Number.isFinite(toNumber(term)))) return null;
  const { index, name } = sequence.naming;
  return graphOf(
    {
      curves: [],
      letters: [index, name],
      marks: terms.map((term, at) => ({ at: [number(places[at] ?? 0), term], name: '' })),
    },
    `The first ${PLOTTED} terms, each plotted above its place: ${terms.map((term) => print(term)).join(', ')}.`,
  );
}

export function sequenceExercise(clues: Clues, task: SequenceTask, conditions: Conditions): Exercise {
  let known: [Case, ...Case[]] | undefined;
  const cases = (): [Case, ...Case[]] => (known ??= casesFor(clues));
  const checks = (): ((answer: Answer) => Verdict)[] =>
    cases().map((each) => (answer) => task.check(answer, truthOf(each, conditions), each));
  return {
    type: 'other',
    label: task.label,
    work: () => workCases(cases(), task),
    check: (answer) =>
      verdictOf(() => {
        if (cases().length === 1) return allOf(checks().map((check) => check(answer)));
        if (answer.kind === 'parts') return eachPart(answer, checks());
        // A book may keep only one of the sequences.
        const verdicts = checks().map((check) => check(answer));
        return new Set(verdicts).size === 1 ? allOf(verdicts) : 'unknown';
      }),
    draw: () => (cases().length === 1 ? pointsOf(cases()[0]) : null),
    alternatives: () => ALTERNATIVES,
  };
}
