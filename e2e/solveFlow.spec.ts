import {
  expectAnswer,
  expectSolvesLeft,
  frameOf,
  noteField,
  photograph,
  problemField,
  solveTyped,
  watchSolves,
} from './support/solveFlow';
import { button } from './support/controls';
import { expect, expectAccessible, openApp, test } from './support';

/** Holds solve requests back until the returned function is called. */
async function holdSolves(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/solve', (route) => released.then(() => route.continue()));
  return release;
}

test.beforeEach(({ page }) => openApp(page));

test('a double tap on Solve sends one request and does not cancel it', async ({ page }) => {
  const sent = watchSolves(page);
  const release = await holdSolves(page);
  await photograph(page);
  await button(page, 'Solve').dblclick({ delay: 40 });
  await expect(page.getByRole('heading', { name: 'Solving…' })).toBeVisible();
  await expectAccessible(page);
  release();
  await expectAnswer(page, 'x equals 4');
  expect(sent).toHaveLength(1);
});

test('Cancel returns to the crop and its note', async ({ page }) => {
  await holdSolves(page);
  await photograph(page);
  await noteField(page).fill('solve for x');
  await button(page, 'Solve').click();
  await button(page, 'Cancel').click();
  await expect(noteField(page)).toHaveValue('solve for x');
  await expectSolvesLeft(page, 1);
});

test('after 45 s it offers Retry, which sends the same request again', async ({ page }) => {
  await page.clock.install();
  const sent = watchSolves(page);
  await page.route('**/solve', () => undefined, { times: 1 });
  await solveTyped(page, '2x + 3 = 11');
  await expect.poll(() => sent).toHaveLength(1);
  await page.clock.fastForward(45_000);
  await expect(page.getByText('Solving took too long.')).toBeVisible();
  await button(page, 'Retry').click();
  await expectAnswer(page, 'x equals 4');
  expect(sent).toEqual([sent[0], sent[0]]);
});

test('a reply that is lost on the way back is fetched again by itself, and charged once', async ({
  page,
}) => {
  await page.route('**/solve', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await solveTyped(page, '2x + 3 = 11');
  await expectAnswer(page, 'x equals 4');
  await expectSolvesLeft(page, 0);
});

test('a malformed reply is a failure, and is not retried', async ({ page }) => {
  const sent = watchSolves(page);
  await page.route('**/solve', (route) => route.fulfill({ json: { status: 'done', finalAnswer: 7 } }));
  await solveTyped(page, '2x + 3 = 11');
  await expect(page.getByText('Something went wrong, try again.')).toBeVisible();
  expect(sent).toHaveLength(1);
});

test("a solve that is left with the browser's Back still reaches History", async ({ page }) => {
  const release = await holdSolves(page);
  await solveTyped(page, '2x + 3 = 11');
  await expect(page).toHaveURL('/solving');
  await page.goBack();
  await expect(problemField(page)).toHaveValue('2x + 3 = 11');
  await page.goBack();
  await page.getByRole('tab', { name: 'History' }).click();
  release();
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(1);
});

test('a misreading is corrected free, and keeps its photo', async ({ page }) => {
  await photograph(page);
  await button(page, 'Solve').click();
  await button(page, 'Misread? Edit').click();
  await expect(page.getByText('This correction is free.')).toBeVisible();
  await problemField(page).fill('2x + 3 = 17');
  await expectAccessible(page);
  await button(page, 'Solve').click();
  await expectAnswer(page, 'x equals 7');

  await page.reload();
  await expectAnswer(page, 'x equals 7');
  await expect(page.getByRole('img', { name: 'Your photo of the problem' })).toBeVisible();
  await page.goto('/history');
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(1);
});

test('the maths keys type at the caret, with a typeset preview', async ({ page }) => {
  await button(page, 'Type a problem').click();
  await page.keyboard.type('=3');
  await page.keyboard.press('Home');
  for (const key of ['Square root', 'x', 'Plus']) await button(page, key).click();
  await page.keyboard.type('1');
  await expect(problemField(page)).toHaveValue('√(x+1)=3');
  await expect(page.getByTestId('preview').getByRole('img').first()).toHaveAccessibleName(
    /square root of x plus 1/,
  );
  await page.keyboard.press('Control+Enter');
  await expectAnswer(page, 'x equals 8');
});

test('a problem that cannot be solved says why, and costs nothing', async ({ page }) => {
  await solveTyped(page, '(x+1)^9999 = 5x');
  await expect(page.getByText("Can't solve this one.")).toBeVisible();
  await button(page, 'Edit').click();
  await expect(problemField(page)).toHaveValue('(x+1)^9999 = 5x');
  await expectSolvesLeft(page, 1);
});

test('lines of working are checked, and the first slip is marked', async ({ page }) => {
  await solveTyped(page, '3(x - 2) = 9\n3x - 2 = 9\n3x = 11', 'check my work');
  await expect(page.getByText('Your work has a slip. See step 2.')).toBeInViewport();
  await expectAnswer(page, 'x equals 5');
  await expectAccessible(page);
});

test('of several problems, the student picks one before anything is charged', async ({ page }) => {
  await solveTyped(page, '1) 2x = 8\n2) 3x = 15');
  await page.getByRole('group', { name: '3x = 15' }).getByRole('button', { name: 'Solve' }).click();
  await expectAnswer(page, 'x equals 5');
});

test('another method is worked on the device, offline', async ({ page, context }) => {
  await solveTyped(page, 'x^2 - 5x + 6 = 0');
  await expect(page.getByTestId('figure')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: /formula/i }).click();
  await expect(page.getByRole('list')).toContainText(/formula/i);
  await expectAnswer(page, /x equals 2.*x equals 3/);
});

