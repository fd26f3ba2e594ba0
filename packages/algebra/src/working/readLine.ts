import {
  readingsOf as meaningsOf,
  type Statement,
  subscriptsAsVariables,
} from '@algebra-photo-solver/notation';
import { withoutIndices } from '../check/reading/solutions';
import { respelled, treeIn } from '../check/reading/text';
import { orNull } from '../check/undecided';
import type { Line } from './follower';

const ACTION = String.raw`(?:add|subtract|minus|take|multipl|times|divid|flip|revers|swap|factor|distribut|expand|combin|collect|simplif|square|cross|mov|sub\b|substitut|plug|put|cancel|isolat|solv|rearrang|us(?:e|ing)\b|from\b)[^=<>≤≥≠≈:]*`;
/** "(1) + (2)", "(2) × 3", "eq 1". */
const SOURCE = String.raw`(?:-?\d+ ?[×*x] ?)?(?:\((?:\d|i+)\)|eq(?:uation|n|\.)? ?\d)[^=<>≤≥≠≈:]*`;

/** What students write around a line, none of which is maths. */
const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/^(?:(?:step|line|case) ?\d+ ?[:.)]?|\(?\d\)(?= [^-+=×*/])|\d[.:](?= ))\s*/i, ''],
  [new RegExp(String.raw`^(?:${ACTION}|${SOURCE})(?:: ?|=>|[⇒→])(?=.)`, 'i'), ''],
  [new RegExp(String.raw`(?<=[\w)])(?: ?[,←] ?| \(| (?!\w+ed\b|minus|times|take away))${ACTION}$`, 'i'), ''],
  [/^(?:(?:try|test|for|at) )?[a-z] ?= ?-?[\d./]+: (?=.*[=<>≤≥])/i, ''],
  [/ \(?(?:to )?\d ?(?:d\.? ?p|s\.? ?f)\.?\)?$/i, ''],
  [/ & /g, ' and '],
  [/^([a-z])(?:_\{?1, ?2\}?|[12](?= ?=))/, '$1'],
  [/^[LR]HS ?= ?| ?= ?[LR]HS$/gi, ''],
  [/^\{ ?[a-z] ?(?:∈ ?\S ?)?[:|] ?(.*)\}$/i, '$1'],
  [/^(?:(?:so|then|either|or|and|but|when|let|therefore|hence|check|domain|test|try)\b[:,]?|[∴∵])\s*/i, ''],
  [/\s*[✓✔]$|(?:\s{2,}|\s*(?:\.{3,}|…+|-{3,})\s*)\((?:\d|i+)\)$/g, ''],
  [/^(?:the )?discriminant(?: is| ?[:=])|[Δ∆] ?=/i, 'D ='],
  [/[Δ∆]/g, 'D'],
  [/^([a-z]) ?= ?([^,=]+?) \(?(?:is )?(?:extraneous|reject(?:ed)?)\)?\.?$/i, '$1 ≠ $2'],
];

/** The parts of a line that has arrows in it, each without its label. */
export function piecesOf(written: string): string[] {
  const text = RESPELLINGS.reduce((current, [pattern, to]) => current.replace(pattern, to), written.trim());
  return text
    .split(/\s*(?:<=>|=>|->|[⇒⇔→⟹]|(?<=[\w)]),? (?:so|then|therefore|hence|gives) )\s*/)
    .filter(Boolean);
}

/** "a=2 b=7" and "x-2=0 x-3=0" are equations side by side, with only a gap between them. */
function withCommas(text: string): string {
  return text.replace(
    /(?<== ?[^=]*[\w)])(?<!\bor|\band)\s+(?!or |and )(?=-?[\w(][^=\s]*(?: [-+] [^=\s]+)* ?=)/g,
    ', ',
  );
}

/** The ways to read a piece as maths: "+-" may be ± or a negative term, and a last "(2)" a factor or a label. None where it is words. */
export function readingsOf(piece: string, letters: readonly string[], place: number): Line[] {
  const continues = piece.startsWith('=') ? '=' : piece.startsWith('≈') ? '≈' : null;
  const text = continues ? piece.slice(1) : piece;
  // After "x =", a comma with no space still lists values.
  const spaced = text.replace(/^([a-z] ?= ?-?\d+),(-?\d{1,2})$/, '$1, $2');
  const spellings = [
    spaced,
    text.replace(/\+-/g, '+ -'),
    withCommas(text),
    text.replace(/(?<==.*) \(\d\)$/, ''),
  ];
  const texts = new Set(spellings.map(respelled).flatMap((each) => [each, ...meaningsOf(each)]));
  const read = (each: string): Statement =>
    withoutIndices(subscriptsAsVariables(treeIn(each, letters)), letters);
  return [...texts].flatMap((each) => {
    const tree = orNull(() => read(each));
    return tree ? [{ tree, continues, place }] : [];
  });
}
