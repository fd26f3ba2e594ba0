import { Rational } from '@algebra-photo-solver/calculator';
import { numberTree } from '@algebra-photo-solver/algebra/toolkit';
import { isIn, type Token, wordSet, type Words } from './token';
import { unitNamed } from './units';

const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = new Map(
  Object.entries({ dozen: 12, hundred: 100, thousand: 1e3, lakh: 1e5, million: 1e6, billion: 1e9 }),
);
export const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');
export const NUMBER_WORDS: ReadonlySet<string> = new Set([...SMALL, ...TENS, ...SCALES.keys()]);

/** 3 for "third" and 20 for "20th"; 0 for any other word. */
export function placeOf({ word }: Token): number {
  return /^\d+(st|nd|rd|th)$/.test(word) ? parseInt(word, 10) : ORDINALS.indexOf(word) + 1;
}

const COMPARATIVES = wordSet('more less fewer greater larger smaller bigger and plus minus times than');
const BEFORE_PRONOUN = wordSet(
  'the each other that this which no every any either last next same first second third middle',
);
const AN_HOUR = /^(takes?|took) an hour (?!and)|^[a-z]+ an hour (before|after|later|earlier|sooner|longer)$/;
const ANOTHER = wordSet('other another others second');

/** A value, and the place after its last word. */
type Read = readonly [value: Rational, end: number] | null;

function smallValue(word = ''): number {
  return TENS.includes(word) ? 20 + 10 * TENS.indexOf(word) : SMALL.indexOf(word);
}

/** "two thousand three hundred and five", "1.5 million", "a dozen" */
function cardinalAt(words: Words, start: number): Read {
  const wordAt = (place: number): string => words[place]?.word ?? '';
  const digits = /^-?[\d.]*\d$/.test(wordAt(start)) ? Rational.fromDigits(wordAt(start)) : null;
  const opening = digits ?? (wordAt(start) === 'a' && SCALES.has(wordAt(start + 1)) ? Rational.ONE : null);
  let [total, group, end] = [Rational.ZERO, opening ?? Rational.ZERO, opening ? start + 1 : start];
  for (let room = opening ? 0 : 100; ; end++) {
    const [small, scale] = [smallValue(wordAt(end)), SCALES.get(wordAt(end))];
    const startsFraction = end > start && denominatorOf(wordAt(end + 1)) > 0;
    if (small >= 0 && small < room && !startsFraction) {
      [group, room] = [group.add(Rational.of(small)), small >= 20 ? 10 : 0];
    } else if (scale && !group.isZero()) {
      [group, room] = [group.multiply(Rational.of(scale)), 100];
      if (scale > 100) [total, group] = [total.add(group), Rational.ZERO];
    } else if (wordAt(end) !== 'and' || room < 100 || end === start || smallValue(wordAt(end + 1)) < 0) break;
  }
  return end > start ? [total.add(group), end] : null;
}

function denominatorOf(word: string): number {
  if (/^(half|halves)$/.test(word)) return 2;
  return /^quarters?$/.test(word)
    ? 4
    : word.startsWith('second')
      ? 0
      : ORDINALS.indexOf(word.replace(/s$/, '')) + 1;
}

/** "3/4", "two thirds", "a quarter of", "half" */
function fractionAt(words: Words, start: number): Read {
  const wordAt = (place: number): string => words[place]?.word ?? '';
  if (wordAt(start) === 'half') {
    return /^(first|second|other|each) |^in (?!the|an?$)/.test(`${wordAt(start - 1)} ${wordAt(start + 1)}`)
      ? null
      : [Rational.HALF, start + 1];
  }
  const [top, end] = cardinalAt(words, start) ?? [
    /^an?$/.test(wordAt(start)) ? Rational.ONE : null,
    start + 1,
  ];
  if (!top) return null;
  if (wordAt(end) === '/' && /^[1-9]\d*$/.test(wordAt(end + 1))) {
    return [top.divide(Rational.fromDigits(wordAt(end + 1))), end + 2];
  }
  const bottom = denominatorOf(wordAt(end));
  // "A third number", "10 fourth grade students" and "3 quarters" hold no fraction.
  const isPlain = /^(of|as|the|full|that)$/.test(wordAt(end + 1)) || !!unitNamed(wordAt(end + 1));
  const isSpelled = bottom === 2 || (top.isOne() ? wordAt(start) === 'one' : wordAt(end).endsWith('s'));
  const isFraction = bottom > 1 && (isPlain || (isSpelled && !wordAt(end).startsWith('quarter')));
  return isFraction ? [top.divide(Rational.of(bottom)), end + 1] : null;
}

