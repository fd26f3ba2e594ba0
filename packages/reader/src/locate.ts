import { inputFor, likeliest, type Networks, valueOf, valuesOf } from './networks';
import {
  areaOf,
  cornersOf,
  inverted,
  type Picture,
  type Point,
  type Region,
  regionAround,
  type View,
  viewOf,
  wholeOf,
  widened,
} from './picture';

/** Where the writing is. Lengths are in the picture's pixels. */
export interface Location {
  readonly region: Region;
  readonly digitHeight: number;
  /** The room above it, into which an exponent may reach unseen. */
  readonly headroom: number;
  readonly isLightOnDark: boolean;
  /** Quarter turns clockwise, which the region's angle includes. */
  readonly turns: number;
}

// As in training/scenes.py.
const LOCATOR_AREA = 40_000;
const CELL = 8;
/** Below this many pixels a digit, the locator sees where writing is, but hardly its size or tilt. */
const CLEAR_DIGIT_HEIGHT = 8;
const LONGEST_VIEW = 1200;
/** In radians. A smaller tilt is within the locator's error, and turning by it would only blur. */
const LEVEL_ENOUGH = 0.03;

async function look(networks: Networks, picture: Picture, within: Region): Promise<Location | null> {
  const longest = Math.max(within.right - within.left, within.bottom - within.top);
  const scale = Math.min(Math.sqrt(LOCATOR_AREA / areaOf(within)), LONGEST_VIEW / longest);
  const view = await viewOf(picture, within, scale, 2 * CELL);
  const outputs = await networks.locator.run(inputFor(view));

  const [columns, cell] = [view.width / CELL, CELL / scale];
  const centres: Point[] = [];
  valuesOf(outputs, 'text').forEach((chance, at) => {
    const x = Math.min(within.right, within.left + ((at % columns) + 0.5) * cell);
    const y = Math.min(within.bottom, within.top + (Math.floor(at / columns) + 0.5) * cell);
    if (chance > 0.5) centres.push([x, y]);
  });
  if (centres.length === 0) return null;

  const tilt = valueOf(outputs, 'tilt');
  const turns = likeliest(valuesOf(outputs, 'turns'));
  const angle = (Math.abs(tilt) < LEVEL_ENOUGH ? 0 : tilt) + (turns * Math.PI) / 2;
  const region = widened(regionAround(centres, angle), cell / 4, cell / 4, picture);
  const digitHeight = valueOf(outputs, 'digitHeight') / scale;
  if (digitHeight * scale < CLEAR_DIGIT_HEIGHT) {
    const margin = 3 * digitHeight + cell;
    const closer = widened(regionAround(cornersOf(region), 0), margin, margin, picture);
    if (areaOf(closer) < areaOf(within) / 2) return look(networks, picture, closer);
  }
  return {
    region,
    digitHeight,
    headroom: 0,
    isLightOnDark: valueOf(outputs, 'inverted') > 0.5,
    turns,
  };
}

/** In digit heights. */
export function lengthOf({ region, digitHeight }: Location): number {
  return (region.right - region.left) / digitHeight;
}

/** In digit heights. */
export function heightOf({ region, digitHeight }: Location): number {
  return (region.bottom - region.top) / digitHeight;
}

/** The same writing, taken to lie `turns` quarter turns clockwise. */
export function turnedTo(turns: number, location: Location): Location {
  const angle = location.region.angle + ((turns - location.turns) * Math.PI) / 2;
  return { ...location, turns, region: regionAround(cornersOf(location.region), angle) };
}

/** A region around the writing, dark on light. */
export async function viewOfWriting(
  picture: Picture,
  { isLightOnDark }: Location,
  region: Region,
  scale: number,
): Promise<View> {
  const view = await viewOf(picture, region, scale, CELL);
  return isLightOnDark ? inverted(view) : view;
}

/** Null when the picture holds no writing. */
export function locate(networks: Networks, picture: Picture): Promise<Location | null> {
  return look(networks, picture, wholeOf(picture));
}
