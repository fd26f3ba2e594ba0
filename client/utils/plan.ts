import {
  CORRECTION_WINDOW_MS,
  FREE_CORRECTIONS,
  FREE_SOLVES_PER_DAY,
  NO_FOLLOW_UPS,
  type FollowUps,
  type Quota,
} from '@algebra-photo-solver/api';
import type { Solve } from '../stores/history';
import type { Job } from '../stores/jobs';

const DAY_MS = 24 * 60 * 60_000;

export interface Plan {
  isPremium: boolean;
  premiumExpiresAt: string | null;
  freeSolvesLeft: number;
  /** When the day's free solves come back, in epoch milliseconds. */
  resetsAt: number;
  /** Null once they are used up or their time is over, and for premium, which needs none. */
  corrections: FollowUps['corrections'];
  freeRedos: number;
}

/** What the server's last word means now. It needs no connection: premium and the count each hold until they end. */
export function planAt(quota: Quota | null, now: number): Plan {
  const expiry = quota?.isPremium ? quota.premiumExpiresAt : null;
  const isPremium = expiry !== null && Date.parse(expiry) > now;
  const today = quota && Date.parse(quota.resetsAt) > now ? quota : null;
  const { corrections, redos } = quota?.followUps ?? NO_FOLLOW_UPS;
  const canCorrect = !isPremium && corrections && corrections.left > 0 && Date.parse(corrections.until) > now;
  return {
    corrections: canCorrect ? corrections : null,
    freeRedos: redos,
    isPremium,
    premiumExpiresAt: isPremium ? expiry : null,
    freeSolvesLeft: today ? Math.max(0, today.limit - today.used) : (quota?.limit ?? FREE_SOLVES_PER_DAY),
    resetsAt: today ? Date.parse(today.resetsAt) : (Math.floor(now / DAY_MS) + 1) * DAY_MS,
  };
}

/** The count for `now`'s day, made up where the server has not given one. */
export function quotaAt(quota: Quota | null, now: number): Quota {
  const { freeSolvesLeft, resetsAt, isPremium, premiumExpiresAt } = planAt(quota, now);
  const limit = quota?.limit ?? FREE_SOLVES_PER_DAY;
  return {
    limit,
    followUps: quota?.followUps ?? NO_FOLLOW_UPS,
    used: limit - freeSolvesLeft,
    resetsAt: new Date(resetsAt).toISOString(),
    isPremium,
    premiumExpiresAt,
  };
}

/** The quota once a job is answered, by the server's rules. */
export function afterSolve(quota: Quota, job: Job, now: number): Quota {
  const { followUps } = quota;
  const { corrections, redos, repeats } = followUps;
  if (quota.isPremium || repeats.includes(job.id)) return quota;
  if (corrections && job.corrects === corrections.requestId) {
    const left = Math.max(0, corrections.left - 1);
    return { ...quota, followUps: { ...followUps, corrections: { ...corrections, left } } };
  }
  if (job.redo) return { ...quota, followUps: { ...followUps, redos: Math.max(0, redos - 1) } };
  const fresh = {
    requestId: job.id,
    left: FREE_CORRECTIONS,
    until: new Date(now + CORRECTION_WINDOW_MS).toISOString(),
  };
  return { ...quota, used: quota.used + 1, followUps: { ...followUps, corrections: fresh } };
}

export function freeCorrections({ corrections }: Plan, { id, requestId }: Solve): Plan['corrections'] {
  return corrections && [id, requestId].includes(corrections.requestId) ? corrections : null;
}
