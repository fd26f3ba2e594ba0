import { readSolverSettings } from '../../src/settings/solver';
import { Solver } from '../../src/solving/solver';
import { createLog } from '../../src/support/log';
import { WorkerPool } from '../../src/workers/pool';

export async function startSolver(environment: Record<string, string>) {
  const solver = await Solver.create(
    readSolverSettings(environment),
    createLog('silent', process.stderr),
    WorkerPool,
  );
  await solver.warmUp({ photos: false });
  return solver;
}
