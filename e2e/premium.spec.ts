import { expect, expectAccessible, openApp, test } from './support';
import { button, tab } from './support/controls';
import { sendPhoto, solvePhoto } from './support/solveFlow';

test('Acceptance 10: Upgrade', async ({ page }) => {
  await openApp(page);
  await button(page, 'Settings').click();
  await button(page, 'Upgrade').click();
  await expect(page.getByText('Test purchase: no money is charged.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Subscribe').click();
  await expect(page.getByText(/^Active until/)).toBeVisible();
  await button(page, 'Back').click();

  for (let solves = 0; solves < 3; solves++) {
    await solvePhoto(page);
    await expect(page.getByText('Premium', { exact: true })).toBeVisible();
  }
  await tab(page, 'History').click();
  await expect(page.getByText('3 solves')).toBeVisible();
});

test('subscribing at the daily limit returns to the crop and its note', async ({ page }) => {
  await openApp(page);
  await solvePhoto(page);
  await sendPhoto(page, 'solve for x');
  await expect(page.getByText("You have used today's free solve.")).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('textbox')).toHaveValue('solve for x');
  await button(page, 'Solve').click();
  await expect(button(page, 'Copy answer')).toBeVisible();
});

test('a purchase that the server missed stays on Paywall, and Restore completes it', async ({ page }) => {
  await openApp(page);
  await page.goto('/premium');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('No subscription was found')).toBeVisible();
  await page.route('**/subscription/verify', (route) => route.abort(), { times: 1 });
  await button(page, 'Subscribe').click();
  await expect(page.getByText("We couldn't confirm your purchase yet.")).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Premium', { exact: true })).toBeVisible();
});

test('with no stand-in store, the browser points to the phone app', async ({ page }) => {
  await page.route('**/config', (route) => route.fulfill({ json: { testStore: false } }));
  await openApp(page);
  await page.goto('/premium');
  await expect(page.getByText('To subscribe, use the phone app')).toBeVisible();
  await expect(button(page, 'Subscribe')).toHaveCount(0);
});
