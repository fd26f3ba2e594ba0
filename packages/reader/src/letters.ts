import type { PlacedRow } from './placing';
import { piecesOf } from './rows';
import { ENOUGH_IN_THE_END } from './verdict';

/** A question seldom has a letter that it uses only once, so a guess with one counts for this much of its chance. */
const LONE_WEIGHT = 0.1;
const IN_MATHS = /[a-zA-Zθ∞�]/g;
/** Among words, "a" is a letter only where no word follows it. */
const IN_WORDS = /(?<![\w'])(?:[b-zθ](?![\w'])|a(?![\w' ]))/g;

function withLetters(body: string, replace: (letter: string) => string): string {
  return piecesOf(body)
    .map(({ isWords, markup }) => markup.replace(isWords ? IN_WORDS : IN_MATHS, replace))
    .join('')
    .replace(/[\s,;]/g, '');
}

function lettersIn(body: string): string[] {
  return piecesOf(body).flatMap(({ isWords, markup }) => markup.match(isWords ? IN_WORDS : IN_MATHS) ?? []);
}

function settled(row: PlacedRow, elsewhere: readonly string[]): PlacedRow {
  const shape = withLetters(row.body, () => '@');
  const alike = row.guesses
    .filter(({ markup }) => withLetters(markup, () => '@') === shape)
    .map((guess) => {
      const letters = lettersIn(guess.markup);
      const isLone = (letter: string): boolean =>
        !elsewhere.includes(letter) && letters.indexOf(letter) === letters.lastIndexOf(letter);
      return { ...guess, weight: guess.chance * LONE_WEIGHT ** letters.filter(isLone).length };
    })
    .sort((a, b) => b.weight - a.weight);
  const [best] = alike;
  if (!best || lettersIn(best.markup).some((letter) => !elsewhere.includes(letter))) return row;
  const sum = (key: 'chance' | 'weight'): number => alike.reduce((total, guess) => total + guess[key], 0);
  const support = (sum('chance') * best.weight) / sum('weight');
  return support < ENOUGH_IN_THE_END ? row : { ...row, body: best.markup, support, isSure: true };
}

/** Each line is read alone. Where only a letter is in doubt, as between u and w, the question's other lines settle it. */
export function withLettersSettled(rows: readonly PlacedRow[]): PlacedRow[] {
  const elsewhere = rows.filter(({ isSure }) => isSure).flatMap(({ body }) => lettersIn(body));
  return rows.map((row) => (row.isSure || row.isHandwritten ? row : settled(row, elsewhere)));
}
