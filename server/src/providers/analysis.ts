import { MAX_ANSWER_LENGTH, MAX_PROBLEM_LENGTH, problemTypeSchema } from '@algebra-photo-solver/api';
import { cleanText } from '@algebra-photo-solver/notation';
import * as z from 'zod';
import type { Problem } from '../solving/problem';

const MAX_STEPS = 60;
const MAX_LINES = 30;

/** One shape for every provider: an object at the root, every field required, and no bounds. */
const shape = z.object({
  status: z.enum(['solved', 'working', 'several', 'unclear', 'not_math']),
  instruction: z.string().describe('The instruction printed with the problem, such as "Factor", or empty.'),
  problemText: z.string().describe('The problem alone, as written, without its number or instruction.'),
  problemType: problemTypeSchema,
  lines: z
    .array(z.string())
    .describe('For working, several or unclear: the transcribed lines. Otherwise empty.'),
  equations: z
    .array(z.string())
    .describe('For a word problem: the equations that model it. Otherwise empty.'),
  asked: z
    .array(z.object({ name: z.string(), expression: z.string(), unit: z.string() }))
    .describe(
      "For a word problem: each quantity that it asks for, as an expression in the equations' letters.",
    ),
  steps: z
    .array(z.object({ math: z.string(), explanation: z.string() }))
    .describe('A worked solution for a student, as a textbook would print it.'),
  finalAnswer: z.string(),
  choice: z.number().describe("For multiple choice: the chosen option's place, from 1. Otherwise 0."),
});

/** What a provider makes of a problem, before the engine has checked it. */
export type Analysis = z.infer<typeof shape>;

/** A typed problem needs no transcribing, and a small model fills whatever fields it is given. */
const typedShape = shape
  .omit({ instruction: true, problemText: true, lines: true })
  .extend({ status: z.enum(['solved', 'not_math']) });

export function schemaFor(problem: Problem): Record<string, unknown> {
  return { ...z.toJSONSchema('text' in problem ? typedShape : shape), $schema: undefined };
}

/** JSON makes a control character of the backslash and first letter of \frac, \times, \beta, \right and \neq. */
const MANGLED = /[\f\b]|\t(?=imes|ext|an|heta|frac)|\r(?=ight)|\n(?=eq?\b(?! ?[-+=^]))/g;
const LEFT_OVER = /\\[a-zA-Z([]|(?!\n)\p{Cc}/u;

/** Models write LaTeX even when told not to. What `cleanText` cannot turn into plain text is unusable. */
function plainText(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .max(2 * maxLength)
    .overwrite((text) => cleanText(text.replace(MANGLED, (control) => JSON.stringify(control).slice(1, -1))))
    .max(maxLength)
    .refine((text) => !LEFT_OVER.test(text))
    .trim();
}

// A model may change an enum value's capitals.
const folded = z.string().toLowerCase();
const line = plainText(MAX_PROBLEM_LENGTH);

const bounded = z
  .object({
    status: folded.pipe(shape.shape.status),
    instruction: line,
    problemText: line,
    problemType: folded.pipe(problemTypeSchema),
    lines: z.array(line).max(MAX_LINES),
    equations: z.array(line).max(MAX_LINES),
    asked: z
      .array(z.object({ name: line, expression: line, unit: line }))
      .max(MAX_LINES)
      .default([]),
    steps: z.array(z.object({ math: line, explanation: line })).max(MAX_STEPS),
    finalAnswer: plainText(MAX_ANSWER_LENGTH),
    // Small models write -1 for "none".
    choice: z.int().min(0).max(MAX_LINES).catch(0),
  })
  .refine(({ status, lines }) => status !== 'working' || lines.length > 0)
  .refine(
    ({ status, problemText, steps, finalAnswer }) =>
      status !== 'solved' || (problemText !== '' && steps.length > 0 && finalAnswer !== ''),
  );

/** Null where the text is not an analysis that can be used. */
export function parseAnalysis(text: string, problem?: Problem): Analysis | null {
  try {
    const typed =
      problem && 'text' in problem ? { instruction: '', problemText: problem.text, lines: [] } : {};
    return bounded.parse({ ...typed, ...JSON.parse(text) });
  } catch {
    return null;
  }
}
