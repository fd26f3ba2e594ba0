import type { Expression } from '@algebra-photo-solver/notation';
import { minus, Model, plus, times } from '../model';
import { misread, need, only } from '../reading/story';
import { keysOf } from '../reading/vocabulary';
import type { Question } from './question';
import type { Tally } from './tally';
import { amountOf, hasAll, isA } from '../reading/things';
import { ARRIVE, HAVE, LEAVE } from '../reading/verbs';

/** What is bought for someone else is not the buyer's, and what she gets from her shelf was hers already. */
const NO_GAIN =
  /^(?:to|for|with) (?!.*birthday)|^from (?:his|her|their|my|your) (?!mom|mother|dad|father|parent|grand|aunt|uncle|cousin|sister|brother|friend|teacher)/;
const EARLIER = /^(?:yesterday|last )/;

function placeOf({ who, circumstances }: Tally): string[] {
  return keysOf([who, ...circumstances].join(' '));
}

/** Whether a change adds to the amount that the story starts with. Declines where that is not certain. */
function isGain(change: Tally, start: Tally, question: Question): boolean {
  const { who, verb, recipient, mark, circumstances } = change;
  const isThere = hasAll(placeOf(start), keysOf(circumstances.join(' ')));
  if (verb === ARRIVE || verb === LEAVE)
    return isThere && (verb === LEAVE || mark !== 'of them') ? verb === ARRIVE : misread();

  const asksWhatIsLeft = question.mark === 'left' && question.who.length === 0;
  const usesUp = verb.effect === 'uses' || (verb.name === 'read' && isA(change.thing, 'pages'));
  need(!usesUp || isThere || !circumstances.some((words) => words.startsWith('from ')));
  if (usesUp && (who === start.who || mark === 'of them' || asksWhatIsLeft)) return false;
  if (who !== start.who && start.who !== '')
    return verb.effect === 'gives' && recipient === start.who && mark !== 'of them' ? true : misread();
  if (start.who === '') {
    need(isThere);
    if (
      /^(?:add|put|place|plant)$/.test(verb.name) &&
      mark !== 'of them' &&
      (mark === 'more' || circumstances.length > 0)
    )
      return true;
    const isTaken = asksWhatIsLeft || circumstances.some((words) => words.startsWith('from '));
    return /^(?:take|remove|pick|sell)$/.test(verb.name) && isTaken ? false : misread();
  }
  if (verb.effect === 'loses' || (verb.effect === 'gives' && recipient !== who)) return false;
  need(mark !== 'of them' && (verb.effect === 'gains' || (verb.effect === 'gathers' && mark === 'more')));
  need(!circumstances.some((words) => NO_GAIN.test(words)));
  need(isThere || !/^(?:add|put|place)$/.test(verb.name));
  return true;
}

/** "Tom has 8 apples. He eats 3 and buys 5 more", with the start, one change or the end unknown. */
export function runningTotal(tallies: readonly Tally[], question: Question): Model {
  const [start = misread(), ...later] = tallies;
  const end = later[later.length - 1]?.mark === 'in the end' ? later.pop() : undefined;
  const [kind = ''] = question.things;
  need(
    later.length > 0 &&
      question.things.length === 1 &&
      !question.than &&
      !question.given &&
      !question.isPossibility,
  );
  need(['has', 'gains', 'gathers'].includes(start.verb.effect) && start.mark === null);
  need(tallies.every(({ per, versus, thing }) => !per && !versus && isA(thing, kind || start.thing)));
  need(tallies.every(({ thing }) => isA(thing, start.thing) || isA(start.thing, thing)));
  need(
    question.who.every((name) => name === start.who) &&
      (!question.isOfAll || tallies.every(({ who }) => who === start.who)),
  );
  need(end === undefined || end.who === start.who);
  // "He has 8. He ate 3 yesterday" leaves him with 8.
  const isDated = ({ circumstances }: Tally): boolean => circumstances.some((words) => EARLIER.test(words));
  need(!later.some(isDated) || isDated(start) || (start.isPast && start.circumstances.length === 0));

  const gains = later.map((change) => isGain(change, start, question));
  need(question.mark !== 'left' || gains.includes(false));
  // "4 more fly away" follows others that the story must have told of.
  need(later.every(({ mark }, at) => mark !== 'more' || gains[at] || gains.indexOf(false) < at));
  const unknown = end && only(tallies.filter(({ size }) => size === null));
  const known = [...placeOf(start), ...keysOf(unknown?.recipient ?? '')];
  need(hasAll(known, keysOf([...question.circumstances, ...(end?.circumstances ?? [])].join(' '))));
  const asksForStart = question.mark === 'start' && question.verb === HAVE;
  const asksForEnd =
    question.mark === null
      ? question.tense !== 'past' && (start.isPast || !later.some(({ isPast }) => isPast))
      : !asksForStart;
  if (unknown === undefined) need(question.verb === HAVE && asksForEnd);
  else if (unknown === start) need(asksForStart);
  else
    need(
      question.verb === unknown.verb &&
        question.mark === null &&
        later.filter(({ verb }) => verb === unknown.verb).length === 1,
    );

  const model = new Model('Arithmetic story');
  const label =
    unknown === undefined
      ? `the amount ${question.mark === 'left' ? 'left' : 'in the end'}`
      : unknown === start
        ? 'the amount at the start'
        : 'the missing amount';
  const asked = amountOf(
    model,
    label,
    start.thing,
    tallies.flatMap(({ size, isShare }) => (isShare ? [] : (size ?? []))),
  );
  const sizeOf = (tally: Tally): Expression => {
    const size = tally.size ?? (tally === unknown ? asked.tree : misread());
    // After one change, "half of them" could be half of either amount.
    return tally.isShare ? times(size, tally === later[0] ? sizeOf(start) : misread()) : size;
  };
  const moves = [
    gains.includes(true) ? ['add what is gained'] : [],
    gains.includes(false) ? ['subtract what goes'] : [],
  ];
  model.fact(
    later.reduce((total, change, at) => (gains[at] ? plus : minus)(total, sizeOf(change)), sizeOf(start)),
    end ? sizeOf(end) : asked.tree,
    `To get the amount in the end, take the amount at the start, then ${moves.flat().join(' and ')}`,
  );
  model.asked = [asked];
  return model;
}
