import { MAX_NOTE_LENGTH } from '@algebra-photo-solver/api';
import { parse, print } from '@algebra-photo-solver/notation';
import type { TypedProblem } from '../stores/draft';
import type { Solve } from '../stores/history';

/** All that was asked, as one note: "Factor" in the photo and "show every step" from the student. */
export function fullNote({ instruction, note }: Pick<Solve, 'instruction' | 'note'>): string {
  const parts = new Set([instruction.trim().replace(/[.:]$/, ''), note.trim()].filter(Boolean));
  const both = [...parts].join('. ');
  return both.length <= MAX_NOTE_LENGTH ? both : note.trim() || both.slice(0, MAX_NOTE_LENGTH);
}

/** The text as it was typed, and as the server would print it. */
function formsOf(text: string): string[] {
  const parsed = parse(text);
  return [text.trim(), ...(parsed.ok ? [print(parsed.tree)] : [])];
}

export function isSameText({ problemText }: Solve, text: string): boolean {
  return formsOf(text).includes(problemText);
}

/** The solve that already answers a typed problem. */
export function findSolved(solves: readonly Solve[], { text, note }: TypedProblem): Solve | undefined {
  const forms = formsOf(text);
  const asked = note.trim().toLowerCase();
  return solves.find(
    (solve) =>
      (solve.typedText === text.trim() && solve.note.toLowerCase() === asked) ||
      (forms.includes(solve.problemText) && fullNote(solve).toLowerCase() === asked),
  );
}
