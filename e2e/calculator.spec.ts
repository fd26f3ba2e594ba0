import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { keyButtons, openCalculator } from './support/calculator';
import { button } from './support/controls';

async function press(page: Page, sequence: string) {
  for (const button of keyButtons(page, sequence)) await button.click();
}

const result = (page: Page) => page.getByTestId('result');
const expression = (page: Page) => page.getByTestId('expression');

/** From top to bottom on the screen, which in a recycling list is not their order in the page. */
async function expectTape(page: Page, labels: string[]) {
  const read = () =>
    page
      .getByTestId('tape-row')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.querySelector('[role=button]')?.getAttribute('aria-label')),
      );
  await expect.poll(read).toEqual(labels);
}

test.beforeEach(({ page }) => openCalculator(page));

test('Acceptance 6: Order of operations and fractions', async ({ page }) => {
  await press(page, '1+1=2+3×4^2=');
  await expect(result(page)).toHaveText('50');
  await expectTape(page, ['2 plus 3 times 4 squared equals 50', '1 plus 1 equals 2']);
});

test('Acceptance 7: Trigonometry and undefined values', async ({ page }) => {
  await expect(button(page, 'degrees, switch to radians')).toHaveText('DEG');
  await press(page, 'sin 30)=');
  await expect(result(page)).toHaveText('0.5');
  await press(page, 'tan 90)=');
  await expect(result(page)).toHaveText('Undefined');
  await expectAccessible(page);
});

test('Acceptance 8: Fraction display', async ({ page }) => {
  await button(page, 'decimals, switch to fractions').click();
  await press(page, '1/2+1/4=');
  await expect(result(page)).toHaveAccessibleName('Result: 3 over 4');
  const [top, bottom] = await Promise.all(
    ['3', '4'].map((digit) => result(page).getByText(digit).boundingBox()),
  );
  expect(top!.y + top!.height).toBeLessThanOrEqual(bottom!.y);
  await button(page, 'fractions, switch to decimals').click();
  await expect(result(page)).toHaveText('0.75');
});

test('the result is live, and an operator continues from the exact answer', async ({ page }) => {
  await press(page, '100÷3');
  await expect(result(page)).toHaveAccessibleName('Live result: 33.33333333');
  await press(page, '=×3=');
  await expect(result(page)).toHaveAccessibleName('Result: 100');
  await expect(page.getByRole('status').filter({ hasText: 'equals 100' })).toBeAttached();
});

test('an error keeps the entry, marks the place and says why; a malformed entry is not saved', async ({
  page,
}) => {
  await press(page, '(1+2=');
  await expect(result(page)).toHaveText('Check parentheses');
  await expect(page.getByTestId('at-fault')).toHaveCount(2);
  await press(page, ')÷0=');
  await expect(page.getByText('Division by zero', { exact: true })).toBeVisible();
  await expect(page.getByTestId('at-fault')).toHaveText('0');
  await press(page, '⌫6=');
  await expectTape(page, [
    'open bracket 1 plus 2 close bracket divided by 6 equals 0.5',
    'open bracket 1 plus 2 close bracket divided by 0 is Undefined',
  ]);
});

test('taps and arrows move the cursor, and held keys clear and start a mixed number', async ({ page }) => {
  await press(page, '17+8');
  await expression(page)
    .getByText('7')
    .click({ position: { x: 2, y: 10 } });
  await press(page, '0←←5');
  await expect(expression(page)).toHaveAccessibleName('Expression: 5107 plus 8');
  await button(page, 'backspace').click({ delay: 900 });
  await press(page, '2');
  await button(page, 'fraction').click({ delay: 900 });
  await press(page, '1/4=');
  await expect(result(page)).toHaveText('2.25');
});

