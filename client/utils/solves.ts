import { MAX_NOTE_LENGTH } from '@algebra-photo-solver/api';
import type { TypedProblem } from '../stores/draft';
import type { Solve } from '../stores/history';

/** All that was asked, as one note: "Factor" in the photo and "show every step" from the student. */
export function fullNote({ instruction, note }: Pick<Solve, 'instruction' | 'note'>): string {
  const parts = new Set([instruction.trim().replace(/[.:]$/, ''), note.trim()].filter(Boolean));
  const both = [...parts].join('. ');
  return both.length <= MAX_NOTE_LENGTH ? both : note.trim() || both.slice(0, MAX_NOTE_LENGTH);
}

/** Its problem is this text, as it was typed or as the server would print it. */
export function isSameText({ problemText }: Solve, text: string, printed?: string): boolean {
  return problemText === text.trim() || problemText === printed;
}

/** The solve that already answers a typed problem. */
export function findSolved(
  solves: readonly Solve[],
  { text, note }: TypedProblem,
  printed?: string,
): Solve | undefined {
  const asked = note.trim().toLowerCase();
  return solves.find(
    (solve) =>
      (solve.typedText === text.trim() && solve.note.toLowerCase() === asked) ||
      (isSameText(solve, text, printed) && fullNote(solve).toLowerCase() === asked),
  );
}
