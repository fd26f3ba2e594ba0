import { resolve } from 'node:path';
import * as z from 'zod';
import type { Solver } from '../solving/solver';

export interface Answerer {
  /** The fields that a line which cannot be answered still has. */
  readonly blank: object;
  answer(line: object): object | Promise<object>;
  close?(): Promise<void>;
}

const text = z.union([z.string(), z.number().transform(String)], 'must be text');
const note = text.nullish().transform((value) => value ?? '');
const angle = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(['deg', 'rad'], 'must be "deg" or "rad"'));

const calcLine = z.object({ expr: text, angle: angle.nullish() });
const solveLine = z.object({ problem: text.nullish(), file: text.nullish(), note });
const checkLine = z.object({ problem: text, note, answer: text });

async function calc(): Promise<Answerer> {
  const { calculate } = await import('@algebra-photo-solver/calculator');
  return {
    blank: { decimal: null, fraction: null },
    answer(line) {
      const { expr, angle } = calcLine.parse(line);
      const { decimal, fraction } = calculate(expr, angle ?? 'deg');
      return { decimal, fraction };
    },
  };
}

/** Loaded ahead, so that no line's time includes it. */
async function loadedSolver(photos: boolean): Promise<Solver> {
  const solver = await (await import('./solving')).openSolver();
  await solver.warmUp({ photos });
  return solver;
}

async function solve(folder: string, hasPhotos: boolean): Promise<Answerer> {
  const { problemFrom } = await import('./solving');
  const solver = await loadedSolver(hasPhotos);
  const blank = {
    status: 'failed',
    problemText: null,
    steps: [],
    finalAnswer: null,
    checked: 'no',
    drafts: [],
    problems: [],
  };
  return {
    blank,
    async answer(line) {
      const { problem, file, note } = solveLine.parse(line);
      const path = file ? resolve(folder, file) : undefined;
      return { ...blank, ...(await solver.solve(await problemFrom(path, problem || undefined, note))) };
    },
    close: () => solver.close(),
  };
}

async function check(): Promise<Answerer> {
  const solver = await loadedSolver(false);
  return {
    blank: { verdict: 'unknown' },
    async answer(line) {
      const { problem, note, answer } = checkLine.parse(line);
      return { verdict: await solver.check(problem, note, answer) };
    },
    close: () => solver.close(),
  };
}

export const BATCH_KINDS = { calc, solve, check };
