import type * as z from 'zod';
import { Refusal } from './errors';
import { photoSolveRequestSchema, typedSolveRequestSchema, type SolveRequest } from './solveRequest';

/** Throws a Refusal that names the first field at fault. */
export function parseBody<T>(schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal('bad_request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

export function parseSolveRequest(body: unknown): SolveRequest {
  const { imageBase64, problemText } = (body ?? {}) as Record<string, unknown>;
  if ((imageBase64 === undefined) === (problemText === undefined)) {
    throw new Refusal('bad_request', 'Send either imageBase64 or problemText.');
  }
  return parseBody<SolveRequest>(
    imageBase64 === undefined ? typedSolveRequestSchema : photoSolveRequestSchema,
    body,
  );
}
