import type { PlacedRow } from './placing';
import { piecesOf } from './rows';
import type { Guess } from './transcribe';
import { ENOUGH_IN_THE_END } from './verdict';

/** A question seldom has a letter that it uses only once, so a guess with one counts for this much of its chance. */
const LONE_WEIGHT = 0.1;
const LIKELY = 0.6;
const IN_MATHS = /[a-zA-Zθ∞�]/g;
/** Among words, "a" is a letter only where no word follows it. */
const IN_WORDS = /(?<![\w'])(?:[b-zθ](?![\w'])|a(?![\w' ]))/g;

/** The same for bodies that differ only in their letters, or in a 0 that may be θ. */
function shapeOf(body: string): string {
  return piecesOf(body)
    .map(({ isWords, markup }) => markup.replace(isWords ? IN_WORDS : IN_MATHS, '@'))
    .join('')
    .replace(/[\s,;]/g, '')
    .replace(/0/g, '@');
}

function lettersIn(body: string): string[] {
  return piecesOf(body).flatMap(({ isWords, markup }) => markup.match(isWords ? IN_WORDS : IN_MATHS) ?? []);
}

function settled(row: PlacedRow, elsewhere: readonly string[]): PlacedRow {
  const shape = shapeOf(row.body);
  const isAlike = ({ markup }: Guess): boolean => shapeOf(markup) === shape;
  const alike = row.guesses
    .filter(isAlike)
    .map((guess) => {
      const letters = lettersIn(guess.markup);
      const isLone = (letter: string): boolean =>
        !elsewhere.includes(letter) && letters.indexOf(letter) === letters.lastIndexOf(letter);
      return { ...guess, weight: guess.chance * LONE_WEIGHT ** letters.filter(isLone).length };
    })
    .sort((a, b) => b.weight - a.weight);
  const [best] = alike;
  if (!best || best.weight < best.chance) return row;
  const sum = (key: 'chance' | 'weight'): number => alike.reduce((total, guess) => total + guess[key], 0);
  const scale = sum('chance') / sum('weight');
  const guesses = [
    ...alike.map(({ markup, weight }) => ({ markup, chance: scale * weight })),
    ...row.guesses.filter((guess) => !isAlike(guess)),
  ].sort((a, b) => b.chance - a.chance);
  const support = scale * best.weight;
  if (guesses[0]?.markup !== best.markup) return row;
  return { ...row, body: best.markup, guesses, support, isSure: support >= ENOUGH_IN_THE_END };
}

/** Each line is read alone. Where only a letter is in doubt, as between u and w, the question's other lines settle it. */
export function withLettersSettled(rows: readonly PlacedRow[]): PlacedRow[] {
  const besides = (row: PlacedRow): string[] =>
    rows.filter((other) => other !== row && other.support > LIKELY).flatMap(({ body }) => lettersIn(body));
  return rows.map((row) => (row.isSure || row.isHandwritten ? row : settled(row, besides(row))));
}
