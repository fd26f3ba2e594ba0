import { z } from 'zod';
import { isSameCrop, originSchema } from '../utils/shot';
import type { Problem } from './draft';
import { storedCollection } from './persistence';

const jobSchema = z.object({
  /** The request's id. Every try has the same one, so it is charged at most once. */
  id: z.string(),
  /** Absent for a photo. */
  text: z.string().optional(),
  /** The crop. With `text` it is not sent, but History keeps it. */
  imageBase64: z.string().optional(),
  origin: originSchema.optional(),
  note: z.string(),
  /** The id of the charged request that makes this one free. */
  corrects: z.string().optional(),
  redo: z.boolean().optional(),
  /** The id of the solve whose place in History it takes. */
  replaces: z.string().optional(),
});

/** A problem on its way to the server, with all that History will need. */
export type Job = z.infer<typeof jobSchema>;

const sentJobSchema = jobSchema.extend({ sentAt: z.iso.datetime() });
export type SentJob = z.infer<typeof sentJobSchema>;

const stored = storedCollection({ key: 'request', version: 1, schema: sentJobSchema });
const held = new Map<string, SentJob>();

/** Requests that may have been charged, and whose answers are not yet in History. They outlast a restart. */
export const unsettled = {
  async load(): Promise<void> {
    const jobs = await stored.readAll();
    held.clear();
    for (const job of jobs) held.set(job.id, job);
  },
  /** Newest first. */
  all: (): SentJob[] => [...held.values()].sort((a, b) => b.sentAt.localeCompare(a.sentAt)),
  has: (id: string): boolean => held.has(id),
  /** On a full disk it is still held for this launch. */
  async add(job: Job): Promise<void> {
    const sent = { ...job, sentAt: new Date().toISOString() };
    held.set(job.id, sent);
    await stored.write(sent).catch(() => undefined);
  },
  async remove(id: string): Promise<void> {
    held.delete(id);
    await stored.remove(id).catch(() => undefined);
  },
  /** Leaves a request on the disk alone, for the next launch to take up. */
  putOff: (id: string): void => void held.delete(id),
  clear(): Promise<void> {
    held.clear();
    return stored.clear();
  },
};

/** The same text, or the same crop of the same photo, whatever the note. */
export function hasSameMaths({ text, origin }: Job, problem: Problem): boolean {
  if ('text' in problem) return text === problem.text.trim();
  return text === undefined && origin !== undefined && isSameCrop(origin, problem.origin);
}

export function isJobFor(job: Job, problem: Problem): boolean {
  return hasSameMaths(job, problem) && job.note === problem.note.trim();
}
