import { heightOf, type Location, viewOfWriting } from './locate';
import { type Picture, widened } from './picture';
import { PROSE_DIGIT_HEIGHT, type Word, wordsSeenIn } from './prose';
import type { Guess, Mark } from './transcribe';
import { isTelling } from './wording';

/** Tesseract's words, with their places in digit heights along the line. */
export type SecondOpinion = () => Promise<readonly Word[]>;

/** A word with a letter less likely than this is put to Tesseract. */
const PLAIN = 0.9;
const CONFIDENT = 0.85;
/** In digit heights. */
const MARGIN = { across: 1, down: 0.3 };
const TALLEST_LINE = 4;
/** Between the middles of two letters that are not wide ones. */
const WIDEST_PITCH = 1.25;
/** One unsettled word that changes no maths costs little, but a line of them is not read. */
const LENIENCE = 0.1;

/** A 0 that touches letters may be an o. */
const WORD = /(?<=“[^”]*)(?:[a-z]{2,}0(?![.,]?\d)[a-z]*|[a-z]+)/gi;

/** Tesseract reads no handwriting. */
export const NO_OPINION: SecondOpinion = () => Promise.resolve([]);

/** Asks Tesseract at most once, and only when a word is in doubt, as most pictures hold none. */
export function secondOpinionOn(picture: Picture, location: Location): SecondOpinion {
  const { region, digitHeight } = location;
  const ask = async (): Promise<Word[]> => {
    if (heightOf(location) > TALLEST_LINE) return [];
    const framed = widened(region, MARGIN.across * digitHeight, MARGIN.down * digitHeight, picture);
    const words = await wordsSeenIn(
      await viewOfWriting(picture, location, framed, PROSE_DIGIT_HEIGHT / digitHeight),
    );
    const along = (x: number): number => x / PROSE_DIGIT_HEIGHT + (framed.left - region.left) / digitHeight;
    return words.map((word) => ({ ...word, left: along(word.left), right: along(word.right) }));
  };
  let words: Promise<Word[]> | undefined;
  return () => (words ??= ask());
}

function skipsALetter(letters: readonly Mark[]): boolean {
  return letters.slice(1).some(({ token, x }, at) => {
    const before = letters[at];
    return before && x - before.x > WIDEST_PITCH && !/[mwA-Z]/.test(before.token + token);
  });
}

async function settled(letters: readonly Mark[], secondOpinion: SecondOpinion): Promise<Guess> {
  const own = letters.map(({ token }) => token).join('');
  const chance = Math.min(...letters.map((letter) => letter.chance));
  const isPlain = chance >= PLAIN && !own.includes('0') && !skipsALetter(letters);
  if (isPlain || own.length === 1) return { markup: own, chance: isTelling(own) ? chance : 1 };
  const [start, end] = [letters[0]?.x ?? 0, letters.at(-1)?.x ?? 0];
  const middle = (start + end) / 2;
  const other = (await secondOpinion()).find(({ left, right }) => left <= middle && middle <= right);
  const spelling = /^\W*([a-z]{2,})\W*$/i.exec(other?.text ?? '')?.[1] ?? '';
  // Tesseract may have run it together with the word before.
  const isLike =
    Math.abs(spelling.length - own.length) <= 1 && (other?.left ?? 0) > start - WIDEST_PITCH / 2 - 0.2;
  if (spelling === own || (isLike && (other?.confidence ?? 0) >= CONFIDENT))
    return { markup: spelling, chance: 1 };
  return { markup: own, chance: isTelling(own) || isTelling(spelling) ? chance : chance ** LENIENCE };
}

/** The markup with its doubtful words settled, and the chance that no word which matters is wrong. */
export async function spelled(marks: readonly Mark[], secondOpinion: SecondOpinion): Promise<Guess> {
  const written = marks.map(({ token }) => token).join('');
  let [markup, chance, done] = ['', 1, 0];
  for (const { 0: word, index } of written.matchAll(WORD)) {
    const guess = await settled(marks.slice(index, index + word.length), secondOpinion);
    markup += written.slice(done, index) + guess.markup;
    chance *= guess.chance;
    done = index + word.length;
  }
  return { markup: markup + written.slice(done), chance };
}
