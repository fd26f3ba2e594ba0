import type { Args, Result, Role, TaskName } from './roles';

export interface Limits {
  readonly threads: number;
  /** How many tasks may wait for a thread. */
  readonly queue: number;
  /** A task that runs for longer is stopped, and rejects with DeadlinePassed. */
  readonly taskMs: number;
}

/** Runs one role's tasks. */
export interface Runner<R extends Role> {
  /** A task whose caller has left is skipped. One that is already running goes on. */
  run<Name extends TaskName<R>>(
    name: Name,
    args: Args<R, Name>,
    signal: AbortSignal | null,
  ): Promise<Result<R, Name>>;
  /** Loads the role ahead of its first task. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

export type RunnerClass = new <R extends Role>(role: R, limits: Limits) => Runner<R>;