test('each box of the quadratic formula is mended by a tap and by the arrows', async ({ page }) => {
  await press(page, '(-1+√(8^3-4×2×6))/9');
  for (const [wrong, right] of ['17', '87', '32', '65', '94']) {
    const digit = expression(page).getByText(wrong, { exact: true });
    const { width, height } = (await digit.boundingBox())!;
    await digit.click({ position: { x: width - 2, y: height / 2 } });
    await press(page, `⌫${right}`);
  }
  await expect(result(page)).toHaveAccessibleName('Live result: minus 1');
  await press(page, '⌫2 ←←←⌫6 ←←←←←←⌫2 ←←⌫8 ←←←⌫8 =');
  await expect(result(page)).toHaveAccessibleName('Result: minus 2');
});

test('"2nd" lasts for one key, and an exact form stands beside the digits', async ({ page }) => {
  await press(page, '⇧ asin .5)=');
  await expect(result(page)).toHaveAccessibleName('Result: 30');
  await press(page, '√8=');
  await expect(result(page)).toHaveAccessibleName(/^Result: 2.828427125, exactly 2 times square root of 2/);
  await press(page, '⇧');
  await expectAccessible(page);
  await press(page, '²=');
  await expect(result(page)).toHaveAccessibleName('Result: 8');
});

test('a double tap on a bin deletes one row', async ({ page }) => {
  await press(page, '1=2=3=');
  await button(page, 'Delete 3').dblclick({ delay: 60 });
  await expectTape(page, ['2 equals 2', '1 equals 1']);
});

test('a keyboard types, and a copied result pastes back exact', async ({ page }) => {
  await press(page, 'C');
  await page.keyboard.type('sqrt(2)');
  await page.keyboard.press('Enter');
  await button(page, 'Copy result').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('1.414213562');
  await button(page, 'Paste').click();
  await expect(expression(page)).toHaveText('1.414213562');
  await page.keyboard.type('^2-2=');
  await expect(result(page)).toHaveText('0');
  await page.evaluate(() => navigator.clipboard.writeText('1.5e-9 * 2'));
  await page.keyboard.press('ControlOrMeta+v');
  await expect(result(page)).toHaveAccessibleName('Live result: 3 times ten to the power minus 9');
});

test('the tape survives a restart, reloads a row with its mode, and undoes a swipe', async ({ page }) => {
  const [sine, sum] = ['sine of pi, in radians, equals 0', '2 plus 2 equals 4'];
  await button(page, 'degrees, switch to radians').click();
  await press(page, 'sin π)=2+2=');
  await expectTape(page, [sum, sine]);
  await page.reload();
  await button(page, sine).click();
  await expect(button(page, 'radians, switch to degrees')).toHaveText('RAD');
  await expect(result(page)).toHaveAccessibleName('Live result: 0');

  const row = (await button(page, sum).boundingBox())!;
  await page.mouse.move(row.x + row.width - 20, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 40, row.y + 20, { steps: 12 });
  await page.mouse.up();
  await expectTape(page, [sine]);
  await button(page, 'Undo').click();
  await expectTape(page, [sum, sine]);
});

test('on a small screen the keypad stays put, with the cursor and the newest row in view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await press(page, '1+1=');
  const before = (await button(page, '7').boundingBox())!;
  expect(Math.min(before.width, before.height)).toBeGreaterThanOrEqual(44);
  await page.keyboard.type('123456789*987654321+1/(2+1/3)+2^3^2-55555');
  await expect(page.getByTestId('cursor')).toBeInViewport();
  await press(page, 'C 5÷0');
  await page.keyboard.type('+123456+234567+345678+456789+567890=');
  await expect(page.getByTestId('at-fault')).toBeInViewport({ ratio: 1 });
  await press(page, 'C sin 179.9)=');
  await expect(result(page)).toBeInViewport({ ratio: 1 });
  await press(page, 'C 1/2+1/3=');
  expect(await button(page, '7').boundingBox()).toEqual(before);
  await expect(button(page, /^1 over 2 plus 1 over 3/)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});
