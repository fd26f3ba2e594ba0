import type { Verdict } from '@algebra-photo-solver/algebra';
import { Refusal, type SolveReply } from '@algebra-photo-solver/api';
import { Failover } from '../providers/failover';
import { loadProviders } from '../providers/load';
import type { SolverSettings } from '../settings/solver';
import { DeadlinePassed, withDeadline } from '../support/deadline';
import type { Log } from '../support/log';
import type { Runner, RunnerClass } from '../workers/runner';
import type { Problem } from './problem';
import { NOTHING_READ, PROVIDER_FAILED, TIMED_OUT, underInstruction } from './replies';

export interface Occasion {
  /** Aborts when the student has left. */
  readonly signal?: AbortSignal;
  /** When the time limit began to run, by `performance.now()`. */
  readonly since?: number;
  /** Asked before each question to the providers. */
  readonly mayAskAi?: () => Promise<boolean>;
}

/** Providers get this much of the time limit, and the rest is kept for the built-in path. */
const AI_SHARE = 0.8;
const ALGEBRA_LIMITS = { threads: 2, queue: 1000, taskMs: 5000 };
const READING_MS = 25_000;

/** From a photo or a typed problem to its reply, for the route and the command line alike. */
export class Solver {
  // Apart, so that a quick check never waits behind a slow reading.
  private readonly algebra: Runner<'algebra'>;
  private readonly reader: Runner<'reader'>;

  private constructor(
    private readonly settings: SolverSettings,
    private readonly ai: Failover,
    private readonly log: Log,
    runner: RunnerClass,
  ) {
    const { readerThreads: threads, readerQueue: queue } = settings;
    this.algebra = new runner('algebra', ALGEBRA_LIMITS);
    this.reader = new runner('reader', { threads, queue, taskMs: READING_MS });
  }

  static async create(settings: SolverSettings, log: Log, runner: RunnerClass): Promise<Solver> {
    return new Solver(settings, new Failover(await loadProviders(settings.providers), log), log, runner);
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

  async solve(problem: Problem, occasion: Occasion = {}): Promise<SolveReply> {
    const { signal = null, since = performance.now(), mayAskAi = () => Promise.resolve(true) } = occasion;
    const { timeoutMs } = this.settings;
    try {
      return await withDeadline(since + timeoutMs - performance.now(), signal, async (inTime) => {
        const explained = await this.withAi(problem, since + timeoutMs * AI_SHARE, mayAskAi, inTime);
        return explained ?? this.builtIn(problem, inTime);
      });
    } catch (error) {
      if (error instanceof DeadlinePassed) return TIMED_OUT;
      throw error;
    }
  }

  check(problem: string, note: string, answer: string): Promise<Verdict> {
    return this.algebra.run('check', [problem, note, answer], null);
  }

  async close(): Promise<void> {
    await Promise.all([this.algebra.close(), this.reader.close()]);
  }

  /** Null leaves the problem to the built-in path. */
  private async withAi(
    problem: Problem,
    until: number,
    mayAskAi: () => Promise<boolean>,
    signal: AbortSignal,
  ): Promise<SolveReply | null> {
    if (this.ai.providers.length === 0) return null;
    const typed = 'text' in problem ? problem.text : null;
    const own =
      typed === null ? null : await this.algebra.run('solveWithoutAi', [typed, problem.note], signal);
    if (own !== null) return own;

    for (const isSecondTry of [false, true]) {
      const analysis = (await mayAskAi())
        ? await this.ai.ask({ problem, isSecondTry }, until, signal)
        : 'unreachable';
      if (analysis === 'unreachable' && !isSecondTry) return null;
      if (typeof analysis === 'string') break;
      const reviewed = await this.algebra.run('review', [analysis, typed, problem.note], signal);
      if (reviewed !== 'refuted') return reviewed;
      this.log.warn("the engine refuted a provider's answer and has none of its own");
    }
    return PROVIDER_FAILED;
  }

  private async builtIn(problem: Problem, signal: AbortSignal): Promise<SolveReply> {
    if ('text' in problem) return this.algebra.run('solve', [problem.text, problem.note], signal);
    const reading = await this.reader
      .run('read', [problem.photo, problem.note.trim() !== ''], signal)
      .catch(async (error: unknown) => {
        if (!(error instanceof Refusal || signal.aborted))
          await (await import('./photo')).refuseIfDamaged(problem.photo);
        throw error;
      });
    if (reading.status === 'nothing') return NOTHING_READ;
    const { instruction } = reading;
    if (reading.status === 'read') {
      return this.builtIn(
        { text: underInstruction(instruction, reading.problemText), note: problem.note },
        signal,
      );
    }
    const { drafts, working } = reading;
    const asked =
      working === null ? null : await this.algebra.run('judgeIfAsked', [working, problem.note], signal);
    return asked ?? { status: 'unreadable', drafts, instruction, working };
  }
}
