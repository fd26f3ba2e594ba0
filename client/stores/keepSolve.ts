import type { Solved } from '@algebra-photo-solver/api';
import { randomUUID } from 'expo-crypto';
import { showToast } from '../components/Toast';
import { solveImages } from '../services/solveImages';
import type { Job } from './attempt';
import { useHistory, type Solve } from './history';

async function keepImage(id: string, base64: string | undefined): Promise<string | null> {
  if (!base64) return null;
  const name = `${id}.jpg`;
  return solveImages.save(name, base64).then(
    () => name,
    () => null,
  );
}

/** Puts a reply in History, in place of the solve that it corrects. A full disk costs the saving, never the answer. */
export async function keepSolve(job: Job, reply: Solved): Promise<Solve> {
  const { problem, requestId, freeCorrectionOf } = job;
  const typed = 'text' in problem ? problem : null;
  const { solves, save } = useHistory.getState();
  const replaced = solves.find(({ id }) => id === typed?.corrects);
  const id = replaced?.id ?? randomUUID();
  const { status: _status, ...solution } = reply;
  const solve: Solve = {
    ...solution,
    id,
    note: problem.note.trim(),
    typedText: typed?.text.trim(),
    imageName: replaced ? replaced.imageName : await keepImage(id, job.imageBase64),
    reportedWrong: false,
    requestId: freeCorrectionOf?.requestId ?? requestId,
    corrections: freeCorrectionOf ? freeCorrectionOf.corrections + 1 : 0,
    createdAt: freeCorrectionOf?.createdAt ?? new Date().toISOString(),
  };
  await save(solve).catch(() =>
    showToast("Couldn't save this solve to History. Free up some space on this device."),
  );
  return solve;
}
