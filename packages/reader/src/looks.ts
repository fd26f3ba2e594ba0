import { locate, type Location } from './locate';
import type { Networks } from './networks';
import {
  areaOf,
  cornersOf,
  decode,
  inverted,
  type Picture,
  type Region,
  regionAround,
  viewOf,
  widened,
} from './picture';
import { PROSE_DIGIT_HEIGHT, transcribeProse } from './prose';
import { transcribe, type Transcript } from './transcribe';

// As in training/scenes.py.
const DIGIT_HEIGHT = 16;
const RECOGNISER_AREA = 68_000;
const CELL = 8;
/** Smaller than this, a digit cannot be read: the picture holds a page, not a problem. */
const SMALLEST_DIGIT_HEIGHT = 8;
/** The recogniser makes this little of writing that is upside down. */
const BAFFLED = 0.4;
const CLEARLY_BETTER = 0.4;
/** The recogniser writes ¶ for a paragraph, and leaves the reading of it to Tesseract. */
const ONLY_WORDS = /¶|^№?“[^”]*”?$|“[^”]{70}/;

/** Margins are in digit heights. */
interface Look {
  readonly zoom: number;
  readonly across: number;
  readonly down: number;
}

const FIRST_LOOK: Look = { zoom: 1, across: 1.1, down: 0.55 };
/** Each differs in size and margins, so that it does not repeat another's slip. */
const FURTHER_LOOKS: readonly Look[] = [
  { zoom: 1.2, across: 1.5, down: 0.8 },
  { zoom: 0.92, across: 2, down: 1.1 },
  { zoom: 1.35, across: 1, down: 0.6 },
  { zoom: 1.1, across: 0.8, down: 0.45 },
];

function framed(picture: Picture, { region, digitHeight }: Location, { across, down }: Look): Region {
  return widened(region, across * digitHeight, down * digitHeight, picture);
}

async function lookAt(
  networks: Networks,
  picture: Picture,
  location: Location,
  look: Look,
): Promise<Transcript> {
  const region = framed(picture, location, look);
  const scale = Math.min(DIGIT_HEIGHT / location.digitHeight, Math.sqrt(RECOGNISER_AREA / areaOf(region)));
  if (scale * location.digitHeight < SMALLEST_DIGIT_HEIGHT) return [];
  return transcribe(networks, await viewOf(picture, region, scale * look.zoom, CELL));
}

async function lookAtProse(picture: Picture, location: Location, look: Look): Promise<Transcript> {
  const region = framed(picture, location, look);
  const scale = (look.zoom * PROSE_DIGIT_HEIGHT) / location.digitHeight;
  return transcribeProse(await viewOf(picture, region, scale, CELL));
}

function turnedTo(turns: number, location: Location): Location {
  const angle = location.region.angle + ((turns - location.turns) * Math.PI) / 2;
  return { ...location, turns, region: regionAround(cornersOf(location.region), angle) };
}

/** The chance that the look made something out. */
function legibility(transcript: Transcript): number {
  return transcript.reduce((sum, { markup, chance }) => sum + (markup === '' ? 0 : chance), 0);
}

function isProse([best]: Transcript): boolean {
  return ONLY_WORDS.test(best?.markup ?? '');
}

/** Transcripts of a picture, one for each look, made only as they are asked for. */
export async function* looksAt(networks: Networks, file: Uint8Array): AsyncGenerator<Transcript> {
  const original = await decode(file);
  let location = await locate(networks, original);
  if (!location) return;
  const picture = location.isLightOnDark ? inverted(original) : original;

  let first = await lookAt(networks, picture, location, FIRST_LOOK);
  // The locator hardly tells the top of a line from its bottom, and can take a tall fraction for a line on its side.
  const isSideways = location.turns % 2 === 1;
  const isBaffled = legibility(first) < BAFFLED && !isProse(first);
  const opposite = (location.turns + 2) % 4;
  for (const turns of isSideways ? [opposite, 0] : isBaffled ? [opposite] : []) {
    const turned: Location = turnedTo(turns, location);
    const other = await lookAt(networks, picture, turned, FIRST_LOOK);
    const lead = legibility(other) - legibility(first);
    if (lead > (isSideways ? 0 : CLEARLY_BETTER)) [first, location] = [other, turned];
  }
  if (isProse(first)) {
    const prose = await lookAtProse(picture, location, FIRST_LOOK);
    yield prose;
    if (legibility(prose) > BAFFLED)
      for (const look of FURTHER_LOOKS) yield lookAtProse(picture, location, look);
  } else {
    yield first;
    for (const look of FURTHER_LOOKS) yield lookAt(networks, picture, location, look);
  }
}
