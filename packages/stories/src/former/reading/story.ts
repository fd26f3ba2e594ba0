import { Decline } from '../engine';
import { Rational } from '@algebra-photo-solver/calculator';
import { withDigits } from './numberWords';
import { keysOf, relationWordsIn, rootOf, unitAt } from './vocabulary';

export const NUMBER = String.raw`-?\$?(?:\d+ \d+/\d+|\d+/\d+|\d*\.\d+|\d+)`;

export interface Clause {
  readonly text: string;
  readonly isQuestion: boolean;
}

/** One number in the text, with the words on each side of it as far as the next number or the clause's end. */
export interface Mention {
  readonly value: Rational;
  readonly digits: string;
  /** `$`, `%`, a plural such as `feet` or `square inches`, or empty. */
  readonly unit: string;
  readonly before: string;
  /** After the unit. */
  readonly after: string;
  readonly clause: Clause;
}

/** The text is not of the kind being tried, or says something that the kind cannot account for. */
export function misread(): never {
  throw NOT_UNDERSTOOD;
}

const NOT_UNDERSTOOD = new Decline(
  'unsupported',
  'I could not turn every part of this word problem into an equation. If you can write the equation, type that instead.',
);

/** What `read` gives, or nothing if it misreads. */
export function understood<Reading>(read: () => Reading): Reading[] {
  try {
    return [read()];
  } catch (error) {
    if (error !== NOT_UNDERSTOOD) throw error;
    return [];
  }
}

export function need(condition: unknown): asserts condition {
  if (!condition) misread();
}

export function only<Item>(items: readonly Item[]): Item {
  const [item] = items;
  return item !== undefined && items.length === 1 ? item : misread();
}

export function valueOf(digits: string): Rational {
  const [, sign, whole = '0', top = '0', bottom = '1'] =
    /^(-?)\$?(?:(\d+) )?([\d.]+)(?:\/(\d+))?$/.exec(digits) ?? [];
  need(Number(bottom) > 0);
  const size = Rational.fromDigits(whole).add(Rational.fromDigits(top).divide(Rational.fromDigits(bottom)));
  return sign ? size.negate() : size;
}

const RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/\b(Mr|Mrs|Ms|Dr|St|Mt|Jr)\./g, '$1'],
  [/\b([ap])\.m\.(?= [a-z,])/g, '$1m'],
  [/\b([ap])\.m\./g, '$1m.'],
  [/\b(ft|in|yd|lbs?|oz|hrs?|mi|min|sq)\.(?= [a-z]|[,?])/g, '$1'],
  [/(\d) ?in\.(?= |$)/g, '$1 inches.'],
  [/(\d) ?(?:percent|per cent|%)/g, '$1%'],
  [/\$ /g, '$'],
  [/\$?(\d[\d.]*)[- ]dollars?\b/g, '$$$1'],
  [/(\d) ?¢/g, '$1 cents'],
  [/(\d) ?[°º]/g, '$1 degrees'],
  [/(\d)-(?=[a-z])/gi, '$1 '],
  [/\bmiles? (?:per|an) hour\b|\bmi\/hr?\b|\bm\.p\.h\b/gi, 'mph'],
  [/\b(?:kilomet(?:er|re)s?|km) (?:per|an) hour\b|\bkm\/hr?\b/gi, 'kph'],
  [/(\d) ?(ft|in|cm|mm|km|m|yd)(?:²|\^2)/g, '$1 square $2'],
  [/(\d)(ft|cm|mm|km|m|yd|kg|mph|lbs?|oz|m[lL]|L)\b/g, '$1 $2'],
  [/\bmark[- ]up\b/gi, 'markup'],
  [/\b(up|down)[- ](stream|river)\b/gi, '$1stream'],
  [/\b(head|tail) wind\b/gi, '$1wind'],
  [/\bwhat's\b/gi, 'what is'],
  [/ ?=[ ?_]*$/, ''],
  [/([a-z\d%]) (?=(?:Find|What|How) )/g, '$1. '],
  [/\b(?:I-|(?:Route|Highway|Interstate) )\d+\b(?! (?:mph|kph|miles))/g, 'the highway'],
  [/(\d+ minutes) \(\S+(?: of an)? hours?\)/, '$1'],
  [/^(?:translate(?: and solve)?|solve|word problem)[:.] /i, ''],
  [/(?:\([a-d]\)|[ⓐ-ⓓ]) ?/g, ''],
];

