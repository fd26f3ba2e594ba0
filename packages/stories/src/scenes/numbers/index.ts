import {
  type Expression,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { ORDINALS } from '../../english/numberWords';
import { after, amountsIn, isPlural, type Words } from '../../english/token';
import { unit } from '../../english/units';
import { type Story } from '../../grammar/clauses';
import type { Names } from '../../grammar/parser';
import { readPassage } from '../../grammar/passage';
import { find, findAll, has, isAll, without } from '../../grammar/pattern';
import { LESS, MORE, type Rule } from '../../grammar/phrases';
import { IS } from '../../grammar/statements';
import { need } from '../../misread';
import { Model, type Range } from '../../model';
import { minus, plus, times, whole, ZERO } from '../../trees';
import { BY_SIZE, Cast, labelsFor, LARGE, sizeOrders, SMALL } from '../cast';
import { readDigits } from './digits';
import { readFraction } from './fractions';
import { INTRODUCTIONS, record } from './pieces';

const NOUNS = 'number|integer|part|quantity|amount|fraction|multiple|digit';
const LETTER = 'k|m|n|x|y|z';
const KIND = 'consecutive|even|odd|positive|negative|whole|natural|counting|real|decimal|different|page|,';

const RUN = '( consecutive / the next even|odd? integer )';

function lettersIn(words: Words): string[] {
  return [
    ...new Set(
      findAll(words, LETTER)
        .flat()
        .map(({ word }) => word),
    ),
  ];
}

/** "Find both numbers" may ask for the two answers to a problem about one number. */
const BOTH_ANSWERS = '( find both / the|find two|2 ) possible|such? number|answer|solution|value';

function countOf(all: Words): number {
  const words = has(all, 'a ADJ? number _* square|reciprocal / square|reciprocal _* a ADJ? number')
    ? without(all, BOTH_ANSWERS)
    : all;
  const stated = findAll(words, `# ${KIND}* ${NOUNS}|consecutive`).filter(
    (found) => found.some(isPlural) || has(found, 'consecutive'),
  );
  const counts = stated.flatMap((found) => amountsIn(found)).map(({ value }) => Number(value.toString()));
  const ordinals = words.map(({ word }) => ORDINALS.indexOf(word) + 1);
  const isPair = has(words, `( another|other|both|their / ${BY_SIZE} / the next )`);
  return Math.max(
    1,
    ...counts,
    ...(counts.length > 0 ? [] : [...ordinals, isPair ? 2 : 1, lettersIn(words).length]),
  );
}

function rangeOf(words: Words): Range {
  const isWhole = has(words, 'consecutive|integer|whole|natural|counting');
  // Students write "integer" for "number", so only consecutive ones are held to it; others may be told apart by it.
  return has(words, 'even') === has(words, 'odd')
    ? isWhole
      ? 'integer'
      : 'any'
    : has(words, 'even')
      ? 'even'
      : 'odd';
}

function readNumbers(
  story: Story,
  count: number,
  order: (members: Expression[]) => readonly Expression[],
): Model {
  const { words } = story;
  const isRun = has(words, RUN);
  const [, , , factor] = find(words, 'consecutive multiples of #') ?? [];
  const letters = lettersIn(words);
  const model = new Model(story, isRun ? 'Consecutive integers' : 'Number problem');
  const noun = has(words, 'part') ? 'part' : has(words, 'integer') ? 'integer' : 'number';
  const range = rangeOf(words);
  const members = labelsFor(isRun ? [] : words, count, noun).map((label, place) =>
    model.unknown(label, range, letters.length === count ? letters[place] : count === 1 || isRun ? 'n' : ''),
  );
  const cast = new Cast(members, order(members), NOUNS);
  const isPercent = has(words, '( what|a percent|percentage|@percent )');
  const names: Names = {
    all: members,
    one: cast.one,
    named(name) {
      if (
        count === 1 &&
        isAll(
          name,
          '( what|which number|amount|fraction / itself / the number i|you|he|she first? think of )',
        )
      )
        return members;
      const lettered = letters.length === count ? without(name, `^ the|a|an? ${NOUNS}`) : [];
      if (isAll(lettered, LETTER)) return members.filter((_, place) => letters[place] === lettered[0]?.word);
      if (isAll(name, 'what') && !has(after(words, name[0]), 'be')) return members;
      const plain = without(name, `( ${LETTER} ( , ${LETTER} )* ,? and ${LETTER} $ / of # $ / in a book $ )`);
      const isAside = has(name, `NOUN ( ${LETTER} / in a book )`) || (factor && name.at(-1) === factor);
      return cast.named(isAside ? plain : without(name, has(name, '^ what #') ? '^ what' : '$'));
    },
  };
  const pieces = readPassage(model, names, [
    ...INTRODUCTIONS,
    [
      '( separate|divide|split # / # be divided|separated|split ) in|into <set>',
      (total, ...parts) => [relation(plus(...parts), '=', total)],
    ],
    ['^ ( <value> / <worked> ) ( = what? )? .* $'],
    ['( <value> / <names> ) be .|:* $'],
    ['- what be <names>'],
    [BOTH_ANSWERS, () => (count === 1 ? [] : null)],
    ...Object.entries({ [MORE]: plus, [LESS]: minus }).map(([comparing, move]): Rule<Relation[]> => [
      `# be what percent|percentage ${comparing} than #`,
      (result, base) => [relation(result, '=', move(base, times(members[0] as Expression, base)))],
    ]),
    [
      `( find / what be ) the ${SMALL}|${LARGE} possible? ( ( !values|pair|set of|for )? <names> / !values )`,
      (...named) =>
        has(words, '( at least|most / be more|less|greater than )') && [0, count].includes(named.length)
          ? []
          : null,
    ],
    ['( find / what be ) the positive|negative solution|answer|value', () => (count === 1 ? [] : null)],
    ['<value> = .* $'],
    [
      '<names> sum #',
      (...values) => [relation(plus(...values.slice(0, -1)), '=', values.at(-1) as Expression)],
    ],
    [
      'NUM of ( the|these numbers / them ) be # ( , # )* ,? and? #',
      (...values) =>
        values.length < count
          ? values.map((value, place) => relation(members[place] as Expression, '=', value))
          : null,
    ],
    [
      `<value> ${IS} what percent|percentage of <value>`,
      (part, total) => [relation(part, '=', times(members[0] as Expression, total))],
    ],
    [
      `what percent|percentage of <value> ${IS} <value>`,
      (total, part) => [relation(times(members[0] as Expression, total), '=', part)],
    ],
    [
      '( what be / express|write|find ) <value> as a percent|percentage of <value>',
      (part, total) => [relation(part, '=', times(members[0] as Expression, total))],
    ],
  ]);
  need(count === 1 || findAll(words, 'a number').length < 2);
  need(!has(words, 'find|be the next _? _? . / what be the next'), story.asking);
  record(model, pieces, members);
  if (isRun) {
    const gap = factor?.value?.toNumber() ?? (range === 'integer' ? 1 : 2);
    const kind = factor ? `multiples of ${gap}` : range === 'integer' ? 'integers' : `${range} integers`;
    const reason = `Consecutive ${kind} are ${gap} apart`;
    need(Number.isInteger(gap) && (!factor || range === 'integer'));
    model.facts.unshift(
      ...members.slice(1).map((member, place) => ({
        relation: relation(member, '=', plus(members[0] as Expression, whole(gap * (place + 1)))),
        source: reason,
      })),
    );
  } else if (has(words, BY_SIZE)) cast.keepOrder(model);
  need(!has(words, 'negative') || !has(words, 'positive'));
  const sign = has(words, 'negative')
    ? '<'
    : has(without(words, 'positive difference|square'), 'positive|natural|counting')
      ? '>'
      : null;
  const signed =
    has(words, `one|a|an|certain positive|negative ${NOUNS}`) && !has(words, 'positive numbers|integers')
      ? members.slice(0, 1)
      : members;
  if (sign) model.conditions.push(...signed.map((member) => relation(member, sign, ZERO)));
  if (has(words, 'non-zero|nonzero')) model.conditions.push(relation(members[0] as Expression, '≠', ZERO));
  if (
    model.asked.length === 0 ||
    (model.asked.length === 1 &&
      model.asked[0]?.tree === members[0] &&
      has(words, 'find|be the number|integer .? $'))
  ) {
    model.asked.splice(
      0,
      1,
      ...members.map((tree) => ({
        tree,
        label: isPercent ? 'the percent' : (variablesOf(tree)[0] ?? ''),
        unit: isPercent ? unit('percent') : undefined,
      })),
    );
  }
  const money = amountsIn(words, 'money')[0]?.unit;
  if (money && !isPercent)
    model.asked.forEach((asked, place) => (model.asked[place] = { ...asked, unit: money }));
  const isWholeCast =
    model.asked.length === count &&
    !has(words, `be|find the ${SMALL}|${LARGE}`) &&
    model.asked.every(({ tree }) => members.includes(tree));
  if (count > 1 && isWholeCast) model.together = `the ${noun}s`;
  return model;
}

export function numberProblem(story: Story): Model | Model[] | null {
  const { words } = story;
  if (has(words, 'numerator|denominator')) return readFraction(story);
  if (has(words, 'digit') && !has(words, '( # digit numbers / ^ the sum of # digits be )'))
    return readDigits(story);
  const count = countOf(words);
  if (count > ORDINALS.length || !Number.isInteger(count)) return null;
  const places = Array.from({ length: count }, (_, place) => variable(`${place}`));
  const orders = has(words, RUN) ? [places] : sizeOrders(words, places);
  return orders.map((order) => {
    const model = readNumbers(story, count, (members) =>
      order.map((place) => members[places.indexOf(place)] as Expression),
    );
    return Object.assign(model, { hasCases: true, echoes: 'never' as const });
  });
}
