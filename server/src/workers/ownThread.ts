import { runInNewContext } from 'node:vm';
import { DeadlinePassed } from '../support/deadline';
import { perform, ROLES, type Args, type Result, type Role, type TaskName } from './roles';
import type { Limits, Runner } from './runner';

/** Runs tasks on the caller's thread. For a single problem, starting another takes longer than the work. */
export class OwnThread<R extends Role> implements Runner<R> {
  constructor(
    private readonly role: R,
    private readonly limits: Limits,
  ) {}

  async run<Name extends TaskName<R>>(
    name: Name,
    args: Args<R, Name>,
    signal: AbortSignal | null,
  ): Promise<Result<R, Name>> {
    const tasks = await ROLES[this.role]();
    signal?.throwIfAborted();
    const task = (): unknown => perform(tasks, { name, args });
    try {
      // No timer fires while a task holds the thread, but a script's own timeout does.
      return runInNewContext('task()', { task }, { timeout: this.limits.taskMs });
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      throw code === 'ERR_SCRIPT_EXECUTION_TIMEOUT' ? new DeadlinePassed() : error;
    }
  }

  async warmUp(): Promise<void> {
    await ROLES[this.role]();
  }

  async close(): Promise<void> {}
}
