import type { FollowUps } from './account';
import { Refusal } from './errors';
import {
  APP_TIMEOUT_MS,
  CORRECTION_WINDOW_MS,
  FREE_CORRECTIONS,
  FREE_REDOS,
  REPEAT_WINDOW_MS,
} from './limits';
import type { SolveRequest } from './solveRequest';

/** One request id, from its first run until its free follow-ups end. Times are epoch milliseconds. */
interface Entry {
  readonly id: string;
  readonly hash: string;
  /** The UTC day whose quota pays for it. Null for premium, a correction and a redo. */
  readonly payDay: string | null;
  readonly corrects: string | null;
  readonly isRedo?: boolean;
  /** When each run that is still going began. */
  readonly running: readonly number[];
  /** When the first `done` reply went out, which is the one that was charged, and when the latest repeat did. */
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
  readonly isRedo: boolean;
  readonly isPremium: boolean;
  readonly limit: number;
}

const DAY_MS = 86_400_000;
/** A run that is older was lost in a crash, since the server gives up before the app does. */
const RUN_MS = APP_TIMEOUT_MS;
/** Premium has no limit, so only its latest requests are remembered. */
const PREMIUM_ENTRIES = 50;

/** What a request says of itself. An id means the same in either case of its letters. */
export function claimedBy(request: SolveRequest): Pick<Claim, 'id' | 'corrects' | 'isRedo'> {
  return {
    id: request.requestId.toLowerCase(),
    corrects: request.corrects?.toLowerCase() ?? null,
    isRedo: 'redo' in request && request.redo === true,
  };
}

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

function isSettledPremium({ payDay, corrects, isRedo, running }: Entry): boolean {
  return payDay === null && corrects === null && !isRedo && running.length === 0;
}

function withEntry(ledger: Ledger, entry: Entry): Ledger {
  const requests = [...ledger.requests.filter(({ id }) => id !== entry.id), entry].filter(isLive);
  const forgotten = requests.filter(isSettledPremium).slice(0, -PREMIUM_ENTRIES);
  return { ...ledger, requests: requests.filter((kept) => !forgotten.includes(kept)) };
}

/** The record with the day turned and all that has run out dropped. Runs begun before `lostBefore` are dropped too. */
export function asOf(ledger: Ledger, now: number, lostBefore = 0): Ledger {
  const requests = ledger.requests.flatMap((entry) => {
    const running = entry.running.filter((start) => start >= Math.max(now - RUN_MS, lostBefore));
    const [first = 0] = entry.answered;
    const isOpen = running.length > 0 || now - first < REPEAT_WINDOW_MS;
    return isOpen ? [{ ...entry, running }] : [];
  });
  return utcDay(now) > ledger.day ? { ...emptyLedger(now), requests } : { ...ledger, requests };
}

/** When the time for correcting a request ends. Only one that was charged has any. */
function correctableUntil({ payDay, answered: [first] }: Entry): number {
  return payDay === null || first === undefined ? 0 : first + CORRECTION_WINDOW_MS;
}

function correctionsLeft({ requests }: Ledger, id: string | null, now: number): number {
  if (!requests.some((entry) => entry.id === id && now < correctableUntil(entry))) return 0;
  return FREE_CORRECTIONS - requests.filter(({ corrects }) => corrects === id).length;
}

function redosLeft({ requests }: Ledger): number {
  return FREE_REDOS - requests.filter(({ isRedo }) => isRedo).length;
}

export function followUpsOf(ledger: Ledger, now: number): FollowUps {
  const [latest] = [...ledger.requests].sort((a, b) => correctableUntil(b) - correctableUntil(a));
  const until = latest ? correctableUntil(latest) : 0;
  return {
    repeats: ledger.requests.filter(({ answered }) => answered.length > 0).map(({ id }) => id),
    corrections:
      latest && now < until
        ? {
            requestId: latest.id,
            left: correctionsLeft(ledger, latest.id, now),
            until: new Date(until).toISOString(),
          }
        : null,
    redos: redosLeft(ledger),
  };
}

/** Begins a run. 'held' means that another run holds what is left of the quota, and may yet give it back. */
export function reserve(ledger: Ledger, claim: Claim, now: number): Ledger | 'held' {
  const { id, hash, corrects, isRedo, isPremium, limit } = claim;
  const known = ledger.requests.find((entry) => entry.id === id);
  if (known !== undefined) {
    if (known.hash !== hash) throw new Refusal('id_conflict', 'This requestId was used for another problem.');
    return withEntry(ledger, { ...known, running: [...known.running, now] });
  }

  const entry = { id, hash, payDay: null, corrects: null, running: [now], answered: [] };
  if (isPremium) return withEntry(ledger, entry);
  if (correctionsLeft(ledger, corrects, now) > 0) return withEntry(ledger, { ...entry, corrects });
  if (isRedo && redosLeft(ledger) > 0) return withEntry(ledger, { ...entry, isRedo });
  if (ledger.used >= limit) {
    throw new Refusal('quota_used', "Today's free solve is used. Subscribe, or come back after it resets.");
  }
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
  const settled = {
    ...entry,
    running: without(entry.running, start),
    answered: [...entry.answered.slice(0, 1), now],
  };
  return withEntry({ ...ledger, used: ledger.used + cost }, settled);
}

/** Ends the run begun at `start` at no cost. */
export function release(ledger: Ledger, id: string, start: number): Ledger {
  const entry = ledger.requests.find((other) => other.id === id);
  return entry === undefined
    ? ledger
    : withEntry(ledger, { ...entry, running: without(entry.running, start) });
}

/** Takes back a charge whose reply could not be sent, unless a repeat has been answered too. */
export function refund(ledger: Ledger, id: string): Ledger {
  const entry = ledger.requests.find((other) => other.id === id);
  if (entry?.answered.length !== 1) return ledger;
  const cost = entry.payDay === ledger.day ? 1 : 0;
  return withEntry({ ...ledger, used: ledger.used - cost }, { ...entry, answered: [] });
}
