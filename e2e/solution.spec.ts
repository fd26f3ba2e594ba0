import type { Page } from '@playwright/test';
import { expect, expectAccessible, openApp, test } from './support';
import { button } from './support/controls';
import { doubleTap, expectAnswer, solveTyped, watchSolves } from './support/solveFlow';

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

test.beforeEach(({ page }) => openApp(page));

function scrollingMaths(page: Page) {
  return page
    .getByRole('listitem')
    .locator('[role=img] div')
    .evaluateAll((nodes) => nodes.filter((node) => node.scrollWidth > node.clientWidth + 2).length);
}

for (const [problem, note, shown] of [
  ['(x^4 - 1)/(x^2 + x + 1)', 'use long division', /^Long division/],
  ['1/(x+1)+2/(x+2)+3/(x+3)', '', /^the fraction/],
] as const)
  test(`the steps of ${problem} open, and nothing is cut off`, async ({ page }) => {
    await solveTyped(page, problem, note);
    await doubleTap(page, button(page, 'Smaller steps of step 1'));
    await button(page, 'Why? Step 1').click();
    await expect(button(page, 'Smaller steps of step 1')).toHaveAttribute('aria-expanded', 'true');
    await expect(page.getByRole('list').first().getByRole('img', { name: shown }).first()).toBeVisible();
    await expect.poll(() => scrollingMaths(page)).toBe(0);
    await expectAccessible(page);
  });

test('the graph opens full screen, and fingers pan, pinch and trace it', async ({ page, context }) => {
  await solveTyped(page, 'y = x^2 - 4x + 3');
  await button(page, /^Open the graph/).click({ position: { x: 150, y: 20 } });
  const graph = page.getByTestId('graph');
  const placeOf = async (tick: string) =>
    (await graph.getByText(tick, { exact: true }).first().boundingBox()).x;
  const unit = async () => (await placeOf('2')) - (await placeOf('1'));
  const screen = await context.newCDPSession(page);
  async function touch(fingersAt: (moved: number) => { x: number; y: number }[]) {
    for (let moved = 0; moved <= 30; moved += 3) {
      const touchPoints = fingersAt(moved).map((finger, id) => ({ ...finger, id }));
      await screen.send('Input.dispatchTouchEvent', {
        type: moved ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await page.getByTestId('graph-surface').click({ trial: true, position: { x: 150, y: 90 } });
  const [start, startUnit] = [await placeOf('1'), await unit()];
  await page.touchscreen.tap(start + startUnit * 3 + 3, 100);
  await expect(page.getByTestId('readout').getByRole('img').first()).toHaveAccessibleName(
    /^x equals (4|3\.9)/,
  );
  await touch((moved) => [{ x: 60 + moved, y: 350 }]);
  await expect.poll(() => placeOf('1')).toBeGreaterThan(start + 15);
  await touch((moved) => [-1, 1].map((side) => ({ x: 190 + side * (60 + moved), y: 200 })));
  await expect.poll(unit).toBeGreaterThan(startUnit * 1.05);

  await button(page, 'Table').click();
  await expect(page.getByRole('img', { name: /^Table.*x: 2, y: minus 1/ })).toBeVisible();
  await expectAccessible(page);
});

test('Try it myself works offline, keeps its lines through a reload, and uses no solve', async ({
  page,
  context,
}) => {
  await solveTyped(page, '3(x - 2) = 2x + 5');
  await button(page, 'Try it myself').click();
  const solves = watchSolves(page);
  const field = page.getByRole('textbox', { name: 'Next line' });
  async function write(line: string) {
    await field.fill(line);
    await field.press('Enter');
  }

  await write('3x - 2 = 2x + 5');
  await expect(page.getByTestId('fault')).toContainText('distributed');
  await write('3x - 6 = 2x + 5');
  await button(page, 'x').click();
  await button(page, 'Equals').click();
  await expect(field).toBeFocused();
  await button(page, 'Hint').click();
  await expect(page.getByTestId('hint')).toBeInViewport();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByTestId('line')).toHaveCount(1);
  await expect(field).toHaveValue('x=');
  await context.setOffline(true);
  await write('x = 11');
  await doubleTap(page, button(page, 'One like this'));
  await expect(field).toHaveValue('');
  await button(page, 'Show answer').click();
  await expectAnswer(page, /^x equals/);
  expect(solves).toEqual([]);
});