function numberAt(words: Words, start: number): Read {
  if (words[start]?.word === 'negative') {
    const read = numberAt(words.slice(start + 1, start + 12), 0);
    return read && [read[0].negate(), start + 1 + read[1]];
  }
  const around = words
    .slice(Math.max(0, start - 1), start + 3)
    .map(({ word }) => word)
    .join(' ');
  if (AN_HOUR.test(around) && !unitNamed(words[start - 1]?.word ?? '')) return [Rational.ONE, start + 1];
  const read = fractionAt(words, start) ?? cardinalAt(words, start);
  if (!read?.[0].isInteger() || read[0].isNegative()) return read;
  // "2 1/2" and "two and a half", but not "4 and one third of a number".
  const isJoined = words[read[1]]?.word === 'and';
  const part = fractionAt(words, read[1] + Number(isJoined));
  const isMixed = isJoined ? words[read[1] + 1]?.word === 'a' : words[read[1] + 1]?.word === '/';
  return part && isMixed && words[part[1]]?.word !== (isJoined ? 'of' : '')
    ? [read[0].add(part[0]), part[1]]
    : read;
}

/** The "one" of "one car … the other" and "each one" counts nothing. */
function isPronoun(words: Words, place: number, hasAnother: boolean): boolean {
  const [previous, next] = [words[place - 1], words[place + 1]];
  if ((isIn(BEFORE_PRONOUN, previous) && !isIn(COMPARATIVES, next)) || next?.word === 'twice') return true;
  // "Twice one and three times the other"
  const isPaired = words.slice(place, place + 7).some(({ word }) => word === 'other');
  if (isPaired && /^(and|plus|minus)$/.test(next?.word ?? '') && previous?.word !== 'is') return true;
  if (!next || !/^[a-z]/.test(next.word) || isIn(COMPARATIVES, next))
    return /..(er|est)$/.test(previous?.word ?? '') && previous?.word !== 'after';
  if (/^(day|night|week|year)$/.test(next.word) && !/^(later|ago|from)$/.test(words[place + 2]?.word ?? '')) {
    return !/^(for|in|after|within|is|by|than)$/.test(previous?.word ?? '');
  }
  return (
    !unitNamed(next.word) &&
    (hasAnother || /^(number|integer|positive|angle|side|leg|piece|part)$/.test(next.word))
  );
}

/** Each number, in digits or words, as one token. "Twice" becomes "2 times". */
export function withNumbers(words: Words): Token[] {
  const hasAnother = words.some((token) => isIn(ANOTHER, token));
  const tokens: Token[] = [];
  for (let place = 0; place < words.length; place++) {
    const token = words[place] as Token;
    const multiple = ['twice', 'thrice'].indexOf(token.word) + 2;
    const [value, end] = (multiple > 1 ? [Rational.of(multiple), place + 1] : numberAt(words, place)) ?? [];
    if (
      !value ||
      !end ||
      token.value ||
      (token.word === 'one' && end === place + 1 && isPronoun(words, place, hasAnother))
    ) {
      tokens.push(token);
      continue;
    }
    const isDecimal = words.slice(place, end).some(({ word }) => word.includes('.'));
    const word = end === place + 1 ? token.word : '#';
    tokens.push({
      ...token,
      word,
      lemma: word,
      end: words[end - 1]?.end ?? 0,
      value,
      tree: numberTree(value, isDecimal),
    });
    if (multiple > 1) tokens.push({ ...token, word: 'times', lemma: 'time' });
    // "Nine (9)" says it twice.
    const [again, close = 0] = (words[end]?.word === '(' && numberAt(words, end + 1)) || [];
    place = again?.equals(value) && words[close]?.word === ')' ? close : end - 1;
  }
  return tokens;
}
