import { type Content, interpret } from './interpret';
import type { Reading } from './reading';
import type { Transcript } from './transcribe';

/** The support that a reading needs after one look, two, and any more. */
const ENOUGH = [0.95, 0.88];
const ENOUGH_IN_THE_END = 0.75;
/** People seldom photograph a sum that makes no sense, so such a guess counts for this much of its chance. */
const NONSENSE_WEIGHT = 0.2;
/** Below this, a reading would cost more to mend than to type. */
const WORTH_EDITING = 0.02;
const MOST_DRAFTS = 3;

interface Candidate {
  readonly content: Content | null;
  /** Its mean chance over all the looks. */
  support: number;
}

function candidatesOf(transcripts: readonly Transcript[]): Candidate[] {
  const byMeaning = new Map<string, Candidate>();
  for (const transcript of transcripts) {
    const guesses = transcript.map(({ markup, chance }) => {
      const content = interpret(markup);
      // An unknown symbol is no slip: it says that the problem is beyond us.
      const isNonsense = content?.isSound === false && !markup.includes('�');
      return { content, chance, weight: isNonsense ? NONSENSE_WEIGHT * chance : chance };
    });
    const total = guesses.reduce((rest, { chance, weight }) => rest - chance + weight, 1);
    for (const { content, weight } of guesses) {
      const meaning = JSON.stringify(
        content && [content.problems, content.isSound, content.instruction.toLowerCase()],
      );
      const candidate = byMeaning.get(meaning) ?? { content, support: 0 };
      candidate.support += weight / total / transcripts.length;
      byMeaning.set(meaning, candidate);
    }
  }
  return [...byMeaning.values()].sort((a, b) => b.support - a.support);
}

/** The reading, if the looks so far leave no doubt. */
export function settled(transcripts: readonly Transcript[]): Reading | null {
  const [best] = candidatesOf(transcripts);
  if (!best || best.support < (ENOUGH[transcripts.length - 1] ?? ENOUGH_IN_THE_END)) return null;
  if (!best.content) return { status: 'nothing' };
  const { problems, instruction, isSound } = best.content;
  const together = problems.join('\n');
  if (isSound && problems.length === 1) return { status: 'read', problemText: together, instruction };
  return {
    status: 'doubtful',
    drafts: [...problems],
    instruction,
    working: problems.length > 1 ? together : null,
  };
}

/** What to offer when the looks never settle. */
export function bestGuesses(transcripts: readonly Transcript[]): Reading {
  const contents = candidatesOf(transcripts)
    .filter(({ support }) => support >= WORTH_EDITING)
    .flatMap(({ content }) => content ?? [])
    .sort((a, b) => Number(b.isSound) - Number(a.isSound));
  const [best] = contents;
  if (!best) return { status: 'nothing' };
  const drafts =
    best.problems.length > 1
      ? [...best.problems]
      : [...new Set(contents.flatMap(({ problems }) => problems))].slice(0, MOST_DRAFTS);
  return { status: 'doubtful', drafts, instruction: best.instruction, working: null };
}
