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
/** Most photos are upright, and some maths makes sense either way up: c - 8 > 0 turns into 0 < 8 - 3. */
const UPRIGHT_LEAD = 0.1;
/** In digit heights. With this much writing above or below it, a guess has likely left out a line or a denominator. */
const ROOM_FOR_A_LINE = 1.75;
const PARTIAL_WEIGHT = 0.5;
/** The recogniser writes ¶ for a paragraph, and leaves the reading of it to Tesseract. */
const ONLY_WORDS = /¶|^№?“[^”]*”?$|“[^”]{70}/;

/** Margins are in digit heights. */
interface Look {
  readonly zoom: number;
  readonly across: number;
  readonly down: number;
}

const FIRST_LOOK: Look = { zoom: 1.1, across: 1.1, down: 0.55 };
/** Each differs in size and margins, so that it does not repeat another's slip. Small exponents need the larger ones. */
const FURTHER_LOOKS: readonly Look[] = [
  { zoom: 1.32, across: 1, down: 0.6 },
  { zoom: 1.2, across: 1.6, down: 0.85 },
  { zoom: 1, across: 0.8, down: 0.45 },
  { zoom: 1.42, across: 1.3, down: 0.7 },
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
  const guesses = await transcribe(networks, await viewOf(picture, region, scale * look.zoom, CELL));
  const depthOf = (cells: number): number => region.top + (cells * CELL) / (scale * look.zoom);
  return guesses.map(({ markup, chance, highest, lowest }) => {
    const unread = Math.max(depthOf(highest) - location.region.top, location.region.bottom - depthOf(lowest));
    const isPartial =
      markup !== '' && !ONLY_WORDS.test(markup) && unread > ROOM_FOR_A_LINE * location.digitHeight;
    return { markup, chance: isPartial ? PARTIAL_WEIGHT * chance : chance };
  });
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

/** The locator hardly tells the top of a line from its bottom, and can take a tall fraction for a line on its side. */
async function rightWayUp(
  networks: Networks,
  picture: Picture,
  found: Location,
): Promise<{ location: Location; first: Transcript }> {
  let best = { location: found, first: await lookAt(networks, picture, found, FIRST_LOOK) };
  if (found.turns === 0 && (legibility(best.first) >= BAFFLED || isProse(best.first))) return best;

  const merit = ({ location, first }: typeof best): number =>
    legibility(first) + (location.turns !== 0 ? 0 : found.turns === 0 ? CLEARLY_BETTER : UPRIGHT_LEAD);
  for (const turns of new Set([(found.turns + 2) % 4, 0])) {
    if (turns === found.turns) continue;
    const location = turnedTo(turns, found);
    const other = { location, first: await lookAt(networks, picture, location, FIRST_LOOK) };
    if (merit(other) > merit(best)) best = other;
  }
  return best;
}

/** Transcripts of a picture, one for each look, made only as they are asked for. */
export async function* looksAt(networks: Networks, file: Uint8Array): AsyncGenerator<Transcript> {
  const original = await decode(file);
  const found = await locate(networks, original);
  if (!found) return;
  const picture = found.isLightOnDark ? inverted(original) : original;
  const { location, first } = await rightWayUp(networks, picture, found);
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
