import {
  FREE_SOLVES_PER_DAY,
  httpStatusOf,
  Refusal,
  ROUTES,
  type SolveReply,
} from '@algebra-photo-solver/api';
import type { Claim } from '@algebra-photo-solver/api/ledger';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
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
  { bodies, subscriptions }: Services,
  signal: AbortSignal,
): Promise<{ problem: Problem; claim: Claim }> {
  const { student } = request;
  const body = await bodies.run('readSolveBody', [request.body as Buffer, student.token], signal);
  // Or the base64 would stay in memory for as long as the solve takes.
  request.body = null;
  if ('code' in body) throw new Refusal(body.code, body.message);
  const { note, content } = body;
  const problem =
    typeof content === 'string' ? { text: content, note } : { photo: await photoFromUpload(content), note };
  const { isPremium } = await subscriptions.premiumOf(student, STORE_WORD_LASTS_MS);
  return { problem, claim: { ...body.claim, isPremium, limit: FREE_SOLVES_PER_DAY } };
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
  const { problem, claim } = await readRequest(request, services, signal);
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

/** Needs a scope of its own, since it replaces the body parsers. */
export function solveRoute(app: FastifyInstance, services: Services): void {
  // Parsing, decoding and hashing a photo would be a quarter of the main thread's work, so its bytes go to another.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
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
