import { print, splitProse } from '@algebra-photo-solver/notation';

/** About three lines of a row. */
const ROOM = 60;
const LONGEST_FORMULA = 80;
const FIRST_OPTION = /\n\(?[Aa1][.)] /;
/** Bare dots after maths would be read as a series, or a recurring decimal. */
const MORE = ' […]';

/** The start of a problem, cut between words and never inside a formula; '' if its first formula is too long to show. */
export function openingOf(problem: string): string {
  const [start = '', options] = problem.slice(0, 2 * (ROOM + LONGEST_FORMULA)).split(FIRST_OPTION);
  let opening = '';
  for (const line of start.split('\n')) {
    for (const part of splitProse(line)) {
      for (const piece of part.kind === 'words' ? part.text.split(/(?= )/) : [print(part.tree)]) {
        const isFull = opening.length >= ROOM && piece.length > 1;
        if (isFull || piece.length > LONGEST_FORMULA) return opening && opening.trimEnd() + MORE;
        opening += piece;
      }
    }
    opening += '\n';
  }
  return opening.trimEnd() + (options === undefined ? '' : MORE);
}
