import { Rational } from '@algebra-photo-solver/calculator';
import { numberTree, rationalOf } from '@algebra-photo-solver/algebra/toolkit';
import type { Expression } from '@algebra-photo-solver/notation';
import { before, wordSet } from '../../english/token';
import { VERBS } from '../../english/vocabulary';
import { keyFrom, keysOf } from '../../grammar/nouns';
import { find, has, without } from '../../grammar/pattern';
import { misread, need, only } from '../../misread';
import type { Asked } from '../../model';
import { minus, ONE, over, times } from '../../trees';
import type { Accounts } from './accounts';
import { totalOf } from './amounts';
import { type Description, effectOf, isMeasure, isOf, isSameAct, type Thing, TOTAL } from './description';
import type { Entry } from './entries';
import { ledgerOf } from './ledger';
import { involves, isGroup } from './people';

export type Answer = Pick<Asked, 'tree' | 'whole'> & { readonly reason: string };

export const SHARING =
  '( equal|equally|evenly|identical / same number|amount / split|divide|share|distribute|organize|arrange )';
const WORKERS = wordSet(
  'man woman worker people person labourer laborer builder painter pipe tap pump machine',
);
const JOBS = 'build|paint|finish|complete|dig|fill|empty|mow|clean|harvest|repair|do a|an|the';
const isTime = ({ kinds }: Thing): boolean => /^(hours|days|years)$/.test(kinds[0] ?? '');

/** All there is to share out, after any changes. */
function supplyOf(thing: Thing, wanted: Description, accounts: Accounts): Expression {
  const told = accounts.counts.filter((entry) => entry.tree && isOf(entry, thing));
  const asked = told.filter(({ clause }) => clause.isQuestion);
  const traits = wanted.traits.filter((trait) => told.some((entry) => entry.traits.includes(trait)));
  const pool = (asked.length > 0 ? asked : told).filter((entry) =>
    traits.every((trait) => entry.traits.includes(trait)),
  );
  const [first = misread(wanted.words)] = pool;
  need(
    (asked.length === 0 || asked.length === told.length) &&
      !accounts.entries.some(({ mark, tree }) => mark === 'rest' && !tree),
    wanted.words,
  );
  // What Max shares out is not Ann's too, and what he only wants is not there to share.
  const owners = pool
    .filter((entry) => effectOf(entry) === 'state' || isSameAct(entry, first))
    .map(({ who }) => who);
  const isOneOwner = ({ who }: Description): boolean =>
    !isGroup(who) &&
    owners.some((owner) => involves(owner, who)) &&
    owners.some((owner) => owner.length > 0 && !involves(owner, who));
  need(
    ![wanted, ...accounts.entries.filter((entry) => !pool.includes(entry))].some(isOneOwner) &&
      pool.every(({ verb }) => VERBS.intend.has(verb) === VERBS.intend.has(first.verb)),
    wanted.words,
  );
  // What was paid in all, less the one other thing that was paid for.
  const [total, fee] = [true, false].map((isTotal) =>
    pool.find(({ mark }) => (mark === 'total') === isTotal),
  );
  if (
    thing.kinds[0] === 'money' &&
    pool.length === 2 &&
    total &&
    fee &&
    effectOf(fee) === 'loss' &&
    has(fee.words, '( a|an #money NOUN / a|an|one ADJ* NOUN+ for #money )') &&
    !has(total.words, 'have')
  ) {
    need(
      !accounts.entries.some(
        (entry) => !isOf(entry, thing) && fee.tags.includes(keyFrom(entry.kinds[0] ?? '')),
      ),
      fee.words,
    );
    return minus(accounts.treeOf(total), accounts.treeOf(fee));
  }
  if (pool.every((entry) => entry === first || (isSameAct(entry, first) && entry.mark !== 'part')))
    return totalOf(pool, first, accounts);
  need(
    pool.every(({ when }) => when !== 'end'),
    wanted.words,
  );
  // After "Al had 50 and gave out 20", either the 20 or the other 30 may be what is shared.
  need(
    pool.every(
      (entry) =>
        entry === first ||
        (entry.mark !== 'part' &&
          (effectOf(entry) === 'gain' ||
            effectOf(entry) === 'state' ||
            entry.mark === 'more' ||
            involves(entry.partner, first.who))),
    ) ||
      has(
        accounts.model.story.words,
        'rest|remain|remaining|remainder|left|leftover|still|now|other|others|then',
      ) ||
      has(wanted.words, 'can|could|finish'),
    wanted.words,
  );
  return ledgerOf(first.who, pool, true, accounts).end;
}

