import { Refusal, type SolveReply, type Unreadable } from '@algebra-photo-solver/api';
import type { Problem } from '../solving/problem';
import { underInstruction } from '../solving/replies';
import type { Solver } from '../solving/solver';
import { OperatorError } from '../support/operatorError';
import { describe } from './describe';
import { openSolver, photoAt, problemFrom } from './solving';
import { printable } from './terminal';
import { optimiseNoWebAssembly } from './webAssembly';

interface Options {
  readonly text?: string;
  readonly note: string;
  /** A place in the list of problems or readings, from 1. */
  readonly problem?: number;
  readonly json?: true;
}

function noSuchProblem(place: number, count: number): OperatorError {
  return new OperatorError(`There is no problem ${place}: ${count} ${count === 1 ? 'was' : 'were'} found.`);
}

async function chosenFrom(
  { problems, drafts, instruction }: Unreadable,
  place: number,
  file: string | undefined,
  note: string,
): Promise<Problem> {
  const choices = problems ?? drafts.map((text) => ({ text, instruction, box: undefined }));
  const choice = choices[place - 1];
  if (choice === undefined) throw noSuchProblem(place, choices.length);
  if (choice.text !== null) return { text: underInstruction(choice.instruction, choice.text), note };
  // Only a photo has problems that were not read. Cut from the full-size file, this one may now be.
  const photo = await photoAt(file as string, choice.box);
  return { photo, note: underInstruction(choice.instruction, note).trim() };
}

async function replyTo(solver: Solver, file: string | undefined, options: Options): Promise<SolveReply> {
  const { text, note, problem: place } = options;
  // Any fault in loading is the solve's to report.
  solver.warmUp({ photos: file !== undefined }).catch(() => null);
  const reply = await solver.solve(await problemFrom(file, text, note));
  if (place === undefined || reply.status === 'failed') return reply;
  if (reply.status === 'unreadable') return solver.solve(await chosenFrom(reply, place, file, note));
  if (place > 1) throw noSuchProblem(place, 1);
  return reply;
}

export async function solve(photo: string | undefined, options: Options): Promise<void> {
  optimiseNoWebAssembly();
  const solver = await openSolver();
  try {
    const reply = await replyTo(solver, photo, options);
    if (options.json) console.log(JSON.stringify(reply));
    else console[reply.status === 'done' ? 'log' : 'error'](describe(reply).map(printable).join('\n'));
    if (reply.status !== 'done') process.exitCode = 1;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code !== 'internal') throw new OperatorError(`${photo}: ${error.message}`);
    console.error('The solver has a fault of its own. The line above says where.');
    process.exitCode = 1;
  } finally {
    await solver.close();
  }
}
