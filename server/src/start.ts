import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { Quotas } from './accounts/quota';
import { openDatabase } from './database/open';
import { prune, PRUNE_EVERY_MS } from './database/prune';
import { createApp } from './http/app';
import { drainer } from './http/drain';
import type { Services } from './http/services';
import type { ServerSettings } from './settings/server';
import { Solver } from './solving/solver';
import { Subscriptions } from './subscriptions/subscriptions';
import type { Log } from './support/log';
import { OperatorError } from './support/operatorError';
import { WorkerPool } from './workers/pool';

export interface RunningServer {
  readonly port: number;
  readonly services: Services;
  /** Stops taking requests, lets those under way finish, and closes the database. */
  close(): Promise<void>;
}

const READING_A_BODY_MS = 5000;

async function listen(app: FastifyInstance, { host, port }: ServerSettings): Promise<void> {
  try {
    await app.listen({ host, port, listenTextResolver: () => 'listening' });
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE')
      throw new OperatorError(`Port ${port} is in use. Stop what uses it, or set PORT.`);
    if (syscall === undefined) throw error;
    throw new OperatorError(`Cannot listen on ${host}, port ${port} (${code}). Check HOST and PORT.`);
  }
}

export async function startServer(
  settings: ServerSettings,
  log: Log,
  now = Date.now,
): Promise<RunningServer> {
  const database = await openDatabase(settings.database, 'serve', log);
  const solver = await Solver.create(settings.solver, log);
  const bodies = new WorkerPool('body', { threads: 1, taskMs: READING_A_BODY_MS });
  const quotas = new Quotas(database, now, settings.database.url === null ? now() : 0);
  const subscriptions = new Subscriptions(settings.stores, database, now, log);
  const services = { settings, database, quotas, subscriptions, solver, bodies, log, now };
  const app = await createApp(services);
  const drain = drainer(app);
  try {
    await listen(app, settings);
  } catch (error) {
    await database.destroy();
    throw error;
  }

  let isClosing = false;
  const tidy = (): Promise<void> =>
    prune(database, now()).catch((err: unknown) => log.error({ err }, 'pruning failed'));
  let tidied = tidy();
  const pruning = setInterval(() => (tidied = tidy()), PRUNE_EVERY_MS);
  Promise.all([solver.warmUp({ photos: true }), bodies.warmUp()]).catch(
    (err: unknown) => isClosing || log.error({ err }, 'a worker thread did not load'),
  );

  return {
    port: (app.server.address() as AddressInfo).port,
    services,
    async close() {
      isClosing = true;
      clearInterval(pruning);
      await drain();
      await app.close();
      await Promise.all([solver.close(), bodies.close(), tidied]);
      await database.destroy();
    },
  };
}
