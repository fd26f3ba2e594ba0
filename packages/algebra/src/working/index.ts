import type { Statement } from '@algebra-photo-solver/notation';
import type { Worked } from '../answers/answer';
import { fromText } from '../steps/fromText';
import type { Task } from '../task';
import { judgeWorking } from './judgeWorking';

/** A student's lines, marked. The first is the problem; `slipLine` counts from 1, and is 0 where none slips. */
export function markWorking(lines: readonly Statement[], task: Task): Worked & { readonly slipLine: number } {
  const worked = judgeWorking(lines, task);
  return { ...fromText(worked), slipLine: Number(/\d+$/.exec(worked.topic)?.[0] ?? 0) };
}
