import type { Expression } from '@algebra-photo-solver/notation';
import { after, type Token, type Words } from '../english/token';

/**
 * A pattern is a row of items, each perhaps followed by `?`, `*` or `+`:
 * - `sum|total`: any of these words, as written or as a lemma; `!sum` only as written; `NOUN` is a part of speech, and `_` any token;
 * - `#`, `#money`: a number, which is captured; `@time`: a unit with no number;
 * - `<term>`: a phrase of the grammar, whose values are captured;
 * - `( a b / c )`: either row; `^` and `$`: the ends of the words.
 */
type Matcher = (
  input: Input,
  at: number,
  values: Values,
  next: (end: number, values: Values) => void,
) => void;
type Values = readonly Expression[];

export interface Match<Value = Values> {
  readonly end: number;
  readonly value: Value;
}

export interface Input {
  readonly words: Words;
  phrasesAt?(name: string, at: number): readonly Match[];
}

function tokenMatcher(source: string): Matcher {
  const names = new Set(source.split('|'));
  const marked = (mark: string): Set<string> =>
    new Set([...names].flatMap((name) => (name[0] === mark ? name.slice(1) : [])));
  const [exact, numbered, bare, isAny] = [marked('!'), marked('#'), marked('@'), names.has('_')];
  const hasTags = /[A-Z]/.test(source);
  const fits = ({ word, lemma, tag, value, unit }: Token): boolean =>
    isAny ||
    names.has(word) ||
    (lemma !== word && names.has(lemma)) ||
    (hasTags && names.has(tag)) ||
    (exact.size > 0 && exact.has(word)) ||
    (value !== undefined && numbered.has('')) ||
    (unit !== undefined && (value ? numbered : bare).has(unit.dimension));
  const captures = source.startsWith('#');
  return ({ words }, at, values, next) => {
    const token = words[at];
    if (token && fits(token)) next(at + 1, captures && token.tree ? [...values, token.tree] : values);
  };
}

function itemMatcher(source: string): Matcher {
  if (source === '^') return (_, at, values, next) => at === 0 && next(at, values);
  if (source === '$') return ({ words }, at, values, next) => at === words.length && next(at, values);
  if (!source.startsWith('<')) return tokenMatcher(source);
  const name = source.slice(1, -1);
  return (input, at, values, next) => {
    for (const { end, value } of input.phrasesAt?.(name, at) ?? []) next(end, [...values, ...value]);
  };
}

function inRow(first: Matcher, second: Matcher): Matcher {
  return (input, at, values, next) => first(input, at, values, (end, more) => second(input, end, more, next));
}

function repeated(item: Matcher, sign: string): Matcher {
  const maybe: Matcher = (input, at, values, next) => {
    item(input, at, values, sign === '?' ? next : (end, more) => end > at && maybe(input, end, more, next));
    next(at, values);
  };
  return sign === '+' ? inRow(item, maybe) : maybe;
}

function groupMatcher(parts: string[]): Matcher {
  const rows: Matcher[][] = [[]];
  for (let part = parts.shift(); part !== undefined && part !== ')'; part = parts.shift()) {
    const row = rows.at(-1) as Matcher[];
    if (part === '/') rows.push([]);
    else if ('?*+'.includes(part)) row.push(repeated(row.pop() as Matcher, part));
    else row.push(part === '(' ? groupMatcher(parts) : itemMatcher(part));
  }
  const choices = rows.map((row) => row.reduceRight((rest, item) => inRow(item, rest)));
  return (input, at, values, next) => choices.forEach((choice) => choice(input, at, values, next));
}

const compiled = new Map<string, Matcher>();

function matcherFor(pattern: string): Matcher {
  let matcher = compiled.get(pattern);
  if (!matcher) compiled.set(pattern, (matcher = groupMatcher(pattern.match(/[()?*+]|[^\s()?*+]+/g) ?? [])));
  return matcher;
}

/** Every way in which the pattern fits from this place. */
export function matchesAt(input: Input, pattern: string, at: number): Match[] {
  const matches: Match[] = [];
  matcherFor(pattern)(input, at, [], (end, value) => matches.push({ end, value }));
  return matches;
}

/** Each longest run of words that fits, from the left. */
export function findAll(words: Words, pattern: string, most = Infinity): Words[] {
  const [found, input, matcher, none] = [[] as Words[], { words }, matcherFor(pattern), [] as Values];
  let longest = 0;
  const note = (end: number): void => void (longest = Math.max(longest, end));
  for (let at = 0; at < words.length && found.length < most; at = Math.max(at + 1, longest)) {
    matcher(input, at, none, note);
    if (longest > at) found.push(words.slice(at, longest));
  }
  return found;
}

export function find(words: Words, pattern: string): Words | undefined {
  return findAll(words, pattern, 1)[0];
}

export function has(words: Words, pattern: string): boolean {
  return find(words, pattern) !== undefined;
}

/** What follows the first run that fits; nothing if none does. */
export function beyond(words: Words, pattern: string): Words {
  return after(words, find(words, pattern)?.at(-1));
}

export function isAll(words: Words, pattern: string): boolean {
  return matchesAt({ words }, pattern, 0).some(({ end }) => end === words.length);
}

export function without(words: Words, pattern: string): Words {
  const dropped = new Set(findAll(words, pattern).flat());
  return words.filter((token) => !dropped.has(token));
}

/** The key of the first pattern in the table that the words hold. */
export function keyFor<Key extends string>(
  words: Words,
  table: Readonly<Record<Key, string>>,
): Key | undefined {
  return (Object.keys(table) as Key[]).find((key) => has(words, table[key]));
}
