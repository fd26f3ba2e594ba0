import { Rational } from '@algebra-photo-solver/calculator';
import { HUNDRED, numberTree } from '@algebra-photo-solver/algebra/toolkit';
import { divide, product, relation, sum } from '@algebra-photo-solver/notation';
import { misread } from '../misread';
import { type Amount, isAmount, isIn, type Token, wordSet, type Words } from './token';
import { squared, type Unit, unit, unitNamed } from './units';

const PER = wordSet('per / a an each every');
/** After these a unit needs no number. */
const BEFORE_UNIT = wordSet(
  'many more fewer less total in of per each every what nearest extra additional square',
);

function unitAt(words: Words, place: number): [Unit, number] | null {
  const word = words[place]?.word ?? '';
  const isSquare = /^(square|sq)$/.test(word);
  const skip = Number(isSquare || word === 'fluid');
  const named = unitNamed(words[place + skip]?.word ?? '');
  if (!named || (isSquare && named.dimension !== 'length')) return null;
  const end = place + skip + 1;
  if (named.dimension === 'length' && /^(\^2|²)$/.test(words[end]?.word ?? ''))
    return [squared(named), end + 1];
  return [isSquare ? squared(named) : named, end];
}

/** Joins each number to its unit, and that to any "per hour". */
export function withUnits(words: Words): Token[] {
  const tokens: Token[] = [];
  for (let place = 0; place < words.length; place++) {
    const isSymbol = /^([$£€₱₹]|rs)$/.test(words[place]?.word ?? '') && isAmount(words[place + 1]);
    const symbol = isSymbol ? words[place++] : undefined;
    const token = {
      ...(words[place] as Token),
      ...(symbol && { start: symbol.start, unit: unit(symbol.word) }),
    };
    // "13 more dollars" is "13 dollars more".
    const later =
      token.value && !token.unit && /^(more|less|fewer|extra|additional)$/.test(words[place + 1]?.word ?? '')
        ? unitAt(words, place + 2)
        : null;
    if (later && words[place + 2]?.word !== 'second') {
      tokens.push(
        { ...token, unit: later[0] },
        { ...(words[place + 1] as Token), end: words[later[1] - 1]?.end ?? 0 },
      );
      place = later[1] - 1;
      continue;
    }
    const isHalfA = token.word === 'half' && /^an?$/.test(words[place + 1]?.word ?? '');
    let read = token.value ? unitAt(words, place + 1 + Number(isHalfA)) : null;
    if (!token.value && isIn(BEFORE_UNIT, words[place - 1])) read = unitAt(words, place);
    if (
      words[(read?.[1] ?? 0) - 1]?.word === 'second' &&
      !token.value?.isOne() &&
      words[place - 1]?.word !== 'per'
    )
      read = null;
    if (read && (!symbol || read[0].one === token.unit?.one))
      [token.unit, place] = [token.unit ?? read[0], read[1] - 1];
    const per = token.unit && isIn(PER, words[place + 1]) ? unitAt(words, place + 2) : null;
    // Not so in "it takes 12 hours a second hose takes 6".
    if (per && !(per[0].one === 'second' && token.unit?.dimension === 'time'))
      [token.per, place] = [per[0], per[1] - 1];
    token.end = words[place]?.end ?? 0;
    if (token.unit && !token.value)
      token.word = token.lemma = read?.[0] === unitNamed(token.word) ? token.word : token.unit.many;
    // In "25 and 40 mph" the first has the unit of the second.
    const [bare, link] = tokens.slice(-2);
    const isPaired =
      isAmount(bare) &&
      !bare.unit &&
      /^(and|or|by|x)$/.test(link?.word ?? '') &&
      !/^(19|20)\d\d$/.test(bare.word);
    // Not so in "increase 80 by 15%" or "10 and 20% of a number".
    const isShare =
      token.unit?.dimension === 'percent' && (link?.word === 'by' || words[place + 1]?.word === 'of');
    if (isPaired && token.value && !symbol && !isShare && token.unit?.dimension !== 'clock')
      Object.assign(bare, { unit: token.unit, per: token.per });
    tokens.push(token);
  }
  return tokens;
}

