import { spend } from '../engine';
import { fraction, negate, power, root, type Expression } from '@algebra-photo-solver/notation';
import { amount, minus, plus, stated, times } from '../model';
import { NUMBER, valueOf } from './story';
import { UNIT, unitAt } from './vocabulary';

/** What the nouns of one kind of problem stand for. Each gives null for words that it does not know. */
export interface Nouns {
  readonly one: (phrase: string) => Expression | null;
  /** "the two numbers", "their ages" */
  readonly many?: (phrase: string) => readonly Expression[] | null;
  /** Told the unit of each amount, so that feet are never added to inches. */
  readonly acceptsUnit?: (unit: string) => boolean;
}

const AMOUNT = `${NUMBER}(?: (?:${UNIT}))?`;
const MORE = 'more|greater|larger|bigger|longer|wider|taller|higher|older|heavier|faster';
const LESS = 'less|fewer|smaller|shorter|narrower|lower|younger|lighter|slower|cheaper';

const pattern = (source: string): RegExp => new RegExp(`^(?:${source})$`, 'i');
const PLAIN_AMOUNT = pattern(`(${NUMBER})((?: (?:square )?(?:${UNIT}))?)(?: old| long| wide| high| tall)?`);
const OFFSET = pattern(`(${AMOUNT}) (?:(${MORE})|${LESS}) than (.+)`);
const PERCENT_OFFSET = pattern(`(${NUMBER})% (?:(more|greater) than|less than|off) (${NUMBER})`);
const MULTIPLE = pattern(`(${NUMBER}) times (?:as [a-z]+ as )?(.+)`);
const PART = pattern(String.raw`(\d+/\d+|\d*\.\d+(?= of)|${NUMBER}(?=%))(%?) (?:of |as [a-z]+ as )?(.+)`);
const COMBINATION = pattern(
  '(?:the |a )?(sum|total|difference|product|quotient|average|mean) (?:of|between) (.+)',
);
const FUNCTION = pattern(
  '(?:the (square root|square|cube|opposite|reciprocal) of (.+))|(?:its (square|cube|opposite|reciprocal))',
);
const SUFFIX = pattern('(.+) (square|cube)d');
/** "The sum of a and b divided by 2" can be read two ways, so these may not stand inside a combination. */
const INFIX_WORD = / (?:plus|minus|(?:increased|decreased|divided|multiplied) by|squared|cubed)\b/i;

const TWO_READINGS =
  /divided by \S+ times|square root of .* (?:plus|minus|times|by) |(?:square|cube) of \S+ times -?\d|-[\d.]+ squared/i;

type Join = (left: Expression, right: Expression) => Expression;

export const OPERATIONS: Readonly<Record<string, Join>> = {
  'added to': (left, right) => plus(right, left),
  'subtracted from': (left, right) => minus(right, left),
  plus,
  'increased by': plus,
  minus,
  'decreased by': minus,
  'diminished by': minus,
  'reduced by': minus,
  'multiplied by': times,
  'divided by': fraction,
  times,
};
const LEVELS = [
  / (added to|subtracted from) /gi,
  / (plus|minus|(?:increased|decreased|diminished|reduced) by) /gi,
  / (multiplied by|divided by) /gi,
];
const COMBINED: Readonly<Record<string, Join>> = {
  sum: plus,
  total: plus,
  difference: minus,
  product: times,
  quotient: fraction,
};
const FUNCTIONS: Readonly<Record<string, (operand: Expression) => Expression>> = {
  square: (operand) => power(operand, amount(2)),
  cube: (operand) => power(operand, amount(3)),
  'square root': (operand) => root(operand),
  opposite: negate,
  reciprocal: (operand) => fraction(amount(1), operand),
};

function readAmount(text: string, nouns: Nouns): Expression | null {
  const [, digits, unitText = ''] = PLAIN_AMOUNT.exec(text) ?? [];
  if (digits === undefined) return null;
  const unit = digits.includes('$') ? '$' : unitAt(unitText.toLowerCase()).unit;
  return unit === '' || nouns.acceptsUnit?.(unit) ? stated({ value: valueOf(digits), digits, unit }) : null;
}

