import { doubtIn } from './doubt';
import { type Content, interpret } from './interpret';
import type { Circumstances, Reading } from './reading';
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
  readonly support: number;
}

/** A symbol with no token, a rule under columns, or the bar of a fraction that never began, is no slip: it is there. */
function isSlip(markup: string, content: Content | null): boolean {
  const count = (tokens: RegExp): number => markup.match(tokens)?.length ?? 0;
  return content?.isSound === false && !/�|\n_$/.test(markup) && count(/‖/g) <= count(/[⟨∛]/g);
}

function weighed(transcript: Transcript, circumstances?: Circumstances): Candidate[] {
  const guesses = transcript.map(({ markup, chance }) => {
    const content = interpret(markup, circumstances);
    return { content, chance, weight: isSlip(markup, content) ? NONSENSE_WEIGHT * chance : chance };
  });
  const total = guesses.reduce((rest, { chance, weight }) => rest - chance + weight, 1);
  return guesses.map(({ content, weight }) => ({ content, support: weight / total }));
}

/** Adds up the candidates that share a key, under the first of them. The best supported comes first. */
function merged(candidates: readonly Candidate[], keyOf: (content: Content) => unknown): Candidate[] {
  const byKey = new Map<string, Candidate>();
  for (const { content, support } of candidates) {
    const key = JSON.stringify(content && keyOf(content));
    const first = byKey.get(key) ?? { content, support: 0 };
    byKey.set(key, { content: first.content, support: first.support + support });
  }
  return [...byKey.values()].sort((a, b) => b.support - a.support);
}

/** C and c differ only in size, and it matters only to a problem that has both. */
function caseless(problem: string): string {
  const folded = problem.replace(/[CKPSUVWXYZ]/g, (letter) => letter.toLowerCase());
  return new Set(folded).size === new Set(problem).size ? folded : problem;
}

function candidatesOf(transcripts: readonly Transcript[], circumstances?: Circumstances): Candidate[] {
  const all = transcripts
    .flatMap((transcript) => weighed(transcript, circumstances))
    .map(({ content, support }) => ({ content, support: support / transcripts.length }));
  const spellings = merged(all, (content) => content);
  // "Simplify fuly" and "Simplify fully" are no rivals, but "Solve for x" and "Solve for y" are.
  return merged(spellings, ({ problems, isSound, instruction }) => [
    problems.map(caseless),
    isSound,
    instruction.toLowerCase().replace(/[a-z]{2,}|[\s.,:]/g, ''),
  ]);
}

/** The reading, if the looks so far leave no doubt. */
export function settled(transcripts: readonly Transcript[], circumstances?: Circumstances): Reading | null {
  const [best] = candidatesOf(transcripts, circumstances);
  if (!best || best.support < (ENOUGH[transcripts.length - 1] ?? ENOUGH_IN_THE_END)) return null;
  if (!best.content) return { status: 'nothing' };
  const { problems, instruction, isSound } = best.content;
  const together = problems.join('\n');
  if (isSound && problems.length === 1) return { status: 'read', problemText: together, instruction };
  const offer = { drafts: [...problems], instruction };
  if (problems.length === 1) return { status: 'doubtful', ...offer, working: null, doubt: null };
  const height = 1 / problems.length;
  const found = problems.map((text, at) => ({
    box: { x: 0, y: at * height, width: 1, height },
    label: '',
    instruction,
    text,
  }));
  return { status: 'several', ...offer, working: together, problems: found };
}

/** What to offer when the looks never settle. */
export function bestGuesses(transcripts: readonly Transcript[], circumstances?: Circumstances): Reading {
  const contents = candidatesOf(transcripts, circumstances)
    .filter(({ support }) => support >= WORTH_EDITING)
    .flatMap(({ content }) => content ?? [])
    .sort((a, b) => Number(b.isSound) - Number(a.isSound));
  const [best] = contents;
  if (!best) return { status: 'nothing' };
  const drafts =
    best.problems.length > 1
      ? [...best.problems]
      : [...new Set(contents.flatMap(({ problems }) => problems))].slice(0, MOST_DRAFTS);
  const doubt = best.problems.length > 1 ? null : doubtIn(drafts[0] ?? '', drafts[1]);
  return { status: 'doubtful', drafts, instruction: best.instruction, working: null, doubt };
}
