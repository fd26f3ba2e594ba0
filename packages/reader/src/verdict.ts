import { type Content, interpret } from './interpret';
import type { Reading } from './reading';
import type { Transcript } from './transcribe';

/** One look is enough at this confidence. */
const CERTAIN = 0.97;
/** Otherwise the looks must agree, and be this confident on average. */
const AGREED = 0.8;
/** Below this, a reading would cost more to mend than to type. */
const WORTH_EDITING = 0.05;
const MOST_DRAFTS = 3;

interface Candidate {
  readonly content: Content | null;
  /** The mean confidence over all the looks, counting 0 for those that read something else. */
  support: number;
}

function candidatesOf(transcripts: readonly Transcript[]): Candidate[] {
  const byMeaning = new Map<string, Candidate>();
  for (const { markup, confidence } of transcripts) {
    const content = interpret(markup);
    const meaning = JSON.stringify(content);
    const candidate = byMeaning.get(meaning) ?? { content, support: 0 };
    candidate.support += confidence / transcripts.length;
    byMeaning.set(meaning, candidate);
  }
  return [...byMeaning.values()].sort((a, b) => b.support - a.support);
}

/** The reading, if the looks so far leave no doubt. */
export function settled(transcripts: readonly Transcript[]): Reading | null {
  const [best] = candidatesOf(transcripts);
  if (!best || best.support < (transcripts.length === 1 ? CERTAIN : AGREED)) return null;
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
