import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '@algebra-photo-solver/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { findStudent, unknownToken, type Student } from '../accounts/identities';
import { busy } from '../support/turns';
import type { Services } from './services';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the `signedIn` guard. */
    student: Student;
  }
}

/** Guards run before the body is read, so a request that they turn down costs little. */
export type Guard = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const MAX_TURNS_FOR_ACCEPTING = 100;
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** Those by address leave room for a class of 60 behind one router. */
const RATE_LIMITS = {
  identity: { max: 300, timeWindow: HOUR },
  quota: { max: 1200, timeWindow: MINUTE },
  solve: { max: 300, timeWindow: MINUTE },
  solveByStudent: { max: 60, timeWindow: MINUTE },
  verify: { max: 120, timeWindow: MINUTE },
  report: { max: 120, timeWindow: HOUR },
  delete: { max: 120, timeWindow: MINUTE },
};

export function rateLimit(
  app: FastifyInstance,
  { settings }: Services,
  name: keyof typeof RATE_LIMITS,
): Guard {
  const { max, timeWindow } = RATE_LIMITS[name];
  const count = app.createRateLimit({
    max: Math.ceil(max * settings.rateLimitScale),
    timeWindow,
    ...(name === 'solveByStudent' && { keyGenerator: (request) => request.student.id }),
  });
  return async (request, reply) => {
    const tally = await count(request);
    if (tally.isAllowed || !tally.isExceeded) return;
    reply.header('retry-after', tally.ttlInSeconds);
    throw new Refusal('rate_limited', 'Too many requests. Wait a little, then try again.');
  };
}

export function signedIn({ database }: Services): Guard {
  return async (request) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    if (token === undefined) throw unknownToken();
    request.student = await findStudent(database, token);
  };
}

/** Bounds the photos in memory: a request holds its place until its connection has the reply or is gone. */
export function atMostAtOnce(limit: number): Guard {
  let open = 0;
  return (_request, reply) => {
    if (open >= limit) return Promise.reject(busy());
    if (!reply.raw.destroyed) {
      open += 1;
      reply.raw.once('close', () => (open -= 1));
    }
    return Promise.resolve();
  };
}

/**
 * Lets a crowd in one request for each turn of the event loop, so that other routes are answered in between.
 * Node accepts only one connection a turn, so those that are waiting go first, in turns that cost next to nothing.
 * Without it, the server benchmark's 200 large photos can keep a new connection waiting until it times out.
 */
export function paced({ server }: FastifyInstance): Guard {
  const inTurn = pLimit(1);
  let hasAccepted = false;
  server.on('connection', () => (hasAccepted = true));
  return () =>
    inTurn(async () => {
      let turns = 0;
      do {
        hasAccepted = false;
        await nextTurn();
      } while (hasAccepted && ++turns < MAX_TURNS_FOR_ACCEPTING);
    });
}
