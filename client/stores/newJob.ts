import { CORRECTION_WINDOW_MS } from '@algebra-photo-solver/api';
import { randomUUID } from 'expo-crypto';
import { encodeCrop } from '../services/encodeCrop';
import { solveImages } from '../services/solveImages';
import { freeCorrections, type Plan } from '../utils/plan';
import { isSameText } from '../utils/solves';
import { currentPlan } from './account';
import type { Problem } from './draft';
import { solveWithId, type Solve } from './history';
import type { Job } from './jobs';

/** The photo solve that a problem follows up, while its reading can still be corrected. */
function photoSolveBehind(problem: Problem): Solve | undefined {
  const solve = solveWithId(problem.corrects);
  return solve?.imageName && Date.now() - Date.parse(solve.createdAt) < CORRECTION_WINDOW_MS
    ? solve
    : undefined;
}

/** Another note asks another question of the same reading, so only other text or another photo is a correction. */
function replacedBy(problem: Problem, printed?: string): Solve | undefined {
  const solve = photoSolveBehind(problem);
  return solve && !('text' in problem && isSameText(solve, problem.text, printed)) ? solve : undefined;
}

/** The one of these requests that is known to be charged, or else the likeliest. */
function chargedAmong(lost: readonly Job[], { corrections }: Plan): string | undefined {
  const isKnown = lost.some(
    ({ id, corrects }) => corrections && [id, corrects].includes(corrections.requestId),
  );
  return isKnown ? corrections?.requestId : lost[0]?.id;
}

/** `lost` are earlier requests whose answers the student never saw. If one was charged, this corrects it. */
export function newJob(problem: Problem, lost: readonly Job[], printed?: string): Job {
  const plan = currentPlan();
  const corrected = solveWithId(problem.corrects);
  const free = corrected && freeCorrections(plan, corrected);
  const typed = 'text' in problem ? problem : undefined;
  return {
    id: randomUUID(),
    text: typed?.text.trim(),
    imageBase64: typed?.imageBase64,
    origin: problem.origin,
    note: problem.note.trim(),
    corrects: free?.requestId ?? chargedAmong(lost, plan),
    redo: (plan.freeRedos > 0 && solveWithId(typed?.redoes)?.reportedWrong) || undefined,
    replaces: replacedBy(problem, printed)?.id,
  };
}

/** The job with its picture: the crop, or the photo of the solve that it follows up. Null if the crop is too large. */
export async function withImage(job: Job, problem: Problem): Promise<Job | null> {
  if (job.imageBase64) return job;
  if ('photo' in problem) {
    const imageBase64 = await encodeCrop({ photo: problem.photo, ...problem.origin });
    return imageBase64 ? { ...job, imageBase64 } : null;
  }
  const imageName = (solveWithId(problem.redoes) ?? photoSolveBehind(problem))?.imageName;
  const imageBase64 = imageName && (await solveImages.read(imageName).catch(() => null));
  return imageBase64 ? { ...job, imageBase64 } : job;
}
