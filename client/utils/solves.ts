import { CORRECTION_WINDOW_MS, FREE_CORRECTIONS, MAX_NOTE_LENGTH } from '@algebra-photo-solver/api';
import { parse, print } from '@algebra-photo-solver/notation';
import type { TypedProblem } from '../stores/draft';
import type { Solve } from '../stores/history';

/** All that was asked, as one note: "Factor" in the photo and "show every step" from the student. */
export function fullNote({ instruction, note }: Pick<Solve, 'instruction' | 'note'>): string {
  const parts = new Set([instruction.trim().replace(/[.:]$/, ''), note.trim()].filter(Boolean));
  const both = [...parts].join('. ');
  return both.length <= MAX_NOTE_LENGTH ? both : note.trim() || both.slice(0, MAX_NOTE_LENGTH);
}

export function isFreeToCorrect(solve: Solve, now: number): boolean {
  return solve.corrections < FREE_CORRECTIONS && now - Date.parse(solve.createdAt) < CORRECTION_WINDOW_MS;
}

/** The solve that already answers a typed problem. A correction can match only the solve that it corrects. */
export function findSolved(
  solves: readonly Solve[],
  { text, note, corrects }: TypedProblem,
): Solve | undefined {
  const parsed = parse(text);
  const forms = [text.trim(), ...(parsed.ok ? [print(parsed.tree)] : [])];
  const asked = note.trim().toLowerCase();
  return solves.find(
    (solve) =>
      (corrects === undefined || solve.id === corrects) &&
      ((solve.typedText === text.trim() && solve.note.toLowerCase() === asked) ||
        (forms.includes(solve.problemText) && fullNote(solve).toLowerCase() === asked)),
  );
}
