import * as z from 'zod';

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
