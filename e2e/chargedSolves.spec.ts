import { expect, expectAccessible, openApp, sample, test } from './support';
import { button } from './support/controls';
import {
  chooseFile,
  doubleTap,
  expectAnswer,
  expectHistory,
  historyRows,
  noteField,
  problemField,
  sendPhoto,
  solveTyped,
  subscribe,
  watchSolves,
} from './support/solveFlow';
import { storedKeys } from './support/storage';
import { chanceFrom } from './support/chance';

/** The server answers and charges, but the reply is held for good. Resolves once it has. */
function holdReply(page) {
  return new Promise((answered) =>
    page.route('**/solve', (route) => route.fetch().then(answered), { times: 1 }),
  );
}

test.beforeEach(({ page }) => openApp(page));

test('a reply that is cut again and again still comes on Retry', async ({ page }) => {
  const sent = watchSolves(page);
  await page.route('**/solve', (route) => route.fetch().then(() => route.abort()), { times: 4 });
  await solveTyped(page, '7x = 21');
  await doubleTap(page, button(page, 'Retry'));
  await expect.poll(() => sent).toHaveLength(4);
  await button(page, 'Retry').click();
  await expectAnswer(page, 'x equals 3');
  await expectHistory(page, ['7 x equals 21']);
});

test('a solve that was charged before Cancel arrives, and the badge says so', async ({ page }) => {
  const charged = holdReply(page);
  await sendPhoto(page);
  await charged;
  await button(page, 'Cancel').click();
  await expect(page.getByText('Solved, and saved to History.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Free solves left today: 0')).toBeVisible();
  await expectHistory(page, ['2 x plus 3 equals 11']);
});

test('a solve that was charged before the app closed arrives once, with its photo', async ({ page }) => {
  const charged = holdReply(page);
  await sendPhoto(page);
  await charged;
  await page.reload();
  await expect(page.getByText('Solved, and saved to History.')).toBeVisible();
  await button(page, 'Solve').click();
  await expect(page.getByRole('img', { name: 'Your photo of the problem' })).toBeVisible();
  await expectHistory(page, ['2 x plus 3 equals 11']);
  expect((await storedKeys(page)).filter((key) => key.startsWith('request.'))).toEqual([]);
});

test('after a garbled reply, another note costs nothing more', async ({ page }) => {
  await page.route('**/solve', (route) => route.fetch().then(() => route.fulfill({ body: '{"sta' })), {
    times: 1,
  });
  await sendPhoto(page);
  await button(page, 'Back to crop').click();
  await noteField(page).fill('solve for x');
  await button(page, 'Solve').click();
  await expectAnswer(page, 'x equals 4');
});

test('a retake is a free correction, which replaces the misread solve until Undo', async ({ page }) => {
  await sendPhoto(page);
  await expect(page.getByText(/2 free corrections left, until \d/)).toBeVisible();
  await button(page, 'Retake').click();
  await expect(page.getByText('This retake replaces the last solve.')).toBeVisible();
  await expectAccessible(page);
  await chooseFile(page, sample('handwritten-quadratic.jpg'));
  await button(page, 'Solve').click();
  await expect(page.getByText(/1 free correction left/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('It is back in History.')).toBeVisible();
  await expectHistory(page, ['2 x plus 3 equals 11', 'squared']);
});

test('a busy server is waited for, and the page says so', async ({ page }) => {
  const busy = { status: 503, headers: { 'retry-after': '2' }, json: { code: 'busy', message: 'Busy.' } };
  await page.route('**/solve', (route) => route.fulfill(busy), { times: 1 });
  await solveTyped(page, '7x = 21');
  await expect(page.getByText('The solver is busy. Waiting a moment')).toBeVisible();
  await expectAnswer(page, 'x equals 3');
});

test('a reported answer is solved again free, once, and its report holds the note', async ({ page }) => {
  await page.route('**/report', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await solveTyped(page, '7x = 21', 'solve for x');
  await button(page, 'Solve again').click();
  await button(page, 'Not now').click();

  const report = page.waitForRequest('**/report');
  await button(page, 'Report wrong').click();
  await button(page, 'Send report').click();
  expect((await report).postDataJSON()).toMatchObject({ note: 'solve for x' });
  await expect(page.getByText("Our server couldn't take it just now")).toBeVisible();
  await button(page, 'Solve again').click();

  await button(page, 'Report wrong').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Counts as a solve.')).toBeVisible();
  await button(page, 'Solve again').click();
  await expect(button(page, 'Not now')).toBeVisible();
});

const FAULTS = ['none', 'lost request', 'lost reply', 'lost reply', 'garbled', 'slow reply'];

for (const [plan, seed] of [
  ['free', 1],
  ['premium', 2],
] as const) {
  test(`through cuts, delays, cancels, reloads and double taps, a ${plan} student loses nothing`, async ({
    page,
  }) => {
    const pick = chanceFrom(seed);
    const answered = new Map<string, string>();
    let faults = FAULTS;
    if (plan === 'premium') await subscribe(page);
    await page.route('**/solve', async (route) => {
      const fault = pick(faults);
      if (fault === 'lost request') return route.abort();
      const response = await route.fetch();
      if (response.ok())
        answered.set(route.request().postDataJSON().requestId, (await response.json()).problemText);
      if (fault === 'lost reply') return route.abort();
      if (fault === 'slow reply') await new Promise((wake) => setTimeout(wake, 1000));
      return route.fulfill(fault === 'garbled' ? { body: '{"sta' } : { response });
    });
    const tapIfShown = (name) =>
      button(page, name)
        .dblclick({ timeout: 700 })
        .catch(() => undefined);
    const moves = [
      () => tapIfShown('Cancel'),
      () => tapIfShown('Retry'),
      () => page.reload(),
      () => page.goBack(),
    ];

    for (let round = 2; round < (plan === 'free' ? 6 : 10); round++) {
      await page.goto('/type');
      await problemField(page).fill(`${round}x = ${round * 3}`);
      await doubleTap(page, button(page, 'Solve'));
      await pick(moves)();
    }

    faults = ['none'];
    await page.goto('/history');
    const kept = async () => (await storedKeys(page)).flatMap((key) => /^solve\.(.*)/.exec(key)?.[1] ?? []);
    await expect(async () => expect(await kept()).toEqual([...answered.keys()].sort())).toPass({
      timeout: 20_000,
    });
    expect(new Set(answered.values()).size).toBe(answered.size);
    await doubleTap(page, historyRows(page).first());
    await expect(page.getByText('Solve deleted.')).toBeVisible();
    expect(await kept()).toHaveLength(answered.size - 1);
  });
}
