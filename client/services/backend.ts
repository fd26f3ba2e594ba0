import {
  APP_TIMEOUT_MS,
  apiErrorSchema,
  FAILED_MESSAGE,
  identitySchema,
  premiumSchema,
  quotaSchema,
  ROUTES,
  serverConfigSchema,
  solveReplySchema,
  type Identity,
  type Premium,
  type Quota,
  type Receipt,
  type Report,
  type ServerConfig,
  type SolveReply,
  type SolveRequest,
} from '@algebra-photo-solver/api';
import axios, { type AxiosResponse } from 'axios';
import { z, type ZodType } from 'zod';

/** Empty on the web, where the server that sent the app also answers it. */
const BASE_URL = process.env.EXPO_PUBLIC_API_URL ?? '';

/**
 * Why a call failed. `code` is `network`, `timeout`, `cancelled`, `malformed`, or the server's own, such as
 * `quota_used`. It stands in for axios's error, which holds the photo and the token.
 */
export class BackendError extends Error {
  constructor(
    readonly code: string,
    message: string = FAILED_MESSAGE,
    /** How long the server asked to be left alone. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
    this.name = 'BackendError';
  }
}

export function failedWith(error: unknown, code: string): boolean {
  return error instanceof BackendError && error.code === code;
}

interface Call {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  token?: string;
  data?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

async function send({
  method,
  url,
  token,
  data,
  signal,
  timeoutMs = APP_TIMEOUT_MS,
}: Call): Promise<AxiosResponse<unknown>> {
  // Not axios's own timeout: Android reports that as a network error, which would be retried.
  const timeLimit = new AbortController();
  const abort = (): void => timeLimit.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const request = { baseURL: BASE_URL, method, url, data, headers, signal: timeLimit.signal };
    return await axios.request({ ...request, validateStatus: null });
  } catch {
    if (signal?.aborted) throw new BackendError('cancelled');
    throw new BackendError(timeLimit.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** `Retry-After` is in seconds, or a date. */
function waitAskedBy({ status, headers }: AxiosResponse): number | undefined {
  const asked = String(headers['retry-after']);
  const wait = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - Date.now();
  return (status === 503 || status === 429) && !Number.isNaN(wait) ? wait : undefined;
}

async function call<Reply>(schema: ZodType<Reply>, request: Call): Promise<Reply> {
  const response = await send(request);
  const { status, data } = response;
  const wait = waitAskedBy(response);
  const refusal = apiErrorSchema.safeParse(data);
  if (status >= 400 && refusal.success) throw new BackendError(refusal.data.code, refusal.data.message, wait);
  const reply = schema.safeParse(data ?? '');
  // A failed solve has a body of its own, whatever its status.
  const isAnswer = status < 300 || request.url === ROUTES.solve;
  if (!isAnswer || !reply.success) throw new BackendError('malformed', FAILED_MESSAGE, wait);
  return reply.data;
}

// A proxy's error page or a captive portal must not pass for a confirmation.
const emptySchema = z.literal('');

export const backend = {
  config: (): Promise<ServerConfig> => call(serverConfigSchema, { method: 'GET', url: ROUTES.config }),
  createIdentity: (): Promise<Identity> =>
    call(identitySchema, { method: 'POST', url: ROUTES.identity, data: {} }),
  quota: (token: string): Promise<Quota> => call(quotaSchema, { method: 'GET', url: ROUTES.quota, token }),
  solve: (token: string, data: SolveRequest, signal: AbortSignal, timeoutMs?: number): Promise<SolveReply> =>
    call(solveReplySchema, { method: 'POST', url: ROUTES.solve, token, data, signal, timeoutMs }),
  verifyReceipt: (token: string, data: Receipt): Promise<Premium> =>
    call(premiumSchema, { method: 'POST', url: ROUTES.verifySubscription, token, data }),
  async report(token: string, data: Report): Promise<void> {
    await call(emptySchema, { method: 'POST', url: ROUTES.report, token, data });
  },
  async withdrawReports(reportIds: readonly string[]): Promise<void> {
    await call(emptySchema, { method: 'POST', url: ROUTES.withdrawReports, data: { reportIds } });
  },
  async deleteIdentity(token: string): Promise<void> {
    await call(emptySchema, { method: 'DELETE', url: ROUTES.me, token });
  },
};
