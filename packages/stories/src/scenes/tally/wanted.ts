import { after, before, type Words } from '../../english/token';
import type { Clause } from '../../grammar/clauses';
import { keyFrom, nounPhrase } from '../../grammar/nouns';
import { find, has, keyFor, without } from '../../grammar/pattern';
import { misread, only } from '../../misread';
import { describe, type Description, isMeasure, isOf, isSameAct, thingIn } from './description';
import { type Entry, thingAfter } from './entries';
import { ATTRIBUTE, type People } from './people';

export const DIFFERING = 'more|fewer|less|longer|shorter|farther|further|taller|higher|heavier|lighter';
const OPENING = `( how many|much ${DIFFERING}|total|extra|different* ( of DET|PRON? )? / how ADJ|ADV / what do / what amount of

  / ( what AUX+ / find ) the total|combined? ( number|amount of )? / what percent|percentage|fraction ( of the? )? )`;
/** Words that show what is measured, where the question names no thing. */
const MEASURES = {
  money: '( money|change|cost|price|bill / much|amount _* pay|earn|charge )',
  'hours days years': '( long _* take|last|can / much _? time )',
  length: '( how far|long|tall / farther|taller|longer|shorter|length|distance )',
};

function kindsFor(question: Clause, wanted: Description, entries: readonly Entry[]): readonly string[] {
  const { words } = question;
  const sharer = thingAfter(words, find(words, 'each|per')?.[0]);
  const things = entries
    .flatMap((entry) => [entry, entry.per ?? entry])
    .filter((thing) => !sharer || !isOf(thing, sharer));
  const measures = keyFor(words, MEASURES)?.split(' ');
  if (measures?.[0] === 'money') return measures;
  // "The pears are put into 5 groups. How big is each?"
  const shared = entries.filter((entry) =>
    entries.some(
      ({ clause }) =>
        has(clause.words, 'be VERB ADV? into|among #') && has(clause.subject, entry.kinds[0] ?? '$'),
    ),
  );
  if (shared[0] && sharer) return shared[0].kinds;
  const sold = has(words, 'many _* buy') ? entries.find(({ per }) => per)?.per : undefined;
  const isLikely = (thing: (typeof things)[number]): boolean =>
    measures?.includes(thing.kinds[0] ?? '') ?? isMeasure(thing) === has(words, 'much');
  const likely = things.some(isLikely) || measures ? things.filter(isLikely) : things;
  const kinds = [...new Set((sold ? [sold] : likely).map((thing) => thing.kinds[0] ?? ''))];
  const told = kinds.filter((kind) =>
    entries.some((entry) => entry.kinds[0] === kind && (entry.per || isSameAct(entry, wanted))),
  );
  const inRates = told.filter((kind) => entries.some((entry) => entry.per && entry.kinds[0] === kind));
  return [only([kinds, inRates, told].find(({ length }) => length === 1) ?? [], words)];
}

/** What a question asks for, up to any "than". */
export function wantedBy(question: Clause, entries: readonly Entry[], people: People): Description {
  const all = without(question.words, '^ ( ,|and|then|so|now )+');
  const words = has(all, 'than') ? before(all, find(all, 'than')?.[0]) : all;
  const rest = after(words, (find(words, OPENING) ?? misread(words)).at(-1));
  const unit = rest[0]?.value ? undefined : rest[0]?.unit;
  const first = has(rest, '^ times')
    ? rest.slice(0, 1)
    : has(words, '^ how big')
      ? []
      : nounPhrase(unit ? without(rest.slice(1), '^ of') : rest);
  const second = has(after(rest, first.at(-1)), '^ and')
    ? nounPhrase(after(rest, first.at(-1)).slice(1))
    : [];
  const isAttribute =
    has(first, '^ total? money|amount|change|cost|price|bill|length|distance|weight|time') &&
    !has(first, 'times');
  const thing: Words = isAttribute ? [] : has(first, 'of|NOUN') && !has(first, '^ ADJ+ $') ? first : second;
  const described = describe(question, isAttribute ? after(rest, first[0]) : rest, thing, unit, people);
  const wanted = {
    ...described,
    traits: [
      ...described.traits,
      ...thingIn([...first, ...second].slice(isAttribute ? 99 : 0)).traits.filter(
        (trait) => !described.traits.includes(trait),
      ),
    ],
    words,
  };
  // "How much water" is asked in the measure that water is told in.
  const measured =
    has(words, 'much') && !isMeasure(wanted)
      ? entries.find((entry) => entry.kinds[0] !== wanted.kinds[0] && entry.kinds.at(-1) === wanted.kinds[0])
      : undefined;
  if (measured)
    return {
      ...wanted,
      kinds: measured.kinds,
      traits: [
        ...wanted.traits,
        ...(entries.some((entry) => isOf(entry, measured) && !isOf(entry, wanted))
          ? wanted.kinds.slice(0, 1).map(keyFrom)
          : []),
      ],
    };
  if (has(first, 'piece of fruit')) return { ...wanted, kinds: ['fruit'], traits: [] };
  if (wanted.kinds.length > 0 || has(words, 'what percent|percentage|fraction')) return wanted;
  const owner =
    isAttribute && has(rest, '^ _ of|for') && !has(words, 'total|each|#')
      ? people.named(without(rest, `( ^ _ of|for / ${ATTRIBUTE} )`))
      : undefined;
  const isCost = has(first, 'cost|price|bill') || wanted.verb === 'cost';
  const who = owner ?? (isCost && has(question.subject, '#|it') ? [] : wanted.who);
  return {
    ...wanted,
    kinds: kindsFor(question, wanted, entries),
    who,
    ...(isCost && { verb: 'cost' }),
    ...(owner && { tags: [] }),
  };
}
