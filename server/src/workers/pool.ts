import { Refusal } from '@algebra-photo-solver/api';
import pLimit from 'p-limit';
import type { Args, Call, Result, Role, TaskName } from './roles';
import type { Limits, Runner } from './runner';
import { Thread } from './thread';

/** Threads for one role's tasks. Any beyond the first start only under load, and take tasks once they have loaded. */
export class WorkerPool<R extends Role> implements Runner<R> {
  private readonly threads = new Set<Thread>();
  private readonly idle: Thread[] = [];
  private readonly inTurn = pLimit(1);
  private first: Promise<void> | null = null;
  private unfinished = 0;

  constructor(
    private readonly role: R,
    private readonly limits: Limits,
  ) {}

  async run<Name extends TaskName<R>>(
    name: Name,
    args: Args<R, Name>,
    signal: AbortSignal | null,
  ): Promise<Result<R, Name>> {
    if (this.unfinished >= this.limits.threads + this.limits.queue) {
      throw new Refusal('busy', 'The server is busy. Try again in a moment.');
    }
    this.unfinished += 1;
    try {
      await this.warmUp();
      this.growIfBusy();
      return (await this.inTurn(() => this.onIdleThread({ name, args }, signal))) as Result<R, Name>;
    } finally {
      this.unfinished -= 1;
    }
  }

  /** Loads the first thread. */
  async warmUp(): Promise<void> {
    try {
      await (this.first ??= this.addThread());
    } catch (error) {
      this.first = null;
      throw error;
    }
  }

  async close(): Promise<void> {
    this.inTurn.clearQueue();
    await Promise.all([...this.threads].map((thread) => thread.close()));
  }

  private growIfBusy(): void {
    if (this.threads.size >= Math.min(this.unfinished, this.limits.threads)) return;
    // If it fails to load, the threads that there are carry on.
    this.addThread().then(
      () => (this.inTurn.concurrency += 1),
      () => null,
    );
  }

  private async addThread(): Promise<void> {
    const thread = new Thread(this.role);
    this.threads.add(thread);
    try {
      await thread.load();
      this.idle.push(thread);
    } catch (error) {
      this.threads.delete(thread);
      await thread.close();
      throw error;
    }
  }

  private async onIdleThread(call: Call, signal: AbortSignal | null): Promise<unknown> {
    signal?.throwIfAborted();
    // There is one: no more tasks are let through than threads have loaded.
    const thread = this.idle.pop() as Thread;
    try {
      return await thread.run(call, this.limits.taskMs);
    } finally {
      this.idle.push(thread);
    }
  }
}
