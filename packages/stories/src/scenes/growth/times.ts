import { Rational } from '@algebra-photo-solver/calculator';
import type { Expression } from '@algebra-photo-solver/notation';
import { converted } from '../../english/measures';
import { type Amount, amountsIn, before } from '../../english/token';
import { type Unit, unit } from '../../english/units';
import { clauseOf } from '../../grammar/clauses';
import { findAll, has } from '../../grammar/pattern';
import { misread, need } from '../../misread';
import type { Model } from '../../model';
import { minus, ONE } from '../../trees';

/** A length of time in the story. */
export interface Span {
  readonly unit: Unit;
  readonly isAsked: boolean;
  /** The number that says it, where one does. */
  readonly amount?: Amount;
  /** In a unit of its own family. */
  in(wanted: Unit): Expression;
}

/** The unit as one of the other's family. Growth does not stop at night, so here a day is 24 hours. */
function aroundTheClock(from: Unit, to: Unit): Unit | null {
  if (from.family === to.family) return from;
  const [day, hour] = [unit('day'), unit('hour')];
  const perDay = hour.size.multiply(Rational.of(24)).divide(day.size);
  if (from.family === day.family && to.family === hour.family)
    return { ...from, size: from.size.multiply(perDay) };
  return from.family === hour.family && to.family === day.family
    ? { ...from, size: from.size.divide(perDay) }
    : null;
}

function inYears(model: Model, years: Expression, isAsked: boolean): Span {
  return {
    unit: unit('year'),
    isAsked,
    in(wanted) {
      need(wanted.one === 'year', model.story.questions[0]?.words);
      return years;
    },
  };
}

/** Dates and ages, as the time from the first of them to each of the others. */
function spansBetween(model: Model): Span[] {
  const { story } = model;
  const dates = findAll(story.words, 'in|by|year|since|to|from|of #')
    .flatMap((run) => amountsIn(run))
    .filter((date) => /^(19|20)\d\d$/.test(story.text.slice(date.start, date.end)))
    .filter(
      (date) =>
        !has(
          before(story.words, date),
          '( population of / grow|fall|decline|rise|increase|decrease from # to / grow|fall|decline|rise|increase|decrease from|to ) $',
        ),
    );
  const ages = findAll(story.words, '( age of? # / turn # )').flatMap((run) => amountsIn(run));
  need(dates.length === 0 || ages.length === 0);
  const [first, ...later] = [...dates, ...ages];
  if (!first) return [];
  model.take(first);
  need(later.length > 0 || !clauseOf(story, first).isQuestion);
  return later.map((moment) => {
    need(moment.value.compare(first.value) > 0, [moment]);
    return inYears(model, minus(model.take(moment), first.tree), clauseOf(story, moment).isQuestion);
  });
}

/** Each once: "for 2 years … at the end of the 2 years". */
export function spansIn(model: Model, ignored: readonly Amount[]): Span[] {
  const { story } = model;
  const between = spansBetween(model);
  const amounts = model.openAmounts('time').filter((amount) => !ignored.includes(amount));
  const isRepeat = (amount: Amount, place: number): boolean =>
    amounts.slice(0, place).some((other) => other.value.equals(amount.value) && other.unit === amount.unit) &&
    has(before(story.words, amount), '( end of the? / the|those|these ) $');
  model.setAside(amounts);
  const stated = amounts
    .filter((amount, place) => !isRepeat(amount, place))
    .map((amount): Span => ({
      amount,
      unit: amount.unit as Unit,
      isAsked: clauseOf(story, amount).isQuestion,
      in(wanted) {
        model.mixesTimes = true;
        const from = amount.unit as Unit;
        return model.take(
          converted({ ...amount, unit: aroundTheClock(from, wanted) ?? misread([amount]) }, wanted),
        );
      },
    }));
  const isOneYear =
    between.length + stated.length === 0 && model.accept('( the first year / after|for a year )');
  return isOneYear ? [inYears(model, ONE, true)] : [...between, ...stated];
}
