import { understand } from '@algebra-photo-solver/algebra';
import type { SolveReply } from '@algebra-photo-solver/api';
import { solve } from './engine';

export { check, review } from './review';
export { solve };

/** The reply to a typed problem that is not a provider's to answer: several problems or readings, or working to be judged. */
export function solveWithoutAi(problem: string, note: string): SolveReply | null {
  const { status } = understand(problem, note);
  return ['several', 'ambiguous', 'working'].includes(status) ? solve(problem, note) : null;
}

/** Lines that could be separate problems are one piece of working when the note asks to check it. */
export function judgeIfAsked(lines: string, note: string): SolveReply | null {
  const read = understand(lines, note);
  return read.status === 'working' && read.question.asks.some(({ term }) => term === 'checkWork')
    ? solve(lines, note)
    : null;
}
