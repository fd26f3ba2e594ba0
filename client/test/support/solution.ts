import { solve } from '@algebra-photo-solver/algebra';
import { useHistory } from '../../stores/history';
import { openApp } from './app';
import { solveOf } from './solves';

/** Puts the engine's solution in History as "shown", and opens it. */
export async function openSolution(problem: string, note = '', changes = {}) {
  const { steps, answer: _, ...worked } = solve(problem, note);
  const numbered = steps.map((step, index) => ({ ...step, index: index + 1 }));
  const stored = { note, imageName: null, ...worked, steps: numbered, ...changes };
  await useHistory.getState().save(solveOf('shown', stored));
  const { backend } = await openApp({ page: 'Solution', params: { id: 'shown' } });
  return backend;
}
