import { setTimeout as sleep } from 'node:timers/promises';
import {
  APP_TIMEOUT_MS,
  FREE_SOLVES_PER_DAY,
  httpStatusOf,
  Refusal,
  ROUTES,
  type SolveReply,
} from '@algebra-photo-solver/api';
import type { Claim } from '@algebra-photo-solver/api/ledger';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Reservation } from '../accounts/quota';
import { photoFromUpload } from '../solving/photo';
import { TIMED_OUT } from '../solving/replies';
import type { Caller } from '../support/turns';
import type { SolveBody } from './bodyTasks';
import { atMostAtOnce, paced, rateLimit, signedIn } from './guards';
import type { Services } from './services';

/** 1 MB of JPEG is 1.4 MB of base64. */
const BODY_LIMIT = 1_500_000;
/** A solve does not wait for the store when a check has just asked it. */
const STORE_WORD_LASTS_MS = 60_000;
const RELEASE_AGAIN_MS = 500;

async function readRequest(
  request: FastifyRequest,
  { bodies, subscriptions }: Services,
  caller: Caller,
): Promise<Omit<SolveBody, 'claim'> & { claim: Claim }> {
  const { student } = request;
  const body = await bodies.run('readSolveBody', [request.body as Buffer, student.token], caller);
  // Or the base64 would stay in memory for as long as the solve takes.
  request.body = null;
  if ('code' in body) throw new Refusal(body.code, body.message);
  const { isPremium } = await subscriptions.premiumOf(student, STORE_WORD_LASTS_MS);
  return { ...body, claim: { ...body.claim, isPremium, limit: FREE_SOLVES_PER_DAY } };
}

/** A reservation that a database outage left standing would turn the student away until it lapsed. */
async function keepReleasing(reservation: Reservation): Promise<void> {
  for (let waited = 0; waited < APP_TIMEOUT_MS; waited += RELEASE_AGAIN_MS) {
    await sleep(RELEASE_AGAIN_MS, null, { ref: false });
    if (
      await reservation.release().then(
        () => true,
        () => false,
      )
    )
      return;
  }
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
  const who = request.student.id;
  const caller = { who, signal, due: since + settings.solver.timeoutMs };
  const { content, note, claim } = await readRequest(request, services, caller);
  const mayAskAi = async (): Promise<boolean> =>
    claim.isPremium || quotas.countAiCall(settings.freeAiCallsPerDay);

  const reservation = await quotas.reserve(request.student, claim, signal);
  let isCharged = false;
  try {
    // Only now, so that a student with no solve left costs no decoding.
    const given =
      typeof content === 'string' ? { text: content } : { photo: await photoFromUpload(content, caller) };
    const solved = await solver.solve({ ...given, note }, { who, signal, since, mayAskAi });
    if (solved.status !== 'done') return solved;
    isCharged = await reservation.charge();
    if (isCharged && signal.aborted) await reservation.refund();
    return isCharged ? solved : TIMED_OUT;
  } finally {
    if (!isCharged) await reservation.release().catch(() => void keepReleasing(reservation));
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
