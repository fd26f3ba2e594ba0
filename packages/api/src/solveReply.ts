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

/** Work set out on a grid. `docs/api.md` says how each kind reads its rows. */
const layoutSchema = z.object({
  kind: z.enum(['table', 'longDivision', 'syntheticDivision', 'stacked', 'factorTree', 'signChart']),
  rows: z.array(z.array(z.string())),
});

const substepSchema = z.object({
  math: z.string(),
  explanation: z.string(),
  /** The id of the rule that the step uses. A provider's steps may have none. */
  rule: z.string().optional(),
  layout: layoutSchema.optional(),
  /** On a line of the student's own working. */
  mark: z.enum(['right', 'slip', 'unsure']).optional(),
  get substeps() {
    return z.array(substepSchema).optional();
  },
});

/** `index` counts from 1. */
export const stepSchema = z.object({ index: z.int().positive(), ...substepSchema.shape });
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
  /** That number exactly, as the calculator reads it. */
  exactValue: z.string().optional(),
  source: z.enum(['ai', 'built-in']),
  /** `answer`: proved for the problem as shown. `algebra`: a word problem whose equations were checked. */
  checked: z.enum(['answer', 'algebra', 'no']),
  /** A short name for the kind of problem: "Quadratic equation". */
  title: z.string().optional(),
  /** The option's place from 1, for multiple choice. */
  choice: z.int().positive().optional(),
  /** For working: the first line that does not follow, with the problem as line 1, or 0. */
  slipLine: z.int().nonnegative().optional(),
});
export type Solved = z.infer<typeof solvedSchema>;

/** One of several problems in a picture. `box` is in fractions of the picture's width and height. */
export const foundProblemSchema = z.object({
  box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
  label: z.string(),
  instruction: z.string(),
  /** Null where it could not be read. */
  text: z.string().nullable(),
});
export type FoundProblem = z.infer<typeof foundProblemSchema>;

/** HTTP 422. */
export const unreadableSchema = z.object({
  status: z.literal('unreadable'),
  /** Doubtful readings, or the several problems in one crop. */
  drafts: z.array(z.string()).default([]),
  instruction: z.string().default(''),
  /** The lines together, where they could be one piece of working: send it with `CHECK_WORK_NOTE`. */
  working: z.string().nullable().default(null),
  /** The drafts are the ways to read ambiguous text. */
  isAmbiguous: z.boolean().optional(),
  /** The characters of the first draft that are in doubt, end excluded. */
  doubt: z.object({ start: z.int(), end: z.int() }).optional(),
  /** Their texts are in `drafts` too. */
  problems: z.array(foundProblemSchema).optional(),
});
export type Unreadable = z.infer<typeof unreadableSchema>;

/** HTTP 422 (`unsupported`), 502 (`provider`) or 504 (`timeout`). */
export const failedSchema = z.object({
  status: z.literal('failed'),
  reason: z.enum(['unsupported', 'provider', 'timeout']),
  /** For the student. On `unsupported` it names the cause. */
  message: z.string(),
  problemText: z.string().nullable(),
  /** What can be done with the maths that was understood: each is a typed problem to send. */
  offers: z.array(z.object({ label: z.string(), problemText: z.string(), note: z.string() })).optional(),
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
