import { FREE_SOLVES_PER_DAY, NO_FOLLOW_UPS, type Quota } from '@algebra-photo-solver/api';

const DAY_MS = 24 * 60 * 60_000;

export interface Plan {
  isPremium: boolean;
  premiumExpiresAt: string | null;
  freeSolvesLeft: number;
  /** When the day's free solves come back, in epoch milliseconds. */
  resetsAt: number;
}

/** What the server's last word means now. It needs no connection: premium and the count each hold until they end. */
export function planAt(quota: Quota | null, now: number): Plan {
  const expiry = quota?.isPremium ? quota.premiumExpiresAt : null;
  const isPremium = expiry !== null && Date.parse(expiry) > now;
  const today = quota && Date.parse(quota.resetsAt) > now ? quota : null;
  return {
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
