import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './controls';

export const noteField = (page: Page) => page.getByRole('textbox', { name: 'Note (optional)' });
export const problemField = (page: Page) => page.getByRole('textbox', { name: 'Problem' });
export const frameOf = (page: Page) => page.getByRole('group', { name: /^Frame/ });

/** The bodies of the solve requests that the page sends from now on. */
export function watchSolves(page: Page) {
  const bodies = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/solve')) bodies.push(request.postDataJSON());
  });
  return bodies;
}

export async function photograph(page: Page) {
  await button(page, 'Take photo').click();
  await expect(noteField(page)).toBeVisible();
}

/** From the Solve tab, photographs what the camera shows and sends it. */
export async function sendPhoto(page: Page, note = '') {
  await button(page, 'Take photo').click();
  if (note) await page.getByRole('textbox').fill(note);
  await button(page, 'Solve').click();
}

/** Solves what the camera shows, "2x + 3 = 11", and returns to the Solve tab. */
export async function solvePhoto(page: Page) {
  await sendPhoto(page);
  await expect(button(page, 'Copy answer')).toBeVisible();
  await button(page, 'Back').click();
}

export async function chooseFile(page: Page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (await chooser).setFiles(file);
}

export async function solveTyped(page: Page, problem: string, note = '') {
  await button(page, 'Type a problem').click();
  await problemField(page).fill(problem);
  await noteField(page).fill(note);
  await button(page, 'Solve').click();
}

export async function expectAnswer(page: Page, spoken: string | RegExp) {
  await expect(page.getByTestId('answer')).toHaveAccessibleName(spoken);
  await expect(page.getByTestId('answer')).toBeInViewport({ ratio: 1 });
}

export async function expectSolvesLeft(page: Page, count: number) {
  await page.goto('/');
  await expect(page.getByText(`Free solves left today: ${count}`)).toBeVisible();
}

export const historyRows = (page: Page) => page.getByRole('button', { name: /^Delete/ });

export async function expectHistory(page: Page, problems: (string | RegExp)[]) {
  await page.goto('/history');
  await expect(historyRows(page)).toHaveCount(problems.length);
  for (const problem of problems)
    await expect(historyRows(page).and(page.getByLabel(problem))).toHaveCount(1);
}

/** From the Solve tab, and back to it. */
export async function subscribe(page: Page) {
  await button(page, /^Free solves left/).click();
  await button(page, 'Subscribe').click();
  await expect(page.getByText('Premium is on.')).toBeVisible();
}

/** Two taps on one spot, as far apart as a thumb's. */
export async function doubleTap(page: Page, control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2, { clickCount: 2, delay: 60 });
}
