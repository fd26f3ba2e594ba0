import { hasVariable } from '@algebra-photo-solver/algebra/toolkit';
import type { Expression } from '@algebra-photo-solver/notation';
import { ORDINALS } from '../../english/numberWords';
import { EMPTY_WORDS, STORY_VERBS, VERBS } from '../../english/vocabulary';
import { areOpposite, keyFrom } from '../../grammar/nouns';
import { has } from '../../grammar/pattern';
import { misread, need } from '../../misread';
import type { Accounts } from './accounts';
import { type Description, effectOf, isMeasure, isOf, isSameAct, TOTAL } from './description';
import type { Entry } from './entries';
import { isRepeat, type Ledger, ledgerOf } from './ledger';
import { EVERYONE, involves, isGroup } from './people';

/** "The next day" is one time among others, and no whole that holds them. */
const OCCASION = 'next|previous|following|last|other|another|later day|week|month|year|time|game|round|trip';

const isState = (entry: Description): boolean => effectOf(entry) === 'state';
const isUntold = ({ tree }: Entry): boolean => !tree || hasVariable(tree);
const isShare = ({ mark }: Entry): boolean => mark === 'part' || mark === 'rest';

/** The entries that make up a whole; none if it is no whole. */
export function partsOf(whole: Entry, accounts: Accounts): Entry[] {
  if ((whole.mark && whole.mark !== 'total') || whole.when === 'start') return [];
  const isListed = has(whole.clause.words, 'NOUN ,? and ADJ* NOUN');
  const pool = accounts.poolOf(whole).filter((entry) => entry !== whole && entry.mark !== 'total');
  const candidates = pool.filter(
    ({ traits }) => isListed || whole.traits.every((trait) => traits.includes(trait)),
  );
  return candidates.filter((entry) => {
    const isAlike = isSameAct(entry, whole) || isState(entry) || (!effectOf(entry) && isState(whole));
    if (isShare(entry))
      return isAlike || !effectOf(entry) || entry.mark === 'rest' || entry.clause === whole.clause;
    if (!isAlike || (entry.when === 'end' && whole.when !== 'end')) return false;
    if (isGroup(whole.who) && entry.who.length > 0 && !isGroup(entry.who))
      return involves(entry.who, whole.who);
    const isTheirs = entry.who.length * whole.who.length === 0 || involves(entry.who, whole.who);
    const isNarrower =
      entry.kinds[0] !== whole.kinds[0] ||
      (whole.traits.length === 0 && entry.traits.length > 0 && !has(whole.words, OCCASION));
    return (
      isTheirs &&
      (whole.mark === 'total' ? whole.when !== 'end' || isNarrower : isNarrower && entry.mark !== 'more')
    );
  });
}

function ledgerFor(wanted: Description, pool: readonly Entry[], accounts: Accounts): Ledger {
  const isShared = wanted.who.includes(EVERYONE) && pool.every((entry) => effectOf(entry) !== 'loss');
  const theirs = pool.find(
    (entry) => isState(entry) && involves(entry.who, [...wanted.who, ...wanted.partner]),
  );
  const own = isState(wanted) && wanted.who.length > 0 && !wanted.who.includes(EVERYONE) ? wanted : undefined;
  const { who } =
    own ?? (isShared ? wanted : (theirs ?? pool.find(isState) ?? pool[0] ?? misread(wanted.words)));
  return ledgerOf(
    who,
    pool,
    !isState(wanted) ||
      (has(wanted.words, 'left|remain|still|remaining') && !has(wanted.words, 'still have|own .? $')),
    accounts,
  );
}

function state({ checks }: Ledger, { model }: Accounts): void {
  need(checks.every(([running, told]) => running.kind !== 'variable' || told.kind !== 'number'));
  for (const [running, told] of checks)
    model.equate(running, told, 'What there was, with its gains and losses, is what there is');
}

