import { Refusal } from '@algebra-photo-solver/api';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import { DeadlinePassed, withDeadline } from '../support/deadline';
import type { Call, Role, TasksOf } from './tasks';

export interface PoolLimits {
  readonly threads: number;
  /** How many tasks may wait for a thread. */
  readonly queue: number;
  /** A thread that spends longer on one task is killed and replaced. */
  readonly taskMs: number;
}

type Task = (...args: never[]) => unknown;
type Args<T> = T extends Task ? Parameters<T> : never;
type Result<T> = T extends Task ? Awaited<ReturnType<T>> : never;

const HEAP_MB = 512;
const SPARE_THREAD_IDLE_MS = 5 * 60_000;

/** Threads for one role's tasks. The first starts at the first need, and the others under load. */
export class WorkerPool<R extends Role> {
  private threads: Piscina<Call> | null = null;
  private loaded: Promise<unknown> | null = null;
  private readonly inTurn: LimitFunction;

  constructor(
    private readonly role: R,
    private readonly limits: PoolLimits,
  ) {
    this.inTurn = pLimit(limits.threads);
  }

  /** A caller that leaves gives up its place in the queue. A running task goes on, as a new thread costs more. */
  async run<Name extends keyof TasksOf<R> & string>(
    name: Name,
    args: Args<TasksOf<R>[Name]>,
    signal: AbortSignal | null,
  ): Promise<Result<TasksOf<R>[Name]>> {
    if (this.inTurn.activeCount + this.inTurn.pendingCount >= this.limits.threads + this.limits.queue) {
      throw new Refusal('busy', 'The server is busy. Try again in a moment.');
    }
    return this.inTurn(async () => {
      const threads = await this.ready();
      signal?.throwIfAborted();
      try {
        return await withDeadline(this.limits.taskMs, null, (kill) =>
          threads.run({ name, args }, { signal: kill }),
        );
      } catch (error) {
        if (error instanceof DeadlinePassed) this.loaded = null;
        throw error;
      }
    });
  }

  /** Waits until a thread has loaded, so that loading does not count against a task's time. */
  async ready(): Promise<Piscina<Call>> {
    const threads = (this.threads ??= this.start());
    try {
      await (this.loaded ??= threads.run({ name: null, args: [] }));
    } catch (error) {
      this.loaded = null;
      throw error;
    }
    return threads;
  }

  async close(): Promise<void> {
    this.inTurn.clearQueue();
    await this.threads?.destroy();
  }

  private start(): Piscina<Call> {
    const threads = new Piscina<Call>({
      filename: new URL('./worker.js', import.meta.url).href,
      workerData: this.role,
      execArgv: [],
      minThreads: 1,
      maxThreads: this.limits.threads,
      idleTimeout: SPARE_THREAD_IDLE_MS,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
      recordTiming: false,
    });
    // A thread that dies between tasks is replaced; one that dies in a task rejects that task.
    return threads.on('error', () => (this.loaded = null));
  }
}
