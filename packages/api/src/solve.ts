import * as z from 'zod';
import { MAX_ANSWER_LENGTH, MAX_NOTE_LENGTH, MAX_PROBLEM_LENGTH } from './limits';

const requestIdSchema = z.guid('Must be a UUID.');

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

export const problemTypeSchema = z.enum([
  'equation',
  'expression',
  'fraction',
  'power',
  'root',
  'word',
  'other',
]);
export type ProblemType = z.infer<typeof problemTypeSchema>;

/** `index` counts from 1. */
export const stepSchema = z.object({ index: z.int().positive(), math: z.string(), explanation: z.string() });
export type Step = z.infer<typeof stepSchema>;

/** HTTP 200. */
export const solvedSchema = z.object({
  status: z.literal('done'),
  problemText: z.string().min(1),
  /** An instruction that came with the problem, such as "Factor"; otherwise empty. */
  instruction: z.string(),
  problemType: problemTypeSchema,
  steps: z.array(stepSchema).min(1),
  finalAnswer: z.string().min(1),
  numericValue: z.number().nullable(),
  source: z.enum(['ai', 'built-in']),
  /** `answer`: proved for the problem as shown. `algebra`: a word problem whose equations were checked. */
  checked: z.enum(['answer', 'algebra', 'no']),
});
export type Solved = z.infer<typeof solvedSchema>;

/** HTTP 422. */
export const unreadableSchema = z.object({
  status: z.literal('unreadable'),
  /** Doubtful readings, or the several problems in one crop. */
  drafts: z.array(z.string()).default([]),
  instruction: z.string().default(''),
  /** The lines together, where they could be one piece of working: send it with `CHECK_WORK_NOTE`. */
  working: z.string().nullable().default(null),
});
export type Unreadable = z.infer<typeof unreadableSchema>;

/** HTTP 422 (`unsupported`), 502 (`provider`) or 504 (`timeout`). */
export const failedSchema = z.object({
  status: z.literal('failed'),
  reason: z.enum(['unsupported', 'provider', 'timeout']),
  /** For the student. On `unsupported` it names the cause. */
  message: z.string(),
  problemText: z.string().nullable(),
});
export type Failed = z.infer<typeof failedSchema>;

export const solveReplySchema = z.discriminatedUnion('status', [
  solvedSchema,
  unreadableSchema,
  failedSchema,
]);
export type SolveReply = z.infer<typeof solveReplySchema>;

const FAILURE_STATUS = { unsupported: 422, provider: 502, timeout: 504 } as const;

export function httpStatusOf(reply: SolveReply): number {
  if (reply.status === 'failed') return FAILURE_STATUS[reply.reason];
  return reply.status === 'done' ? 200 : 422;
}

/** The body of `POST /report`: text only, and stored with no user id. */
export const reportSchema = z.object({
  /** Made up by the app, so that a report which is sent twice is stored once. */
  reportId: requestIdSchema.optional(),
  problemText: problemTextSchema,
  finalAnswer: z.string().min(1).max(MAX_ANSWER_LENGTH),
  source: solvedSchema.shape.source.optional(),
});
export type Report = z.infer<typeof reportSchema>;
