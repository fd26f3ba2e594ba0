import { hasVariable, rationalOf } from '@algebra-photo-solver/algebra/toolkit';
import type { Expression } from '@algebra-photo-solver/notation';
import { after, amountsIn, before, isPlural, type Words } from '../../english/token';
import { type Clause, isVerb, LINK, quoted } from '../../grammar/clauses';
import type { Comparison } from '../../grammar/comparisons';
import { contentOf, keyOf, keysOf, nounPhrase } from '../../grammar/nouns';
import { find, has, isAll, without } from '../../grammar/pattern';

import { misread, need, only } from '../../misread';
import { times } from '../../trees';
import type { Accounts } from './accounts';
import {
  describe,
  type Description,
  effectOf,
  isMeasure,
  isOf,
  isSameAct,
  thingIn,
  verbOf,
} from './description';
import type { Entry } from './entries';
import { ATTRIBUTE, involves, isGroup } from './people';

/** What follows "than" tells only what differs: another person, thing, time or act. */
export function contrasted(base: Description, phrase: Words, accounts: Accounts): Description {
  const { entries, people } = accounts;
  const words = without(
    without(phrase, `( ^ those that|who? / ^ what / ${ATTRIBUTE} / do|there|be / , $ )`),
    '^ of',
  );
  const verb = words.find(
    (token, at) => isVerb(token) && !token.word.endsWith('ing') && words[at - 1]?.word !== 'to',
  );
  const opening = verb
    ? before(words, verb)
    : (find(words, "^ ( he|she|they|it / DET|PRON? ( NOUN|ADJ|one|of|'s )+ )") ?? []);
  const subject = has(words, '^ ADP') ? [] : opening;
  const who = isAll(subject, 'he|she|they|it') ? base.who : people.named(subject);
  const thing = thingIn(nounPhrase(without(subject, '^ DET')));
  const isKind = entries.some((entry) => isOf(entry, thing));
  const isTrait = entries.some(({ traits }) => keysOf(subject).some((key) => traits.includes(key)));
  const isPerson =
    entries.some((entry) => involves(entry.who, who)) ||
    has(subject, '^ PRON') ||
    subject.some(({ isName }) => isName);
  const isThing = !isPerson && base.kinds[0] !== 'money' && (isKind || isTrait || subject.some(isPlural));
  const rest = words.filter((token) => !subject.includes(token) && token !== verb);
  need(!has(rest, '^ and DET|PRON? NOUN'), phrase);
  const clause = { words, lead: words, sentence: words, isQuestion: false, verb, subject: [] };
  const { tags, traits, partner } = describe(clause, rest, [], undefined, people);
  const isElsewhere = (contentOf(rest).length > 0 && subject.length === 0) || verb !== undefined;
  const lasting = base.traits.filter(
    (trait) =>
      traits.length === 0 ||
      !/day$|morn|noon|even|first|second|third|march|april|^(this|last|next) /.test(trait),
  );
  return {
    ...base,
    ...(isElsewhere && { tags, partner, traits: [...lasting, ...traits] }),
    ...(isThing ? (isKind || !isTrait ? thing : { traits: keysOf(subject) }) : subject.length > 0 && { who }),
    ...(verb && { verb: verbOf(clause) }),
    words: phrase,
  };
}

/** The one entry described, which is added if the story has none. */
function entryFor(described: Description, clause: Clause, accounts: Accounts): Entry {
  const isSingle = (entry: Entry): boolean =>
    isGroup(entry.who) === isGroup(described.who) && (entry.mark !== 'total' || entry.who.length === 1);
  const pool = accounts
    .poolOf(described)
    .filter((entry) => entry.kinds[0] === described.kinds[0] && isSingle(entry));
  // "The number of pears" and "a ratio of pears" are of pears that anything may have been done to.
  const [first] = accounts.counts;
  const isLoose =
    described.verb === 'be' &&
    first !== undefined &&
    accounts.counts.every((entry) => isSameAct(entry, first));
  const wanted = isLoose && first.verb !== 'eat' ? { ...described, verb: first.verb } : described;
  const isExact = ({ traits, tags, who }: Entry): boolean =>
    wanted.traits.every((trait) => [...traits, ...tags].includes(trait)) &&
    (who.length > 0 || wanted.who.length === 0 || wanted.kinds[0] !== 'money');
  // "For his new truck" is not "for his old truck".
  const isThere = ({ tags }: Entry): boolean =>
    tags.length === 0 || wanted.tags.every((tag) => tags.includes(tag) || !/^(new|old|big|small)$/.test(tag));
  const matches = accounts.matching(wanted, pool).filter((entry) => isExact(entry) && isThere(entry));
  if (matches.length > 0) return only(matches, clause.words);
  const { story } = accounts.model;
  const keys = [...wanted.who.join(' ').split(' '), ...wanted.traits];
  const names = keys
    .flatMap((key) => story.words.filter((token) => keyOf(token) === key).slice(0, 1))
    .map((token) => quoted(story, [token]));
  const tree = accounts.unknown(
    wanted,
    names.length > 0
      ? `for ${names.join(' ')}`
      : isLoose
        ? ''
        : `that they ${wanted.verb}`.replace(/.* (be|have)$/, ''),
  );
  accounts.entries.push({ ...wanted, tokens: [], clause, words: clause.words, tree });
  return accounts.entries.at(-1) as Entry;
}

