import { Decline, separateRounding, withinBudget, type Worked } from '@algebra-photo-solver/algebra/toolkit';
import type { Rounding } from '@algebra-photo-solver/questions';
import { isAmount } from './english/token';
import { clauseOf, quoted, readStory, type Story } from './grammar/clauses';
import { attempt, Misreading } from './misread';
import { SCENES } from './scenes';
import type { Scene } from './model';
import { tallyProblem } from './scenes/tally';
import { type Reading, readingsOf, workedFrom } from './solving/readings';

/** Several times the longest story in any book. */
export const MAX_STORY_LENGTH = 1500;

const NO_SENSE =
  'The numbers in this problem lead to no answer that makes sense. Check that they were read correctly.';

/** Points at what a finished reading had no place for, or else at where the one that got furthest was stopped. */
function declineFor(story: Story, misreadings: readonly Misreading[]): Decline {
  const stops = misreadings.flatMap(({ words, isUnplaced }) => (isUnplaced ? words.slice(0, 1) : []));
  const [stop] = (stops.length > 0 ? stops : misreadings.flatMap(({ words }) => words.slice(0, 1))).sort(
    (a, b) => b.start - a.start,
  );
  const sentence = stop ? clauseOf(story, stop)?.sentence : story.questions[0]?.sentence;
  return new Decline(
    'unsupported',
    sentence ? `This sentence was not understood: “${quoted(story, sentence)}”.` : '',
  );
}

/** Words of some length that hold a number, and no more symbols than a formula or two would bring. */
function isStory({ words, text }: Story): boolean {
  const isDrill =
    /[a-z)] ?[\^=<>≤≥+]|\d[xy]\b|√/.test(text) &&
    words.filter(({ word }) => /^[a-z]{3}/.test(word)).length < 16;
  return words.length >= 8 && words.some(isAmount) && !isDrill;
}

/** Null for text that is no story. */
export function workStory(text: string, noted: Rounding | null): Worked | null {
  if (text.length > MAX_STORY_LENGTH)
    throw new Decline('limit', `A word problem can have up to ${MAX_STORY_LENGTH} characters.`);
  const { story: told, rounding } = separateRounding(text);
  const story = attempt(() => readStory(told));
  if (story instanceof Misreading) throw new Decline('unsupported', 'This problem mixes currencies.');
  const tried = (scene: Scene): Reading[][] | Misreading =>
    attempt(() => [scene(story) ?? []].flat().map((model) => withinBudget(() => readingsOf(model))));
  const outcomes = SCENES.map(tried);
  // Plain arithmetic is what is left when a story is of no other kind.
  if (outcomes.every((outcome) => outcome instanceof Misreading || outcome.flat().length === 0))
    outcomes.push(tried(tallyProblem));
  const read = outcomes.flatMap((outcome) => (outcome instanceof Misreading ? [] : outcome));
  if (read.length > 0 && read.flat().length === 0) throw new Decline('unsupported', NO_SENSE);
  const worked = attempt(() => workedFrom(read.flat(), noted ?? rounding));
  if (worked instanceof Misreading && !isStory(story)) return null;
  if (worked instanceof Misreading)
    throw declineFor(
      story,
      outcomes.filter((outcome) => outcome instanceof Misreading),
    );
  return worked;
}
