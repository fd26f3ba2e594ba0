import {
  APP_TIMEOUT_MS,
  FAILED_MESSAGE,
  pause,
  TIMEOUT_MESSAGE,
  type Failed,
  type SolveReply,
  type SolveRequest,
  type Solved,
  type Unreadable,
} from '@algebra-photo-solver/api';
import { backend, BackendError } from '../services/backend';
import { reportFailedSolve } from '../services/crashReports';
import { useAccount } from './account';
import { unsettled, type Job } from './jobs';

export type Failure =
  | Unreadable
  | ({ readonly status: 'unsupported' } & Pick<Failed, 'message' | 'problemText' | 'offers'>)
  | {
      readonly status: 'offline' | 'unreachable' | 'timeout' | 'busy' | 'too-large' | 'error';
      readonly message: string;
    };

export type Result = Solved | Failure | { readonly status: 'quota-used' } | { readonly status: 'cancelled' };

export const OFFLINE: Failure = { status: 'offline', message: 'No connection.' };
export const TOO_LARGE: Failure = {
  status: 'too-large',
  message: 'This picture is over 1 MB, even compressed.',
};
export const ERROR: Failure = { status: 'error', message: FAILED_MESSAGE };
const UNREACHABLE: Failure = { status: 'unreachable', message: "Couldn't reach the solver." };
const TIMEOUT: Failure = { status: 'timeout', message: TIMEOUT_MESSAGE };

const BUSY: Failure = { status: 'busy', message: 'The solver is busy.' };

/** After these, the server may have charged for an answer that never came. */
const IN_DOUBT = ['network', 'timeout', 'cancelled', 'malformed', 'internal'];
const LEAST_WAIT_MS = 1000;
/** A wait must leave this much of the time limit for the solve itself. */
const SOLVING_MS = 5000;

function requestFor({ id: requestId, text, imageBase64 = '', note, corrects, redo }: Job): SolveRequest {
  return text === undefined
    ? { requestId, imageBase64, note, corrects }
    : { requestId, problemText: text, note, corrects, redo };
}

function fromReply(reply: SolveReply): Result {
  if (reply.status !== 'failed') return reply;
  const { reason, message, problemText, offers } = reply;
  if (reason === 'unsupported') return { status: 'unsupported', message, problemText, offers };
  reportFailedSolve(reason);
  return reason === 'timeout' ? TIMEOUT : ERROR;
}

function fromError({ code, message, retryAfterMs }: BackendError): Result {
  if (code === 'cancelled') return { status: 'cancelled' };
  if (code === 'quota_used') return { status: 'quota-used' };
  reportFailedSolve(code);
  if (code === 'network') return UNREACHABLE;
  if (code === 'timeout') return TIMEOUT;
  if (retryAfterMs !== undefined) return BUSY;
  return code === 'too_large' ? TOO_LARGE : { status: 'error', message };
}

/**
 * Asks the server: once more after a network error, and again whenever it says how long to wait, all within the time
 * limit. The job stays unsettled unless it is certain that no try was charged.
 */
export async function sendJob(job: Job, signal: AbortSignal, onBusy?: () => void): Promise<Result> {
  const deadline = Date.now() + APP_TIMEOUT_MS;
  let mayBeCharged = unsettled.has(job.id);
  let hasRetried = false;

  async function send(): Promise<Result> {
    if (signal.aborted) return { status: 'cancelled' };
    try {
      const { withToken } = useAccount.getState();
      return fromReply(
        await withToken((token) => backend.solve(token, requestFor(job), signal, deadline - Date.now())),
      );
    } catch (caught) {
      const error = caught instanceof BackendError ? caught : new BackendError('app');
      mayBeCharged ||= IN_DOUBT.includes(error.code);
      if (error.code === 'network' && !hasRetried) {
        hasRetried = true;
        return send();
      }
      const wait = Math.max(LEAST_WAIT_MS, error.retryAfterMs ?? Infinity);
      if (Date.now() + wait + SOLVING_MS > deadline) return fromError(error);
      onBusy?.();
      await pause(wait, signal);
      return send();
    }
  }

  await unsettled.add(job);
  const result = await send();
  if (result.status !== 'done' && !mayBeCharged) await unsettled.remove(job.id);
  return result;
}
