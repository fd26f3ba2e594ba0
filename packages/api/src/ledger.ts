import { Refusal } from './errors';
import { APP_TIMEOUT_MS, FOLLOW_UP_WINDOW_MS, FREE_CORRECTIONS, FREE_REPEATS } from './limits';

/** One request id, from its first run until its free follow-ups end. Times are epoch milliseconds. */
interface Entry {
  readonly id: string;
  readonly hash: string;
  /** The UTC day whose quota pays for it. Null for premium and for a correction. */
  readonly payDay: string | null;
  readonly corrects: string | null;
  /** When each run that is still going began. */
  readonly running: readonly number[];
  /** When each `done` reply went out. The first is the one that was charged. */
  readonly answered: readonly number[];
}

/** The quota rules, as pure changes to one identity's record. The server and the fake each keep the records. */
export interface Ledger {
  readonly day: string;
  readonly used: number;
  readonly requests: readonly Entry[];
}

export interface Claim {
  readonly id: string;
  /** Of the content: the same id with another hash is a conflict. */
  readonly hash: string;
  readonly corrects: string | null;
  readonly isPremium: boolean;
  readonly limit: number;
}

const DAY_MS = 86_400_000;
/** A run that is older was lost in a crash, since the server gives up before the app does. */
const RUN_MS = APP_TIMEOUT_MS;

export function utcDay(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

export function nextUtcMidnight(time: number): string {
  return new Date((Math.floor(time / DAY_MS) + 1) * DAY_MS).toISOString();
}

export function emptyLedger(now: number): Ledger {
  return { day: utcDay(now), used: 0, requests: [] };
}

function isLive({ running, answered }: Entry): boolean {
  return running.length + answered.length > 0;
}

function without(times: readonly number[], time: number): number[] {
  const index = times.indexOf(time);
  return times.filter((_, position) => position !== index);
}

function withEntry(ledger: Ledger, entry: Entry): Ledger {
  return {
    ...ledger,
    requests: [...ledger.requests.filter(({ id }) => id !== entry.id), entry].filter(isLive),
  };
}

/** The record with the day turned and all that has run out dropped. Runs begun before `lostBefore` are dropped too. */
export function asOf(ledger: Ledger, now: number, lostBefore = 0): Ledger {
  const requests = ledger.requests.flatMap((entry) => {
    const running = entry.running.filter((start) => start >= Math.max(now - RUN_MS, lostBefore));
    const [first = 0] = entry.answered;
    const isOpen = running.length > 0 || now - first < FOLLOW_UP_WINDOW_MS;
    return isOpen ? [{ ...entry, running }] : [];
  });
  return utcDay(now) > ledger.day ? { ...emptyLedger(now), requests } : { ...ledger, requests };
}

function isFreeCorrection({ requests }: Ledger, corrects: string | null): boolean {
  const original = requests.find(({ id }) => id === corrects);
  if (original === undefined || original.payDay === null || original.answered.length === 0) return false;
  return requests.filter((entry) => entry.corrects === corrects).length < FREE_CORRECTIONS;
}

function quotaUsed(): Refusal {
  return new Refusal('quota_used', "Today's free solve is used. Subscribe, or come back after it resets.");
}

/** Begins a run. 'held' means that another run holds what is left of the quota, and may yet give it back. */
export function reserve(ledger: Ledger, claim: Claim, now: number): Ledger | 'held' {
  const { id, hash, corrects, isPremium, limit } = claim;
  const known = ledger.requests.find((entry) => entry.id === id);
  if (known !== undefined) {
    if (known.hash !== hash) throw new Refusal('id_conflict', 'This requestId was used for another problem.');
    if (isPremium || known.running.length + known.answered.length <= FREE_REPEATS) {
      return withEntry(ledger, { ...known, running: [...known.running, now] });
    }
    if (known.running.length > 0) return 'held';
    if (ledger.used >= limit) throw quotaUsed();
    throw new Refusal('id_conflict', 'This requestId has been repeated too often. Send a new one.');
  }

  const entry = { id, hash, payDay: null, corrects: null, running: [now], answered: [] };
  if (isPremium) return withEntry(ledger, entry);
  if (isFreeCorrection(ledger, corrects)) return withEntry(ledger, { ...entry, corrects });
  if (ledger.used >= limit) throw quotaUsed();
  const held = ledger.requests.filter(
    ({ payDay, answered }) => payDay === ledger.day && answered.length === 0,
  );
  return ledger.used + held.length >= limit ? 'held' : withEntry(ledger, { ...entry, payDay: ledger.day });
}

/** Ends the run begun at `start` with a `done` reply. Null where the run has lapsed, and so may not be answered. */
export function charge(ledger: Ledger, id: string, start: number, now: number): Ledger | null {
  const entry = ledger.requests.find((other) => other.id === id);
  if (entry === undefined || !entry.running.includes(start)) return null;
  const cost = entry.payDay === ledger.day && entry.answered.length === 0 ? 1 : 0;
  const settled = { ...entry, running: without(entry.running, start), answered: [...entry.answered, now] };
  return withEntry({ ...ledger, used: ledger.used + cost }, settled);
}

/** Ends the run begun at `start` at no cost. */
export function release(ledger: Ledger, id: string, start: number): Ledger {
  const entry = ledger.requests.find((other) => other.id === id);
  return entry === undefined
    ? ledger
    : withEntry(ledger, { ...entry, running: without(entry.running, start) });
}

/** Takes back the latest charge, whose reply could not be sent. */
export function refund(ledger: Ledger, id: string): Ledger {
  const entry = ledger.requests.find((other) => other.id === id);
  if (entry === undefined) return ledger;
  const cost = entry.payDay === ledger.day && entry.answered.length === 1 ? 1 : 0;
  return withEntry(
    { ...ledger, used: ledger.used - cost },
    { ...entry, answered: entry.answered.slice(0, -1) },
  );
}