/** The one other thing that the story counts, as in "6 friends share 24 plums". */
function sharersOf(wanted: Description, named: Thing | undefined, accounts: Accounts): Expression {
  const others = accounts.counts.filter((entry) => entry.tree && !isOf(entry, wanted));
  const isVague = !named || /^(person|one)$/.test(named.kinds[0] ?? '');
  const sharers = isVague
    ? [only(others, wanted.words)]
    : others.filter((entry) => isOf(entry, named) || isOf(named, entry));
  const isWithSelf = has(accounts.model.story.words, 'share _* with');
  need(
    sharers.length > 0 &&
      !isWithSelf &&
      !sharers.some(
        (entry) =>
          (entry.mark === 'part' || entry.isNegated || effectOf(entry) === 'loss') && sharers.length > 1,
      ) &&
      !sharers.some(({ clause }) => clause.isQuestion && sharers.length > 1),
    wanted.words,
  );
  // "48 pens in 6 boxes" are in no other boxes.
  const isFilled = (entry: Entry): boolean =>
    has(before(entry.clause.words, entry.tokens[0]), '# _* in|into|on|among $');
  need(
    !sharers.some(
      (a) =>
        isFilled(a) &&
        sharers.some((b) => a !== b && isOf(a, b) && (isFilled(b) || a.clause.lead !== b.clause.lead)),
    ),
    wanted.words,
  );
  return accounts.sumOf(sharers);
}

export function shareOfEach(wanted: Description, sharer: Thing | undefined, accounts: Accounts): Answer {
  const inner = accounts.rates.find(
    (rate) => sharer && isOf(rate.per as Thing, sharer) && !isOf(rate, wanted),
  );
  if (inner) {
    // "Each bus has 9 rows, and each row seats 4": how many in one bus?
    const outer = only(
      accounts.rates.filter((rate) => isOf(rate, wanted) && isOf(inner, rate.per as Thing)),
      wanted.words,
    );
    return {
      tree: times(accounts.treeOf(inner), accounts.treeOf(outer)),
      reason: 'Multiply the groups by the amount in each',
    };
  }
  const sharers = sharersOf(wanted, sharer, accounts);
  const [all, apart, ...more] = accounts.counts.filter((entry) => entry.tree && isOf(entry, wanted));
  if (
    all &&
    apart &&
    more.length === 0 &&
    has(accounts.model.story.words, 'fill|filled') &&
    has(apart.words, 'by|in a? NOUN') &&
    !effectOf(apart)
  ) {
    // "4 more" may be over and above the first number, unless that could not be shared out.
    need(
      apart.mark !== 'more' || !rationalOf(over(all.tree as Expression, sharers))?.isInteger(),
      apart.words,
    );
    return {
      tree: over(minus(accounts.treeOf(all), accounts.treeOf(apart)), sharers),
      reason: 'Take away the others, and divide the rest into equal shares',
    };
  }
  const tree = over(supplyOf(wanted, wanted, accounts), sharers);
  // What was paid for shirts and hats is not the shirts' alone.
  const isBeside = (entry: Entry): boolean =>
    !accounts.used.has(entry) && [...accounts.used].some(({ clause }) => clause.lead === entry.clause.lead);
  need(wanted.kinds[0] !== 'money' || !accounts.counts.some(isBeside), wanted.words);
  const isRounded =
    !isMeasure(wanted) && has(accounts.model.story.words, SHARING) && !(sharer && isTime(sharer));
  return { tree, whole: isRounded ? 'down' : undefined, reason: 'Divide the total into equal shares' };
}

