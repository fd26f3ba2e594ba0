import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { readServerSettings } from '../src/settings/server';

const providersFor = (environment: Record<string, string>) =>
  readServerSettings(environment).solver.providers;

describe('the settings', () => {
  it('are safe by default, and an empty one counts as unset', () => {
    expect(readServerSettings({ PORT: '', OPENAI_API_KEY: ' ' })).toMatchObject({
      host: '127.0.0.1',
      port: 8080,
      trustedProxies: [],
      corsOrigins: [],
      stores: { testStore: false, apple: null, google: null },
      solver: { providers: [], timeoutMs: 40_000 },
    });
  });

  it.each([
    ['PORT', 'eighty'],
    ['TEST_STORE', 'maybe'],
    ['TRUST_PROXY', 'true'],
    ['DATABASE_URL', 'mysql://user:hunter2@db/app'],
    ['OPENAI_BASE_URL', 'localhost:11434'],
    ['AI_PROVIDERS', 'gemini'],
    ['SOLVE_TIMEOUT_MS', '60000'],
    ['CORS_ORIGINS', '*'],
    ['GOOGLE_KEY_FILE', 'missing.json'],
  ])('name %s when it is %s, without quoting it', (name, value) => {
    expect(() => readServerSettings({ [name]: value })).toThrow(`${name}: `);
    expect(() => readServerSettings({ [name]: value })).not.toThrow(value);
  });

  it("ask for the rest of a store's settings", () => {
    expect(() => readServerSettings({ APPLE_BUNDLE_ID: 'org.example.algebra' })).toThrow(
      'APPLE_KEY_FILE: must be set',
    );
  });

  it('order and choose the providers', () => {
    const keys = { OPENAI_API_KEY: 'a', ANTHROPIC_API_KEY: 'b' };
    const kinds = (AI_PROVIDERS: string) => providersFor({ ...keys, AI_PROVIDERS }).map(({ kind }) => kind);
    expect(['', 'anthropic, openai', 'none'].map(kinds)).toEqual([
      ['openai', 'anthropic'],
      ['anthropic', 'openai'],
      [],
    ]);
  });

  it("take OpenAI's base URL with no key for a server of one's own", () => {
    expect(providersFor({ OPENAI_BASE_URL: 'http://localhost:11434', OPENAI_MODEL: 'vision' })).toMatchObject(
      [{ kind: 'self-hosted', baseUrl: 'http://localhost:11434/v1', model: 'vision' }],
    );
  });

  it('keep the data out of node_modules', () => {
    const cwd = vi.spyOn(process, 'cwd').mockReturnValue('/srv/school/node_modules/algebra-photo-solver');
    onTestFinished(() => cwd.mockRestore());
    expect(readServerSettings({}).database.dataDir).toBe('/srv/school/.data');
  });
});
