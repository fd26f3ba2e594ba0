import { APP_TIMEOUT_MS, Refusal, ROUTES } from '@algebra-photo-solver/api';
import cors from '@fastify/cors';
import rateLimits from '@fastify/rate-limit';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { accountRoutes } from './accountRoutes';
import { sendError } from './errors';
import { securityHeaders } from './securityHeaders';
import type { Services } from './services';
import { solveRoute } from './solveRoute';
import { webApp } from './webApp';

const BODY_LIMIT = 32 * 1024;

async function api(app: FastifyInstance, services: Services): Promise<void> {
  const { corsOrigins } = services.settings;
  if (corsOrigins.length > 0) {
    await app.register(cors, { origin: [...corsOrigins], methods: ['GET', 'POST', 'DELETE'], maxAge: 3600 });
  }
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  // The route's own name is logged, never the URL, a header or the address.
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const line = { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) };
    if (line.route !== ROUTES.health) log.info(line, 'request');
    done();
  });

  app.get(ROUTES.health, async (request, reply) => {
    try {
      await sql`select 1`.execute(services.database);
      return { status: 'ok' };
    } catch (err) {
      if (!(err instanceof Refusal)) request.log.error({ err }, 'the database does not answer');
      return reply.code(503).send({ status: 'no database' });
    }
  });
  accountRoutes(app, services);
  await app.register(async (scope) => solveRoute(scope, services));
}

export async function createApp(services: Services): Promise<FastifyInstance> {
  const { trustedProxies, connectOrigins, webDir } = services.settings;
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && [...trustedProxies],
    bodyLimit: BODY_LIMIT,
    requestTimeout: APP_TIMEOUT_MS,
    forceCloseConnections: true,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.decorateRequest('student');
  // Some clients label an empty body as JSON. Every body passes a schema, so none needs scanning for __proto__.
  const parseJson = app.getDefaultJsonParser('ignore', 'ignore');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : void parseJson(request, text, done),
  );
  await securityHeaders(app, connectOrigins);
  await app.register(rateLimits, { global: false });
  await app.register((scope) => api(scope, services));
  await webApp(app, webDir);
  return app;
}
