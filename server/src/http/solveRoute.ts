import { httpStatusOf, parseSolveRequest, ROUTES, type SolveReply } from '@algebra-photo-solver/api';
import type { Claim } from '@algebra-photo-solver/api/ledger';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { claimFor } from '../accounts/quota';
import { photoFromUpload } from '../solving/photo';
import type { Problem } from '../solving/problem';
import { TIMED_OUT } from '../solving/replies';
import { atMostAtOnce, paced, rateLimit, signedIn } from './guards';
import type { Services } from './services';

/** 1 MB of JPEG is 1.4 MB of base64. */
const BODY_LIMIT = 1_500_000;
/** A solve does not wait for the store when a check has just asked it. */
const STORE_WORD_LASTS_MS = 60_000;

async function readRequest(
  request: FastifyRequest,
  services: Services,
): Promise<{ problem: Problem; claim: Claim }> {
  const body = parseSolveRequest(request.body);
  // Or the base64 would stay in memory for as long as the solve takes.
  request.body = null;
  const { note } = body;
  const problem =
    'problemText' in body
      ? { text: body.problemText, note }
      : { photo: await photoFromUpload(body.imageBase64), note };
  const { isPremium } = await services.subscriptions.premiumOf(request.student, STORE_WORD_LASTS_MS);
  return { problem, claim: claimFor(request.student, body, isPremium) };
}

function whenClientLeaves({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  if (raw.destroyed) controller.abort();
  raw.once('close', () => raw.writableFinished || controller.abort());
  return controller.signal;
}

/** Reserves the quota, solves, and charges only for a solution that goes to a client which is still there. */
async function solve(request: FastifyRequest, reply: FastifyReply, services: Services): Promise<SolveReply> {
  const { quotas, solver, settings } = services;
  const since = performance.now() - reply.elapsedTime;
  const signal = whenClientLeaves(reply);
  const { problem, claim } = await readRequest(request, services);
  const mayAskAi = async (): Promise<boolean> =>
    claim.isPremium || quotas.countAiCall(settings.freeAiCallsPerDay);

  const reservation = await quotas.reserve(request.student, claim, signal);
  let isCharged = false;
  try {
    const solved = await solver.solve(problem, { signal, since, mayAskAi });
    if (solved.status !== 'done') return solved;
    isCharged = await reservation.charge();
    if (isCharged && signal.aborted) await reservation.refund();
    return isCharged ? solved : TIMED_OUT;
  } finally {
    if (!isCharged) await reservation.release();
  }
}

export function solveRoute(app: FastifyInstance, services: Services): void {
  const onRequest = [
    rateLimit(app, services, 'solve'),
    paced(app),
    signedIn(services),
    rateLimit(app, services, 'solveByStudent'),
    atMostAtOnce(services.settings.maxSolvesAtOnce),
  ];
  app.post(ROUTES.solve, { onRequest, bodyLimit: BODY_LIMIT }, async (request, reply) => {
    const solved = await solve(request, reply, services);
    return reply.code(httpStatusOf(solved)).send(solved);
  });
}