/** Tries each place where the separator stands, last first, so that operations group from the left. */
function readJoined(text: string, separator: RegExp, nouns: Nouns, join?: Join): Expression | null {
  for (const match of [...text.matchAll(separator)].reverse()) {
    const right = readPhrase(text.slice(match.index + match[0].length), nouns);
    const left = right && readPhrase(text.slice(0, match.index), nouns);
    if (left && right) return (join ?? OPERATIONS[match[1]?.toLowerCase() ?? ''])?.(left, right) ?? null;
  }
  return null;
}

function readCombination(text: string, nouns: Nouns): Expression | null {
  const [, name = '', operands = ''] = COMBINATION.exec(text) ?? [];
  if (/^(?:average|mean)$/i.test(name)) return readAverage(operands, nouns);
  const join = COMBINED[name.toLowerCase()];
  if (join === undefined || INFIX_WORD.test(operands)) return null;
  const [, squared] = /^(?:the squares of|their squares) ?(.*)$/i.exec(operands) ?? [];
  const members = nouns.many?.(squared === undefined ? operands : squared || 'them');
  if (!members) return readJoined(operands, /,? and /g, nouns, join) ?? readList(operands, join, nouns);
  if (members.length > 2 && join !== plus && join !== times) return null;
  return members
    .map((member) => (squared === undefined ? member : power(member, amount(2))))
    .reduce((a, b) => join(a, b));
}

function readAverage(text: string, nouns: Nouns): Expression | null {
  const items = nouns.many?.(text) ?? text.split(/,? and |, /).map((item) => readPhrase(item, nouns));
  const isRead = items.length > 1 && !INFIX_WORD.test(text);
  return isRead && items.every((item) => item !== null)
    ? fraction(plus(...items), amount(items.length))
    : null;
}

/** "20% more than 50". Only of a plain number, since "20% more than 10%" could be 12% or 30%. */
function readPercentOffset(text: string, nouns: Nouns): Expression | null {
  const [, digits, isMore, baseText = ''] = PERCENT_OFFSET.exec(text) ?? [];
  const base = digits === undefined ? null : readAmount(baseText, nouns);
  if (digits === undefined || base === null) return null;
  return (isMore ? plus : minus)(base, times(stated({ value: valueOf(digits), digits, unit: '%' }), base));
}

function readList(text: string, join: Join, nouns: Nouns): Expression | null {
  const items = text.split(/,? and |, /);
  if (items.length < 3 || (join !== plus && join !== times)) return null;
  const operands = items.map((item) => readPhrase(item, nouns));
  return operands.every((operand) => operand !== null) ? operands.reduce((a, b) => join(a, b)) : null;
}

function readScaled(text: string, nouns: Nouns): Expression | null {
  const [, multiple, multiplied] = MULTIPLE.exec(text) ?? [];
  const [, part, percent = '', divided] = PART.exec(text) ?? [];
  const [digits, rest] = multiple === undefined ? [part, divided] : [multiple, multiplied];
  const operand = rest === undefined ? null : readPhrase(rest, nouns);
  return digits === undefined || operand === null
    ? null
    : times(stated({ value: valueOf(digits), digits, unit: percent }), operand);
}

/** An amount in words, such as "7 less than 3 times the number of nickels"; null unless every word is read. */
export function readPhrase(text: string, nouns: Nouns): Expression | null {
  spend(50);
  const plain = readAmount(text, nouns) ?? readPercentOffset(text, nouns) ?? readCombination(text, nouns);
  if (plain !== null) return plain;

  const [, offset, isMore, compared] = OFFSET.exec(text) ?? [];
  if (offset !== undefined && compared !== undefined) {
    const [gap, base] = [readAmount(offset, nouns), readPhrase(compared, nouns)];
    return gap && base && (isMore ? plus(base, gap) : minus(base, gap));
  }
  if ((COMBINATION.test(text) && INFIX_WORD.test(text)) || TWO_READINGS.test(text)) return null;
  for (const level of LEVELS) {
    const joined = readJoined(text, level, nouns);
    if (joined !== null) return joined;
  }
  const [, name, operandText = 'it', ownName] = FUNCTION.exec(text) ?? [];
  const [, baseText, suffix] = SUFFIX.exec(text) ?? [];
  const scaled = readScaled(text, nouns);
  if (scaled !== null) return scaled;
  const apply = FUNCTIONS[(name ?? ownName ?? suffix ?? '').toLowerCase()];
  if (apply === undefined) return nouns.one(text) ?? readJoined(text, / (times) /gi, nouns);
  const operand = readPhrase(suffix === undefined ? operandText : (baseText ?? ''), nouns);
  return operand && apply(operand);
}
