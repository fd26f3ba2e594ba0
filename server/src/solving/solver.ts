import type { Verdict } from '@algebra-photo-solver/algebra';
import { FAILED_MESSAGE, Refusal, type SolveReply } from '@algebra-photo-solver/api';
import type { Reading } from '@algebra-photo-solver/reader';
import { Failover } from '../providers/failover';
import { loadProviders } from '../providers/load';
import type { SolverSettings } from '../settings/solver';
import { DeadlinePassed, withDeadline } from '../support/deadline';
import type { Log } from '../support/log';
import type { Caller } from '../support/turns';
import { WorkerPool } from '../workers/pool';
import { stopFlagFor } from '../workers/stopFlag';
import type { Problem } from './problem';
import { replyForReading } from './readingReplies';
import { PROVIDER_FAILED, TIMED_OUT, underInstruction } from './replies';

export interface Occasion {
  /** The identity, whose work takes turns with that of others. */
  readonly who?: string;
  /** Aborts when the student has left. */
  readonly signal?: AbortSignal;
  /** When the time limit began to run, by `performance.now()`. */
  readonly since?: number;
  /** Asked before each question to the providers. */
  readonly mayAskAi?: () => Promise<boolean>;
}

type SolveCaller = Caller & { readonly signal: AbortSignal };

/** Providers get this much of the time limit, and the rest is kept for the built-in path. */
const AI_SHARE = 0.8;
const ALGEBRA_LIMITS = { threads: 2, taskMs: 5000 };
const READING_MS = 25_000;

/** From a photo or a typed problem to its reply, for the route and the command line alike. */
export class Solver {
  // Apart, so that a quick check never waits behind a slow reading.
  private readonly algebra: WorkerPool<'algebra'>;
  private readonly reader: WorkerPool<'reader'>;

  private constructor(
    private readonly settings: SolverSettings,
    private readonly ai: Failover,
    private readonly log: Log,
  ) {
    const { readerThreads: threads, readerQueue: queue } = settings;
    this.algebra = new WorkerPool('algebra', ALGEBRA_LIMITS);
    this.reader = new WorkerPool('reader', { threads, queue, taskMs: READING_MS });
  }

  static async create(settings: SolverSettings, log: Log): Promise<Solver> {
    return new Solver(settings, new Failover(await loadProviders(settings.providers), log), log);
  }

  /** Who solves, in order. */
  get description(): string {
    return [...this.ai.providers.map(({ name }) => name), 'the built-in reader and solver'].join(', then ');
  }

  /** Loads ahead what solving will need. Behind a provider, the reader is loaded only when a photo falls to it. */
  async warmUp({ photos }: { photos: boolean }): Promise<void> {
    const needsReader = photos && this.ai.providers.length === 0;
    await Promise.all([this.algebra.warmUp(), needsReader && this.reader.warmUp()]);
  }

  /** A fault of our own is logged, and rejects as 'internal': it never passes for a problem that cannot be solved. */
  async solve(problem: Problem, occasion: Occasion = {}): Promise<SolveReply> {
    const {
      who,
      signal = null,
      since = performance.now(),
      mayAskAi = () => Promise.resolve(true),
    } = occasion;
    const { timeoutMs } = this.settings;
    const due = since + timeoutMs;
    try {
      return await withDeadline(due - performance.now(), signal, async (inTime) => {
        const caller = { who, due, signal: inTime };
        const explained = await this.withAi(problem, since + timeoutMs * AI_SHARE, mayAskAi, caller);
        return explained ?? this.builtIn(problem, caller);
      });
    } catch (err) {
      if (err instanceof DeadlinePassed) return TIMED_OUT;
      if (err instanceof Refusal || signal?.aborted) throw err;
      this.log.error({ err }, 'solving failed');
      throw new Refusal('internal', FAILED_MESSAGE);
    }
  }

  check(problem: string, note: string, answer: string): Promise<Verdict> {
    return this.algebra.run('check', [problem, note, answer]);
  }

  async close(): Promise<void> {
    await Promise.all([this.algebra.close(), this.reader.close()]);
  }

  /** Null leaves the problem to the built-in path. */
  private async withAi(
    problem: Problem,
    until: number,
    mayAskAi: () => Promise<boolean>,
    caller: SolveCaller,
  ): Promise<SolveReply | null> {
    if (this.ai.providers.length === 0) return null;
    const typed = 'text' in problem ? problem.text : null;
    const own =
      typed === null ? null : await this.algebra.run('solveWithoutAi', [typed, problem.note], caller);
    if (own !== null) return own;

    for (const isSecondTry of [false, true]) {
      const analysis = (await mayAskAi())
        ? await this.ai.ask({ problem, isSecondTry }, until, caller.signal)
        : 'unreachable';
      if (analysis === 'unreachable' && !isSecondTry) return null;
      if (typeof analysis === 'string') break;
      const located = analysis.status === 'several' ? await this.locate(problem, caller) : null;
      if (located !== null) return located;
      const reviewed = await this.algebra.run('review', [analysis, typed, problem.note], caller);
      if (reviewed !== 'refuted') return reviewed;
      this.log.warn("the engine refuted a provider's answer and has none of its own");
    }
    const ours = typed === null ? null : await this.builtIn(problem, caller);
    return ours?.status === 'done' ? ours : PROVIDER_FAILED;
  }

  /** A provider gives no boxes, so the reader finds them. Where it cannot, the provider's own list will do. */
  private async locate(problem: Problem, caller: SolveCaller): Promise<SolveReply | null> {
    if ('text' in problem) return null;
    const reading = await this.read(problem, caller).catch((err: unknown) => {
      caller.signal.throwIfAborted();
      this.log.warn({ err }, 'the reader did not find the problems on a page');
      return null;
    });
    return reading?.status === 'several' ? replyForReading(reading) : null;
  }

  private async builtIn(problem: Problem, caller: SolveCaller): Promise<SolveReply> {
    const { note } = problem;
    if ('text' in problem) return this.algebra.run('solve', [problem.text, note], caller);
    const reading = await this.read(problem, caller);
    if (reading.status === 'read')
      return this.builtIn({ text: underInstruction(reading.instruction, reading.problemText), note }, caller);
    const working = 'working' in reading ? reading.working : null;
    const asked = working === null ? null : await this.algebra.run('judgeIfAsked', [working, note], caller);
    return asked ?? replyForReading(reading);
  }

  private async read({ photo, note }: Problem & { photo: Buffer }, caller: SolveCaller): Promise<Reading> {
    try {
      return await this.reader.run('read', [photo, note.trim() !== '', stopFlagFor(caller.signal)], caller);
    } catch (error) {
      if (!(error instanceof Refusal || caller.signal.aborted))
        await (await import('./photo')).refuseIfDamaged(photo);
      throw error;
    }
  }
}
