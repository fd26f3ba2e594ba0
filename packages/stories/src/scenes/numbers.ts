import {
  type Expression,
  number,
  type Relation,
  relation,
  sameTree,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { ORDINALS } from '../english/numberWords';
import { after, amountsIn, isPlural, type Words } from '../english/token';
import { unit } from '../english/units';
import { clauseOf, quoted, type Story } from '../grammar/clauses';
import type { Names } from '../grammar/parser';
import { type Piece, readPassage, withOthers } from '../grammar/passage';
import { find, findAll, has, isAll, without } from '../grammar/pattern';
import type { Rule } from '../grammar/phrases';
import { IS } from '../grammar/statements';
import { misread, need } from '../misread';
import { Model, type Range } from '../model';
import { minus, over, plus, times, whole, ZERO } from '../trees';
import { BY_SIZE, Cast, labelsFor, LARGE, sizeOrders, SMALL } from './cast';

const NOUNS = 'number|integer|part|quantity|amount|fraction|multiple|digit';
const BOTH = 'both? ( each of )? the? numerator and the? denominator';
const LETTER = 'k|m|n|x|y|z';
const KIND = 'consecutive|even|odd|positive|negative|whole|natural|counting|real|decimal|different|page|,';

const RUN = '( consecutive / the next even|odd? integer )';

type Rules = readonly Rule<Expression | readonly (Expression | Relation)[]>[];

/** Ways to bring the numbers in, which state nothing. */
export const INTRODUCTIONS: Rules = [
  [
    '( there be / be there / consider|take / <who> have / i am / ( <who> / NOUN ) be? think of ) ( <name> / <set> )',
    () => [],
  ],
  ['^ of|for|given? ( <name> / <set> ) be?', () => []],
];

/** Puts each statement among the facts, and each question among what is asked. */
export function record(model: Model, pieces: readonly Piece[], all: readonly Expression[]): void {
  const earlier: (Expression | Relation)[] = [];
  const asked = new Map<string, Expression>();
  for (const { words, trees } of pieces) {
    // "Find two numbers whose sum is 9. What is the larger?" asks only for the larger.
    if (
      trees.some(({ kind }) => kind !== 'relation') &&
      asked.size === all.length &&
      trees.length === 1 &&
      all.length > 1
    )
      asked.clear();
    for (const tree of trees.map((each) => withOthers(each, all, earlier))) {
      if (tree.kind === 'relation') model.facts.push({ relation: tree, source: words });
      else {
        const phrase = quoted(
          model.story,
          without(words, '^ ( what|which be / find|determine|calculate )'),
        ).toLowerCase();
        const isNamed = tree.kind === 'variable' && !(trees.length === 1 && has(words, `${SMALL}|${LARGE}`));
        asked.set(
          isNamed
            ? tree.name
            : has(words, '^ increase|decrease|reduce|add|subtract|multiply|divide|double')
              ? 'the result'
              : phrase,
          tree,
        );
      }
      earlier.push(tree);
    }
  }
  for (const [label, tree] of asked) model.asked.push({ label, tree });
}

function lettersIn(words: Words): string[] {
  return [
    ...new Set(
      findAll(words, LETTER)
        .flat()
        .map(({ word }) => word),
    ),
  ];
}

function countOf(words: Words): number {
  const stated = findAll(words, `# ${KIND}* ${NOUNS}|consecutive`).filter(
    (found) => !has(found, '^ _ _* $') || found.some(isPlural) || has(found, 'consecutive'),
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
        isAll(name, '( what number|amount|fraction / itself / the number i|you|he|she first? think of )')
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
    ['<value> be .* $'],
    ['<value> = .* $'],
    [
      '<names> sum #',
      (...values) => [relation(plus(...values.slice(0, -1)), '=', values.at(-1) as Expression)],
    ],
    [
      'NUM of the numbers be # ( , # )* ,? and #',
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
  const sign = has(words, 'negative') ? '<' : has(words, 'positive|natural|counting') ? '>' : null;
  const signed =
    has(words, `one|a|an|certain positive|negative ${NOUNS}`) &&
    !has(words, `positive ${NOUNS}`.replace(NOUNS, 'numbers|integers'))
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

/** A number of two or three digits, and the number that they make in reverse. */
function readDigits(story: Story): Model {
  const { words } = story;
  const model = new Model(story, 'Digit problem');
  const size = Number(
    find(words, '# digit number|positive|counting|integer')?.[0]?.value?.toString() ??
      (has(words, '( hundreds / # digit )') && !has(words, 'two|2 digit') ? 3 : 2),
  );
  need(size === 2 || size === 3);
  const digits = ['hundreds', 'tens', 'units']
    .slice(-size)
    .map((place) => model.unknown(`the ${place} digit`, 'digit', place[0]));
  const valueOf = (row: readonly Expression[]): Expression =>
    plus(...row.map((digit, place) => times(number(10 ** (size - 1 - place)), digit)));
  const [original, reversed] = [valueOf(digits), valueOf(digits.toReversed())];
  const NUMBER =
    '( the|a|an|this|that|what )? ( certain|given|original|first|positive|counting|whole|same / NUM digit )* number|integer';
  const TURNED = 'reversed|interchanged|switched|swapped|exchanged';
  const names: Names = {
    all: digits,
    one: original,
    named(name) {
      if (isAll(name, `( ${NUMBER} / the original|first / it|i )`)) return [original];
      if (
        isAll(
          name,
          `( the new|resulting|reversed|second ( NUM digit )? number formed|obtained? / the number so|thus? formed|obtained / the result / ( ${NUMBER} / the new number ) ( with its|the digit ${TURNED} / formed|obtained by reversing|interchanging its|the digit ) )`,
        )
      )
        return [reversed];
      const digit = without(name, `( of|in ${NUMBER} $ / ^ ( the digit / that ) in|at )`);
      if (isAll(digit, '( the|its|these|my|whose )? #? digits')) return digits;
      if (!isAll(digit, "( the|its|my|whose )? original? _ 's? ( digit|place )? ( digit )?")) return null;
      const places = ['hundreds', 'tens|ten', 'units|unit|ones|one|last'].slice(-size);
      const place = places.findIndex((pattern, at) =>
        has(digit, `${pattern}|${ORDINALS[at]} 's? digit|place`),
      );
      return place < 0 ? null : digits.slice(place, place + 1);
    },
  };
  const REVERSAL = `( ( the order|position|place of )? the|its digit ( of ${NUMBER} )? ( will? be|get ${TURNED} / interchange|change|swap their? place ) / ( we|you )? reverse|interchange|reversing|interchanging the|its digit ( of ${NUMBER} )? )`;
  const moved = (make: typeof minus) => (step: Expression) => [relation(reversed, '=', make(original, step))];
  const changes = (verb: string): string =>
    `( ${REVERSAL} ,? ( ( ${NUMBER} / it ) will? be? ${verb} / ${verb} ( ${NUMBER} / its value ) ) by # / ${NUMBER} be? ${verb} by # when|if ${REVERSAL} )`;
  const pieces = readPassage(model, names, [
    ...INTRODUCTIONS,
    [`<worked> ,? ${REVERSAL}`, (value) => [relation(value, '=', reversed)]],
    [changes('increase|increases'), moved(plus)],
    [changes('decrease|decreases|reduce'), moved(minus)],
    [
      '<name> have its|a digit sum ( equal to / of ) #',
      (_, total) => [relation(plus(...digits), '=', total)],
    ],
    ['in <name>', () => []],
    [
      `${REVERSAL} ,? ( the number / it / you|we get a number that|which ) ${IS} <value>`,
      (value) => [relation(reversed, '=', value)],
    ],
    // What follows names the new number outright. A bare "the number" would be the new one too, and is read above.
    [`${REVERSAL}`, () => (has(words, `${TURNED} ,? the number be|exceed|increase|decrease`) ? null : [])],
    ['<name> have a value ( of / that+ be ) <value>', (left, right) => [relation(left, '=', right)]],
    ['<name> ( have / consist of ) NUM digit', () => []],
    [
      `<worked> ,? the result be ( expressed by )? the digit in reverse order`,
      (value) => [relation(value, '=', reversed)],
    ],
  ]);
  record(model, pieces, digits);
  if (model.asked.every(({ tree }) => sameTree(tree, original))) {
    const shown = size === 2 ? digits.map((tree) => ({ tree, label: variablesOf(tree)[0] ?? '' })) : [];
    model.asked.splice(0, model.asked.length, ...shown, { tree: original, label: 'the number' });
  }
  model.conditions.push(relation(digits[0] as Expression, '>', ZERO));
  return model;
}

/** "What number must be added to the numerator and denominator of 3/7 to give 2/3?" */
function readShiftedFraction(model: Model): Model {
  const { story } = model;
  const [given = misread(), result = misread()] = amountsIn(story.words);
  const [, top, bottom] = /^(\d+) ?\/ ?(\d+)$/.exec(quoted(story, [given])) ?? misread([given]);
  need(
    isAll(
      story.words,
      `if|when? ( what / a certain? / the same ) number ,? when? must|should|can? be? ( added to / subtracted from ) ${BOTH} of ( the fraction )? # ,?
      ( to? get|give|make|obtain|produce ( a fraction )? / the result be ) ( equal|equivalent to )? # .? ( ( find / what be ) the number .? )?`,
    ),
    story.words,
  );
  const tree = model.unknown('the number', 'any', 'n');
  const shifted = (digits = ''): Expression =>
    (has(story.words, 'added') ? plus : minus)(number(digits), tree);
  model.equate(over(shifted(top), shifted(bottom)), result.tree, clauseOf(story, given).sentence);
  model.asked.push({ tree, label: 'the number' });
  model.place(story.words);
  model.echoes = 'never';
  return model;
}

/** A fraction whose numerator and denominator are changed. */
function readFraction(story: Story): Model {
  const model = new Model(story, 'Number problem');
  if (has(story.words, 'denominator of ( the fraction )? #')) return readShiftedFraction(model);
  const [top, bottom] = ['numerator', 'denominator'].map((part) =>
    model.unknown(`the ${part}`, 'integer', part[0]),
  ) as [Expression, Expression];
  const FRACTION = '( the|a|this )? certain|original? fraction';

  const names: Names = {
    all: [top, bottom],
    named(name) {
      const part = without(name, `( ^ the|a|its / of ${FRACTION} $ )`);
      if (isAll(name, `( ${BOTH} ( of ${FRACTION} )? / both|each )`)) return [top, bottom];
      return isAll(name, FRACTION)
        ? [over(top, bottom)]
        : isAll(part, 'numerator')
          ? [top]
          : isAll(part, 'denominator')
            ? [bottom]
            : null;
    },
  };
  const BECOMES = `( ,|then )* ( ( the value of )? the resulting|new? fraction|result / it ) ( ${IS} / be? reduce|simplify to ) #`;
  const changed = (...values: Expression[]): Relation[] | null => {
    const changes = values.slice(0, -1);
    const [above, below] = [top, bottom].map(
      (part) => changes.find((change) => String(variablesOf(change)) === String(variablesOf(part))) ?? part,
    ) as [Expression, Expression];
    const result = values.at(-1) as Expression;
    const [p, q] = result.kind === 'fraction' ? [result.numerator, result.denominator] : [result, whole(1)];
    return changes.every((change) => change === above || change === below)
      ? [relation(times(q, above), '=', times(p, below))]
      : null;
  };

  const pieces = readPassage(model, names, [
    [`<worked> ( ,? and ( <worked> / <value> ) )? ${BECOMES}`, changed],
    [`<altered> ${BECOMES}`, changed],
  ]);
  record(model, pieces, [top, bottom]);
  need(model.asked.length <= 1);
  model.asked.splice(0, 1, {
    tree: over(top, bottom),
    label: 'the fraction',
    ...model.asked.find(({ tree }) => tree.kind === 'variable'),
  });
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
