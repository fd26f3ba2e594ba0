import { noteSchema, problemTextSchema, Refusal } from '@algebra-photo-solver/api';
import { readSolverSettings } from '../settings/solver';
import type { Box } from '../solving/photo';
import type { Problem } from '../solving/problem';
import { Solver } from '../solving/solver';
import { createLog } from '../support/log';
import { OperatorError } from '../support/operatorError';
import { readInput } from './files';

export function openSolver(): Promise<Solver> {
  return Solver.create(readSolverSettings(process.env), createLog('warn', process.stderr));
}

export async function photoAt(path: string, box?: Box): Promise<Buffer> {
  const { photoFromFile } = await import('../solving/photo');
  return photoFromFile(await readInput(path), box).catch((error: unknown) => {
    throw error instanceof Refusal ? new OperatorError(`${path}: ${error.message}`) : error;
  });
}

function valid(schema: typeof noteSchema, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) throw new OperatorError(result.error.issues[0]?.message);
  return result.data;
}

/** A problem under the route's own limits. */
export async function problemFrom(
  file: string | undefined,
  text: string | undefined,
  note: string,
): Promise<Problem> {
  const checked = { note: valid(noteSchema, note) };
  if (text !== undefined && file === undefined) return { ...checked, text: valid(problemTextSchema, text) };
  if (file !== undefined && text === undefined) return { ...checked, photo: await photoAt(file) };
  throw new OperatorError('Give either a photo or a problem as text.');
}
