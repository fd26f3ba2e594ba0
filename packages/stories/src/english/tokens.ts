import { Rational } from '@algebra-photo-solver/calculator';
import { numberTree } from '@algebra-photo-solver/algebra/toolkit';
import { distance } from 'fastest-levenshtein';
import { inWorkingUnits, withUnits } from './measures';
import { NUMBER_WORDS, ORDINALS, withNumbers } from './numberWords';
import { isEnglish, tag } from './tagger';
import type { Token, Words } from './token';
import { unit, unitNamed } from './units';
import { KEY_WORDS } from './vocabulary';

const TITLE = String.raw`\b(?:mrs?|ms|dr)\b\.? ?`;
const CLOCK = String.raw`\b(?:\d\d?(?::\d\d)? ?[ap]\.?m|noon)\b`;
const DIGITS = String.raw`\d+(?:st|nd|rd|th)\b|\d{1,3}(?:,\d{3})+(?!\d)(?:\.\d+)?|(?:\d+|(?<![\p{L}.]))\.\d+|\d+`;
const PIECE = new RegExp(
  String.raw`${TITLE}\p{L}+|${CLOCK}|${DIGITS}|\^2|n't|'s\b|\p{L}+?(?=n't)|\p{L}+|[^\s"'\x60]`,
  'giu',
);

