import * as z from 'zod';
import { MAX_NOTE_LENGTH, MAX_PROBLEM_LENGTH } from './limits';

export const requestIdSchema = z.guid('Must be a UUID.');

export const noteSchema = z.string().max(MAX_NOTE_LENGTH, `The note is over ${MAX_NOTE_LENGTH} characters.`);

export const problemTextSchema = z
  .string()
  .trim()
  .min(1, 'The problem is empty.')
  .max(MAX_PROBLEM_LENGTH, `The problem is over ${MAX_PROBLEM_LENGTH} characters.`);

const anySolveRequestSchema = z.object({
  requestId: requestIdSchema,
  note: noteSchema.default(''),
  /** The original request whose reading this corrects. Past its free corrections, this is an ordinary solve. */
  corrects: requestIdSchema.optional(),
});

export const photoSolveRequestSchema = anySolveRequestSchema.extend({
  /** With no `data:` prefix. */
  imageBase64: z.string().min(1, 'The image is empty.'),
});
export type PhotoSolveRequest = z.infer<typeof photoSolveRequestSchema>;

export const typedSolveRequestSchema = anySolveRequestSchema.extend({
  problemText: problemTextSchema,
  /** The problem's answer was reported wrong. Past the free redo, this is an ordinary solve. */
  redo: z.boolean().optional(),
});
export type TypedSolveRequest = z.infer<typeof typedSolveRequestSchema>;

export type SolveRequest = PhotoSolveRequest | TypedSolveRequest;