export function normalised(text: string): string {
  const plain = text
    .replace(/[−–](?=[\d$])/g, '-')
    .replace(/[’‘]/g, "'")
    .replace(
      /(\d?) ?([¼-¾⅓-⅞])/g,
      (_, whole: string, part: string) => `${whole} ${part.normalize('NFKC').replace('⁄', '/')}`,
    )
    .replace(/\b\d{1,3}(?:,\d{3})+\b/g, (digits) => digits.replace(/,/g, ''))
    .replace(/\s+/g, ' ')
    .trim();
  return RESPELLINGS.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    withDigits(plain),
  );
}

const ASKS = /^(?:find|how|what|determine|calculate|compute|evaluate|(?:in|after|for|at) (?:how|what))\b/i;
const VERB = /\b(?:is|are|was|were|will be|equals|measures)\b/i;
/** Places where one statement may end and another begin. */
const JOINT =
  /,? (?:and|but|while|whereas) (?=(?:the|his|her|their|its|he|she|they|it|one|there|[A-Z][a-z]+)\b|\S+ (?:more|fewer|less|times) )|, (?=(?:the|his|her|their|its|he|she|they)\b)|; /g;

function isComplete(text: string): boolean {
  return (
    VERB.test(text) || /\b(?:more|fewer|less) .*\bthan\b|\bas many\b|\bsame number of \w+ as\b/.test(text)
  );
}

function splitStatements(text: string): string[] {
  for (const joint of text.matchAll(JOINT)) {
    const [left, right] = [text.slice(0, joint.index), text.slice(joint.index + joint[0].length)];
    const isMidSum = /\b(?:sum|difference|product|quotient) (?:of|between) (?!.*\b(?:and|is|was)\b)/i.test(
      left,
    );
    if (
      isComplete(left) &&
      isComplete(right) &&
      !isMidSum &&
      !/^(?:the (?:result|answer)|you get)\b/.test(right)
    ) {
      return [left, ...splitStatements(right)];
    }
  }
  return [text];
}

function clausesOf(sentence: string): Clause[] {
  const bare = sentence.replace(/[.?!]+$/, '');
  const [, condition, question] =
    /^(.+?),? (?:then )?((?:find|(?<=, |then )(?:how|what))\b.*)$/.exec(bare) ?? [];
  if (
    condition &&
    question &&
    !ASKS.test(bare) &&
    (/^if /i.test(condition) || bare.includes(`, ${question}`))
  ) {
    return [...clausesOf(condition), ...clausesOf(question)];
  }
  const [, asked, given] = /^(.+?),? (?:if|given that|such that) (.+)$/.exec(bare) ?? [];
  if (asked && given && ASKS.test(asked)) return [{ text: asked, isQuestion: true }, ...clausesOf(given)];
  if (ASKS.test(bare) || sentence.endsWith('?')) return [{ text: bare, isQuestion: true }];
  return bare
    .replace(/^(?:if|suppose(?: that)?) /i, '')
    .replace(/,? which (is|was) (?=-?\$?\d)/, '; this $1 ')
    .replace(/, for a total of /, '; the total is ')
    .split('; ')
    .flatMap(splitStatements)
    .map((text) => ({ text, isQuestion: false }));
}

