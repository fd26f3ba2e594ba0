import { availableParallelism } from 'node:os';
import { SERVER_TIMEOUT_MS } from '@algebra-photo-solver/api';
import * as z from 'zod';
import type { ProviderSettings } from '../providers/provider';
import type { SelfHostedSettings } from '../providers/selfHosted';
import { list, readEnvironment, webUrl, wholeNumber, type Environment } from './environment';

type Configured =
  | (ProviderSettings & { readonly kind: 'openai' | 'anthropic' })
  | (SelfHostedSettings & { readonly kind: 'self-hosted' });

export interface SolverSettings {
  /** In the order in which they are tried. */
  readonly providers: readonly Configured[];
  readonly timeoutMs: number;
  readonly readerThreads: number;
  readonly readerQueue: number | undefined;
}

const KINDS = ['self-hosted', 'openai', 'anthropic'] as const;

const schema = z.object({
  OPENAI_API_KEY: z.string().optional(),
  OPENAI_BASE_URL: webUrl.optional(),
  OPENAI_MODEL: z.string().optional(),
  ANTHROPIC_API_KEY: z.string().optional(),
  ANTHROPIC_BASE_URL: webUrl.default('https://api.anthropic.com'),
  ANTHROPIC_MODEL: z.string().default('claude-sonnet-5-5'),
  SELF_HOSTED_BASE_URL: webUrl.optional(),
  SELF_HOSTED_API_KEY: z.string().default('none'),
  SELF_HOSTED_MODEL: z.string().optional(),
  AI_PROVIDERS: list.pipe(z.array(z.enum([...KINDS, 'none']))).default([...KINDS]),
  AI_EFFORT: z.enum(['low', 'medium', 'high', 'default']).default('low'),
  SOLVE_TIMEOUT_MS: wholeNumber(100, SERVER_TIMEOUT_MS).default(SERVER_TIMEOUT_MS),
  READER_THREADS: wholeNumber(1, 64).default(Math.min(Math.max(availableParallelism() - 1, 1), 4)),
  READER_QUEUE: wholeNumber(0).optional(),
});

function configuredProviders(set: z.infer<typeof schema>): Configured[] {
  const providers: Configured[] = [];
  const effort = set.AI_EFFORT === 'default' ? null : set.AI_EFFORT;
  // OpenAI's address changed with no key given is how a server of one's own is usually named.
  const ownUrl =
    set.SELF_HOSTED_BASE_URL ?? (set.OPENAI_API_KEY === undefined ? set.OPENAI_BASE_URL : undefined);
  if (ownUrl !== undefined) {
    const model =
      set.SELF_HOSTED_MODEL ?? (set.SELF_HOSTED_BASE_URL === undefined ? set.OPENAI_MODEL : null) ?? null;
    const baseUrl = new URL(ownUrl).pathname === '/' ? new URL('/v1', ownUrl).href : ownUrl;
    providers.push({ kind: 'self-hosted', baseUrl, apiKey: set.SELF_HOSTED_API_KEY, model });
  }
  if (set.OPENAI_API_KEY !== undefined) {
    const { OPENAI_BASE_URL: baseUrl = 'https://api.openai.com/v1', OPENAI_MODEL: model = 'gpt-6.1-terra' } =
      set;
    providers.push({ kind: 'openai', apiKey: set.OPENAI_API_KEY, baseUrl, model, effort });
  }
  if (set.ANTHROPIC_API_KEY !== undefined) {
    const { ANTHROPIC_BASE_URL: baseUrl, ANTHROPIC_MODEL: model } = set;
    providers.push({ kind: 'anthropic', apiKey: set.ANTHROPIC_API_KEY, baseUrl, model, effort });
  }
  return providers;
}

export function readSolverSettings(environment: Environment): SolverSettings {
  const set = readEnvironment(schema, environment);
  const configured = configuredProviders(set);
  return {
    providers: set.AI_PROVIDERS.flatMap((kind) => configured.filter((provider) => provider.kind === kind)),
    timeoutMs: set.SOLVE_TIMEOUT_MS,
    readerThreads: set.READER_THREADS,
    readerQueue: set.READER_QUEUE,
  };
}
