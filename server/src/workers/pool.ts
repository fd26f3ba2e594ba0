import { Refusal } from '@algebra-photo-solver/api';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Call, Role, TasksOf } from './tasks';
import { Thread } from './thread';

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

/** Threads for one role's tasks. Any beyond the first start only under load. */
export class WorkerPool<R extends Role> {
  private readonly threads: Thread[] = [];
  private readonly idle: Thread[] = [];
  private readonly inTurn: LimitFunction;
  private warming: Promise<unknown> | null = null;
  private unfinished = 0;

  constructor(
    private readonly role: R,
    private readonly limits: PoolLimits,
  ) {
    this.inTurn = pLimit(limits.threads);
  }

  /** A task whose caller has left is skipped. One that is already running goes on, as a new thread costs more. */
  async run<Name extends keyof TasksOf<R> & string>(
    name: Name,
    args: Args<TasksOf<R>[Name]>,
    signal: AbortSignal | null,
  ): Promise<Result<TasksOf<R>[Name]>> {
    if (this.unfinished >= this.limits.threads + this.limits.queue) {
      throw new Refusal('busy', 'The server is busy. Try again in a moment.');
    }
    this.unfinished += 1;
    try {
      await this.warmUp();
      return (await this.inTurn(() => {
        signal?.throwIfAborted();
        return this.onIdleThread({ name, args });
      })) as Result<TasksOf<R>[Name]>;
    } finally {
      this.unfinished -= 1;
    }
  }

  /** Loads the first thread. */
  async warmUp(): Promise<void> {
    try {
      await (this.warming ??= this.onIdleThread({ name: null, args: [] }));
    } catch (error) {
      this.warming = null;
      throw error;
    }
  }

  async close(): Promise<void> {
    this.inTurn.clearQueue();
    await Promise.all(this.threads.map((thread) => thread.close()));
  }

  private async onIdleThread(call: Call): Promise<unknown> {
    const thread = this.idle.pop() ?? this.addThread();
    try {
      return await thread.run(call, this.limits.taskMs);
    } finally {
      this.idle.push(thread);
    }
  }

  private addThread(): Thread {
    const thread = new Thread(this.role);
    this.threads.push(thread);
    return thread;
  }
}
