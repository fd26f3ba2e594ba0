import { sameTree } from '@algebra-photo-solver/notation';
import { after, amountsIn, splitAt, type Words } from '../../english/token';
import { MONTHS, WEEKDAYS } from '../../english/vocabulary';
import type { Clause } from '../../grammar/clauses';
import { keyFrom, keysOf, nounPhrase } from '../../grammar/nouns';
import { beyond, find, has } from '../../grammar/pattern';
import { misread, need, only } from '../../misread';
import { minus, over } from '../../trees';
import type { Accounts } from './accounts';
import { amountOf, partsOf } from './amounts';
import { describe, type Description, effectOf, isOf, isSameAct, type Thing } from './description';
import { type Entry, thingAfter } from './entries';
import { type Answer, howManyGroups, inProportion, leftOver, shareOfEach } from './groups';
import { involves } from './people';
import { contrasted } from './relations';
import { DIFFERING } from './wanted';

const DIFFERENCE = 'Take the smaller amount from the larger';

function shortfall(wanted: Description, accounts: Accounts): Answer {
  const pool = accounts.poolOf(wanted).filter(({ tree }) => tree);
  const isGoal = ({ clause, verb }: Entry): boolean =>
    clause.isQuestion ||
    /^(need|cost|call_for|require)$/.test(verb) ||
    has(clause.lead, '( want|need|have|ask to / book|novel have|be # page )');
  const [goals, held] = [pool.filter(isGoal), pool.filter((entry) => !isGoal(entry))];
  const isTheirs = ({ who, partner }: Entry): boolean =>
    who.length * wanted.who.length === 0 ||
    involves([...who, ...partner], wanted.who) ||
    involves(who, ['he', 'she']);
  const isLoss = (entry: Entry): boolean =>
    effectOf(entry) === 'loss' && !involves(entry.partner, wanted.who);
  const [goal = misread(wanted.words)] = goals;
  need(
    held.length > 0 && held.every((entry) => isTheirs(entry) && !entry.isNegated && entry.when !== 'start'),
    wanted.words,
  );
  need(
    goals.every(
      (entry) =>
        entry.mark !== 'more' && (entry === goal || wanted.kinds[0] === 'money' || entry.verb === 'cost'),
    ),
    wanted.words,
  );
  // Selling counts towards a number to be sold, but spending does not towards a price.
  need(
    held.every((entry) => !isLoss(entry) || (entry.verb === goal.verb && entry.verb !== 'spend')),
    wanted.words,
  );
  return {
    tree: minus(accounts.sumOf(goals), accounts.sumOf(held)),
    reason: 'Take what there is from what is needed',
  };
}

function compared(question: Clause, wanted: Description, accounts: Accounts): Answer {
  const right = after(question.words, find(question.words, 'than')?.[0]);
  need(right.length > 0 || !has(question.words, 'can|could|will|would'), question.words);
  // In "How many more cows than goats did he see?" the verb comes after both.
  const tail = has(wanted.words, 'AUX|VERB') ? [] : (find(right, 'AUX|VERB _* $') ?? []);
  const base =
    tail.length > 0
      ? {
          ...describe(question, tail, [], undefined, accounts.people),
          kinds: wanted.kinds,
          traits: wanted.traits,
        }
      : wanted;
  const mine = amountOf(base, accounts);
  const others = accounts.poolOf(base).filter((entry) => !accounts.used.has(entry) && isSameAct(entry, base));
  const phrase = right.slice(0, right.length - tail.length);
  const theirs =
    right.length > 0
      ? amountOf(contrasted(base, phrase, accounts), accounts)
      : accounts.treeOf(only(others, question.words));

  const [larger, smaller] = has(question.words, 'fewer|less|shorter|lighter')
    ? [theirs, mine]
    : [mine, theirs];
  need(!sameTree(larger, smaller), question.words);
  return { tree: minus(larger, smaller), reason: DIFFERENCE };
}

/** "What is the difference between Al's pens and Bo's?", where the story has just those two amounts, or names them. */
export function difference({ words }: Clause, accounts: Accounts): Answer {
  const sides = splitAt(beyond(words, 'difference of|between|in'), ({ word }) => word === 'and');
  const told = accounts.counts.filter(({ tree }) => tree);
  const ownKeys = (entry: Entry): string[] =>
    keysOf(entry.words).filter((key) =>
      told.every((other) => other === entry || !keysOf(other.words).includes(key)),
    );
  const namedBy = (side: Words): Entry =>
    only(
      told.filter((entry) => keysOf(side).some((key) => ownKeys(entry).includes(key))),
      side,
    );
  const pair = told.length === 2 ? told : sides.map(namedBy);
  const isAskedOf = (entry: Entry): boolean =>
    effectOf(entry) !== 'loss' || has(words, entry.verb.split('_')[0] ?? '');
  need(
    new Set(pair).size === 2 &&
      sides.length <= 2 &&
      pair.every(isAskedOf) &&
      accounts.model.facts.length === 0,
    words,
  );
  const sizeOf = ({ tokens }: Entry): number => amountsIn(tokens)[0]?.value.toNumber() ?? 0;
  const [smaller, larger] = pair.toSorted((a, b) => sizeOf(a) - sizeOf(b)) as [Entry, Entry];
  accounts.model.accept('difference');
  return { tree: minus(accounts.treeOf(larger), accounts.treeOf(smaller)), reason: DIFFERENCE };
}

