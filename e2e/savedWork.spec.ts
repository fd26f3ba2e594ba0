import { expect, openApp, test } from './support';
import { button, tab } from './support/controls';
import {
  doubleTap,
  expectAnswer,
  expectHistory,
  historyRows,
  problemField,
  sendPhoto,
  solveTyped,
} from './support/solveFlow';
import { storedKeys, storeSolves } from './support/storage';
import solve from '../client/test/support/solve.json' with { type: 'json' };

const createdAt = new Date(Date.now() - 30 * 86_400_000).toISOString();
const oldSolve = (id) => ({ ...solve, id, requestId: id, imageName: `${id}.jpg`, createdAt });

async function edit(page, text) {
  await button(page, /Edit$/).click();
  await problemField(page).fill(text);
  await button(page, 'Solve').click();
}

test.beforeEach(({ page }) => openApp(page));

test('an edit of a typed solve makes a new entry, and rows show their notes', async ({ page }) => {
  await solveTyped(page, '7x=21', 'solve for x');
  await edit(page, '9x=81');
  await expectAnswer(page, 'x equals 9');
  await expectHistory(page, ['7 x equals 21, solve for x', '9 x equals 81']);
  await expect(page.getByText('solve for x')).toHaveCount(2);
});

test('an edit of an old photo solve leaves it whole, and does not take its photo', async ({ page }) => {
  await storeSolves(page, [oldSolve('old')]);
  await page.goto('/solution/old');
  await edit(page, '9x=81');
  await expectAnswer(page, 'x equals 9');
  await expect(page.getByRole('img', { name: 'Your photo of the problem' })).toHaveCount(0);
  await expectHistory(page, ['2 x plus 3 equals 11', '9 x equals 81']);
});

test('a double tap on a bin deletes one solve, and Undo brings it back with its photo', async ({ page }) => {
  await storeSolves(page, ['a', 'b', 'c'].map(oldSolve));
  await page.goto('/history');
  await expect(historyRows(page)).toHaveCount(3);
  const before = await storedKeys(page);
  await doubleTap(page, historyRows(page).first());
  await expect(historyRows(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect.poll(() => storedKeys(page)).toEqual(expect.arrayContaining(before));
});

test("Clear all takes a solve's draft and its whole photo too", async ({ page }) => {
  await sendPhoto(page);
  await button(page, /Edit$/).click();
  await problemField(page).fill('9x=');
  await page.goto('/history');
  await button(page, 'Clear all').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear all' }).click();
  await expect.poll(() => storedKeys(page)).not.toContain('drafts');
  await tab(page, 'Solve').click();
  await expect(button(page, 'Take photo')).toBeVisible();
  await expect(button(page, 'Last photo')).toHaveCount(0);
});

test('a double tap cannot confirm a dialog that opens under the finger', async ({ page }) => {
  await page.goto('/settings');
  const row = button(page, /^Delete all my data/);
  await row.click();
  const { x, y, width, height } = await button(page, 'Delete').boundingBox();
  const spot = { x: x + width / 2, y: y + height / 2 };
  await button(page, 'Cancel').click();
  await row.click({ trial: true });
  // Moves the row to where the dialog's button will be.
  const box = await row.boundingBox();
  await row.evaluate((node, by) => (node.style.translate = `0 ${by}px`), spot.y - box.y - box.height / 2);
  await row.evaluate((node) => (node.parentElement.style.zIndex = '1'));
  await row.click({ trial: true });
  await page.mouse.click(spot.x, spot.y, { clickCount: 2, delay: 60 });
  await button(page, 'Cancel').click();
  expect(await storedKeys(page)).toContain('identity');
});

test('double taps skip no end page', async ({ page }) => {
  await page.goto('/quiz/order-of-operations');
  for (let number = 1; number <= 10; number++) {
    await button(page, /^Option A/).click();
    await (number < 10 ? button(page, 'Next').press('Enter') : doubleTap(page, button(page, 'See score')));
  }
  await expect(page.getByText(/^\d+\/10$/)).toBeVisible();

  await page.goto('/deck/order-of-operations');
  for (let number = 1; number <= 12; number++) {
    await button(page, /^Question:/).click();
    await (number < 12 ? button(page, 'Knew it').press('Enter') : doubleTap(page, button(page, 'Knew it')));
  }
  await button(page, 'Start over').click();
  await button(page, /^Question:/).click();
  await button(page, 'Again').click();
  await button(page, 'Back').click();
  await button(page, /flashcards, 11 of 12 known/).click();
  await expect(page.getByText('11 of 12 known').last()).toBeVisible();
});

test('a double tap on Subscribe opens nothing, and a quiz outlasts Premium', async ({ page }) => {
  await page.clock.install();
  await page.goto('/study');
  await button(page, /^Fractions quiz/).click();
  await doubleTap(page, button(page, 'Subscribe'));
  await expect(page.getByText('Premium is on.')).toBeVisible();
  await expect(page).toHaveURL('/study');

  await button(page, /^Fractions quiz/).click();
  await button(page, /^Option A/).click();
  await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
  await page.clock.fastForward(30_000);
  await button(page, 'Next').click();
  await expect(page.getByText('Question 2 of 10')).toBeVisible();
  await button(page, 'Back').click();

  await page.route('**/subscription/verify', (route) => route.abort());
  await button(page, /^Fractions quiz.*locked/).click();
  await button(page, 'Subscribe').click();
  await expect(page.getByText('nothing was bought')).toBeVisible();
});
