import { parse } from './parse';
import type { Statement } from './tree';
import { NAMES } from './words';

export type ProsePart =
  { readonly kind: 'words'; readonly text: string } | { readonly kind: 'maths'; readonly tree: Statement };

const OPERATOR = /^[-−+×÷·*/=≠<≤>≥≈±∪]+$/;
const FUNCTION = new RegExp(`(${NAMES})(?=[(_])`, 'g');
/** The ! of 3!, n! and (n - 1)! is maths. */
const PUNCTUATION = /(?:[.,;:?]|(?<![\d)]|\b[a-z])!)+$/;
/** The name of an option or a part, which keeps its brackets, or the unit of a rate. */
const NAME_OR_UNIT = /^(?:\([A-Za-z\d]\)|(?:[kc]?m|ft|mi|k?g|m?L|gal)\/(?:hr?|s|sec|min|day|gal|km|kg|m?L))$/;

function depthOf(text: string): number {
  return text.split(/[([{]/).length - text.split(/[)\]}]/).length;
}

/** Letters alone count only as one variable, or beside an operator as in "ax + by". */
function looksLikeMaths(chunk: string, neighbours: readonly (string | undefined)[]): boolean {
  const core = chunk.replace(PUNCTUATION, '').replace(FUNCTION, '');
  if (core === '' || /[A-Za-z]{4}|[$'’"“”:]|\d(st|nd|rd|th)$/.test(core)) return false;
  if (
    NAME_OR_UNIT.test(core) &&
    chunk.startsWith(core) &&
    !neighbours.some((other) => OPERATOR.test(other ?? ''))
  )
    return false;
  if (/[\d^√π∞|]/.test(core) || OPERATOR.test(core) || /^[-−(]*[b-zB-HJ-Z]\)*$/.test(core)) return true;
  if (/^\(?[A-Za-z]+(-[A-Za-z]+)*\)?$/.test(core))
    return neighbours.some((other) => OPERATOR.test(other ?? ''));
  return true;
}

/** The longest stretch of chunks from `from` that reads as maths and stops at the end of a clause. */
function mathsAt(chunks: readonly string[], from: number): { tree: Statement; end: number } | null {
  let end = from;
  for (let depth = 0; end < chunks.length;) {
    const chunk = chunks[end] ?? '';
    // The pieces of a function have words between their braces.
    const isInBraces = depth > 0 && chunks.slice(from, end).some((each) => each.includes('{'));
    if (!isInBraces && !looksLikeMaths(chunk, [chunks[end - 1], chunks[end + 1]])) break;
    end++;
    depth += depthOf(chunk);
    if (depth <= 0 && PUNCTUATION.test(chunk)) break;
  }
  for (; end > from; end--) {
    const text = chunks.slice(from, end).join(' ').replace(PUNCTUATION, '');
    // A plain number reads better as it was written, with its commas.
    if (/^[\d.,]+%?$/.test(text)) return null;
    const parsed = parse(text);
    if (parsed.ok) return { tree: parsed.tree, end };
  }
  return null;
}

/** Splits a sentence into its words and the maths among them: "Divide by " 2x ", then add". */
export function splitProse(sentence: string): ProsePart[] {
  const chunks = sentence.trim().split(/\s+/);
  const parts: ProsePart[] = [];
  let words = '';
  for (let at = 0; at < chunks.length;) {
    if (at > 0) words += ' ';
    // Half of an expression, typeset alone, could say something else.
    const maths =
      OPERATOR.test(chunks[at] ?? '') || OPERATOR.test(chunks[at - 1] ?? '') ? null : mathsAt(chunks, at);
    if (!maths) {
      words += chunks[at++];
      continue;
    }
    if (words) parts.push({ kind: 'words', text: words });
    parts.push({ kind: 'maths', tree: maths.tree });
    at = maths.end;
    words = PUNCTUATION.exec(chunks[at - 1] ?? '')?.[0] ?? '';
  }
  return words ? [...parts, { kind: 'words', text: words }] : parts;
}
