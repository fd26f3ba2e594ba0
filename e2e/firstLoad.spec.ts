import { expect, openApp, test } from './support';
import { button } from './support/controls';
import { expectAnswer, sendPhoto } from './support/solveFlow';

/** Before compression. The parser, or the whole icon font, would take it over. */
const MOST_BYTES = 1_700_000;

test('the camera opens without the maths, and an answer waits for the script that shows it', async ({
  page,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/laterPages-*', (route) => released.then(() => route.continue()));
  await openApp(page);
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toEqual(['loaded']);
  const bytes = await page.evaluate(() =>
    performance.getEntriesByType('resource').reduce((sum, entry) => sum + entry.toJSON().decodedBodySize, 0),
  );
  expect(bytes).toBeLessThan(MOST_BYTES);

  await sendPhoto(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  release();
  await expectAnswer(page, 'x equals 4');
  await expect(button(page, 'Try it myself')).toBeVisible();
});
