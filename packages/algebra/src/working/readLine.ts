import { type Statement, subscriptsAsVariables } from '@algebra-photo-solver/notation';
import { withoutIndices } from '../check/reading/solutions';
import { respelled, treeIn } from '../check/reading/text';
import { orNull } from '../check/undecided';
import type { Line } from './follower';

/** What students write around a line, none of which is maths. */
const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/^(?:(?:step|line|case) ?\d+ ?[:.)]?|\(?\d\)(?= [^-+=×*/])|\d[.:](?= ))\s*/i, ''],
  [/^(?:(?:so|then|or|and|let|therefore|hence|check|domain|test|try)\b[:,]?|[∴∵])\s*/i, ''],
  [/\s*[✓✔]$|\s{2,}\(\d\)$/g, ''],
  [/^(?:the )?discriminant(?: is| ?[:=])|[Δ∆] ?=/i, 'D ='],
  [/[Δ∆]/g, 'D'],
  [/^([a-z]) ?= ?([^,=]+?) \(?(?:is )?(?:extraneous|rejected)\)?\.?$/i, '$1 ≠ $2'],
];

/** The parts of a line that has arrows in it, each without its label. */
export function piecesOf(written: string): string[] {
  const text = RESPELLINGS.reduce((current, [pattern, to]) => current.replace(pattern, to), written.trim());
  return text.split(/\s*(?:<=>|=>|->|[⇒⇔→⟹])\s*/).filter(Boolean);
}

/** The ways to read a piece as maths: "+-" may be ± or a negative term. None where it is words. */
export function readingsOf(piece: string, letters: readonly string[], place: number): Line[] {
  const continues = piece.startsWith('=') ? '=' : piece.startsWith('≈') ? '≈' : null;
  const text = continues ? piece.slice(1) : piece;
  // After "x =", a comma with no space still lists values.
  const spaced = text.replace(/^([a-z] ?= ?-?\d+),(-?\d{1,2})$/, '$1, $2');
  const texts = new Set([respelled(spaced), respelled(text.replace(/\+-/g, '+ -'))]);
  const read = (each: string): Statement =>
    withoutIndices(subscriptsAsVariables(treeIn(each, letters)), letters);
  return [...texts].flatMap((each) => {
    const tree = orNull(() => read(each));
    return tree ? [{ tree, continues, place }] : [];
  });
}
