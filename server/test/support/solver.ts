import { readSolverSettings } from '../../src/settings/solver';
import { Solver } from '../../src/solving/solver';
import { createLog } from '../../src/support/log';

export async function startSolver(environment: Record<string, string>) {
  const solver = await Solver.create(readSolverSettings(environment), createLog('silent', process.stderr));
  await solver.warmUp({ photos: false });
  return solver;
}
