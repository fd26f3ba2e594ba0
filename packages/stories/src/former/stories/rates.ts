import { isOne } from '../engine';
import { fraction, type Expression } from '@algebra-photo-solver/notation';
import { amount, Model, times } from '../model';
import { misread, need, only } from '../reading/story';
import { keysOf } from '../reading/vocabulary';
import type { Question } from './question';
import type { Measure, Tally } from './tally';
import { amountOf, hasAll, isA, isSameThing } from '../reading/things';
import { HAVE, type Verb } from '../reading/verbs';

/** Verbs that only tie one amount to another, as boxes to the pens in them. */
const TIES = /^(?:have|need|require|use|take|fill|pack|put|place|make)$/;

/** "A spider has 8 legs" and "there are 12 eggs in a carton" are rates, once the question gives several of them. */
function asRate(tally: Tally): Tally {
  if (tally.per || tally.verb !== HAVE) return tally;
  const holder = only([tally.who, ...tally.circumstances].filter(Boolean)).replace(/^in an? /, '');
  return { ...tally, who: '', circumstances: [], per: { size: amount(1), thing: holder } };
}

/** Twice the workers, or twice the mouths to feed, halve the time. */
function mayBeInverse({ verb, thing, per }: Tally): boolean {
  if (per === null || isOne(per.size)) return false;
  const isEffort =
    /^(?:have|need|require|take)$/.test(verb.name) ||
    /\b(?:workers|men|women|people|machines|pumps)\b/.test(thing);
  return isA(thing, 'duration') || (isA(per.thing, 'duration') && isEffort);
}

/** Whether the question is about the doing that the story tells of. "He sold 4 boxes" leaves him with no pens. */
function asksWhatIsTold(
  rate: Verb,
  told: Verb | undefined,
  { verb, who, isPossibility, mark }: Question,
): boolean {
  if (told !== undefined && told !== HAVE) {
    const isKept = verb === HAVE && (who.length === 0 || told.effect === 'gains');
    return (verb === told || isKept) && (rate === HAVE || rate === told);
  }
  if (rate.name === 'cost')
    return verb.name === 'buy' && (isPossibility || told === undefined) && mark === null;
  if (rate === HAVE) return TIES.test(verb.name);
  return (
    verb === rate ||
    (/^(?:need|require|fill|make)$/.test(verb.name) &&
      (TIES.test(rate.name) || /^(?:give|get)$/.test(rate.name)))
  );
}

/** "Each box holds 6 pens", "she reads 20 pages a day" or "3 pens cost $6", and another amount of either thing. */
export function atARate(story: readonly Tally[], question: Question): Model {
  const tallies = story.length === 1 ? story.map(asRate) : story;
  const rate = only(tallies.filter(({ per }) => per));
  const [told, extra] = tallies.filter((tally) => tally !== rate);
  const sides: readonly Measure[] = [
    { size: rate.size ?? misread(), thing: rate.thing },
    rate.per ?? misread(),
  ];
  const given = only(
    [told ? { size: told.size ?? misread(), thing: told.thing } : [], question.given ?? []].flat(),
  );
  need(extra === undefined && !question.than && (question.mark ?? 'total') === 'total');
  need(tallies.every(({ mark, versus, recipient }) => mark === null && !versus && recipient === ''));
  need(rate.circumstances.length === 0 && asksWhatIsTold(rate.verb, told?.verb, question));
  need(hasAll(keysOf(told?.circumstances.join(' ') ?? ''), keysOf(question.circumstances.join(' '))));
  const people = new Set([...tallies.map(({ who }) => who), ...question.who].filter((who) => who !== ''));
  need(people.size <= 1);

  const like = only(
    sides.filter(
      ({ thing }) => isA(given.thing, thing) || (isA(thing, given.thing) && thing.includes(' of ')),
    ),
  );
  const wanted = only(sides.filter((side) => side !== like));
  // What he has already is no goal for what he makes each day.
  const isIncome = /^(?:gains|gathers)$/.test(rate.verb.effect) && !/^(?:put|place)$/.test(rate.verb.name);
  need(!(isIncome && told?.verb === HAVE && like === sides[0]));
  const kind = only(question.things);
  need(
    !given.thing.includes(' of ') ||
      like.thing.includes(' of ') ||
      isA(wanted.thing, given.thing.replace(/.* of /, '')),
  );
  need(!mayBeInverse(rate));
  need(isA(wanted.thing, kind));

  const model = new Model('Rate problem');
  // Of "box" and "boxes", the answer needs the plural.
  const unit = isSameThing(wanted.thing, kind) ? kind : wanted.thing;
  const asked = amountOf(model, 'the amount asked for', unit);
  const [top, bottom] = sides.map((side): Expression => (side === like ? given.size : asked.tree));
  const [rateTop = misread(), rateBottom = misread()] = sides.map(({ size }) => size);
  if (isOne(rateBottom))
    model.fact(
      times(rateTop, bottom ?? misread()),
      top ?? misread(),
      'The amount for one, times how many there are, is the total',
    );
  else
    model.fact(
      fraction(asked.tree, given.size),
      fraction(wanted.size, like.size),
      'The rate stays the same, so the two ratios are equal',
    );
  model.asked = [asked];
  return model;
}
