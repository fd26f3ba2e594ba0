import type { Span } from '../tree';

/** A stretch of text that people write with more than one meaning. */
export interface Doubt extends Span {
  /** What is in doubt, for the student. Doubts with the same cause are all settled the same way. */
  readonly cause: string;
  /** What could stand in its place, each reading one way only; the likelier first. */
  readonly spellings: readonly string[];
}

/** The text with the first doubt, and all that share its cause, spelt in each of the ways. */
export function respelled(text: string, doubts: readonly Doubt[]): string[] {
  const [first] = doubts;
  const alike = doubts.filter(({ cause }) => cause === first?.cause).sort((a, b) => a.start - b.start);
  return (first?.spellings ?? []).map((_, choice) => {
    let [result, at] = ['', 0];
    for (const { start, end, spellings } of alike) {
      if (start < at) continue;
      result += text.slice(at, start) + spellings[choice];
      at = end;
    }
    return result + text.slice(at);
  });
}
