import type { SolverSettings } from '../settings/solver';
import type { Provider } from './provider';

/** Loads only the packages of the providers that are set up. */
export function loadProviders(providers: SolverSettings['providers']): Promise<Provider[]> {
  return Promise.all(
    providers.map(async (provider) => {
      if (provider.kind === 'self-hosted') return (await import('./selfHosted')).selfHosted(provider);
      if (provider.kind === 'openai') return (await import('./openAi')).openAi(provider);
      return (await import('./anthropic')).anthropic(provider);
    }),
  );
}