function mentionsIn(clause: Clause): Mention[] {
  const matches = [...clause.text.matchAll(new RegExp(NUMBER, 'g'))];
  let start = 0;
  return matches.map((match, index) => {
    const before = clause.text.slice(start, match.index).toLowerCase();
    const rest = clause.text.slice(match.index + match[0].length, matches[index + 1]?.index).toLowerCase();
    const { unit, length } = match[0].includes('$') ? { unit: '$', length: 0 } : unitAt(rest);
    start = match.index + match[0].length + length;
    return {
      value: valueOf(match[0]),
      digits: match[0].replace('$', ''),
      unit,
      before,
      after: rest.slice(length),
      clause,
    };
  });
}

interface Parsed {
  readonly text: string;
  readonly lowerCase: string;
  readonly clauses: readonly Clause[];
  readonly mentions: readonly Mention[];
}

/** Each kind of problem reads the same text in turn. */
let latest: Parsed | null = null;

function parsed(text: string): Parsed {
  if (latest?.text !== text) {
    const clauses = text.split(/(?<=[.?!]) (?=\S)/).flatMap(clausesOf);
    latest = { text, lowerCase: text.toLowerCase(), clauses, mentions: clauses.flatMap(mentionsIn) };
  }
  return latest;
}

/** A word problem being read as one kind. It keeps count of which numbers and relations have been used. */
export class Story {
  readonly clauses: readonly Clause[];
  private readonly mentions: readonly Mention[];
  private readonly lowerCase: string;
  private readonly used = new Set<Clause | Mention>();

  constructor(readonly text: string) {
    ({ clauses: this.clauses, mentions: this.mentions, lowerCase: this.lowerCase } = parsed(text));
  }

  /** All that is asked, in lower case. */
  get question(): string {
    return this.clauses
      .filter((clause) => clause.isQuestion)
      .map((clause) => clause.text.toLowerCase())
      .join('. ');
  }

  says(pattern: RegExp): boolean {
    return pattern.test(this.lowerCase);
  }

  /** The statements that have not been read whole. */
  statements(): Clause[] {
    return this.clauses.filter((clause) => !clause.isQuestion && !this.used.has(clause));
  }

  /** The numbers that are still to be accounted for. */
  numbers(test: (mention: Mention) => unknown = () => true): Mention[] {
    return this.mentions.filter(
      (mention) => !this.used.has(mention) && !this.used.has(mention.clause) && test(mention),
    );
  }

  use(...parts: readonly (Clause | Mention)[]): void {
    parts.forEach((part) => this.used.add(part));
  }

  take(test?: (mention: Mention) => unknown): Mention[] {
    const taken = this.numbers(test);
    this.use(...taken);
    return taken;
  }

  /** A number said again, as in "how much of the 30% solution", adds nothing. */
  takeRepeats(of: readonly Mention[]): void {
    this.take(({ value, unit }) => of.some((first) => first.unit === unit && first.value.equals(value)));
  }

  /** The 2 of "the two cars" only counts what the problem is about. */
  takeHeadcount(count: number, nouns: RegExp = /^ (?:different )?(?:kinds|types)\b/): void {
    this.take(
      ({ value, unit, before, after }) =>
        value.equals(Rational.of(count)) &&
        unit === '' &&
        (nouns.test(after) || (/(?:^|\b(?:the|these) )$/.test(before) && /^ [a-z ]*[sn]\b/.test(after))),
    );
  }

  /** Whether the text has these words, in some form, outside the clause. */
  saysElsewhere(clause: Clause, words: string): boolean {
    const roots = this.clauses
      .filter((other) => other !== clause)
      .flatMap((other) => keysOf(other.text).map(rootOf));
    return keysOf(words).every((key) => roots.includes(rootOf(key)));
  }

  /** Declines unless every number is used, and every relation word left is one that this kind gives a meaning to. */
  finish(understood: string): void {
    const allowed = understood.split(' ');
    const unread = this.clauses.filter((clause) => !this.used.has(clause));
    need(this.numbers().length === 0);
    need(unread.every((clause) => relationWordsIn(clause.text).every((word) => allowed.includes(word))));
  }
}
