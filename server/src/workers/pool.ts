import { Piscina } from 'piscina';
import { DeadlinePassed } from '../support/deadline';
import { Turns, type Caller } from '../support/turns';
import type { Args, Call, Result, Role, TaskName } from './roles';

export interface Limits {
  readonly threads: number;
  /** How many students may wait for a thread. */
  readonly queue?: number;
  /** A task that runs for longer has its thread killed, and rejects with DeadlinePassed. */
  readonly taskMs: number;
}

const HEAP_MB = 512;
const SPARE_THREAD_IDLE_MS = 5 * 60_000;

/** Threads for one role's tasks, which students get in turn. Any beyond the first run only under load. */
export class WorkerPool<R extends Role> {
  private readonly turns: Turns;
  /** By call. A thread says when it begins one, so that its own loading does not count against the limit. */
  private readonly clockStarters = new Map<number, () => void>();
  private calls = 0;
  private piscina: Piscina<Call> | null = null;

  constructor(
    private readonly role: R,
    private readonly limits: Limits,
  ) {
    this.turns = new Turns(limits.threads, limits.queue);
  }

  /** A task whose caller has left is skipped. One that is running goes on, unless it was given a stop flag. */
  run<Name extends TaskName<R>>(
    name: Name,
    args: Args<R, Name>,
    caller: Caller = {},
  ): Promise<Result<R, Name>> {
    return this.turns.take(caller, () => this.call(name, args)) as Promise<Result<R, Name>>;
  }

  /** Loads the first thread ahead of its first task. */
  async warmUp(): Promise<void> {
    await this.turns.take({}, () => this.call(null, []));
  }

  async close(): Promise<void> {
    await this.piscina?.destroy();
  }

  private async call(name: string | null, args: readonly unknown[]): Promise<unknown> {
    const id = ++this.calls;
    const kill = new AbortController();
    let clock: NodeJS.Timeout | undefined;
    this.clockStarters.set(id, () => (clock = setTimeout(() => kill.abort(), this.limits.taskMs)));
    try {
      return await (this.piscina ??= this.start()).run({ id, name, args }, { signal: kill.signal });
    } catch (error) {
      throw kill.signal.aborted ? new DeadlinePassed() : error;
    } finally {
      clearTimeout(clock);
      this.clockStarters.delete(id);
    }
  }

  private start(): Piscina<Call> {
    return (
      new Piscina<Call>({
        filename: new URL('./worker.js', import.meta.url).href,
        workerData: this.role,
        execArgv: [],
        minThreads: 1,
        maxThreads: this.limits.threads,
        idleTimeout: SPARE_THREAD_IDLE_MS,
        resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
        recordTiming: false,
      })
        .on('message', (id: number) => this.clockStarters.get(id)?.())
        // A thread that dies between tasks is replaced, and nothing is lost.
        .on('error', () => {})
    );
  }
}
