import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { signUp } from './support/client';
import { EQUATION_PHOTO } from './support/files';
import { pageOf } from './support/page';
import { startProvider } from './support/providers';
import { startSolver } from './support/solver';

const PROBLEMS = ['2x + 3 = 11', '5y - 7 = 18', '4(a + 1) = 20'];
const page = await pageOf(PROBLEMS);
// Only now: the server turns off sharp's SVG, which draws the page.
const { startTestServer } = await import('./support/server');
const server = await startTestServer({ TEST_STORE: '1', READER_THREADS: '1' });
const { solver, quotas } = server.services;
afterAll(() => server.close());
afterEach(() => void vi.restoreAllMocks());

describe('one student cannot stall the rest', () => {
  it('with no solve left, they are refused before their picture is decoded', async () => {
    const png = await sharp(EQUATION_PHOTO).resize(300).png().toBuffer();
    const cutShort = { imageBase64: png.subarray(0, png.length / 2).toString('base64') };
    const student = await signUp(server.url);
    const replies = [await student.solve(cutShort), await student.solve(), await student.solve(cutShort)];
    expect(replies.map(({ status }) => status)).toEqual([400, 200, 402]);
  });

  it("however many photos they send, another's waits for one of them", async () => {
    const [eager, other] = [await signUp(server.url), await signUp(server.url)];
    await eager.buyTestPlan();
    const solve = solver.solve.bind(solver);
    const arrived: (() => void)[] = [];
    const answered: string[] = [];
    vi.spyOn(solver, 'solve').mockImplementation(async (problem, occasion) => {
      await new Promise<void>((resolve) => arrived.push(resolve));
      return solve(problem, occasion).finally(() => answered.push(problem.note));
    });
    const photo = { imageBase64: EQUATION_PHOTO.toString('base64') };
    const flood = Array.from({ length: 6 }, () => eager.solve(photo));
    await vi.waitFor(() => expect(arrived).toHaveLength(6), { timeout: 30_000 });
    const last = other.solve({ ...photo, note: 'solve' });
    await vi.waitFor(() => expect(arrived).toHaveLength(7), { timeout: 30_000 });
    for (const letIn of arrived) letIn();

    expect((await Promise.all([...flood, last])).map(({ status }) => status)).toEqual(Array(7).fill(200));
    expect(answered.indexOf('solve')).toBe(1);
  });
});

it('gives back a reservation that the database could not, once it can', async () => {
  const reserve = quotas.reserve.bind(quotas);
  vi.spyOn(quotas, 'reserve').mockImplementationOnce(async (...given) => {
    const reservation = await reserve(...given);
    const down = new Error('The database is restarting.');
    vi.spyOn(reservation, 'charge').mockRejectedValueOnce(down);
    vi.spyOn(reservation, 'release').mockRejectedValueOnce(down).mockRejectedValueOnce(down);
    return reservation;
  });
  const student = await signUp(server.url);
  expect([(await student.solve()).status, (await student.solve()).status]).toEqual([500, 200]);
});

it('logs a fault in the engine once, without its input, and does not call the problem unsolvable', async () => {
  const solve = solver.solve.bind(solver);
  vi.spyOn(solver, 'solve').mockImplementationOnce((problem, occasion) =>
    solve({ text: { problem }, note: problem.note }, occasion),
  );
  const student = await signUp(server.url);
  const before = server.logged.length;
  expect(await student.solve({ problemText: '271828x = 1', note: 'Zebedee' })).toMatchObject({
    status: 500,
    body: { code: 'internal' },
  });
  const lines = server.logged.slice(before);
  expect(lines.map((line) => JSON.parse(line)).filter(({ level }) => level === 'error')).toMatchObject([
    {
      msg: 'solving failed',
      err: { type: 'TypeError', frames: expect.arrayContaining([expect.any(String)]) },
    },
  ]);
  expect(lines.join()).not.toMatch(/271828|Zebedee/);
  expect((await student.quota()).used).toBe(0);
});

describe('a page of problems', () => {
  const listed = {
    status: 'unreadable',
    drafts: PROBLEMS,
    problems: PROBLEMS.map((text) => ({ text, box: { y: expect.any(Number) } })),
  };

  it('is listed with its boxes, at no cost', async () => {
    const student = await signUp(server.url);
    expect(await student.solve({ imageBase64: page.toString('base64') })).toMatchObject({
      status: 422,
      body: listed,
    });
    expect((await student.quota()).used).toBe(0);
  });

  it('is listed the same behind a provider, whose own list stands where the reader sees no page', async () => {
    const provider = await startProvider();
    provider.usual = { analysis: { status: 'several', lines: ['x = 1', 'y = 2'] } };
    const behind = await startSolver(provider.settings.openai);
    const replies = await Promise.all(
      [page, EQUATION_PHOTO].map((photo) => behind.solve({ photo, note: '' })),
    );
    await behind.close().finally(provider.close);
    expect(replies).toMatchObject([listed, { status: 'unreadable', drafts: ['x = 1', 'y = 2'] }]);
  });
});
