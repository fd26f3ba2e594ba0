/** What a key types. One that types nothing moves the caret on. */
export interface MathKey {
  readonly before: string;
  /** Parts the two places of a fraction, or of a root and its index. */
  readonly between?: string;
  /** Goes after the caret, or after the selected text, which it wraps. */
  readonly after?: string;
}

export interface Selection {
  readonly start: number;
  readonly end: number;
}

export interface Edit {
  readonly text: string;
  readonly caret: number;
}

/** From a numerator to its denominator, from an index to its radicand, or else one character. */
const NEXT_PLACE = /^(?:\)\/\(|, |[^])?/;
const ENDS_IN_VALUE = /[\w.)|!π²³]$/;

function edit(beforeCaret: string, afterCaret: string): Edit {
  return { text: beforeCaret + afterCaret, caret: beforeCaret.length };
}

function count(text: string, sign: string): number {
  return text.split(sign).length - 1;
}

/** A selection becomes the numerator, or what the root or logarithm is of. */
function withTwoPlaces(
  head: string,
  selected: string,
  tail: string,
  { before, between = '', after = '' }: MathKey,
): Edit {
  if (!between.includes('/')) return edit(head + before, between + selected + after + tail);
  if (selected) return edit(head + before + selected + between, after + tail);
  // As on a calculator, 3 and then the fraction key puts the 3 on top.
  return ENDS_IN_VALUE.test(head)
    ? edit(`${head}/(`, after + tail)
    : edit(head + before, between + after + tail);
}

/** Types a key over the selection. A closing sign that is already at the caret is stepped over instead. */
export function insertKey(text: string, { start, end }: Selection, key: MathKey): Edit {
  const [head, selected, tail] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const closes =
    key.before === ')'
      ? count(text, ')') >= count(text, '(')
      : key.before === '|' && count(head, '|') % 2 === 1;
  const leavesNumerator = key.between?.includes('/') && tail.startsWith(')/()');
  if (key.before === '' || (!selected && (leavesNumerator || (closes && tail.startsWith(key.before)))))
    return { text, caret: end + (selected ? 0 : (NEXT_PLACE.exec(tail)?.[0].length ?? 0)) };

  // The letter before a name could spell another with it.
  const lead = /[a-z]$/i.test(head) && /^[a-z]{2}/.test(key.before) ? `${head} ` : head;
  if (key.between) return withTwoPlaces(lead, selected, tail, key);
  if (key.after === undefined) return edit(lead + key.before, tail);
  return selected
    ? edit(lead + key.before + selected + key.after, tail)
    : edit(lead + key.before, key.after + tail);
}

/** An iPhone makes one long dash of a second hyphen and the first, which would turn 5--3 into 5-3. */
export function withHyphensBack(previous: string, typed: string): Edit | null {
  const at = [...previous.matchAll(/-/g)].find(
    ({ index }) => typed === `${previous.slice(0, index)}—${previous.slice(index + 1)}`,
  )?.index;
  return at === undefined ? null : edit(`${previous.slice(0, at)}--`, previous.slice(at + 1));
}
