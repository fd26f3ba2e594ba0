import type { Page } from '@playwright/test';
import { expect, expectAccessible, openApp, test } from './support';
import { expectAnswer, solveTyped } from './support/solveFlow';
import { button } from './support/controls';

const SCREENS = {
  '/': 'Take photo',
  '/type': 'Square root',
  '/calculator': 'equals',
  '/study': /^Order of operations quiz/,
  '/quiz/order-of-operations': /^Option A/,
  '/deck/order-of-operations': 'Back',
  '/cheat-sheet/order-of-operations': 'Back',
  '/history': 'Clear all',
  '/premium': 'Subscribe',
  '/settings': /^Delete all my data/,
};

function cutOffHeadings(page: Page) {
  return page
    .getByRole('heading', { level: 1 })
    .evaluateAll((headings) =>
      headings
        .filter((heading) => heading.scrollHeight > heading.clientHeight + 2)
        .map(({ textContent }) => textContent),
    );
}

async function expectUsable(page: Page, control: string | RegExp) {
  await button(page, control).scrollIntoViewIfNeeded();
  await expect(button(page, control)).toBeInViewport({ ratio: 0.9 });
  expect(await cutOffHeadings(page)).toEqual([]);
  await expectAccessible(page);
}

// A browser that is zoomed to 200% has half as many points to draw in.
for (const [size, viewport] of Object.entries({
  'a small phone': { width: 320, height: 568 },
  '200% zoom': { width: 195, height: 422 },
})) {
  test(`on ${size}, every screen opens from its address and is accessible`, async ({ page }) => {
    test.slow();
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.setViewportSize(viewport);
    await openApp(page);
    await solveTyped(page, 'x^2 - 5x + 6 = 0');
    await expectAnswer(page, /x equals 2/);
    await page.reload();
    await expectUsable(page, 'Copy answer');
    await button(page, 'Smaller steps of step 1').click();
    await button(page, 'Why? Step 1').click();
    await expectUsable(page, 'Cheat sheet (Premium)');
    const solution = page.url();
    await page.goto(solution.replace('/solution/', '/graph/'));
    await button(page, 'Table').click();
    await expectUsable(page, 'Zoom in');
    await page.goto(solution.replace('/solution/', '/try/'));
    await button(page, 'Hint').click();
    await expectUsable(page, 'Check this line');
    for (const [address, control] of Object.entries(SCREENS)) {
      await page.goto(address);
      await expectUsable(page, control);
    }
    await button(page, /^Delete all my data/).click();
    await expect(button(page, 'Delete')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    expect(errors).toEqual([]);
  });
}
