import { create } from 'zustand';
import { isOffline } from '../services/connection';
import { isSameCrop } from '../utils/shot';
import { findSolved } from '../utils/solves';
import { currentPlan, useAccount } from './account';
import type { Problem } from './draft';
import { solveWithId, useHistory } from './history';
import { hasSameMaths, isJobFor, unsettled, type Job } from './jobs';
import { keepSolve } from './keepSolve';
import { newJob, withImage } from './newJob';
import { ERROR, OFFLINE, sendJob, TOO_LARGE, type Failure, type Result } from './sendJob';
import { useShot } from './shot';

type Phase =
  | { readonly phase: 'waiting'; readonly request: AbortController; readonly isBusy?: boolean }
  | { readonly phase: 'failed'; readonly failure: Failure }
  | { readonly phase: 'cancelled' | 'quota-used' | 'solved' };

export type Attempt = { readonly problem: Problem; readonly job: Job } & Phase;

/** Where the student goes after tapping Solve. Null after the second half of a double tap. */
export type Next = { page: 'Solving' | 'Paywall' } | { page: 'Solution'; id: string } | null;

interface AttemptStore {
  /** The latest few, by their jobs' ids. A list of readings stays while one of them is tried. */
  attempts: Readonly<Record<string, Attempt>>;
  /** The one that the student is looking at. */
  watched: string | null;
  /** `printed` is a typed problem as the server would print it. */
  submit(problem: Problem, printed?: string): Promise<Next>;
  /** Skips the quota test: if the lost try was charged, the server repeats it free. */
  retry(id: string): void;
  cancel(id: string): void;
  /** Stops every running solve. */
  discard(): void;
}

/** Each holds a photo. */
const KEPT_ATTEMPTS = 8;

function solvedAlready(problem: Problem, printed?: string): string | undefined {
  if ('text' in problem)
    return problem.redoes ? undefined : findSolved(useHistory.getState().solves, problem, printed)?.id;
  const isMatch = (id: string): boolean => solveWithId(id)?.note === problem.note.trim();
  return useShot
    .getState()
    .shot?.solves.find(({ id, origin }) => isSameCrop(origin, problem.origin) && isMatch(id))?.id;
}

function isAffordable({ id, corrects, redo }: Job): boolean {
  const { isPremium, freeSolvesLeft } = currentPlan();
  return isPremium || freeSolvesLeft > 0 || unsettled.has(id) || Boolean(corrects ?? redo);
}

export const useAttempt = create<AttemptStore>((set, get) => {
  const all = (): Attempt[] => Object.values(get().attempts);

  function put(attempt: Attempt): void {
    const others = all().filter(({ job }) => job.id !== attempt.job.id);
    const kept = others.filter(({ phase }, at) => phase === 'waiting' || at > others.length - KEPT_ATTEMPTS);
    set({ attempts: Object.fromEntries([...kept, attempt].map((each) => [each.job.id, each])) });
  }

  /** Requests whose answers the student has not seen, though one for this problem may have been collected since. */
  function lostBefore(problem: Problem): Job[] {
    const unseen = all().flatMap(({ phase, job }) => (phase === 'solved' ? [] : [job]));
    return [...unseen.filter((job) => solveWithId(job.id) && hasSameMaths(job, problem)), ...unsettled.all()];
  }

  async function run(problem: Problem, unsent: Job): Promise<void> {
    const request = new AbortController();
    let job = unsent;
    const enter = (phase: Phase): void => void (request.signal.aborted || put({ problem, job, ...phase }));

    async function send(): Promise<Result> {
      if (await isOffline()) return OFFLINE;
      const whole = await withImage(job, problem);
      if (!whole) return TOO_LARGE;
      if (request.signal.aborted) return { status: 'cancelled' };
      job = whole;
      return sendJob(job, request.signal, () => enter({ phase: 'waiting', request, isBusy: true }));
    }

    if (solveWithId(job.id)) return enter({ phase: 'solved' });
    enter({ phase: 'waiting', request });
    const result = await send().catch(() => ERROR);
    if (result.status === 'cancelled' || request.signal.aborted) return;

    const account = useAccount.getState();
    if (result.status === 'done') {
      account.countSolve(job);
      await keepSolve(job, result, get().watched === job.id);
      enter({ phase: 'solved' });
    } else {
      enter(result.status === 'quota-used' ? { phase: 'quota-used' } : { phase: 'failed', failure: result });
    }
    if (result.status !== 'offline') void account.refreshQuota();
  }

  return {
    attempts: {},
    watched: null,

    async submit(problem, printed) {
      const offline = await isOffline();
      const id = solvedAlready(problem, printed);
      if (id) return { page: 'Solution', id };
      const running = all().find(({ phase, job }) => phase === 'waiting' && isJobFor(job, problem))?.job;
      if (running && running.id === get().watched) return null;
      const job =
        running ??
        unsettled.all().find((sent) => isJobFor(sent, problem)) ??
        newJob(problem, lostBefore(problem), printed);
      if (!running && !offline && !isAffordable(job)) return { page: 'Paywall' };
      set({ watched: job.id });
      if (!running) void run(problem, job);
      return { page: 'Solving' };
    },

    retry(id) {
      const attempt = get().attempts[id];
      if (attempt?.phase === 'failed') void run(attempt.problem, attempt.job);
    },

    cancel(id) {
      const attempt = get().attempts[id];
      if (attempt?.phase !== 'waiting') return;
      attempt.request.abort();
      put({ problem: attempt.problem, job: attempt.job, phase: 'cancelled' });
    },

    discard() {
      all().forEach(({ job }) => get().cancel(job.id));
      set({ attempts: {} });
    },
  };
});
