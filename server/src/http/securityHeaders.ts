import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export async function securityHeaders(
  app: FastifyInstance,
  connectOrigins: readonly string[],
): Promise<void> {
  // Photos are blob: and data: URLs that the app shows and fetches, and React Native for Web writes inline styles.
  const own = ["'self'", 'blob:', 'data:'];
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults would upgrade requests to https, which breaks plain http on a local network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: own,
        fontSrc: own,
        mediaSrc: own,
        connectSrc: [...own, ...connectOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
    done();
  });
}
