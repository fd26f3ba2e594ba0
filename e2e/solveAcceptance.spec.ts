import {
  chooseFile,
  expectAnswer,
  expectSolvesLeft,
  noteField,
  photograph,
  solveTyped,
  watchSolves,
} from './support/solveFlow';
import { button } from './support/controls';
import { expect, expectAccessible, openApp, sample, test } from './support';

test('Acceptance 1: Fresh install, free user', async ({ page }) => {
  await openApp(page);
  await expectAccessible(page);
  await photograph(page);
  await expectAccessible(page);
  await button(page, 'Solve').click();

  await expectAnswer(page, 'x equals 4');
  await expect(page.getByTestId('problem')).toHaveAccessibleName('2 x plus 3 equals 11');
  await expect(page.getByRole('img', { name: 'Your photo of the problem' })).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('Subtract 3');
  await expect(page.getByText('Checked', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page.getByText('Free solves left today: 0')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(1);
});

test('Acceptance 2: Free limit reached', async ({ page }) => {
  await openApp(page);
  await solveTyped(page, '3x = 12');
  await button(page, 'Retake').click();
  const sent = watchSolves(page);

  await photograph(page);
  await noteField(page).fill('solve for x');
  await button(page, 'Solve').click();
  await button(page, 'Not now').click();
  await expect(noteField(page)).toHaveValue('solve for x');
  expect(sent).toEqual([]);
});

test('Acceptance 3: Unreadable photo', async ({ page, showCamera }) => {
  await showCamera(sample('blank-wall.jpg'));
  await openApp(page);
  await photograph(page);
  await button(page, 'Solve').click();
  await expect(page.getByText("Couldn't read a math problem — try a clearer photo.")).toBeVisible();
  await expectAccessible(page);
  await expectSolvesLeft(page, 1);
});

test('Acceptance 4: Offline solve', async ({ page, context }) => {
  await openApp(page);
  const sent = watchSolves(page);
  await context.setOffline(true);
  await photograph(page);
  await button(page, 'Solve').click();
  await expect(page.getByText('No connection.')).toBeVisible();
  await expectAccessible(page);
  expect(sent).toEqual([]);
  await context.setOffline(false);
  await expectSolvesLeft(page, 1);
});

test.describe(() => {
  test.use({ permissions: [] });

  test('Acceptance 5: Camera permission denied', async ({ page }) => {
    await openApp(page);
    await expect(page.getByText('The app needs the camera to photograph a problem.')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Open settings').click();
    await expect(page.getByText('allow Camera for this site')).toBeVisible();
    await chooseFile(page, sample('linear-equation.jpg'));
    await button(page, 'Solve').click();
    await expectAnswer(page, 'x equals 4');
  });
});