/** Adds the equations that can tell the unknown amounts of a thing: wholes and their parts, or else its ledger. */
export function explain(wanted: Description, accounts: Accounts): void {
  const related = accounts.counts.filter((entry) => isOf(entry, wanted) || isOf(wanted, entry));
  const sums = related
    .map((whole) => [whole, ...partsOf(whole, accounts)])
    .filter((all) => all.length > 1 && all.some(isUntold));
  // What a friend scored is no whole for "Al scored 7 of them", where both are parts of what they scored.
  const wholes = sums.filter(
    (all) =>
      !sums.some(
        ([whole, ...parts]) => isGroup(whole?.who ?? []) && all.every((entry) => parts.includes(entry)),
      ),
  );
  if (accounts.model.facts.some(({ source }) => /^(The parts|What there was)/.test(String(source)))) return;
  for (const [whole = misread(), ...parts] of wholes) {
    need(
      (parts.length > 1 || accounts.factors.has(parts[0] as Entry)) && parts.length >= whole.who.length,
      whole.words,
    );
    need(
      !parts.some(({ isNegated, mark }) => isNegated && mark === 'part') || parts.length === 2,
      whole.words,
    );
    // "4 are red and some are black" leaves room for others.
    const isVague = (part: Entry): boolean => has(part.words, '( some|several be / rest be ADJ and|or ADJ )');
    need(
      !parts.some(isVague) || whole.mark === 'total' || has(accounts.model.story.words, 'others'),
      whole.words,
    );
    accounts.model.equate(accounts.sumOf(parts), accounts.treeOf(whole), 'The parts add up to the whole');
  }
  const pool = accounts.fitting({
    ...wanted,
    traits: wanted.traits.filter((trait) => !/day$|morn|noon|even/.test(trait)),
  });
  if (wholes.length === 0 && pool.some(isState) && !pool.every(isState))
    state(ledgerFor(wanted, pool, accounts), accounts);
}

function stockOf(wanted: Description, pool: readonly Entry[], accounts: Accounts): Expression {
  // After "Al had 9 pens and lost 4", "How many did he have?" could be before or after.
  const isTimeless = !wanted.when && has(wanted.words, 'did|were') && !has(wanted.words, TOTAL);
  need(!isTimeless || pool.every((entry) => effectOf(entry) !== 'loss'), wanted.words);
  const ledger = ledgerFor(wanted, pool, accounts);
  const tree = wanted.when === 'start' ? ledger.start : ledger.end;
  if (hasVariable(tree) || ledger.checks.every(([running]) => !hasVariable(running))) state(ledger, accounts);
  return tree;
}

