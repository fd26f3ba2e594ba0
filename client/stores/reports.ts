import { MAX_ANSWER_LENGTH, MAX_PROBLEM_LENGTH } from '@algebra-photo-solver/api';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { backend, failedWith } from '../services/backend';
import { useAccount } from './account';
import type { Solve } from './history';
import { storedCollection } from './persistence';

const waiting = storedCollection({
  key: 'report',
  version: 1,
  schema: z.object({
    id: z.string(),
    problemText: z.string(),
    finalAnswer: z.string(),
    source: z.enum(['ai', 'built-in']),
  }),
});

/** Reports of wrong answers, kept on the device until the server has them. */
export const reportQueue = {
  add({
    problemText,
    finalAnswer,
    source,
  }: Pick<Solve, 'problemText' | 'finalAnswer' | 'source'>): Promise<void> {
    return waiting.write({
      id: randomUUID(),
      problemText: problemText.slice(0, MAX_PROBLEM_LENGTH),
      finalAnswer: finalAnswer.slice(0, MAX_ANSWER_LENGTH),
      source,
    });
  },

  /** Says whether all were sent. */
  async send(): Promise<boolean> {
    for (const { id, ...report } of await waiting.readAll()) {
      try {
        await useAccount
          .getState()
          .withToken((token) => backend.report(token, { reportId: id, note: '', ...report }));
      } catch (error) {
        // A report that the server will never take must not hold up the others.
        if (!failedWith(error, 'bad_request')) return false;
      }
      await waiting.remove(id);
    }
    return true;
  },

  clear: (): Promise<void> => waiting.clear(),
};
