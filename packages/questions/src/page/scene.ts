import { piecesOf } from '../words/pieces';
import { isKnownWord } from '../vocabulary';

const STATEMENT = /^(?:I{1,3}|IV)\. (.+)$/gm;

/** The statements I, II and III that options choose among, and the stem without them. */
export function separateStatements(stem: string): { statements: string[]; rest: string } {
  const statements = [...stem.matchAll(STATEMENT)].map(([, text = '']) => text);
  return statements.length < 2
    ? { statements: [], rest: stem }
    : { statements, rest: stem.replace(STATEMENT, '').trim() };
}

/** Words that ask, or that could rule an answer out. */
const NARROWS =
  /\b(?:not?|never|only|unless|except|than|least|most|half|twice|double|positive|negative|integers?|whole|quadrant|between|greater|less|must|assum\w+|restrict\w+|which|what|find|how)\b|n't|\?/i;

/** The formulas of a sentence that only says what they are about. Null where it may say more. */
function formulasIn(sentence: string): string[] | null {
  const pieces = piecesOf(sentence);
  if (pieces.every(({ kind, text }) => kind !== 'word' || isKnownWord(text))) return [sentence];
  const maths = pieces.filter(({ kind }) => kind === 'maths').map(({ text }) => text);
  const formulas = maths.filter((text) => /[=<>≤≥]/.test(text));
  const isOnlyLetters = maths.every(
    (text) => formulas.includes(text) || /^[a-zθ](?:\([a-z]\))?$/i.test(text),
  );
  return isOnlyLetters && !NARROWS.test(sentence) ? formulas : null;
}

/**
 * "A ball's height is h = 5t - t², where t is the time. When it is solved for …" without its scene. The last
 * sentence, which asks, is kept whole.
 */
export function withoutScene(stem: string): string | null {
  const sentences = stem.split(/(?<=[.?]) (?=[A-Z])|\n/);
  const asking = sentences.pop() ?? '';
  const kept = sentences.map(formulasIn);
  return kept.length === 0 || kept.includes(null) ? null : [...kept.flat(), asking].join('\n');
}
