import { APP_TIMEOUT_MS } from '@algebra-photo-solver/api';
import { useAccount } from './account';
import { useAttempt } from './attempt';
import { unsettled, type Job } from './jobs';
import { keepSolve } from './keepSolve';
import { sendJob } from './sendJob';

/** A request that is still uncharged this long after it was sent never will be. */
const SETTLED_MS = 2 * APP_TIMEOUT_MS;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30 * 60_000;

/** One that is on its way, or on show with its Retry button, is left to the student. */
function isLeftBehind({ id }: Job): boolean {
  const { attempts, watched } = useAttempt.getState();
  return unsettled.has(id) && id !== watched && attempts[id]?.phase !== 'waiting';
}

/** The server is asked first, since sending a cancelled request again would spend a solve on it. */
async function collectOnce(signal: AbortSignal, onCollected: (job: Job) => void): Promise<void> {
  if (signal.aborted) return;
  const askedAt = Date.now();
  const quota = await useAccount.getState().refreshQuota();
  for (const job of quota ? unsettled.all() : []) {
    if (!isLeftBehind(job)) continue;
    if (quota?.followUps.repeats.includes(job.id)) {
      const result = await sendJob(job, signal);
      // The student may have fetched it, or deleted everything, in the meantime.
      if (result.status !== 'done' || !isLeftBehind(job)) continue;
      await keepSolve(job, result, false);
      onCollected(job);
    } else if (askedAt - Date.parse(job.sentAt) > SETTLED_MS) {
      await unsettled.remove(job.id);
    }
  }
}

export interface Collector {
  /** Looks now, and then ever less often for as long as anything is left. */
  collect(): void;
  stop(): void;
}

/** Fetches the answers that were charged but never arrived: after a cut, Cancel, or closing the app. */
export function startCollector(onCollected: (job: Job) => void): Collector {
  const life = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let looking = Promise.resolve();

  function lookAfter(pause: number): void {
    clearTimeout(timer);
    if (life.signal.aborted || !unsettled.all().some(isLeftBehind)) return;
    timer = setTimeout(() => {
      looking = looking
        .then(() => collectOnce(life.signal, onCollected))
        .then(() => lookAfter(Math.min(LONGEST_PAUSE_MS, Math.max(FIRST_PAUSE_MS, 2 * pause))));
    }, pause);
  }

  // The pause gives the server time to notice that the app has hung up.
  const stopWatching = useAttempt.subscribe(() => lookAfter(FIRST_PAUSE_MS));
  return {
    collect: () => lookAfter(0),
    stop() {
      life.abort();
      clearTimeout(timer);
      stopWatching();
    },
  };
}
