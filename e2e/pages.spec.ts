import { expect, expectAccessible, openApp, test } from './support';
import { button } from './support/controls';
import {
  chooseFile,
  doubleTap,
  expectAnswer,
  expectHistory,
  frameOf,
  noteField,
  photograph,
  sendPhoto,
  solvePhoto,
  solveTyped,
  watchSolves,
} from './support/solveFlow';

const PROBLEMS = ['2x + 3 = 11', '5x − 4 = 21', '7x + 2 = 44'];

/** A worksheet with more pixels than the app ever sends. */
async function worksheet(page) {
  const base64 = await page.evaluate((problems) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 3200 });
    const pen = canvas.getContext('2d');
    pen.fillStyle = '#f4f2ec';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(pen, { fillStyle: '#222', font: '90px serif' });
    pen.fillText('Solve each equation.', 300, 500);
    problems.forEach((problem, at) => pen.fillText(`${at + 1})   ${problem}`, 300, 850 + 400 * at));
    return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
  }, PROBLEMS);
  return { name: 'worksheet.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

const replyOnce = (page, json) =>
  page.route('**/solve', (route) => route.fulfill({ status: 422, json }), { times: 1 });

test.beforeEach(({ page }) => openApp(page));

test('one photo of a worksheet leads to all of its answers', async ({ page }) => {
  await chooseFile(page, await worksheet(page));
  await button(page, 'Solve').click();
  await expect(page.getByTestId('problem-box')).toHaveCount(3);
  await expectAccessible(page);
  await doubleTap(page, page.getByTestId('problem-box').nth(1));
  await expectAnswer(page, 'x equals 5');

  await button(page, 'Next problem').click();
  await button(page, 'Subscribe').click();
  await button(page, 'Next problem').click();
  await expectAnswer(page, 'x equals 6');
  await button(page, 'Back').click();
  await page.reload();
  await expect(page.getByTestId('tick')).toHaveCount(2);
  await button(page, /^Problem 1,/).click();
  await expectAnswer(page, 'x equals 4');
  await expect(button(page, 'Next problem')).toHaveCount(0);

  await button(page, 'Another from this photo').click();
  const sent = watchSolves(page);
  await button(page, /^Problem 2,.*solved$/).click();
  await expectAnswer(page, 'x equals 5');
  expect(sent).toEqual([]);
  await expectHistory(page, ['equals 11, Solve each equation', 'equals 21', 'equals 44']);
});

test("a box outlasts a lost connection, and one that cannot be read alone offers the page's reading", async ({
  page,
  context,
}) => {
  await chooseFile(page, await worksheet(page));
  await button(page, 'Solve').click();
  await expect(page.getByTestId('problem-box')).toHaveCount(3);
  await context.setOffline(true);
  await button(page, /^Problem 3,/).click();
  await expect(page.getByText('No connection.')).toBeVisible();
  await context.setOffline(false);
  await replyOnce(page, { status: 'unreadable' });
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Is this your problem?' })).toBeVisible();
  await button(page, 'Solve').click();
  await expectAnswer(page, 'x equals 6');
  await button(page, 'Back').click();
  await expect(button(page, /^Problem 3,.*solved$/)).toBeVisible();
});

test('the photo stays after a solve, and an abandoned note does not', async ({ page }) => {
  await sendPhoto(page, 'solve for x');
  await button(page, 'Another from this photo').click();
  await expect(noteField(page)).toHaveValue('');
  await page.goto('/');
  await button(page, 'Last photo').click();
  await expect(frameOf(page)).toBeVisible();
  await noteField(page).fill('factor');
  await button(page, 'Back').click();
  await photograph(page);
  await expect(noteField(page)).toHaveValue('');
});

test('"Premium is on" leaves the note in view', async ({ page }) => {
  await solvePhoto(page);
  await sendPhoto(page);
  await button(page, 'Subscribe').click();
  await expect(noteField(page)).toBeVisible();
  const toast = await page.getByText('Premium is on.').boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await noteField(page).boundingBox()).y - 40);
});

test('a doubtful reading is marked, and Back from Edit returns to it', async ({ page }) => {
  await replyOnce(page, { status: 'unreadable', drafts: ['2x + 8 = 11'], doubt: { start: 5, end: 6 } });
  await sendPhoto(page);
  await expect(page.getByText('The marked “8” was hard to read.')).toBeVisible();
  await button(page, 'Edit').click();
  await replyOnce(page, { status: 'unreadable' });
  await button(page, 'Solve').click();
  await expect(page.getByText("Couldn't find a math problem in that.")).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Is this your problem?' })).toBeVisible();
});

test('ambiguous text is picked from at no cost', async ({ page }) => {
  await solveTyped(page, '6x^2/3x');
  await expect(page.getByRole('heading', { name: 'Which one do you mean?' })).toBeVisible();
  await expect(page.getByText("This didn't use a free solve.")).toBeVisible();
  await page.getByRole('group').getByRole('button', { name: 'Solve' }).first().click();
  await expectAnswer(page, /^2 x/);
});

test('what a decline offers instead can be solved', async ({ page }) => {
  const offers = [{ label: 'Factor it', problemText: 'x^2 - 9', note: 'factor' }];
  await replyOnce(page, {
    status: 'failed',
    reason: 'unsupported',
    message: 'No calculus.',
    problemText: null,
    offers,
  });
  await solveTyped(page, 'x^2 - 9', 'integrate');
  await button(page, /^Factor it/).click();
  await expectAnswer(page, /x minus 3/);
});
