import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildServer } from '../../scripts/buildServer';
import { ROOT } from '../../scripts/run';
import { startServer } from '../../scripts/startServer';
import { signUp, studentOf } from './support/client';
import { EQUATION_FILE, newFolder } from './support/files';
import { pageOf } from './support/page';
import { startProvider } from './support/providers';

// Laid out as an installed package is: the bundle beside third-party packages, away from the source.
const installed = newFolder();
symlinkSync(join(ROOT, 'node_modules'), join(installed, 'node_modules'));
writeFileSync(join(installed, 'package.json'), '{"type":"module"}');
await buildServer(join(installed, 'dist'));
const main = join(installed, 'dist/server/main.js');

/** With no setting but those given. */
async function runCommand(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, [main, ...args], { env });
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}
const cli = (...args: string[]) => runCommand(args, {});

const provider = await startProvider();
afterAll(provider.close);
beforeEach(() => provider.reset());

async function batch(kind: string, lines: string, folder = newFolder()) {
  writeFileSync(join(folder, 'lines.jsonl'), lines);
  const { stdout } = await cli('batch', kind, join(folder, 'lines.jsonl'));
  return stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}

describe('calc', () => {
  it.each([
    [['2+3×4^2'], '50', 0],
    [['-1/2', '+', '1/4', '--fraction'], '-1/4', 0],
    [['--rad', 'cos(π)'], '-1', 0],
    [['tan(90)'], 'Undefined', 1],
  ])('%j prints %s', async (args, shown, code) => {
    expect(await cli('calc', ...args)).toMatchObject({ stdout: `${shown}\n`, code });
  });
});

describe('solve', () => {
  it('prints the steps for a photo', async () => {
    expect((await cli('solve', EQUATION_FILE)).stdout).toMatch(
      /2x \+ 3 = 11\n\n1\. .*\nAnswer: x = 4 \(checked\)\n$/s,
    );
  });

  it('lists the problems on a page, and solves the one that is chosen', async () => {
    const file = join(newFolder(), 'page.jpg');
    writeFileSync(file, await pageOf(['2x + 3 = 11', '5y - 7 = 18']));
    const [listed, second, third] = await Promise.all(
      [[], ['--problem', '2'], ['--problem', '3']].map((choice) => cli('solve', file, ...choice)),
    );
    expect(listed).toMatchObject({ code: 1, stderr: expect.stringMatching(/--problem 2 .*5y - 7 = 18\n$/) });
    expect(second).toMatchObject({ code: 0, stdout: expect.stringContaining('Answer: y = 5 (checked)') });
    expect(third).toMatchObject({ code: 2, stderr: 'There is no problem 3: 2 were found.\n' });
  });

  it('uses a configured provider', async () => {
    const { stdout } = await runCommand(
      ['solve', '--text', '2x + 3 = 11', '--json'],
      provider.settings.openai,
    );
    expect(JSON.parse(stdout)).toMatchObject({ source: 'ai', finalAnswer: 'x = 4' });
  });

  it.each([
    [['missing.jpg'], 'there is no such file'],
    [[main], 'not a JPEG'],
    [['--txet', 'x = 1'], 'unknown option'],
    [['--text', 'x = 1', '--problem', '0'], 'whole number from 1'],
    [[], 'either a photo or a problem'],
  ])('%j names what is wrong', async (args, cause) => {
    expect(await cli('solve', ...args)).toMatchObject({ code: 2, stderr: expect.stringContaining(cause) });
  });
});