export function factorBetween(from: Pick<Token, 'unit' | 'per'>, to: Unit, per: Unit | undefined): Rational {
  const perFactor = per && from.per ? per.size.divide(from.per.size) : Rational.ONE;
  return (from.unit ?? to).size.divide(to.size).multiply(perFactor);
}

/** The same amount in other units, with the line of working that shows it. */
export function converted(amount: Amount, to: Unit, per = amount.per): Amount {
  const factor = factorBetween(amount, to, per);
  if (factor.isOne()) return amount;
  const value = amount.value.multiply(factor);
  const tree = numberTree(value, true);
  const working =
    factor.numerator === 1n
      ? divide(amount.tree, numberTree(factor.reciprocal()))
      : product([amount.tree, numberTree(factor)], true);
  return { ...amount, value, tree, unit: to, per, conversion: relation(working, '=', tree) };
}

function asDecimal(amount: Amount): Amount {
  const value = amount.value.divide(HUNDRED);
  const tree = numberTree(value, true);
  return {
    ...amount,
    value,
    tree,
    conversion: relation({ kind: 'percent', operand: amount.tree }, '=', tree),
  };
}

/** A rate fixes the units to work in; failing that, dollars do, or else the smallest unit with a number. */
function workingUnits(words: Words): Map<string, Unit> {
  const numbered = words.flatMap((token) => (isAmount(token) && token.unit ? [token.unit] : []));
  const inRates = words.flatMap((token, place) => {
    if (isAmount(token)) return token.per && token.unit ? [token.unit, token.per] : [];
    const isOrdinal = token.word === 'second' && words[place - 1]?.word !== 'per';
    const named =
      isIn(PER, words[place - 1]) && !words[place - 2]?.unit && !isOrdinal
        ? unitNamed(token.word)
        : undefined;
    return named && numbered.some(({ family }) => family === named.family) ? [named] : [];
  });
  const currencies = numbered.filter(({ symbol }) => symbol);
  if (new Set(currencies).size > 1) misread();
  const bySize = numbered.sort((a, b) => a.size.compare(b.size));
  // A speed is in miles or kilometers an hour, and shared work is in hours, unless the story says otherwise.
  const hours = words.some(({ word }) => /^(speed|together|both)$/.test(word))
    ? numbered.filter(({ one }) => one === 'hour')
    : [];
  return new Map(
    [...currencies, ...inRates, ...hours, ...bySize].reverse().map((each) => [each.family, each]),
  );
}

/** Writes all the numbers of a family in one unit, and "1 hour and 20 minutes" as one number. */
export function inWorkingUnits(words: Words): Token[] {
  const working = workingUnits(words);
  const tokens: Token[] = [];
  words.forEach((token, place) => {
    if (!isAmount(token) || !token.unit) return tokens.push(token);
    if (token.unit.dimension === 'percent') return tokens.push(asDecimal(token));
    const amount = converted(
      token,
      working.get(token.unit.family) ?? token.unit,
      token.per && working.get(token.per.family),
    );
    const gap = words[place - 1]?.word === 'and' ? 2 : 1;
    const [larger, head] = [words[place - gap]?.unit, tokens.at(-gap)];
    const isTail =
      larger?.family === token.unit.family && larger.size.compare(token.value.multiply(token.unit.size)) > 0;
    if (!isTail || !isAmount(head) || head.per || token.per || larger.symbol) return tokens.push(amount);
    const value = head.value.add(amount.value);
    const tree = numberTree(value, true);
    const conversion = relation(
      sum([head, amount].map((part) => part.conversion?.sides[0] ?? part.tree)),
      '=',
      tree,
    );
    return tokens.splice(-gap, gap, { ...head, end: token.end, value, tree, conversion });
  });
  return tokens;
}
