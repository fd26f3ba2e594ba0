import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { readDatabaseSettings, type DatabaseSettings } from './database';
import { list, readEnvironment, webUrl, wholeNumber, type Environment } from './environment';
import { readSolverSettings, type SolverSettings } from './solver';
import { readStoreSettings, type StoreSettings } from './stores';

export interface ServerSettings {
  readonly host: string;
  readonly port: number;
  readonly webDir: string;
  readonly logLevel: string;
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  readonly trustedProxies: readonly string[];
  readonly corsOrigins: readonly string[];
  /** Where the web app may send requests, besides this server. */
  readonly connectOrigins: readonly string[];
  readonly rateLimitScale: number;
  readonly maxSolvesAtOnce: number;
  readonly freeAiCallsPerDay: number;
  readonly database: DatabaseSettings;
  readonly solver: SolverSettings;
  readonly stores: StoreSettings;
}

/** dist/web, from this source file or from its bundle in dist/server. */
const BUILT_WEB_APP = new URL(
  import.meta.url.endsWith('.ts') ? '../../../dist/web' : '../web',
  import.meta.url,
);

const origin = webUrl.transform((url) => new URL(url).origin);
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list addresses, CIDR ranges, "loopback" or "uniquelocal"',
);

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  WEB_DIR: z.string().default(fileURLToPath(BUILT_WEB_APP)),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUST_PROXY: list.pipe(z.array(proxy)).default([]),
  CORS_ORIGINS: list.pipe(z.array(origin)).default([]),
  EXPO_PUBLIC_SENTRY_DSN: origin.optional(),
  EXPO_PUBLIC_API_URL: origin.optional(),
  RATE_LIMIT_SCALE: z.coerce.number('must be a number').positive('must be above 0').default(1),
  MAX_SOLVES_AT_ONCE: wholeNumber(1).default(256),
  FREE_AI_CALLS_PER_DAY: wholeNumber(0).default(1000),
});

export function readServerSettings(environment: Environment): ServerSettings {
  const set = readEnvironment(schema, environment);
  return {
    host: set.HOST,
    port: set.PORT,
    webDir: resolve(set.WEB_DIR),
    logLevel: set.LOG_LEVEL,
    trustedProxies: set.TRUST_PROXY,
    corsOrigins: set.CORS_ORIGINS,
    connectOrigins: [set.EXPO_PUBLIC_SENTRY_DSN, set.EXPO_PUBLIC_API_URL].filter((url) => url !== undefined),
    rateLimitScale: set.RATE_LIMIT_SCALE,
    maxSolvesAtOnce: set.MAX_SOLVES_AT_ONCE,
    freeAiCallsPerDay: set.FREE_AI_CALLS_PER_DAY,
    database: readDatabaseSettings(environment),
    solver: readSolverSettings(environment),
    stores: readStoreSettings(environment),
  };
}
