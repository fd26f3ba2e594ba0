import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { test as base, expect, openApp } from './support';
import { startServer } from '../scripts/startServer';
import { button, tab } from './support/controls';
import { sendPhoto } from './support/solveFlow';

const NOTE = 'my-private-note';

interface Receiver {
  dsn: string;
  /** Each request whole: its address, headers and body. */
  received: string[];
  down: boolean;
  dropped: number;
}

/** A loopback stand-in for Sentry, and a server whose content security policy lets the app reach it. */
const test = base.extend<object, { sentry: Receiver }>({
  sentry: [
    async ({}, provide) => {
      const receiver: Receiver = { dsn: '', received: [], down: false, dropped: 0 };
      const server = createServer(async (request, response) => {
        if (receiver.down) {
          receiver.dropped += 1;
          return request.destroy();
        }
        receiver.received.push([request.url, request.rawHeaders.join(), await text(request)].join('\n'));
        response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
      }).listen(0, '127.0.0.1');
      await once(server, 'listening');
      receiver.dsn = `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`;
      await provide(receiver);
      server.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],
  serverUrl: [
    async ({ sentry }, provide) => {
      const server = await startServer({ EXPO_PUBLIC_SENTRY_DSN: sentry.dsn });
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

test.beforeEach(({ sentry }) => void Object.assign(sentry, { received: [], down: false, dropped: 0 }));

const sentryListening = (page: Page) =>
  expect.poll(() => page.evaluate(() => Boolean(window.onerror))).toBe(true);

/** A DSN is set at build time. Filling it into the built app saves a second build. */
async function openAppWithDsn(page: Page, dsn: string) {
  await page.route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replace(/sentryDsn\\?":\\?"/, `$&${dsn}`),
    });
  });
  await openApp(page);
  await sentryListening(page);
}

const eventsIn = ({ received }: Receiver) =>
  received.map((request) => JSON.parse(request.split('\n').at(-1)));

async function failASolve(page: Page) {
  await page.route('**/solve', (route) =>
    route.fulfill({
      status: 502,
      json: { status: 'failed', reason: 'provider', message: NOTE, problemText: '2x + 3' },
    }),
  );
  const sent = page.waitForRequest('**/solve');
  await sendPhoto(page, NOTE);
  await expect(button(page, 'Retry')).toBeVisible();
  return sent;
}

test('a failed solve and unhandled errors are reported, with no photo, note, problem or token', async ({
  page,
  sentry,
}) => {
  await openAppWithDsn(page, sentry.dsn);
  const solve = await failASolve(page);
  const faults = `console.log('${NOTE}'); Promise.reject({ note: '${NOTE}' }); BigInt('2x + 3 ${NOTE}');`;
  await page.route('**/faults.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: faults }),
  );
  await page.addScriptTag({ url: '/faults.js' });

  await expect.poll(() => sentry.received).toHaveLength(3);
  const events = eventsIn(sentry);
  expect(events[0]).toMatchObject({
    tags: { reason: 'provider' },
    exception: { values: [{ type: 'SolveFailed' }] },
  });
  expect(events.map(({ exception }) => exception.values[0].type)).toContain('SyntaxError');
  const secrets = [
    NOTE,
    '2x + 3',
    solve.postDataJSON().imageBase64.slice(0, 40),
    solve.headers().authorization.slice(7),
  ];
  for (const secret of secrets) expect(sentry.received.join()).not.toContain(secret);
});

test('when Sentry is unreachable the report is dropped, and the app carries on', async ({ page, sentry }) => {
  sentry.down = true;
  await openAppWithDsn(page, sentry.dsn);
  await failASolve(page);
  await expect.poll(() => sentry.dropped).toBeGreaterThan(0);

  sentry.down = false;
  await page.goto('/');
  await sentryListening(page);
  await page.evaluate(() => void setTimeout(() => new Array(-1)));
  await expect
    .poll(() => eventsIn(sentry).map(({ exception }) => exception.values[0].type))
    .toEqual(['RangeError']);
});

test('a screen that throws shows a way back, and is reported', async ({ page, sentry }) => {
  await openAppWithDsn(page, sentry.dsn);
  await tab(page, 'Study').click();
  // A quiz shuffles its questions as it is first drawn.
  await page.evaluate(() => {
    const sort = Array.prototype.sort;
    Array.prototype.sort = function (order) {
      if (this[0]?.question) throw new EvalError();
      return sort.call(this, order);
    };
  });
  await button(page, /^Order of operations quiz/).click();
  await expect(page.getByText('This screen ran into a problem.')).toBeVisible();
  await expect.poll(() => sentry.received.join()).toContain('EvalError');
  await button(page, 'Go back').click();
  await expect(page.getByRole('heading', { name: 'Quizzes' })).toBeVisible();
});

test('with no DSN, Sentry is not even loaded', async ({ page }) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await openApp(page);
  await failASolve(page);
  expect(requests.filter((url) => /sentry|crashReports/i.test(url))).toEqual([]);
  expect(await page.evaluate(() => '__SENTRY__' in window)).toBe(false);
});