describe('batch', () => {
  it('reads a file with a BOM, CRLF and blank lines, and goes on after a bad line', async () => {
    const lines = [
      '\ufeff{"id":"a","expr":"1/4"}',
      '',
      '{"id":',
      '{"id":3}',
      ' {"id":4,"expr":"sin(30)","angle":"DEG"}',
      '',
    ];
    expect(await batch('calc', lines.join('\r\n'))).toMatchObject([
      { id: 'a', decimal: '0.25', fraction: '1/4', ms: expect.any(Number) },
      { id: null, decimal: null, error: 'Line 3: not a JSON object' },
      { id: 3, error: 'Line 4: "expr" must be text' },
      { id: 4, decimal: '0.5' },
    ]);
  });

  it("solves text, and photos from the file's folder, large and sideways ones too", async () => {
    const folder = newFolder();
    copyFileSync(EQUATION_FILE, join(folder, 'a.jpg'));
    await sharp(EQUATION_FILE)
      .resize(4000)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .toFile(join(folder, 'b.jpg'));
    const lines = [
      { problem: '2x + 3 = 11' },
      { file: 'a.jpg', note: null },
      { file: 'b.jpg' },
      { file: 'c.jpg' },
      { problem: '(' },
    ];
    const done = { status: 'done', problemText: '2x + 3 = 11', finalAnswer: 'x = 4', checked: 'answer' };
    const failed = { status: 'failed', finalAnswer: null, steps: [], drafts: [], problems: [] };
    const answers = await batch('solve', lines.map((line) => JSON.stringify(line)).join('\n'), folder);
    expect(answers).toMatchObject([done, done, done, failed, failed]);
  });

  it('checks answers', async () => {
    const lines = ['x = 4', 'x = 5', '?'].map((answer) => JSON.stringify({ problem: '2x + 3 = 11', answer }));
    expect((await batch('check', lines.join('\n'))).map(({ verdict }) => verdict)).toEqual([
      'right',
      'wrong',
      'unknown',
    ]);
  });
});

describe('serve', () => {
  const settings = { DATA_DIR: join(newFolder(), 'made', 'as needed'), ...provider.settings.anthropic };
  const whenAsked = () => vi.waitFor(() => expect(provider.calls).toHaveLength(1), { timeout: 20_000 });

  async function serve() {
    const server = await startServer(settings, { main });
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
  }

  it('says who solves, keeps a second server off its folder even while paused, and lets the operator read reports meanwhile', async () => {
    const server = await serve();
    expect(server.output).toContain(
      'Solving with Anthropic (claude-sonnet-5-5), then the built-in reader and solver.',
    );
    const student = await signUp(server.url);
    await student.call('POST', '/report', {
      problemText: '2x = 8\u001b[2J',
      finalAnswer: 'x = 5',
      source: 'ai',
    });
    process.kill(server.pid, 'SIGSTOP');
    const [second, reports] = await Promise.all(
      ['serve', 'reports'].map((command) => runCommand([command], { ...settings, PORT: '0' })),
    );
    process.kill(server.pid, 'SIGCONT');
    expect(second).toMatchObject({
      code: 2,
      stderr: expect.stringContaining('Another server is using the database'),
    });
    expect(reports.stdout).toMatch(/^\d{4}-\d\d-\d\d {2}ai {2}2x = 8 \[2J {2}→ {2}x = 5\n$/);
    await server.stop();
  });

  it('charges nothing for a solve cut off by kill -9, and keeps what was charged', async () => {
    const first = await serve();
    const [charged, cutOff] = [await signUp(first.url), await signUp(first.url)];
    await charged.solve();
    provider.reset();
    provider.script = ['hang'];
    const lost = expect(cutOff.solve()).rejects.toThrow();
    await whenAsked();
    await first.stop('SIGKILL');
    await lost;

    const second = await serve();
    expect((await studentOf(charged.token, second.url).solve()).status).toBe(402);
    expect((await studentOf(cutOff.token, second.url).solve()).status).toBe(200);
    await second.stop();
  });

  it('finishes the solve under way when told to stop, and does not wait for an unused connection', async () => {
    const server = await serve();
    const unused = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
    await once(unused, 'connect');
    provider.usual = { analysis: {}, after: 500 };
    const underWay = (await signUp(server.url)).solve();
    await whenAsked();
    expect(await Promise.all([underWay, server.stop()])).toMatchObject([{ status: 200 }, 0]);
  });
});