/** What is left over when things are put in equal groups, or how many more would fill the last. */
export function leftOver(wanted: Description, accounts: Accounts, isShort: boolean): Answer | null {
  const { counts, rates, model } = accounts;
  const rate = rates.find(
    (each) => isOf(each, wanted) && !accounts.poolOf(each.per as Thing).some(({ tree }) => tree),
  );
  const isShared =
    rates.length === 0 && has(model.story.words, SHARING) && counts.some((entry) => !isOf(entry, wanted));
  const [supply, extra] = counts.filter((entry) => isOf(entry, wanted) && entry.tree);
  if (!supply || extra || (!rate && !isShared)) return null;
  need(effectOf(supply) !== 'loss' || has(supply.words, SHARING) || isShort, wanted.words);
  need(!rate || (rate.per?.size === ONE && !isTime(rate.per) && !has(rate.words, 'to each')), wanted.words);
  const [total, size] = [
    accounts.treeOf(supply),
    rate ? accounts.treeOf(rate) : sharersOf(wanted, undefined, accounts),
  ];
  const groups = rationalOf(over(total, size)) ?? misread();
  const filled = times(numberTree(Rational.of(isShort ? groups.ceil() : groups.floor())), size);
  if (isShort)
    return {
      tree: minus(filled, total),
      reason: 'Take what there is from the next whole number of equal groups',
    };
  return { tree: minus(total, filled), reason: 'Make as many full groups as possible, and take them away' };
}

export function howManyGroups(wanted: Description, rate: Entry, accounts: Accounts): Answer {
  const singledOut = keysOf(find(rate.words, 'the|his|her ADJ NOUN')?.slice(1, 2) ?? []);
  const supply = supplyOf(
    rate,
    { ...wanted, traits: [...wanted.traits, ...rate.traits, ...singledOut] },
    accounts,
  );
  const [isUp, isDown] = ['( need|require|take / have to )', 'can|could|full|able|fill|complete'].map((cue) =>
    has(wanted.words, cue),
  );
  const isCounted = !isMeasure(wanted) || (wanted.kinds[0] === 'days' && has(wanted.words, 'finish'));
  const whole = !isCounted || isUp === isDown ? undefined : isUp ? 'up' : 'down';
  return {
    tree: over(supply, over(accounts.treeOf(rate), rate.per?.size ?? ONE)),
    whole,
    reason: 'Divide the total by the amount in one',
  };
}

/** "3 pens cost $6" gives a rate, when the story goes on to another number of pens and asks for the dollars. */
export function inProportion(wanted: Description, accounts: Accounts): Answer | null {
  const told = accounts.entries.filter(({ tree }) => tree);
  const mine = told.find((entry) => isOf(entry, wanted));
  const base = told.find((entry) => entry.clause === mine?.clause && !isOf(entry, wanted));
  const target = told.find((entry) => entry.clause !== base?.clause && entry.kinds[0] === base?.kinds[0]);
  if (
    !mine ||
    !base ||
    !target ||
    told.length !== 3 ||
    accounts.rates.length > 0 ||
    has(wanted.words, 'each|per')
  )
    return null;
  if (told.some(isTime) && told.some(({ kinds }) => WORKERS.has(kinds[0] ?? ''))) {
    const job = keysOf(mine.clause.words);
    const asked = keysOf(
      without(target.clause.sentence, 'take|need|require|long|work|job|task|finish|complete|rate|@time'),
    );
    need(
      has(mine.clause.words, JOBS) &&
        asked.every((key) => job.includes(key)) &&
        !target.mark &&
        !has(wanted.words, 'more|extra|additional'),
      wanted.words,
    );
    return {
      tree: over(times(accounts.treeOf(base), accounts.treeOf(mine)), accounts.treeOf(target)),
      reason: 'The job is the workers times the time, and it stays the same',
    };
  }
  // More workers take less time, and a second purchase is no second case of the first.
  need(
    !told.some(isTime) ||
      !has(accounts.model.story.words, 'man|worker|people|pipe|machines|pump|dry|boil|bake'),
    wanted.words,
  );
  // Food lasts less long for more dogs, and more singers sing no slower.
  const isAgent =
    base.kinds.some((kind) => /^(person|animal)$/.test(kind)) && has(base.clause.words, 'last|enough');
  need(!isTime(mine) || !(isAgent || has(base.clause.words, `# ${base.kinds[0]} to VERB`)), base.words);
  need((target.clause.isQuestion || has(target.clause.words, '^ if')) && !target.mark, wanted.words);
  need(
    !has(wanted.words, `( ${TOTAL} / left|more )`) &&
      target.traits.every((trait) => [...base.traits, ...base.tags].includes(trait)),
    wanted.words,
  );
  const tree = times(accounts.treeOf(target), over(accounts.treeOf(mine), accounts.treeOf(base)));
  return { tree, reason: 'Find the amount for one, and multiply' };
}
