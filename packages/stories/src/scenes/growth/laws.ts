import { call, constant, type Expression, power } from '@algebra-photo-solver/notation';
import { after, type Amount, before } from '../../english/token';
import { type Unit, unit } from '../../english/units';
import { clauseOf } from '../../grammar/clauses';
import { has, without } from '../../grammar/pattern';
import { need } from '../../misread';
import type { Model } from '../../model';
import { minus, ONE, over, plus, times, whole } from '../../trees';
import type { Span } from './times';

/** How an amount is multiplied as time passes. */
export interface Law {
  /** The unit of time. */
  readonly unit: Unit;
  /** The formula, as a sentence. */
  readonly reason: string;
  factorAfter(time: Expression): Expression;
  timeFor(factor: Expression): Expression;
}

const FALLING = 'decrease|depreciate|depreciation|decay|lose|fall|decline|drop|shrink';
export const OF_ITSELF_YEARLY = '#percent of its|their NOUN each|every|per|a year';
const RISING = 'increase|grow|growth|appreciate|rise|gain';
const PER_YEAR = {
  2: '( semiannually|semi-annually|half-yearly|semiannual|semi-annual / twice a year / half|semi yearly|annually )',
  4: 'quarterly',
  12: 'monthly',
  52: 'weekly',
  365: 'daily',
  1: 'annually|yearly',
};
const OFTEN = Object.values(PER_YEAR).join(' / ');

const ln = (tree: Expression): Expression => call('ln', tree);

/** Multiplied by `base` once in each `period`. */
export function byPeriod(base: Expression, period: Span, reason: string): Law {
  const length = period.in(period.unit);
  return {
    unit: period.unit,
    reason,
    factorAfter: (time) => power(base, over(time, length)),
    timeFor: (factor) => times(length, over(ln(factor), ln(base))),
  };
}

/** A half-life, or the time to double or triple, where a span is one. */
export function statedPeriod(model: Model, span: Span): Law | null {
  if (!span.amount) return null;
  const { words } = clauseOf(model.story, span.amount);
  const [left, right] = [before(words, span.amount), after(words, span.amount)];
  if (
    has(left, '( half-life ( of _ _? _? _? )? be|of about|approximately? / halve every|each ) $') ||
    has(right, '^ half-life')
  )
    return byPeriod(over(ONE, whole(2)), span, 'The amount is halved in each half-life');
  const count = [2, 3].find((each) => {
    const verb = each === 2 ? 'double|doubling' : 'triple';
    return (
      has(
        left,
        `${verb} ( in size|number|value / its|their original? NOUN )? ( every|each|in / time ( of _ _? _? )? be|of ) $`,
      ) ||
      (has(left, 'take $') && has(right, `^ to ${verb}`))
    );
  });
  model.accept('double|doubling|triple|every|each', count ? words : []);
  return count ? byPeriod(whole(count), span, `The amount is multiplied by ${count} in each period`) : null;
}

/** How a percent is applied: so many times in a unit of time, or continuously where `count` is null. */
export interface Compounding {
  readonly unit: Unit;
  readonly count: Expression | null;
  readonly isFalling: boolean;
}

export function compoundingIn(model: Model, percent: Amount | undefined, isMoney: boolean): Compounding {
  const { words } = model.story;
  const isSmooth = model.accept('continuous|continuously');
  const said = without(words, '( annual|yearly _? rate / #percent _? annually|yearly , compounded )');
  const named = Object.entries(PER_YEAR).filter(([, pattern]) => has(said, pattern));
  const often = Math.max(1, ...named.map(([count]) => Number(count)));
  need(named.filter(([count]) => count !== '1').length < (isSmooth ? 1 : 2));
  const per = percent?.per ?? unit('year');
  // "2% monthly" could be a rate for each month.
  need(
    often === 1 ||
      (per.one === 'year' &&
        has(
          words,
          `compound|compounded|compounding _? _? ( ${OFTEN} ) / ( ${OFTEN} ) compound|compounded|compounding`,
        )),
  );
  need(percent?.per || often === 1 || !has(words, `#percent ( ${OFTEN} ) compound interest`));
  const isFalling = has(words, FALLING);
  if (isMoney) need(!isFalling);
  else
    need(
      isFalling !== has(words, RISING) &&
        (percent?.per ||
          has(words, 'annual|annually|yearly|annum') ||
          model.accept(OF_ITSELF_YEARLY) ||
          !percent),
    );
  model.accept(`( ${OFTEN} / annual / per|a annum|year / increase|decrease )`);
  return { unit: per, count: isSmooth ? null : whole(often), isFalling };
}

export function byPercent(rate: Expression, { unit: per, count, isFalling }: Compounding): Law {
  if (!count) {
    const pace = isFalling ? times(whole(-1), rate) : rate;
    return {
      unit: per,
      reason: 'With continuous change, A = Pe^(rt)',
      factorAfter: (time) => power(constant('e'), times(pace, time)),
      timeFor: (factor) => over(ln(factor), pace),
    };
  }
  const base = (isFalling ? minus : plus)(ONE, over(rate, count));
  const isOnce = over(rate, count) === rate;
  return {
    unit: per,
    reason: isOnce
      ? `The amount is multiplied by 1 ${isFalling ? '-' : '+'} r each ${per.one}`
      : 'Compounded n times a year, A = P(1 + r/n)^(nt)',
    factorAfter: (time) => power(base, times(count, time)),
    timeFor: (factor) => over(ln(factor), times(count, ln(base))),
  };
}

/** The rate that multiplies an amount by `factor` in this time. */
export function rateFor(factor: Expression, time: Expression, { count, isFalling }: Compounding): Expression {
  if (!count) return over(ln(isFalling ? over(ONE, factor) : factor), time);
  const each = power(factor, over(ONE, times(count, time)));
  return times(count, isFalling ? minus(ONE, each) : minus(each, ONE));
}
