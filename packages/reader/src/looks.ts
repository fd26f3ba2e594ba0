import { withoutFalseLabel } from './labels';
import { heightOf, type Location, viewOfWriting } from './locate';
import type { Networks } from './networks';
import { areaOf, blankRowsAbove, type Picture, widened } from './picture';
import type { Circumstances } from './reading';
import { NO_OPINION, type SecondOpinion, secondOpinionOn, spelled } from './spelling';
import { CELL, type Mark, transcribe, type Transcript } from './transcribe';
import { type Verdict, verdictOn } from './verdict';

// As in training/scenes.py.
const DIGIT_HEIGHT = 16;
const RECOGNISER_AREA = 68_000;
/** Smaller than this, a digit cannot be read: the region holds a page, not a problem. */
const SMALLEST_DIGIT_HEIGHT = 8;
/** In digit heights. With this much writing above or below it, a guess has likely left out a line or a denominator. */
const ROOM_FOR_A_LINE = 1.75;
const SMALL_WRITING_RESTRAINT = 1.3;
const PARTIAL_WEIGHT = 0.5;
/** With less support than this after each look, further ones all but never make a reading sure. */
const PAST_SAVING = [0.05, 0.4, 0.55, 0.65];

/** Margins are in digit heights. */
interface Look {
  readonly zoom: number;
  readonly across: number;
  readonly down: number;
}

/**
 * Each look differs in size and margins, so that it does not repeat another's slip. Small exponents need the
 * larger ones. A line on a page gets less margin than a block that stands alone, to keep its neighbours out.
 */
const LOOKS = {
  block: [
    { zoom: 1.15, across: 1.1, down: 0.55 },
    { zoom: 1.42, across: 1, down: 0.6 },
    { zoom: 1.28, across: 1.6, down: 0.85 },
    { zoom: 1.52, across: 0.8, down: 0.45 },
    { zoom: 1.34, across: 1.3, down: 0.7 },
  ],
  line: [
    { zoom: 1.12, across: 1, down: 0.35 },
    { zoom: 1.36, across: 1.3, down: 0.45 },
    { zoom: 1.24, across: 0.8, down: 0.3 },
    { zoom: 1.46, across: 1.5, down: 0.5 },
  ],
} as const satisfies Record<string, readonly Look[]>;

/** One reading of one picture. */
export interface Sitting {
  readonly networks: Networks;
  readonly picture: Picture;
  readonly circumstances: Circumstances;
}

export interface Glance {
  /** What one look makes of the writing. */
  readonly verdict: Verdict;
  readonly isHandwritten: boolean;
  /** Looks on until it is read beyond doubt, or cannot be. */
  settled(): Promise<Verdict>;
}

/** Whether the marks, placed in digit heights from the top of the writing, leave a line's worth of it unread. */
function isPartial(marks: readonly Mark[], location: Location): boolean {
  const depths = marks.map(({ y }) => y).filter(Number.isFinite);
  const height = heightOf(location);
  return marks.length > 0 && Math.max(Math.min(...depths), height - Math.max(...depths)) > ROOM_FOR_A_LINE;
}

async function lookAt(
  { networks, picture, circumstances }: Sitting,
  location: Location,
  { zoom, across, down }: Look,
  secondOpinion: SecondOpinion,
  isByHand?: boolean,
): Promise<{ transcript: Transcript; isHandwritten: boolean }> {
  circumstances.signal?.throwIfAborted();
  const { digitHeight } = location;
  const top = location.region.top - Math.max(0, location.headroom - down * digitHeight);
  const region = widened({ ...location.region, top }, across * digitHeight, down * digitHeight, picture);
  const fitting = Math.min(DIGIT_HEIGHT / digitHeight, Math.sqrt(RECOGNISER_AREA / areaOf(region)));
  const isLegible =
    fitting * digitHeight >= SMALLEST_DIGIT_HEIGHT &&
    region.right > region.left &&
    region.bottom > region.top;
  if (!isLegible) return { transcript: [], isHandwritten: false };

  const scale = fitting * zoom;
  const view = await viewOfWriting(picture, location, region, scale);
  const spare = Math.min(
    blankRowsAbove(view) - down * digitHeight * scale,
    (location.region.top - top) * scale + CELL / 2,
  );
  const cut = Math.max(0, Math.floor(spare / CELL));
  const levels = view.levels.subarray(cut * CELL * view.width);
  const trimmed = { ...view, levels, height: view.height - cut * CELL };
  const { guesses, isHandwritten } = await transcribe(networks, trimmed, isByHand);
  const inDigits = (cells: number, from: number): number => (from + (cells * CELL) / scale) / digitHeight;
  const transcript = [];
  for (const guess of guesses) {
    const marks = guess.marks.map((mark) => ({
      ...mark,
      x: inDigits(mark.x, region.left - location.region.left),
      y: inDigits(mark.y + cut, region.top - location.region.top),
    }));
    const { markup, chance } = await spelled(
      withoutFalseLabel(marks),
      isHandwritten ? NO_OPINION : secondOpinion,
    );
    transcript.push({
      markup,
      chance: guess.chance * chance * (isPartial(marks, location) ? PARTIAL_WEIGHT : 1),
    });
  }
  return { transcript, isHandwritten };
}

/** Small handwriting only blurs when it is enlarged further. */
function gentler(look: Look, { digitHeight }: Location): Look {
  return digitHeight < DIGIT_HEIGHT ? { ...look, zoom: look.zoom / SMALL_WRITING_RESTRAINT } : look;
}

export async function glanceAt(
  sitting: Sitting,
  location: Location,
  extent: keyof typeof LOOKS,
): Promise<Glance> {
  const [first, ...others] = LOOKS[extent];
  const secondOpinion = secondOpinionOn(sitting.picture, location);
  const { transcript, isHandwritten } = await lookAt(sitting, location, first, secondOpinion);
  const firstVerdict = verdictOn([transcript]);
  const settled = async (): Promise<Verdict> => {
    const transcripts = [transcript];
    let verdict = firstVerdict;
    for (const look of others) {
      if (verdict.isSure || verdict.support < (PAST_SAVING[transcripts.length - 1] ?? 0)) break;
      transcripts.push(
        (
          await lookAt(
            sitting,
            location,
            isHandwritten ? gentler(look, location) : look,
            secondOpinion,
            isHandwritten,
          )
        ).transcript,
      );
      verdict = verdictOn(transcripts);
    }
    return verdict;
  };
  return { verdict: firstVerdict, isHandwritten, settled };
}
