import { type Expression, negate } from '@algebra-photo-solver/notation';
import { before } from '../../english/token';
import { keyFrom, keyOf } from '../../grammar/nouns';
import { find, has } from '../../grammar/pattern';
import { misread, need } from '../../misread';
import { plus } from '../../trees';
import type { Accounts } from './accounts';
import { effectOf, isSameAct } from './description';
import type { Entry } from './entries';
import { involves, isGroup, type Who } from './people';

/** What an entry tells of one holder's stock. */
interface Line {
  readonly entry: Entry;
  readonly effect: 'state' | 'gain' | 'loss';
}

const TAKING = /^(take|eat|drink|borrow|use|remove|cut|break|sell|throw|pick|read|watch)/;

/** "Took 3 out of the box" says nothing of the drawer. */
function isSamePlace(entry: Entry, first: Entry): boolean {
  const isPlaced =
    has(entry.words, '( from|into|in / out of / add _* to ) the|his|her|a NOUN $') && entry.mark !== 'more';
  return !isPlaced || entry.tags.some((tag) => first.tags.includes(tag));
}

/** What someone else's act does to the holder's stock; null if it is their own affair. */
function effectFromOutside(
  holder: Who,
  entry: Entry,
  pool: readonly Entry[],
  asksLeft: boolean,
): Line['effect'] | null {
  const [first = entry] = pool;
  if (effectOf(entry) === 'state') return holder.length === 0 ? 'state' : null;
  if (involves(entry.partner, holder) && has(entry.words, 'from'))
    return effectOf(entry) === 'loss' && entry.verb !== 'take_out' ? misread(entry.words) : 'loss';
  if (involves(entry.partner, holder))
    return /^(give|lend|pay|send|bring|buy)/.test(entry.verb) ? 'gain' : misread(entry.words);
  const hasOwnStock = pool.some((other) => involves(other.who, entry.who) && effectOf(other) === 'state');
  if (hasOwnStock && holder.length > 0 && entry.partner.length === 0) return null;
  need(isSamePlace(entry, first) && !(entry !== first && isSameAct(entry, first)), entry.words);
  if (
    entry.verb === 'add' ||
    (holder.length === 0 && /^(put|place|plant)/.test(entry.verb) && entry.tags.length > 0)
  )
    return 'gain';
  // What Ann sells, or eats "of her apples", may be her own.
  need(
    holder.length === 0 ||
      !has(entry.clause.subject, '^ NOUN $') ||
      !has(entry.words, '( sell / # of his|her )'),
    entry.words,
  );
  return TAKING.test(entry.verb) && (entry.mark === 'part' || asksLeft || entry.verb === 'take_out')
    ? 'loss'
    : misread(entry.words);
}

function effectOn(
  holder: Who,
  entry: Entry,
  pool: readonly Entry[],
  asksLeft: boolean,
): Line['effect'] | null {
  const [first = entry] = pool;
  const isIntended =
    has(
      entry.clause.words,
      '( want|wish|plan|hope|need|can|could|will / try|refuse|forget|fail|promise|offer to )',
    ) && effectOf(entry) !== 'state';
  need(!entry.isNegated && (entry === first || !isIntended), entry.words);
  // "Grew to 20" is no change of 20, and a swap or a refund goes both ways.
  need(
    entry === first ||
      !has(
        before(entry.clause.words, entry.tokens[0]),
        '( VERB it|them? down|up? to / trade|swap|exchange|return _* for ) $',
      ),
    entry.words,
  );
  if (entry.who.length > 0 && !involves(entry.who, holder))
    return effectFromOutside(holder, entry, pool, asksLeft);
  // "15 were given to the library"
  if (
    entry.who.length === 0 &&
    involves(entry.partner, holder) &&
    has(entry.words, 'give|send|donate|lend|sell to')
  )
    return 'gain';
  // Things "were donated" to a place or by it, and what Kim takes out of a box is the box's loss and her gain.
  need(entry.verb !== 'donate' || entry.who.length + entry.partner.length > 0 || asksLeft, entry.words);
  need(entry.verb !== 'take_out' || holder.length === 0 || first.who.length > 0 || asksLeft, entry.words);
  const own = effectOf(entry);
  if (entry === first || own === 'state') return own ?? 'state';
  // Of 38 tests to grade, those that are graded are off the pile.
  const chore = find(first.words, 'to VERB')?.at(-1);
  if (chore && (keyOf(chore) === keyFrom(entry.verb) || /^(finish|complete)$/.test(entry.verb)))
    return 'loss';
  // With two holders, "3 of them break" could be either's.
  const holders = new Set(pool.flatMap((other) => (effectOf(other) === 'state' ? other.who : [])));
  need(
    entry.who.length > 0 || (isSamePlace(entry, first) && (holders.size < 2 || isGroup(holder))),
    entry.words,
  );
  // "Picks 5 of them", "saves $3" and "buys 5 for Bo" add nothing for certain.
  need(own !== 'gain' || !(entry.mark === 'part' || has(entry.words, 'buy # for')), entry.words);
  // What is picked from his garden, or put in another place, may leave the stock that was told of.
  const isSited = has(first.words, 'in|on DET|PRON NOUN') && effectOf(first) === 'state';
  need(!isSited || asksLeft || entry.mark === 'more' || !/^(pick|harvest)$/.test(entry.verb), entry.words);
  need(!isSited || !/^(put_in|add)$/.test(entry.verb) || isSamePlace(entry, first), entry.words);
  if (own && !(asksLeft && /^(pick|save)/.test(entry.verb) && entry.mark !== 'more')) return own;
  if (entry.mark === 'more' && (isSameAct(entry, first) || !asksLeft)) return 'gain';
  // "Left" tells that an unknown act took some away, unless another act accounts for the word.
  const isExplained =
    pool.some((other) => effectOf(other) === 'loss') &&
    entry.mark !== 'part' &&
    !/^(put|place|take|leave|share|feed|cut)/.test(entry.verb);
  return asksLeft &&
    !isExplained &&
    !isSameAct(entry, first) &&
    !/^(save|see|count|borrow|deposit)/.test(entry.verb)
    ? 'loss'
    : misread(entry.words);
}

