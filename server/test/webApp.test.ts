import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { newFolder } from './support/files';
import { startTestServer } from './support/server';

const SCRIPT = `/_expo/static/js/web/index-${'0f'.repeat(16)}.js`;
const PAGE = '<!doctype html><title>App</title>';

const outside = newFolder();
const web = join(outside, 'web');
mkdirSync(join(web, SCRIPT, '..'), { recursive: true });
writeFileSync(join(outside, 'secret.txt'), 'secret');
for (const [path, text] of Object.entries({ 'index.html': PAGE, [SCRIPT]: 'start()' })) {
  writeFileSync(join(web, path), text);
  writeFileSync(join(web, `${path}.br`), brotliCompressSync(text));
  writeFileSync(join(web, `${path}.gz`), gzipSync(text));
}

const server = await startTestServer({
  WEB_DIR: web,
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.test/7',
  CORS_ORIGINS: 'http://localhost:8081/',
});
afterAll(() => server.close());
const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

describe('the web build', () => {
  it.each([
    ['br, gzip', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ])('is served for %s as %s, and a hashed file is cached for good', async (accepted, encoding) => {
    const response = await get(SCRIPT, { 'accept-encoding': accepted });
    expect(await response.text()).toBe('start()');
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': expect.stringContaining('javascript'),
      'cache-control': 'public, max-age=31536000, immutable',
      vary: expect.stringMatching(/accept-encoding/i),
    });
  });

  it.each(['/', '/calculator', '/solution/1234?from=history'])(
    'opens at %s, and is asked for afresh',
    async (path) => {
      const response = await get(path, { accept: 'text/html,*/*' });
      expect([response.status, await response.text()]).toEqual([200, PAGE]);
      expect(response.headers.get('cache-control')).toBe('no-cache');
    },
  );

  it.each(['/missing.js', '/..%2fsecret.txt', '/%00', '/_expo/'])('does not answer for %s', async (path) => {
    const response = await get(path);
    expect([400, 404]).toContain(response.status);
    expect(await response.json()).toHaveProperty('code');
  });

  it('may run only its own scripts, reach only its server and Sentry, and stay on plain http', async () => {
    const policy = (await get('/')).headers.get('content-security-policy');
    expect(policy).toContain("default-src 'self';");
    expect(policy).toContain("connect-src 'self' blob: data: https://sentry.example.test;");
    expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
  });
});

describe('the API', () => {
  it('is healthy, and never cached', async () => {
    const response = await get('/health');
    expect([await response.json(), response.headers.get('cache-control')]).toEqual([
      { status: 'ok' },
      'no-store',
    ]);
  });

  it('can be read by the listed origins alone', async () => {
    const allowed = async (origin: string) =>
      (await get('/config', { origin })).headers.get('access-control-allow-origin');
    expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await allowed('https://elsewhere.example.test')).toBeNull();
  });
});
