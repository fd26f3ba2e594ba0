import type { Solved } from '@algebra-photo-solver/api';
import { showToast } from '../components/Toast';
import { solveImages } from '../services/solveImages';
import { deleteWithUndo } from './deleteSolves';
import { solveWithId, useHistory, type Solve } from './history';
import { unsettled, type Job } from './jobs';
import { useShot } from './shot';

async function keepImage({ id, imageBase64 }: Job): Promise<string | null> {
  if (!imageBase64) return null;
  const name = `${id}.jpg`;
  return solveImages.save(name, imageBase64).then(
    () => name,
    () => null,
  );
}

/**
 * Puts a reply in History. It takes the place of the reading that it corrects only if the student is there to see the
 * Undo. A full disk costs the saving, never the answer.
 */
export async function keepSolve(job: Job, reply: Solved, isWatched: boolean): Promise<void> {
  const { id, note, text, origin } = job;
  const replaced = isWatched ? solveWithId(job.replaces) : undefined;
  const { status: _status, ...solution } = reply;
  const solve: Solve = {
    ...solution,
    id,
    note,
    typedText: text,
    imageName: await keepImage(job),
    reportedWrong: false,
    requestId: job.corrects ?? id,
    createdAt: replaced?.createdAt ?? new Date().toISOString(),
  };
  if (origin) useShot.getState().addSolve(id, origin);
  try {
    await useHistory.getState().save(solve);
  } catch {
    unsettled.putOff(id);
    return showToast("Couldn't save this solve to History. Free up some space on this device.");
  }
  await unsettled.remove(id);
  if (replaced) await deleteWithUndo(replaced, 'This replaced the misread solve in History.');
}
