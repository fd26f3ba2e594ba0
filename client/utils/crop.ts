import type { Photo } from '../services/photos.types';
import { around, clamp, enclosing, scaled, shareOf, within, type Rect, type Size } from './geometry';

export interface Crop {
  readonly photo: Photo;
  /** Clockwise quarter turns, 0 to 3. */
  readonly turns: number;
  /** Shares of the photo as it is shown, after the turns. */
  readonly frame: Rect;
}

export function turnedSize({ width, height }: Size, turns: number): Size {
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** A quarter turn clockwise, with the frame still around the same writing. */
export function turn({ photo, turns, frame }: Crop): Crop {
  const { x, y, width, height } = frame;
  return { photo, turns: (turns + 1) % 4, frame: { x: 1 - y - height, y: x, width: height, height: width } };
}

/** The frame in whole pixels of the unturned photo. It never overhangs, which Android would refuse. */
export function pixelsInFrame(crop: Crop): Rect {
  if (crop.turns !== 0) return pixelsInFrame(turn(crop));
  const { width, height } = crop.photo;
  const area = within(crop.frame, { x: 0, y: 0, width, height });
  const x = clamp(Math.round(area.x), 0, width - 1);
  const y = clamp(Math.round(area.y), 0, height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(area.width), 1, width - x),
    height: clamp(Math.round(area.height), 1, height - y),
  };
}

/** Where a frame drawn over the camera's preview lies on the photo. The preview shows the photo's centre. */
export function frameOnPhoto(frame: Rect, preview: Rect, photo: Size): Rect {
  const cover = Math.max(preview.width / photo.width, preview.height / photo.height);
  return shareOf(frame, around(scaled(photo, cover), preview));
}

/** The quarter turns by which each EXIF orientation stands a picture up. */
const EXIF_TURNS: Readonly<Record<number, number>> = { 1: 0, 6: 1, 3: 2, 8: 3 };

/**
 * A phone stands its photo up by gravity, or by its last guess when it is held flat, while the preview stays in
 * portrait. This turns the photo back to match. The sensor itself lies one quarter turn from the preview.
 */
export function turnsToPreview({ width, height }: Size, exifOrientation: number): number {
  const turns = (5 - (EXIF_TURNS[exifOrientation] ?? 0)) % 4;
  const isSideways = width > height;
  // Some cameras turn the pixels and leave no orientation, and then only the shape tells.
  return turns % 2 === Number(isSideways) ? turns : Number(isSideways);
}

/** Room around the photo for a thumb on the frame's corner. */
const MARGIN = 24;
const FRAME_SHARE = { width: 0.8, height: 0.6 };
/** In points for each pixel of the photo; closer shows only blur. */
const CLOSEST = 1.5;

/** Where to draw the photo so that the frame is large, with some of its surroundings in view. */
export function placePhoto(photo: Size, frame: Rect, stage: Size): Rect {
  const whole = Math.min(
    (stage.width - 2 * MARGIN) / photo.width,
    (stage.height - 2 * MARGIN) / photo.height,
  );
  const close = Math.min(
    (stage.width * FRAME_SHARE.width) / (frame.width * photo.width),
    (stage.height * FRAME_SHARE.height) / (frame.height * photo.height),
    CLOSEST,
  );
  const { width, height } = scaled(photo, Math.max(whole, close));
  const start = (length: number, room: number, middle: number): number =>
    length <= room - 2 * MARGIN
      ? (room - length) / 2
      : clamp(room / 2 - middle * length, room - MARGIN - length, MARGIN);
  return {
    x: start(width, stage.width, frame.x + frame.width / 2),
    y: start(height, stage.height, frame.y + frame.height / 2),
    width,
    height,
  };
}

/** Of the stage's width. A narrow column of problems is not enlarged to more than a screenful or so. */
const TALLEST_PAGE = 1.4;

/** Where to draw the photo so that its boxes fill a stage of this width, and how high that stage is. */
export function placePage(
  photo: Size,
  boxes: readonly Rect[],
  width: number,
): { place: Rect; height: number } {
  const area = within(enclosing(boxes), { ...photo, x: 0, y: 0 });
  const room = width - 2 * MARGIN;
  const upTo = Math.max(room / photo.width, (TALLEST_PAGE * width) / area.height);
  const scale = Math.min(room / area.width, upTo, CLOSEST);
  const centred = (width - area.width * scale) / 2 - area.x * scale;
  const spare = width - photo.width * scale;
  // A photo that is wide enough leaves no black band at either side.
  const x = spare <= 0 ? clamp(centred, spare, 0) : centred;
  return {
    place: { ...scaled(photo, scale), x, y: MARGIN - area.y * scale },
    height: area.height * scale + 2 * MARGIN,
  };
}
