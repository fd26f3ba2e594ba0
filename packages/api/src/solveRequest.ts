import * as z from 'zod';
import { MAX_NOTE_LENGTH, MAX_PROBLEM_LENGTH } from './limits';

export const requestIdSchema = z.guid('Must be a UUID.');

export const noteSchema = z.string().max(MAX_NOTE_LENGTH, `The note is over ${MAX_NOTE_LENGTH} characters.`);

export const problemTextSchema = z
  .string()
  .trim()
  .min(1, 'The problem is empty.')
  .max(MAX_PROBLEM_LENGTH, `The problem is over ${MAX_PROBLEM_LENGTH} characters.`);

export const photoSolveRequestSchema = z.object({
  requestId: requestIdSchema,
  /** With no `data:` prefix. */
  imageBase64: z.string().min(1, 'The image is empty.'),
  note: noteSchema.default(''),
});
export type PhotoSolveRequest = z.infer<typeof photoSolveRequestSchema>;

export const typedSolveRequestSchema = z.object({
  requestId: requestIdSchema,
  problemText: problemTextSchema,
  note: noteSchema.default(''),
  /** The original request whose reading this corrects. Past its free corrections, this is an ordinary solve. */
  corrects: requestIdSchema.optional(),
});
export type TypedSolveRequest = z.infer<typeof typedSolveRequestSchema>;

export type SolveRequest = PhotoSolveRequest | TypedSolveRequest;
