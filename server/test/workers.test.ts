import { describe, expect, it, onTestFinished } from 'vitest';
import { DeadlinePassed } from '../src/support/deadline';
import { WorkerPool } from '../src/workers/pool';
import { stopFlagFor } from '../src/workers/stopFlag';
import { EQUATION_PHOTO } from './support/files';

const PROBLEM: [string, string] = ['2x + 3 = 11', ''];

describe('a worker pool', () => {
  it('refuses work past its queue, and skips work whose caller has left', async () => {
    const pool = new WorkerPool('algebra', { threads: 1, queue: 1, taskMs: 30_000 });
    onTestFinished(() => pool.close());
    const callers = [{}, { signal: AbortSignal.abort('left') }, {}, {}];
    const solved = { value: { finalAnswer: 'x = 4' } };
    expect(
      await Promise.allSettled(callers.map((caller) => pool.run('solve', PROBLEM, caller))),
    ).toMatchObject([solved, { reason: 'left' }, solved, { reason: { code: 'busy' } }]);
  });

  it('kills a task that runs past the time limit, and goes on with the next', async () => {
    const limits = { threads: 1, taskMs: 1 };
    const pool = new WorkerPool('reader', limits);
    onTestFinished(() => pool.close());
    const read = () => pool.run('read', [EQUATION_PHOTO, false, stopFlagFor(new AbortController().signal)]);
    await expect(read()).rejects.toThrow(DeadlinePassed);
    limits.taskMs = 30_000;
    expect(await read()).toMatchObject({ status: 'read' });
  });

  it('stops a reading that is cancelled once it has a thread', async () => {
    const pool = new WorkerPool('reader', { threads: 1, taskMs: 30_000 });
    onTestFinished(() => pool.close());
    const student = new AbortController();
    const reading = pool.run('read', [EQUATION_PHOTO, false, stopFlagFor(student.signal)], student);
    student.abort();
    await expect(reading).rejects.toThrow('The task was stopped.');
  });
});
