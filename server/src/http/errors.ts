import { ERROR_STATUS, FAILED_MESSAGE, Refusal, type ApiError } from '@algebra-photo-solver/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const RETRY_AFTER_SECONDS = 5;

export function notJson(): Refusal {
  return new Refusal('bad_request', 'The body must be valid JSON, sent as application/json.');
}

/** Fastify's and Node's own messages can quote the request, so none is passed on. */
function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', statusCode = 500 } = error;
  if (statusCode === 413)
    return new Refusal('too_large', 'The request is too large. An image can be up to 1 MB.');
  if (code.startsWith('FST_ERR_CTP_')) return notJson();
  if (statusCode < 500) return new Refusal('bad_request', 'The request is malformed.');
  return new Refusal('internal', FAILED_MESSAGE);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = refusalFor(error);
  // Whoever throws a Refusal has logged what needs it.
  if (code === 'internal' && !(error instanceof Refusal) && !reply.raw.destroyed)
    request.log.error({ err: error }, 'request failed');
  if (ERROR_STATUS[code] === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  if (code === 'unknown_token') reply.header('www-authenticate', 'Bearer');
  reply.code(ERROR_STATUS[code]).send({ code, message } satisfies ApiError);
}
