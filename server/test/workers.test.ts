import { describe, expect, it, onTestFinished } from 'vitest';
import { DeadlinePassed } from '../src/support/deadline';
import { OwnThread } from '../src/workers/ownThread';
import { WorkerPool } from '../src/workers/pool';

const PROBLEM: [string, string] = ['2x + 3 = 11', ''];

describe('a worker pool', () => {
  it('refuses work past its queue, and skips work whose caller has left', async () => {
    const pool = new WorkerPool('algebra', { threads: 1, queue: 1, taskMs: 30_000 });
    onTestFinished(() => pool.close());
    const signals = [null, AbortSignal.abort('left'), null];
    expect(
      await Promise.allSettled(signals.map((signal) => pool.run('solve', PROBLEM, signal))),
    ).toMatchObject([{ value: { finalAnswer: 'x = 4' } }, { reason: 'left' }, { reason: { code: 'busy' } }]);
  });
});

describe.each(Object.entries({ WorkerPool, OwnThread }))('%s', (_name, Runner) => {
  it('stops a task that runs past the time limit, and goes on with the next', async () => {
    const limits = { threads: 1, queue: 1, taskMs: 30_000 };
    const runner = new Runner('algebra', limits);
    onTestFinished(() => runner.close());
    await runner.warmUp();
    limits.taskMs = 1;
    await expect(runner.run('solve', ['(x + y + z + 1)^9', 'expand'], null)).rejects.toThrow(DeadlinePassed);
    limits.taskMs = 30_000;
    expect(await runner.run('solve', PROBLEM, null)).toMatchObject({ finalAnswer: 'x = 4' });
  });
});
