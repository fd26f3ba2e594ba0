import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { isOffline } from '../services/connection';
import { encodeCrop } from '../services/encodeCrop';
import { findSolved, isFreeToCorrect } from '../utils/solves';
import { currentPlan, useAccount } from './account';
import { useDrafts, type Problem } from './draft';
import { useHistory, type Solve } from './history';
import { keepSolve } from './keepSolve';
import { ERROR, OFFLINE, sendJob, TOO_LARGE, type Failure, type Result } from './sendJob';

/** A problem on its way to the server. Every try of it has the same id, so it is charged at most once. */
export interface Job {
  readonly problem: Problem;
  readonly requestId: string;
  /** The crop, once it is encoded. */
  readonly imageBase64?: string;
  readonly freeCorrectionOf?: Solve;
  /** It has left the device, so it may have been charged even if no reply came. */
  readonly wasSent?: boolean;
}

export type Attempt =
  | { readonly phase: 'idle' }
  | { readonly phase: 'waiting'; readonly job: Job; readonly request: AbortController }
  | { readonly phase: 'failed'; readonly job: Job; readonly failure: Failure }
  | { readonly phase: 'cancelled'; readonly job: Job }
  | { readonly phase: 'quota-used'; readonly job: Job }
  | { readonly phase: 'solved'; readonly job: Job; readonly solveId: string };

/** Where the student goes after tapping Solve. */
export type Next = { page: 'Solving' | 'Paywall' } | { page: 'Solution'; id: string };

interface AttemptStore {
  attempt: Attempt;
  submit(problem: Problem): Promise<Next>;
  /** Skips the quota test: if the lost try was charged, the server repeats it free. */
  retry(): void;
  cancel(): void;
  /** Stops every running solve and drops the drafts. */
  discard(): void;
}

/** More than one only when the student has left a solve running and begun another. */
const running = new Set<AbortController>();

function isSameProblem(a: Problem, b: Problem): boolean {
  if (a.note !== b.note) return false;
  if ('text' in a && 'text' in b) return a.text === b.text && a.corrects === b.corrects;
  return 'crop' in a && 'crop' in b && a.crop === b.crop;
}

function newJob(problem: Problem): Job {
  if ('crop' in problem) return { problem, requestId: randomUUID() };
  const corrected = useHistory.getState().solves.find(({ id }) => id === problem.corrects);
  const freeCorrectionOf = corrected && isFreeToCorrect(corrected, Date.now()) ? corrected : undefined;
  return { problem, requestId: randomUUID(), imageBase64: problem.imageBase64, freeCorrectionOf };
}

function isAffordable(job: Job): boolean {
  const { isPremium, freeSolvesLeft } = currentPlan();
  return isPremium || freeSolvesLeft > 0 || job.freeCorrectionOf !== undefined;
}

export const useAttempt = create<AttemptStore>((set, get) => {
  async function run(unsent: Job): Promise<void> {
    const request = new AbortController();
    const show = (attempt: Attempt): void => {
      const shown = get().attempt;
      if (shown.phase === 'waiting' && shown.request === request) set({ attempt });
    };
    let job = unsent;

    async function send(): Promise<Result> {
      if (await isOffline()) return OFFLINE;
      if ('crop' in job.problem && !job.imageBase64) {
        const imageBase64 = await encodeCrop(job.problem.crop);
        if (!imageBase64) return TOO_LARGE;
        job = { ...job, imageBase64 };
      }
      job = { ...job, wasSent: true };
      show({ phase: 'waiting', job, request });
      return sendJob(job, request.signal);
    }

    running.add(request);
    set({ attempt: { phase: 'waiting', job, request } });
    const result = await send().catch(() => ERROR);
    running.delete(request);
    if (result.status === 'cancelled' || request.signal.aborted) return;

    const account = useAccount.getState();
    if (result.status === 'done') {
      if (!job.freeCorrectionOf) account.countSolve();
      show({ phase: 'solved', job, solveId: (await keepSolve(job, result)).id });
      useDrafts.getState().drop(job.problem);
    } else {
      show(
        result.status === 'quota-used'
          ? { phase: 'quota-used', job }
          : { phase: 'failed', job, failure: result },
      );
    }
    if (result.status !== 'offline') void account.refreshQuota();
  }

  return {
    attempt: { phase: 'idle' },

    async submit(problem) {
      const solved = 'text' in problem ? findSolved(useHistory.getState().solves, problem) : undefined;
      if (solved) {
        useDrafts.getState().drop(problem);
        return { page: 'Solution', id: solved.id };
      }
      const offline = await isOffline();
      const { attempt } = get();
      const isAgain = attempt.phase !== 'idle' && isSameProblem(attempt.job.problem, problem);
      // A double tap.
      if (isAgain && attempt.phase === 'waiting') return { page: 'Solving' };
      const mayBeCharged =
        isAgain && attempt.job.wasSent && (attempt.phase === 'cancelled' || attempt.phase === 'failed');
      const job = mayBeCharged ? { ...attempt.job, problem } : newJob(problem);
      if (!offline && !mayBeCharged && !isAffordable(job)) return { page: 'Paywall' };
      void run(job);
      return { page: 'Solving' };
    },

    retry() {
      const { attempt } = get();
      if (attempt.phase === 'failed') void run(attempt.job);
    },

    cancel() {
      const { attempt } = get();
      if (attempt.phase !== 'waiting') return;
      attempt.request.abort();
      set({ attempt: { phase: 'cancelled', job: attempt.job } });
    },

    discard() {
      running.forEach((request) => request.abort());
      set({ attempt: { phase: 'idle' } });
      useDrafts.getState().clear();
    },
  };
});