test('the answer is copied, reported and opened in the calculator', async ({ page }) => {
  await solveTyped(page, '4x = 3');
  await button(page, 'Copy answer').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('x = 3/4');

  const reply = page.waitForResponse('**/report');
  await button(page, 'Report wrong').click();
  await button(page, 'Send report').click();
  expect((await reply).status()).toBe(204);
  await expect(button(page, 'Reported')).toBeDisabled();

  await button(page, 'Open in calculator').click();
  await expect(page.getByRole('tab', { name: 'Calculator', selected: true })).toBeVisible();
  await expect(page.getByRole('img', { name: /0\.75/ })).toBeVisible();
});

test('on a small phone the answer shows at once, and the sheet drags down to the graph', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await solveTyped(page, 'x + y = 5\nx - y = 1');
  await expectAnswer(page, /x equals 3.*y equals 2/);
  const bar = button(page, 'Raise or lower the steps');
  const figure = await page.getByTestId('figure').boundingBox();
  const barTop = async () => (await bar.boundingBox()).y;
  await expect.poll(barTop).toBeLessThan(figure.y + figure.height);
  await bar.hover();
  await page.mouse.down();
  await page.mouse.move(160, 560, { steps: 5 });
  await page.mouse.up();
  await expect.poll(barTop).toBeGreaterThanOrEqual(figure.y + figure.height);
});

test('every page of the flow survives a reload, and Back leads to the camera', async ({ page }) => {
  await holdSolves(page);
  await photograph(page);
  await noteField(page).fill('solve for x');
  const frame = await frameOf(page).boundingBox();
  await page.reload();
  await button(page, 'Solve').click();
  await expect(page).toHaveURL('/solving');
  await page.reload();
  await expect(noteField(page)).toHaveValue('solve for x');
  expect(await frameOf(page).boundingBox()).toEqual(frame);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await button(page, 'Back').click();
  await expect(button(page, 'Take photo')).toBeVisible();

  await button(page, 'Type a problem').click();
  await problemField(page).fill('2x + 3 = 11');
  await expect(page.getByTestId('preview')).toBeVisible();
  await page.reload();
  await button(page, 'Solve').click();
  await expectAnswer(page, 'x equals 4');
  await page.goBack();
  await expect(button(page, 'Take photo')).toBeVisible();

  await page.goto('/solution/unknown');
  await expect(page.getByText("This solve isn't in History")).toBeVisible();
  await page.goto('/no-such-page');
  await expect(button(page, 'Take photo')).toBeVisible();
});

test('a page whose code could not be fetched offers Retry', async ({ page }) => {
  await page.route('**/laterPages-*', (route) => route.abort());
  await page.goto('/type');
  await expect(page.getByText('No connection.')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(problemField(page)).toBeVisible();
});

test('it solves where the browser withholds secure-only features, as over plain HTTP', async ({ page }) => {
  await page.addInitScript(() => {
    delete Crypto.prototype.randomUUID;
    delete Navigator.prototype.mediaDevices;
  });
  await page.reload();
  await expect(page.getByText('No camera to use')).toBeVisible();
  await solveTyped(page, '2x + 3 = 11');
  await expectAnswer(page, 'x equals 4');
});

test('on a small phone the filled-in quadratic formula fits its card', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await solveTyped(page, '3x^2 - 14x - 25 = 0', 'quadratic formula');
  const formula = page.getByRole('listitem').first().locator('[role=img]').last();
  await expect(formula).toContainText('25');
  const hiddenWidth = () =>
    formula
      .locator('div')
      .evaluateAll((parts) => Math.max(...parts.map((part) => part.scrollWidth - part.clientWidth)));
  await expect.poll(hiddenWidth).toBeLessThan(2);
  await expect(formula).not.toContainText('…');
});
