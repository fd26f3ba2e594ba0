import { File } from 'expo-file-system';
import * as fc from 'fast-check';
import UPNG from 'upng-js';
import { gripAt, moveFrame, SMALLEST_FRAME } from '../components/frame/moveFrame';
import { arrange } from '../pages/solve/arrange';
import { clearPhotoCache } from '../services/photoCache';
import { photos } from '../services/photos';
import { pixelsInFrame, placePhoto, turn } from '../utils/crop';
import { within } from '../utils/geometry';
import { hasTransparency, onWhite } from '../utils/png';
import { device } from './support/device';
import { manipulator } from './support/photos';

const SEEDED = { seed: 7, numRuns: 300 };
const share = fc.double({ min: 0, max: 1, noNaN: true });
const frames = fc.tuple(share, share, share, share).map(([x, y, w, h]) => ({
  x: x * 0.9,
  y: y * 0.9,
  width: 0.1 + w * (0.9 - x * 0.9),
  height: 0.1 + h * (0.9 - y * 0.9),
}));
const sizes = fc.record({
  width: fc.integer({ min: 1, max: 9000 }),
  height: fc.integer({ min: 1, max: 9000 }),
});

describe('the frame', () => {
  const frame = { x: 100, y: 100, width: 200, height: 100 };
  const bounds = { x: 0, y: 0, width: 400, height: 300 };

  test.each([
    [90, 95, { across: 'start', down: 'start' }],
    [305, 150, { across: 'end', down: 'none' }],
    [200, 150, { across: 'both', down: 'both' }],
    [20, 150, null],
  ])('touched at (%i, %i) gives %j', (x, y, grip) => expect(gripAt(frame, x, y)).toEqual(grip));

  test('over the camera grows on both sides', () => {
    const grown = moveFrame(frame, { across: 'end', down: 'none' }, 30, 99, { bounds, symmetric: true });
    expect(grown).toEqual({ x: 70, y: 100, width: 260, height: 100 });
  });

  test('stays inside its bounds and large enough to hold, however it is dragged', () => {
    const hold = fc.constantFrom('start', 'none', 'end', 'both');
    const by = fc.integer({ min: -900, max: 900 });
    fc.assert(
      fc.property(hold, hold, by, by, fc.boolean(), (across, down, dx, dy, symmetric) => {
        const { x, y, width, height } = moveFrame(frame, { across, down }, dx, dy, { bounds, symmetric });
        expect(Math.min(x, y, 400 - x - width, 300 - y - height)).toBeGreaterThanOrEqual(0);
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(SMALLEST_FRAME);
      }),
      SEEDED,
    );
  });
});

describe('a crop', () => {
  test('keeps the same pixels through a turn', () => {
    const crop = {
      photo: { width: 1000, height: 500 },
      turns: 0,
      frame: { x: 0.1, y: 0.2, width: 0.3, height: 0.4 },
    };
    expect(turn(crop).frame).toEqual({ x: expect.closeTo(0.4), y: 0.1, width: 0.4, height: 0.3 });
    expect(pixelsInFrame(turn(crop))).toEqual({ x: 100, y: 100, width: 300, height: 200 });
  });

  test('never overhangs the photo', () => {
    fc.assert(
      fc.property(sizes, frames, fc.integer({ min: 0, max: 3 }), (photo, frame, turns) => {
        const { x, y, width, height } = pixelsInFrame({ photo, frame, turns });
        expect(
          Math.min(x, y, width - 1, height - 1, photo.width - x - width, photo.height - y - height),
        ).toBeGreaterThanOrEqual(0);
      }),
      SEEDED,
    );
  });

  test('is always shown whole', () => {
    fc.assert(
      fc.property(sizes, frames, (photo, frame) => {
        const { x, y, width, height } = within(frame, placePhoto(photo, frame, { width: 390, height: 600 }));
        expect(Math.min(x, y, 390 - x - width, 600 - y - height)).toBeGreaterThan(0);
      }),
      SEEDED,
    );
  });

  test("of a sideways webcam's picture can take in nearly its whole width", () => {
    const webcam = { width: 1920, height: 1080 };
    const stage = { x: 0, y: 100, width: 400, height: 500 };
    const { x, y, width, height } = arrange(
      { width: 400, height: 800 },
      stage,
      { width: 999, height: 999 },
      webcam,
    ).frameOn(webcam);
    expect([x, y, width, height]).toEqual([0.03, 0, 0.94, 1].map((value) => expect.closeTo(value)));
  });
});

test('a 48 MP photo is opened at a size that fits in memory', async () => {
  manipulator.size = { width: 8000, height: 6000 };
  expect(await photos.open('file:///cache/large.jpg')).toMatchObject({ width: 4096, height: 3072 });
});

test('the flattened copy of a transparent picture lies where "Delete all my data" looks', async () => {
  const clear = UPNG.encode([new Uint8Array(4 * 32 * 32).buffer], 32, 32, 0);
  jest.spyOn(File.prototype, 'arrayBuffer').mockResolvedValue(clear);
  const { uri } = await photos.open('file:///cache/ImagePicker/clear.png');
  expect(hasTransparency(device.files.get(uri).buffer)).toBe(false);
  await clearPhotoCache();
  expect([...device.files.keys()]).toEqual([]);
});

test('a transparent PNG is put on white', () => {
  const row = [0, 0, 0, 0, 0, 0, 0, 255, 0, 0, 0, 51, 9, 9, 9, 255];
  const png = UPNG.encode([new Uint8Array(Array(32).fill(row).flat()).buffer], 4, 32, 0);
  expect(hasTransparency(png)).toBe(true);
  const flat = onWhite(png).buffer;
  expect(hasTransparency(flat)).toBe(false);
  const reds = new Uint8Array(UPNG.toRGBA8(UPNG.decode(flat))[0]).filter((_, index) => index % 4 === 0);
  expect([...reds.slice(0, 4)]).toEqual([255, 0, 204, 9]);
});