/** An amount that the story does not tell, but whose place among the others is plain. */
function missing(wanted: Description, accounts: Accounts): Expression {
  const whole = accounts.counts.find((entry) => entry.tree && partsOf(entry, accounts).length > 0);
  const marksOf = ({ traits, kinds, verb }: Description): string[] =>
    [...traits, kinds[0] ?? '', verb].map(keyFrom);
  const parts = whole ? partsOf(whole, accounts) : [];
  const isDenial = (part: Entry): boolean =>
    part.isNegated !== wanted.isNegated &&
    wanted.traits.every((trait) => parts.some(({ traits }) => traits.includes(trait)));
  const isRest =
    parts.length === 1
      ? parts.some((part) => areOpposite(marksOf(part), marksOf(wanted)) || isDenial(part))
      : parts.length > 1 && parts.every(isDenial) && wanted.traits.length === parts.length;
  const names = wanted.who
    .join(' ')
    .split(' ')
    .filter((word) => !/^(|'s|they|you|he|she)$/.test(word));
  const keys = [...wanted.traits, ...names, ...(isMeasure(wanted) ? [] : [keyFrom(wanted.kinds[0] ?? '')])];
  const isNext = (key: string): boolean => parts.length > 0 && key === ORDINALS[parts.length];
  need(
    isRest || (!wanted.isNegated && keys.every((key) => accounts.isMentioned(key) || isNext(key))),
    wanted.words,
  );
  // A change that is asked about came before the last count.
  const last = accounts.poolOf(wanted).slice(1).findLast(isState);
  const entry: Entry = {
    ...wanted,
    tokens: [],
    clause: accounts.model.story.questions[0] ?? misread(),
    when: undefined,
  };
  if (isRest)
    Object.assign(entry, {
      mark: 'rest',
      isNegated: false,
      kinds: [...wanted.kinds, ...(whole?.kinds ?? [])],
    });
  else if (last) Object.assign(entry, { words: [...last.clause.sentence.slice(0, 1), ...wanted.words] });
  entry.tree = accounts.unknown(wanted, 'asked for');
  accounts.entries.push(entry);
  explain(entry, accounts);
  return accounts.treeOf(entry);
}

/** The sum of the entries, counting a whole or its parts but never both. */
export function totalOf(entries: readonly Entry[], wanted: Description, accounts: Accounts): Expression {
  const wholes = entries.filter((entry) => entry.tree && partsOf(entry, accounts).length > 0);
  const parts = wholes.flatMap((whole) => partsOf(whole, accounts));
  const isWholeAsked = (whole: Entry): boolean =>
    whole.traits.length >= wanted.traits.length &&
    (isGroup(wanted.who) || wanted.who.length === 0 || !isGroup(whole.who)) &&
    wanted.when !== 'start' &&
    !parts.some((part) => !entries.includes(part));
  const rest = entries.filter(
    (entry) => !wholes.includes(entry) && (wanted.when !== 'start' || entry.mark !== 'more'),
  );
  const chosen = wholes.some(isWholeAsked) ? wholes : rest;
  // "She bought some buns. She bought 2 plain and 3 iced."
  const isHeading =
    chosen.length > 1 &&
    !chosen[0]?.tree &&
    chosen.slice(1).every(({ tree, mark }) => tree && !mark) &&
    wholes.length === 0;
  if (isHeading) accounts.model.place(chosen[0]?.tokens ?? []);
  const kept = chosen.slice(Number(isHeading));
  const overlaps = (entry: Entry, place: number): boolean =>
    isRepeat(entry, kept.slice(0, place)) ||
    (place > 0 && (entry.mark === 'total' || isShare(entry) !== isShare(kept[0] as Entry)));
  // Amounts of different owners add up only where the question says so, or names what they all are.
  const isOfAll =
    isGroup(wanted.who) ||
    has(wanted.words, `( ${TOTAL} / many NOUN|ADJ / number of / spend|pay )`) ||
    wanted === kept[0];
  need(
    kept.length > 0 &&
      !kept.some(overlaps) &&
      (kept.length === 1 ||
        isOfAll ||
        (wanted.who.length === 1 && kept.every(({ who }) => involves(who, wanted.who)))),
    wanted.words,
  );
  const isMeant = ({ clause }: Entry): boolean =>
    has(clause.lead, '( want|may|must|might|hope|wish / need|have|plan to )');
  const isComparing = (entry: Entry): boolean =>
    entry.mark === 'more' &&
    has(entry.words, 'more $') &&
    entry.who.length === 1 &&
    !involves(entry.who, kept[0]?.who ?? []) &&
    entry.partner.length === 0 &&
    kept[0]?.who.length === 1;
  // Having 5 on Monday and 8 on Tuesday is not having 13.
  const areCounts =
    kept.length > 1 &&
    kept.every((entry) => entry.verb === 'have' && entry.traits.some((trait) => trait.endsWith('day'))) &&
    !has(wanted.words, TOTAL);
  need(!kept.some(isComparing) && !areCounts && kept.every(isMeant) === kept.some(isMeant), wanted.words);
  const tree = accounts.sumOf(kept);
  if (hasVariable(tree)) explain(wanted, accounts);
  return tree;
}

/** "How many did they get?" may be asked of what the story tells in another verb, if it tells of one kind of act. */
function isRetold(wanted: Description, pool: readonly Entry[], accounts: Accounts): boolean {
  const [first] = pool;
  if (!first || wanted.isNegated || has(wanted.words, 'left|remain|still|save')) return false;
  const isPlain = (entry: Entry): boolean =>
    entry.tree !== undefined &&
    !entry.isNegated &&
    !entry.when &&
    !isShare(entry) &&
    partsOf(entry, accounts).length === 0;
  const isAdding = (entry: Entry): boolean => effectOf(entry) !== 'loss' && !VERBS.intend.has(entry.verb);
  if (
    !pool.every(
      (entry) =>
        isPlain(entry) &&
        (isSameAct(entry, first) ||
          (isAdding(entry) && isAdding(first) && !isState(first) && !/^(stay|miss|fail)$/.test(entry.verb))),
    )
  )
    return false;
  const isProduct = pool.every((entry) => accounts.factors.has(entry));
  if (
    isState(first) &&
    !isState(wanted) &&
    !isProduct &&
    !VERBS.intend.has(wanted.verb) &&
    wanted.who.length > 0
  )
    return false;
  // Pies that were baked need not have been decorated.
  const isStrange =
    !effectOf(wanted) &&
    !STORY_VERBS.has(wanted.verb) &&
    !EMPTY_WORDS.has(wanted.verb) &&
    !accounts.isMentioned(keyFrom(wanted.verb));
  if (isStrange && !isProduct && !has(wanted.words, TOTAL)) return false;
  const effects = [effectOf(first), effectOf(wanted)];
  const isOpposed =
    effects.includes('loss') &&
    effects.every(Boolean) &&
    !(isProduct && !effects.includes('gain') && wanted.verb !== 'sell');
  const isOtherGait = [first, wanted].every(({ verb }) =>
    /^(walk|run|swim|bike|jog|ride|drive|fly)$/.test(verb),
  );
  const isOwn = (entry: Entry): boolean =>
    entry.who.length === 0 || wanted.who.length !== 1 || involves(entry.who, wanted.who);
  // Where the story sells cakes and bakes buns, the buns were not sold.
  const isOtherAct =
    !isProduct &&
    !isState(wanted) &&
    !pool.some((entry) => isSameAct(entry, wanted)) &&
    accounts.counts.some((entry) => isSameAct(entry, wanted));
  return (
    !isOpposed &&
    !(effectOf(wanted) === 'loss' && pool.some((entry) => effectOf(entry) === 'gain')) &&
    !(
      isState(first) &&
      !effectOf(wanted) &&
      pool.some(isUntold) &&
      !accounts.isMentioned(keyFrom(wanted.verb))
    ) &&
    !isOtherGait &&
    !isOtherAct &&
    (pool.every(isOwn) || isProduct || (!pool.some(isOwn) && has(wanted.words, TOTAL)))
  );
}

/** The amount described, as numbers and unknowns. */
export function amountOf(wanted: Description, accounts: Accounts): Expression {
  const pool = accounts.fitting(wanted);
  // What was not eaten is what is left, where eating is all that took any away.
  const losses = pool.filter((entry) => effectOf(entry) === 'loss');
  if (
    wanted.isNegated &&
    losses.length > 0 &&
    losses.every((entry) => isSameAct(entry, wanted)) &&
    wanted.who.length + wanted.tags.length === 0
  )
    return ledgerFor(wanted, pool, accounts).end;
  const isStock =
    !wanted.isNegated &&
    (isState(wanted) || (wanted.when === 'start' && !pool.some((entry) => isSameAct(entry, wanted))));
  const isChange = (entry: Entry): boolean =>
    !isState(entry) && (effectOf(entry) !== undefined || wanted.when !== undefined || entry.mark === 'more');
  const isGathered =
    pool.every((entry) => effectOf(entry) === 'gain' && entry.partner.length === 0) &&
    (wanted.who.length !== 1 || isGroup(wanted.who));
  // "What is the total number of rolls?" is asked of the rolls that were sold.
  const isCount =
    wanted.verb === 'be' &&
    has(wanted.words, 'number of') &&
    pool.every((entry) => isSameAct(entry, pool[0] ?? entry));
  if (isCount && pool[0]) return totalOf(pool, wanted, accounts);
  if (isStock && pool.some(isChange) && !isGathered) return stockOf(wanted, pool, accounts);
  const matches = accounts.matching(wanted);
  const timely = matches.filter(({ when }) => (when === 'end') === (wanted.when !== 'start'));
  const isOnlyWhole =
    matches.length === 1 &&
    pool.length > 1 &&
    matches.some(
      (entry) =>
        (entry.mark === 'total' && partsOf(entry, accounts).length > 0) ||
        (isGroup(entry.who) && !isGroup(wanted.who)),
    );
  if (matches.length > 0 && !isOnlyWhole)
    return totalOf(isStock && timely.length > 0 ? timely : matches, wanted, accounts);
  return isRetold(wanted, pool, accounts)
    ? totalOf(accounts.byTags(wanted, pool), wanted, accounts)
    : missing(wanted, accounts);
}
