import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '@algebra-photo-solver/api';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Expo puts a hash of the content into these names, so they can be cached for good. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

export function hasWebApp(webDir: string): boolean {
  return existsSync(join(webDir, 'index.html'));
}

function isNavigation({ method, headers }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html') === true;
}

/** Serves the web build, with its index.html for a deep link into the app. */
export async function webApp(app: FastifyInstance, webDir: string): Promise<void> {
  const isBuilt = hasWebApp(webDir);
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      dotfiles: 'ignore',
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'Accept-Encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (isBuilt && isNavigation(request)) return reply.sendFile('index.html');
    throw new Refusal('not_found', 'There is no such route.');
  });
}
