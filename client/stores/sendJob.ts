import {
  FAILED_MESSAGE,
  TIMEOUT_MESSAGE,
  type SolveReply,
  type SolveRequest,
  type Solved,
  type Unreadable,
} from '@algebra-photo-solver/api';
import { backend, BackendError, failedWith } from '../services/backend';
import { reportFailedSolve } from '../services/crashReports';
import { useAccount } from './account';
import type { Job } from './attempt';

export type Failure =
  | Unreadable
  | { readonly status: 'unsupported'; readonly message: string; readonly problemText: string | null }
  | {
      readonly status: 'offline' | 'unreachable' | 'timeout' | 'too-large' | 'error';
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

function requestFor({ problem, requestId, imageBase64 = '', freeCorrectionOf }: Job): SolveRequest {
  const note = problem.note.trim();
  return 'text' in problem
    ? { requestId, problemText: problem.text.trim(), note, corrects: freeCorrectionOf?.requestId }
    : { requestId, imageBase64, note };
}

function fromReply(reply: SolveReply): Result {
  if (reply.status !== 'failed') return reply;
  const { reason, message, problemText } = reply;
  if (reason === 'unsupported') return { status: 'unsupported', message, problemText };
  reportFailedSolve(reason);
  return reason === 'timeout' ? TIMEOUT : ERROR;
}

function fromError(error: unknown): Result {
  const { code, message } = error instanceof BackendError ? error : new BackendError('app');
  if (code === 'cancelled') return { status: 'cancelled' };
  if (code === 'quota_used') return { status: 'quota-used' };
  reportFailedSolve(code);
  if (code === 'network') return UNREACHABLE;
  if (code === 'timeout') return TIMEOUT;
  return code === 'too_large' ? TOO_LARGE : { status: 'error', message };
}

/** Asks the server, and once more after a network error only. The request's id makes the second try free. */
export function sendJob(job: Job, signal: AbortSignal): Promise<Result> {
  const send = (): Promise<SolveReply> =>
    useAccount.getState().withToken((token) => backend.solve(token, requestFor(job), signal));
  return send()
    .catch((error: unknown) => (failedWith(error, 'network') ? send() : Promise.reject(error)))
    .then(fromReply, fromError);
}
