import type { Part } from '../../answers/answer';
import { Undecided } from '../undecided';

const BETWEEN = /^(?:[\s,;.]|and\b|the\b)*$/i;

function labelPattern(label: string): RegExp {
  const words = label
    .replace(/[^\w\s]/g, '\\$&')
    .replace(/\\-| /g, '[- ]')
    .replace(/s$/, '');
  return new RegExp(String.raw`(?<![\w-])${words}s?(?![\w-])(?: ?[:=]| is\b| are\b| of\b| at\b)? ?`, 'i');
}

/** Splits at each separator that is outside all brackets. */
function splitOutside(text: string, separator: RegExp): string[] {
  const depthOf = (piece: string): number => piece.split(/[([{]/).length - piece.split(/[)\]}]/).length;
  const pieces: string[] = [];
  let start = 0;
  for (const { 0: found, index } of text.matchAll(separator)) {
    if (depthOf(text.slice(start, index)) !== 0) continue;
    pieces.push(text.slice(start, index));
    start = index + found.length;
  }
  return [...pieces, text.slice(start)];
}

/** The text of each part: after its label, or in our order where no label is given. */
export function splitParts(text: string, parts: readonly Part[]): string[] {
  const labels = parts.map(({ label }) => labelPattern(label).exec(text));
  if (labels.every((found) => found === null)) {
    const splits = [/(?:;(?! complex)|\n) ?/g, /, | and /g].map((separator) => splitOutside(text, separator));
    const pieces = splits.find(({ length }) => length === parts.length);
    if (!pieces) throw new Undecided();
    return pieces;
  }
  const starts = labels.map((found) => found?.index ?? -1);
  if (starts.includes(-1) || !BETWEEN.test(text.slice(0, Math.min(...starts)))) throw new Undecided();
  return labels.map((found) => {
    const from = (found?.index ?? 0) + (found?.[0].length ?? 0);
    const to = Math.min(text.length, ...starts.filter((start) => start >= from));
    return text.slice(from, to).replace(/(?:[\s,;.]|\band\b|\bthe\b){1,8}$/i, '');
  });
}
