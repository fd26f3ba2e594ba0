import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { chooseFile, frameOf, noteField, photograph } from './support/solveFlow';
import { button } from './support/controls';
import { expect, openApp, test } from './support';

const COLOURS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  black: [0, 0, 0],
  white: [255, 255, 255],
};
const UPRIGHT = ['red', 'green', 'blue', 'black'];

/** A picture in four colours, in the order of UPRIGHT from the top left. */
function quarters(width: number, height: number) {
  const raw = Buffer.from(UPRIGHT.flatMap((name) => COLOURS[name]));
  return sharp(raw, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    kernel: 'nearest',
    fit: 'fill',
  });
}

const asFile = async (name: string, image) => ({
  name,
  mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg',
  buffer: await image.toBuffer(),
});

/** Taps Solve, and describes the JPEG that is sent. */
async function sendPicture(page) {
  await page.route('**/solve', (route) => route.fulfill({ status: 422, json: { status: 'unreadable' } }));
  const request = page.waitForRequest('**/solve');
  await button(page, 'Solve').click();
  const jpeg = Buffer.from((await request).postDataJSON().imageBase64, 'base64');
  const { width, height, format, exif } = await sharp(jpeg).metadata();
  expect(format).toBe('jpeg');
  expect(exif).toBeUndefined();
  expect(jpeg.length).toBeLessThanOrEqual(1024 * 1024);

  const pixels = await sharp(jpeg).raw().toBuffer();
  const colourAt = ([across, down]) => {
    const at = 3 * (Math.floor(down * height) * width + Math.floor(across * width));
    return Object.keys(COLOURS).find((name) =>
      COLOURS[name].every((value, i) => Math.abs(value - pixels[at + i]) < 40),
    );
  };
  return {
    width,
    height,
    corners: [
      [0.02, 0.02],
      [0.98, 0.02],
      [0.02, 0.98],
      [0.98, 0.98],
    ].map(colourAt),
  };
}

test('a sideways EXIF photo is sent upright, without its location', async ({ page }) => {
  const sideways = sharp(await quarters(800, 400).png().toBuffer()).rotate(-90);
  const tagged = sharp(await sideways.toBuffer())
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  await openApp(page);
  await chooseFile(page, await asFile('sideways.jpg', tagged.jpeg()));
  expect(await sendPicture(page)).toEqual({ width: 800, height: 400, corners: UPRIGHT });
});

test('a 48 MP photo is sent at 1600 px', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, await asFile('large.jpg', quarters(8000, 6000).jpeg()));
  expect(await sendPicture(page)).toEqual({ width: 1600, height: 1200, corners: UPRIGHT });
});

test('a grainy photo loses quality instead of being refused', async ({ page }) => {
  const grain = sharp(randomBytes(1600 * 1600 * 3), { raw: { width: 1600, height: 1600, channels: 3 } });
  await openApp(page);
  await chooseFile(page, await asFile('grain.png', grain.png()));
  expect(await sendPicture(page)).toMatchObject({ width: 1600, height: 1600 });
});

test('a transparent PNG is sent on white', async ({ page }) => {
  const drawing =
    '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="200"><rect width="200" height="100"/></svg>';
  await openApp(page);
  await chooseFile(page, await asFile('clear.png', sharp(Buffer.from(drawing)).png()));
  expect((await sendPicture(page)).corners).toEqual(['black', 'white', 'white', 'white']);
});

test('a PNG screenshot turns clockwise', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, await asFile('screenshot.png', quarters(600, 1200).png()));
  await button(page, 'Rotate').click();
  expect(await sendPicture(page)).toEqual({
    width: 1200,
    height: 600,
    corners: ['blue', 'red', 'black', 'green'],
  });
});

test('what is inside the frame is exactly what is sent, also after a turn and a failure', async ({
  page,
}) => {
  await openApp(page);
  await chooseFile(page, await asFile('page.png', quarters(1000, 1000).png()));
  await button(page, 'Rotate').click();
  const { x, y, width, height } = await frameOf(page).boundingBox();
  await page.mouse.move(x + width, y + height);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height * 0.4, { steps: 4 });
  await page.mouse.up();

  const first = await sendPicture(page);
  expect(first.corners).toEqual(['blue', 'red', 'blue', 'red']);
  expect(Math.abs(first.width - 800) + Math.abs(first.height - 400)).toBeLessThan(8);
  await button(page, 'Back to crop').click();
  expect(await sendPicture(page)).toEqual(first);
});

test('the keyboard resizes and moves the frame', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, await asFile('page.png', quarters(1000, 1000).png()));
  await frameOf(page).focus();
  for (const key of ['Shift+ArrowUp', 'ArrowDown']) {
    for (let presses = 0; presses < 22; presses++) await page.keyboard.press(key);
  }
  expect((await sendPicture(page)).corners).toEqual(['blue', 'black', 'blue', 'black']);
});

test("Crop starts with the camera's frame, unmirrored", async ({ page, showCamera }, info) => {
  await quarters(900, 1600).jpeg().toFile(info.outputPath('camera.jpg'));
  await showCamera(info.outputPath('camera.jpg'));
  await openApp(page);
  await expect(button(page, 'Take photo')).toBeEnabled();
  const frame = await frameOf(page).boundingBox();
  const preview = await page.locator('video').boundingBox();
  await photograph(page);

  const { width, height, corners } = await sendPicture(page);
  expect(corners).toEqual(UPRIGHT);
  expect(width).toBeCloseTo((frame.width * 1600) / preview.height, -1);
  expect(height).toBeCloseTo((frame.height * 1600) / preview.height, -1);
});

for (const [name, mimeType] of [
  ['notes.txt', 'text/plain'],
  ['damaged.jpg', 'image/jpeg'],
]) {
  test(`${name} is no picture, and gets a message that says so`, async ({ page }) => {
    await openApp(page);
    await chooseFile(page, { name, mimeType, buffer: Buffer.from('2x + 3 = 11') });
    await expect(page.getByText("That file isn't a picture")).toBeVisible();
    await photograph(page);
  });
}

for (const way of ['drop', 'paste']) {
  test(`in a browser with no camera, a ${way} gives a picture`, async ({ page }) => {
    await page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('None', 'NotFoundError'));
    });
    await openApp(page);
    await expect(page.getByText('drop or paste a picture here')).toBeVisible();
    const bytes = [...(await quarters(300, 200).png().toBuffer())];
    await page.evaluate(
      ([type, png]) => {
        const given = new DataTransfer();
        given.items.add(new File([new Uint8Array(png)], 'problem.png', { type: 'image/png' }));
        const event =
          type === 'drop'
            ? new DragEvent(type, { dataTransfer: given })
            : new ClipboardEvent(type, { clipboardData: given });
        document.dispatchEvent(event);
      },
      [way, bytes],
    );
    await expect(noteField(page)).toBeVisible();
    expect(await sendPicture(page)).toEqual({ width: 300, height: 200, corners: UPRIGHT });
  });
}
