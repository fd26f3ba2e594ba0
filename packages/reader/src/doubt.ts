import type { Span } from './reading';

/** The part of a draft in which its rival differs from it: at least one character, so that it can be marked. */
export function doubtIn(draft: string, rival: string | undefined): Span | null {
  if (rival === undefined || rival === draft || draft === '') return null;
  let [start, tail] = [0, 0];
  while (start < draft.length - 1 && draft[start] === rival[start]) start++;
  while (start + tail < draft.length - 1 && draft.at(-1 - tail) === rival.at(-1 - tail)) tail++;
  return { start, end: draft.length - tail };
}
