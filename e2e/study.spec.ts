import type { Page } from '@playwright/test';
import { parse, speak } from '../packages/notation/src';
import topic from '../client/assets/study/order-of-operations.json' with { type: 'json' };
import { expect, expectAccessible, openApp, test } from './support';
import { button, tab } from './support/controls';

/** The question on the page, which is known by its problem. */
async function questionShown(page: Page) {
  const said = await page.getByTestId('question').getByRole('img').first().getAttribute('aria-label');
  return topic.questions.find(({ prompt }) => speak(parse(prompt.split('\n')[1]).tree) === said);
}

async function answer(page: Page, right: boolean) {
  const question = await questionShown(page);
  await button(page, /^Option/)
    .nth((question.correctIndex + Number(!right)) % 4)
    .click();
  await expect(page.getByText(right ? 'Right!' : 'Not quite.')).toBeVisible();
  await button(page, /^(Next|See score)$/).click();
  return question.id;
}

test('Acceptance 9: Quiz result and study locks', async ({ page }) => {
  await openApp(page);
  await tab(page, 'Study').click();
  await button(page, 'Order of operations quiz, 10 questions').click();
  const asked = [];
  for (let number = 1; number <= 10; number++) {
    await expect(page.getByText(`Question ${number} of 10`)).toBeVisible();
    asked.push(await answer(page, number <= 7));
  }
  await expect(page.getByText('7/10', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Retry wrong ones').click();
  const retried = [await answer(page, true), await answer(page, true), await answer(page, true)];
  expect(retried.sort()).toEqual(asked.slice(7).sort());
  await expect(page.getByText('3/3')).toBeVisible();
  await button(page, 'Done').click();

  await page.reload();
  await expect(page.getByText('Best 7/10 · 1 attempt')).toBeVisible();
  await expect(button(page, /, locked$/)).toHaveCount(21);
  await expectAccessible(page);
  await button(page, 'Fractions flashcards, 12 cards, locked').click();
  await expect(button(page, 'Subscribe')).toBeVisible();
  await button(page, 'Not now').click();
  await expect(tab(page, 'Study')).toHaveAttribute('aria-selected', 'true');
});

test('after a reload in a deck, Back leads to Study', async ({ page }) => {
  await openApp(page);
  await page.goto('/deck/order-of-operations');
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Quizzes' })).toBeVisible();
});

test('Premium opens every cheat sheet offline, on a small phone, with nothing cut off', async ({
  page,
  context,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await page.goto('/premium');
  await button(page, 'Subscribe').click();
  await expect(page.getByText('Premium', { exact: true })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => performance.getEntries().some(({ name }) => /laterPages/.test(name))))
    .toBe(true);
  await context.setOffline(true);
  await tab(page, 'Study').click();
  await expect(button(page, /cheat sheet/)).toHaveCount(8);
  for (let sheet = 0; sheet < 8; sheet++) {
    await button(page, /cheat sheet/)
      .nth(sheet)
      .click();
    await expect(page.getByText(/^Example:/).first()).toBeInViewport();
    const rightEdges = await page
      .getByRole('img')
      .evaluateAll((formulas) =>
        formulas.map((formula) => formula.getBoundingClientRect().left + formula.scrollWidth),
      );
    expect(Math.max(...rightEdges)).toBeLessThanOrEqual(320);
    if (sheet === 0) await expectAccessible(page);
    await button(page, 'Back').click();
  }
});
