import { isOne } from '../engine';
import { minus, Model } from '../model';
import { misread, need, only } from '../reading/story';
import type { Question } from './question';
import type { Tally } from './tally';
import { amountOf, isA, isSameThing } from '../reading/things';
import { HAVE } from '../reading/verbs';

/** "Max needs 15 stamps and has 9. How many more does he need?" What is needed may be a price. */
export function shortfall(tallies: readonly Tally[], question: Question): Model {
  const had = only(tallies.filter(({ verb }) => verb === HAVE));
  const goal = only(tallies.filter((tally) => tally !== had));
  const isPrice =
    goal.verb.name === 'cost' && goal.per !== null && isOne(goal.per.size) && !goal.per.thing.endsWith('s');
  need(isPrice || (goal.verb.name === 'need' && goal.who === had.who && !goal.per));
  need(
    tallies.every(({ mark, versus }) => mark === null && !versus) &&
      !had.per &&
      had.circumstances.length === 0,
  );
  need(
    question.verb.name === 'need' &&
      question.than?.isMore &&
      question.than.words === '' &&
      only(question.who) === had.who,
  );
  need(isSameThing(had.thing, goal.thing) && isA(had.thing, only(question.things) || had.thing));
  need(!question.given && question.circumstances.length === 0);

  const model = new Model('Arithmetic story');
  const sizes = [goal.size ?? misread(), had.size ?? misread()] as const;
  model.asked = [amountOf(model, 'the amount still needed', had.thing, sizes)];
  model.fact(only(model.asked).tree, minus(...sizes), 'Subtract what there is from what is needed');
  return model;
}
