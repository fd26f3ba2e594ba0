import type { Page } from '@playwright/test';
import { expect, expectAccessible, openApp, test } from './support';
import { button, tab } from './support/controls';
import { expectAnswer, solvePhoto, solveTyped } from './support/solveFlow';
import { storedKeys } from './support/storage';

const EMPTY_TAPE = 'Your tape is empty.';

async function calculate(page: Page) {
  await tab(page, 'Calculator').click();
  for (const key of ['7', 'times', '6', 'equals']) await button(page, key).click();
  await expect(page.getByTestId('tape-row')).toHaveCount(1);
}

async function chooseInSettings(page: Page, action: RegExp, confirmation: string) {
  await button(page, 'Settings').click();
  await button(page, action).click();
  await page.getByRole('dialog').getByRole('button', { name: confirmation }).click();
}

async function expectEveryListEmpty(page: Page) {
  await tab(page, 'History').click();
  await expect(page.getByText('No solves yet — snap a problem on the Solve tab.')).toBeVisible();
  await tab(page, 'Calculator').click();
  await expect(page.getByText(EMPTY_TAPE)).toBeVisible();
  await expect(page.getByText('42')).toHaveCount(0);
  await tab(page, 'Study').click();
  await expect(button(page, 'Order of operations quiz, 10 questions')).toBeVisible();
  await expect(button(page, 'Order of operations flashcards, 12 cards')).toBeVisible();
}

test('Acceptance 12: Delete all data', async ({ page, request }) => {
  await openApp(page);
  await solvePhoto(page);
  await calculate(page);
  await tab(page, 'Study').click();
  await button(page, /^Order of operations flashcards/).click();
  await button(page, /^Question:/).click();
  await button(page, 'Knew it').click();
  await button(page, 'Back').click();
  await button(page, /^Order of operations quiz/).click();
  for (let number = 1; number <= 10; number++) {
    await button(page, /^Option A/).click();
    await button(page, /^(Next|See score)$/).click();
  }
  await button(page, 'Done').click();
  await expect(button(page, /1 attempt$/)).toBeVisible();
  await expect(button(page, /1 of 12 known$/)).toBeVisible();

  const wipe = page.waitForRequest('**/me');
  await chooseInSettings(page, /^Delete all my data/, 'Delete');
  await expect(page.getByText('All your data is deleted.')).toBeVisible();
  expect(await storedKeys(page)).toEqual(['settings']);
  const { authorization } = (await wipe).headers();
  expect((await request.get('/quota', { headers: { authorization } })).status()).toBe(401);

  await button(page, 'Back').click();
  await expectEveryListEmpty(page);
  await page.reload();
  await expect(page.getByText('outside AI providers')).toBeVisible();
  expect(await storedKeys(page)).toEqual(['settings']);
  await button(page, 'Continue').click();
  await expectEveryListEmpty(page);
});

test('a deletion that the server missed is sent again at the next launch', async ({ page }) => {
  await openApp(page);
  await expect.poll(() => storedKeys(page)).toContain('identity');
  await page.route('**/me', (route) => route.abort(), { times: 1 });
  await chooseInSettings(page, /^Delete all my data/, 'Delete');
  await expect(page.getByText('Our server will be asked again')).toBeVisible();

  const wipe = page.waitForResponse('**/me');
  await page.reload();
  expect((await wipe).status()).toBe(204);
  await expect.poll(() => storedKeys(page)).not.toContain('deletions');
});

test('deletion withdraws reports, and the next solve shows the notice first', async ({ page }) => {
  await openApp(page);
  await solveTyped(page, '7x = 21');
  const report = page.waitForResponse('**/report');
  await button(page, 'Report wrong').click();
  await button(page, 'Send report').click();
  const { reportId } = (await report).request().postDataJSON();
  await button(page, 'Back').click();

  const withdrawal = page.waitForRequest('**/report/withdraw');
  await chooseInSettings(page, /^Delete all my data/, 'Delete');
  expect((await withdrawal).postDataJSON()).toEqual({ reportIds: [reportId] });
  await expect(page.getByText('All your data is deleted.')).toBeVisible();
  await button(page, 'Back').click();
  await solveTyped(page, '7x = 21');
  await expect(page.getByRole('dialog')).toContainText('outside AI providers');
  expect(await storedKeys(page)).not.toContain('identity');
  await button(page, 'Continue').click();
  await expectAnswer(page, 'x equals 3');
});

test('Settings clears the tape, sets the default angle mode and shows the version', async ({ page }) => {
  await openApp(page);
  await calculate(page);
  await chooseInSettings(page, /^Clear calculator history/, 'Clear');
  await page.getByRole('radio', { name: /^RAD/ }).click();
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await page.reload();
  await expect(page.getByText(EMPTY_TAPE)).toBeVisible();
  await expect(button(page, /^radians/)).toBeVisible();
});