/** The start comes first and "now" last, wherever they are said. */
function linesOf(holder: Who, pool: readonly Entry[], asksLeft: boolean): Line[] {
  const told = pool.toSorted((a, b) => Number(b.when === 'start') - Number(a.when === 'start'));
  const lines = told.map((entry) => ({ entry, effect: effectOn(holder, entry, told, asksLeft) }));
  const isFinal = ({ entry, effect }: Line): boolean =>
    effect === 'state' && entry.when === 'end' && (entry === told[0] || has(entry.clause.lead, 'now'));
  return lines
    .filter((line): line is Line => line.effect !== null)
    .sort((a, b) => Number(isFinal(a)) - Number(isFinal(b)));
}

export interface Ledger {
  readonly start: Expression;
  readonly end: Expression;
  /** What the changes must come to, wherever the story tells how much there was afterwards. */
  readonly checks: readonly (readonly [running: Expression, told: Expression])[];
}

/** One holder's stock through the story: what there was, plus the gains, minus the losses. */
export function ledgerOf(holder: Who, pool: readonly Entry[], asksLeft: boolean, accounts: Accounts): Ledger {
  const lines = linesOf(holder, pool, asksLeft);
  const isRecount = ({ entry, effect }: Line, place: number): boolean =>
    effect === 'state' &&
    !has(entry.words, 'already|also') &&
    (entry.when === 'end' || lines.slice(0, place).some((line) => line.effect !== 'state'));
  const [opening = misread(pool[0]?.words)] = lines;
  // "Has 30 after he bought 12" tells the end first.
  need(
    opening.effect !== 'state' ||
      !lines.some(
        ({ entry: { clause } }) =>
          clause !== opening.entry.clause &&
          clause.sentence === opening.entry.clause.sentence &&
          has(clause.words, '^ after'),
      ),
    opening.entry.words,
  );
  // "A $20 shirt for $15" and "dropped 5 and 2 of them broke" tell of one loss.
  const losses = lines.flatMap(({ entry, effect }) =>
    effect === 'loss' && !accounts.factors.has(entry) ? entry : [],
  );
  for (const [place, { clause, mark, who, words }] of losses.entries()) {
    const previous = losses[place - 1];
    need(previous?.clause !== clause || has(clause.words, 'and|,'), words);
    need(
      mark !== 'part' ||
        who.length > 0 ||
        !previous?.who.length ||
        previous.clause.sentence !== clause.sentence,
      words,
    );
  }
  const added = lines.filter((line, place) => line.effect !== 'loss' && !isRecount(line, place));
  if (added.length > 1) accounts.sums.push(added.map(({ entry }) => entry));
  const isOpen =
    opening.effect === 'loss' ||
    isRecount(opening, 0) ||
    (opening.effect === 'gain' && opening.entry.mark === 'more');
  let terms = isOpen ? [accounts.unknown(opening.entry, 'at the start')] : [];
  let start: Expression | undefined;
  const checks: [Expression, Expression][] = [];
  lines.forEach((line, place) => {
    const { entry, effect } = line;
    const tree = accounts.treeOf(entry);
    const isBeside =
      place > 0 && effect === 'state' && lines[place - 1]?.entry.clause.lead === entry.clause.lead;
    if (effect !== 'state' || isRecount(line, place)) start ??= terms.length > 0 ? plus(...terms) : tree;
    need(
      effect !== 'state' ||
        place === 0 ||
        (entry.mark !== 'part' &&
          !isRepeat(
            entry,
            lines.slice(0, place).map((each) => each.entry),
          )) ||
        isRecount(line, place),
      entry.words,
    );
    if (!isRecount(line, place)) return terms.push(effect === 'loss' ? negate(tree) : tree);
    const [running = plus(...terms)] = (isBeside && checks.pop()) || [];
    terms = isBeside ? [...terms, tree] : [tree];
    return checks.push([running, plus(...terms)]);
  });
  return { start: start ?? plus(...terms), end: plus(...terms), checks };
}

/** Whether an entry may tell an earlier amount again, or a part of it, rather than add to it. */
export function isRepeat(entry: Entry, earlier: readonly Entry[]): boolean {
  const isAlike = (other: Entry): boolean =>
    other.clause.lead !== entry.clause.lead &&
    other.kinds[0] === entry.kinds[0] &&
    String(other.who) === String(entry.who) &&
    isSameAct(other, entry);
  const isWithin = (other: Entry): boolean =>
    other.traits.every((trait) => entry.traits.includes(trait)) &&
    entry.tags.every((tag) => other.tags.includes(tag));
  return (
    effectOf(entry) === 'state' &&
    !has(entry.words, 'also|extra|more|another|already') &&
    earlier.some((other) => isAlike(other) && isWithin(other))
  );
}
