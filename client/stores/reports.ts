import { MAX_ANSWER_LENGTH, MAX_PROBLEM_LENGTH, MAX_WITHDRAWN_REPORTS } from '@algebra-photo-solver/api';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { backend, failedWith } from '../services/backend';
import { useAccount } from './account';
import { migration, storedCollection } from './persistence';

const reportSchema = z.object({
  id: z.string(),
  problemText: z.string(),
  note: z.string(),
  finalAnswer: z.string(),
  source: z.enum(['ai', 'built-in']),
});

const waiting = storedCollection({
  key: 'report',
  version: 2,
  schema: reportSchema,
  migrations: { 1: migration({}, () => ({ note: '' })) },
});

/** The server keeps a report with no user id, so only its own id can take it back. */
const sent = storedCollection({
  key: 'sentReport',
  version: 1,
  schema: z.object({ id: z.string(), isWithdrawn: z.boolean() }),
});

/** `offline`: the server was not reached. `refused`: it was, but cannot take reports just now. */
type Delivery = 'sent' | 'offline' | 'refused';

async function sendWaiting(): Promise<Delivery> {
  for (const { id, ...report } of await waiting.readAll()) {
    try {
      await useAccount.getState().withToken(async (token) => {
        // Noted first, since the server may take it and its reply be lost.
        await sent.write({ id, isWithdrawn: false });
        await backend.report(token, { reportId: id, ...report });
      });
    } catch (error) {
      if (failedWith(error, 'network') || failedWith(error, 'timeout')) return 'offline';
      // A report that the server will never take must not hold up the others.
      if (!failedWith(error, 'bad_request')) return 'refused';
    }
    await waiting.remove(id);
  }
  return 'sent';
}

async function withdrawMarked(): Promise<void> {
  const ids = (await sent.readAll()).filter(({ isWithdrawn }) => isWithdrawn).map(({ id }) => id);
  while (ids.length > 0) {
    const batch = ids.splice(0, MAX_WITHDRAWN_REPORTS);
    await backend.withdrawReports(batch);
    await Promise.all(batch.map(sent.remove));
  }
}

let lastCall: Promise<unknown> = Promise.resolve();

/** So that a withdrawal cannot overtake its report. */
function inTurn<T>(call: () => Promise<T>): Promise<T> {
  const result = lastCall.then(call);
  lastCall = result.catch(() => undefined);
  return result;
}

/** Reports of wrong answers, kept on the device until the server has them. */
export const reportQueue = {
  add({ problemText, note, finalAnswer, source }: Omit<z.infer<typeof reportSchema>, 'id'>): Promise<void> {
    return waiting.write({
      id: randomUUID(),
      problemText: problemText.slice(0, MAX_PROBLEM_LENGTH),
      note,
      finalAnswer: finalAnswer.slice(0, MAX_ANSWER_LENGTH),
      source,
    });
  },

  send: (): Promise<Delivery> => inTurn(sendWaiting),

  /** Drops the waiting reports, and marks those that were sent. Follow it with `finishWithdrawals`. */
  async clear(): Promise<void> {
    await waiting.clear();
    await Promise.all((await sent.readAll()).map(({ id }) => sent.write({ id, isWithdrawn: true })));
  },

  /** Rejects unless the server confirms. Also runs at each launch. */
  finishWithdrawals: (): Promise<void> => inTurn(withdrawMarked),
};
