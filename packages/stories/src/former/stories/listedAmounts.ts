import type { Expression } from '@algebra-photo-solver/notation';
import { minus, Model, plus } from '../model';
import { misread, need, only } from '../reading/story';
import { keysOf } from '../reading/vocabulary';
import type { Question } from './question';
import type { Tally } from './tally';
import { amountOf, hasAll, isA, isSameThing } from '../reading/things';
import { HAVE } from '../reading/verbs';

function detailsOf({ who, recipient, thing, circumstances }: Tally): string[] {
  return [who, ...keysOf([who, recipient, thing, ...circumstances].join(' '))];
}

const MONTH =
  /^in (?:january|february|march|april|may|june|july|august|september|october|november|december)$/;

/** A Monday may lie within "this week", and that within March. */
function periodOf({ circumstances }: Tally): string {
  return circumstances
    .map((words) => (MONTH.test(words) ? 'month' : (/\b(?:week|month|year)$/.exec(words)?.[0] ?? '')))
    .join('');
}

/** Declines unless the tallies are side by side: "5 apples" and "3 red apples" may be the same ones. */
export function needSeparate(tallies: readonly Tally[]): void {
  need(
    new Set(tallies.map(periodOf)).size === 1 && new Set(tallies.map(({ who }) => who === 'they')).size === 1,
  );
  tallies.forEach((tally, place) => {
    need(tally.verb === tallies[0]?.verb && !tally.per && (tally.mark === null || tally.mark === 'more'));
    const overlaps = (earlier: Tally): boolean =>
      hasAll(detailsOf(earlier), detailsOf(tally)) || hasAll(detailsOf(tally), detailsOf(earlier));
    if (tally.mark === 'more' && !tally.versus) {
      // After "Tom ate 5", "Ann ate 2 more" is 7, and "he ate 2 more on Monday" may be.
      need(
        tally.verb !== HAVE &&
          tallies.some((earlier, at) => at < place && hasAll(detailsOf(earlier), detailsOf(tally))),
      );
    } else need(!tallies.slice(0, place).some(overlaps));
  });
}

function fits(
  tally: Tally,
  { things, who, circumstances }: Pick<Question, 'things' | 'who' | 'circumstances'>,
): boolean {
  return (
    things.some((kind) => kind === '' || isA(tally.thing, kind)) &&
    (who.length === 0 || who.includes(tally.who)) &&
    hasAll(detailsOf(tally), keysOf(circumstances.join(' ')))
  );
}

/** "than Ann", "than pears" and "than on Monday" each change one part of what is asked about. */
function fitsOtherSide(tally: Tally, question: Question, words: string): boolean {
  if (words === '')
    return question.who.length === 1 && !fits(tally, question) && fits(tally, { ...question, who: [] });
  return [
    { who: [words.replace(/^(?:an?|the) /, '')] },
    { things: [words] },
    { circumstances: [words] },
  ].some(
    (change) =>
      fits(tally, { ...question, ...change }) &&
      (!change.circumstances || /^(?:in|on|at|last|this) |day$/.test(words)),
  );
}

/** A comparison is with someone else at the same time, or with oneself at another. */
function isComparedWith(other: Tally, words: string, { who, circumstances }: Tally): boolean {
  if (other.who === who) return words === '' || other.circumstances.includes(words);
  return words === other.who && String(other.circumstances) === String(circumstances);
}

/** "Sam read 7 books and Ann read 2", with their total or their difference asked for. */
export function listedAmounts(tallies: readonly Tally[], question: Question): Model {
  const [first = misread(), second] = tallies;
  const [kind = '', otherKind] = question.things;
  need(second !== undefined && !question.given && !question.isPossibility);
  needSeparate(tallies);
  const isKept =
    question.verb === HAVE &&
    /^(?:gains|gathers)$/.test(first.verb.effect) &&
    tallies.every(({ circumstances }) => circumstances.every((words) => !/^(?:for|to) /.test(words)));
  const isPlainTotal =
    question.verb === HAVE &&
    question.mark === 'total' &&
    question.who.length === 0 &&
    !question.isOfAll &&
    first.verb.effect !== 'gives';
  need(question.verb === first.verb || isKept || isPlainTotal);
  need(question.mark === null || question.mark === 'total' || (question.mark === 'now' && isKept));
  const isOneThing = tallies.every(({ thing }) => isSameThing(thing, first.thing));
  need(isOneThing || !/^(?:|money|distance|duration|of .*)$/.test(kind));

  const model = new Model('Arithmetic story');
  const given = tallies.map(({ size }) => size ?? misread());
  const unit = isOneThing ? first.thing : otherKind === undefined && !question.than ? kind : '';
  const sizes = tallies.map((tally): Expression => {
    const { size, thing, versus } = tally;
    if (versus === null) return size ?? misread();
    const base = only(
      tallies.filter((other) => other !== tally && isComparedWith(other, versus.words, tally)),
    );
    need(base.versus === null && isOneThing);
    const compared = amountOf(model, 'the other amount', thing, given);
    model.fact(
      compared.tree,
      versus.from(base.size ?? misread()),
      'The comparison gives one amount from the other',
    );
    return compared.tree;
  });
  const sizeOf = (tally: Tally): Expression => sizes[tallies.indexOf(tally)] ?? misread();
  const asked = tallies.filter((tally) => fits(tally, question));

  if (question.than) {
    const { words, isMore } = question.than;
    // With no "than", "how many more will he eat" looks ahead.
    need(words !== '' || (question.tense !== 'future' && question.verb.name !== 'need'));
    const other = only(tallies.filter((tally) => fitsOtherSide(tally, question, words)));
    const own = only(asked.filter((tally) => tally !== other));
    need(tallies.length === 2 && otherKind === undefined && question.mark === null && !question.isOfAll);
    const [larger, smaller] = isMore ? [own, other] : [other, own];
    model.asked = [amountOf(model, 'the difference', unit, given)];
    model.fact(
      only(model.asked).tree,
      minus(sizeOf(larger), sizeOf(smaller)),
      'To compare two amounts, subtract the smaller from the larger',
    );
  } else if (asked.length === tallies.length) {
    need(
      question.things.every((each) => asked.some((tally) => fits(tally, { ...question, things: [each] }))),
    );
    need(question.who.every((name) => asked.some(({ who }) => who === name)));
    // What someone has on one day and on another is no total, unless one is asked for.
    need(question.mark === 'total' || first.verb !== HAVE || !isOneThing || first.who !== second.who);
    model.asked = [amountOf(model, 'the total', unit, given)];
    model.fact(only(model.asked).tree, plus(...sizes), 'The total is the sum of the amounts');
  } else {
    need(tallies.length === 2 && only(asked).versus !== null && question.mark === null && !question.isOfAll);
    model.asked = [only(model.quantities)];
  }
  return model;
}
