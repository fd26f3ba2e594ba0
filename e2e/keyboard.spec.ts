import { expect, expectAccessible, openApp, test } from './support';
import { button, pressByKeyboard, tab } from './support/controls';
import { problemField } from './support/solveFlow';

test.beforeEach(({ page }) => openApp(page));

test('the keyboard never lands on a tab that is out of view', async ({ page }) => {
  for (const name of ['Study', 'Calculator', 'Solve']) await tab(page, name).click();
  for (let presses = 0; presses < 14; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await expectAccessible(page);
});

test('a photo is solved with the keyboard alone', async ({ page }) => {
  for (const name of ['Take photo', 'Solve', 'Copy answer']) await pressByKeyboard(page, button(page, name));
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('x = 4');
});

test('a quiz, a deck and a purchase work by keyboard alone', async ({ page }) => {
  await pressByKeyboard(page, tab(page, 'Study'));
  await pressByKeyboard(page, button(page, /^Order of operations quiz/));
  await pressByKeyboard(page, button(page, /^Option B/), 'Space');
  await expectAccessible(page);
  await pressByKeyboard(page, button(page, 'Next'));
  await expect(page.getByText('Question 2 of 10')).toBeVisible();
  await expect(page.getByTestId('question')).toBeFocused();
  await pressByKeyboard(page, button(page, 'Back'));

  await pressByKeyboard(page, button(page, /^Fractions flashcards/));
  await pressByKeyboard(page, page.getByRole('radio', { name: /^Yearly/ }), 'Space');
  await expect(page.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
  await pressByKeyboard(page, button(page, 'Subscribe'));

  await pressByKeyboard(page, button(page, 'Fractions flashcards, 12 cards'));
  await pressByKeyboard(page, button(page, /^Question:/), 'Space');
  await expectAccessible(page);
  await pressByKeyboard(page, button(page, 'Knew it'));
  await expect(page.getByText('1 of 12 known').last()).toBeVisible();
  await expect(button(page, /^Question: How do you reduce/)).toBeFocused();
});

test('the tabs lie just before the page, and take the arrows and Space', async ({ page }) => {
  await page.keyboard.press('Shift+Tab');
  await expect(tab(page, 'History')).toBeFocused();
  for (const key of ['ArrowLeft', 'Space', 'Tab']) await page.keyboard.press(key);
  await expect(page.getByRole('heading', { name: 'Quizzes' })).toBeVisible();
  await expect(button(page, 'Settings')).toBeFocused();

  await page.keyboard.press('Enter');
  await pressByKeyboard(page, page.getByRole('radio', { name: /^DEG/ }), 'ArrowRight');
  await expect(page.getByRole('radio', { name: /^RAD/, checked: true })).toBeFocused();
});

test('Tab goes down the tape in order, and a deleted row passes the focus on', async ({ page }) => {
  await pressByKeyboard(page, tab(page, 'Calculator'));
  for (const number of [1, 2, 3]) {
    await button(page, 'equals').waitFor();
    await page.keyboard.type(`${number}\n`);
    await button(page, `Delete ${number}`).waitFor();
  }
  await pressByKeyboard(page, button(page, 'equals'), 'Tab');
  await expect(button(page, '3 equals 3')).toBeFocused();
  for (const key of ['Tab', 'Enter']) await page.keyboard.press(key);
  await expect(button(page, '2 equals 2')).toBeFocused();
  await page.keyboard.press('ControlOrMeta+z');
  await expect(button(page, '3 equals 3')).toBeVisible();
});

test('a failure keeps the focus, and a solution scrolls at once and uncovers what is focused', async ({
  page,
  context,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/type');
  await problemField(page).fill('x^2 - 5x + 6 = 0');
  await context.setOffline(true);
  await page.keyboard.press('Control+Enter');
  await pressByKeyboard(page, button(page, 'Retry'));
  await expect(page.getByRole('alert')).toBeFocused();
  await context.setOffline(false);
  await pressByKeyboard(page, button(page, 'Retry'));

  const bar = button(page, 'Raise or lower the steps');
  await expect(bar).toBeInViewport();
  // The sheet first takes its own place, which stops a scroll that began before.
  await expect(async () => {
    await page.keyboard.press('End');
    await expect(button(page, 'Report wrong')).toBeInViewport({ ratio: 1, timeout: 1500 });
  }).toPass();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Edit')).toBeFocused();
  await expect(bar).toBeInViewport();
});
