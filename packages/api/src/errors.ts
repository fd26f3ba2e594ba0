import * as z from 'zod';

export const ERROR_STATUS = {
  bad_request: 400,
  bad_image: 400,
  receipt_refused: 400,
  unknown_token: 401,
  quota_used: 402,
  not_found: 404,
  id_conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  busy: 503,
  store_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every refusal. `code` is any text here, so that an old app can read a newer server's. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
export type ApiError = z.infer<typeof apiErrorSchema>;

/** A request that is turned down, with a message fit to show. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
