import { solve as solveQuestion } from '@algebra-photo-solver/algebra';
import type { SolveReply } from '@algebra-photo-solver/api';
import { solveStory } from '@algebra-photo-solver/stories';
import { replyFor } from './replies';

/** The built-in solver's reply: the engine's, or that of the stories' grammar where the text is a story. */
export function solve(problem: string, note: string): SolveReply {
  const outcome = solveQuestion(problem, note);
  return replyFor(outcome.status === 'story' ? solveStory(outcome) : outcome);
}