export function relate(comparison: Comparison, accounts: Accounts): void {
  const { clause, left, inner, right, step } = comparison;
  const start = comparison.words[0]?.start ?? 0;
  const previous = accounts.counts.findLast(({ tokens }) => tokens.some((token) => token.start < start));
  const counted = find(left, 'the total? number|amount of');
  const thing = nounPhrase(counted ? after(left, counted.at(-1)) : inner);
  const own = describe(
    clause,
    [...left, ...inner],
    thing,
    step?.unit?.dimension === 'percent' ? undefined : step?.unit,
    accounts.people,
  );
  const { kinds } = own.kinds.length > 0 ? own : (previous ?? accounts.counts[0] ?? misread(clause.words));
  const isSameRate = accounts.rates.length === 0 && !step?.per;
  need(
    !own.isNegated && !has(clause.words, 'each|every|per|least|most') && (isSameRate || !step?.per),
    clause.words,
  );
  need(!has(right, '^ the other $'), right);
  const isThis = has(without(left, LINK), '( ^ this|that / which ) be $');
  const first = isThis
    ? (previous ?? misread(left))
    : entryFor({ ...own, kinds, ...(counted && { who: [] }) }, clause, accounts);
  const isThat = isAll(right, '( that amount|many|number? )?');
  const second = isThat
    ? (previous ?? misread(left))
    : entryFor(contrasted(first, right, accounts), clause, accounts);
  need(first !== second && amountsIn(right).length === 0, clause.words);
  // What Jo had before she lost 3 is not what Al is then compared with.
  for (const side of [first, second].filter((entry) => effectOf(entry) === 'state')) {
    const told = side.tokens[0]?.start ?? start;
    const isBetween = ({ tokens: [token] }: Entry): boolean =>
      token !== undefined && (token.start - told) * (token.start - start) < 0;
    const isChange = (entry: Entry): boolean =>
      isOf(entry, side) &&
      effectOf(entry) !== 'state' &&
      involves([...entry.who, ...entry.partner], side.who);
    need(!accounts.counts.some((entry) => isChange(entry) && isBetween(entry)), clause.words);
  }
  accounts.model.equate(accounts.treeOf(first), comparison.of(accounts.treeOf(second)), clause.words);
}

/** "2/3 of them" and "45% are boys" are parts of the one whole before them, or of one that is not told. */
export function takeShares(accounts: Accounts): void {
  for (const entry of accounts.counts) {
    const [amount] = amountsIn(entry.tokens);
    if (!amount || (amount.unit ? amount.unit.dimension !== 'percent' : amount.value.isInteger())) continue;
    const wholes = accounts.counts.filter(
      (other) => isOf(entry, other) && other.mark !== 'part' && other !== entry,
    );
    if (entry.mark !== 'part') need(has(entry.words, '# NOUN|ADJ'), entry.words);
    if (entry.mark !== 'part') continue;
    const other = only(
      wholes.filter((each, place) => place === 0 || (each.tokens[0]?.start ?? 0) < amount.start),
      entry.words,
    );
    need(!has(entry.clause.words, 'rest|remaining|remainder|then'), entry.words);
    const isTwin = other.traits.length > 0 && String(other.traits) === String(entry.traits);
    const whole = isTwin
      ? { ...entry, traits: [], mark: undefined, tokens: [], tree: accounts.unknown(entry, 'in all') }
      : other;
    entry.tree = times(entry.tree as Expression, accounts.treeOf(whole));
    need(isMeasure(entry) || hasVariable(entry.tree) || rationalOf(entry.tree)?.isInteger(), entry.words);
    need(
      isTwin
        ? other.tags.every((tag) => entry.tags.includes(tag))
        : (other.tokens[0]?.start ?? 0) < amount.start,
      entry.words,
    );
    if (!isTwin) continue;
    accounts.model.equate(accounts.treeOf(entry), accounts.treeOf(other), entry.clause.words);
    accounts.entries.splice(0, accounts.entries.length, whole);
  }
}
