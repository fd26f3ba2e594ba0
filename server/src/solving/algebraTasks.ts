import { readProblem } from '@algebra-photo-solver/algebra';
import type { SolveReply } from '@algebra-photo-solver/api';
import { solve } from './engine';

export { check } from '@algebra-photo-solver/algebra';
export { review } from './review';
export { solve };

/** The reply to a typed problem that is not a provider's to answer: several problems, or working to be judged. */
export function solveWithoutAi(problem: string, note: string): SolveReply | null {
  const { kind } = readProblem(problem, note);
  return kind === 'several' || kind === 'working' ? solve(problem, note) : null;
}

/** Lines that could be separate problems are one piece of working when the note asks to check it. */
export function judgeIfAsked(lines: string, note: string): SolveReply | null {
  const read = readProblem(lines, note);
  return read.kind === 'working' && read.task.goal === 'check-work' ? solve(lines, note) : null;
}
