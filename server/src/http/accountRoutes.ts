import {
  parseBody,
  receiptSchema,
  reportSchema,
  ROUTES,
  withdrawalSchema,
  type ServerConfig,
} from '@algebra-photo-solver/api';
import type { FastifyInstance } from 'fastify';
import { createIdentity, deleteIdentity } from '../accounts/identities';
import { saveReport, withdrawReports } from '../accounts/reports';
import { rateLimit, signedIn, type Guard } from './guards';
import type { Services } from './services';

export function accountRoutes(app: FastifyInstance, services: Services): void {
  const { database, quotas, subscriptions, settings, now } = services;
  const guarded = (limit: Parameters<typeof rateLimit>[2]): { onRequest: Guard[] } => ({
    onRequest: [rateLimit(app, services, limit), signedIn(services)],
  });

  app.get(ROUTES.config, (): ServerConfig => ({ testStore: settings.stores.testStore }));

  app.post(ROUTES.identity, { onRequest: rateLimit(app, services, 'identity') }, async (_request, reply) =>
    reply.code(201).send(await createIdentity(database, now())),
  );

  app.get(ROUTES.quota, guarded('quota'), async ({ student }) =>
    quotas.describe(student, await subscriptions.premiumOf(student, 0)),
  );

  app.post(ROUTES.verifySubscription, guarded('verify'), ({ student, body }) =>
    subscriptions.verify(student, parseBody(receiptSchema, body)),
  );

  app.post(ROUTES.report, guarded('report'), async ({ body }, reply) => {
    await saveReport(database, parseBody(reportSchema, body), now());
    return reply.code(204).send();
  });

  app.post(
    ROUTES.withdrawReports,
    { onRequest: rateLimit(app, services, 'delete') },
    async ({ body }, reply) => {
      await withdrawReports(database, parseBody(withdrawalSchema, body).reportIds);
      return reply.code(204).send();
    },
  );

  app.delete(ROUTES.me, guarded('delete'), async ({ student }, reply) => {
    await deleteIdentity(database, student.id);
    return reply.code(204).send();
  });
}
