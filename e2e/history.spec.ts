import type { Locator, Page } from '@playwright/test';
import solve from '../client/test/support/solve.json' with { type: 'json' };
import { expect, expectAccessible, openApp, test } from './support';
import { button, pressByKeyboard, tab } from './support/controls';
import { sendPhoto, solvePhoto } from './support/solveFlow';
import { storedKeys, storeSolves } from './support/storage';

const HOUR_MS = 3_600_000;

const entries = (page: Page) => button(page, /, solved /);

async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('Acceptance 11: Delete a solve', async ({ page }) => {
  await openApp(page);
  await page.goto('/premium');
  await button(page, 'Subscribe').click();
  await solvePhoto(page);
  await solvePhoto(page);
  await tab(page, 'History').click();
  await expect(entries(page)).toHaveCount(2);
  await expectAccessible(page);

  await swipeLeft(page, entries(page).first());
  await expect(entries(page)).toHaveCount(1);
  await page.reload();
  await expect(page.getByText('1 solve', { exact: true })).toBeVisible();
  await expect(entries(page)).toHaveCount(1);
  expect((await storedKeys(page)).filter((key) => key.endsWith('.jpg'))).toHaveLength(1);
});

test('History is drawn ahead, out of sight and of the focus, and its rows still swipe', async ({ page }) => {
  await openApp(page);
  await sendPhoto(page);
  await button(page, 'Copy answer').focus();
  const waiting = page.getByRole('button', { name: /, solved /, includeHidden: true });
  await expect(waiting).toBeAttached();
  await expect(waiting).toBeHidden();
  await expect(button(page, 'Copy answer')).toBeFocused();

  await button(page, 'Back').click();
  await tab(page, 'History').click();
  await expect(entries(page)).toBeInViewport({ ratio: 1 });
  await swipeLeft(page, entries(page));
  await expect(entries(page)).toHaveCount(0);
});

test('an entry reopens offline, with no request', async ({ page, context }) => {
  await openApp(page);
  await solvePhoto(page);
  const lastLaunchRequest = page.waitForResponse('**/config');
  await page.reload();
  await lastLaunchRequest;
  await context.setOffline(true);
  const requests: string[] = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request.url()));
  await tab(page, 'History').click();
  await entries(page).click();
  await expect(button(page, 'Copy answer')).toBeVisible();
  expect(requests).toEqual([]);
});

test('History holds 1,000 solves, and draws only those in view', async ({ page }) => {
  await openApp(page);
  const solves = Array.from({ length: 1000 }, (_, age) => ({
    ...solve,
    id: `s${age}`,
    requestId: `s${age}`,
    imageName: `s${age}.jpg`,
    problemText: `x + ${age} = 1000`,
    createdAt: new Date(Date.now() - age * 5 * HOUR_MS).toISOString(),
  }));
  await storeSolves(page, solves);
  await page.goto('/history');
  await expect(button(page, /^x plus 0 equals/)).toBeInViewport();
  expect(await entries(page).count()).toBeLessThan(30);

  await pressByKeyboard(page, button(page, /^Delete x plus 1 equals/));
  await expect(button(page, /^x plus 1 equals/)).toHaveCount(0);
  await expect(page.locator(':focus')).toHaveAccessibleName(/^x plus 2 equals/);
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, /^Delete x plus 0 equals/)).toBeFocused();

  const oldest = button(page, /^x plus 999 equals/);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(oldest.locator('img')).toHaveAttribute('src', /^blob:/);
  await oldest.click();
  await button(page, 'Back').click();
  await expect(oldest).toBeInViewport();
  expect(await entries(page).count()).toBeLessThan(30);

  await swipeLeft(page, oldest);
  await expect(oldest).toHaveCount(0);
  await expect(button(page, /^x plus 998 equals/)).toBeInViewport();
  await expect
    .poll(async () => (await storedKeys(page)).filter((key) => key.startsWith('solve.')).length)
    .toBe(998);

  await button(page, 'Clear all').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear all' }).click();
  await expect(page.getByText('No solves yet — snap a problem on the Solve tab.')).toBeVisible();
  await expect
    .poll(async () => (await storedKeys(page)).filter((key) => /^solve\.|\.jpg$/.test(key)))
    .toEqual([]);
});

test('a typed formula that is wider than its row opens from its thumbnail, and is accessible', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  const problemText = '(a+b+c+d+f+g+h+j+k+m+n+p+q+r)/(x-2)';
  await storeSolves(page, [
    {
      ...solve,
      id: 'wide',
      requestId: 'wide',
      problemText,
      imageName: null,
      createdAt: new Date().toISOString(),
    },
  ]);
  await page.goto('/history');
  await expect(entries(page)).toBeVisible();
  await expectAccessible(page);
  await entries(page).click({ position: { x: 40, y: 40 } });
  await expect(button(page, 'Copy answer')).toBeVisible();
});
