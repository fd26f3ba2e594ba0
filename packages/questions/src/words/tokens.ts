import {
  compound,
  type Fault,
  functionsIn,
  nodesOf,
  number,
  parse,
  type ParseOptions,
  print,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import type { Piece } from './pieces';
import { type Sort, sortOf } from './sorts';

export interface Maths extends Piece {
  readonly kind: 'maths';
  /** "fifth" is an `ordinal`, and "five" is `spelled`. */
  readonly sort: Sort | 'ordinal' | 'spelled';
  readonly tree: Statement;
  /** Where it does not parse; the tree then means nothing. */
  readonly fault?: Fault;
  /** It was put in words: "the sum of x and 7". */
  readonly isWorded?: boolean;
}

export type Token = Maths | (Piece & { readonly kind: 'word' | 'stop' | 'comma' });

export const CARDINALS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const ORDINALS =
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'.split(
    ' ',
  );
const TENS = 'twent thirt fort fift sixt sevent eight ninet'.split(' ');

function countIn(word: string, units: readonly string[], ending: string): number | null {
  const [head = '', tail] = word.split('-');
  const tens = TENS.findIndex((stem) => head === stem + (tail === undefined ? ending : 'y')) + 2;
  const rest = tens < 2 ? units.indexOf(word) : tail === undefined ? 0 : units.indexOf(tail);
  return rest < 0 ? null : (tens < 2 ? 0 : 10 * tens) + rest;
}

const NUMERALS: Readonly<Record<string, number>> = { I: 1, II: 2, III: 3, IV: 4 };

function wordTokens(piece: Piece, isNumeral = false): Token[] {
  const text = piece.text
    .toLowerCase()
    .replace('’', "'")
    .replace(/^([ag])\.p\.?$/, '$1p');
  const as = (sort: Maths['sort'], tree: Statement): Token[] => [{ ...piece, kind: 'maths', sort, tree }];
  const place = /^\d+[a-z]{2}$/.test(text) ? parseInt(text, 10) : countIn(text, ORDINALS, 'ieth');
  const count = countIn(text, CARDINALS, 'y');
  if (isNumeral && /^(?:I+|IV)$/.test(piece.text)) return as('number', number(NUMERALS[piece.text] ?? 0));
  if (/^n-?th$/.test(text)) return as('ordinal', variable('n'));
  if (place !== null) return as('ordinal', number(place));
  // "zero" is far more often a root than a count.
  if (count) return as('spelled', number(count));
  if (!text.includes('-') || /^[xyt]-/.test(text))
    return [{ ...piece, kind: 'word', text: text.replace('-', ' ') }];
  return text.split('-').flatMap((part) => wordTokens({ ...piece, text: part }));
}

/**
 * Capitals matter in formulas such as A = (b + B)h/2. They mean nothing where they are only X, Y and Z,
 * or where a keyboard has capitalised the first letter of a problem in one unknown.
 */
function caseFolder(maths: string): (piece: Piece) => string {
  const letters =
    maths.replace(/sqrt|cbrt|root|abs|log|ln|sin|cos|tan|pi|\band\b|\bor\b/gi, '').match(/[a-z]/gi) ?? [];
  if (letters.every((letter) => letter >= 'a' || 'XYZ'.includes(letter)))
    return ({ text }) => text.replace(/[XYZ]/g, (letter) => letter.toLowerCase());
  const first = maths.charAt(0).toLowerCase();
  const isAutoCapital = letters.length > 1 && letters.slice(1).every((letter) => letter === first);
  return ({ text, start }) =>
    isAutoCapital && start === 0 ? text.charAt(0).toLowerCase() + text.slice(1) : text;
}

function asUnknown(letter: string): RegExp {
  return new RegExp(
    String.raw`(?:[Ss]olve.* for|[Mm]ake|[Ff]ind|alue of) ${letter}(?![\w^(])|(?:^|[^\w+*/^ (-]|[a-z]{2} |, )${letter} ?= ?[^?]`,
  );
}

const [UNKNOWN_E, UNKNOWN_I] = [asUnknown('e'), asUnknown('i')];

function asLetter(letter: string): RegExp {
  return new RegExp(
    String.raw`\b${letter} (?:is|as) (?:real\b|(?:just |only )?an? (?:ordinary )?(?:variable|letter))`,
  );
}

const [LETTER_E, LETTER_I] = [asLetter('e'), asLetter('i')];

