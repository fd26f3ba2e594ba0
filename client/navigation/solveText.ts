import { parse, print } from '@algebra-photo-solver/notation';
import type { TypedProblem } from '../stores/draft';
import { solveProblem } from './solveFlow';

/** Apart from the rest of the flow, so that the camera can open without the parser. */
export function solveText(problem: TypedProblem): Promise<void> {
  const parsed = parse(problem.text);
  return solveProblem(problem, parsed.ok ? print(parsed.tree) : undefined);
}
