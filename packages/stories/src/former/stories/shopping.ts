import { isOne } from '../engine';
import { fraction, sameTree } from '@algebra-photo-solver/notation';
import { Model, plus, times } from '../model';
import { misread, need, only } from '../reading/story';
import type { Question } from './question';
import type { Tally } from './tally';
import { amountOf, isA, isMoney } from '../reading/things';
import { verbOf } from '../reading/verbs';

/** The tallies with each purchase or sale as the money that it moves, and with no prices. Each price must be used. */
export function inMoney(tallies: readonly Tally[]): Tally[] {
  const prices = tallies.filter(({ verb }) => verb.name === 'cost');
  const unused = new Set(prices);
  const converted = tallies
    .filter((tally) => !prices.includes(tally))
    .map((tally): Tally => {
      if (isMoney(tally.thing)) return tally;
      const verb = verbOf({ buy: 'spend', sell: 'earn' }[tally.verb.name] ?? '') ?? misread();
      const price = only(
        prices.filter(
          ({ per }) =>
            per &&
            (isA(tally.thing, per.thing) ||
              (prices.length === 1 && isA(per.thing, tally.thing) && per.thing.includes(' of '))),
        ),
      );
      const [count = misread(), lot = misread(), cost = misread()] = [
        tally.size,
        price.per?.size,
        price.size,
      ].map((size) => size ?? undefined);
      need(!tally.per && !tally.versus && !tally.isShare);
      unused.delete(price);
      const size = sameTree(count, lot) ? cost : times(count, isOne(lot) ? cost : fraction(cost, lot));
      return { ...tally, verb, size, thing: price.thing, mark: null };
    });
  need(prices.length > 0 && unused.size === 0);
  return converted;
}

/** "She bought 3 pens at $2 each and a pad for $5. How much did she spend?" */
export function moneyMoved(tallies: readonly Tally[], question: Question): Model {
  const moves = inMoney(tallies);
  const [first = misread()] = moves;
  const asks = first.verb.name === 'spend' ? /^(?:spend|pay)$/ : /^(?:earn|make|get|receive|collect)$/;
  need(
    /^(?:spend|earn)$/.test(first.verb.name) &&
      asks.test(question.verb.name) &&
      isA(first.thing, only(question.things)),
  );
  need(
    moves.every(
      ({ who, verb, per, versus, mark }) =>
        who === first.who && verb === first.verb && !per && !versus && !mark,
    ),
  );
  need(question.who.every((name) => name === first.who) && question.circumstances.length === 0);
  need(!question.than && !question.given && (question.mark ?? 'total') === 'total');
  const model = new Model('Arithmetic story');
  model.asked = [amountOf(model, 'the total', first.thing)];
  model.fact(
    only(model.asked).tree,
    plus(...moves.map(({ size }) => size ?? misread())),
    'The total is the number of each thing times its price, added up',
  );
  return model;
}