/** What e, i and f stand for is settled once, by the words and all the maths together. */
function optionsFor(all: string, maths: readonly string[]): ParseOptions {
  // The f of "the function f" is not a letter that stands for a number.
  const isPointer = (text: string): boolean => /^[fgh]$/.test(text) && /function|graph of/i.test(all);
  const isFormula = /subject|rearrang/i.test(all) && !/e ?\^/.test(all);
  const [longest] = maths
    .filter((text) => /(?<!s|p)i(?!f|nf)/.test(text))
    .sort((a, b) => b.length - a.length);
  const parsed = longest === undefined ? null : parse(longest);
  const isImaginary =
    parsed?.ok && nodesOf(parsed.tree).some((node) => node.kind === 'constant' && node.name === 'i');
  return {
    functions: functionsIn(maths.filter((text) => !isPointer(text)).join(';')),
    euler: !UNKNOWN_E.test(all) && !LETTER_E.test(all) && !isFormula,
    imaginary:
      /complex (?!frac|rational)|imaginary|terms of i\b|\ba ?\+ ?bi\b/i.test(all) ||
      (Boolean(isImaginary) && !UNKNOWN_I.test(all) && !LETTER_I.test(all) && !isFormula),
    recurring: /recurring|repeating/i.test(all),
  };
}

const POINT_NAME =
  /^(?:[A-Z] ?=?|\((?:[a-z], ?[a-z]|[^(),]+, ?[a-z]\([^(),]+\))\) ?=) ?(?=\((?:[^(),]|\([^()]*\))*,(?:[^()]|\([^()]*\))*\)$)/;
/** Where these are spoken of, C(6, 2) is a point and no count of choices. */
const OF_POINTS = /point|line|distance|slope|gradient|cent(?:er|re)|circle|segment|vert/i;

/** The name of a point or a listed sequence, and a currency sign, say nothing about the numbers. */
function parsable(text: string, all: string): string {
  const isCount = /^[CP]\(\w+, ?\w+\)$/.test(text) && !OF_POINTS.test(all);
  return (isCount ? text : text.replace(POINT_NAME, ''))
    .replace(/^[a-z](?:_n)? ?= ?(?=\{[^=<>≤≥]*,)/i, '')
    .replace(/[$£€₹]/g, '');
}

/** "x < 1 or x > 3" is one statement, where "x = 1 and y = 3" is two. */
function withJoinedCases(tokens: Token[]): Token[] {
  if (tokens.length < 3) return tokens;
  const joined: Token[] = [];
  for (const token of tokens) {
    const [first, word] = joined.slice(-2);
    const sorts =
      first?.kind === 'maths' && token.kind === 'maths' && word?.kind === 'word'
        ? [first.sort, token.sort]
        : [];
    const joins =
      word?.text === 'and'
        ? sorts.every((sort) => sort === 'inequality')
        : word?.text === 'or' &&
          sorts.every((sort) => ['inequality', 'equation', 'assignment'].includes(sort));
    if (!joins || first?.kind !== 'maths' || token.kind !== 'maths' || !word) {
      joined.push(token);
      continue;
    }
    const joiner = word.text === 'or' ? 'or' : 'and';
    const earlier =
      first.tree.kind === 'compound' && first.tree.joiner === joiner ? first.tree.parts : [first.tree];
    const tree = compound(joiner, [...earlier, token.tree]);
    joined.splice(-2, 2, {
      ...first,
      text: `${first.text} ${joiner} ${token.text}`,
      end: token.end,
      tree,
      sort: sortOf(tree),
    });
  }
  return joined;
}

/** Parses the maths of a problem and its note, whose letters must mean the same in both. */
export function tokensOf(texts: readonly (readonly Piece[])[], all: string): Token[][] {
  const maths = texts.flat().filter(({ kind }) => kind === 'maths');
  const fold = caseFolder(maths.map(({ text }) => text).join(';'));
  const options = optionsFor(
    all,
    maths.map((piece) => parsable(fold(piece), all)),
  );
  const tokensFor = (piece: Piece, place: number, pieces: readonly Piece[]): Token[] => {
    if (piece.kind !== 'maths')
      return piece.kind === 'word'
        ? wordTokens(piece, /^quadrant$/i.test(pieces[place - 1]?.text ?? ''))
        : [{ ...piece, kind: piece.kind }];
    const text = fold(piece);
    const parsed = parse(parsable(text, all), options);
    const read = parsed.ok
      ? { tree: parsed.tree, sort: sortOf(parsed.tree) }
      : { tree: number(0), sort: 'other' as const, fault: parsed.fault };
    // 0.1(6) recurs only by the words beside it, so its text must say so itself.
    const shown = options.recurring && parsed.ok ? print(parsed.tree) : text;
    const { start, end, isWanted } = piece;
    return [{ kind: 'maths', text: shown, start, end, isWanted, ...read }];
  };
  return texts.map((pieces) => withJoinedCases(pieces.flatMap(tokensFor)));
}
