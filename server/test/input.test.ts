import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { signUp } from './support/client';
import { EQUATION_PHOTO } from './support/files';
import { startProvider, type Act } from './support/providers';
import { startTestServer } from './support/server';

const provider = await startProvider();
const server = await startTestServer({ ...provider.settings.anthropic, TEST_STORE: '1' });
afterAll(() => server.close().finally(provider.close));
beforeEach(() => provider.reset());

const blank = (width: number, height: number, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });
const photoSent = () =>
  Buffer.from(JSON.parse(provider.calls[0].body).messages[0].content[0].source.data, 'base64');

describe('a bad image', async () => {
  const enormous = await blank(8, 8).jpeg().toBuffer();
  enormous.fill(0xee, enormous.indexOf('ffc0', 'hex') + 5, enormous.indexOf('ffc0', 'hex') + 9);

  it.each([
    ['that is not base64', 'not base64!', 400, 'not base64'],
    ['with a data: prefix', 'data:image/jpeg;base64,AAAA', 400, '"data:" prefix'],
    ['that is padding alone', '====', 400, 'not a JPEG'],
    ['that is text', btoa('2x + 3 = 11'), 400, 'not a JPEG'],
    [
      'that is an SVG',
      btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      400,
      'not a JPEG',
    ],
    [
      'that is cut short',
      EQUATION_PHOTO.subarray(0, EQUATION_PHOTO.length / 2).toString('base64'),
      400,
      'cut short',
    ],
    ['that claims billions of pixels', enormous.toString('base64'), 413, '61166×61166 pixels'],
    ['in an oversized body', 'A'.repeat(5_000_000), 413, '1 MB'],
  ])('%s is refused with the cause, at no cost', async (_name, imageBase64, status, cause) => {
    const student = await signUp(server.url);
    expect(await student.solve({ imageBase64 })).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause) },
    });
    expect(provider.calls).toEqual([]);
    expect((await student.quota()).used).toBe(0);
  });
});

describe('a photo goes to the provider', () => {
  const upload = async (photo: Buffer) =>
    (await signUp(server.url)).solve({ imageBase64: photo.toString('base64') });

  it('upright, within 1600 px and with no tags', async () => {
    await upload(await blank(3200, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer());
    const { width, height, exif } = await sharp(photoSent()).metadata();
    expect({ width, height, exif }).toEqual({ width: 500, height: 1600, exif: undefined });
  });

  it.each(['png', 'webp'] as const)('as a JPEG on white when it was a transparent %s', async (format) => {
    await upload(await blank(300, 200, '#00000000').toFormat(format).toBuffer());
    expect((await sharp(photoSent()).metadata()).format).toBe('jpeg');
    expect((await sharp(photoSent()).stats()).channels[0].min).toBeGreaterThan(250);
  });

  it.each([0, 1, 2])(
    'byte for byte when it is fit to send, with %i spare bytes for base64 to pad',
    async (spare) => {
      const jpeg = await blank(900, 600).jpeg().toBuffer();
      const photo = Buffer.concat([jpeg, randomBytes(300_000 + spare), jpeg.subarray(-2)]);
      const imageBase64 = photo.toString('base64').replace(/.{76}/g, '$&\r\n');
      await (await signUp(server.url)).solve({ imageBase64, note: 'résolvez ± π' });
      expect(photoSent().equals(photo)).toBe(true);
    },
  );

  it('at exactly 1 MB', async () => {
    const padding = Buffer.alloc(1024 * 1024 - EQUATION_PHOTO.length);
    expect((await upload(Buffer.concat([EQUATION_PHOTO, padding]))).status).toBe(200);
  });
});

it.each([
  ['application/json', '{"requestId":'],
  ['application/json', '{"__proto__":{"note":"x"}}'],
  ['application/json', '[]'],
  ['application/json', 'null'],
  ['application/json', ''],
  ['text/plain', '2x + 3 = 11'],
  ['image/jpeg', 'bytes'],
])('a %s body of %j gets a 400 with a code', async (type, body) => {
  const headers = { authorization: `Bearer ${(await signUp(server.url)).token}`, 'content-type': type };
  const response = await fetch(`${server.url}/solve`, { method: 'POST', headers, body });
  expect([response.status, await response.json()]).toMatchObject([400, { code: 'bad_request' }]);
});

it('takes a body with a byte order mark and escaped slashes, as some clients write it', async () => {
  const headers = {
    authorization: `Bearer ${(await signUp(server.url)).token}`,
    'content-type': 'application/json; charset=utf-8',
  };
  const json = JSON.stringify({ requestId: randomUUID(), imageBase64: EQUATION_PHOTO.toString('base64') });
  const body = `\ufeff${json.replaceAll('/', '\\/')}`;
  expect((await fetch(`${server.url}/solve`, { method: 'POST', headers, body })).status).toBe(200);
});

it('leaves no trace of a photo, note, problem, token or address in the log or the data folder', async () => {
  const student = await signUp(server.url);
  await student.buyTestPlan();
  const [note, problemText, imageBase64] = [
    'my-name-is-Zebedee',
    '271828x = 314159',
    EQUATION_PHOTO.toString('base64'),
  ];
  const acts: Act[] = [{ analysis: {} }, { status: 500 }, 'reset', 'broken-json', { text: note }];
  for (const act of acts) {
    provider.usual = act;
    await student.solve({ imageBase64, note });
    await student.solve({ problemText, note });
  }
  await student.solve({ imageBase64, note: note.repeat(30) });
  await student.call('GET', `/quota?note=${note}`);
  await student.call('GET', `/${note}/%zz`);
  const reportId = randomUUID();
  await student.call('POST', '/report', {
    reportId,
    problemText: 'a report that is kept',
    finalAnswer: 'x\0',
  });

  const { dataDir } = server.services.settings.database;
  const files = readdirSync(dataDir, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  const kept = Buffer.concat([
    Buffer.from(server.logged.join()),
    ...files.map((file) => readFileSync(join(file.parentPath, file.name))),
  ]);
  expect(['provider failed', 'a report that is kept'].filter((text) => !kept.includes(text))).toEqual([]);
  const secrets = [
    note,
    '271828x',
    student.token,
    'anthropic-test-key',
    imageBase64.slice(2000, 2040),
    EQUATION_PHOTO.subarray(2000, 2040),
  ];
  expect(secrets.filter((secret) => kept.includes(secret))).toEqual([]);
  expect(server.logged.join()).not.toContain('127.0.0.1');
});
