import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { APP_TIMEOUT_MS, Refusal } from '@algebra-photo-solver/api';
import type { FastifyInstance } from 'fastify';

/**
 * Gives a function that turns new requests away and waits for those under way. Every connection can then be cut:
 * Node would wait for ever on the spare ones that a browser opens and never uses.
 */
export function drainer(app: FastifyInstance): () => Promise<void> {
  let isClosing = false;
  let underWay = 0;
  app.server.on('request', (_request, response: ServerResponse) => {
    underWay += 1;
    response.once('close', () => (underWay -= 1));
  });
  app.addHook('onRequest', (_request, _reply, done) => {
    done(isClosing ? new Refusal('busy', 'The server is restarting. Try again in a moment.') : undefined);
  });
  return async () => {
    isClosing = true;
    const until = performance.now() + APP_TIMEOUT_MS;
    while (underWay > 0 && performance.now() < until) await sleep(20);
  };
}