/** "What percent of the class are girls?" The whole is told, or else it is all of those that are counted. */
function share({ words }: Clause, wanted: Description, accounts: Accounts): Answer {
  const { counts } = accounts;
  const whole = counts.find((entry) => partsOf(entry, accounts).length > 0);
  const [first = misread(words)] = counts;
  const named = nounPhrase(beyond(words, 'of the? total?')).at(-1)?.lemma;
  const isNamed = (entry: Entry): boolean =>
    !named ||
    entry.kinds.includes(named) ||
    involves(entry.who, [keyFrom(named)]) ||
    entry.tags.includes(keyFrom(named));
  need(
    whole
      ? isNamed(whole)
      : named &&
          counts.every(
            (entry) =>
              isNamed(entry) && !entry.mark && first.kinds.some((kind) => entry.kinds.includes(kind)),
          ),
    words,
  );
  const others = counts.filter((entry) => entry !== whole);
  const keysIn = ({ traits, tags, kinds }: Description): string[] => [
    ...traits,
    ...tags,
    ...kinds.map(keyFrom),
  ];
  const keys = [...wanted.traits, ...wanted.tags].filter((key) => key !== keyFrom(named ?? ''));
  const parts = others.filter(
    (entry) =>
      keys.every((key) => keysIn(entry).includes(key)) &&
      (wanted.verb === 'be' ? keys.length > 0 : isSameAct(entry, wanted)),
  );
  const part =
    parts.length > 0 && !wanted.isNegated ? accounts.treeOf(only(parts, words)) : amountOf(wanted, accounts);
  return {
    tree: over(part, accounts.sumOf(whole ? [whole] : counts)),
    reason: 'Divide the part by the whole',
  };
}

function change(wanted: Description, accounts: Accounts): Answer {
  const pool = accounts.poolOf(wanted);
  const paid = only(
    pool.filter(({ words }) => has(words, 'give|hand|with|bill')),
    wanted.words,
  );
  const spent = pool.filter((entry) => entry !== paid);
  need(spent.length > 0 && spent.every((entry) => effectOf(entry) === 'loss'), wanted.words);
  return {
    tree: minus(accounts.treeOf(paid), accounts.sumOf(spent)),
    reason: 'Take the cost from what was paid',
  };
}

export function answerTo(question: Clause, wanted: Description, accounts: Accounts): Answer {
  const { words } = question;
  const { model, rates } = accounts;
  if (has(words, 'what percent|percentage|fraction')) return share(question, wanted, accounts);
  need(
    !has(words, `( as many|much as / before|after|until|since ${[...WEEKDAYS, ...MONTHS].join('|')} )`),
    words,
  );
  need(!has(words, 'weekend') || !has(model.story.words, WEEKDAYS.slice(0, 5).join('|')), words);
  if (has(words, 'much change')) return change(wanted, accounts);
  const pool = accounts.poolOf(wanted);
  const isNeeded = has(words, '( need|must|should / have to )') && !has(words, 'than');
  const isMore =
    has(words, `how many|much ${DIFFERING}`) ||
    (isNeeded && has(words, 'to have|reach|make #')) ||
    (isNeeded &&
      has(words, 'buy|get|make|save|earn') &&
      pool.some(({ verb }) => verb === 'need') &&
      pool.some((entry) => effectOf(entry) === 'state')) ||
    (isNeeded && has(words, 'many|much _* still|extra|additional'));
  model.accept(isMore ? `${DIFFERING}|than|times` : 'not|times', words);
  if (isMore && isNeeded) return leftOver(wanted, accounts, true) ?? shortfall(wanted, accounts);
  if (isMore && (has(words, 'than') || pool.every(({ tree, mark }) => tree || mark !== 'more')))
    return compared(question, wanted, accounts);
  const remainder = has(words, 'left|extra|remain|not') ? leftOver(wanted, accounts, false) : null;
  const proportion = inProportion(wanted, accounts);
  if (proportion) return proportion;
  const [each] = find(words, '( each|per|every / a|one|1 NOUN cost )') ?? [];
  const isShared =
    each &&
    (each.word !== 'a' ||
      accounts.counts.some((entry) => entry.tree && isOf(entry, thingAfter(words, each) ?? entry)));
  if (each && (remainder || isShared)) model.accept('each|per|every|one|1', words);
  if (remainder) return remainder;
  if (isShared) return shareOfEach(wanted, thingAfter(words, each), accounts);
  const grouping = rates.filter((rate) => isOf(rate.per as Thing, wanted));
  const isSupplied = (rate: Entry): boolean =>
    accounts.poolOf(rate).length > 0 &&
    wanted.tags.concat(wanted.who.join(' ').split(' ')).some((key) => rate.traits.includes(key));
  if (grouping.length > 0 && !pool.some(({ tree }) => tree))
    return howManyGroups(
      wanted,
      only(grouping.length > 1 ? grouping.filter(isSupplied) : grouping, words),
      accounts,
    );
  need(!has(words, 'many extra'), words);
  const tree = amountOf(wanted, accounts);
  if (pool.some((entry) => accounts.factors.has(entry)))
    return { tree, reason: 'Equal groups come to their number times the amount in each' };
  return {
    tree,
    reason:
      pool.some((entry) => effectOf(entry) === 'loss') && effectOf(wanted) === 'state'
        ? 'Start with what there was, add what came and take away what went'
        : 'Put the amounts together',
  };
}
