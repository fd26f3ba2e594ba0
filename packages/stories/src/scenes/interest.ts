import { call, constant, type Expression, power } from '@algebra-photo-solver/notation';
import { converted } from '../english/measures';
import { after, type Amount, before, type Words } from '../english/token';
import { unit } from '../english/units';
import { clauseOf, type Story } from '../grammar/clauses';
import { countedIn, stretchOf } from '../grammar/nouns';
import { has, keyFor, without } from '../grammar/pattern';
import { misread, need, only } from '../misread';
import { Model } from '../model';
import { minus, ONE, over, plus, times, whole } from '../trees';

const PERIODS = {
  2: '( semiannually|semi-annually|half-yearly )',
  4: 'quarterly',
  12: 'monthly',
  52: 'weekly',
  365: 'daily',
  1: 'annually|yearly|annual',
};
const QUESTIONS = {
  time: '( how long / how many @time )',
  rate: '^ _? _? _? _? _? _? _? rate',
  principal: '( ^ _? _? _? _? _? principal / much _* invest|borrow|deposit|lend )',
  interest: '^ _? _? _? _? _? _? interest',
  amount: '( balance|value|worth|owe|amount|population|left|remain|repay / much|many _* have|be )',
};
type Role = keyof typeof QUESTIONS;
const LETTERS = { principal: 'P', rate: 'r', time: 't', interest: 'y', amount: 'A' };

function roleOf(amount: Amount, stretch: Words): Role {
  const [left, right] = [before(stretch, amount), after(stretch, amount)];
  if (
    (has(right, '^ in|of? simple|compound? interest') && !has(right, '^ interest rate')) ||
    has(left, '( interest ( earn|pay )? be|of / earn ) $')
  )
    return 'interest';
  return has(left, '( amount|grow to / save|reach|worth|have|accumulate|become / balance of ) $') &&
    !has(right, '^ to invest|in|into')
    ? 'amount'
    : 'principal';
}

/** Simple and compound interest, and anything else that grows or decays by a fixed factor. */
export function interestProblem(story: Story): Model | null {
  const { words, questions } = story;
  const isMoney = has(words, 'interest|principal|compound|apr|compounded|compounding');
  const isHalving = has(words, 'half-life');
  const isDoubling = !isMoney && has(words, 'double|triple every');
  if (
    !isMoney &&
    !isHalving &&
    !isDoubling &&
    !has(words, '#percent _? _? ( each|per|every|a year / annually )') &&
    !words.some(({ unit: named, per }) => named?.dimension === 'percent' && per)
  )
    return null;
  const model = new Model(story, isMoney ? 'Interest' : 'Growth and decay');
  const [percent, otherPercent] = model.openAmounts('percent');
  const spans = model.openAmounts('time');
  const period =
    isHalving || isDoubling
      ? only(
          spans.filter((span) =>
            has(before(clauseOf(story, span).words, span), '( half-life _* be|of / every ) $'),
          ),
        )
      : undefined;
  const [span, otherSpan] = spans.filter((each) => each !== period);
  const sums = model.openAmounts().filter((amount) => amount !== percent && !spans.includes(amount));
  need(
    !otherPercent &&
      !otherSpan &&
      !sums.some(({ per }) => per) &&
      (period || !percent?.per || percent.per.one === 'year'),
  );
  const asked =
    keyFor(without(only(questions).words, '( #percent _* / if _* )'), QUESTIONS) ??
    misread(questions[0]?.words);
  const given: Partial<Record<Role, Expression>> = {
    rate: percent && model.take(percent),
    time: span && model.take(period ? span : converted(span, unit('year'))),
  };
  model.setAside(span ? [span] : []);
  need(!span || period || span.unit?.family === 'years');
  for (const sum of sums) {
    const role = roleOf(sum, stretchOf(story, sum, sums));
    const free =
      role === 'amount' && asked === 'amount'
        ? 'principal'
        : role === 'principal' && asked === 'principal'
          ? 'amount'
          : role;
    need(!given[free], [sum]);
    given[free] = model.take(sum);
  }
  const multiple = isMoney && keyFor(words, { 2: 'double', 3: 'triple' });
  if (multiple && given.principal) given.amount = times(whole(Number(multiple)), given.principal);
  need(!given[asked] && !has(questions[0]?.words ?? [], 'interest _* per|each year'));
  const cell = (role: Role): Expression =>
    given[role] ??
    model.unknown(`the ${role === 'amount' ? 'final amount' : role}`, 'positive', LETTERS[role]);
  const isCompound = !isMoney || has(words, 'compound|compounded|compounding|continuous|continuously');
  const isWanted = (role: Role): boolean => asked === role || given[role] !== undefined;
  if (!isCompound) {
    model.equate(
      cell('interest'),
      times(cell('principal'), cell('rate'), cell('time')),
      'Simple interest is principal × rate × time',
    );
    if (isWanted('amount'))
      model.equate(
        cell('amount'),
        plus(cell('principal'), cell('interest')),
        'The interest is added to the principal',
      );
  } else {
    const isSmooth = has(words, 'continuous|continuously');
    const count = whole(Number((isMoney && keyFor(without(words, 'annual _? rate'), PERIODS)) || 1));
    need(
      !isMoney ||
        isSmooth ||
        has(
          words,
          '( compound interest / annually|yearly|quarterly|monthly|weekly|daily|semiannually|semi-annually|half-yearly )',
        ),
    );
    const isFalling = has(words, 'decrease|depreciate|decay|lose|fall|decline|drop');
    need(isMoney || period || isFalling !== has(words, 'increase|grow|appreciate|rise|gain'));
    const factor = period
      ? isHalving
        ? over(ONE, whole(2))
        : whole(has(words, 'triple') ? 3 : 2)
      : isSmooth
        ? constant('e')
        : (isFalling ? minus : plus)(ONE, over(cell('rate'), count));
    const pace = period ? over(ONE, model.take(period)) : isSmooth ? cell('rate') : count;
    if (isWanted('interest'))
      model.equate(
        cell('interest'),
        minus(cell('amount'), cell('principal')),
        'The interest is what was added to the principal',
      );
    const reason = 'The amount is multiplied by the same factor in each period';
    if (asked === 'time') {
      const periods = isSmooth
        ? call('ln', over(cell('amount'), cell('principal')))
        : over(call('ln', over(cell('amount'), cell('principal'))), call('ln', factor));
      model.equate(
        cell('time'),
        period ? times(period.tree, periods) : over(periods, pace),
        `${reason}, so take logarithms to find the time`,
      );
    } else {
      need(asked !== 'rate');
      const growth = power(factor, period ? over(cell('time'), period.tree) : times(pace, cell('time')));
      if (asked === 'principal')
        model.equate(cell('principal'), over(cell('amount'), growth), `${reason}, so divide to go back`);
      else model.equate(cell('amount'), times(cell('principal'), growth), reason);
    }
  }
  const [sum] = sums;
  const units = { rate: unit('percent'), time: period?.unit ?? unit('year') };
  model.asked.push({
    tree: cell(asked),
    label: `the ${asked}`,
    unit: asked in units ? units[asked as 'rate'] : sum && countedIn(story, sum),
  });
  model.accept(
    '( interest|compound|compounded|compounding|annual|annually|yearly|double|triple|every|increase|decrease|half-life / each|per year / each method )',
  );
  if (isCompound) model.accept('monthly|daily|weekly');
  return model;
}