/** Short forms, and slips that are English words. Each is tried on a word between its neighbours: "how [may] pens". */
const REWRITES: readonly (readonly [RegExp, string])[] = [
  [/\[mph]/, 'miles per hour'],
  [/\[km?ph]/, 'km per hour'],
  [/\[(n't|cannot)]/, 'not'],
  [/\[&]/, 'and'],
  [/^i \[m]/, 'am'],
  [/\[shall]/, 'will'],
  [/\[em]/, 'them'],
  [/\[(wat|wht)]/, 'what'],
  [/\[whats]/, 'what is'],
  [/^(what|wat) \[r]/, 'are'],
  [/^the \[some] of$/, 'sum'],
  [/\[diff]/, 'difference'],
  [/\[nos]|\[no] 's$/, 'numbers'],
  [/^no \['s]|\[_]/, ''],
  [/^\d+ \[x] (another|the|as|a)$|^\d+ \[[*×]] (a|the)$/, 'times'],
  [/\[successive] (odd|even|integers|numbers|positive|whole|natural)$/, 'consecutive'],
  [/\[#] '?s$/, 'numbers'],
  [/^# \['?s]/, ''],
  [/\[#] \D/, 'number'],
  [/^(the|is|of|a|and|than|to|dollars) \[\1]/, ''],
  [/\[[?!;]]/, '.'],
  [/\[nickles]/, 'nickels'],
  [/\[everyday]/, 'every day'],
  [/\[velocity] of$/, 'speed'],
  [/\[airspeed]/, 'speed in still air'],
  [/\[tailwind]/, 'tail wind'],
  [/\[headwind]/, 'head wind'],
  [/\[apiece]|^a \[piece] [.,?]?$/, 'each'],
  [/\[per] cent$|\[a] piece$/, ''],
  [/^per \[cent]/, '%'],
  [/^(more|less|fewer|older|younger|greater|larger) \[(then|that)]/, 'than'],
  [/\[there] (ages?|sum|difference|product)$/, 'their'],
  [/^(a|the|original|new|one|two|digit|that) \[no] ([.,?]|is|has|of|find|)$/, 'number'],
  [/^(what|that|who) \['s]/, 'is'],
  [/^how \[may]/, 'many'],
  [/^(subtracted|taken|away) \[form]/, 'from'],
  [/^(times|twice|if|\.) \[on] (of|number)$/, 'one'],
  [/^\S* \[numeral]/, 'number'],
  [/^years \[old] than$/, 'older'],
  [/^it \['s] (digits|square|reciprocal|width|length)$/, ''],
  [/^(of|and|than|times|twice) \[it] 's$/, 'its'],
  [/^(\d+|two|three|four|five) \[time] \w/, 'times'],
];

function clockTime(word: string): Partial<Token> {
  const [, hour, minutes = '0', half] =
    /^(\d\d?)(?::(\d\d))? ?([ap])?/.exec(word === 'noon' ? '12p' : word) ?? [];
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const value = Rational.of(hours * 60 + Number(minutes), 60);
  return { value, tree: numberTree(value, true), unit: unit("o'clock") };
}

/** Joins what the text joins with a hyphen, a colon or a minus sign, and drops the stop of a short form. */
function piecesOf(text: string): Token[] {
  const pieces = [...text.matchAll(PIECE)].map(({ 0: written, index: start }): Token => {
    const word = written.toLowerCase().replace(/(?<=\d),/g, '');
    return {
      word: word.replace(/^(mrs?|ms|dr)\b\.? ?/, '$1 '),
      lemma: '',
      tag: 'X',
      start,
      end: start + written.length,
    };
  });
  const tokens: Token[] = [];
  for (let place = 0; place < pieces.length; place++) {
    const [token, next, last] = [pieces[place] as Token, pieces[place + 1], tokens.at(-1)];
    const [previous = '', following = '', end = 0] = [last?.word, next?.word, next?.end];
    const [touchesLast, touchesNext] = [last?.end === token.start, next?.start === token.end];
    const around = `${previous} ${token.word} ${following}`;
    const isHyphen = touchesLast && (touchesNext || NUMBER_WORDS.has(previous));
    if (last && / - [a-z]/.test(around) && (isHyphen || previous === 't')) {
      if (/^\d/.test(previous) || NUMBER_WORDS.has(previous) || unitNamed(previous)) continue;
      Object.assign(last, { word: `${previous}-${following}`, end });
      place++;
    } else if (touchesNext && /(?<!\d) - [\d.]/.test(around)) {
      tokens.push({ ...token, word: `-${following}`, end });
      place++;
    } else if (last && touchesLast && /^\d\d? : [0-5]\d$/.test(around) && !/ratio/i.test(text)) {
      Object.assign(last, clockTime(`${previous}:${following}`), { end });
      place++;
    } else if (/^\d.*m$|^noon$/.test(token.word)) tokens.push({ ...token, ...clockTime(token.word) });
    else if (!/^(sq|rs|no|diff) \. |^nos \. (is|are)$|^(lbs?|ft|oz) \. of$/.test(around)) tokens.push(token);
  }
  return tokens;
}

/** A word that is not English is mended, if it is one slip away from just one key word or other word of the story. */
function mended(word: string, known: readonly string[]): string {
  if (!/^[a-z]{4,}$/.test(word) || KEY_WORDS.has(word) || unitNamed(word) || isEnglish(word)) return word;
  const isShuffle = (other: string): boolean => String([...word].sort()) === String([...other].sort());
  const isNear = (other: string): boolean =>
    distance(word, other) <= (word.length > 8 || isShuffle(other) ? 2 : 1);
  const near = known.filter((other) => other[0] === word[0] && isNear(other));
  const [nearest = word] = near.sort((a, b) => distance(word, a) - distance(word, b));
  return new Set(near.map((other) => other.replace(/s$/, ''))).size === 1 ? nearest : word;
}

/** A name is capitalised wherever it stands, and once at least in the middle of a sentence. */
function respelled(pieces: Words, text: string): Token[] {
  const isCapital = ({ start, end }: Token): boolean =>
    /^\p{Lu}\P{Lu}+$|^M[rs]/u.test(text.slice(start, end));
  const inside = pieces.filter(
    (token, place) => isCapital(token) && !/^[.?!:]$/.test(pieces[place - 1]?.word ?? '.'),
  );
  const known = [...KEY_WORDS, ...new Set(pieces.map(({ word }) => word).filter(isEnglish))];
  const hasLetterNames = /\bB\b/.test(text) && !text.includes('=');
  return pieces.flatMap((token, place) => {
    const letter = text.slice(token.start, token.end);
    const isArticle =
      letter === 'A' &&
      /^[.?!]$/.test(pieces[place - 1]?.word ?? '.') &&
      !/^(can|is|takes|and|,|has|does|works|starts)$/.test(pieces[place + 1]?.word ?? '');
    if (hasLetterNames && /^[A-C]$/.test(letter) && !isArticle)
      return { ...token, word: letter, lemma: letter, isName: true };
    const isName =
      isCapital(token) && !KEY_WORDS.has(token.word) && inside.some(({ word }) => word === token.word);
    const ordinal = /^\d+(st|nd|rd|th)$/.test(token.word) ? ORDINALS[parseInt(token.word) - 1] : undefined;
    const word =
      ordinal ?? (isCapital(token) && token.word.length < 7 ? token.word : mended(token.word, known));
    const setting = `${pieces[place - 1]?.word ?? ''} [${word}] ${pieces[place + 1]?.word ?? ''}`;
    const isPiece = word === 'a' && pieces[place + 2]?.word === 'of';
    const rewritten = isPiece ? undefined : REWRITES.find(([slip]) => slip.test(setting))?.[1];
    const words = rewritten?.split(' ').filter(Boolean) ?? [word];
    return words.map((each) => ({ ...token, word: each, lemma: each, isName }));
  });
}

export function tokensOf(text: string): Token[] {
  const plain = text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/\((s|arithmetic mean)\)/g, (aside) => ' '.repeat(aside.length))
    .replace(/\ba pair of(?= (\w+ ){0,3}(integers|numbers))/gi, (pair) => 'two'.padEnd(pair.length));
  const numbered = withNumbers(respelled(piecesOf(plain), plain));
  // An inch on a map is no part of a mile.
  const tokens =
    /\b(map|drawing|model|blueprint)\b/i.test(plain) && /represent|scale|actual|stands? for/i.test(plain)
      ? numbered
      : inWorkingUnits(withUnits(numbered));
  tag(tokens);
  return tokens;
}
